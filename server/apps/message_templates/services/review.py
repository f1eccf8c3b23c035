"""Submits templates to the gateway, outside the studio lock, and records the outcome of their review."""

from datetime import timedelta
from uuid import UUID

from django.db.models import F
from django.utils import timezone

from apps.gateway.client import (
    MAX_RETRY_COUNT,
    TIMEOUT_SECONDS,
    GatewayRejectedError,
    GatewayUnavailableError,
    post_to_gateway,
)
from apps.message_templates.models import MessageTemplate
from apps.realtime.events import lock_studio

LEASE_DURATION = timedelta(seconds=2 * TIMEOUT_SECONDS)
UNAVAILABLE_REASON = "The channel didn't answer. Submit the template again."


def attempt_submission(template_id: UUID) -> int | None:
    """Submit the template if an attempt is due. Return the seconds until a retry, if one is needed."""
    # A review can arrive before the response to the submission, and then takes the template out of this set.
    unsubmitted = MessageTemplate.objects.filter(id=template_id, next_attempt_at__isnull=False)
    now = timezone.now()
    leased_count = unsubmitted.filter(next_attempt_at__lte=now).update(
        next_attempt_at=now + LEASE_DURATION, attempt_count=F("attempt_count") + 1
    )
    template = unsubmitted.first() if leased_count else None
    if template is None:
        return None
    try:
        post_template(template)
    except GatewayRejectedError as error:
        record_submission_failure(template, str(error))
    except GatewayUnavailableError as error:
        if template.attempt_count <= MAX_RETRY_COUNT:
            delay_seconds = error.get_retry_delay(template.attempt_count)
            unsubmitted.update(next_attempt_at=timezone.now() + timedelta(seconds=delay_seconds))
            return delay_seconds
        record_submission_failure(template, UNAVAILABLE_REASON)
    else:
        unsubmitted.update(next_attempt_at=None)
    return None


def post_template(template: MessageTemplate) -> None:
    body = {
        "id": str(template.id),
        "studioId": str(template.studio_id),
        "name": template.name,
        "language": template.language,
        "bodyText": template.body_text,
    }
    post_to_gateway("/templates", body, idempotency_key=str(template.id))


def record_submission_failure(template: MessageTemplate, reason: str) -> None:
    """Reject the template, unless its review has arrived in the meantime."""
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
