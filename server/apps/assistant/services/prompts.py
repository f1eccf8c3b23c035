from django.db.models import QuerySet

from apps.assistant.composing.types import Prompt
from apps.assistant.models import AssistantRequest
from apps.assistant.queries import query_requests
from apps.conversations.models import Conversation, Message

MAX_HISTORY_LENGTH = 20
REPLY_SENDER_TYPES = [Message.SenderType.MEMBER, Message.SenderType.ASSISTANT]


def query_replies_after(conversation: Conversation, sequence: int) -> QuerySet[Message]:
    return conversation.messages.filter(
        sender_type__in=REPLY_SENDER_TYPES,
        # Implied by the next condition, but this one has an index.
        version__gt=sequence,
        created_sequence__gt=sequence,
    )


def list_recent_messages(conversation: Conversation, last_sequence: int) -> list[Message]:
    """Return the latest messages up to `last_sequence`, oldest first."""
    messages = conversation.messages.filter(created_sequence__lte=last_sequence)
    return list(messages.order_by("-created_at", "-created_sequence")[:MAX_HISTORY_LENGTH])[::-1]


def build_prompt(request: AssistantRequest) -> Prompt:
    conversation = request.conversation
    history = list_recent_messages(conversation, request.last_sequence)
    replies = [message for message in history if message.sender_type in REPLY_SENDER_TYPES]
    last_reply = replies[-1] if replies else None
    first_sequence = request.first_sequence
    if last_reply and request.is_automatic:
        first_sequence = max(first_sequence, last_reply.created_sequence)
    offers = query_requests(conversation).filter(message=last_reply, offered_class_id__isnull=False)
    return Prompt(
        studio=conversation.studio,
        questions=[
            message
            for message in history
            if message.sender_type == Message.SenderType.CONTACT
            and message.created_sequence >= first_sequence
        ],
        history=history,
        instruction=request.instruction,
        offered_class_id=offers.values_list("offered_class_id", flat=True).first() if last_reply else None,
    )
