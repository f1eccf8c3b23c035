from datetime import UTC, datetime
from uuid import UUID

from django.db.models import QuerySet

from apps.conversations.models import Conversation, Message
from apps.conversations.services.triage import apply_attention_reason
from apps.conversations.services.versioning import insert_message
from apps.core.clock import get_current_time, truncate_to_milliseconds
from apps.core.compiled_queries import compile_query
from apps.media.models import Media
from apps.realtime.events import StudioEvents

EARLIEST_SENT_TIME = datetime(1970, 1, 1, tzinfo=UTC)


@compile_query()
def list_recorded_messages(*, studio_id: UUID, external_id: str) -> QuerySet[Message]:
    sender_types = [Message.SenderType.CONTACT, Message.SenderType.AUTOMATION]
    return Message.for_studio(studio_id).filter(external_id=external_id, sender_type__in=sender_types)


def is_message_recorded(events: StudioEvents, external_id: str) -> bool:
    return bool(list_recorded_messages(studio_id=events.studio_id, external_id=external_id))


def clamp_sent_time(sent_at: datetime) -> datetime:
    return truncate_to_milliseconds(min(max(sent_at, EARLIEST_SENT_TIME), get_current_time()))


def record_inbound_message(
    events: StudioEvents,
    conversation: Conversation,
    *,
    external_id: str,
    kind: str,
    body: str,
    sent_at: datetime,
    original_kind: str = "",
    media: Media | None = None,
) -> Message:
    message = Message(
        conversation=conversation,
        sender_type=Message.SenderType.CONTACT,
        status=Message.Status.DELIVERED,
        external_id=external_id,
        kind=kind,
        original_kind=original_kind,
        body=body,
        media=media,
        created_at=clamp_sent_time(sent_at),
    )
    conversation.unread_count += 1
    conversation.archived = False
    conversation.last_inbound_at = max(conversation.last_inbound_at or message.created_at, message.created_at)
    if conversation.is_assistant_paused:
        apply_attention_reason(conversation, Conversation.AttentionReason.ASSISTANT_PAUSED)
    insert_message(events, message)
    return message


def record_automated_message(
    events: StudioEvents, conversation: Conversation, *, external_id: str, body: str, sent_at: datetime
) -> Message:
    """Record a message that the platform has already sent by itself."""
    message = Message(
        conversation=conversation,
        sender_type=Message.SenderType.AUTOMATION,
        status=Message.Status.SENT,
        external_id=external_id,
        kind=Message.Kind.TEXT,
        body=body,
        created_at=clamp_sent_time(sent_at),
    )
    insert_message(events, message)
    return message
