"""Analyze a message into the terms that learnings and classes are compared with."""

from collections.abc import Iterable
from typing import NamedTuple

from apps.assistant.knowledge.clauses import separate_remarks
from apps.assistant.knowledge.intents import is_negated, is_status_question
from apps.assistant.knowledge.spelling import collect_known_words, correct_spelling
from apps.assistant.knowledge.terms import Terms, extract_terms, get_vocabulary_terms
from apps.assistant.knowledge.vocabulary import CAUTION_WORDS

# A longer remark probably needs a reply of its own.
MAX_REMARK_TERM_COUNT = 6


class Query(NamedTuple):
    # The normalized clauses that ask for something, with typos corrected.
    request: str
    # The terms of `request`, and the caution terms of the remarks.
    request_terms: Terms
    remark_terms: Terms
    # The terms of negated remarks: "beginner" in "I'm not a beginner, which class is best?".
    denied_terms: Terms
    is_negated: bool
    is_status_question: bool


def parse_query(text: str, reference_texts: Iterable[str]) -> Query | None:
    """Return None if `text` asks for nothing or says much else. `reference_texts` supply the spelling."""
    clauses = separate_remarks(text)
    if not clauses.request:
        return None
    known_words = collect_known_words(reference_texts)
    request = correct_spelling(clauses.request, known_words)
    remarks = correct_spelling(" ".join(clauses.remarks), known_words)
    denials = correct_spelling(" ".join(filter(is_negated, clauses.remarks)), known_words)
    request_terms, remark_terms, denied_terms = extract_terms([request, remarks, denials])
    if len(remark_terms) > MAX_REMARK_TERM_COUNT:
        return None
    return Query(
        request,
        request_terms=request_terms | (remark_terms & get_vocabulary_terms(CAUTION_WORDS)),
        remark_terms=remark_terms,
        denied_terms=denied_terms,
        is_negated=is_negated(clauses.request),
        is_status_question=is_status_question(clauses.request),
    )
