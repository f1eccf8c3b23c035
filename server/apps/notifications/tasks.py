from uuid import UUID

from celery import shared_task
from django.utils import timezone

from apps.core.queueing import enqueue_on_commit
from apps.notifications.models import PendingNotification
from apps.notifications.relay import relay_notification


@shared_task
def send_notification(message_id: str) -> None:
    relay_notification(UUID(message_id))


@shared_task
def requeue_due_notifications() -> None:
    due_notifications = PendingNotification.objects.filter(next_attempt_at__lte=timezone.now())
    for message_id in due_notifications.values_list("message_id", flat=True):
        enqueue_on_commit(send_notification, str(message_id))
