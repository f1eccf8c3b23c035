from celery import shared_task
from django.utils import timezone

from apps.payments.models import Payment
from apps.payments.services.statuses import expire_payment


@shared_task
def expire_due_payments() -> None:
    due_payments = Payment.objects.filter(status=Payment.Status.LINK_SENT, expires_at__lte=timezone.now())
    for studio_id, payment_id in due_payments.values_list("studio_id", "id"):
        expire_payment(studio_id=studio_id, payment_id=payment_id)
