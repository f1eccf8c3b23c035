from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import F
from django.utils import timezone

from apps.conversations.models import Message
from apps.conversations.serializers.entities import LastMessageSerializer
from apps.gateway.client import (
    MAX_RETRY_COUNT,
    TIMEOUT_SECONDS,
    GatewayRejectedError,
    GatewayUnavailableError,
    post_to_gateway,
)
from apps.notifications.devices import query_recipient_devices
from apps.notifications.models import DeviceToken, PendingNotification

LEASE_DURATION = timedelta(seconds=2 * TIMEOUT_SECONDS)

KIND_LABELS: dict[str, str] = {
    Message.Kind.IMAGE: "Photo",
    Message.Kind.VIDEO: "Video",
    Message.Kind.AUDIO: "Voice message",
    Message.Kind.DOCUMENT: "Document",
}


def relay_notification(message_id: UUID) -> None:
    """Hand the notification to the relay once. After an outage it stays pending, for the periodic task."""
    pending = PendingNotification.objects.filter(message_id=message_id)
    now = timezone.now()
    is_leased = pending.filter(next_attempt_at__lte=now).update(
        next_attempt_at=now + LEASE_DURATION, attempt_count=F("attempt_count") + 1
    )
    notification = pending.select_related("message__conversation__contact").first() if is_leased else None
    if notification is None:
        return
    try:
        post_notification(notification.message)
    except GatewayUnavailableError as error:
        if notification.attempt_count <= MAX_RETRY_COUNT:
            delay = timedelta(seconds=error.get_retry_delay(notification.attempt_count))
            pending.update(next_attempt_at=timezone.now() + delay)
            return
    except GatewayRejectedError:
        pass
    pending.delete()


def post_notification(message: Message) -> None:
    devices = list(query_recipient_devices(message.conversation).values("token", "platform"))
    if not devices:
        return
    body = {"devices": devices, **build_content(message)}
    response = post_to_gateway("/notifications", body, idempotency_key=f"notification:{message.id}")
    DeviceToken.objects.filter(token__in=response.get("invalidTokens") or []).delete()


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
