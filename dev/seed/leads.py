from datetime import datetime, timedelta

from apps.contacts.models import Contact, Lead
from apps.contacts.services.intake import create_contact_records
from apps.contacts.services.leads import set_archived, set_stage
from apps.conversations.services.versioning import save_conversation
from apps.core.clock import get_current_time
from dev.seed.context import SeedContext

STAGE_WEIGHTS = {"new": 28, "contacted": 24, "trial_booked": 15, "converted": 24, "lost": 9}
FEATURED_STAGES = {
    "Maya Lindqvist": "trial_booked",
    "Tomás Ferreira": "new",
    "Priya Nair": "contacted",
    "Jonas Weber": "converted",
    "Elif Demir": "new",
    "Amara Okafor": "contacted",
    "Hana Sato": "trial_booked",
}
FEATURED_DETAILS = {
    "Maya Lindqvist": ("maya@example.com", {"Goal": "Back strength", "Prefers": "Evenings"}),
    "Tomás Ferreira": ("tomas.ferreira@example.com", {"Experience": "Two years of mat Pilates"}),
    "Priya Nair": ("priya.nair@example.com", {}),
    "Jonas Weber": ("jonas@example.com", {"Membership": "10-class pack", "Birthday": "14 March"}),
}
# Name, phone, source, age in days, archived.
STAFF_ADDED_CONTACTS = [
    ("Noé Marchand", "+447700900301", "walk_in", 2, False),
    ("Abena Owusu", "+447700900302", "referral", 4, False),
    ("Rasmus Kjær", "+447700900303", "phone_call", 40, True),
]


def seed_leads(context: SeedContext) -> None:
    for name, conversation in context.conversations.items():
        contact = conversation.contact
        contact.email, contact.custom_fields = FEATURED_DETAILS.get(name, ("", {}))
        [random_stage] = context.random.choices(list(STAGE_WEIGHTS), list(STAGE_WEIGHTS.values()))
        set_stage(context.events, contact.lead, FEATURED_STAGES.get(name, random_stage))
        backdate_contact(
            contact,
            created_at=conversation.messages.earliest("created_at").created_at,
            moved_at=conversation.last_message_at,
        )

    for name, phone, source, age_days, archived in STAFF_ADDED_CONTACTS:
        created_at = get_current_time() - timedelta(days=age_days)
        contact = Contact(studio=context.studio, name=name, is_name_set_by_staff=True, phone=phone)
        conversation = create_contact_records(context.events, contact=contact, source=source)
        conversation.last_message_at = created_at
        conversation.archived = archived
        save_conversation(context.events, conversation)
        set_archived(context.events, contact, archived)
        backdate_contact(contact, created_at=created_at, moved_at=created_at)


def backdate_contact(contact: Contact, *, created_at: datetime, moved_at: datetime) -> None:
    lead = contact.lead
    contact.created_at = lead.created_at = created_at
    lead.stage_changed_at = created_at if lead.stage == Lead.Stage.NEW else moved_at
    contact.save()
    lead.save()
