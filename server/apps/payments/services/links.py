"""A link takes two steps: `request_payment_link` outside the studio lock, `send_payment_link` under it."""

from typing import Any
from uuid import UUID, uuid4, uuid5
from zoneinfo import ZoneInfo

from babel.dates import format_date

from apps.accounts.models import Member, Studio
from apps.conversations.models import Conversation, Message
from apps.conversations.queries import query_conversations
from apps.conversations.services.sending import require_open_window, send_message
from apps.core.clock import get_current_time
from apps.core.errors import ApiError, ConflictError, NotFoundError, UnavailableError
from apps.core.idempotency import find_repeated_row
from apps.core.serializers import format_timestamp
from apps.gateway.client import GatewayRejectedError, GatewayUnavailableError, post_to_gateway
from apps.payments.models import LINK_LIFETIME, ClassOffer, Payment
from apps.payments.money import format_amount, validate_amount
from apps.realtime.events import StudioEvents, lock_studio


class LinkRejectedError(ApiError):
    """Its message is the gateway's, which is written for staff."""

    status_code = 422
    code = "gateway_rejected"


def request_payment_link(
    *, studio: Studio, amount_minor: int, description: str, payment_id: UUID | None = None
) -> Payment:
    """Create a link at the gateway and return its unsaved payment. Every failure raises an ApiError."""
    validate_amount(amount_minor, studio.currency, field_name="amountMinor")
    payment = Payment(
        id=payment_id or uuid4(),
        studio=studio,
        amount_minor=amount_minor,
        currency=studio.currency,
        description=description,
        expires_at=get_current_time() + LINK_LIFETIME,
    )
    body = {
        "id": str(payment.id),
        "studioId": str(studio.id),
        "amountMinor": amount_minor,
        "currency": payment.currency,
        "description": description,
        "expiresAt": format_timestamp(payment.expires_at),
    }
    # The key covers the terms: a retry with another amount must not get the first attempt's link.
    idempotency_key = str(uuid5(payment.id, f"{studio.id}:{amount_minor}:{description}"))
    try:
        link = post_to_gateway(
            "/payment-links", body, idempotency_key=idempotency_key, required_keys=("providerLinkId", "url")
        )
    except GatewayUnavailableError as error:
        raise UnavailableError(str(error), code="gateway_unavailable") from error
    except GatewayRejectedError as error:
        raise LinkRejectedError(str(error) or error.code) from error
    payment.provider_link_id, payment.url = link["providerLinkId"], link["url"]
    return payment


def format_link_message(payment: Payment) -> str:
    amount = format_amount(payment.amount_minor, payment.currency)
    expiry_date = payment.expires_at.astimezone(ZoneInfo(payment.studio.timezone)).date()
    deadline = format_date(expiry_date, "d MMM", locale="en")
    return f"{payment.description} · {amount}\nPay here by {deadline}: {payment.url}"


def send_payment_link(
    events: StudioEvents, conversation: Conversation, payment: Payment, *, sender: Member | None
) -> Message:
    """Record `payment` and queue its message from `sender`, or from the assistant when `sender` is None."""
    require_open_window(conversation)
    payment.contact_id = conversation.contact_id
    payment.attributed_to = Payment.Attribution.MEMBER if sender else Payment.Attribution.ASSISTANT
    payment.save(force_insert=True)
    events.add_resource_change("payments", payment.id)
    body = format_link_message(payment)
    return send_message(
        events, conversation, sender=sender, kind=Message.Kind.PAYMENT_LINK, body=body, payment=payment
    )


def get_contact_conversation(studio_id: UUID, contact_id: UUID) -> Conversation:
    conversation = query_conversations(studio_id).filter(contact_id=contact_id).first()
    if conversation is None:
        raise NotFoundError(f"Contact with id={contact_id} does not exist.")
    return conversation


def find_repeated_payment(values: dict[str, Any]) -> Payment | None:
    """Return the payment that an earlier request created with the client's `id`."""
    payment = find_repeated_row(Payment, values.get("id"), contact_id=values["contact_id"])
    if payment and payment.amount_minor != values.get("amount_minor", payment.amount_minor):
        raise ConflictError(f"Payment with id={payment.id} already has amountMinor={payment.amount_minor}.")
    return payment


def resolve_terms(studio_id: UUID, values: dict[str, Any]) -> tuple[int, str]:
    """Return the amount and the description that `values` asks for."""
    if "class_id" not in values:
        return values["amount_minor"], values["description"]
    class_offer = ClassOffer.get_in_studio(studio_id, values["class_id"])
    return class_offer.price_minor, values["description"] or class_offer.title


def send_member_payment_link(*, member: Member, values: dict[str, Any]) -> Payment:
    """Send the link that `values`, validated by PaymentLinkSerializer, describes."""
    conversation = get_contact_conversation(member.studio_id, values["contact_id"])
    if repeated_payment := find_repeated_payment(values):
        return repeated_payment
    amount_minor, description = resolve_terms(member.studio_id, values)
    require_open_window(conversation)
    payment = request_payment_link(
        studio=member.studio, amount_minor=amount_minor, description=description, payment_id=values.get("id")
    )

    with lock_studio(member.studio_id) as events:
        conversation = get_contact_conversation(member.studio_id, values["contact_id"])
        if repeated_payment := find_repeated_payment(values):
            return repeated_payment
        send_payment_link(events, conversation, payment, sender=member)
    return payment
