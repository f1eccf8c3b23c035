from uuid import UUID

from django.db.models import F

from apps.contacts.models import Contact, Lead, StageCounter
from apps.contacts.queries import query_leads
from apps.core.clock import get_current_time
from apps.core.models import get_or_raise
from apps.realtime.events import StudioEvents, lock_studio


def add_contact_change(events: StudioEvents, contact: Contact) -> None:
    """Invalidate both resources: a contact shows its stage, and a lead shows its contact."""
    events.add_resource_change("contacts", contact.id)
    events.add_resource_change("leads")


def adjust_stage_count(events: StudioEvents, stage: str, delta: int) -> None:
    counters = StageCounter.for_studio(events.studio_id).filter(stage=stage)
    if not counters.update(lead_count=F("lead_count") + delta):
        StageCounter.objects.create(studio_id=events.studio_id, stage=stage, lead_count=delta)


def set_stage(events: StudioEvents, lead: Lead, stage: str) -> None:
    if stage == lead.stage:
        return
    if not lead.contact.archived:
        adjust_stage_count(events, lead.stage, -1)
        adjust_stage_count(events, stage, 1)
    lead.stage = stage
    lead.stage_changed_at = get_current_time()
    lead.save()
    add_contact_change(events, lead.contact)


def set_archived(events: StudioEvents, contact: Contact, archived: bool) -> None:
    """Set `contact.archived`, which hides its lead or shows it again. The caller saves the contact."""
    if archived != contact.archived:
        contact.archived = archived
        adjust_stage_count(events, contact.lead.stage, -1 if archived else 1)


def move_lead(*, studio_id: UUID, lead_id: UUID, stage: str) -> Lead:
    with lock_studio(studio_id) as events:
        lead = get_or_raise(query_leads(studio_id), lead_id)
        set_stage(events, lead, stage)
        return lead
