from typing import Any

from rest_framework import serializers

from apps.contacts.models import MAX_NAME_LENGTH, Contact, Lead
from apps.core.pagination import PageQuerySerializer
from apps.core.serializers import SingleLineField, TimestampField

MAX_SEARCH_LENGTH = 254
MAX_TYPED_PHONE_LENGTH = 40
MAX_FIELD_NAME_LENGTH = 50
MAX_FIELD_VALUE_LENGTH = 500
STAFF_SOURCES = ["walk_in", "referral", "phone_call", "online"]


class LeadSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    stage = serializers.ChoiceField(Lead.Stage.choices)
    stageChangedAt = TimestampField(source="stage_changed_at")
    source = serializers.CharField()  # type: ignore[assignment]
    contactId = serializers.UUIDField(source="contact_id")
    contactName = serializers.CharField(source="contact.name")
    contactPhone = serializers.CharField(source="contact.phone")
    conversationId = serializers.UUIDField(source="contact.conversation.id")
    tagIds = serializers.ListField(child=serializers.UUIDField(), source="contact.conversation.tag_ids")


class LeadCountsSerializer(serializers.Serializer):
    """Keyed by the values of `stage`."""

    new = serializers.IntegerField()
    contacted = serializers.IntegerField()
    trial_booked = serializers.IntegerField()
    converted = serializers.IntegerField()
    lost = serializers.IntegerField()


class ContactSummarySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    phone = serializers.CharField()
    email = serializers.CharField()
    archived = serializers.BooleanField()
    stage = serializers.ChoiceField(Lead.Stage.choices, source="lead.stage")


class ContactSerializer(ContactSummarySerializer):
    studioId = serializers.UUIDField(source="studio_id")
    customFields = serializers.DictField(child=serializers.CharField(), source="custom_fields")
    createdAt = TimestampField(source="created_at")
    lead = LeadSerializer()
    hasPayments = serializers.SerializerMethodField(method_name="get_has_payments")

    def get_has_payments(self, contact: Contact) -> bool:
        return contact.payments.exists()


class PhoneLookupSerializer(serializers.Serializer):
    phone = serializers.CharField(help_text="The E.164 form of the number.")
    contact = ContactSummarySerializer(allow_null=True, help_text="The contact that has the number.")


class LeadQuerySerializer(PageQuerySerializer):
    stage = serializers.ChoiceField(Lead.Stage.choices, allow_blank=True, default="")


class MoveLeadSerializer(serializers.Serializer):
    stage = serializers.ChoiceField(Lead.Stage.choices)


class ContactQuerySerializer(PageQuerySerializer):
    search = serializers.CharField(allow_blank=True, default="", max_length=MAX_SEARCH_LENGTH)
    archived = serializers.BooleanField(default=False)


class PhoneQuerySerializer(serializers.Serializer):
    phone = serializers.CharField(max_length=MAX_TYPED_PHONE_LENGTH)


class CustomFieldChangesField(serializers.DictField):
    """DictField validates only the values. This also trims and validates the names."""

    def to_internal_value(self, data: Any) -> dict[str, str | None]:
        name_field = serializers.CharField(max_length=MAX_FIELD_NAME_LENGTH)
        values = super().to_internal_value(data)
        return {name_field.run_validation(name): value for name, value in values.items()}


class ContactDetailsSerializer(serializers.Serializer):
    name = SingleLineField(required=False, allow_blank=True, max_length=MAX_NAME_LENGTH)
    email = serializers.EmailField(required=False, allow_blank=True, max_length=254)
    customFields = CustomFieldChangesField(
        child=serializers.CharField(allow_null=True, allow_blank=True, max_length=MAX_FIELD_VALUE_LENGTH),
        required=False,
        source="custom_fields",
        help_text="A merge patch: null removes a field, and an absent field is kept.",
    )

    def validate_email(self, email: str) -> str:
        return email.lower()


class CreateContactSerializer(PhoneQuerySerializer, ContactDetailsSerializer):
    source = serializers.ChoiceField(STAFF_SOURCES, default="walk_in")  # type: ignore[assignment]


class UpdateContactSerializer(ContactDetailsSerializer):
    phone = serializers.CharField(required=False, max_length=MAX_TYPED_PHONE_LENGTH)
    archived = serializers.BooleanField(required=False)
