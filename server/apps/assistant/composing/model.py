"""Compose a reply with the operator's model. Its output is untrusted and is checked before use."""

import logging
import re
from decimal import Decimal

from apps.assistant.composing import model_prompt
from apps.assistant.composing.model_client import ModelError, ToolCall, request_completion
from apps.assistant.composing.types import Decision, NoReply, PaymentLinkReply, Prompt, TextReply
from apps.assistant.knowledge.matching import match_learning
from apps.assistant.knowledge.search import list_classes, search_learnings
from apps.assistant.knowledge.terms import normalize_text
from apps.assistant.models import AssistantRequest
from apps.conversations.services.sending import MAX_TEXT_LENGTH
from apps.payments.models import ClassOffer

logger = logging.getLogger(__name__)

MAX_LEARNING_COUNT = 12
# A shorter instruction, such as "offer the trial", can occur in an ordinary sentence.
MIN_QUOTED_WORD_COUNT = 4
URL_PATTERN = re.compile(r"(?:https?://|www\.)[^\s\"\\]*[\w/]", re.IGNORECASE)
NUMBER = r"\d+(?:[.,]\d+)*"


def compose_with_model(prompt: Prompt) -> Decision:
    search_text = f"{prompt.question_text}\n{prompt.instruction}"
    learnings = search_learnings(prompt.studio.id, search_text)[:MAX_LEARNING_COUNT]
    classes = list_classes(studio_id=prompt.studio.id)
    knowledge = model_prompt.describe_knowledge(prompt, learnings, classes)
    try:
        completion = request_completion(
            model_prompt.build_chat_messages(prompt, knowledge), model_prompt.TOOLS
        )
        if isinstance(completion, ToolCall):
            return resolve_tool_call(completion, classes)
        verify_text(completion, prompt, knowledge)
    except ModelError as error:
        logger.warning("The model failed for studio_id=%s. %s", prompt.studio.id, error)
        return NoReply(AssistantRequest.Reason.MODEL_FAILED)
    return TextReply(completion, learning=match_learning(prompt.question_text, learnings, prompt.studio.name))


def resolve_tool_call(call: ToolCall, classes: list[ClassOffer]) -> Decision:
    if call.name == model_prompt.ESCALATION_TOOL:
        return NoReply(AssistantRequest.Reason.UNKNOWN_ANSWER)
    if call.name != model_prompt.PAYMENT_LINK_TOOL:
        raise ModelError("The tool call names an unknown tool.")
    for offer in classes:
        if str(offer.id) == call.arguments.get("class_id"):
            return PaymentLinkReply(offer)
    raise ModelError("class_id is not in the studio's catalogue.")


def extract_prices(text: str, currency: str) -> set[Decimal]:
    """Return the numbers beside a currency sign or name. "25", "25,00" and "25.00" are equal."""
    unit = rf"[€$£¥₹]|{currency}|euros?|dollars?|pounds?"
    prices = set()
    for numbers in re.findall(rf"(?:{unit})\s?({NUMBER})|({NUMBER})\s?(?:{unit})", text, re.IGNORECASE):
        ungrouped = re.sub(r"[.,](?=\d{3}|.*[.,])", "", "".join(numbers))
        prices.add(Decimal(ungrouped.replace(",", ".")))
    return prices


def verify_text(text: str, prompt: Prompt, knowledge: str) -> None:
    """Raise ModelError if `text` is too long, quotes the instruction, or has a price or URL of its own."""
    if len(text) > MAX_TEXT_LENGTH:
        raise ModelError(f"content has {len(text)} characters; the limit is {MAX_TEXT_LENGTH}.")
    instruction, normalized = normalize_text(prompt.instruction), normalize_text(text)
    is_quoted = len(instruction.split()) >= MIN_QUOTED_WORD_COUNT and instruction in normalized
    if instruction and (is_quoted or instruction == normalized):
        raise ModelError("content quotes the instruction.")
    trusted_text, currency = f"{knowledge}\n{prompt.instruction}", prompt.studio.currency
    if extract_prices(text, currency) - extract_prices(trusted_text, currency):
        raise ModelError("content has a price that is not in the knowledge.")
    if set(URL_PATTERN.findall(text)) - set(URL_PATTERN.findall(trusted_text)):
        raise ModelError("content has a URL that is not in the knowledge.")
