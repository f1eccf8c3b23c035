from django.db.models.functions import Lower
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.access import MemberView
from apps.core.pagination import serialize_list
from apps.core.schema import build_page_serializer
from apps.tags.models import Tag
from apps.tags.serializers import TagSerializer


class TagListView(MemberView):
    @extend_schema(operation_id="listTags", responses=build_page_serializer(TagSerializer))
    def get(self, request: Request) -> Response:
        return Response(serialize_list(TagSerializer, Tag.for_studio(self.studio_id).order_by(Lower("name"))))
