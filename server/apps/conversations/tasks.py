from uuid import UUID

from celery import shared_task

from apps.conversations.models import Message
from apps.conversations.services.delivery import deliver_queued_messages
from apps.gateway.retries import enqueue_retry, requeue_due_rows


@shared_task
def deliver_messages(conversation_id: str) -> None:
    enqueue_retry(deliver_messages, conversation_id, deliver_queued_messages(UUID(conversation_id)))


@shared_task
def requeue_due_messages() -> None:
    queued_messages = Message.objects.filter(status=Message.Status.QUEUED)
    requeue_due_rows(deliver_messages, queued_messages, argument_field="conversation_id")
