from rest_framework import serializers

from apps.payments.models import Payment


class MessagePaymentSerializer(serializers.Serializer):
    """The part of a payment that its message shows."""

    id = serializers.UUIDField()
    amountMinor = serializers.IntegerField(source="amount_minor")
    currency = serializers.CharField()
    description = serializers.CharField()
    status = serializers.ChoiceField(Payment.Status.choices)
    url = serializers.CharField()
