from typing import TypedDict
from uuid import UUID

from apps.accounts.queries import query_team
from apps.conversations.models import Conversation, Message
from apps.conversations.queries import query_conversations
from apps.conversations.services.versioning import save_conversation, save_conversations
from apps.core.errors import NotFoundError
from apps.core.models import get_or_raise
from apps.realtime.events import StudioEvents, lock_studio
from apps.tags.models import Tag

TRIAGE_FIELDS = ("assignee_id", "pinned", "archived", "tag_ids", "unread_count", "attention_reason")
# In ascending priority. A payment clears its own reason, so that one must never hide a waiting customer.
ATTENTION_ORDER: list[str | None] = [
    None,
    Conversation.AttentionReason.PAYMENT_FAILED,
    Conversation.AttentionReason.ASSISTANT_PAUSED,
    Conversation.AttentionReason.ASSISTANT_ESCALATED,
]


class ConversationChanges(TypedDict, total=False):
    assignee_id: UUID | None
    pinned: bool
    archived: bool
    add_tag_ids: list[UUID]
    remove_tag_ids: list[UUID]
    read_version: int
    mark_unread: bool
    mark_handled: bool


def update_conversations(
    *, studio_id: UUID, conversation_ids: list[UUID], changes: ConversationChanges
) -> list[Conversation]:
    """Apply `changes` to all the conversations, or to none if an id is unknown."""
    with lock_studio(studio_id) as events:
        verify_references(studio_id, changes)
        conversations = list(query_conversations(studio_id).filter(id__in=conversation_ids))
        if unknown_ids := set(conversation_ids) - {conversation.id for conversation in conversations}:
            raise NotFoundError(f"Conversation with id={min(unknown_ids)} does not exist.")
        changed = [conversation for conversation in conversations if apply_changes(conversation, changes)]
        save_conversations(events, changed, fields=[*TRIAGE_FIELDS, "read_sequence"])
    return conversations


def verify_references(studio_id: UUID, changes: ConversationChanges) -> None:
    if assignee_id := changes.get("assignee_id"):
        get_or_raise(query_team(studio_id), assignee_id)
    if tag_ids := set(changes.get("add_tag_ids", [])):
        known_ids = Tag.for_studio(studio_id).filter(id__in=tag_ids).values_list("id", flat=True)
        if unknown_ids := tag_ids - set(known_ids):
            raise NotFoundError(f"Tag with id={min(unknown_ids)} does not exist.")


def apply_changes(conversation: Conversation, changes: ConversationChanges) -> bool:
    """Apply `changes` in memory, and return whether they had an effect."""
    previous_values = [getattr(conversation, name) for name in TRIAGE_FIELDS]

    conversation.assignee_id = changes.get("assignee_id", conversation.assignee_id)
    conversation.pinned = changes.get("pinned", conversation.pinned)
    conversation.archived = changes.get("archived", conversation.archived)
    tag_ids = dict.fromkeys([*conversation.tag_ids, *changes.get("add_tag_ids", [])])
    conversation.tag_ids = [tag_id for tag_id in tag_ids if tag_id not in changes.get("remove_tag_ids", [])]
    if "read_version" in changes:
        mark_read(conversation, changes["read_version"])
    if changes.get("mark_unread"):
        conversation.unread_count = max(conversation.unread_count, 1)
    if changes.get("mark_handled"):
        conversation.attention_reason = None

    return previous_values != [getattr(conversation, name) for name in TRIAGE_FIELDS]


def mark_read(conversation: Conversation, read_version: int) -> None:
    conversation.read_sequence = max(conversation.read_sequence, min(read_version, conversation.version))
    if conversation.read_sequence == conversation.version:
        conversation.unread_count = 0
        return
    conversation.unread_count = conversation.messages.filter(
        sender_type=Message.SenderType.CONTACT,
        # Implied by the next condition, but this one has an index.
        version__gt=conversation.read_sequence,
        created_sequence__gt=conversation.read_sequence,
    ).count()


def apply_attention_reason(conversation: Conversation, reason: str) -> bool:
    """Put the conversation in Needs attention, in memory, and return whether that had an effect."""
    previous_values = (conversation.attention_reason, conversation.archived)
    conversation.attention_reason = max(conversation.attention_reason, reason, key=ATTENTION_ORDER.index)
    # Needs attention lists no archived conversation.
    conversation.archived = False
    return previous_values != (conversation.attention_reason, conversation.archived)


def flag_conversation(events: StudioEvents, conversation: Conversation, *, reason: str) -> None:
    if apply_attention_reason(conversation, reason):
        save_conversation(events, conversation)
