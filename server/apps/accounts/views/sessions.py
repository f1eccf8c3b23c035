from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.access import MemberView
from apps.accounts.serializers import (
    SendCodeSerializer,
    SessionSerializer,
    SwitchStudioSerializer,
    VerifyCodeSerializer,
)
from apps.accounts.services.sessions import end_session, list_memberships, start_session, switch_studio
from apps.accounts.services.sign_in_codes import request_sign_in_code, verify_sign_in_code
from apps.accounts.throttles import SignInThrottle
from apps.core.serializers import validate_input
from apps.core.views import PublicView


def build_session_response(*, token: str, user_id: UUID) -> Response:
    return Response(SessionSerializer({"token": token, "memberships": list_memberships(user_id)}).data)


class CodeRequestView(PublicView):
    throttle_classes = (SignInThrottle,)

    @extend_schema(operation_id="requestCode", request=SendCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        request_sign_in_code(**validate_input(SendCodeSerializer, request.data))
        return Response(status=204)


class CodeVerificationView(PublicView):
    throttle_classes = (SignInThrottle,)

    @extend_schema(operation_id="verifyCode", request=VerifyCodeSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        user = verify_sign_in_code(**validate_input(VerifyCodeSerializer, request.data))
        return build_session_response(token=start_session(user), user_id=user.id)


class StudioSwitchView(MemberView):
    should_accept_invitation = False

    @extend_schema(operation_id="switchStudio", request=SwitchStudioSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        values = validate_input(SwitchStudioSerializer, request.data)
        token = switch_studio(user_id=self.member.user_id, session_id=self.session_id, **values)
        return build_session_response(token=token, user_id=self.member.user_id)


class SignOutView(MemberView):
    should_accept_invitation = False

    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        end_session(user_id=self.member.user_id, session_id=self.session_id)
        return Response(status=204)
