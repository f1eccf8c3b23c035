"""Submits templates to the gateway, outside the studio lock, and records the outcome of their review."""

from uuid import UUID

from apps.gateway.client import (
    GatewayError,
    GatewayRejectedError,
    post_to_gateway,
)
from apps.gateway.retries import acquire_lease, run_attempt
from apps.message_templates.models import MessageTemplate
from apps.realtime.events import lock_studio

UNAVAILABLE_REASON = "The channel didn't answer. Submit the template again."


def attempt_submission(template_id: UUID) -> int | None:
    """Submit the template if an attempt is due. Return the seconds until a retry, if one is needed."""
    template = acquire_lease(MessageTemplate.objects.filter(id=template_id))
    if template is None:
        return None
    return run_attempt(template, call_gateway=post_template, record_failure=record_submission_failure)


def post_template(template: MessageTemplate) -> None:
    body = {
        "id": str(template.id),
        "studioId": str(template.studio_id),
        "name": template.name,
        "language": template.language,
        "bodyText": template.body_text,
    }
    post_to_gateway("/templates", body, idempotency_key=str(template.id))
    MessageTemplate.objects.filter(id=template.id).update(next_attempt_at=None)


def record_submission_failure(template: MessageTemplate, error: GatewayError) -> None:
    """Reject the template, unless its review has arrived in the meantime."""
    reason = str(error) if isinstance(error, GatewayRejectedError) else UNAVAILABLE_REASON
    with lock_studio(template.studio_id) as events:
        pending = MessageTemplate.objects.filter(id=template.id, status=MessageTemplate.Status.PENDING)
        if pending.update(
            status=MessageTemplate.Status.REJECTED, rejection_reason=reason, next_attempt_at=None
        ):
            events.add_resource_change("templates", template.id)


def record_review(*, studio_id: UUID, template_id: UUID, is_approved: bool, reason: str) -> None:
    """Store the channel's decision. The review of a deleted template is ignored."""
    outcome = {
        "status": MessageTemplate.Status.APPROVED if is_approved else MessageTemplate.Status.REJECTED,
        "rejection_reason": "" if is_approved else reason,
    }
    with lock_studio(studio_id) as events:
        outdated = MessageTemplate.for_studio(studio_id).filter(id=template_id).exclude(**outcome)
        if outdated.update(next_attempt_at=None, **outcome):
            events.add_resource_change("templates", template_id)
