"""Gateway events arrive in any order and more than once, so a status only moves forward."""

from datetime import datetime
from uuid import UUID

from apps.conversations.models import Conversation
from apps.conversations.queries import query_conversations, query_messages
from apps.conversations.services.triage import flag_conversation
from apps.conversations.services.versioning import save_conversation, save_message
from apps.core.clock import get_current_time
from apps.payments.models import Payment
from apps.realtime.events import StudioEvents, lock_studio

STATUS_ORDER: list[str] = [
    Payment.Status.LINK_SENT,
    Payment.Status.EXPIRED,
    Payment.Status.PAID,
    Payment.Status.REFUNDED,
]


def advance_status(events: StudioEvents, payment: Payment, status: str) -> None:
    """Save `payment`, with `status` if that is a step forward, and update everything that shows it."""
    previous_status = payment.status
    payment.status = max(previous_status, status, key=STATUS_ORDER.index)
    payment.save()
    if payment.status == previous_status:
        return
    events.add_resource_change("payments", payment.id)
    if payment.attributed_to == Payment.Attribution.ASSISTANT:
        events.add_resource_change("metrics")
    if message := query_messages(events.studio_id).filter(payment=payment).first():
        save_message(events, message)


def get_payment_conversation(payment: Payment) -> Conversation:
    return query_conversations(payment.studio_id).get(contact_id=payment.contact_id)


def clear_failure_flag(events: StudioEvents, conversation: Conversation) -> None:
    """Take the conversation out of Needs attention, unless another reason or failed link keeps it there."""
    failed_links = conversation.contact.payments.filter(
        status=Payment.Status.LINK_SENT, last_failed_at__isnull=False
    )
    if (
        conversation.attention_reason == Conversation.AttentionReason.PAYMENT_FAILED
        and not failed_links.exists()
    ):
        conversation.attention_reason = None
        save_conversation(events, conversation)


def record_paid(events: StudioEvents, payment: Payment, occurred_at: datetime) -> None:
    payment.paid_at = payment.paid_at or min(occurred_at, get_current_time())
    advance_status(events, payment, Payment.Status.PAID)
    clear_failure_flag(events, get_payment_conversation(payment))


def record_refunded(events: StudioEvents, payment: Payment, occurred_at: datetime) -> None:
    advance_status(events, payment, Payment.Status.REFUNDED)


def record_failed(events: StudioEvents, payment: Payment, occurred_at: datetime) -> None:
    is_repeated = payment.last_failed_at is not None and occurred_at <= payment.last_failed_at
    if is_repeated or payment.status != Payment.Status.LINK_SENT:
        return
    payment.last_failed_at = occurred_at
    payment.save()
    conversation = get_payment_conversation(payment)
    flag_conversation(events, conversation, reason=Conversation.AttentionReason.PAYMENT_FAILED)


def expire_payment(*, studio_id: UUID, payment_id: UUID) -> None:
    with lock_studio(studio_id) as events:
        advance_status(events, Payment.get_in_studio(studio_id, payment_id), Payment.Status.EXPIRED)
