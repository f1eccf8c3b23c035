"""Decide whether one learning clearly answers a text. A wrong answer is worse than none."""

import re
from typing import NamedTuple

from apps.assistant.knowledge.intents import is_negated
from apps.assistant.knowledge.terms import (
    Terms,
    correct_spelling,
    extract_term_lists,
    extract_terms,
    get_generic_terms,
    normalize_text,
    weigh_terms,
)
from apps.assistant.knowledge.vocabulary import PRICE_TERM
from apps.assistant.models import Learning

# The share of the text's terms that the learning's question or answer must contain.
MIN_TEXT_COVERAGE = 0.75
# The share of the terms of the learning's question that the text must contain.
MIN_QUESTION_COVERAGE = 0.55
# A lower share suffices with the question's first topic term: "cancel" in "cancel my membership".
MIN_QUESTION_COVERAGE_WITH_LEADING_TERM = 0.4
# The lead in score that the best learning must have over the next one.
MIN_SCORE_MARGIN = 0.2
# The weight of an unknown term in the statement that precedes a question.
BACKGROUND_WEIGHT = 0.25
BACKGROUND_PATTERN = re.compile(
    r"(?:(?:hi|hello|hey)\W+)?(?:i|im|my|we)\b[^?]*?[,.!\n]\s*"
    r"(?=(?:is|are|do|does|can|could|how|what|when|where|which)\b)",
    re.IGNORECASE,
)
PRICE_PATTERN = re.compile(r"[€$£¥]|\bfree\b", re.IGNORECASE)


class Match(NamedTuple):
    learning: Learning
    text_coverage: float
    question_coverage: float
    has_leading_term: bool

    @property
    def score(self) -> float:
        return self.text_coverage + self.question_coverage

    @property
    def is_sufficient(self) -> bool:
        minimum = MIN_QUESTION_COVERAGE_WITH_LEADING_TERM if self.has_leading_term else MIN_QUESTION_COVERAGE
        return self.text_coverage >= MIN_TEXT_COVERAGE and self.question_coverage >= minimum


def split_background(text: str) -> tuple[str, str]:
    """Split "I'm driving over, is there parking?" into its opening statement and its request."""
    match = BACKGROUND_PATTERN.match(text)
    return (match[0], text[match.end() :]) if match else ("", text)


def measure_text_coverage(background_terms: Terms, request_terms: Terms, known_terms: Terms) -> float:
    known_weight = weigh_terms((background_terms | request_terms) & known_terms)
    unknown_weight = weigh_terms(request_terms - known_terms)
    unknown_weight += BACKGROUND_WEIGHT * weigh_terms(background_terms - request_terms - known_terms)
    return known_weight / (known_weight + unknown_weight)


def score_learnings(text: str, learnings: list[Learning]) -> list[Match]:
    """Score each learning whose question shares a term with `text`."""
    questions = [learning.question for learning in learnings]
    answers = [learning.answer for learning in learnings]
    parts = [correct_spelling(part, questions + answers) for part in split_background(text)]
    background_terms, request_terms, *answer_term_sets = extract_terms([*parts, *answers])
    text_terms = background_terms | request_terms

    matches = []
    for learning, question_term_list, answer_terms in zip(
        learnings, extract_term_lists(questions), answer_term_sets, strict=True
    ):
        question_terms = frozenset(question_term_list)
        if text_terms.isdisjoint(question_terms):
            continue
        known_terms = question_terms | answer_terms
        if PRICE_PATTERN.search(learning.answer):
            known_terms |= {PRICE_TERM}
        leading_term = next((term for term in question_term_list if term not in get_generic_terms()), None)
        matches.append(
            Match(
                learning,
                text_coverage=measure_text_coverage(background_terms, request_terms, known_terms),
                question_coverage=weigh_terms(text_terms & question_terms) / weigh_terms(question_terms),
                has_leading_term=leading_term in text_terms,
            )
        )
    return matches


def match_learning(text: str, learnings: list[Learning], *, is_strict: bool = False) -> Learning | None:
    """With `is_strict`, `text` must contain every term of the learning's question."""
    normalized = normalize_text(text)
    for learning in learnings:
        if normalized and normalize_text(learning.question) == normalized:
            return learning

    matches = [
        match
        for match in score_learnings(text, learnings)
        if match.is_sufficient
        and (match.question_coverage == 1 or not is_strict)
        and is_negated(match.learning.question) == is_negated(text)
    ]
    if not matches:
        return None
    best, *others = sorted(matches, key=lambda match: match.score, reverse=True)
    rivals = [match for match in others if match.learning.answer != best.learning.answer]
    return best.learning if all(best.score - rival.score >= MIN_SCORE_MARGIN for rival in rivals) else None
