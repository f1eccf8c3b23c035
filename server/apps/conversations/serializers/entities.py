"""The entities, as both REST responses and WebSocket frames carry them."""

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.conversations.models import Conversation, Message
from apps.core.serializers import EntitySerializer, TimestampField
from apps.core.text import collapse_whitespace
from apps.media.serializers import MediaSerializer
from apps.media.signed_urls import build_media_url
from apps.payments.serializers import MessagePaymentSerializer

PREVIEW_LENGTH = 120


class MessageSummarySerializer(EntitySerializer):
    id = serializers.UUIDField()
    senderType = serializers.ChoiceField(Message.SenderType.choices, source="sender_type")
    senderMemberId = serializers.UUIDField(source="sender_member_id", allow_null=True)
    kind = serializers.ChoiceField(Message.Kind.choices)
    status = serializers.ChoiceField(Message.Status.choices)


class LastMessageSerializer(MessageSummarySerializer):
    preview = serializers.SerializerMethodField()

    def get_preview(self, message: Message) -> str:
        text = message.body
        if not text and message.media and message.kind == Message.Kind.DOCUMENT:
            text = message.media.file_name
        return collapse_whitespace(text)[:PREVIEW_LENGTH]


class MessageSerializer(MessageSummarySerializer):
    conversationId = serializers.UUIDField(source="conversation_id")
    version = serializers.IntegerField()
    createdSequence = serializers.IntegerField(source="created_sequence")
    direction = serializers.ChoiceField(["in", "out"])
    originalKind = serializers.CharField(source="original_kind")
    body = serializers.CharField()
    mediaUrl = serializers.SerializerMethodField(method_name="get_media_url")
    media = MediaSerializer(allow_null=True)
    payment = MessagePaymentSerializer(allow_null=True)
    externalId = serializers.CharField(source="external_id")
    errorCode = serializers.CharField(source="error_code", allow_null=True)
    errorText = serializers.CharField(source="error_text", allow_null=True)
    createdAt = TimestampField(source="created_at")

    def get_media_url(self, message: Message) -> str | None:
        return build_media_url(message.media) if message.media else None


@extend_schema_field(LastMessageSerializer)
class StoredLastMessageField(serializers.JSONField):
    pass


# Reads a Conversation, or a named tuple of queries.ROW_FIELDS.
class ConversationSerializer(EntitySerializer):
    id = serializers.UUIDField()
    version = serializers.IntegerField()
    contactId = serializers.UUIDField(source="contact_id")
    contactName = serializers.CharField(source="contact_name")
    contactPhone = serializers.CharField(source="contact_phone")
    assigneeId = serializers.UUIDField(source="assignee_id", allow_null=True)
    tagIds = serializers.ListField(child=serializers.UUIDField(), source="tag_ids")
    pinned = serializers.BooleanField()
    archived = serializers.BooleanField()
    needsAttention = serializers.SerializerMethodField(method_name="get_needs_attention")
    attentionReason = serializers.ChoiceField(
        Conversation.AttentionReason.choices, source="attention_reason", allow_null=True
    )
    unreadCount = serializers.IntegerField(source="unread_count")
    lastMessage = StoredLastMessageField(source="last_message", allow_null=True)
    lastMessageAt = TimestampField(source="last_message_at")
    lastInboundAt = TimestampField(source="last_inbound_at", allow_null=True)
    assistantPausedUntil = TimestampField(source="assistant_paused_until", allow_null=True)
    handledByAssistantOnly = serializers.SerializerMethodField(method_name="is_handled_by_assistant_only")

    def get_needs_attention(self, conversation: Conversation) -> bool:
        return conversation.attention_reason is not None

    def is_handled_by_assistant_only(self, conversation: Conversation) -> bool:
        return conversation.last_inbound_at is not None and conversation.last_member_message_at is None


class TombstoneSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    version = serializers.IntegerField()


class ConversationChangesSerializer(serializers.Serializer):
    results = ConversationSerializer(many=True)
    tombstones = TombstoneSerializer(many=True)
    sequence = serializers.IntegerField()


class ConversationCountsSerializer(serializers.Serializer):
    all = serializers.IntegerField()
    mine = serializers.IntegerField()
    unassigned = serializers.IntegerField()
    needsAttention = serializers.IntegerField(source="needs_attention")
    unread = serializers.IntegerField()
