from uuid import UUID, uuid4

from django.utils import timezone

from apps.accounts.limits import verify_row_limit
from apps.core.idempotency import find_repeated_row
from apps.core.queueing import enqueue_on_commit
from apps.core.uniqueness import save_unique
from apps.message_templates.models import MessageTemplate
from apps.message_templates.tasks import submit_template
from apps.realtime.events import lock_studio

MAX_TEMPLATE_COUNT = 500


def create_template(
    *, studio_id: UUID, name: str, language: str, body_text: str, template_id: UUID | None = None
) -> MessageTemplate:
    """Create a pending template and submit it. It replaces a rejected one of the same name and language."""
    with lock_studio(studio_id) as events:
        if repeated_template := find_repeated_row(MessageTemplate, template_id, studio_id=studio_id):
            return repeated_template
        templates = MessageTemplate.for_studio(studio_id)
        replaced_count, _ = templates.filter(
            name__iexact=name, language=language, status=MessageTemplate.Status.REJECTED
        ).delete()
        if replaced_count == 0:
            verify_row_limit(templates, max_count=MAX_TEMPLATE_COUNT, resource_name="templates")
        template = MessageTemplate(
            id=template_id or uuid4(),
            studio_id=studio_id,
            name=name,
            language=language,
            body_text=body_text,
            next_attempt_at=timezone.now(),
        )
        save_unique(template, field_name="name")
        events.add_resource_change("templates", template.id)
        enqueue_on_commit(submit_template, str(template.id))
    return template


def delete_template(*, studio_id: UUID, template_id: UUID) -> None:
    with lock_studio(studio_id) as events:
        MessageTemplate.get_in_studio(studio_id, template_id).delete()
        events.add_resource_change("templates", template_id)
