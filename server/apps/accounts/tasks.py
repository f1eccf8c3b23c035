from celery import shared_task
from django.core.management import call_command
from django.utils import timezone

from apps.accounts.models import AuthorizationCode, AuthSession, SignInCode
from apps.accounts.services.authorization_codes import AUTHORIZATION_CODE_LIFETIME
from apps.accounts.services.sign_in_codes import CODE_LIFETIME, REQUEST_LIMITS


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    SignInCode.objects.filter(created_at__lt=now - max(REQUEST_LIMITS)).delete()
    AuthorizationCode.objects.filter(created_at__lt=now - AUTHORIZATION_CODE_LIFETIME).delete()
    # The margin excludes a new session, whose expires_at is the current time until its first token is issued.
    AuthSession.objects.filter(expires_at__lt=now - CODE_LIFETIME).delete()
    call_command("clearsessions")
    call_command("clearsocial", age=1)
