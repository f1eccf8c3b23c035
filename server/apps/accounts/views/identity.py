from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.serializers import (
    IdentityProviderSerializer,
    RedeemAuthorizationCodeSerializer,
    SessionSerializer,
)
from apps.accounts.services.authorization_codes import redeem_authorization_code
from apps.accounts.services.sessions import start_session
from apps.accounts.throttles import SignInThrottle
from apps.accounts.views.sessions import build_session_response
from apps.core.pagination import serialize_list
from apps.core.schema import build_page_serializer
from apps.core.serializers import validate_input
from apps.core.views import PublicView


class ProviderListView(PublicView):
    @extend_schema(
        operation_id="listIdentityProviders", responses=build_page_serializer(IdentityProviderSerializer)
    )
    def get(self, request: Request) -> Response:
        providers = [
            {"id": key, "label": value["label"]} for key, value in settings.IDENTITY_PROVIDERS.items()
        ]
        return Response(serialize_list(IdentityProviderSerializer, providers))


class CodeRedemptionView(PublicView):
    throttle_classes = (SignInThrottle,)

    @extend_schema(
        operation_id="redeemAuthorizationCode",
        request=RedeemAuthorizationCodeSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        user = redeem_authorization_code(**validate_input(RedeemAuthorizationCodeSerializer, request.data))
        return build_session_response(token=start_session(user), user_id=user.id)
