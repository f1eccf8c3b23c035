from uuid import UUID, uuid4

from django.db.models import Q

from apps.accounts.models import Member
from apps.assistant.models import AssistantRequest, Learning
from apps.assistant.queries import query_learnings
from apps.conversations.models import Message
from apps.core.clock import get_current_time
from apps.core.idempotency import find_repeated_row
from apps.core.models import get_or_raise
from apps.realtime.events import lock_studio


def create_learning(
    *,
    member: Member,
    question: str,
    answer: str,
    source_message_id: UUID | None = None,
    learning_id: UUID | None = None,
) -> Learning:
    """Save a pending learning. It is a correction when the source message is the assistant's."""
    with lock_studio(member.studio_id) as events:
        if repeated_learning := find_repeated_row(Learning, learning_id, created_by_id=member.id):
            return repeated_learning
        learning = Learning(
            id=learning_id or uuid4(),
            studio_id=member.studio_id,
            created_by=member,
            question=question,
            answer=answer,
        )
        if source_message_id:
            message = learning.source_message = Message.get_in_studio(member.studio_id, source_message_id)
            if message.sender_type == Message.SenderType.ASSISTANT:
                request = AssistantRequest.objects.filter(message=message).first()
                learning.original_answer = message.body
                learning.corrected_learning = request.learning if request else None
        learning.save(force_insert=True)
        events.add_resource_change("learnings", learning.id)
    return learning


def approve_learning(
    *,
    reviewer: Member,
    learning_id: UUID,
    question: str | None = None,
    answer: str | None = None,
    should_keep_corrected: bool = False,
) -> Learning:
    """Approve, with any edit. This supersedes the corrected learning and any with the same question."""
    with lock_studio(reviewer.studio_id) as events:
        learning = get_or_raise(query_learnings(reviewer.studio_id), learning_id)
        learning.question = question or learning.question
        learning.answer = answer or learning.answer
        is_superseded = Q(question__iexact=learning.question)
        if learning.status != Learning.Status.APPROVED and not should_keep_corrected:
            is_superseded |= Q(id=learning.corrected_learning_id)
        approved_learnings = query_learnings(reviewer.studio_id).filter(status=Learning.Status.APPROVED)
        for previous in approved_learnings.filter(is_superseded).exclude(id=learning.id):
            save_status(previous, Learning.Status.REJECTED, reviewer, superseded_by=learning)
        save_status(learning, Learning.Status.APPROVED, reviewer)
        events.add_resource_change("learnings")
    return learning


def reject_learning(*, reviewer: Member, learning_id: UUID) -> Learning:
    """Reject a pending learning or withdraw an approved one. What it superseded stays rejected."""
    with lock_studio(reviewer.studio_id) as events:
        learning = get_or_raise(query_learnings(reviewer.studio_id), learning_id)
        save_status(learning, Learning.Status.REJECTED, reviewer)
        events.add_resource_change("learnings")
    return learning


def reopen_learning(*, reviewer: Member, learning_id: UUID) -> Learning:
    """Undo a review: the learning is pending again, and an undone approval restores what it superseded."""
    with lock_studio(reviewer.studio_id) as events:
        learning = get_or_raise(query_learnings(reviewer.studio_id), learning_id)
        if learning.status == Learning.Status.APPROVED:
            for previous in query_learnings(reviewer.studio_id).filter(superseded_by=learning):
                save_status(previous, Learning.Status.APPROVED, reviewer)
        save_status(learning, Learning.Status.PENDING, reviewer=None)
        events.add_resource_change("learnings")
    return learning


def save_status(
    learning: Learning, status: str, reviewer: Member | None, superseded_by: Learning | None = None
) -> None:
    learning.status = status
    learning.status_changed_at = get_current_time()
    learning.reviewed_by = reviewer
    learning.superseded_by = superseded_by
    learning.save()
