import re

from babel.numbers import get_currency_precision
from django.conf import settings
from rest_framework import serializers

from apps.accounts.models import Member, Studio
from apps.accounts.services.studios import MAX_NAME_LENGTH, normalize_email
from apps.core.serializers import SingleLineField, TimestampField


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


class NormalizedEmailField(serializers.EmailField):
    """Validates the address in the form in which it is stored."""

    def __init__(self) -> None:
        super().__init__(max_length=254)

    def to_internal_value(self, data: str) -> str:
        return normalize_email(super().to_internal_value(data))


class UpdateMeSerializer(serializers.Serializer):
    name = SingleLineField(max_length=MAX_NAME_LENGTH)


class ChangeRoleSerializer(serializers.Serializer):
    role = serializers.ChoiceField(Member.Role.choices)


class InviteMemberSerializer(ChangeRoleSerializer):
    id = serializers.UUIDField(
        required=False,
        source="invitation_id",
        help_text="Identifies the invitation, not the member. Repeating it returns the same member.",
    )
    email = NormalizedEmailField()


class InvitationSerializer(MemberSerializer):
    emailSent = serializers.BooleanField(source="is_invitation_mailed")


class SendCodeSerializer(serializers.Serializer):
    email = NormalizedEmailField()


class VerifyCodeSerializer(SendCodeSerializer):
    code = serializers.CharField(max_length=32)

    def validate_code(self, value: str) -> str:
        code = re.sub(r"[\s-]", "", value)
        if not re.fullmatch(r"[0-9]{6}", code):
            raise serializers.ValidationError("Expected 6 digits.")
        return code


class SwitchStudioSerializer(serializers.Serializer):
    studioId = serializers.UUIDField(source="studio_id")


class IdentityProviderSerializer(serializers.Serializer):
    id = serializers.CharField()
    label = serializers.CharField()  # type: ignore[assignment]


class AuthorizationRequestSerializer(serializers.Serializer):
    """The query of the app's OAuth request. The names are those of RFC 6749 and RFC 7636."""

    redirect_uri = serializers.CharField()
    state = serializers.CharField(max_length=200)
    code_challenge = serializers.RegexField(r"^[A-Za-z0-9_-]{43}$")
    code_challenge_method = serializers.ChoiceField(["S256"])

    def validate_redirect_uri(self, value: str) -> str:
        if value not in settings.OAUTH_REDIRECT_URIS:
            raise serializers.ValidationError("Expected one of OAUTH_REDIRECT_URIS.")
        return value


class RedeemAuthorizationCodeSerializer(serializers.Serializer):
    code = serializers.CharField(max_length=100)
    codeVerifier = serializers.RegexField(r"^[A-Za-z0-9._~-]{43,128}$", source="code_verifier")
