from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.access import MemberView
from apps.core.pagination import serialize_list
from apps.core.schema import build_page_serializer
from apps.core.serializers import validate_input
from apps.payments.queries import query_classes
from apps.payments.serializers import (
    ClassOfferChangesSerializer,
    ClassOfferSerializer,
    CreateClassOfferSerializer,
)
from apps.payments.services.classes import create_class, delete_class, update_class


class ClassListView(MemberView):
    @extend_schema(operation_id="listClasses", responses=build_page_serializer(ClassOfferSerializer))
    def get(self, request: Request) -> Response:
        """The whole catalogue, cheapest first."""
        return Response(serialize_list(ClassOfferSerializer, query_classes(self.studio_id)))

    @extend_schema(
        operation_id="createClass", request=CreateClassOfferSerializer, responses={201: ClassOfferSerializer}
    )
    def post(self, request: Request) -> Response:
        self.require_admin()
        values = validate_input(CreateClassOfferSerializer, request.data)
        class_offer = create_class(studio=self.member.studio, **values)
        return Response(ClassOfferSerializer(class_offer).data, status=201)


class ClassDetailView(MemberView):
    @extend_schema(
        operation_id="updateClass", request=ClassOfferChangesSerializer, responses=ClassOfferSerializer
    )
    def patch(self, request: Request, id: UUID) -> Response:
        self.require_admin()
        changes = validate_input(ClassOfferChangesSerializer, request.data)
        class_offer = update_class(studio=self.member.studio, class_id=id, changes=changes)
        return Response(ClassOfferSerializer(class_offer).data)

    @extend_schema(operation_id="deleteClass", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        self.require_admin()
        delete_class(studio_id=self.studio_id, class_id=id)
        return Response(status=204)
