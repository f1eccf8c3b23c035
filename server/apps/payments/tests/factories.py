from django.utils import timezone

from apps.payments.services.links import request_payment_link, send_payment_link
from apps.realtime.events import lock_studio
from testing.api import post_webhook


def send_link(conversation, *, amount_minor=2500, sender=None):
    """Send a link from `sender`, or from the assistant."""
    payment = request_payment_link(
        studio=conversation.studio, amount_minor=amount_minor, description="Trial class"
    )
    with lock_studio(conversation.studio_id) as events:
        send_payment_link(events, conversation, payment, sender=sender)
    return payment


def post_payment_event(payment, outcome, *, occurred_at=None):
    """Deliver the webhook `payment.<outcome>`."""
    return post_webhook(
        payment.studio,
        f"payment.{outcome}",
        paymentId=payment.id,
        providerLinkId=payment.provider_link_id,
        occurredAt=occurred_at or timezone.now(),
    )
