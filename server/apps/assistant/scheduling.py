from datetime import timedelta

from apps.assistant.models import AssistantRequest
from apps.assistant.queries import find_pending_request
from apps.assistant.tasks import process_assistant_request
from apps.conversations.models import Message
from apps.core.clock import get_current_time
from apps.core.queueing import enqueue_on_commit
from apps.core.row_writes import save_row
from apps.realtime.events import StudioEvents

DEBOUNCE_DELAY = timedelta(seconds=2)
AUTOMATIC_TIMEOUT = timedelta(minutes=2)


def schedule_assistant_reply(events: StudioEvents, message: Message) -> None:
    """Add the inbound `message` to the conversation's automatic request, and restart its debounce delay."""
    conversation = message.conversation
    if conversation.is_assistant_paused or not conversation.is_window_open:
        return
    request = find_pending_request(conversation, is_automatic=True) or AssistantRequest(
        studio_id=events.studio_id,
        conversation=conversation,
        is_automatic=True,
        first_sequence=message.created_sequence,
    )
    request.last_sequence = message.created_sequence
    request.due_at = get_current_time() + DEBOUNCE_DELAY
    request.expires_at = request.due_at + AUTOMATIC_TIMEOUT
    request.is_claimed = False
    save_row(request)
    enqueue_on_commit(
        process_assistant_request,
        str(request.id),
        request.last_sequence,
        countdown_seconds=DEBOUNCE_DELAY.total_seconds(),
    )
