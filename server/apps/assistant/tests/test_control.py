from datetime import datetime, timedelta
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from apps.assistant.models import AssistantRequest
from apps.assistant.tasks import recover_assistant_requests
from apps.assistant.tests.factories import (
    PARKING_ANSWER,
    create_class,
    create_learning,
    list_assistant_bodies,
)
from testing.factories import create_conversation


def post_action(api, conversation, action, **body):
    return api.post(f"/conversations/{conversation.id}/{action}", body)


def get_activity(api, conversation):
    return api.get(f"/conversations/{conversation.id}/assistant-activity").data["request"]


@pytest.mark.parametrize("hours", [1, 4, 24])
def test_pause_ends_after_its_hours(agent_api, conversation, hours):
    with time_machine.travel(timezone.now().replace(microsecond=0), tick=False):
        response = post_action(agent_api, conversation, "pause", hours=hours)

        paused_until = datetime.fromisoformat(response.data["assistantPausedUntil"])
        assert paused_until == timezone.now() + timedelta(hours=hours)


def test_resume_ends_an_indefinite_pause(agent_api, conversation):
    paused = post_action(agent_api, conversation, "pause", hours=None)
    resumed = post_action(agent_api, conversation, "resume")

    assert paused.data["assistantPausedUntil"].startswith("9999")
    assert resumed.data["assistantPausedUntil"] is None


@pytest.mark.parametrize(
    ("action", "body"),
    [
        ("pause", {}),
        ("pause", {"hours": 2}),
        ("ask-assistant", {"instruction": "a" * 501}),
        ("ask-assistant", {"instruction": "a\x00"}),
    ],
)
def test_invalid_body_is_400(agent_api, conversation, action, body):
    assert post_action(agent_api, conversation, action, **body).status_code == 400


@pytest.mark.parametrize("action", ["pause", "resume", "ask-assistant"])
def test_conversation_of_another_studio_is_404(other_studio_api, conversation, action):
    assert post_action(other_studio_api, conversation, action, hours=1).status_code == 404


def test_only_an_admin_switches_the_assistant_off(agent_api, admin_api):
    assert agent_api.put("/assistant/settings", {"enabled": False}).status_code == 403
    assert admin_api.put("/assistant/settings", {"enabled": False}).status_code == 200
    assert agent_api.get("/me").data["studio"]["assistantEnabled"] is False


def test_asking_while_paused_is_refused(agent_api, conversation):
    post_action(agent_api, conversation, "pause", hours=1)

    response = post_action(agent_api, conversation, "ask-assistant")

    assert (response.status_code, response.data["code"]) == (409, "assistant_paused")


def test_asking_in_a_closed_window_is_refused(agent_api, studio):
    conversation = create_conversation(studio, age=timedelta(hours=25))

    assert post_action(agent_api, conversation, "ask-assistant").data["code"] == "window_closed"


@pytest.mark.parametrize("instruction", ["", "Reply politely"])
def test_asking_without_a_topic_answers_the_latest_question(agent_api, studio, task_queue, instruction):
    create_learning(studio)
    conversation = create_conversation(studio, body="Where can I park?", age=timedelta(hours=3))

    post_action(agent_api, conversation, "ask-assistant", instruction=instruction)
    task_queue.run_until_empty()

    assert list_assistant_bodies() == [PARKING_ANSWER]
    assert get_activity(agent_api, conversation)["status"] == "replied"


def test_instruction_selects_the_class_and_is_not_sent(agent_api, studio, conversation, task_queue):
    create_class(studio)

    post_action(agent_api, conversation, "ask-assistant", instruction="offer the trial")
    task_queue.run_until_empty()

    [body] = list_assistant_bodies()
    assert body.startswith("Trial class is €25.00.")
    assert "offer the trial" not in body.lower()


def test_unknown_instruction_ends_in_a_reason_without_a_flag(agent_api, conversation, task_queue):
    post_action(agent_api, conversation, "ask-assistant", instruction="mention the sauna")
    task_queue.run_until_empty()

    assert get_activity(agent_api, conversation)["reason"] == "unknown_answer"
    assert agent_api.get(f"/conversations/{conversation.id}").data["needsAttention"] is False


def test_repeated_request_id_is_one_request(agent_api, conversation):
    request_id = str(uuid4())

    responses = [post_action(agent_api, conversation, "ask-assistant", id=request_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [202, 202]
    assert AssistantRequest.objects.count() == 1


def test_second_request_is_refused_while_one_is_pending(agent_api, conversation):
    post_action(agent_api, conversation, "ask-assistant")

    assert post_action(agent_api, conversation, "ask-assistant").data["code"] == "assistant_busy"


def test_request_times_out_after_25_seconds_and_sends_nothing_later(agent_api, conversation, task_queue):
    post_action(agent_api, conversation, "ask-assistant")

    with time_machine.travel(timezone.now() + timedelta(seconds=25)):
        recover_assistant_requests()
        task_queue.run_until_empty()

    assert get_activity(agent_api, conversation)["reason"] == "timed_out"
    assert list_assistant_bodies() == []
