import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from apps.accounts.emails import send_sign_in_code
from apps.accounts.models import SignInCode, User
from apps.accounts.services.sessions import get_invited_user
from apps.core.errors import ApiError, ThrottledError

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
MAX_CODES_PER_LIFETIME = 5


def hash_code(user: User, code: str) -> str:
    return salted_hmac("sign-in-code", f"{user.id}:{code}", algorithm="sha256").hexdigest()


def lock_user(user: User) -> None:
    User.objects.select_for_update(no_key=True).get(id=user.id)


def request_sign_in_code(*, email: str) -> None:
    """Mail a new code, which replaces the user's earlier ones."""
    user = get_invited_user(email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    with transaction.atomic():
        lock_user(user)
        recent_codes = SignInCode.objects.filter(user=user, created_at__gt=timezone.now() - CODE_LIFETIME)
        if recent_codes.count() >= MAX_CODES_PER_LIFETIME:
            raise ThrottledError(f"An email can request {MAX_CODES_PER_LIFETIME} codes in 10 minutes.")
        recent_codes.update(is_consumed=True)
        SignInCode.objects.create(user=user, code_hash=hash_code(user, code))
    send_sign_in_code(email=user.email, code=code)


def verify_sign_in_code(*, email: str, code: str) -> User:
    user = get_invited_user(email)
    with transaction.atomic():
        lock_user(user)
        stored_code = SignInCode.objects.filter(
            user=user,
            is_consumed=False,
            attempt_count__lt=MAX_ATTEMPT_COUNT,
            created_at__gt=timezone.now() - CODE_LIFETIME,
        ).first()
        if stored_code is None:
            raise ApiError("The email has no valid code: it expired or is used up.", code="code_expired")
        stored_code.attempt_count += 1
        stored_code.is_consumed = constant_time_compare(stored_code.code_hash, hash_code(user, code))
        stored_code.save()
    # Raised after commit, so that the failed attempt counts.
    if not stored_code.is_consumed:
        raise ApiError("code does not match the code that was sent.", code="code_incorrect")
    return user
