from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.access import MemberView
from apps.core.ordering import order_alphabetically
from apps.core.pagination import serialize_list
from apps.core.schema import build_page_serializer
from apps.core.serializers import validate_input
from apps.message_templates.models import QuickReply
from apps.message_templates.serializers import (
    CreateQuickReplySerializer,
    QuickReplySerializer,
    UpdateQuickReplySerializer,
)
from apps.message_templates.services.quick_replies import (
    create_quick_reply,
    delete_quick_reply,
    update_quick_reply,
)


class QuickReplyListView(MemberView):
    @extend_schema(operation_id="listQuickReplies", responses=build_page_serializer(QuickReplySerializer))
    def get(self, request: Request) -> Response:
        quick_replies = QuickReply.for_studio(self.studio_id).order_by(order_alphabetically("shortcut"))
        return Response(serialize_list(QuickReplySerializer, quick_replies))

    @extend_schema(
        operation_id="createQuickReply",
        request=CreateQuickReplySerializer,
        responses={201: QuickReplySerializer},
    )
    def post(self, request: Request) -> Response:
        values = validate_input(CreateQuickReplySerializer, request.data)
        quick_reply = create_quick_reply(member=self.member, **values)
        return Response(QuickReplySerializer(quick_reply).data, status=201)


class QuickReplyView(MemberView):
    @extend_schema(
        operation_id="updateQuickReply", request=UpdateQuickReplySerializer, responses=QuickReplySerializer
    )
    def patch(self, request: Request, id: UUID) -> Response:
        values = validate_input(UpdateQuickReplySerializer, request.data)
        quick_reply = update_quick_reply(member=self.member, quick_reply_id=id, **values)
        return Response(QuickReplySerializer(quick_reply).data)

    @extend_schema(operation_id="deleteQuickReply", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        delete_quick_reply(member=self.member, quick_reply_id=id)
        return Response(status=204)
