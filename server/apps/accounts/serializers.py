import re

from babel.numbers import get_currency_precision
from rest_framework import serializers

from apps.accounts.models import Member, Studio
from apps.core.serializers import TimestampField


class StudioSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    currency = serializers.CharField()
    currencyDigits = serializers.SerializerMethodField(method_name="get_currency_digits")
    timezone = serializers.CharField()
    assistantEnabled = serializers.BooleanField(source="is_assistant_enabled")

    def get_currency_digits(self, studio: Studio) -> int:
        return get_currency_precision(studio.currency)


class MemberSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    studioId = serializers.UUIDField(source="studio_id")
    userId = serializers.UUIDField(source="user_id")
    name = serializers.CharField()
    email = serializers.CharField(source="user.email")
    role = serializers.ChoiceField(Member.Role.choices)
    status = serializers.ChoiceField(Member.Status.choices)


class MembershipSerializer(serializers.Serializer):
    memberId = serializers.UUIDField(source="id")
    studioId = serializers.UUIDField(source="studio_id")
    studioName = serializers.CharField(source="studio.name")
    role = serializers.ChoiceField(Member.Role.choices)


class SessionSerializer(serializers.Serializer):
    token = serializers.CharField()
    memberships = MembershipSerializer(many=True)


class MeSerializer(serializers.Serializer):
    member = MemberSerializer()
    studio = StudioSerializer()
    memberships = MembershipSerializer(many=True)
    sequence = serializers.IntegerField()
    serverTime = TimestampField(source="server_time")


class SendCodeSerializer(serializers.Serializer):
    email = serializers.EmailField(max_length=254)


class VerifyCodeSerializer(SendCodeSerializer):
    code = serializers.CharField(max_length=32)

    def validate_code(self, value: str) -> str:
        code = re.sub(r"[\s-]", "", value)
        if not re.fullmatch(r"[0-9]{6}", code):
            raise serializers.ValidationError("Expected 6 digits.")
        return code


class SwitchStudioSerializer(serializers.Serializer):
    studioId = serializers.UUIDField(source="studio_id")
