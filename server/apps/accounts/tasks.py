from celery import shared_task
from django.utils import timezone

from apps.accounts.models import AuthSession, SignInCode
from apps.accounts.services.sign_in_codes import CODE_LIFETIME


@shared_task
def delete_expired_credentials() -> None:
    SignInCode.objects.filter(created_at__lt=timezone.now() - CODE_LIFETIME).delete()
    AuthSession.objects.filter(expires_at__lt=timezone.now() - CODE_LIFETIME).delete()
