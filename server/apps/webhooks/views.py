from django.conf import settings
from drf_spectacular.utils import (
    OpenApiParameter,
    PolymorphicProxySerializer,
    extend_schema,
    inline_serializer,
)
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from standardwebhooks import Webhook, WebhookVerificationError

from apps.core.errors import ApiError
from apps.core.serializers import validate_input
from apps.core.views import PublicView
from apps.webhooks.handlers import messages, payments, templates

HANDLERS = messages.HANDLERS | payments.HANDLERS | templates.HANDLERS
SIGNATURE_HEADERS = ("webhook-id", "webhook-timestamp", "webhook-signature")


class InvalidSignatureError(ApiError):
    status_code = 401
    code = "invalid_signature"


class EventEnvelopeSerializer(serializers.Serializer):
    type = serializers.CharField()
    data = serializers.JSONField(default=None, allow_null=True)  # type: ignore[assignment]


def build_event_schema() -> PolymorphicProxySerializer:
    variants = [
        inline_serializer(
            f"{event_type.title().replace('.', '')}Event",
            {"type": serializers.ChoiceField([event_type]), "data": handler.serializer_class()},
        )
        for event_type, handler in HANDLERS.items()
    ]
    return PolymorphicProxySerializer("GatewayEvent", variants, resource_type_field_name=None)


def verify_signature(request: Request) -> None:
    headers = {name: request.headers.get(name, "") for name in SIGNATURE_HEADERS}
    try:
        Webhook(settings.GATEWAY_WEBHOOK_SECRET).verify(request.body, headers, json_parse=False)
    except (WebhookVerificationError, ValueError):
        raise InvalidSignatureError("webhook-signature or webhook-timestamp is not valid.") from None


class GatewayWebhookView(PublicView):
    @extend_schema(
        operation_id="receiveGatewayEvent",
        parameters=[OpenApiParameter(name, location="header", required=True) for name in SIGNATURE_HEADERS],
        request=build_event_schema(),
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        """Answers 204 after commit, and to an unknown `type`."""
        verify_signature(request)
        event = validate_input(EventEnvelopeSerializer, request.data)
        if handler := HANDLERS.get(event["type"]):
            handler.handle_event(**validate_input(handler.serializer_class, event["data"]))
        return Response(status=204)
