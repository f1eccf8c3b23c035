from datetime import timedelta
from functools import partial
from unittest.mock import Mock

import pytest
import time_machine
from django.utils import timezone

from apps.assistant.models import AssistantRequest
from apps.assistant.services import replying
from apps.assistant.tasks import process_assistant_request, recover_assistant_requests
from apps.assistant.tests.factories import (
    PARKING_ANSWER,
    create_class,
    create_learning,
    list_assistant_bodies,
)
from apps.conversations.models import Conversation
from apps.payments.models import Payment
from testing.api import post_inbound_message
from testing.concurrency import run_concurrently
from testing.factories import create_test_studio

PARKING_TEXT = "Where can I park?"


@pytest.fixture(autouse=True)
def knowledge(studio):
    create_learning(studio)
    create_class(studio)


@pytest.fixture
def receive_messages(studio, task_queue):
    def receive(*bodies, **overrides):
        for body in bodies:
            post_inbound_message(studio, body=body, **overrides)
        task_queue.run_until_empty()

    return receive


@pytest.fixture
def interrupt_composing(monkeypatch):
    """Run an action once, between composing a reply and sending it."""

    def interrupt(action):
        compose_reply = replying.compose_reply

        def compose_then_act(prompt):
            monkeypatch.setattr(replying, "compose_reply", compose_reply)
            decision = compose_reply(prompt)
            action()
            return decision

        monkeypatch.setattr(replying, "compose_reply", compose_then_act)

    return interrupt


def get_attention_reason():
    return Conversation.objects.get().attention_reason


def build_path(action):
    return f"/conversations/{Conversation.objects.get().id}/{action}"


def test_known_question_is_answered_and_stays_unread(receive_messages, gateway):
    receive_messages(PARKING_TEXT)

    assert [body["body"] for body in gateway.get_bodies("/messages")] == [PARKING_ANSWER]
    assert Conversation.objects.values_list("unread_count", "attention_reason").get() == (1, None)


def test_reply_is_scheduled_2_seconds_after_the_message(studio, task_queue):
    post_inbound_message(studio, body=PARKING_TEXT)

    assert [queued.countdown for queued in task_queue if queued.task == process_assistant_request] == [2]


@pytest.mark.parametrize(
    ("body", "overrides", "expected_reason"),
    [
        ("Is it safe after knee surgery?", {}, "unknown_answer"),
        ("Can I talk to a real person about parking?", {}, "person_requested"),
        ("", {"kind": "location"}, "unreadable_message"),
    ],
)
def test_unanswerable_message_is_escalated(receive_messages, agent_api, body, overrides, expected_reason):
    receive_messages(body, **overrides)

    assert list_assistant_bodies() == []
    assert get_attention_reason() == "assistant_escalated"
    assert agent_api.get(build_path("assistant-activity")).data["request"]["reason"] == expected_reason


@pytest.mark.parametrize(("body", "kind"), [("Great, thanks!", "text"), ("👍", "text"), ("", "sticker")])
def test_closing_message_gets_no_reply_and_no_flag(receive_messages, body, kind):
    receive_messages(body, kind=kind)

    assert (list_assistant_bodies(), get_attention_reason()) == ([], None)


def test_fragments_get_one_answer(receive_messages):
    receive_messages("hi", "is there", "parking?")

    assert list_assistant_bodies() == [PARKING_ANSWER]


def test_repeated_external_id_gets_one_answer(receive_messages):
    receive_messages(PARKING_TEXT, externalId="repeated")
    receive_messages(PARKING_TEXT, externalId="repeated")

    assert list_assistant_bodies() == [PARKING_ANSWER]


def test_concurrent_copies_of_a_task_send_one_answer(studio):
    post_inbound_message(studio, body=PARKING_TEXT)
    request = AssistantRequest.objects.get()

    run_concurrently([partial(process_assistant_request, str(request.id), request.last_sequence)] * 4)

    assert list_assistant_bodies() == [PARKING_ANSWER]


def test_message_during_composing_replaces_the_answer(studio, receive_messages, interrupt_composing):
    interrupt_composing(lambda: post_inbound_message(studio, body="I mean for a motorbike"))

    receive_messages(PARKING_TEXT)

    assert (list_assistant_bodies(), get_attention_reason()) == ([], "assistant_escalated")


@pytest.mark.parametrize(
    ("action", "body", "expected_reason"),
    [("pause", {"hours": 1}, "assistant_paused"), ("messages", {"kind": "text", "body": "Yes"}, None)],
)
def test_member_action_during_composing_discards_the_answer(
    receive_messages, interrupt_composing, agent_api, action, body, expected_reason
):
    interrupt_composing(lambda: agent_api.post(build_path(action), body))

    receive_messages(PARKING_TEXT)

    assert (list_assistant_bodies(), get_attention_reason()) == ([], expected_reason)


def test_switching_off_during_composing_discards_the_link(receive_messages, interrupt_composing, admin_api):
    interrupt_composing(lambda: admin_api.put("/assistant/settings", {"enabled": False}))

    receive_messages("I'd like to book the trial")

    assert (list_assistant_bodies(), get_attention_reason()) == ([], "assistant_paused")
    assert not Payment.objects.exists()


def test_window_that_closes_during_composing_discards_the_answer(receive_messages, interrupt_composing):
    interrupt_composing(
        lambda: Conversation.objects.update(last_inbound_at=timezone.now() - timedelta(days=1))
    )

    receive_messages(PARKING_TEXT)

    assert AssistantRequest.objects.values_list("reason", "message").get() == ("window_closed", None)


def test_message_received_while_paused_is_not_answered_after_resuming(receive_messages, agent_api):
    receive_messages("Thanks")
    agent_api.post(build_path("pause"), {"hours": None})
    receive_messages(PARKING_TEXT)

    agent_api.post(build_path("resume"))
    receive_messages("Thanks")

    assert (list_assistant_bodies(), get_attention_reason()) == ([], "assistant_paused")


def test_auto_responder_is_escalated_after_10_replies(receive_messages):
    for _ in range(11):
        receive_messages("Hello")

    assert (len(list_assistant_bodies()), get_attention_reason()) == (10, "assistant_escalated")


def test_booking_sends_a_catalogue_priced_link_attributed_to_the_assistant(receive_messages):
    receive_messages("I'd like to book the trial class")

    assert Payment.objects.values_list("amount_minor", "attributed_to").get() == (2500, "assistant")


def test_consent_to_an_offer_sends_its_link(receive_messages):
    receive_messages("How much is the trial?")
    receive_messages("Yes please")

    assert Payment.objects.get().description == "Trial class"


def test_consent_to_a_later_member_message_sends_no_link(receive_messages, agent_api):
    receive_messages("How much is the trial?")
    agent_api.post(build_path("messages"), {"kind": "text", "body": "Shall I call you?"})
    receive_messages("Yes please")

    assert not Payment.objects.exists()


def test_gateway_failure_for_a_link_escalates(receive_messages, gateway):
    gateway.queue_response("/payment-links", 503)

    receive_messages("I'd like to book the trial class")

    assert (list_assistant_bodies(), get_attention_reason()) == ([], "assistant_escalated")


@pytest.mark.parametrize("body", [PARKING_TEXT, "I'd like to book the trial class"])
def test_knowledge_of_another_studio_is_not_used(task_queue, body):
    post_inbound_message(create_test_studio(), body=body)
    task_queue.run_until_empty()

    assert list_assistant_bodies() == []


def test_task_that_the_broker_lost_is_requeued(studio, task_queue):
    post_inbound_message(studio, body=PARKING_TEXT)
    task_queue.clear()

    with time_machine.travel(timezone.now() + timedelta(seconds=10)):
        recover_assistant_requests()
        task_queue.run_until_empty()

    assert list_assistant_bodies() == [PARKING_ANSWER]


def test_second_task_for_a_request_in_progress_composes_nothing(
    receive_messages, interrupt_composing, monkeypatch
):
    compose_again = Mock()

    def run_second_task():
        monkeypatch.setattr(replying, "compose_reply", compose_again)
        request = AssistantRequest.objects.get()
        process_assistant_request(str(request.id), request.last_sequence)

    interrupt_composing(run_second_task)

    receive_messages(PARKING_TEXT)

    compose_again.assert_not_called()
    assert list_assistant_bodies() == [PARKING_ANSWER]


def test_request_of_a_dead_worker_is_escalated(studio):
    post_inbound_message(studio, body=PARKING_TEXT)
    AssistantRequest.objects.update(is_claimed=True)

    with time_machine.travel(timezone.now() + timedelta(minutes=3)):
        recover_assistant_requests()

    assert get_attention_reason() == "assistant_escalated"
