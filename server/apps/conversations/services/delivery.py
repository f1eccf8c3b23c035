"""Hands queued messages to the gateway: one at a time per conversation, in order, outside the studio lock."""

from typing import Any
from uuid import UUID

from apps.conversations.models import Message
from apps.conversations.services.statuses import record_message_status
from apps.core.text import sanitize_text
from apps.gateway.client import (
    GatewayError,
    GatewayRejectedError,
    post_to_gateway,
)
from apps.gateway.retries import acquire_lease, run_attempt
from apps.media.signed_urls import build_media_url


def deliver_queued_messages(conversation_id: UUID) -> int | None:
    """Send until the queue is empty or blocked. Return the seconds until a retry, if one is needed."""
    while message := lease_next_message(conversation_id):
        if delay_seconds := run_attempt(message, call_gateway=post_message, record_failure=record_failure):
            return delay_seconds
    return None


def lease_next_message(conversation_id: UUID) -> Message | None:
    queued = Message.objects.filter(conversation_id=conversation_id, status=Message.Status.QUEUED)
    oldest_id = queued.order_by("created_sequence").values_list("id", flat=True).first()
    if oldest_id is None:
        return None
    return acquire_lease(queued.filter(id=oldest_id).select_related("conversation__contact", "media"))


def post_message(message: Message) -> None:
    response = post_to_gateway(
        "/messages",
        build_gateway_body(message),
        idempotency_key=message.idempotency_key,
        required_keys=("externalId",),
    )
    record_outcome(message, status=Message.Status.SENT, external_id=sanitize_text(response["externalId"]))


def record_failure(message: Message, error: GatewayError) -> None:
    if isinstance(error, GatewayRejectedError):
        record_outcome(message, status=Message.Status.FAILED, error_code=error.code, error_text=str(error))
    else:
        record_outcome(
            message, status=Message.Status.FAILED, error_code="gateway_unavailable", is_outcome_known=False
        )


def record_outcome(message: Message, **outcome: Any) -> None:
    record_message_status(
        studio_id=message.studio_id, message_id=message.id, idempotency_key=message.idempotency_key, **outcome
    )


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
