from datetime import timedelta
from uuid import uuid4

import pytest

from apps.conversations.models import Conversation, Message
from apps.conversations.services.sending import send_message
from apps.conversations.tests.helpers import fetch_conversation, fetch_messages, post_reply, post_status
from apps.message_templates.models import MessageTemplate
from apps.realtime.events import lock_studio
from testing.factories import create_conversation


def test_reply_is_trimmed_and_attributed_to_its_member(agent_api, agent, conversation):
    message = post_reply(agent_api, conversation, " Olá 👋\n").json()

    assert (message["body"], message["senderMemberId"], message["status"]) == (
        "Olá 👋",
        str(agent.id),
        "queued",
    )


def test_repeated_id_returns_the_same_message_after_the_window_closes(agent_api, conversation, time_machine):
    message_id = uuid4()
    message = post_reply(agent_api, conversation, id=message_id).json()
    time_machine.move_to(conversation.last_inbound_at + timedelta(hours=25))

    assert post_reply(agent_api, conversation, id=message_id).json() == message
    assert Message.objects.filter(sender_type="member").count() == 1


def test_id_of_an_inbound_or_foreign_message_is_refused(agent_api, studio, conversation):
    [inbound_message] = fetch_messages(agent_api, conversation)
    foreign_message = post_reply(agent_api, create_conversation(studio)).json()

    for message in (inbound_message, foreign_message):
        assert post_reply(agent_api, conversation, id=message["id"]).status_code == 404


def test_text_is_limited_to_4096_characters(agent_api, conversation):
    error = post_reply(agent_api, conversation, "a" * 4097).json()

    assert error["code"] == "body_too_long"
    assert "4096" in error["message"]
    assert post_reply(agent_api, conversation, "🙂" * 4096).status_code == 201


def test_invalid_message_is_refused(agent_api, conversation):
    invalid_values = [
        {"body": " \n"},
        {"body": "a\x00"},
        {"kind": "image"},
        {"kind": "template"},
        {"kind": "payment_link"},
        {"mediaId": uuid4()},
    ]

    assert {post_reply(agent_api, conversation, **values).status_code for values in invalid_values} == {400}


def test_window_closes_24_hours_after_the_last_inbound_message(agent_api, conversation, time_machine):
    time_machine.move_to(conversation.last_inbound_at + timedelta(hours=24, seconds=-1), tick=False)
    assert post_reply(agent_api, conversation).status_code == 201

    time_machine.shift(timedelta(seconds=1))
    response = post_reply(agent_api, conversation)

    assert (response.status_code, response.json()["code"]) == (409, "window_closed")


@pytest.mark.parametrize("has_written", [True, False])
def test_template_is_sent_in_a_closed_window_and_does_not_reopen_it(agent_api, studio, has_written):
    conversation = create_conversation(studio, age=timedelta(hours=25))
    if not has_written:
        Conversation.objects.update(last_inbound_at=None)
    template = MessageTemplate.objects.create(
        studio=studio, name="hello", language="en", body_text="Hello again", status="approved"
    )

    assert post_reply(agent_api, conversation, "", kind="template", templateId=template.id).status_code == 201
    assert post_reply(agent_api, conversation).json()["code"] == "window_closed"


def test_reply_of_a_member_clears_needs_attention(agent_api, conversation):
    Conversation.objects.update(attention_reason="assistant_escalated")

    post_reply(agent_api, conversation)

    row = fetch_conversation(agent_api, conversation)
    assert (row["needsAttention"], row["handledByAssistantOnly"]) == (False, False)


def test_reply_of_the_assistant_keeps_unread_and_needs_attention(agent_api, studio, conversation):
    conversation.attention_reason = "payment_failed"
    with lock_studio(studio.id) as events:
        send_message(events, conversation, sender=None, body="We open at 9:00")

    row = fetch_conversation(agent_api, conversation)
    assert (row["unreadCount"], row["needsAttention"], row["handledByAssistantOnly"]) == (1, True, True)


def test_retry_in_a_closed_window_is_refused(agent_api, studio, conversation, time_machine):
    message_id = post_reply(agent_api, conversation).json()["id"]
    post_status(studio, message_id, "failed")
    time_machine.move_to(conversation.last_inbound_at + timedelta(hours=25))

    assert agent_api.post(f"/messages/{message_id}/retry").json()["code"] == "window_closed"


def test_retry_of_a_message_that_has_not_failed_changes_nothing(agent_api, conversation):
    message = post_reply(agent_api, conversation).json()

    assert agent_api.post(f"/messages/{message['id']}/retry").json() == message


def test_another_studio_cannot_send_or_retry(agent_api, other_studio_api, conversation):
    message_id = post_reply(agent_api, conversation).json()["id"]

    assert post_reply(other_studio_api, conversation).status_code == 404
    assert other_studio_api.post(f"/messages/{message_id}/retry").status_code == 404
