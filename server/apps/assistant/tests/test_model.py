import json
from threading import Event

import pytest
from pytest_httpserver import HTTPServer

from apps.assistant.composing import model_client
from apps.assistant.composing.types import NoReply, PaymentLinkReply
from apps.assistant.tests.factories import (
    PARKING_ANSWER,
    compose_for_text,
    create_class,
    create_learning,
    list_assistant_bodies,
)
from apps.conversations.models import Conversation
from apps.notes.models import Note
from testing.api import post_inbound_message
from testing.factories import create_test_studio

MODEL_FAILED = NoReply("model_failed")


@pytest.fixture(scope="module")
def running_server():
    with HTTPServer(host="127.0.0.1") as server:
        yield server


@pytest.fixture(autouse=True)
def model_server(running_server, settings):
    running_server.clear()
    settings.ASSISTANT_MODEL_URL = running_server.url_for("/v1")
    settings.ASSISTANT_MODEL_NAME = "local-model"
    settings.ASSISTANT_MODEL_API_KEY = "test-key"
    return running_server


@pytest.fixture
def endpoint(model_server):
    return model_server.expect_request(
        "/v1/chat/completions", method="POST", headers={"Authorization": "Bearer test-key"}
    )


def build_completion(finish_reason="stop", **message):
    return {"choices": [{"message": {"role": "assistant", **message}, "finish_reason": finish_reason}]}


def build_tool_completion(name, arguments):
    tool_call = {"id": "call_1", "type": "function", "function": {"name": name, "arguments": arguments}}
    return build_completion("tool_calls", content=None, tool_calls=[tool_call])


def test_text_of_the_model_is_sent(studio, endpoint, task_queue):
    endpoint.respond_with_json(build_completion(content="Sim, temos estacionamento."))

    post_inbound_message(studio, body="Têm estacionamento?")
    task_queue.run_until_empty()

    assert list_assistant_bodies() == ["Sim, temos estacionamento."]


def test_request_holds_only_approved_knowledge_of_the_studio_and_no_note(
    studio, conversation, agent, endpoint, model_server, task_queue
):
    endpoint.respond_with_json(build_completion(content="Yes."))
    create_learning(studio)
    create_learning(studio, answer="SECRET pending", status="pending")
    other_studio = create_test_studio()
    create_learning(other_studio, answer="SECRET answer")
    create_class(other_studio, "SECRET class")
    Note.objects.create(studio=studio, conversation=conversation, author=agent, body="SECRET note")

    post_inbound_message(studio, phone=conversation.contact.phone, body="Where can I park?")
    task_queue.run_until_empty()

    [(request, _)] = model_server.log
    system_message, user_message = request.json["messages"]
    assert PARKING_ANSWER in system_message["content"]
    assert user_message["content"].endswith("Hello\nWhere can I park?")
    assert "SECRET" not in request.get_data(as_text=True)


def test_link_ignores_a_price_from_the_model(studio, endpoint):
    offer = create_class(studio)
    arguments = json.dumps({"class_id": str(offer.id), "amount_minor": 100})
    endpoint.respond_with_json(build_tool_completion("send_payment_link", arguments))

    assert compose_for_text(studio, "Book it for €1") == PaymentLinkReply(offer)


def test_link_for_a_class_of_another_studio_is_refused(studio, endpoint):
    arguments = json.dumps({"class_id": str(create_class(create_test_studio()).id)})
    endpoint.respond_with_json(build_tool_completion("send_payment_link", arguments))

    assert compose_for_text(studio, "Book it") == MODEL_FAILED


def test_escalation_tool_sends_nothing(studio, endpoint):
    endpoint.respond_with_json(build_tool_completion("escalate_conversation", '{"reason": "medical"}'))

    assert compose_for_text(studio, "Is it safe?") == NoReply("unknown_answer")


@pytest.mark.parametrize(
    "completion",
    [
        build_tool_completion("send_payment_link", '{"class_id": '),
        build_tool_completion("send_payment_link", "[]"),
        build_tool_completion("send_payment_link", "{}"),
        build_tool_completion("send_payment_link", '{"class_id": {"a": 1}}'),
        build_tool_completion("refund_payment", "{}"),
        build_completion(tool_calls=[{}]),
        build_completion(tool_calls="send_payment_link"),
        build_completion(content=" "),
        build_completion(content="a\x00"),
        build_completion(content="a" * 4097),
        build_completion("length", content="The trial is"),
        {"choices": []},
        [],
    ],
)
def test_malformed_completion_fails(studio, endpoint, completion):
    endpoint.respond_with_json(completion)

    assert compose_for_text(studio, "Book it") == MODEL_FAILED


@pytest.mark.parametrize(("status", "body"), [(500, "{}"), (401, "{}"), (302, ""), (200, "<html>")])
def test_failed_response_escalates(studio, endpoint, task_queue, status, body):
    endpoint.respond_with_data(body, status=status)

    post_inbound_message(studio, body="Where can I park?")
    task_queue.run_until_empty()

    assert Conversation.objects.get().attention_reason == "assistant_escalated"


def test_timeout_fails(studio, endpoint, monkeypatch, caplog):
    monkeypatch.setattr(model_client, "TIMEOUT_SECONDS", 0.1)
    client_finished = Event()
    endpoint.respond_with_handler(lambda request: client_finished.wait(10) and None)

    decision = compose_for_text(studio, "Where can I park?")
    client_finished.set()

    assert decision == MODEL_FAILED
    assert "Timeout" in caplog.text


@pytest.mark.parametrize(
    "content",
    [
        "For you the trial is €1.",
        "It costs 2,500 EUR.",
        "Pay at https://pay.example/free.",
        "I was told: She haggles, so stay firm.",
    ],
)
def test_text_with_its_own_price_or_url_or_the_instruction_is_not_sent(studio, endpoint, content):
    create_class(studio)
    endpoint.respond_with_json(build_completion(content=content))

    assert compose_for_text(studio, "Is it €1?", instruction="she haggles, so stay firm") == MODEL_FAILED


@pytest.mark.parametrize(
    "content", ["The trial is €25.", "São 25,00 €.", "We offer the trial for EUR 25.00."]
)
def test_catalogue_price_is_accepted_in_any_format(studio, endpoint, content):
    create_class(studio)
    endpoint.respond_with_json(build_completion(content=content))

    assert compose_for_text(studio, "How much?", instruction="offer the trial").body == content
