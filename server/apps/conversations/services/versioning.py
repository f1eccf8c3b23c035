"""The only functions that write conversations and messages. Each write takes a version and adds its event."""

from typing import Any

from django.db.models import QuerySet

from apps.conversations.models import Conversation, ConversationTombstone, Message
from apps.conversations.queries import query_conversations
from apps.conversations.serializers.entities import (
    ConversationSerializer,
    LastMessageSerializer,
    MessageSerializer,
    TombstoneSerializer,
)
from apps.core.row_writes import save_row
from apps.core.serializers import serialize_entity
from apps.realtime.events import StudioEvents

# Past this many conversations, a resynchronization costs less than an event for each.
MAX_EVENT_COUNT = 50


def add_conversation_frame(events: StudioEvents, conversation: Conversation) -> None:
    data = serialize_entity(ConversationSerializer, conversation)
    events.add_frame("conversation.updated", conversation.version, data)


def save_conversation(events: StudioEvents, conversation: Conversation) -> None:
    conversation.version = events.allocate_sequence()
    save_row(conversation)
    add_conversation_frame(events, conversation)


def save_conversations(events: StudioEvents, conversations: list[Conversation], *, fields: list[str]) -> None:
    """Save `fields` of existing conversations in one statement, with one event each."""
    for conversation in conversations:
        conversation.version = events.allocate_sequence()
    # An upsert: `bulk_update` builds one CASE branch per row and field, which is many times slower.
    Conversation.objects.bulk_create(
        conversations, update_conflicts=True, unique_fields=["id"], update_fields=["version", *fields]
    )
    for conversation in conversations:
        add_conversation_frame(events, conversation)


def change_conversations(events: StudioEvents, conversations: QuerySet[Conversation], **values: Any) -> None:
    """Set `values` on any number of conversations. Past MAX_EVENT_COUNT, clients resynchronize instead."""
    ids = list(conversations.values_list("id", flat=True)[: MAX_EVENT_COUNT + 1])
    if len(ids) > MAX_EVENT_COUNT:
        conversations.update(version=events.allocate_gap(), **values)
        return
    changed = query_conversations(events.studio_id).filter(id__in=ids)
    changed.update(**values)
    save_conversations(events, list(changed), fields=[])


def delete_conversation(events: StudioEvents, conversation: Conversation) -> None:
    tombstone = ConversationTombstone.objects.create(
        id=conversation.id, studio_id=events.studio_id, version=events.allocate_sequence()
    )
    conversation.delete()
    events.add_frame("conversation.deleted", tombstone.version, TombstoneSerializer(tombstone).data)


def insert_message(events: StudioEvents, message: Message) -> None:
    """Insert `message`, then save `message.conversation` with whatever the caller changed on it."""
    message.studio_id = events.studio_id
    message.version = message.created_sequence = events.allocate_sequence()
    save_row(message)
    is_assistant = message.sender_type == Message.SenderType.ASSISTANT
    event_type = "assistant.message" if is_assistant else "message.created"
    events.add_frame(event_type, message.version, serialize_entity(MessageSerializer, message))

    conversation = message.conversation
    if conversation.last_message is None or message.created_at >= conversation.last_message_at:
        conversation.last_message = serialize_entity(LastMessageSerializer, message)
        conversation.last_message_at = message.created_at
    save_conversation(events, conversation)


def save_message(events: StudioEvents, message: Message) -> None:
    """Save a change to `message`, its media or its payment, and update the inbox row that shows it."""
    message.version = events.allocate_sequence()
    save_row(message)
    events.add_frame("message.status", message.version, serialize_entity(MessageSerializer, message))

    conversation = message.conversation
    last_message = serialize_entity(LastMessageSerializer, message)
    stored = conversation.last_message
    if stored and stored["id"] == last_message["id"] and stored != last_message:
        conversation.last_message = last_message
        save_conversation(events, conversation)
