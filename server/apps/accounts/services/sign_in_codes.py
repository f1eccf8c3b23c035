import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from apps.accounts.emails import EmailError, send_sign_in_code
from apps.accounts.models import SignInCode, User
from apps.accounts.services.sessions import get_invited_user
from apps.core.errors import ApiError, ThrottledError

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
# Codes per email and period, since its last sign-in. The daily limit bounds guessing at 100 tries a day.
REQUEST_LIMITS = {CODE_LIFETIME: 5, timedelta(days=1): 20}


def hash_code(user: User, code: str) -> str:
    return salted_hmac("sign-in-code", f"{user.id}:{code}", algorithm="sha256").hexdigest()


def lock_user(user: User) -> None:
    User.objects.select_for_update(no_key=True).get(id=user.id)


def verify_request_limits(user: User) -> None:
    for period, max_count in REQUEST_LIMITS.items():
        if SignInCode.objects.filter(user=user, created_at__gt=timezone.now() - period).count() >= max_count:
            raise ThrottledError(f"An email can request {max_count} codes in {period.total_seconds():.0f} s.")


def request_sign_in_code(*, email: str) -> None:
    """Mail a new code, which replaces the user's earlier ones. If mailing fails, nothing changes."""
    user = get_invited_user(email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    with transaction.atomic():
        lock_user(user)
        verify_request_limits(user)
        stored_code = SignInCode.objects.create(user=user, code_hash=hash_code(user, code))
    try:
        send_sign_in_code(email=user.email, code=code)
    except EmailError:
        # A code that was guessed at keeps counting towards the limits.
        SignInCode.objects.filter(id=stored_code.id, attempt_count=0).delete()
        raise


def verify_sign_in_code(*, email: str, code: str) -> User:
    user = get_invited_user(email)
    stored_codes = SignInCode.objects.filter(user=user)
    with transaction.atomic():
        lock_user(user)
        recent_codes = stored_codes.filter(created_at__gt=timezone.now() - CODE_LIFETIME)
        stored_code = recent_codes.order_by("created_at").last()
        if stored_code is None or stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
            raise ApiError("The email has no valid code: it expired or is used up.", code="code_expired")
        if constant_time_compare(stored_code.code_hash, hash_code(user, code)):
            stored_codes.delete()
            return user
        stored_codes.filter(id=stored_code.id).update(attempt_count=stored_code.attempt_count + 1)
    # Raised after commit, so that the failed attempt counts.
    raise ApiError("code does not match the code that was sent.", code="code_incorrect")
