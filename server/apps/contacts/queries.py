from uuid import UUID

from django.db.models import Q, QuerySet, Value

from apps.contacts.models import Contact, FoldText, Lead, StageCounter
from apps.contacts.phones import build_phone_key, list_digit_variants
from apps.core.models import get_or_raise


def get_contact(studio_id: UUID, contact_id: UUID) -> Contact:
    return get_or_raise(Contact.for_studio(studio_id).select_related("lead", "conversation"), contact_id)


def find_contact_by_phone(studio_id: UUID, phone: str) -> Contact | None:
    return Contact.for_studio(studio_id).filter(phone_key=build_phone_key(phone)).first()


def build_search_condition(search: str) -> Q:
    """Match the digits of a phone number, or else every word, anywhere in the name, phone or e-mail."""
    if digit_variants := list_digit_variants(search):
        # The text as typed still matches a name such as "24/7 Gym".
        return Q(*(Q(search_text__contains=text) for text in {search, *digit_variants}), _connector=Q.OR)
    return Q(*(Q(search_text__contains=FoldText(Value(word))) for word in search.split()))


def search_contacts(*, studio_id: UUID, search: str, archived: bool) -> QuerySet[Contact]:
    contacts = Contact.for_studio(studio_id).filter(build_search_condition(search), archived=archived)
    # A join would read the lead of every match before the sort, and not only those of the page.
    return contacts.defer("custom_fields", "search_text").prefetch_related("lead")


def query_leads(studio_id: UUID) -> QuerySet[Lead]:
    return Lead.for_studio(studio_id).select_related("contact__conversation")


def filter_leads(*, studio_id: UUID, stage: str | None) -> QuerySet[Lead]:
    leads = query_leads(studio_id).filter(contact__archived=False)
    return leads.filter(stage=stage) if stage else leads


def count_leads(studio_id: UUID) -> dict[str, int]:
    counts = dict(StageCounter.for_studio(studio_id).values_list("stage", "lead_count"))
    return {stage: counts.get(stage, 0) for stage in Lead.Stage.values}
