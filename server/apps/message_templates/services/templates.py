from uuid import UUID

from django.utils import timezone

from apps.core.queueing import enqueue_on_commit
from apps.core.uniqueness import save_unique
from apps.message_templates.models import MessageTemplate
from apps.message_templates.tasks import submit_template
from apps.realtime.events import lock_studio


def create_template(*, studio_id: UUID, name: str, language: str, body_text: str) -> MessageTemplate:
    """Create a pending template and submit it. It replaces a rejected one of the same name and language."""
    with lock_studio(studio_id) as events:
        MessageTemplate.for_studio(studio_id).filter(
            name__iexact=name, language=language, status=MessageTemplate.Status.REJECTED
        ).delete()
        template = MessageTemplate(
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
