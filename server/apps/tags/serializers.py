from rest_framework import serializers

from apps.tags.models import Tag


class TagSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    color = serializers.ChoiceField(Tag.Color.choices)
    createdBy = serializers.UUIDField(source="created_by_id", allow_null=True)
