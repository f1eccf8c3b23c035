from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from apps.assistant.composing.types import NoReply
from apps.assistant.models import AssistantRequest
from apps.assistant.services.replying import complete_request, process_request
from apps.core.queueing import enqueue_on_commit

REQUEUE_DELAY = timedelta(seconds=3)


@shared_task
def process_assistant_request(request_id: str, last_sequence: int) -> None:
    process_request(UUID(request_id), last_sequence)


@shared_task
def recover_assistant_requests() -> None:
    """Requeue the requests whose task the broker lost, and end those whose worker crashed or timed out."""
    now = timezone.now()
    overdue_requests = AssistantRequest.objects.filter(
        status=AssistantRequest.Status.PENDING, due_at__lte=now - REQUEUE_DELAY
    )
    for request in overdue_requests:
        if request.expires_at <= now:
            complete_request(request, NoReply(AssistantRequest.Reason.TIMED_OUT))
        elif not request.is_claimed:
            enqueue_on_commit(process_assistant_request, str(request.id), request.last_sequence)
