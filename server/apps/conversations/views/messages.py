from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.access import MemberView
from apps.conversations import queries
from apps.conversations.models import MESSAGE_SORT_FIELDS
from apps.conversations.serializers.entities import MessageSerializer
from apps.conversations.serializers.requests import MessageQuerySerializer, SendMessageSerializer
from apps.conversations.services.sending import retry_message, send_member_message
from apps.core.pagination import serialize_list, serialize_page
from apps.core.schema import build_page_serializer
from apps.core.serializers import validate_input


class MessageListView(MemberView):
    @extend_schema(
        operation_id="listMessages",
        parameters=[MessageQuerySerializer],
        responses=build_page_serializer(MessageSerializer),
    )
    def get(self, request: Request, id: UUID) -> Response:
        """Without `after`: a page, newest first. With `after`: everything that changed since that message."""
        query = validate_input(MessageQuerySerializer, request.query_params)
        conversation = queries.get_conversation(self.studio_id, id)
        if after_message_id := query.pop("after"):
            changed = queries.list_message_changes(
                conversation=conversation, after_message_id=after_message_id
            )
            return Response(serialize_list(MessageSerializer, changed))
        messages = queries.query_messages(self.studio_id).filter(conversation=conversation)
        return Response(serialize_page(MessageSerializer, messages, sort_fields=MESSAGE_SORT_FIELDS, **query))

    @extend_schema(
        operation_id="sendMessage", request=SendMessageSerializer, responses={201: MessageSerializer}
    )
    def post(self, request: Request, id: UUID) -> Response:
        values = validate_input(SendMessageSerializer, request.data)
        message = send_member_message(member=self.member, conversation_id=id, values=values)
        return Response(MessageSerializer(message).data, status=201)


class MessageRetryView(MemberView):
    @extend_schema(operation_id="retryMessage", request=None, responses=MessageSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        return Response(MessageSerializer(retry_message(studio_id=self.studio_id, message_id=id)).data)
