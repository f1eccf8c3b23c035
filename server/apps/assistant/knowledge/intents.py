"""Recognize what a message asks for, whatever its topic. Every pattern reads normalized text."""

import re

from apps.assistant.knowledge.terms import normalize_text, replace_phrases

GREETING = r"(?:hi+|hello+|hey+|hiya|good (?:morning|afternoon|evening)|morning)(?: there| all| everyone)?"
THANKS = (
    r"(?:many )?(?:thanks?|thank you|thx|ty|cheers)(?: a lot| so much| very much| again)?"
    r"|great|perfect|lovely|brilliant|awesome|cool|nice|got it|noted|will do|no problem|no worries"
    r"|bye|goodbye|see you(?: then| soon| there| later| tomorrow)?"
)
CONSENT = r"yes|yeah|yep|sure|ok|okay|please|go ahead|sounds good|(?:please )?send (?:it|the link)"
PERSON = r"person|human|someone|somebody|staff|agent|manager|owner|receptionist|team member|operator"

GREETING_PATTERN = re.compile(rf"(?:(?:{GREETING}|how are you) ?)+")
CLOSING_PATTERN = re.compile(rf"(?:(?:{THANKS}|ok|okay|no(?= thank)) ?)*")
CONSENT_PATTERN = re.compile(rf"(?:(?:{CONSENT}) ?)+")
PERSON_PATTERN = re.compile(
    rf"\b(?:(?:speak|talk|chat) (?:to|with) (?:\w+ ){{0,3}}(?:{PERSON})|real person|a human|call me)\b"
    rf"|^(?:{PERSON})(?: please)?$"
)
NEGATION_PATTERN = re.compile(
    r"\b(?:no|not|never|nor|without|against|cannot|(?:do|does|did|is|are|was|were|ca|wo|could|would"
    r"|should|have|has)nt)\b"
)
# A question about what happened, the customer's own account or today's state has no general answer.
STATUS_PATTERN = re.compile(
    r"\b(?:did|was|were|been|am i(?! allowed| able| supposed| required| too| old))\b"
    r"(?! (?:just )?(?:wondering|hoping|thinking|looking))"
    r"|^(?:hi |hello |hey )?(?:is|are|has) (?:my|our) (?!.*\b(?:allowed|able|welcome|too|enough)\b)"
    r"|\b(?:is|are) the (?!studio|gym|school).*\b(?:today|tonight|now)\b"
)
# "Do you have classes for kids?" asks for a class. "Do you have lockers for class?" does not.
CLASS_INQUIRY_PATTERN = re.compile(
    r"\b(?:you (?:have|offer|do|run)|there|any) (?:(?!(?:for|in|at|to|before|during|after) )\w+ ){0,3}"
    r"(?:class|classes|lessons?|sessions?)\b"
)
BOOKING_WORDS = ("book", "buy", "purchase", "reserve", "register", "enrol", "enroll")
BOOKING_PATTERN = re.compile(
    rf"\b(?:{'|'.join(BOOKING_WORDS)}|pay for|sign (?:me |us )?up|put (?:me|us) down|ill take"
    r"|(?<=to )schedule|(?:payment )?link)\b"
)
# "Do I have to book?" asks about booking and does not book.
BOOKING_INQUIRY_PATTERN = re.compile(r"\b(?:do (?:i|we|you) (?:need|have)|should (?:i|we)|if|did)\b")
# The patterns that match a whole message backtrack, so they only read short ones.
MAX_SMALL_TALK_LENGTH = 60


def matches_whole_text(pattern: re.Pattern[str], text: str) -> bool:
    normalized = normalize_text(text)
    return len(normalized) <= MAX_SMALL_TALK_LENGTH and pattern.fullmatch(normalized) is not None


def is_greeting(text: str) -> bool:
    return matches_whole_text(GREETING_PATTERN, text)


def is_closing(text: str) -> bool:
    """Whether `text` is thanks, a farewell or only emoji. A lone question mark expects an answer."""
    return "?" not in text and matches_whole_text(CLOSING_PATTERN, text)


def is_consent(text: str) -> bool:
    return matches_whole_text(CONSENT_PATTERN, text)


def is_person_request(text: str) -> bool:
    return PERSON_PATTERN.search(normalize_text(text)) is not None


def is_negated(text: str) -> bool:
    return NEGATION_PATTERN.search(replace_phrases(text)) is not None


def is_status_question(text: str) -> bool:
    return STATUS_PATTERN.search(normalize_text(text)) is not None


def is_class_inquiry(text: str) -> bool:
    return CLASS_INQUIRY_PATTERN.search(normalize_text(text)) is not None


def is_booking_request(text: str) -> bool:
    normalized = normalize_text(text)
    return bool(BOOKING_PATTERN.search(normalized)) and not BOOKING_INQUIRY_PATTERN.search(normalized)


def remove_booking_words(text: str) -> str:
    return BOOKING_PATTERN.sub("", replace_phrases(text))
