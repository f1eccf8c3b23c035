"""Counts include the authentication query, and BEGIN and COMMIT. None may grow with the rows."""

import pytest

from apps.conversations.tests.helpers import patch_conversation, post_reply, post_status
from testing.api import post_inbound_message
from testing.factories import create_conversation


@pytest.fixture
def conversation_ids(studio, conversation):
    return [conversation.id, *(create_conversation(studio).id for _ in range(3))]


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/conversations", 2),
        ("/conversations/counts", 6),
        ("/conversations/changes?afterSequence=0", 4),
        ("/conversations/{conversation_id}", 2),
        ("/conversations/{conversation_id}/messages", 3),
        ("/conversations/{conversation_id}/messages?after={message_id}", 3),
    ],
)
def test_read_has_a_fixed_query_count(
    agent_api, conversation, conversation_ids, django_assert_num_queries, path, expected_count
):
    message_id, _ = (post_reply(agent_api, conversation).json()["id"] for _ in range(2))

    with django_assert_num_queries(expected_count):
        agent_api.get(path.format(conversation_id=conversation.id, message_id=message_id))


def test_update_has_a_fixed_query_count(agent_api, conversation, django_assert_num_queries):
    with django_assert_num_queries(7):
        patch_conversation(agent_api, conversation, readVersion=conversation.version)


def test_bulk_update_has_a_fixed_query_count(agent_api, agent, conversation_ids, django_assert_num_queries):
    changes = {"ids": conversation_ids, "assigneeId": agent.id, "readVersion": 1000}

    with django_assert_num_queries(8):
        agent_api.post("/conversations/bulk", changes)


def test_send_has_a_fixed_query_count(agent_api, conversation, django_assert_num_queries):
    with django_assert_num_queries(8):
        post_reply(agent_api, conversation)


def test_inbound_message_has_a_fixed_query_count(studio, conversation, django_assert_num_queries):
    with django_assert_num_queries(11):
        post_inbound_message(studio, conversation.contact.phone)


def test_status_has_a_fixed_query_count(agent_api, studio, conversation, django_assert_num_queries):
    message_id = post_reply(agent_api, conversation).json()["id"]

    with django_assert_num_queries(7):
        post_status(studio, message_id, "delivered")
