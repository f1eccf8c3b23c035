from uuid import UUID

from django.db.models import QuerySet

from apps.accounts.models import Studio
from apps.contacts.models import MAX_NAME_LENGTH, Contact, Lead
from apps.contacts.phones import build_phone_key
from apps.contacts.services.leads import add_contact_change, adjust_stage_count, set_archived
from apps.conversations.models import Conversation
from apps.core.compiled_queries import compile_query
from apps.core.row_writes import save_row
from apps.core.text import collapse_whitespace
from apps.realtime.events import StudioEvents

INBOUND_SOURCE = "chat"


def create_contact_records(events: StudioEvents, *, contact: Contact, source: str) -> Conversation:
    """Insert `contact` and its lead. The caller inserts the returned conversation by `save_conversation`."""
    contact.phone_key = build_phone_key(contact.phone)
    save_row(contact)
    lead = Lead(studio_id=events.studio_id, contact=contact, source=source)
    save_row(lead)
    adjust_stage_count(events, lead.stage, 1)
    add_contact_change(events, contact)
    [studio] = list_studios(studio_id=events.studio_id)
    return Conversation(studio=studio, contact=contact)


@compile_query(select_related=["contact", "studio"])
def list_conversations_by_phone(*, studio_id: UUID, phone_key: str) -> QuerySet[Conversation]:
    # With a condition on the conversation's studio too, PostgreSQL scans the conversations of a small studio.
    return Conversation.objects.filter(contact__studio_id=studio_id, contact__phone_key=phone_key)


@compile_query()
def list_studios(*, studio_id: UUID) -> QuerySet[Studio]:
    return Studio.objects.filter(id=studio_id)


def find_or_create_conversation(
    events: StudioEvents, *, phone: str, source: str, profile_name: str = ""
) -> Conversation:
    """Return the conversation with the E.164 `phone`. The caller then records a message in it."""
    name = collapse_whitespace(profile_name)[:MAX_NAME_LENGTH]
    conversations = list_conversations_by_phone(studio_id=events.studio_id, phone_key=build_phone_key(phone))
    if not conversations:
        contact = Contact(studio_id=events.studio_id, phone=phone, name=name)
        return create_contact_records(events, contact=contact, source=source)

    [conversation] = conversations
    contact = conversation.contact
    should_rename = bool(name) and name != contact.name and not contact.is_name_set_by_staff
    should_restore = contact.archived and source == INBOUND_SOURCE
    if should_rename:
        contact.name = name
    if should_restore:
        set_archived(events, contact, False)
    if should_rename or should_restore:
        contact.save()
        add_contact_change(events, contact)
    return conversation
