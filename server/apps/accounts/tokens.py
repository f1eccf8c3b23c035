from dataclasses import dataclass
from uuid import UUID

from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from apps.accounts.models import AuthSession, Member


@dataclass(frozen=True)
class TokenClaims:
    member_id: UUID
    session_id: UUID
    access_version: int


def issue_token(*, member: Member, session_id: UUID) -> str:
    """Return a token for `member` and extend the session to the token's expiry."""
    token = AccessToken()
    token["sessionId"] = str(session_id)
    token["memberId"] = str(member.id)
    token["studioId"] = str(member.studio_id)
    token["role"] = member.role
    token["accessVersion"] = member.access_version
    expires_at = timezone.now() + AccessToken.lifetime
    AuthSession.objects.filter(id=session_id).update(current_member=member, expires_at=expires_at)
    return str(token)


def decode_token(encoded_token: str) -> TokenClaims | None:
    """Verify the signature and expiry, without reading the database."""
    try:
        token = AccessToken(encoded_token)  # type: ignore[arg-type]
    except TokenError:
        return None
    return TokenClaims(
        member_id=UUID(token["memberId"]),
        session_id=UUID(token["sessionId"]),
        access_version=token["accessVersion"],
    )


def find_member(claims: TokenClaims) -> Member | None:
    """Return the member, or None once the membership is removed or the session is revoked."""
    members = Member.objects.select_related("studio").filter(
        id=claims.member_id,
        status__in=[Member.Status.INVITED, Member.Status.ACTIVE],
        access_version=claims.access_version,
        user__auth_sessions=claims.session_id,
    )
    return next(iter(members), None)
