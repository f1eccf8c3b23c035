"""Compose a reply without a model: an approved answer or a catalogue entry, verbatim, or nothing."""

from apps.accounts.models import Studio
from apps.assistant.composing.types import Decision, NoReply, PaymentLinkReply, Prompt, TextReply
from apps.assistant.knowledge import intents
from apps.assistant.knowledge.catalogue import CatalogueMatch, match_catalogue
from apps.assistant.knowledge.matching import match_learning
from apps.assistant.knowledge.search import list_classes, search_learnings
from apps.assistant.knowledge.terms import extract_terms, normalize_text
from apps.assistant.knowledge.vocabulary import INSTRUCTION_WORDS
from apps.assistant.models import MAX_QUESTION_LENGTH, AssistantRequest
from apps.payments.money import format_amount

MAX_LISTED_CLASS_COUNT = 15
UNKNOWN_ANSWER = NoReply(AssistantRequest.Reason.UNKNOWN_ANSWER)


def compose_with_rules(prompt: Prompt) -> Decision:
    if topic := extract_instruction_topic(prompt.instruction):
        return answer_from_knowledge(prompt.studio, topic)
    text = prompt.question_text
    if intents.is_greeting(text):
        return TextReply(f"Hello, and welcome to {prompt.studio.name}! How can I help?")
    if prompt.offered_class_id and intents.is_consent(text):
        offers = [
            offer for offer in list_classes(studio_id=prompt.studio.id) if offer.id == prompt.offered_class_id
        ]
        return PaymentLinkReply(offers[0]) if offers else UNKNOWN_ANSWER
    return answer_from_knowledge(prompt.studio, text)


def extract_instruction_topic(instruction: str) -> str:
    """Return `instruction` without the words that address the assistant, or "" if it names no topic."""
    topic = " ".join(word for word in normalize_text(instruction).split() if word not in INSTRUCTION_WORDS)
    return topic if extract_terms([topic])[0] or intents.is_negated(topic) else ""


def answer_from_knowledge(studio: Studio, text: str) -> Decision:
    if len(text) > MAX_QUESTION_LENGTH:
        return UNKNOWN_ANSWER
    match = match_catalogue(text, list_classes(studio_id=studio.id), studio.name)
    candidates = search_learnings(studio.id, text)
    # A learning overrides the catalogue only if it asks the same thing, not if it merely names the class.
    if learning := match_learning(text, candidates, studio.name, is_strict=match is not None):
        return TextReply(learning.answer, learning=learning)
    if match is None:
        return UNKNOWN_ANSWER
    if match.is_booking and len(match.classes) == 1:
        return PaymentLinkReply(match.classes[0])
    return describe_classes(studio, match)


def describe_classes(studio: Studio, match: CatalogueMatch) -> Decision:
    if len(match.classes) > MAX_LISTED_CLASS_COUNT:
        return UNKNOWN_ANSWER
    prices = [(offer.title, format_amount(offer.price_minor, studio.currency)) for offer in match.classes]
    if len(prices) == 1:
        [(title, price)] = prices
        body = f"{title} is {price}. Would you like to book? Reply “yes” and I’ll send you a payment link."
        return TextReply(body, offered_class_id=match.classes[0].id)
    lines = [f"• {title}: {price}" for title, price in prices]
    return TextReply("\n".join(["Here are our prices:", *lines, "Which one would you like to book?"]))
