import json
from datetime import timedelta
from itertools import product
from pathlib import Path
from typing import Any

from apps.contacts.services.intake import find_or_create_conversation
from apps.conversations.models import Conversation
from apps.conversations.services.triage import mark_read
from apps.conversations.services.versioning import save_conversation
from apps.core.clock import get_current_time
from apps.tags.models import Tag
from dev.seed.context import SeedContext

SAMPLES = json.loads(Path(__file__).with_name("conversations.json").read_text())
CONVERSATION_COUNT = 120


def seed_conversations(context: SeedContext) -> None:
    for name, color in SAMPLES["tags"].items():
        context.tags[name] = Tag.objects.create(studio=context.studio, name=name, color=color)
    all_names = [" ".join(parts) for parts in product(SAMPLES["firstNames"], SAMPLES["lastNames"])]
    names = context.random.sample(all_names, CONVERSATION_COUNT - len(SAMPLES["featured"]))
    samples = SAMPLES["featured"] + [
        generate_sample(context, name, index) for index, name in enumerate(names)
    ]
    for index, sample in enumerate(samples):
        phone = f"+447700900{100 + index}"
        context.conversations[sample["name"] or phone] = add_conversation(context, phone, sample)


def generate_sample(context: SeedContext, name: str, index: int) -> dict[str, Any]:
    random = context.random
    member_index = random.randrange(len(context.members))
    exchange = random.choice(SAMPLES["exchanges"])
    has_member_reply = any(sender == "member" for sender, _ in exchange)
    return {
        "name": name,
        "minutesAgo": 2200 + index * 90 + index**2 * 4 + random.randrange(80),
        "assignee": member_index if has_member_reply else None,
        "tags": random.sample(list(context.tags), random.choice([0, 0, 1, 1, 2])),
        "archived": index % 12 == 11,
        "messages": [[member_index if sender == "member" else sender, body] for sender, body in exchange],
    }


def add_conversation(context: SeedContext, phone: str, sample: dict[str, Any]) -> Conversation:
    conversation = find_or_create_conversation(
        context.events, phone=phone, profile_name=sample["name"], source="chat"
    )
    history = [
        ["contact", f"One more question, number {index + 1}"]
        for index in range(sample.get("historyCount", 0))
    ]
    entries = history + sample["messages"]
    inbound_sequences = [0]
    for index, (sender, body, *options) in enumerate(entries):
        message = context.add_message(
            conversation,
            context.members[sender] if isinstance(sender, int) else sender,
            body,
            minutes_ago=options[0] if options else sample["minutesAgo"] + 2 * (len(entries) - 1 - index),
            **(options[1] if len(options) > 1 else {}),
        )
        if sender == "contact":
            inbound_sequences.append(message.created_sequence)

    mark_read(conversation, inbound_sequences[-1 - sample.get("unreadCount", 0)])
    if sample.get("assignee") is not None:
        conversation.assignee = context.members[sample["assignee"]]
    if sample.get("isPaused"):
        conversation.assistant_paused_until = get_current_time() + timedelta(hours=1)
    conversation.tag_ids = [context.tags[name].id for name in sample["tags"]]
    conversation.pinned = sample.get("pinned", False)
    conversation.archived = sample.get("archived", False)
    conversation.attention_reason = sample.get("attention")
    save_conversation(context.events, conversation)
    return conversation
