"""Compose a reply outside the studio lock, then check under it that the reply may still be sent."""

from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from apps.assistant.composing.composer import compose_reply
from apps.assistant.composing.types import NoReply, PaymentLinkReply, TextReply
from apps.assistant.models import AssistantRequest
from apps.assistant.queries import query_requests
from apps.assistant.services.outcomes import record_no_reply, record_reply
from apps.assistant.services.prompts import build_prompt, list_replies_after
from apps.conversations.models import Message
from apps.conversations.services.sending import send_message
from apps.core.compiled_queries import compile_query
from apps.core.errors import ApiError
from apps.core.prepared_statements import execute_prepared
from apps.payments.models import Payment
from apps.payments.services.links import request_payment_link, send_payment_link
from apps.realtime.events import lock_studio

Reason = AssistantRequest.Reason
# A Payment is a link that the gateway has created and that is not saved yet.
Result = TextReply | Payment | NoReply

MAX_AUTOMATIC_REPLY_COUNT = 10
REPLY_LIMIT_PERIOD = timedelta(minutes=10)


@compile_query(select_related=["conversation", "conversation__contact", "conversation__studio"])
def list_requests(*, request_id: UUID, last_sequence: int) -> QuerySet[AssistantRequest]:
    # With a condition on the status, PostgreSQL scans the index of all pending requests instead of the key.
    return AssistantRequest.objects.filter(id=request_id, last_sequence=last_sequence)


def find_current_request(request_id: UUID, last_sequence: int) -> AssistantRequest | None:
    """Return the request, unless it has ended or a later inbound message has extended it."""
    requests = list_requests(request_id=request_id, last_sequence=last_sequence)
    return next((request for request in requests if request.status == AssistantRequest.Status.PENDING), None)


def claim_request(request_id: UUID, last_sequence: int) -> bool:
    """Return True to only one of the tasks that were queued with these arguments, whatever the status."""
    sql = """
        UPDATE assistant_assistantrequest SET is_claimed = true
        WHERE id = $1 AND last_sequence = $2 AND NOT is_claimed RETURNING id
    """
    return bool(execute_prepared(sql, [request_id, last_sequence]))


def process_request(request_id: UUID, last_sequence: int) -> None:
    is_claimed_now = claim_request(request_id, last_sequence)
    if is_claimed_now and (request := find_current_request(request_id, last_sequence)):
        complete_request(request, prepare_result(request))


def prepare_result(request: AssistantRequest) -> Result:
    if reason := find_no_reply_reason(request):
        return NoReply(reason)
    decision = compose_reply(build_prompt(request))
    if isinstance(decision, NoReply):
        return decision
    if request.is_automatic and count_recent_replies(request) >= MAX_AUTOMATIC_REPLY_COUNT:
        return NoReply(Reason.REPLY_LIMIT)
    if not isinstance(decision, PaymentLinkReply):
        return decision
    try:
        return request_payment_link(
            studio=request.conversation.studio,
            amount_minor=decision.offer.price_minor,
            description=decision.offer.title,
        )
    except ApiError:
        return NoReply(Reason.PAYMENT_LINK_FAILED)


def complete_request(claimed_request: AssistantRequest, result: Result) -> None:
    with lock_studio(claimed_request.studio_id) as events:
        request = find_current_request(claimed_request.id, claimed_request.last_sequence)
        if request is None:
            return
        if reason := find_no_reply_reason(request):
            result = NoReply(reason)
        if isinstance(result, NoReply):
            record_no_reply(events, request, result.reason)
        elif isinstance(result, Payment):
            record_reply(
                events, request, send_payment_link(events, request.conversation, result, sender=None)
            )
        else:
            request.learning, request.offered_class_id = result.learning, result.offered_class_id
            record_reply(
                events, request, send_message(events, request.conversation, sender=None, body=result.body)
            )


def find_no_reply_reason(request: AssistantRequest) -> AssistantRequest.Reason | None:
    """Return why nothing may be sent for `request` now, or None."""
    conversation = request.conversation
    replies = list_replies_after(conversation_id=conversation.id, sequence=request.last_sequence)
    # An instruction is not satisfied by an automatic reply that was sent after the request.
    if request.instruction:
        replies = [reply for reply in replies if reply.sender_type == Message.SenderType.MEMBER]
    if replies:
        return Reason.ALREADY_ANSWERED
    if conversation.is_assistant_paused:
        return Reason.ASSISTANT_PAUSED
    if not conversation.is_window_open:
        return Reason.WINDOW_CLOSED
    if request.expires_at <= timezone.now():
        return Reason.TIMED_OUT
    return None


def count_recent_replies(request: AssistantRequest) -> int:
    return (
        query_requests(request.conversation)
        .filter(
            is_automatic=True,
            status=AssistantRequest.Status.REPLIED,
            created_at__gt=timezone.now() - REPLY_LIMIT_PERIOD,
        )
        .count()
    )
