from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.access import MemberView
from apps.core.ordering import order_alphabetically
from apps.core.pagination import serialize_list
from apps.core.schema import build_page_serializer
from apps.core.serializers import validate_input
from apps.message_templates.models import MessageTemplate
from apps.message_templates.serializers import CreateTemplateSerializer, TemplateSerializer
from apps.message_templates.services.templates import create_template, delete_template


class TemplateListView(MemberView):
    @extend_schema(operation_id="listTemplates", responses=build_page_serializer(TemplateSerializer))
    def get(self, request: Request) -> Response:
        templates = MessageTemplate.for_studio(self.studio_id).order_by(
            order_alphabetically("name"), "language"
        )
        return Response(serialize_list(TemplateSerializer, templates))

    @extend_schema(
        operation_id="createTemplate", request=CreateTemplateSerializer, responses={201: TemplateSerializer}
    )
    def post(self, request: Request) -> Response:
        """Submits the template for review. It replaces a rejected one of the same name and language."""
        self.require_admin()
        values = validate_input(CreateTemplateSerializer, request.data)
        template = create_template(studio_id=self.studio_id, **values)
        return Response(TemplateSerializer(template).data, status=201)


class TemplateView(MemberView):
    @extend_schema(operation_id="deleteTemplate", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        self.require_admin()
        delete_template(studio_id=self.studio_id, template_id=id)
        return Response(status=204)
