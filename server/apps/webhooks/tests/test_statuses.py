from itertools import permutations
from uuid import uuid4

import pytest

from apps.conversations.models import Message
from apps.conversations.tests.helpers import fetch_messages, post_reply, post_status
from testing.factories import create_test_studio


@pytest.mark.parametrize(
    ("statuses", "expected_status"),
    [
        (["sent", "delivered", "read"], "read"),
        (["failed", "delivered"], "delivered"),
        (["failed", "read"], "read"),
        (["sent", "failed"], "failed"),
        (["queued", "failed"], "failed"),
    ],
)
def test_statuses_give_one_result_in_any_order(agent_api, studio, conversation, statuses, expected_status):
    for ordered_statuses in permutations(statuses):
        message_id = post_reply(agent_api, conversation).json()["id"]
        for status in ordered_statuses:
            post_status(studio, message_id, status, externalId=message_id, errorCode="undeliverable")

        message = Message.objects.get(id=message_id)
        assert message.status == expected_status
        assert (message.error_code is not None) == (expected_status == "failed")


def test_failure_shows_the_text_of_the_provider(agent_api, studio, conversation):
    message_id = post_reply(agent_api, conversation).json()["id"]

    post_status(studio, message_id, "failed", errorCode=131026, errorText="Not on this channel")

    message = fetch_messages(agent_api, conversation)[0]
    assert (message["errorCode"], message["errorText"]) == ("131026", "Not on this channel")


def test_status_of_an_unknown_inbound_or_foreign_message_is_ignored(agent_api, studio, conversation):
    post_reply(agent_api, conversation)
    reply, inbound_message = fetch_messages(agent_api, conversation)

    responses = [
        post_status(studio, uuid4(), "read"),
        post_status(studio, inbound_message["id"], "read"),
        post_status(create_test_studio(), reply["id"], "read"),
    ]

    assert {response.status_code for response in responses} == {204}
    assert fetch_messages(agent_api, conversation) == [reply, inbound_message]
