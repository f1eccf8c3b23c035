"""Decide whether one learning clearly answers a text. A wrong answer is worse than none."""

import re
from typing import NamedTuple

from apps.assistant.knowledge import vocabulary
from apps.assistant.knowledge.intents import is_class_inquiry, is_negated, is_status_question
from apps.assistant.knowledge.query import Query, parse_query
from apps.assistant.knowledge.terms import (
    Terms,
    extract_term_groups,
    extract_terms,
    get_vocabulary_terms,
    normalize_text,
)
from apps.assistant.models import Learning

GENERIC_TERM_WEIGHT = 0.1
BROAD_TERM_WEIGHT = 0.4
# The weighted share of the terms of the learning's question that the text must contain.
MIN_QUESTION_COVERAGE = 0.45
# Each further generic term that the learning lacks makes another question likelier.
MAX_UNEXPLAINED_TERM_COUNT = 2
# The lead in score that the best learning must have over the next one.
MIN_SCORE_MARGIN = 0.25

# An answer that matches a pattern answers that type of question, whatever its own question asks.
ANSWER_TYPE_PATTERNS = {
    vocabulary.PRICE_TERM: re.compile(r"[€$£¥%]|\b(?:free|included)\b", re.IGNORECASE),
    vocabulary.TIME_TERM: re.compile(
        r"\d:\d\d|\d ?[ap]m\b|(?:minutes|hours|days) (?:before|after)|(?:before|after|until) (?:the )?\d"
        r"|(?:mon|tues|wednes|thurs|fri|satur|sun|week)day",
        re.IGNORECASE,
    ),
    # "€15 a month" is a rate, not a duration.
    vocabulary.DURATION_TERM: re.compile(
        r"(?<!\d a )\b(?:minute|hour|day|week|month|year)s?\b", re.IGNORECASE
    ),
    vocabulary.NECESSITY_TERM: re.compile(
        r"\b(?:needs?|must|should|have to|required|optional|included)\b", re.IGNORECASE
    ),
    vocabulary.LOCATION_TERM: re.compile(
        r"\b(?:(?:at|in|on) (?:the|our)|at reception|next to|behind|street|floor)\b", re.IGNORECASE
    ),
}


class Candidate(NamedTuple):
    learning: Learning
    question_terms: Terms
    # The runs of adjacent terms in the question. The text needs a term of each: "socks" of "grip socks".
    # A person is a group of its own.
    required_groups: list[Terms]
    # The terms of the question, the answer and the studio's name, and the types that the answer suits.
    known_terms: Terms


class Match(NamedTuple):
    learning: Learning
    question_coverage: float
    score: float


def list_required_groups(groups: list[Terms]) -> list[Terms]:
    generic_terms = get_vocabulary_terms(vocabulary.GENERIC_WORDS)
    if all(group <= generic_terms for group in groups):
        # In "Can I visit the studio first?", each term is needed.
        return [frozenset({term}) for group in groups for term in group]
    optional_terms = generic_terms | get_vocabulary_terms(vocabulary.OPTIONAL_WORDS | vocabulary.FORM_WORDS)
    person_terms = frozenset().union(*groups) & get_vocabulary_terms(vocabulary.PERSON_WORDS)
    topic_groups = [group - optional_terms - person_terms for group in groups]
    return [*filter(None, topic_groups), *(frozenset({term}) for term in person_terms)]


def build_candidates(learnings: list[Learning], studio_name: str) -> list[Candidate]:
    questions = extract_term_groups([learning.question for learning in learnings])
    name_terms, *answers = extract_terms([studio_name, *(learning.answer for learning in learnings)])
    # A word of the answer, such as "hour" or "which", does not show that it answers that type of question.
    type_terms = get_vocabulary_terms(vocabulary.FORM_WORDS).union(ANSWER_TYPE_PATTERNS)
    candidates = []
    for learning, groups, answer_terms in zip(learnings, questions, answers, strict=True):
        types = {term for term, pattern in ANSWER_TYPE_PATTERNS.items() if pattern.search(learning.answer)}
        question_terms = frozenset().union(*groups)
        known_terms = question_terms | (answer_terms - type_terms) | name_terms | types
        candidates.append(Candidate(learning, question_terms, list_required_groups(groups), known_terms))
    return candidates


def weigh_terms(terms: Terms) -> float:
    generic_terms = terms & get_vocabulary_terms(vocabulary.GENERIC_WORDS | vocabulary.FORM_WORDS)
    broad_terms = terms & get_vocabulary_terms(vocabulary.BROAD_WORDS)
    specific_terms = terms - generic_terms - broad_terms
    return (
        len(specific_terms) + BROAD_TERM_WEIGHT * len(broad_terms) + GENERIC_TERM_WEIGHT * len(generic_terms)
    )


def find_shared_terms(terms: Terms, candidate: Candidate) -> Terms:
    """Return the terms of the question that `terms` has, or raises by a subtopic: "pay" by "cash"."""
    topic_terms = [
        get_vocabulary_terms(frozenset({topic}))
        for topic, words in vocabulary.SUBTOPIC_WORDS.items()
        if terms & candidate.known_terms & get_vocabulary_terms(words)
    ]
    return candidate.question_terms & terms.union(*topic_terms)


def measure_question_coverage(terms: Terms, candidate: Candidate) -> float:
    shared_terms = find_shared_terms(terms, candidate)
    if not shared_terms or any(shared_terms.isdisjoint(group) for group in candidate.required_groups):
        return 0
    return weigh_terms(shared_terms) / weigh_terms(candidate.question_terms)


def has_contrast(terms: Terms, candidate: Candidate) -> bool:
    """Whether `terms` and the question name different members of a contrast group."""
    groups = [get_vocabulary_terms(words) for words in vocabulary.CONTRAST_GROUPS]
    return any(
        terms & group and candidate.question_terms & group and not terms & candidate.question_terms & group
        for group in groups
    )


def explains_terms(candidate: Candidate, terms: Terms) -> bool:
    """Whether the learning mentions all that `terms` asks about: "parking" does not explain "bicycle"."""
    generic_terms = get_vocabulary_terms(vocabulary.GENERIC_WORDS)
    if candidate.question_terms <= generic_terms | get_vocabulary_terms(vocabulary.BROAD_WORDS):
        # In "How long is a class?" or "Where is the studio?", the generic term is the topic.
        generic_terms -= get_vocabulary_terms(vocabulary.SUBJECT_WORDS)
    if not any(term.isdigit() for term in candidate.question_terms):
        terms = frozenset(term for term in terms if not term.isdigit())
    unexplained_terms = terms - candidate.known_terms
    return unexplained_terms <= generic_terms and len(unexplained_terms) <= MAX_UNEXPLAINED_TERM_COUNT


def has_substitution(terms: Terms, candidate: Candidate) -> bool:
    """Whether `terms` omits a term of the question and adds another: "use a rope" for "rent a rope"."""
    generic_terms = get_vocabulary_terms(vocabulary.GENERIC_WORDS)
    omitted_terms = candidate.question_terms - find_shared_terms(terms, candidate) - generic_terms
    return bool(omitted_terms) and any(not term.isdigit() for term in terms - candidate.known_terms)


def score_candidate(query: Query, candidate: Candidate) -> Match | None:
    question = candidate.learning.question
    if query.is_negated != is_negated(question) or (
        query.is_status_question and not is_status_question(question)
    ):
        return None
    if weigh_terms(query.denied_terms & candidate.question_terms) >= 1 and not is_negated(question):
        return None
    if vocabulary.CLASS_TERM not in candidate.known_terms and is_class_inquiry(query.request):
        return None
    # The remarks count only if the request needs them: "I'm pregnant, can I come?".
    for terms in (query.request_terms, query.request_terms | query.remark_terms):
        coverage = measure_question_coverage(terms, candidate)
        if coverage >= MIN_QUESTION_COVERAGE:
            if (
                has_contrast(terms, candidate)
                or has_substitution(terms, candidate)
                or not explains_terms(candidate, terms)
            ):
                return None
            text_coverage = weigh_terms(terms & candidate.question_terms) / weigh_terms(terms)
            return Match(candidate.learning, coverage, score=coverage + text_coverage)
    return None


def match_learning(
    text: str, learnings: list[Learning], studio_name: str, *, is_strict: bool = False
) -> Learning | None:
    """With `is_strict`, `text` must contain every term of the learning's question."""
    normalized = normalize_text(text)
    for learning in learnings:
        if normalized and normalize_text(learning.question) == normalized:
            return learning

    query = parse_query(text, (f"{learning.question} {learning.answer}" for learning in learnings))
    if query is None:
        return None
    matches = [
        match
        for candidate in build_candidates(learnings, studio_name)
        if (match := score_candidate(query, candidate)) and (match.question_coverage == 1 or not is_strict)
    ]
    if not matches:
        return None
    best, *others = sorted(matches, key=lambda match: match.score, reverse=True)
    rivals = [match for match in others if match.learning.answer != best.learning.answer]
    return best.learning if all(best.score - rival.score >= MIN_SCORE_MARGIN for rival in rivals) else None
