from typing import Any

from rest_framework import serializers

from apps.conversations.services.sending import MAX_TEXT_LENGTH
from apps.core.serializers import SingleLineField
from apps.message_templates.models import MessageTemplate
from apps.message_templates.placeholders import normalize_placeholders
from apps.message_templates.rendering import MAX_TEMPLATE_LENGTH


class TemplateTextField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        try:
            return normalize_placeholders(super().to_internal_value(data))
        except ValueError as error:
            raise serializers.ValidationError(str(error)) from None


class ShortcutField(serializers.CharField):
    """Reads "/Opening Hours" as "opening-hours"."""

    def to_internal_value(self, data: Any) -> str:
        words = super().to_internal_value(data).lstrip("/").lower().split()
        if not words:
            self.fail("blank")
        return "-".join(words)


class CreateTemplateSerializer(serializers.Serializer):
    id = serializers.UUIDField(
        required=False, source="template_id", help_text="A repeated id returns the same template."
    )
    name = SingleLineField(max_length=64)
    language = serializers.RegexField(r"^[a-z]{2,3}(_[A-Z]{2})?$", help_text="Such as `en` or `pt_BR`.")
    bodyText = TemplateTextField(max_length=MAX_TEMPLATE_LENGTH, source="body_text")


class TemplateSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    language = serializers.CharField()
    bodyText = serializers.CharField(source="body_text")
    variableCount = serializers.IntegerField(source="variable_count")
    approved = serializers.BooleanField(source="is_approved")
    status = serializers.ChoiceField(MessageTemplate.Status.choices)
    rejectionReason = serializers.CharField(source="rejection_reason")


class CreateQuickReplySerializer(serializers.Serializer):
    id = serializers.UUIDField(
        required=False, source="quick_reply_id", help_text="A repeated id returns the same quick reply."
    )
    shortcut = ShortcutField(max_length=30)
    body = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class UpdateQuickReplySerializer(serializers.Serializer):
    shortcut = ShortcutField(max_length=30, required=False)
    body = serializers.CharField(max_length=MAX_TEXT_LENGTH, required=False)


class QuickReplySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    shortcut = serializers.CharField()
    body = serializers.CharField()
    createdBy = serializers.UUIDField(source="created_by_id", allow_null=True)
