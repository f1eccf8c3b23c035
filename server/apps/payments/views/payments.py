from django.db.models import Sum
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.access import MemberView
from apps.contacts.models import Contact
from apps.core.pagination import serialize_page
from apps.core.serializers import validate_input
from apps.payments.models import Payment
from apps.payments.serializers import (
    PaymentHistorySerializer,
    PaymentLinkSerializer,
    PaymentQuerySerializer,
    PaymentSerializer,
)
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
