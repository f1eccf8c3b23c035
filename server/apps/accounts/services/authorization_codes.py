import hashlib
import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare
from django.utils.http import urlsafe_base64_encode

from apps.accounts.models import AuthorizationCode, User
from apps.core.errors import ApiError

AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=2)


def compute_digest(value: str) -> str:
    """Return the S256 transformation of RFC 7636."""
    return urlsafe_base64_encode(hashlib.sha256(value.encode()).digest())


def create_authorization_code(*, user: User, code_challenge: str) -> str:
    code = secrets.token_urlsafe(32)
    AuthorizationCode.objects.create(user=user, code_hash=compute_digest(code), code_challenge=code_challenge)
    return code


def redeem_authorization_code(*, code: str, code_verifier: str) -> User:
    """Return the code's user. The first attempt consumes the code, whether or not `code_verifier` matches."""
    stored_codes = AuthorizationCode.objects.filter(
        code_hash=compute_digest(code), created_at__gt=timezone.now() - AUTHORIZATION_CODE_LIFETIME
    )
    with transaction.atomic():
        stored_code = stored_codes.select_for_update().first()
        stored_codes.delete()
    if not stored_code or not constant_time_compare(
        stored_code.code_challenge, compute_digest(code_verifier)
    ):
        raise ApiError(
            "code is unknown, expired or used, or codeVerifier does not match.", code="invalid_grant"
        )
    return stored_code.user
