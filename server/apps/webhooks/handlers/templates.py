from rest_framework import serializers

from apps.core.serializers import ExternalTextField
from apps.message_templates.services.review import record_review
from apps.webhooks.handlers.base import EventDataSerializer, EventHandler


class TemplateReviewSerializer(EventDataSerializer):
    templateId = serializers.UUIDField(source="template_id")
    approved = serializers.BooleanField(source="is_approved")
    reason = ExternalTextField()


HANDLERS = {"template.reviewed": EventHandler(TemplateReviewSerializer, record_review)}
