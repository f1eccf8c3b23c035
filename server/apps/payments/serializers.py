from typing import Any

from rest_framework import serializers

from apps.core.pagination import PageQuerySerializer
from apps.core.serializers import SingleLineField, TimestampField
from apps.payments.models import MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH, Payment


class ClassOfferSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    priceMinor = serializers.IntegerField(source="price_minor")


class CreateClassOfferSerializer(serializers.Serializer):
    id = serializers.UUIDField(
        required=False, source="class_id", help_text="A repeated id returns the same class."
    )
    title = SingleLineField(max_length=MAX_TITLE_LENGTH)
    priceMinor = serializers.IntegerField(source="price_minor")


class ClassOfferChangesSerializer(serializers.Serializer):
    title = SingleLineField(max_length=MAX_TITLE_LENGTH, required=False)
    priceMinor = serializers.IntegerField(source="price_minor", required=False)


class MessagePaymentSerializer(serializers.Serializer):
    """The part of a payment that its message shows."""

    id = serializers.UUIDField()
    amountMinor = serializers.IntegerField(source="amount_minor")
    currency = serializers.CharField()
    description = serializers.CharField()
    status = serializers.ChoiceField(Payment.Status.choices)
    url = serializers.CharField()


class PaymentSerializer(MessagePaymentSerializer):
    contactId = serializers.UUIDField(source="contact_id")
    conversationId = serializers.UUIDField(source="message.conversation_id", allow_null=True)
    attributedTo = serializers.ChoiceField(Payment.Attribution.choices, source="attributed_to")
    senderMemberId = serializers.UUIDField(source="message.sender_member_id", allow_null=True)
    providerLinkId = serializers.CharField(source="provider_link_id")
    createdAt = TimestampField(source="created_at")
    expiresAt = TimestampField(source="expires_at")
    paidAt = TimestampField(source="paid_at", allow_null=True)


class PaymentHistorySerializer(serializers.Serializer):
    results = PaymentSerializer(many=True)
    nextCursor = serializers.CharField(allow_null=True)
    paidTotalMinor = serializers.IntegerField(help_text="The sum of all the contact's paid payments.")


class PaymentQuerySerializer(PageQuerySerializer):
    contactId = serializers.UUIDField(source="contact_id")


class PaymentLinkSerializer(serializers.Serializer):
    id = serializers.UUIDField(required=False, help_text="Repeating an id returns the first payment.")
    contactId = serializers.UUIDField(source="contact_id")
    classId = serializers.UUIDField(source="class_id", required=False)
    amountMinor = serializers.IntegerField(source="amount_minor", required=False)
    description = SingleLineField(
        max_length=MAX_DESCRIPTION_LENGTH,
        allow_blank=True,
        default="",
        help_text="Required with amountMinor. With classId it defaults to the class's title.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("class_id" in attrs) == ("amount_minor" in attrs):
            raise serializers.ValidationError({"amountMinor": "Give exactly one of classId and amountMinor."})
        if "amount_minor" in attrs and not attrs["description"]:
            raise serializers.ValidationError({"description": "Required with amountMinor."})
        return attrs
