from typing import Any

from rest_framework import serializers

from apps.conversations.models import Message
from apps.conversations.queries import FILTER_NAMES
from apps.core.pagination import MAX_PAGE_SIZE, PageQuerySerializer

MAX_BULK_SIZE = 200
MAX_SEQUENCE = 2**53
MEDIA_KINDS = [Message.Kind.IMAGE, Message.Kind.VIDEO, Message.Kind.DOCUMENT]


class ConversationQuerySerializer(PageQuerySerializer):
    filter = serializers.ChoiceField(FILTER_NAMES, default="all", source="filter_name")
    tagId = serializers.UUIDField(default=None, source="tag_id")
    archived = serializers.BooleanField(default=False)


class ChangesQuerySerializer(serializers.Serializer):
    afterSequence = serializers.IntegerField(min_value=0, max_value=MAX_SEQUENCE, source="after_sequence")


class MessageQuerySerializer(PageQuerySerializer):
    limit = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_SIZE, default=50)
    after = serializers.UUIDField(default=None)


class UpdateConversationSerializer(serializers.Serializer):
    assigneeId = serializers.UUIDField(required=False, allow_null=True, source="assignee_id")
    pinned = serializers.BooleanField(required=False)
    archived = serializers.BooleanField(required=False)
    addTagIds = serializers.ListField(
        child=serializers.UUIDField(), required=False, max_length=MAX_BULK_SIZE, source="add_tag_ids"
    )
    removeTagIds = serializers.ListField(
        child=serializers.UUIDField(), required=False, max_length=MAX_BULK_SIZE, source="remove_tag_ids"
    )
    readVersion = serializers.IntegerField(
        required=False,
        min_value=0,
        max_value=MAX_SEQUENCE,
        source="read_version",
        help_text="The version that the member saw. Inbound messages after it stay unread.",
    )
    markUnread = serializers.BooleanField(required=False, source="mark_unread")
    markHandled = serializers.BooleanField(required=False, source="mark_handled")


class BulkUpdateSerializer(UpdateConversationSerializer):
    ids = serializers.ListField(child=serializers.UUIDField(), min_length=1, max_length=MAX_BULK_SIZE)


class SendMessageSerializer(serializers.Serializer):
    id = serializers.UUIDField(required=False, help_text="A repeated id returns the same message.")
    kind = serializers.ChoiceField([Message.Kind.TEXT, *MEDIA_KINDS, Message.Kind.TEMPLATE], default="text")
    body = serializers.CharField(allow_blank=True, default="")
    mediaId = serializers.UUIDField(required=False, source="media_id")
    templateId = serializers.UUIDField(required=False, source="template_id")
    variables = serializers.ListField(child=serializers.CharField(), max_length=50, default=list)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        kind = attrs["kind"]
        if kind in MEDIA_KINDS and "media_id" not in attrs:
            raise serializers.ValidationError({"mediaId": f"Required for kind={kind}."})
        if kind not in MEDIA_KINDS and "media_id" in attrs:
            raise serializers.ValidationError({"mediaId": f"Not allowed for kind={kind}."})
        if kind == Message.Kind.TEMPLATE and "template_id" not in attrs:
            raise serializers.ValidationError({"templateId": f"Required for kind={kind}."})
        return attrs
