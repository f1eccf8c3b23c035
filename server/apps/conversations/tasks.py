from uuid import UUID

from celery import shared_task
from django.utils import timezone

from apps.conversations.models import Message
from apps.conversations.services.delivery import deliver_queued_messages
from apps.core.queueing import enqueue_on_commit


@shared_task
def deliver_messages(conversation_id: str) -> None:
    retry_delay_seconds = deliver_queued_messages(UUID(conversation_id))
    if retry_delay_seconds is not None:
        enqueue_on_commit(deliver_messages, conversation_id, countdown_seconds=retry_delay_seconds)


@shared_task
def requeue_due_messages() -> None:
    """Recover deliveries whose task the broker lost, or whose worker died."""
    due_messages = Message.objects.filter(status=Message.Status.QUEUED, next_attempt_at__lte=timezone.now())
    for conversation_id in due_messages.values_list("conversation_id", flat=True).distinct():
        enqueue_on_commit(deliver_messages, str(conversation_id))
