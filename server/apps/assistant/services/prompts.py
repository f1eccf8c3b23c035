from uuid import UUID

from django.db.models import QuerySet

from apps.assistant.composing.types import Prompt
from apps.assistant.models import AssistantRequest
from apps.assistant.queries import query_requests
from apps.conversations.models import Conversation, Message
from apps.core.compiled_queries import compile_query

MAX_HISTORY_LENGTH = 20
REPLY_SENDER_TYPES = [Message.SenderType.MEMBER, Message.SenderType.ASSISTANT]


@compile_query()
def list_replies_after(*, conversation_id: UUID, sequence: int) -> QuerySet[Message]:
    return Message.objects.filter(
        conversation_id=conversation_id,
        sender_type__in=REPLY_SENDER_TYPES,
        # Implied by the next condition, but this one has an index.
        version__gt=sequence,
        created_sequence__gt=sequence,
    )


@compile_query()
def list_newest_messages(*, conversation_id: UUID, last_sequence: int) -> QuerySet[Message]:
    messages = Message.objects.filter(conversation_id=conversation_id, created_sequence__lte=last_sequence)
    return messages.order_by("-created_at", "-created_sequence")[:MAX_HISTORY_LENGTH]


def list_recent_messages(conversation: Conversation, last_sequence: int) -> list[Message]:
    """Return the latest messages up to `last_sequence`, oldest first."""
    return list_newest_messages(conversation_id=conversation.id, last_sequence=last_sequence)[::-1]


def find_offered_class_id(conversation: Conversation, reply: Message) -> UUID | None:
    requests = query_requests(conversation).filter(message=reply)
    return requests.values_list("offered_class_id", flat=True).first()


def build_prompt(request: AssistantRequest) -> Prompt:
    conversation = request.conversation
    history = list_recent_messages(conversation, request.last_sequence)
    replies = [message for message in history if message.sender_type in REPLY_SENDER_TYPES]
    last_reply = replies[-1] if replies else None
    first_sequence = request.first_sequence
    if last_reply and request.is_automatic:
        first_sequence = max(first_sequence, last_reply.created_sequence)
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
        offered_class_id=find_offered_class_id(conversation, last_reply) if last_reply else None,
    )
