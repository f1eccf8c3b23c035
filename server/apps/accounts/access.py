from typing import cast
from uuid import UUID

from rest_framework.views import APIView

from apps.accounts.models import Member
from apps.accounts.tokens import TokenClaims
from apps.core.errors import ForbiddenError


class MemberView(APIView):
    """Base class of the views that act for a signed-in member, inside that member's studio."""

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
