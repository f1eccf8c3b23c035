from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.access import MemberView
from apps.contacts import queries
from apps.contacts.models import CREATION_SORT_FIELDS, STAGE_SORT_FIELDS
from apps.contacts.serializers import (
    LeadCountsSerializer,
    LeadQuerySerializer,
    LeadSerializer,
    MoveLeadSerializer,
)
from apps.contacts.services.leads import move_lead
from apps.core.pagination import serialize_page
from apps.core.schema import build_page_serializer
from apps.core.serializers import validate_input


class LeadListView(MemberView):
    @extend_schema(
        operation_id="listLeads",
        description="The most recently moved first, or the newest first when `stage` is absent.",
        parameters=[LeadQuerySerializer],
        responses=build_page_serializer(LeadSerializer),
    )
    def get(self, request: Request) -> Response:
        query = validate_input(LeadQuerySerializer, request.query_params)
        stage = query.pop("stage")
        leads = queries.filter_leads(studio_id=self.studio_id, stage=stage)
        sort_fields = STAGE_SORT_FIELDS if stage else CREATION_SORT_FIELDS
        return Response(serialize_page(LeadSerializer, leads, sort_fields=sort_fields, **query))


class LeadCountsView(MemberView):
    @extend_schema(operation_id="countLeads", responses=LeadCountsSerializer)
    def get(self, request: Request) -> Response:
        return Response(LeadCountsSerializer(queries.count_leads(self.studio_id)).data)


class LeadView(MemberView):
    @extend_schema(operation_id="moveLead", request=MoveLeadSerializer, responses=LeadSerializer)
    def patch(self, request: Request, id: UUID) -> Response:
        values = validate_input(MoveLeadSerializer, request.data)
        return Response(LeadSerializer(move_lead(studio_id=self.studio_id, lead_id=id, **values)).data)
