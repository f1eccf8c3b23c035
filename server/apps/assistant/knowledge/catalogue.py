"""Recognize a text that is only about the catalogue: booking a class, its price, or the price list."""

import re
from typing import NamedTuple

from apps.assistant.knowledge import intents
from apps.assistant.knowledge.clauses import REQUEST_PATTERN
from apps.assistant.knowledge.query import parse_query
from apps.assistant.knowledge.terms import Terms, extract_terms, get_vocabulary_terms
from apps.assistant.knowledge.vocabulary import (
    CATALOGUE_WORDS,
    CAUTION_WORDS,
    CLASS_KIND_WORDS,
    CLASS_TERM,
    DATE_WORDS,
    PRICE_TERM,
)
from apps.payments.models import ClassOffer

COUNT_NOUN_PATTERN = re.compile(r"\ban? \w+\s*$")


class CatalogueMatch(NamedTuple):
    # The classes that the text can mean: all of them when it names none.
    classes: list[ClassOffer]
    is_booking: bool


def is_object_request(topic: str, terms: Terms, titles: list[str]) -> bool:
    """Whether `topic` ends in a count noun that only modifies a title: "a guitar" is not "Guitar lesson"."""
    if not COUNT_NOUN_PATTERN.search(topic):
        return False
    head_terms = extract_terms([title.rpartition(" ")[2] for title in titles])
    return terms.isdisjoint(get_vocabulary_terms(CLASS_KIND_WORDS).union(*head_terms))


def match_catalogue(text: str, classes: list[ClassOffer], studio_name: str) -> CatalogueMatch | None:
    titles = [offer.title for offer in classes]
    query = parse_query(text, [*titles, *intents.BOOKING_WORDS])
    if not classes or query is None or intents.is_negated(text) or query.is_status_question:
        return None
    topic = intents.remove_booking_words(query.request)
    topic_terms, studio_terms, *title_terms = extract_terms([topic, studio_name, *titles])
    # A caution term or a date counts even in a remark: "I'm free on Saturday, can I book the trial?".
    terms = topic_terms | (query.remark_terms & get_vocabulary_terms(CAUTION_WORDS | DATE_WORDS))

    is_price_question = PRICE_TERM in terms
    is_booking = intents.is_booking_request(query.request) and not is_price_question
    catalogue_terms = get_vocabulary_terms(CATALOGUE_WORDS)
    # A term that no title has, such as "refund" or "saturday", leaves no class.
    name_terms = terms - catalogue_terms or query.remark_terms - catalogue_terms
    titled_classes = list(zip(classes, title_terms, strict=True))
    exact_matches = [offer for offer, title in titled_classes if name_terms == title - catalogue_terms]
    # At "Northlight Pilates", "How much is pilates?" does not name "Mat Pilates".
    if not name_terms or (name_terms <= studio_terms and not exact_matches):
        return CatalogueMatch(classes, is_booking=False) if is_booking or is_price_question else None
    if is_object_request(topic, terms, titles):
        return None
    if exact_matches:
        return CatalogueMatch(exact_matches, is_booking)
    # "Do you have mats?" does not ask about "Mat Pilates".
    if REQUEST_PATTERN.search(query.request) and not (is_booking or is_price_question or CLASS_TERM in terms):
        return None
    partial_matches = [offer for offer, title in titled_classes if name_terms <= title]
    return CatalogueMatch(partial_matches, is_booking) if partial_matches else None
