from typing import TypedDict
from uuid import UUID

from apps.accounts.models import Studio
from apps.contacts.models import Contact
from apps.contacts.phones import build_phone_key, parse_typed_phone
from apps.contacts.queries import find_contact_by_phone, get_contact
from apps.contacts.services.intake import create_contact_records
from apps.contacts.services.leads import add_contact_change, adjust_stage_count, set_archived
from apps.conversations.services.versioning import delete_conversation, save_conversation
from apps.core.errors import ApiError, ConflictError
from apps.media.cleanup import delete_conversation_media
from apps.realtime.events import lock_studio

MAX_CUSTOM_FIELD_COUNT = 50


class ContactChanges(TypedDict, total=False):
    name: str
    phone: str
    email: str
    custom_fields: dict[str, str | None]
    archived: bool


def set_phone(contact: Contact, typed_phone: str, *, studio: Studio) -> None:
    phone = parse_typed_phone(typed_phone, timezone_name=studio.timezone)
    owner = find_contact_by_phone(studio.id, phone)
    if owner and owner.id != contact.id:
        problem = f"{phone} belongs to the contact with id={owner.id} and name={owner.name!r}."
        raise ConflictError(f"phone: {problem}", code="duplicate_phone", fields={"phone": [problem]})
    contact.phone = phone
    contact.phone_key = build_phone_key(phone)


def merge_custom_fields(current: dict[str, str], changes: dict[str, str | None]) -> dict[str, str]:
    """Apply a merge patch: a null or blank value removes its field, and an absent field is kept."""
    merged = {name: value for name, value in {**current, **changes}.items() if value}
    if len(merged) > MAX_CUSTOM_FIELD_COUNT:
        problem = f"The contact would have {len(merged)} fields; the limit is {MAX_CUSTOM_FIELD_COUNT}."
        raise ApiError(
            f"customFields: {problem}", code="too_many_custom_fields", fields={"customFields": [problem]}
        )
    return merged


def apply_details(contact: Contact, changes: ContactChanges, *, studio: Studio) -> None:
    if "name" in changes:
        contact.name = changes["name"]
        # A cleared name lets the channel's profile name in again.
        contact.is_name_set_by_staff = bool(contact.name)
    if "phone" in changes:
        set_phone(contact, changes["phone"], studio=studio)
    contact.email = changes.get("email", contact.email)
    contact.custom_fields = merge_custom_fields(contact.custom_fields, changes.get("custom_fields", {}))


def create_contact(*, studio: Studio, source: str, details: ContactChanges) -> Contact:
    with lock_studio(studio.id) as events:
        contact = Contact(studio=studio)
        apply_details(contact, details, studio=studio)
        save_conversation(events, create_contact_records(events, contact=contact, source=source))
        return contact


def update_contact(*, studio: Studio, contact_id: UUID, changes: ContactChanges) -> Contact:
    with lock_studio(studio.id) as events:
        contact = get_contact(studio.id, contact_id)
        previous_name, previous_phone, previous_phone_key = contact.name, contact.phone, contact.phone_key
        apply_details(contact, changes, studio=studio)
        set_archived(events, contact, changes.get("archived", contact.archived))
        contact.save()
        add_contact_change(events, contact)

        # The new number has never written, so its reply window is closed.
        if contact.phone_key != previous_phone_key:
            contact.conversation.last_inbound_at = None
        if (contact.name, contact.phone) != (previous_name, previous_phone):
            save_conversation(events, contact.conversation)
        return contact


def delete_contact(*, studio_id: UUID, contact_id: UUID) -> None:
    """Delete the contact with its lead, conversation, messages, notes and files."""
    with lock_studio(studio_id) as events:
        contact = get_contact(studio_id, contact_id)
        if contact.payments.exists():
            raise ConflictError(
                f"Contact with id={contact_id} has payments: it can be archived but not deleted.",
                code="contact_has_payments",
            )
        if not contact.archived:
            adjust_stage_count(events, contact.lead.stage, -1)
        delete_conversation_media(contact.conversation.id)
        delete_conversation(events, contact.conversation)
        add_contact_change(events, contact)
        events.add_resource_change("metrics")
        contact.delete()
