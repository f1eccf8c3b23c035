from uuid import UUID

from django.db.models import QuerySet

from apps.contacts.models import Contact, Lead, StageCounter
from apps.contacts.queries import query_leads
from apps.core.clock import get_current_time
from apps.core.compiled_queries import compile_query
from apps.core.models import get_or_raise
from apps.core.row_writes import save_row
from apps.realtime.events import StudioEvents, lock_studio


def add_contact_change(events: StudioEvents, contact: Contact) -> None:
    """Invalidate both resources: a contact shows its stage, and a lead shows its contact."""
    events.add_resource_change("contacts", contact.id)
    events.add_resource_change("leads")


@compile_query()
def list_stage_counters(*, studio_id: UUID, stage: str) -> QuerySet[StageCounter]:
    return StageCounter.for_studio(studio_id).filter(stage=stage)


def adjust_stage_count(events: StudioEvents, stage: str, delta: int) -> None:
    counters = list_stage_counters(studio_id=events.studio_id, stage=stage)
    counter = counters[0] if counters else StageCounter(studio_id=events.studio_id, stage=stage)
    counter.lead_count += delta
    save_row(counter)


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
