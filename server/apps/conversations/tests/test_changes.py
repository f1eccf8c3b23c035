from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from apps.conversations import queries
from apps.conversations.models import Conversation
from apps.conversations.services import versioning
from apps.conversations.services.versioning import change_conversations, delete_conversation
from apps.conversations.tests.helpers import fetch_messages, patch_conversation, post_reply, post_status
from apps.realtime.events import get_committed_sequence, lock_studio
from testing.api import post_inbound_message
from testing.factories import create_conversation


def fetch_changes(api, after_sequence):
    return api.get("/conversations/changes", {"afterSequence": after_sequence})


def fetch_messages_after(api, conversation, message_id):
    return api.get(f"/conversations/{conversation.id}/messages", {"after": message_id})


def test_changes_hold_only_later_rows_of_any_filter(agent_api, studio, conversation):
    create_conversation(studio)
    sequence = get_committed_sequence(studio.id)
    archived = patch_conversation(agent_api, conversation, archived=True).json()

    changes = fetch_changes(agent_api, sequence).json()

    assert changes == {"results": [archived], "tombstones": [], "sequence": sequence + 1}


def test_changes_hold_the_tombstone_of_a_deleted_conversation(agent_api, studio, conversation):
    tombstone = {"id": str(conversation.id), "version": conversation.version + 1}
    with lock_studio(studio.id) as events:
        delete_conversation(events, conversation)

    changes = fetch_changes(agent_api, 0).json()

    assert (changes["results"], changes["tombstones"]) == ([], [tombstone])


def test_mass_update_announces_a_gap_that_changes_fills(
    agent_api, studio, conversation, published_frames, monkeypatch
):
    monkeypatch.setattr(versioning, "MAX_EVENT_COUNT", 0)
    with lock_studio(studio.id) as events:
        change_conversations(events, Conversation.for_studio(studio.id), pinned=True)

    [row] = fetch_changes(agent_api, conversation.version).json()["results"]

    assert row["pinned"]
    assert published_frames[-1] == {"type": "heartbeat", "sequence": row["version"]}


def test_sequence_ahead_of_the_counter_requires_a_reset(agent_api):
    response = fetch_changes(agent_api, 1)

    assert (response.status_code, response.json()["code"]) == (410, "reset_required")


def test_changes_past_the_limit_require_a_reset(agent_api, studio, conversation, monkeypatch):
    monkeypatch.setattr(queries, "MAX_CHANGED_CONVERSATIONS", 1)
    create_conversation(studio)

    assert fetch_changes(agent_api, conversation.version).status_code == 200
    assert fetch_changes(agent_api, 0).status_code == 410


def test_after_returns_the_message_with_all_later_and_changed_ones(agent_api, studio, conversation):
    changed_id = post_reply(agent_api, conversation, "changed").json()["id"]
    anchor_id = post_reply(agent_api, conversation, "anchor").json()["id"]
    post_status(studio, changed_id, "read")
    post_inbound_message(
        studio, conversation.contact.phone, "late", sentAt=timezone.now() - timedelta(days=1)
    )

    results = fetch_messages_after(agent_api, conversation, anchor_id).json()["results"]

    assert [message["body"] for message in results] == ["anchor", "changed", "late"]


def test_after_an_unknown_or_foreign_message_requires_a_reset(agent_api, studio, conversation):
    [foreign_message] = fetch_messages(agent_api, create_conversation(studio))

    for message_id in (uuid4(), foreign_message["id"]):
        assert fetch_messages_after(agent_api, conversation, message_id).status_code == 410


def test_after_past_the_limit_requires_a_reset(agent_api, conversation, monkeypatch):
    monkeypatch.setattr(queries, "MAX_CHANGED_MESSAGES", 2)
    first_id, second_id, _ = (post_reply(agent_api, conversation).json()["id"] for _ in range(3))

    assert fetch_messages_after(agent_api, conversation, second_id).status_code == 200
    assert fetch_messages_after(agent_api, conversation, first_id).status_code == 410
