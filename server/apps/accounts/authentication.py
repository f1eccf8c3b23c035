from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from apps.accounts.models import Member
from apps.accounts.tokens import TokenClaims, decode_token, find_member


class MemberAuthentication(BaseAuthentication):
    """Read the role and the membership from the database on every request."""

    def authenticate(self, request: Request) -> tuple[Member, TokenClaims] | None:
        scheme, _, encoded_token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        claims = decode_token(encoded_token)
        member = find_member(claims) if claims else None
        if claims is None or member is None:
            raise AuthenticationFailed("The bearer token is invalid, expired or revoked.")
        return member, claims

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class MemberAuthenticationScheme(OpenApiAuthenticationExtension):
    target_class = MemberAuthentication
    name = "bearerToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
