from datetime import timedelta

import pytest
from django.utils import timezone

from apps.conversations import queries
from apps.conversations.models import Conversation
from apps.conversations.tests.helpers import fetch_conversation, fetch_pages, patch_conversation
from apps.tags.models import Tag
from testing.api import post_inbound_message
from testing.factories import create_conversation


def fetch_ids(api, **query):
    return [row["id"] for row in fetch_pages(api, "/conversations", **query)]


def create_conversation_ids(studio, count):
    return [str(create_conversation(studio, age=timedelta(minutes=index)).id) for index in range(count)]


@pytest.fixture
def triaged_studio(studio, agent, admin, agent_api):
    """One conversation in each state, named after it. Returns the tag."""
    tag = Tag.objects.create(studio=studio, name="Trial")
    changes_by_name = {
        "mine": {"assigneeId": agent.id, "readVersion": 1000},
        "tagged": {"assigneeId": admin.id, "addTagIds": [tag.id]},
        "flagged": {},
        "archived": {"assigneeId": agent.id, "addTagIds": [tag.id], "archived": True},
    }
    for name, changes in changes_by_name.items():
        patch_conversation(agent_api, create_conversation(studio, name=name), **changes)
    Conversation.objects.filter(contact__name="flagged").update(attention_reason="assistant_escalated")
    return tag


def test_pages_list_pinned_rows_first_then_the_most_recent(agent_api, studio):
    ids = create_conversation_ids(studio, 7)
    agent_api.post("/conversations/bulk", {"ids": ids[4:], "pinned": True})

    assert fetch_ids(agent_api, limit=2) == ids[4:] + ids[:4]


def test_rows_with_one_timestamp_are_each_listed_once(agent_api, studio):
    ids = create_conversation_ids(studio, 5)
    Conversation.objects.update(last_message_at=timezone.now())

    assert fetch_ids(agent_api, limit=2) == sorted(ids, reverse=True)


def test_new_row_does_not_shift_the_next_page(agent_api, studio):
    ids = create_conversation_ids(studio, 4)
    cursor = agent_api.get("/conversations", {"limit": 2}).json()["nextCursor"]
    create_conversation(studio)

    page = agent_api.get("/conversations", {"limit": 2, "cursor": cursor}).json()

    assert ([row["id"] for row in page["results"]], page["nextCursor"]) == (ids[2:], None)


def test_row_of_a_page_equals_the_conversation(agent_api, conversation):
    assert fetch_pages(agent_api, "/conversations") == [fetch_conversation(agent_api, conversation)]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({}, {"mine", "tagged", "flagged"}),
        ({"filter": "mine"}, {"mine"}),
        ({"filter": "unassigned"}, {"flagged"}),
        ({"filter": "needs_attention"}, {"flagged"}),
        ({"archived": "true"}, {"archived"}),
        ({"filter": "", "tagId": "", "archived": ""}, {"mine", "tagged", "flagged"}),
    ],
)
def test_filter_lists_its_conversations(agent_api, triaged_studio, query, expected_names):
    rows = fetch_pages(agent_api, "/conversations", **query)

    assert {row["contactName"] for row in rows} == expected_names


def test_tag_filter_leaves_out_archived_conversations(agent_api, triaged_studio):
    rows = fetch_pages(agent_api, "/conversations", tagId=triaged_studio.id)

    assert [row["contactName"] for row in rows] == ["tagged"]


def test_counts_match_the_filters(agent_api, triaged_studio):
    counts = agent_api.get("/conversations/counts").json()

    assert counts == {"all": 3, "mine": 1, "unassigned": 1, "needsAttention": 1, "unread": 2}


def test_counts_stop_at_the_cap(agent_api, triaged_studio, monkeypatch):
    monkeypatch.setattr(queries, "MAX_COUNT", 2)

    assert agent_api.get("/conversations/counts").json()["all"] == 2


def test_invalid_query_is_refused(agent_api):
    queries = [
        {"limit": 101},
        {"limit": 0},
        {"filter": "x"},
        {"tagId": "1"},
        {"cursor": "é:\x00"},
        {"cursor": "é"},
    ]

    assert {agent_api.get("/conversations", query).status_code for query in queries} == {400}


def test_cursor_of_another_endpoint_is_refused(agent_api, studio, conversation):
    create_conversation(studio)
    cursor = agent_api.get("/conversations", {"limit": 1}).json()["nextCursor"]

    response = agent_api.get(f"/conversations/{conversation.id}/messages", {"cursor": cursor})

    assert response.json()["code"] == "invalid_cursor"


def test_messages_page_by_sent_time_then_by_arrival(agent_api, studio):
    conversation = create_conversation(studio, body="first", age=timedelta(hours=2))
    now = timezone.now()
    for body, sent_at in [("third", now), ("fourth", now), ("second", now - timedelta(hours=1))]:
        post_inbound_message(studio, conversation.contact.phone, body, sentAt=sent_at)

    messages = fetch_pages(agent_api, f"/conversations/{conversation.id}/messages", limit=1)

    assert [message["body"] for message in messages] == ["fourth", "third", "second", "first"]


def test_another_studio_reads_nothing(other_studio_api, conversation):
    assert fetch_ids(other_studio_api) == []
    assert other_studio_api.get("/conversations/counts").json()["all"] == 0
    assert other_studio_api.get(f"/conversations/{conversation.id}").status_code == 404
    assert other_studio_api.get(f"/conversations/{conversation.id}/messages").status_code == 404
