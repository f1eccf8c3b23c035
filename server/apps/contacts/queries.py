import re
from uuid import UUID

from django.db.models import Q, QuerySet, Value
from django.db.models.functions import Left

from apps.contacts.models import Contact, FoldText, Lead, ShortSubstrings, StageCounter
from apps.contacts.phones import build_phone_key, list_digit_variants
from apps.core.models import get_or_raise

TRIGRAM_PATTERN = re.compile(r"[^\W_]{3}")


def get_contact(studio_id: UUID, contact_id: UUID) -> Contact:
    return get_or_raise(Contact.for_studio(studio_id).select_related("lead", "conversation"), contact_id)


def find_contact_by_phone(studio_id: UUID, phone: str) -> Contact | None:
    return Contact.for_studio(studio_id).filter(phone_key=build_phone_key(phone)).first()


def build_substring_condition(text: str) -> Q:
    folded_text = FoldText(Value(text))
    condition = Q(search_text__contains=folded_text)
    if TRIGRAM_PATTERN.search(text):
        return condition
    # The trigram index cannot serve `text`. This condition follows from the first, and has its own index.
    return condition & Q(short_substrings__contains=[Left(folded_text, 2)])


def build_search_condition(search: str) -> Q:
    """Match the digits of a phone number, or else every word, anywhere in the name, phone or e-mail."""
    if digit_variants := list_digit_variants(search):
        # The text as typed still matches a name such as "24/7 Gym".
        return Q(*map(build_substring_condition, {search, *digit_variants}), _connector=Q.OR)
    return Q(*map(build_substring_condition, search.split()))


def search_contacts(*, studio_id: UUID, search: str, archived: bool) -> QuerySet[Contact]:
    contacts = (
        Contact.for_studio(studio_id)
        .alias(short_substrings=ShortSubstrings("search_text"))
        .filter(build_search_condition(search), archived=archived)
    )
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
