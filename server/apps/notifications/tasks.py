from uuid import UUID

from celery import shared_task

from apps.gateway.retries import enqueue_retry, requeue_due_rows
from apps.notifications.models import PendingNotification
from apps.notifications.relay import attempt_relay


@shared_task
def send_notification(message_id: str) -> None:
    enqueue_retry(send_notification, message_id, attempt_relay(UUID(message_id)))


@shared_task
def requeue_due_notifications() -> None:
    requeue_due_rows(send_notification, PendingNotification.objects.all())
