from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from apps.accounts.models import AuthSession, Member
from apps.accounts.queries import query_current_members
from apps.core.compiled_queries import compile_query


@dataclass(frozen=True)
class TokenClaims:
    member_id: UUID
    session_id: UUID
    access_version: int
    expiry_timestamp: int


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
        claims = verify_token(encoded_token)
    except TokenError:
        return None
    return claims if claims.expiry_timestamp > timezone.now().timestamp() else None


@lru_cache(maxsize=4096)
def verify_token(encoded_token: str) -> TokenClaims:
    """Raise TokenError for an invalid token, so that only valid ones are cached."""
    token = AccessToken(encoded_token)  # type: ignore[arg-type]
    return TokenClaims(
        member_id=UUID(token["memberId"]),
        session_id=UUID(token["sessionId"]),
        access_version=token["accessVersion"],
        expiry_timestamp=token["exp"],
    )


@compile_query()
def list_session_members(*, member_id: UUID, access_version: int, session_id: UUID) -> QuerySet[Member]:
    session = AuthSession.objects.filter(id=session_id)
    return query_current_members().filter(
        id=member_id, access_version=access_version, user_id__in=session.values("user_id")
    )


def find_member(claims: TokenClaims) -> Member | None:
    """Return the member, or None once the membership is removed or the session is revoked."""
    members = list_session_members(
        member_id=claims.member_id, access_version=claims.access_version, session_id=claims.session_id
    )
    return members[0] if members else None


def find_token_members(encoded_tokens: set[str]) -> dict[str, Member]:
    """Return the member of each token that `decode_token` and `find_member` accept, in two queries."""
    claims_by_token = {token: claims for token in encoded_tokens if (claims := decode_token(token))}
    members = query_current_members().in_bulk({claims.member_id for claims in claims_by_token.values()})
    sessions = AuthSession.objects.filter(id__in={claims.session_id for claims in claims_by_token.values()})
    user_ids = dict(sessions.values_list("id", "user_id"))
    return {
        token: member
        for token, claims in claims_by_token.items()
        if (member := members.get(claims.member_id))
        and member.access_version == claims.access_version
        and member.user_id == user_ids.get(claims.session_id)
    }
