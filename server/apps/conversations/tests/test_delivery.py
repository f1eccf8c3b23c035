from datetime import timedelta

import pytest
from django.utils import timezone

from apps.conversations.models import Message
from apps.conversations.services.delivery import lease_next_message
from apps.conversations.services.statuses import record_message_status
from apps.conversations.tasks import requeue_due_messages
from apps.conversations.tests.helpers import post_reply, post_status
from apps.gateway.retries import LEASE_DURATION, MAX_ATTEMPT_COUNT
from testing.concurrency import run_concurrently

REJECTION = {"code": "blocked", "message": "This number blocked the studio"}


@pytest.fixture
def message(agent_api, conversation):
    return Message.objects.get(id=post_reply(agent_api, conversation, "first").json()["id"])


@pytest.fixture
def run_deliveries(task_queue, time_machine):
    """Returns a function that runs each task at the end of its countdown, and returns the countdowns."""

    time_machine.move_to(timezone.now())

    def run_tasks():
        countdowns = []
        while task_queue:
            countdowns.append(max(queued.countdown for queued in task_queue))
            time_machine.shift(countdowns[-1])
            task_queue.run_queued()
        return countdowns

    return run_tasks


def get_status(message):
    message.refresh_from_db()
    return message.status


def queue_failures(gateway, failure_count):
    for _ in range(failure_count):
        gateway.queue_response("/messages", 503)


def list_sent_bodies(gateway):
    return [request["body"] for request in gateway.get_bodies("/messages")]


def test_reply_reaches_the_gateway_and_becomes_sent(message, conversation, gateway, run_deliveries):
    gateway.queue_response("/messages", 200, {"externalId": "external-1"})

    run_deliveries()

    assert gateway.get_bodies("/messages") == [
        {
            "id": str(message.id),
            "studioId": str(message.studio_id),
            "recipientPhone": conversation.contact.phone,
            "kind": "text",
            "body": "first",
        }
    ]
    assert (get_status(message), message.external_id) == ("sent", "external-1")


def test_later_message_waits_for_the_retry_of_an_earlier_one(agent_api, message, gateway, run_deliveries):
    post_reply(agent_api, message.conversation, "second")
    queue_failures(gateway, 1)

    run_deliveries()

    assert list_sent_bodies(gateway) == ["first", "first", "second"]


def test_rejected_message_fails_at_once_and_does_not_block_the_next(
    agent_api, message, gateway, run_deliveries
):
    post_reply(agent_api, message.conversation, "second")
    gateway.queue_response("/messages", 422, REJECTION)

    run_deliveries()

    assert list_sent_bodies(gateway) == ["first", "second"]
    assert (get_status(message), message.error_code, message.error_text) == ("failed", *REJECTION.values())


def test_unavailable_gateway_gets_five_retries_under_one_key(message, gateway, run_deliveries):
    queue_failures(gateway, 6)

    assert run_deliveries() == [0, 1, 2, 4, 8, 16]
    assert gateway.get_idempotency_keys("/messages") == [message.idempotency_key] * 6
    assert (get_status(message), message.error_code) == ("failed", "gateway_unavailable")


def test_retry_waits_for_retry_after(message, gateway, run_deliveries):
    gateway.queue_response("/messages", 429, headers={"Retry-After": "40"})

    assert run_deliveries() == [0, 40]


@pytest.mark.parametrize(("status_codes", "expected_key_count"), [([503] * 6, 1), ([422], 2)])
def test_retry_by_a_member_takes_a_new_key_only_after_a_rejection(
    agent_api, message, gateway, run_deliveries, status_codes, expected_key_count
):
    for status_code in status_codes:
        gateway.queue_response("/messages", status_code, REJECTION)
    run_deliveries()

    agent_api.post(f"/messages/{message.id}/retry")
    run_deliveries()

    assert len(set(gateway.get_idempotency_keys("/messages"))) == expected_key_count
    assert (get_status(message), message.error_code) == ("sent", None)


def test_delivered_before_the_send_returns_stays_delivered(studio, message, gateway, run_deliveries):
    def report_then_respond(request):
        run_concurrently([lambda: post_status(studio, message.id, "delivered", externalId="external-1")])
        return gateway.responders["/messages"].pop()(request)

    gateway.responders["/messages"].append(report_then_respond)
    gateway.queue_response("/messages", 200, {"externalId": "external-1"})

    run_deliveries()

    assert (get_status(message), message.external_id) == ("delivered", "external-1")


def test_repeated_failure_report_does_not_fail_the_retry(agent_api, studio, message):
    post_status(studio, message.id, "failed", externalId="external-1")
    agent_api.post(f"/messages/{message.id}/retry")

    post_status(studio, message.id, "failed", externalId="external-1")

    assert get_status(message) == "queued"


def test_late_rejection_of_an_earlier_key_does_not_fail_the_retry(agent_api, studio, message):
    post_status(studio, message.id, "failed")
    agent_api.post(f"/messages/{message.id}/retry")

    record_message_status(
        studio_id=studio.id, message_id=message.id, status="failed", idempotency_key=message.idempotency_key
    )

    assert get_status(message) == "queued"


def test_late_report_corrects_a_failure_by_timeouts(studio, message, gateway, run_deliveries):
    queue_failures(gateway, 6)
    run_deliveries()

    post_status(studio, message.id, "sent")

    assert (get_status(message), message.error_code) == ("sent", None)


def test_periodic_task_delivers_what_the_broker_lost(message, task_queue, run_deliveries):
    task_queue.clear()

    requeue_due_messages()
    run_deliveries()

    assert get_status(message) == "sent"


def test_message_of_a_crashed_worker_is_sent_when_its_lease_ends(message, run_deliveries, time_machine):
    lease_next_message(message.conversation_id)
    run_deliveries()
    assert get_status(message) == "queued"

    time_machine.shift(LEASE_DURATION + timedelta(seconds=1))
    requeue_due_messages()
    run_deliveries()

    assert get_status(message) == "sent"


def test_message_whose_every_attempt_crashed_fails(message, gateway, run_deliveries, time_machine):
    for _ in range(MAX_ATTEMPT_COUNT):
        lease_next_message(message.conversation_id)
        time_machine.shift(LEASE_DURATION)

    run_deliveries()

    assert (get_status(message), list_sent_bodies(gateway)) == ("failed", [])
