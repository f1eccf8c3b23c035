from rest_framework import serializers

from apps.assistant.models import (
    MAX_ANSWER_LENGTH,
    MAX_INSTRUCTION_LENGTH,
    MAX_QUESTION_LENGTH,
    AssistantRequest,
    Learning,
)
from apps.core.pagination import PageQuerySerializer
from apps.core.serializers import TimestampField


class PauseAssistantSerializer(serializers.Serializer):
    hours = serializers.ChoiceField([1, 4, 24], allow_null=True, help_text="null pauses until resumed.")


class AssistantSettingsSerializer(serializers.Serializer):
    enabled = serializers.BooleanField(source="is_enabled")


class AskAssistantSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="request_id", required=False)
    instruction = serializers.CharField(max_length=MAX_INSTRUCTION_LENGTH, allow_blank=True, default="")


class AssistantAttemptSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    conversationId = serializers.UUIDField(source="conversation_id")
    automatic = serializers.BooleanField(source="is_automatic")
    status = serializers.ChoiceField(AssistantRequest.Status.choices)
    reason = serializers.ChoiceField(AssistantRequest.Reason.choices, allow_null=True)
    messageId = serializers.UUIDField(source="message_id", allow_null=True)
    expiresAt = TimestampField(source="expires_at")
    finishedAt = TimestampField(source="finished_at", allow_null=True)


class AssistantActivitySerializer(serializers.Serializer):
    request = AssistantAttemptSerializer(allow_null=True)


class LearningSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    studioId = serializers.UUIDField(source="studio_id")
    sourceMessageId = serializers.UUIDField(source="source_message_id", allow_null=True)
    question = serializers.CharField()
    answer = serializers.CharField()
    originalAnswer = serializers.CharField(source="original_answer", help_text="Blank for a new fact.")
    replacesQuestion = serializers.SerializerMethodField(method_name="get_replaced_question")
    supersededById = serializers.UUIDField(source="superseded_by_id", allow_null=True)
    status = serializers.ChoiceField(Learning.Status.choices)
    createdBy = serializers.UUIDField(source="created_by_id", allow_null=True)
    reviewedBy = serializers.UUIDField(source="reviewed_by_id", allow_null=True)
    createdAt = TimestampField(source="created_at")
    statusChangedAt = TimestampField(source="status_changed_at")

    def get_replaced_question(self, learning: Learning) -> str | None:
        """The question of the approved learning that approving this one would supersede."""
        corrected = learning.corrected_learning
        if corrected and corrected.status == Learning.Status.APPROVED != learning.status:
            return corrected.question
        return None


class LearningCountsSerializer(serializers.Serializer):
    pending = serializers.IntegerField()


class LearningQuerySerializer(PageQuerySerializer):
    status = serializers.ChoiceField(Learning.Status.choices, required=False)


class CreateLearningSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="learning_id", required=False)
    question = serializers.CharField(max_length=MAX_QUESTION_LENGTH)
    answer = serializers.CharField(max_length=MAX_ANSWER_LENGTH)
    sourceMessageId = serializers.UUIDField(source="source_message_id", required=False, allow_null=True)


class ApproveLearningSerializer(serializers.Serializer):
    question = serializers.CharField(max_length=MAX_QUESTION_LENGTH, required=False)
    answer = serializers.CharField(max_length=MAX_ANSWER_LENGTH, required=False)
    keepCorrected = serializers.BooleanField(
        source="should_keep_corrected",
        default=False,
        help_text="Keep the learning that gave the wrong answer, when it is right for its own question.",
    )
