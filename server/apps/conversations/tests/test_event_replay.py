"""For each write, the old state plus the write's events equals a fresh fetch."""

from datetime import timedelta
from types import SimpleNamespace

import pytest
from django.utils import timezone

from apps.conversations.tests.helpers import fetch_pages, patch_conversation, post_reply, post_status
from apps.tags.models import Tag
from testing.api import post_inbound_message, post_webhook
from testing.factories import create_conversation

MESSAGE_EVENT_TYPES = {"message.created", "message.status", "assistant.message"}

WRITES = {
    "inbound message": lambda setup: post_inbound_message(setup.studio, setup.phone),
    "first message of an unknown number": lambda setup: post_inbound_message(setup.studio),
    "late message with a new profile name": lambda setup: post_inbound_message(
        setup.studio, setup.phone, profileName="May", sentAt=timezone.now() - timedelta(days=1)
    ),
    "automated message": lambda setup: post_webhook(
        setup.studio,
        "message.automated",
        externalId="1",
        recipientPhone=setup.phone,
        body="Hi",
        sentAt=timezone.now(),
    ),
    "reply": lambda setup: post_reply(setup.api, setup.conversation),
    "delivery": lambda setup: setup.task_queue.run_queued(),
    "status of the last message": lambda setup: post_status(setup.studio, setup.last_id, "read"),
    "retry of an earlier message": lambda setup: setup.api.post(f"/messages/{setup.failed_id}/retry"),
    "read": lambda setup: patch_conversation(setup.api, setup.conversation, readVersion=1000),
    "assign and tag": lambda setup: patch_conversation(
        setup.api, setup.conversation, assigneeId=setup.agent.id, addTagIds=[setup.tag.id]
    ),
    "bulk pin and archive": lambda setup: setup.api.post(
        "/conversations/bulk",
        {"ids": [setup.conversation.id, setup.other.id], "pinned": True, "archived": True},
    ),
    "assistant pause": lambda setup: setup.api.post(
        f"/conversations/{setup.conversation.id}/pause", {"hours": 1}
    ),
    "payment link": lambda setup: setup.api.post(
        "/payments/links",
        {"contactId": setup.conversation.contact_id, "amountMinor": 2500, "description": "Trial"},
    ),
    "contact rename": lambda setup: setup.api.patch(
        f"/contacts/{setup.conversation.contact_id}", {"name": "Maya L."}
    ),
    "contact deletion": lambda setup: setup.api.delete(f"/contacts/{setup.conversation.contact_id}"),
}


def fetch_state(api):
    rows = [*fetch_pages(api, "/conversations"), *fetch_pages(api, "/conversations", archived="true")]
    messages = [
        message for row in rows for message in fetch_pages(api, f"/conversations/{row['id']}/messages")
    ]
    return {
        "sequence": api.get("/me").json()["sequence"],
        "conversations": {row["id"]: row for row in rows},
        "messages": {message["id"]: message for message in messages},
    }


def apply_frame(state, frame):
    assert frame["sequence"] == state["sequence"] + 1
    state["sequence"] = frame["sequence"]
    data = frame["data"]
    if frame["type"] != "resource.changed":
        assert data["version"] == frame["sequence"]
    if frame["type"] in MESSAGE_EVENT_TYPES:
        state["messages"][data["id"]] = data
    elif frame["type"] == "conversation.updated":
        state["conversations"][data["id"]] = data
    elif frame["type"] == "conversation.deleted":
        del state["conversations"][data["id"]]
        messages = state["messages"].values()
        state["messages"] = {row["id"]: row for row in messages if row["conversationId"] != data["id"]}


@pytest.fixture
def setup(admin_api, agent, studio, conversation, task_queue):
    failed_id, last_id = (post_reply(admin_api, conversation).json()["id"] for _ in range(2))
    post_status(studio, failed_id, "failed")
    return SimpleNamespace(
        api=admin_api,
        agent=agent,
        studio=studio,
        conversation=conversation,
        phone=conversation.contact.phone,
        other=create_conversation(studio),
        tag=Tag.objects.create(studio=studio, name="Trial"),
        failed_id=failed_id,
        last_id=last_id,
        task_queue=task_queue,
    )


@pytest.mark.parametrize("write_name", WRITES)
def test_old_state_plus_events_equals_a_fresh_fetch(setup, published_frames, write_name):
    state = fetch_state(setup.api)
    published_frames.clear()

    WRITES[write_name](setup)

    assert published_frames
    for frame in published_frames:
        apply_frame(state, frame)
    assert state == fetch_state(setup.api)
