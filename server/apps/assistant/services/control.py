"""What members do to the assistant: pause it, resume it, switch it off and ask it to reply."""

from datetime import timedelta
from uuid import UUID, uuid4

from apps.accounts.models import Studio
from apps.assistant.models import AssistantRequest
from apps.assistant.queries import find_pending_request, list_pending_requests
from apps.assistant.services.outcomes import publish_request, record_no_reply
from apps.assistant.services.prompts import list_recent_messages
from apps.assistant.services.replying import find_no_reply_reason
from apps.assistant.tasks import process_assistant_request
from apps.conversations.models import PAUSED_INDEFINITELY, Conversation, Message
from apps.conversations.queries import get_conversation
from apps.conversations.services.sending import require_open_window
from apps.conversations.services.versioning import save_conversation
from apps.core.clock import get_current_time
from apps.core.errors import ConflictError
from apps.core.idempotency import find_repeated_row
from apps.core.queueing import enqueue_on_commit
from apps.realtime.events import lock_studio

# With the 5 s interval of recover_assistant_requests, a manual request ends within 30 s.
MANUAL_TIMEOUT = timedelta(seconds=25)
MAX_BURST_GAP = timedelta(seconds=30)


def pause_assistant(*, studio_id: UUID, conversation_id: UUID, hours: int | None) -> Conversation:
    """Pause for `hours`, or until resumed when `hours` is None. Replies in progress are discarded."""
    with lock_studio(studio_id) as events:
        conversation = get_conversation(studio_id, conversation_id)
        conversation.assistant_paused_until = (
            get_current_time() + timedelta(hours=hours) if hours else PAUSED_INDEFINITELY
        )
        save_conversation(events, conversation)
        for request in list_pending_requests(conversation_id=conversation.id):
            request.conversation = conversation
            record_no_reply(
                events, request, find_no_reply_reason(request) or AssistantRequest.Reason.ASSISTANT_PAUSED
            )
    return conversation


def resume_assistant(*, studio_id: UUID, conversation_id: UUID) -> Conversation:
    with lock_studio(studio_id) as events:
        conversation = get_conversation(studio_id, conversation_id)
        if conversation.assistant_paused_until:
            conversation.assistant_paused_until = None
            save_conversation(events, conversation)
    return conversation


def set_assistant_enabled(*, studio_id: UUID, is_enabled: bool) -> None:
    with lock_studio(studio_id) as events:
        Studio.objects.filter(id=studio_id).update(is_assistant_enabled=is_enabled)
        events.add_resource_change("me")


def ask_assistant(
    *, studio_id: UUID, conversation_id: UUID, instruction: str, request_id: UUID | None = None
) -> AssistantRequest:
    with lock_studio(studio_id) as events:
        conversation = get_conversation(studio_id, conversation_id)
        if repeated_request := find_repeated_row(
            AssistantRequest, request_id, conversation_id=conversation.id
        ):
            return repeated_request
        if conversation.is_assistant_paused:
            raise ConflictError("The assistant is paused or switched off.", code="assistant_paused")
        require_open_window(conversation)

        now = get_current_time()
        if previous_request := find_pending_request(conversation, is_automatic=False):
            if previous_request.expires_at > now:
                raise ConflictError(f"Request id={previous_request.id} is pending.", code="assistant_busy")
            record_no_reply(events, previous_request, AssistantRequest.Reason.TIMED_OUT)
        request = AssistantRequest.objects.create(
            id=request_id or uuid4(),
            studio_id=studio_id,
            conversation=conversation,
            is_automatic=False,
            instruction=instruction,
            first_sequence=find_question_start(conversation),
            last_sequence=conversation.version,
            due_at=now,
            expires_at=now + MANUAL_TIMEOUT,
        )
        publish_request(events, request)
        enqueue_on_commit(process_assistant_request, str(request.id), request.last_sequence)
    return request


def find_question_start(conversation: Conversation) -> int:
    """Return the first created_sequence of the customer's latest burst of consecutive messages."""
    burst: list[Message] = []
    for message in reversed(list_recent_messages(conversation, conversation.version)):
        is_inbound = message.sender_type == Message.SenderType.CONTACT
        if burst and (not is_inbound or burst[-1].created_at - message.created_at > MAX_BURST_GAP):
            break
        if is_inbound:
            burst.append(message)
    return min((message.created_sequence for message in burst), default=conversation.version)
