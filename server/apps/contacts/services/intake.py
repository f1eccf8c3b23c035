from apps.contacts.models import Contact, Lead
from apps.contacts.phones import build_phone_key
from apps.conversations.models import Conversation
from apps.realtime.events import StudioEvents

MAX_NAME_LENGTH = 100


def create_contact_records(events: StudioEvents, *, contact: Contact, source: str) -> Conversation:
    """Insert `contact` with its lead and conversation. The caller then calls `save_conversation`."""
    contact.phone_key = build_phone_key(contact.phone)
    contact.save(force_insert=True)
    Lead.objects.create(studio_id=events.studio_id, contact=contact, source=source)
    events.add_resource_change("contacts", contact.id)
    events.add_resource_change("leads")
    return Conversation.objects.create(studio_id=events.studio_id, contact=contact)


def find_or_create_conversation(
    events: StudioEvents, *, phone: str, source: str, profile_name: str = ""
) -> Conversation:
    """Return the conversation with the E.164 `phone`. The caller then records a message in it."""
    name = " ".join(profile_name.split())[:MAX_NAME_LENGTH]
    conversation = (
        Conversation.for_studio(events.studio_id)
        .select_related("contact", "studio")
        .filter(contact__studio_id=events.studio_id, contact__phone_key=build_phone_key(phone))
        .first()
    )
    if conversation is None:
        contact = Contact(studio_id=events.studio_id, phone=phone, name=name)
        return create_contact_records(events, contact=contact, source=source)

    contact = conversation.contact
    if name and name != contact.name and not contact.is_name_set_by_staff:
        contact.name = name
        contact.save()
        events.add_resource_change("contacts", contact.id)
    return conversation
