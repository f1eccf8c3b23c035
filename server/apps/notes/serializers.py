from rest_framework import serializers

from apps.core.serializers import TimestampField

MAX_NOTE_LENGTH = 2000


class CreateNoteSerializer(serializers.Serializer):
    id = serializers.UUIDField(
        required=False, source="note_id", help_text="A repeated id returns the same note."
    )
    body = serializers.CharField(max_length=MAX_NOTE_LENGTH)


class NoteSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    conversationId = serializers.UUIDField(source="conversation_id")
    authorId = serializers.UUIDField(source="author_id")
    body = serializers.CharField()
    createdAt = TimestampField(source="created_at")
