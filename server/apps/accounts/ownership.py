from uuid import UUID

from apps.accounts.models import Member
from apps.core.errors import ForbiddenError


def require_creator_or_admin(member: Member, creator_id: UUID | None) -> None:
    if not member.is_admin and member.id != creator_id:
        raise ForbiddenError("This operation requires role=admin, or the member in createdBy.")
