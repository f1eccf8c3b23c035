from typing import Any

from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle


class FailOpenThrottle(SimpleRateThrottle):
    """Allows the request while Redis is unreachable. The limits on guessing a code are in PostgreSQL."""

    def allow_request(self, request: Request, view: Any) -> bool:
        try:
            return super().allow_request(request, view)
        except RedisError:
            return True


class SignInThrottle(FailOpenThrottle):
    """Per client IP address, with room for a whole team behind one address."""

    rate = "120/min"

    def get_cache_key(self, request: Request, view: Any) -> str:
        return f"throttle:sign_in:{self.get_ident(request)}"


class InvitationThrottle(FailOpenThrottle):
    """Limits the invitation emails that one member can cause."""

    rate = "100/hour"

    def get_cache_key(self, request: Request, view: Any) -> str | None:
        return f"throttle:invitation:{view.member.id}" if request.method == "POST" else None
