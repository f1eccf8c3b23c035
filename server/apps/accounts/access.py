from typing import Any, cast
from uuid import UUID

from rest_framework.request import Request
from rest_framework.views import APIView

from apps.accounts.models import Member
from apps.accounts.services.sessions import accept_invitation
from apps.accounts.tokens import TokenClaims
from apps.core.errors import ForbiddenError


class MemberView(APIView):
    """Base class of the views that act for a signed-in member, inside that member's studio."""

    should_accept_invitation = True

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        if self.should_accept_invitation:
            accept_invitation(self.member)

    @property
    def member(self) -> Member:
        return cast(Member, self.request.user)

    @property
    def studio_id(self) -> UUID:
        return self.member.studio_id

    @property
    def session_id(self) -> UUID:
        return cast(TokenClaims, self.request.auth).session_id

    def require_admin(self) -> None:
        if not self.member.is_admin:
            raise ForbiddenError(f"This operation requires role=admin, not role={self.member.role}.")
