"""The only functions that end a request."""

from apps.assistant.models import AssistantRequest
from apps.conversations.models import Conversation, Message
from apps.conversations.services.triage import flag_conversation
from apps.core.clock import get_current_time
from apps.core.row_writes import save_row
from apps.realtime.events import StudioEvents

Reason = AssistantRequest.Reason
Status = AssistantRequest.Status

SKIP_REASONS = {
    Reason.NOTHING_TO_ANSWER,
    Reason.ALREADY_ANSWERED,
    Reason.ASSISTANT_PAUSED,
    Reason.WINDOW_CLOSED,
}


def publish_request(events: StudioEvents, request: AssistantRequest) -> None:
    events.add_resource_change("assistantRequests", request.conversation_id)


def finish_request(events: StudioEvents, request: AssistantRequest, status: str) -> None:
    request.status = status
    request.finished_at = get_current_time()
    save_row(request)
    if not request.is_automatic or status == Status.DECLINED:
        publish_request(events, request)


def record_reply(events: StudioEvents, request: AssistantRequest, message: Message) -> None:
    request.message = message
    finish_request(events, request, Status.REPLIED)


def record_no_reply(events: StudioEvents, request: AssistantRequest, reason: str) -> None:
    """End `request`. If it is automatic and the customer is left waiting, flag the conversation."""
    request.reason = reason
    finish_request(events, request, Status.SKIPPED if reason in SKIP_REASONS else Status.DECLINED)
    if not request.is_automatic:
        return
    conversation = request.conversation
    if reason == Reason.ASSISTANT_PAUSED:
        flag_conversation(events, conversation, reason=Conversation.AttentionReason.ASSISTANT_PAUSED)
    elif request.status == Status.DECLINED:
        flag_conversation(events, conversation, reason=Conversation.AttentionReason.ASSISTANT_ESCALATED)
