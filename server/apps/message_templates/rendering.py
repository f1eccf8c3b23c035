from typing import Any
from uuid import UUID

from apps.core.errors import ApiError, ConflictError
from apps.core.text import collapse_whitespace
from apps.message_templates.models import MessageTemplate
from apps.message_templates.placeholders import PLACEHOLDER_PATTERN, list_variable_numbers

MAX_TEMPLATE_LENGTH = 1024


def fill_template(*, studio_id: UUID, template_id: UUID, variables: list[str]) -> tuple[str, dict[str, Any]]:
    """Return the message body and the gateway's `{name, language, variables}` for an approved template."""
    template = MessageTemplate.get_in_studio(studio_id, template_id)
    if not template.is_approved:
        problem = f"Template with id={template_id} has status={template.status}."
        raise ConflictError(problem, code="template_not_approved")
    values = [collapse_whitespace(variable) for variable in variables]
    validate_values(template, values)
    body = PLACEHOLDER_PATTERN.sub(lambda match: values[int(match[1]) - 1], template.body_text)
    return body, {"name": template.name, "language": template.language, "variables": values}


def validate_values(template: MessageTemplate, values: list[str]) -> None:
    if len(values) != template.variable_count:
        problem = f"variables has {len(values)} items; the template takes {template.variable_count}."
        raise ApiError(problem, fields={"variables": [problem]})
    if "" in values:
        field_name = f"variables.{values.index('')}"
        raise ApiError(f"{field_name} is blank.", fields={field_name: ["This field may not be blank."]})
    # Computed without filling: a long value in a repeated placeholder would take hundreds of megabytes.
    length = len(PLACEHOLDER_PATTERN.sub("", template.body_text))
    length += sum(len(values[number - 1]) for number in list_variable_numbers(template.body_text))
    if length > MAX_TEMPLATE_LENGTH:
        problem = f"The filled template has {length} characters; the limit is {MAX_TEMPLATE_LENGTH}."
        raise ApiError(problem, code="body_too_long", fields={"variables": [problem]})
