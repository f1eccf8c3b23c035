from dataclasses import dataclass, field
from datetime import timedelta
from random import Random
from typing import Any
from uuid import uuid4

from apps.accounts.models import Member, Studio
from apps.conversations.models import Conversation, Message
from apps.conversations.services.receiving import record_inbound_message
from apps.conversations.services.versioning import insert_message
from apps.core.clock import get_current_time, truncate_to_milliseconds
from apps.realtime.events import StudioEvents
from apps.tags.models import Tag


@dataclass
class SeedContext:
    """What the seed modules share while one studio is filled, under its lock."""

    events: StudioEvents
    studio: Studio
    members: list[Member]
    is_busy: bool
    tags: dict[str, Tag] = field(default_factory=dict)
    # Keyed by contact name, or by phone for a contact without one.
    conversations: dict[str, Conversation] = field(default_factory=dict)
    random: Random = field(default_factory=lambda: Random(7))

    def add_message(
        self,
        conversation: Conversation,
        sender: Member | str,
        body: str,
        *,
        minutes_ago: float,
        **fields: Any,
    ) -> Message:
        """Insert a past message from a member, "contact", "assistant" or "automation". Nothing is sent."""
        created_at = truncate_to_milliseconds(get_current_time() - timedelta(minutes=minutes_ago))
        fields = {"kind": Message.Kind.TEXT, "body": body, "external_id": str(uuid4()), **fields}
        if sender == Message.SenderType.CONTACT:
            return record_inbound_message(self.events, conversation, sent_at=created_at, **fields)
        if isinstance(sender, Member):
            fields |= {"sender_type": Message.SenderType.MEMBER, "sender_member": sender}
            conversation.last_member_message_at = max(
                conversation.last_member_message_at or created_at, created_at
            )
        fields = {"sender_type": sender, "status": Message.Status.READ, **fields}
        message = Message(conversation=conversation, created_at=created_at, **fields)
        insert_message(self.events, message)
        return message
