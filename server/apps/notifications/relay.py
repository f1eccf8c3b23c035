import logging
from typing import Any
from uuid import UUID

from apps.conversations.models import Message
from apps.conversations.serializers.entities import LastMessageSerializer
from apps.gateway.client import (
    GatewayError,
    post_to_gateway,
)
from apps.gateway.retries import acquire_lease, run_attempt
from apps.notifications.devices import list_recipient_devices
from apps.notifications.models import DeviceToken, PendingNotification

logger = logging.getLogger(__name__)


KIND_LABELS: dict[str, str] = {
    Message.Kind.IMAGE: "Photo",
    Message.Kind.VIDEO: "Video",
    Message.Kind.AUDIO: "Voice note",
    Message.Kind.DOCUMENT: "Document",
}


def attempt_relay(message_id: UUID) -> int | None:
    """Post the notification, if it is due. Return the seconds until a retry, if one is needed."""
    pending = PendingNotification.objects.filter(message_id=message_id)
    notification = acquire_lease(pending.select_related("message__conversation__contact"))
    if notification is None:
        return None
    return run_attempt(notification, call_gateway=post_notification, record_failure=discard_notification)


def post_notification(notification: PendingNotification) -> None:
    message = notification.message
    if devices := list_recipient_devices(message.conversation):
        recipients = [{"token": device.token, "platform": device.platform} for device in devices]
        body = {"devices": recipients, **build_content(message)}
        response = post_to_gateway("/notifications", body, idempotency_key=f"notification:{message.id}")
        DeviceToken.objects.filter(token__in=response.get("invalidTokens") or []).delete()
    notification.delete()


def discard_notification(notification: PendingNotification, error: GatewayError) -> None:
    logger.warning("The notification for message_id=%s ended in %s.", notification.pk, type(error).__name__)
    notification.delete()


def build_content(message: Message) -> dict[str, Any]:
    contact = message.conversation.contact
    preview = LastMessageSerializer(message).data["preview"]
    return {
        "title": contact.name or contact.phone,
        "body": preview or KIND_LABELS.get(message.kind, "New message"),
        "data": {
            "studioId": str(message.studio_id),
            "conversationId": str(message.conversation_id),
            "messageId": str(message.id),
        },
    }
