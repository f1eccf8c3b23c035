from django.conf import settings

from apps.assistant.composing.model import compose_with_model
from apps.assistant.composing.rules import compose_with_rules
from apps.assistant.composing.types import Decision, NoReply, Prompt
from apps.assistant.knowledge import intents
from apps.assistant.models import AssistantRequest
from apps.conversations.models import Message

Reason = AssistantRequest.Reason
WORDLESS_KINDS = {"sticker", "reaction"}


def compose_reply(prompt: Prompt) -> Decision:
    """Decide on a reply. It writes nothing, and may call the model: never call it under the studio lock."""
    if not prompt.instruction and (reason := find_reason_not_to_reply(prompt)):
        return NoReply(reason)
    return compose_with_model(prompt) if settings.ASSISTANT_MODEL_URL else compose_with_rules(prompt)


def find_reason_not_to_reply(prompt: Prompt) -> AssistantRequest.Reason | None:
    text = prompt.question_text
    if intents.is_person_request(text):
        return Reason.PERSON_REQUESTED
    if not all(is_readable(message) for message in prompt.questions):
        return Reason.UNREADABLE_MESSAGE
    if intents.is_closing(text) and not (prompt.offered_class_id and intents.is_consent(text)):
        return Reason.NOTHING_TO_ANSWER
    return None


def is_readable(message: Message) -> bool:
    return message.kind == Message.Kind.TEXT or message.original_kind in WORDLESS_KINDS
