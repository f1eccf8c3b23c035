from uuid import UUID

from apps.conversations.models import Message
from apps.conversations.queries import query_messages
from apps.conversations.services.versioning import save_message
from apps.realtime.events import lock_studio

Status = Message.Status

# A status replaces only a lower one, so reports give the same result in any order.
STATUS_RANKS: dict[str, int] = {Status.QUEUED: 0, Status.SENT: 2, Status.DELIVERED: 4, Status.READ: 5}
TIMED_OUT_RANK = 1
REJECTED_RANK = 3


def get_status_rank(status: str, is_rejected: bool) -> int:
    if status == Status.FAILED:
        return REJECTED_RANK if is_rejected else TIMED_OUT_RANK
    return STATUS_RANKS[status]


def is_send_superseded(message: Message, external_id: str, idempotency_key: str | None) -> bool:
    """A report about a rejected send that a member has since retried says nothing about the new send."""
    if idempotency_key is not None:
        return idempotency_key != message.idempotency_key
    return bool(external_id) and external_id in message.rejected_external_ids


def record_message_status(
    *,
    studio_id: UUID,
    message_id: UUID,
    status: str,
    external_id: str = "",
    error_code: str = "",
    error_text: str = "",
    is_outcome_known: bool = True,
    idempotency_key: str | None = None,
) -> None:
    """Advance an outbound message. `is_outcome_known` is False for a failure by timeouts.

    A webhook identifies the send by `external_id`, a response by the `idempotency_key` of its request.
    """
    is_rejected = status == Status.FAILED and is_outcome_known
    with lock_studio(studio_id) as events:
        outbound_messages = query_messages(studio_id).exclude(sender_type=Message.SenderType.CONTACT)
        message = outbound_messages.select_related("conversation__contact").filter(id=message_id).first()
        if message is None or is_send_superseded(message, external_id, idempotency_key):
            return
        if get_status_rank(status, is_rejected) <= get_status_rank(message.status, message.is_rejected):
            return
        message.status = status
        message.is_rejected = is_rejected
        message.external_id = message.external_id or external_id
        message.error_code = (error_code or "failed") if status == Status.FAILED else None
        message.error_text = (error_text or None) if status == Status.FAILED else None
        message.next_attempt_at = None
        save_message(events, message)
