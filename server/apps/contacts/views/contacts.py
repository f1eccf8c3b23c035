from typing import cast
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.access import MemberView
from apps.contacts import queries
from apps.contacts.models import CREATION_SORT_FIELDS, NAME_SORT_FIELDS
from apps.contacts.phones import parse_typed_phone
from apps.contacts.serializers import (
    ContactQuerySerializer,
    ContactSerializer,
    ContactSummarySerializer,
    CreateContactSerializer,
    PhoneLookupSerializer,
    PhoneQuerySerializer,
    UpdateContactSerializer,
)
from apps.contacts.services.editing import ContactChanges, create_contact, delete_contact, update_contact
from apps.core.pagination import serialize_page
from apps.core.schema import build_page_serializer
from apps.core.serializers import validate_input


class ContactListView(MemberView):
    @extend_schema(
        operation_id="listContacts",
        description="Sorted by name, or newest first when `search` is given.",
        parameters=[ContactQuerySerializer],
        responses=build_page_serializer(ContactSummarySerializer),
    )
    def get(self, request: Request) -> Response:
        query = validate_input(ContactQuerySerializer, request.query_params)
        cursor, limit = query.pop("cursor"), query.pop("limit")
        # The matches of "zoe" lie at the end of the name index, so a scan in name order would read all of it.
        is_search = bool(query["search"])
        page = serialize_page(
            ContactSummarySerializer,
            queries.search_contacts(studio_id=self.studio_id, **query),
            sort_fields=CREATION_SORT_FIELDS if is_search else NAME_SORT_FIELDS,
            is_descending=is_search,
            cursor=cursor,
            limit=limit,
        )
        return Response(page)

    @extend_schema(
        operation_id="createContact", request=CreateContactSerializer, responses={201: ContactSerializer}
    )
    def post(self, request: Request) -> Response:
        values = validate_input(CreateContactSerializer, request.data)
        source = values.pop("source")
        contact = create_contact(
            studio=self.member.studio, source=source, details=cast(ContactChanges, values)
        )
        return Response(ContactSerializer(contact).data, status=201)


class PhoneLookupView(MemberView):
    @extend_schema(
        operation_id="lookUpPhone",
        description="How a typed number would be stored, and the contact that already has it.",
        parameters=[PhoneQuerySerializer],
        responses=PhoneLookupSerializer,
    )
    def get(self, request: Request) -> Response:
        typed_phone = validate_input(PhoneQuerySerializer, request.query_params)["phone"]
        phone = parse_typed_phone(typed_phone, timezone_name=self.member.studio.timezone)
        contact = queries.find_contact_by_phone(self.studio_id, phone)
        return Response(PhoneLookupSerializer({"phone": phone, "contact": contact}).data)


class ContactView(MemberView):
    @extend_schema(operation_id="getContact", responses=ContactSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return Response(ContactSerializer(queries.get_contact(self.studio_id, id)).data)

    @extend_schema(operation_id="updateContact", request=UpdateContactSerializer, responses=ContactSerializer)
    def patch(self, request: Request, id: UUID) -> Response:
        changes = cast(ContactChanges, validate_input(UpdateContactSerializer, request.data))
        contact = update_contact(studio=self.member.studio, contact_id=id, changes=changes)
        return Response(ContactSerializer(contact).data)

    @extend_schema(operation_id="deleteContact", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        delete_contact(studio_id=self.studio_id, contact_id=id)
        return Response(status=204)
