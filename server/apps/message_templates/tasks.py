from uuid import UUID

from celery import shared_task

from apps.gateway.retries import enqueue_retry, requeue_due_rows
from apps.message_templates.models import MessageTemplate
from apps.message_templates.services.review import attempt_submission


@shared_task
def submit_template(template_id: str) -> None:
    enqueue_retry(submit_template, template_id, attempt_submission(UUID(template_id)))


@shared_task
def requeue_due_submissions() -> None:
    requeue_due_rows(submit_template, MessageTemplate.objects.all())
