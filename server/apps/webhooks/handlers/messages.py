from datetime import datetime
from typing import Any
from uuid import UUID

from rest_framework import serializers

from apps.assistant.scheduling import schedule_assistant_reply
from apps.contacts.phones import normalize_international_phone
from apps.contacts.services.intake import find_or_create_conversation
from apps.conversations.models import Message
from apps.conversations.services.receiving import (
    is_message_recorded,
    record_automated_message,
    record_inbound_message,
)
from apps.conversations.services.statuses import record_message_status
from apps.core.serializers import ExternalTextField
from apps.media.attachments import register_inbound_media
from apps.notifications.scheduling import schedule_notification
from apps.realtime.events import lock_studio
from apps.webhooks.handlers.base import EventDataSerializer, EventHandler

MEDIA_KINDS = {Message.Kind.IMAGE, Message.Kind.VIDEO, Message.Kind.AUDIO, Message.Kind.DOCUMENT}
MAX_KIND_LENGTH = 50


class PhoneField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        try:
            return normalize_international_phone(super().to_internal_value(data))
        except ValueError as error:
            raise serializers.ValidationError(str(error)) from None


class ChannelMessageSerializer(EventDataSerializer):
    externalId = serializers.CharField(max_length=500, source="external_id")
    body = ExternalTextField()
    sentAt = serializers.DateTimeField(source="sent_at")


class ReceivedMessageSerializer(ChannelMessageSerializer):
    senderPhone = PhoneField(source="phone")
    profileName = ExternalTextField(source="profile_name")
    kind = ExternalTextField()
    media = serializers.JSONField(default=None, allow_null=True, source="media_descriptor")


class AutomatedMessageSerializer(ChannelMessageSerializer):
    recipientPhone = PhoneField(source="phone")


class MessageStatusSerializer(EventDataSerializer):
    messageId = serializers.UUIDField(source="message_id")
    externalId = ExternalTextField(source="external_id")
    status = serializers.ChoiceField(Message.Status.choices)
    errorCode = ExternalTextField(source="error_code")
    errorText = ExternalTextField(source="error_text")


def handle_received_message(
    *,
    studio_id: UUID,
    external_id: str,
    phone: str,
    profile_name: str,
    kind: str,
    body: str,
    media_descriptor: Any,
    sent_at: datetime,
) -> None:
    with lock_studio(studio_id) as events:
        if is_message_recorded(events, external_id):
            return
        conversation = find_or_create_conversation(
            events, phone=phone, profile_name=profile_name, source="chat"
        )
        media = None
        if kind in MEDIA_KINDS:
            media = register_inbound_media(events, kind=kind, descriptor=media_descriptor)
        is_supported = kind == Message.Kind.TEXT or media is not None
        message = record_inbound_message(
            events,
            conversation,
            external_id=external_id,
            kind=kind if is_supported else Message.Kind.UNSUPPORTED,
            original_kind="" if is_supported else kind[:MAX_KIND_LENGTH],
            body=body,
            media=media,
            sent_at=sent_at,
        )
        schedule_assistant_reply(events, message)
        schedule_notification(message)


def handle_automated_message(
    *, studio_id: UUID, external_id: str, phone: str, body: str, sent_at: datetime
) -> None:
    with lock_studio(studio_id) as events:
        if is_message_recorded(events, external_id):
            return
        conversation = find_or_create_conversation(events, phone=phone, source="automation")
        record_automated_message(events, conversation, external_id=external_id, body=body, sent_at=sent_at)


HANDLERS = {
    "message.received": EventHandler(ReceivedMessageSerializer, handle_received_message),
    "message.automated": EventHandler(AutomatedMessageSerializer, handle_automated_message),
    "message.status": EventHandler(MessageStatusSerializer, record_message_status),
}
