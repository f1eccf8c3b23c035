"""Separate what a message asks from the remarks before it."""

import re
from typing import NamedTuple

from apps.assistant.knowledge.terms import normalize_text

AUXILIARY = r"(?:is|are|am|do|does|can|could|should|will|would|may|have|has)"
QUESTION_WORD = r"(?:whats?|when|wheres?|which|who|why|hows?)"
SUBJECT = r"(?:i|im|ive|id|ill|we|my|our|it|its|she|shes|he|hes|they|someone|something)"

CLAUSE_PATTERN = re.compile(r"(?:[^,.;!?\n—–]|(?<=\d)[,.](?=\d))+[,.;!?]*")
CONJUNCTION_PATTERN = re.compile(
    r"\s(?:and|but|so)\s(?=(?:i|im|my|we|need|want|would|wondering)\b)", re.IGNORECASE
)
# The start of a question that follows a statement without punctuation: "im driving is there parking".
RUN_ON_PATTERN = re.compile(
    rf"({SUBJECT} .+?) ((?:{QUESTION_WORD} (?:\w+ )?)?(?:is|are|can|could|do|should) (?:i|you|there)\b.*)"
)
REQUEST_PATTERN = re.compile(
    rf"^(?:(?:hi|hello|hey|and|but|so|also|just) )*(?:{AUXILIARY}|any)\b|\b{QUESTION_WORD}\b"
    r"|\b(?:want|wanted|wanna|need|have to|(?:id|would) (?:like|love)|ill take"
    r"|wondering|checking|curious|interested|looking)\b"
)
STATEMENT_PATTERN = re.compile(rf"^(?:(?:hi|hello|hey) )?{SUBJECT}\b|\w (?:is|are|was|were|has|have)\b")


class Clauses(NamedTuple):
    """Normalized text. `request` is empty if the message only states something."""

    request: str
    remarks: list[str]


def split_clauses(text: str) -> list[tuple[str, bool]]:
    """Return each normalized clause, and whether it is worded as a question or a wish."""
    clauses = []
    for original in CLAUSE_PATTERN.findall(CONJUNCTION_PATTERN.sub(", ", text)):
        clause = normalize_text(original)
        if run_on := RUN_ON_PATTERN.fullmatch(clause):
            clauses += [(run_on[1], bool(REQUEST_PATTERN.search(run_on[1]))), (run_on[2], True)]
        elif clause:
            clauses.append((clause, "?" in original or bool(REQUEST_PATTERN.search(clause))))
    return clauses


def separate_remarks(text: str) -> Clauses:
    """The remarks are the clauses before the first request. A later clause may qualify the request."""
    clauses = split_clauses(text)
    texts = [clause for clause, _ in clauses]
    for index, (_, is_request) in enumerate(clauses):
        if is_request:
            return Clauses(" ".join(texts[index:]), texts[:index])
    # Without a statement, a fragment such as "opening hours please" is a request.
    return Clauses("", texts) if any(map(STATEMENT_PATTERN.search, texts)) else Clauses(" ".join(texts), [])
