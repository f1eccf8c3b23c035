from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.access import MemberView
from apps.core.ordering import order_alphabetically
from apps.core.pagination import serialize_list
from apps.core.schema import build_page_serializer
from apps.core.serializers import validate_input
from apps.tags.models import Tag
from apps.tags.serializers import CreateTagSerializer, TagSerializer, UpdateTagSerializer
from apps.tags.services import create_tag, delete_tag, update_tag


class TagListView(MemberView):
    @extend_schema(operation_id="listTags", responses=build_page_serializer(TagSerializer))
    def get(self, request: Request) -> Response:
        tags = Tag.for_studio(self.studio_id).order_by(order_alphabetically("name"))
        return Response(serialize_list(TagSerializer, tags))

    @extend_schema(operation_id="createTag", request=CreateTagSerializer, responses={201: TagSerializer})
    def post(self, request: Request) -> Response:
        tag = create_tag(member=self.member, **validate_input(CreateTagSerializer, request.data))
        return Response(TagSerializer(tag).data, status=201)


class TagView(MemberView):
    @extend_schema(operation_id="updateTag", request=UpdateTagSerializer, responses=TagSerializer)
    def patch(self, request: Request, id: UUID) -> Response:
        tag = update_tag(member=self.member, tag_id=id, **validate_input(UpdateTagSerializer, request.data))
        return Response(TagSerializer(tag).data)

    @extend_schema(operation_id="deleteTag", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        """Also removes the tag from every conversation."""
        delete_tag(member=self.member, tag_id=id)
        return Response(status=204)
