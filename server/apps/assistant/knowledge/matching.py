"""Decide whether one learning clearly answers a text. A wrong answer is worse than none."""

import re
from typing import NamedTuple

from apps.assistant.knowledge.intents import is_negated
from apps.assistant.knowledge.terms import (
    correct_spelling,
    extract_terms,
    normalize_text,
    weigh_terms,
)
from apps.assistant.knowledge.vocabulary import PRICE_TERM
from apps.assistant.models import Learning

# The share of the text's terms that the learning's question or answer must contain.
MIN_TEXT_COVERAGE = 0.75
# The share of the terms of the learning's question that the text must contain.
MIN_QUESTION_COVERAGE = 0.4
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

    @property
    def score(self) -> float:
        return self.text_coverage + self.question_coverage


def split_background(text: str) -> tuple[str, str]:
    """Split "I'm driving over, is there parking?" into its opening statement and its request."""
    match = BACKGROUND_PATTERN.match(text)
    return (match[0], text[match.end() :]) if match else ("", text)


def score_learnings(text: str, learnings: list[Learning]) -> list[Match]:
    questions = [learning.question for learning in learnings]
    answers = [learning.answer for learning in learnings]
    parts = [correct_spelling(part, questions + answers) for part in split_background(text)]
    background_terms, request_terms, *terms = extract_terms([*parts, *questions, *answers])
    text_terms = background_terms | request_terms
    matches = []
    for index, learning in enumerate(learnings):
        question_terms, answer_terms = terms[index], terms[len(learnings) + index]
        if PRICE_PATTERN.search(learning.answer):
            answer_terms |= {PRICE_TERM}
        known_terms = question_terms | answer_terms
        covered_weight = weigh_terms(text_terms & known_terms)
        uncovered_weight = weigh_terms(request_terms - known_terms) + BACKGROUND_WEIGHT * weigh_terms(
            background_terms - request_terms - known_terms
        )
        if text_terms & question_terms:
            text_coverage = covered_weight / (covered_weight + uncovered_weight)
            question_coverage = weigh_terms(text_terms & question_terms) / weigh_terms(question_terms)
            matches.append(Match(learning, text_coverage, question_coverage))
    return matches


def find_identical_question(text: str, learnings: list[Learning]) -> Learning | None:
    normalized = normalize_text(text)
    if not normalized:
        return None
    return next((learning for learning in learnings if normalize_text(learning.question) == normalized), None)


def match_learning(text: str, learnings: list[Learning]) -> Learning | None:
    matches = [
        match
        for match in score_learnings(text, learnings)
        if match.text_coverage >= MIN_TEXT_COVERAGE
        and match.question_coverage >= MIN_QUESTION_COVERAGE
        and is_negated(match.learning.question) == is_negated(text)
    ]
    if not matches:
        return None
    best, *others = sorted(matches, key=lambda match: match.score, reverse=True)
    rivals = [match for match in others if match.learning.answer != best.learning.answer]
    return best.learning if all(best.score - rival.score >= MIN_SCORE_MARGIN for rival in rivals) else None
