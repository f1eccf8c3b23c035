from typing import Any
from uuid import UUID

from apps.message_templates.models import MessageTemplate


def fill_template(*, studio_id: UUID, template_id: UUID, variables: list[str]) -> tuple[str, dict[str, Any]]:
    """Return the message body and the gateway's `{name, language, variables}` for an approved template."""
    template = MessageTemplate.get_in_studio(studio_id, template_id)
    return template.body_text, {"name": template.name, "language": template.language, "variables": variables}
