from rest_framework import serializers

from apps.core.serializers import SingleLineField
from apps.tags.models import Tag


class TagSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    color = serializers.ChoiceField(Tag.Color.choices)
    createdBy = serializers.UUIDField(source="created_by_id", allow_null=True)


class CreateTagSerializer(serializers.Serializer):
    id = serializers.UUIDField(
        required=False, source="tag_id", help_text="A repeated id returns the same tag."
    )
    name = SingleLineField(max_length=30)
    color = serializers.ChoiceField(Tag.Color.choices, default=Tag.Color.CYAN)


class UpdateTagSerializer(serializers.Serializer):
    name = SingleLineField(max_length=30, required=False)
    color = serializers.ChoiceField(Tag.Color.choices, required=False)
