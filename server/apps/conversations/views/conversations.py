from typing import cast
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.access import MemberView
from apps.conversations import queries
from apps.conversations.models import CONVERSATION_SORT_FIELDS
from apps.conversations.serializers.entities import (
    ConversationChangesSerializer,
    ConversationCountsSerializer,
    ConversationSerializer,
)
from apps.conversations.serializers.requests import (
    BulkUpdateSerializer,
    ChangesQuerySerializer,
    ConversationQuerySerializer,
    UpdateConversationSerializer,
)
from apps.conversations.services.triage import ConversationChanges, update_conversations
from apps.core.pagination import serialize_list, serialize_page
from apps.core.schema import build_page_serializer
from apps.core.serializers import validate_input


class ConversationListView(MemberView):
    @extend_schema(
        operation_id="listConversations",
        parameters=[ConversationQuerySerializer],
        responses=build_page_serializer(ConversationSerializer),
    )
    def get(self, request: Request) -> Response:
        query = validate_input(ConversationQuerySerializer, request.query_params)
        cursor, limit = query.pop("cursor"), query.pop("limit")
        conversations = queries.filter_conversations(member=self.member, **query)
        page = serialize_page(
            ConversationSerializer,
            conversations,
            sort_fields=CONVERSATION_SORT_FIELDS,
            cursor=cursor,
            limit=limit,
        )
        return Response(page)


class ConversationCountsView(MemberView):
    @extend_schema(operation_id="countConversations", responses=ConversationCountsSerializer)
    def get(self, request: Request) -> Response:
        return Response(ConversationCountsSerializer(queries.count_conversations(self.member)).data)


class ConversationChangesView(MemberView):
    @extend_schema(
        operation_id="listConversationChanges",
        parameters=[ChangesQuerySerializer],
        responses=ConversationChangesSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(ChangesQuerySerializer, request.query_params)
        changes = queries.list_conversation_changes(studio_id=self.studio_id, **query)
        return Response(ConversationChangesSerializer(changes).data)


class ConversationBulkView(MemberView):
    @extend_schema(
        operation_id="updateConversations",
        request=BulkUpdateSerializer,
        responses=build_page_serializer(ConversationSerializer),
    )
    def post(self, request: Request) -> Response:
        values = validate_input(BulkUpdateSerializer, request.data)
        conversations = update_conversations(
            studio_id=self.studio_id,
            conversation_ids=values.pop("ids"),
            changes=cast(ConversationChanges, values),
        )
        return Response(serialize_list(ConversationSerializer, conversations))


class ConversationView(MemberView):
    @extend_schema(operation_id="getConversation", responses=ConversationSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return Response(ConversationSerializer(queries.get_conversation(self.studio_id, id)).data)

    @extend_schema(
        operation_id="updateConversation",
        request=UpdateConversationSerializer,
        responses=ConversationSerializer,
    )
    def patch(self, request: Request, id: UUID) -> Response:
        changes = cast(ConversationChanges, validate_input(UpdateConversationSerializer, request.data))
        [conversation] = update_conversations(
            studio_id=self.studio_id, conversation_ids=[id], changes=changes
        )
        return Response(ConversationSerializer(conversation).data)
