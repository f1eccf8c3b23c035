import json
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

from django.conf import settings

from apps.accounts.models import Member
from apps.conversations.models import Conversation, Message
from apps.conversations.services.triage import mark_read
from apps.conversations.services.versioning import save_conversation
from apps.core.clock import get_current_time
from apps.payments.models import LINK_LIFETIME, ClassOffer, Payment
from apps.payments.money import convert_to_minor
from apps.payments.services.links import format_link_message
from dev.seed.context import SeedContext

PRICES = {"Trial class": 25, "Reformer drop-in": 28, "10-class pack": 220}
SALE_TITLES = ["Trial class", "Reformer drop-in", "10-class pack", "Trial class", "10-class pack"]
MINUTES_PER_DAY = 24 * 60


def seed_payments(context: SeedContext) -> None:
    for title, price in PRICES.items():
        price_minor = convert_to_minor(price, context.studio.currency)
        ClassOffer.objects.create(studio=context.studio, title=title, price_minor=price_minor)
    if context.is_busy:
        seed_featured_payments(context)
        seed_assistant_sales(context)


def seed_featured_payments(context: SeedContext) -> None:
    ana, leo, _ = context.members
    maya, priya, jonas = (
        context.conversations[name] for name in ("Maya Lindqvist", "Priya Nair", "Jonas Weber")
    )
    add_payment(context, maya, "assistant", "Trial class", "paid", minutes_ago=37)
    add_payment(context, priya, "assistant", "10-class pack", "link_sent", minutes_ago=44)
    add_payment(context, jonas, leo, "Workshop", "expired", minutes_ago=28 * MINUTES_PER_DAY, price=40)
    add_payment(context, jonas, ana, "Reformer drop-in", "refunded", minutes_ago=12 * MINUTES_PER_DAY)
    add_payment(context, jonas, "assistant", "10-class pack", "paid", minutes_ago=1.1 * MINUTES_PER_DAY)
    add_payment(context, jonas, ana, "Grip socks", "link_sent", minutes_ago=55, price=9)


def seed_assistant_sales(context: SeedContext) -> None:
    """Open the conversations of two to six days ago with a booking that the assistant closed."""
    now = get_current_time()
    conversations = [
        conversation
        for conversation in context.conversations.values()
        if timedelta(days=1.5) < now - conversation.last_message_at < timedelta(days=6.5)
        and conversation.unread_count == 0
    ]
    for index, conversation in enumerate(conversations[::3]):
        title = SALE_TITLES[index % len(SALE_TITLES)]
        minutes_ago = (now - conversation.last_message_at) / timedelta(minutes=1) + 30
        context.add_message(conversation, "contact", f"Can I book the {title}?", minutes_ago=minutes_ago + 1)
        add_payment(context, conversation, "assistant", title, "paid", minutes_ago=minutes_ago)
        mark_read(conversation, conversation.version)
        save_conversation(context.events, conversation)


def add_payment(
    context: SeedContext,
    conversation: Conversation,
    sender: Member | str,
    description: str,
    status: str,
    *,
    minutes_ago: float,
    price: int | None = None,
) -> None:
    created_at = get_current_time() - timedelta(minutes=minutes_ago)
    provider_link_id = uuid4().hex[-12:]
    payment = Payment.objects.create(
        studio=context.studio,
        contact=conversation.contact,
        amount_minor=convert_to_minor(price or PRICES[description], context.studio.currency),
        currency=context.studio.currency,
        description=description,
        status=status,
        attributed_to="member" if isinstance(sender, Member) else "assistant",
        provider_link_id=provider_link_id,
        url=f"{settings.GATEWAY_URL}/pay/{provider_link_id}",
        created_at=created_at,
        expires_at=created_at + LINK_LIFETIME,
        paid_at=created_at + timedelta(minutes=4) if status in ("paid", "refunded") else None,
    )
    register_link(payment)
    body = format_link_message(payment)
    context.add_message(
        conversation, sender, body, minutes_ago=minutes_ago, kind=Message.Kind.PAYMENT_LINK, payment=payment
    )


def register_link(payment: Payment) -> None:
    """Write the link into the gateway stand-in's store, which lies beside the media directory."""
    directory = Path(settings.MEDIA_ROOT).with_name("payment-links")
    directory.mkdir(parents=True, exist_ok=True)
    link = {
        "id": payment.id,
        "studioId": payment.studio_id,
        "providerLinkId": payment.provider_link_id,
        "amountMinor": payment.amount_minor,
        "currency": payment.currency,
        "description": payment.description,
        "expiresAt": payment.expires_at.isoformat(),
        "status": "open" if payment.status == Payment.Status.LINK_SENT else payment.status,
    }
    (directory / f"{payment.provider_link_id}.json").write_text(json.dumps(link, default=str))
