from datetime import timedelta
from itertools import count
from uuid import uuid4

from django.utils import timezone

from apps.accounts.models import Member
from apps.accounts.services.studios import create_invitation, create_studio
from apps.contacts.services.intake import find_or_create_conversation
from apps.conversations.services.receiving import record_inbound_message
from apps.realtime.events import lock_studio

phone_numbers = (f"+3519120{index:05d}" for index in count())


def create_test_studio(*, name="Northlight Pilates", currency="EUR", timezone="Europe/Lisbon"):
    return create_studio(name=name, currency=currency, timezone=timezone)


def create_member(
    studio, *, role=Member.Role.AGENT, status=Member.Status.ACTIVE, email=None, name="Sam Ryan"
):
    member = create_invitation(studio=studio, email=email or f"{uuid4()}@example.com", role=role, name=name)
    member.status = status
    member.save()
    return member


def create_conversation(studio, *, name="Maya Lindqvist", phone=None, body="Hello", age=timedelta()):
    """Create a contact who wrote `body` at `age` ago. No assistant reply or notification is scheduled."""
    with lock_studio(studio.id) as events:
        conversation = find_or_create_conversation(
            events, phone=phone or next(phone_numbers), profile_name=name, source="chat"
        )
        record_inbound_message(
            events,
            conversation,
            external_id=str(uuid4()),
            kind="text",
            body=body,
            sent_at=timezone.now() - age,
        )
    return conversation
