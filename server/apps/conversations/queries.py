from typing import Any
from uuid import UUID

from django.db.models import F, Q, QuerySet

from apps.accounts.models import Member
from apps.conversations.models import CONVERSATION_SORT_FIELDS, Conversation, ConversationTombstone, Message
from apps.core.errors import ResetRequiredError
from apps.core.models import get_or_raise
from apps.realtime.events import get_committed_sequence

FILTER_NAMES = ["all", "mine", "unassigned", "needs_attention"]
MAX_COUNT = 100
MAX_CHANGED_CONVERSATIONS = 300
MAX_CHANGED_MESSAGES = 200
ROW_FIELDS = [
    *CONVERSATION_SORT_FIELDS,
    "version",
    "contact_id",
    "contact_name",
    "contact_phone",
    "assignee_id",
    "tag_ids",
    "archived",
    "attention_reason",
    "unread_count",
    "last_message",
    "last_inbound_at",
    "last_member_message_at",
    "assistant_paused_until",
]
# Resolved once, not per request. It spans all studios, so use it only through filter_conversations.
CONVERSATION_ROWS = Conversation.objects.annotate(  # type: ignore[no-redef]
    contact_name=F("contact__name"), contact_phone=F("contact__phone")
).values_list(*ROW_FIELDS, named=True)


def query_conversations(studio_id: UUID) -> QuerySet[Conversation]:
    return Conversation.for_studio(studio_id).select_related("contact")


def query_messages(studio_id: UUID) -> QuerySet[Message]:
    return Message.for_studio(studio_id).select_related("media", "payment")


def get_conversation(studio_id: UUID, conversation_id: UUID) -> Conversation:
    return get_or_raise(query_conversations(studio_id), conversation_id)


def get_message(studio_id: UUID, message_id: UUID) -> Message:
    return get_or_raise(query_messages(studio_id).select_related("conversation__contact"), message_id)


def build_filter_condition(filter_name: str, member: Member) -> Q:
    return {
        "all": Q(),
        "mine": Q(assignee_id=member.id),
        "unassigned": Q(assignee__isnull=True),
        "needs_attention": Q(attention_reason__isnull=False),
    }[filter_name]


def filter_conversations(
    *, member: Member, filter_name: str, archived: bool, tag_id: UUID | None
) -> QuerySet[Any]:
    """Return named tuples for ConversationSerializer: building models would double the cost of a page."""
    condition = build_filter_condition(filter_name, member)
    if tag_id:
        condition &= Q(tag_ids__contains=[tag_id])
    return CONVERSATION_ROWS.filter(condition, studio_id=member.studio_id, archived=archived)


def count_conversations(member: Member) -> dict[str, int]:
    """Count each filter and the unread conversations, up to MAX_COUNT, so the cost has a bound."""
    conditions = {name: build_filter_condition(name, member) for name in FILTER_NAMES}
    conditions["unread"] = Q(unread_count__gt=0)
    # Without the ordering, PostgreSQL may answer a LIMIT with a table scan that finds no match.
    conversations = (
        Conversation.for_studio(member.studio_id).filter(archived=False).order_by(*CONVERSATION_SORT_FIELDS)
    )
    return {
        name: conversations.filter(condition).values("id")[:MAX_COUNT].count()
        for name, condition in conditions.items()
    }


def list_conversation_changes(*, studio_id: UUID, after_sequence: int) -> dict[str, Any]:
    # The sequence is read first: the rows are then at least as new as the sequence that they are sent with.
    sequence = get_committed_sequence(studio_id)
    if after_sequence > sequence:
        raise ResetRequiredError(f"afterSequence={after_sequence} is ahead of sequence={sequence}.")
    row_limit = MAX_CHANGED_CONVERSATIONS + 1
    changed = Q(version__gt=after_sequence)
    results = list(query_conversations(studio_id).filter(changed).order_by("version")[:row_limit])
    tombstones = list(ConversationTombstone.for_studio(studio_id).filter(changed)[:row_limit])
    if len(results) + len(tombstones) > MAX_CHANGED_CONVERSATIONS:
        raise ResetRequiredError(f"More than {MAX_CHANGED_CONVERSATIONS} conversations changed.")
    return {"results": results, "tombstones": tombstones, "sequence": sequence}


def list_message_changes(*, conversation: Conversation, after_message_id: UUID) -> list[Message]:
    """Return the message `after_message_id` and every message created or changed since its creation."""
    messages = query_messages(conversation.studio_id).filter(conversation=conversation)
    start_sequence = messages.filter(id=after_message_id).values("created_sequence")
    changed = list(
        messages.filter(version__gte=start_sequence).order_by("version")[: MAX_CHANGED_MESSAGES + 1]
    )
    if not changed:
        raise ResetRequiredError(f"after={after_message_id} is not a message of this conversation.")
    if len(changed) > MAX_CHANGED_MESSAGES:
        raise ResetRequiredError(f"More than {MAX_CHANGED_MESSAGES} messages changed.")
    return changed
