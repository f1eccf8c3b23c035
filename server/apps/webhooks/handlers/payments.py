from collections.abc import Callable
from datetime import datetime
from uuid import UUID

from rest_framework import serializers

from apps.payments.models import Payment
from apps.payments.services.statuses import record_failed, record_paid, record_refunded
from apps.realtime.events import StudioEvents, lock_studio
from apps.webhooks.handlers.base import EventDataSerializer, EventHandler


class PaymentEventDataSerializer(EventDataSerializer):
    paymentId = serializers.UUIDField(source="payment_id")
    occurredAt = serializers.DateTimeField(source="occurred_at")


def build_handler(record_event: Callable[[StudioEvents, Payment, datetime], None]) -> EventHandler:
    def handle_event(*, studio_id: UUID, payment_id: UUID, occurred_at: datetime) -> None:
        with lock_studio(studio_id) as events:
            # A payment that was never recorded has a link that was never sent, so its event is dropped.
            if payment := Payment.for_studio(studio_id).filter(id=payment_id).first():
                record_event(events, payment, occurred_at)

    return EventHandler(PaymentEventDataSerializer, handle_event)


HANDLERS = {
    "payment.paid": build_handler(record_paid),
    "payment.failed": build_handler(record_failed),
    "payment.refunded": build_handler(record_refunded),
}
