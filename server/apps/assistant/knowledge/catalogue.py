"""Recognize a text that is only about the catalogue: booking a class, its price, or the price list."""

from typing import NamedTuple

from apps.assistant.knowledge import intents
from apps.assistant.knowledge.terms import correct_spelling, extract_terms, get_generic_terms
from apps.assistant.knowledge.vocabulary import CATALOGUE_WORDS, LOCATION_TERM, PRICE_TERM, TIME_TERM
from apps.payments.models import ClassOffer


class CatalogueMatch(NamedTuple):
    # The classes that the text can mean: all of them when it names none.
    classes: list[ClassOffer]
    is_booking: bool


def match_catalogue(text: str, classes: list[ClassOffer]) -> CatalogueMatch | None:
    if not classes or intents.is_negated(text):
        return None
    titles = [offer.title for offer in classes]
    topic = correct_spelling(intents.remove_booking_words(text), titles)
    terms, catalogue_terms, *title_terms = extract_terms([topic, " ".join(CATALOGUE_WORDS), *titles])
    if terms & {TIME_TERM, LOCATION_TERM}:
        return None

    is_price_question = PRICE_TERM in terms
    is_booking = intents.is_booking_request(text) and not is_price_question
    # A term that no title has, such as "refund" or "parking", leaves no class.
    name_terms = terms - catalogue_terms - get_generic_terms()
    if not name_terms:
        return CatalogueMatch(classes, is_booking=False) if is_booking or is_price_question else None
    titled_classes = list(zip(classes, title_terms, strict=True))
    exact_matches = [offer for offer, title in titled_classes if name_terms <= title <= terms]
    partial_matches = [offer for offer, title in titled_classes if name_terms <= title]
    if not partial_matches:
        return None
    return CatalogueMatch(exact_matches or partial_matches, is_booking)
