from uuid import UUID

from celery import shared_task
from django.utils import timezone

from apps.core.queueing import enqueue_on_commit
from apps.message_templates.models import MessageTemplate
from apps.message_templates.services.review import attempt_submission


@shared_task
def submit_template(template_id: str) -> None:
    retry_delay_seconds = attempt_submission(UUID(template_id))
    if retry_delay_seconds is not None:
        enqueue_on_commit(submit_template, template_id, countdown_seconds=retry_delay_seconds)


@shared_task
def requeue_due_submissions() -> None:
    """Recover submissions whose task the broker lost, or whose worker died."""
    due_templates = MessageTemplate.objects.filter(next_attempt_at__lte=timezone.now())
    for template_id in due_templates.values_list("id", flat=True):
        enqueue_on_commit(submit_template, str(template_id))
