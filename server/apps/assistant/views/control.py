from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.access import MemberView
from apps.assistant.queries import find_displayed_request
from apps.assistant.serializers import (
    AskAssistantSerializer,
    AssistantActivitySerializer,
    AssistantAttemptSerializer,
    AssistantSettingsSerializer,
    PauseAssistantSerializer,
)
from apps.assistant.services import control
from apps.conversations.queries import get_conversation
from apps.conversations.serializers.entities import ConversationSerializer
from apps.core.serializers import validate_input


class PauseAssistantView(MemberView):
    @extend_schema(
        operation_id="pauseAssistant", request=PauseAssistantSerializer, responses=ConversationSerializer
    )
    def post(self, request: Request, id: UUID) -> Response:
        values = validate_input(PauseAssistantSerializer, request.data)
        conversation = control.pause_assistant(studio_id=self.studio_id, conversation_id=id, **values)
        return Response(ConversationSerializer(conversation).data)


class ResumeAssistantView(MemberView):
    @extend_schema(operation_id="resumeAssistant", request=None, responses=ConversationSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        conversation = control.resume_assistant(studio_id=self.studio_id, conversation_id=id)
        return Response(ConversationSerializer(conversation).data)


class AskAssistantView(MemberView):
    @extend_schema(
        operation_id="askAssistant",
        request=AskAssistantSerializer,
        responses={202: AssistantAttemptSerializer},
    )
    def post(self, request: Request, id: UUID) -> Response:
        values = validate_input(AskAssistantSerializer, request.data)
        assistant_request = control.ask_assistant(studio_id=self.studio_id, conversation_id=id, **values)
        return Response(AssistantAttemptSerializer(assistant_request).data, status=202)


class AssistantActivityView(MemberView):
    @extend_schema(operation_id="getAssistantActivity", responses=AssistantActivitySerializer)
    def get(self, request: Request, id: UUID) -> Response:
        """The latest request that a member made or that the assistant escalated."""
        assistant_request = find_displayed_request(get_conversation(self.studio_id, id))
        return Response(AssistantActivitySerializer({"request": assistant_request}).data)


class AssistantSettingsView(MemberView):
    @extend_schema(
        operation_id="updateAssistantSettings",
        request=AssistantSettingsSerializer,
        responses=AssistantSettingsSerializer,
    )
    def put(self, request: Request) -> Response:
        self.require_admin()
        values = validate_input(AssistantSettingsSerializer, request.data)
        control.set_assistant_enabled(studio_id=self.studio_id, **values)
        return Response(AssistantSettingsSerializer(values).data)
