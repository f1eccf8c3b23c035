"""Hands queued messages to the gateway: one at a time per conversation, in order, outside the studio lock."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import F
from django.utils import timezone

from apps.conversations.models import Message
from apps.conversations.services.statuses import record_message_status
from apps.core.text import sanitize_text
from apps.gateway.client import (
    MAX_RETRY_COUNT,
    TIMEOUT_SECONDS,
    GatewayRejectedError,
    GatewayUnavailableError,
    post_to_gateway,
)
from apps.media.signed_urls import build_media_url

LEASE_DURATION = timedelta(seconds=2 * TIMEOUT_SECONDS)
MAX_ATTEMPT_COUNT = 1 + MAX_RETRY_COUNT
UNKNOWN_OUTCOME = {
    "status": Message.Status.FAILED,
    "error_code": "gateway_unavailable",
    "is_outcome_known": False,
}


def deliver_queued_messages(conversation_id: UUID) -> int | None:
    """Send until the queue is empty or blocked. Return the seconds until a retry, if one is needed."""
    while message := lease_next_message(conversation_id):
        try:
            # The count passes the limit when workers died during the attempts.
            outcome = post_message(message) if message.attempt_count <= MAX_ATTEMPT_COUNT else UNKNOWN_OUTCOME
        except GatewayUnavailableError as error:
            if message.attempt_count < MAX_ATTEMPT_COUNT:
                return postpone_message(message, error.get_retry_delay(message.attempt_count))
            outcome = UNKNOWN_OUTCOME
        record_message_status(
            studio_id=message.studio_id,
            message_id=message.id,
            idempotency_key=message.idempotency_key,
            **outcome,
        )
    return None


def lease_next_message(conversation_id: UUID) -> Message | None:
    """Return the oldest queued message, unless another worker holds it or its backoff is running."""
    queued = Message.objects.filter(conversation_id=conversation_id, status=Message.Status.QUEUED)
    message = queued.select_related("conversation__contact", "media").order_by("created_sequence").first()
    if message is None:
        return None
    now = timezone.now()
    leased_count = queued.filter(id=message.id, version=message.version, next_attempt_at__lte=now).update(
        next_attempt_at=now + LEASE_DURATION, attempt_count=F("attempt_count") + 1
    )
    message.attempt_count += 1
    return message if leased_count else None


def postpone_message(message: Message, delay_seconds: int) -> int:
    unchanged_message = Message.objects.filter(id=message.id, version=message.version)
    unchanged_message.update(next_attempt_at=timezone.now() + timedelta(seconds=delay_seconds))
    return delay_seconds


def post_message(message: Message) -> dict[str, Any]:
    """Return the arguments of `record_message_status` for the gateway's definite answer."""
    try:
        response = post_to_gateway(
            "/messages",
            build_gateway_body(message),
            idempotency_key=message.idempotency_key,
            required_keys=("externalId",),
        )
    except GatewayRejectedError as error:
        return {"status": Message.Status.FAILED, "error_code": error.code, "error_text": str(error)}
    return {"status": Message.Status.SENT, "external_id": sanitize_text(response["externalId"])}


def build_gateway_body(message: Message) -> dict[str, Any]:
    body: dict[str, Any] = {
        "id": str(message.id),
        "studioId": str(message.studio_id),
        "recipientPhone": message.conversation.contact.phone,
        "kind": message.kind,
        "body": message.body,
    }
    if media := message.media:
        body["media"] = {
            "url": build_media_url(media),
            "mimeType": media.mime_type,
            "fileName": media.file_name,
        }
    if message.template:
        body["template"] = message.template
    return body
