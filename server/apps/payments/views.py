from uuid import UUID

from django.db.models import Sum
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.access import MemberView
from apps.contacts.models import Contact
from apps.core.pagination import serialize_list, serialize_page
from apps.core.schema import build_page_serializer
from apps.core.serializers import validate_input
from apps.payments.models import ClassOffer, Payment
from apps.payments.serializers import (
    ClassOfferChangesSerializer,
    ClassOfferSerializer,
    PaymentHistorySerializer,
    PaymentLinkSerializer,
    PaymentQuerySerializer,
    PaymentSerializer,
)
from apps.payments.services.classes import create_class, delete_class, update_class
from apps.payments.services.links import send_member_payment_link


class PaymentListView(MemberView):
    @extend_schema(
        operation_id="listPayments", parameters=[PaymentQuerySerializer], responses=PaymentHistorySerializer
    )
    def get(self, request: Request) -> Response:
        """One contact's payments, newest first."""
        query = validate_input(PaymentQuerySerializer, request.query_params)
        payments = Contact.get_in_studio(self.studio_id, query.pop("contact_id")).payments
        page = serialize_page(
            PaymentSerializer, payments.select_related("message"), sort_fields=("created_at", "id"), **query
        )
        paid = payments.filter(status=Payment.Status.PAID).aggregate(total=Sum("amount_minor", default=0))
        return Response({**page, "paidTotalMinor": paid["total"]})


class PaymentLinkView(MemberView):
    @extend_schema(
        operation_id="sendPaymentLink", request=PaymentLinkSerializer, responses={201: PaymentSerializer}
    )
    def post(self, request: Request) -> Response:
        """Creates the payment and sends its message, or does neither."""
        values = validate_input(PaymentLinkSerializer, request.data)
        payment = send_member_payment_link(member=self.member, values=values)
        return Response(PaymentSerializer(payment).data, status=201)


class ClassListView(MemberView):
    @extend_schema(operation_id="listClasses", responses=build_page_serializer(ClassOfferSerializer))
    def get(self, request: Request) -> Response:
        """The whole catalogue, cheapest first."""
        classes = ClassOffer.for_studio(self.studio_id).order_by("price_minor", "title")
        return Response(serialize_list(ClassOfferSerializer, classes))

    @extend_schema(
        operation_id="createClass", request=ClassOfferSerializer, responses={201: ClassOfferSerializer}
    )
    def post(self, request: Request) -> Response:
        self.require_admin()
        values = validate_input(ClassOfferSerializer, request.data)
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
