from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.access import MemberView
from apps.core.serializers import validate_input
from apps.notifications.devices import register_device, unregister_device
from apps.notifications.models import DeviceToken


class DeviceSerializer(serializers.Serializer):
    token = serializers.RegexField(r"^[!-~]+$", max_length=1024)
    platform = serializers.ChoiceField(DeviceToken.Platform.choices)


class DeviceView(MemberView):
    @extend_schema(operation_id="registerDevice", request=DeviceSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        register_device(session_id=self.session_id, **validate_input(DeviceSerializer, request.data))
        return Response(status=204)

    @extend_schema(operation_id="unregisterDevice", responses={204: None})
    def delete(self, request: Request) -> Response:
        unregister_device(session_id=self.session_id)
        return Response(status=204)
