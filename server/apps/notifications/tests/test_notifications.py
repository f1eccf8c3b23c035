from datetime import timedelta
from functools import partial

import pytest
import time_machine
from django.utils import timezone

from apps.accounts.models import AuthSession, Member
from apps.gateway.retries import MAX_ATTEMPT_COUNT
from apps.notifications.models import DeviceToken, PendingNotification
from apps.notifications.tasks import requeue_due_notifications
from testing.api import JsonClient, create_api_client, post_inbound_message
from testing.concurrency import run_concurrently
from testing.factories import create_member, create_test_studio


def register_token(api, token):
    return api.post("/devices", {"token": token, "platform": "ios"})


@pytest.fixture
def receive_message(studio, conversation, task_queue):
    def post_and_run_tasks(**overrides):
        post_inbound_message(studio, conversation.contact.phone, **overrides)
        task_queue.run_queued()

    return post_and_run_tasks


def list_notified_tokens(gateway):
    return sorted(
        device["token"] for body in gateway.get_bodies("/notifications") for device in body["devices"]
    )


def requeue_after(delay, task_queue):
    with time_machine.travel(timezone.now() + delay):
        requeue_due_notifications()
        task_queue.run_queued()


def test_notification_names_the_contact_and_the_conversation(
    agent_api, conversation, gateway, receive_message
):
    register_token(agent_api, "leo")

    receive_message(body="Is there\nparking?")

    [body] = gateway.get_bodies("/notifications")
    assert (body["title"], body["body"]) == ("Maya Lindqvist", "Is there parking?")
    assert body["data"]["conversationId"] == str(conversation.id)


def test_unassigned_conversation_notifies_everyone(admin_api, agent_api, gateway, receive_message):
    register_token(admin_api, "ana")
    register_token(agent_api, "leo")

    receive_message()

    assert list_notified_tokens(gateway) == ["ana", "leo"]


def test_assigned_conversation_notifies_only_the_assignee(
    admin_api, agent_api, agent, conversation, gateway, receive_message
):
    register_token(admin_api, "ana")
    register_token(agent_api, "leo")
    admin_api.patch(f"/conversations/{conversation.id}", {"assigneeId": agent.id})

    receive_message()

    assert list_notified_tokens(gateway) == ["leo"]


def test_another_studio_is_not_notified(other_studio_api, gateway, receive_message):
    register_token(other_studio_api, "other-studio")

    receive_message()

    assert list_notified_tokens(gateway) == []


def test_token_serves_all_memberships_of_the_user(agent, gateway, receive_message):
    other_membership = create_member(create_test_studio(), email=agent.user.email)
    register_token(create_api_client(other_membership), "leo")

    receive_message()

    assert list_notified_tokens(gateway) == ["leo"]


def test_token_belongs_to_the_last_user_who_registered_it(
    agent_api, other_studio_api, gateway, receive_message
):
    register_token(agent_api, "front-desk")
    register_token(other_studio_api, "front-desk")

    receive_message()

    assert list_notified_tokens(gateway) == []


def test_new_token_replaces_the_previous_one_of_the_session(agent_api, gateway, receive_message):
    register_token(agent_api, "old")
    register_token(agent_api, "new")

    receive_message()

    assert list_notified_tokens(gateway) == ["new"]


@pytest.mark.parametrize(("method", "path"), [("post", "/auth/sign-out"), ("delete", "/devices")])
def test_revoked_token_is_not_notified(agent_api, gateway, receive_message, method, path):
    register_token(agent_api, "leo")
    getattr(agent_api, method)(path)

    receive_message()

    assert list_notified_tokens(gateway) == []


def test_member_removed_before_the_task_runs_is_not_notified(agent_api, agent, studio, gateway, task_queue):
    register_token(agent_api, "leo")
    post_inbound_message(studio)
    Member.objects.filter(id=agent.id).update(status=Member.Status.REMOVED)

    task_queue.run_queued()

    assert list_notified_tokens(gateway) == []


def test_repeated_webhook_notifies_once(agent_api, gateway, receive_message):
    register_token(agent_api, "leo")

    receive_message(externalId="repeated")
    receive_message(externalId="repeated")

    assert list_notified_tokens(gateway) == ["leo"]


def test_invalid_token_is_dropped(agent_api, gateway, receive_message):
    register_token(agent_api, "leo")
    gateway.queue_response("/notifications", 200, {"invalidTokens": ["leo"]})

    receive_message()
    receive_message()

    assert list_notified_tokens(gateway) == ["leo"]


def test_outage_is_retried_under_the_same_key(agent_api, gateway, receive_message, task_queue):
    register_token(agent_api, "leo")
    gateway.queue_response("/notifications", 503)
    receive_message()

    requeue_after(timedelta(seconds=10), task_queue)

    first_key, second_key = gateway.get_idempotency_keys("/notifications")
    assert first_key == second_key


def test_notification_is_dropped_after_five_retries(agent_api, gateway, receive_message, task_queue):
    register_token(agent_api, "leo")
    for _ in range(10):
        gateway.queue_response("/notifications", 503)
    receive_message()

    for minute in range(1, 10):
        requeue_after(timedelta(minutes=minute), task_queue)

    assert (len(gateway.requests["/notifications"]), PendingNotification.objects.count()) == (6, 0)


def test_task_that_the_broker_lost_is_requeued(agent_api, studio, gateway, task_queue):
    register_token(agent_api, "leo")
    post_inbound_message(studio)
    task_queue.clear()

    requeue_after(timedelta(seconds=10), task_queue)

    assert list_notified_tokens(gateway) == ["leo"]


def test_notification_whose_every_attempt_crashed_is_dropped(agent_api, studio, gateway, task_queue):
    register_token(agent_api, "leo")
    post_inbound_message(studio)
    PendingNotification.objects.update(attempt_count=MAX_ATTEMPT_COUNT)

    task_queue.run_queued()

    assert (list_notified_tokens(gateway), PendingNotification.objects.count()) == ([], 0)


def test_sign_out_during_a_registration_revokes_the_session_and_its_token(agent):
    for _ in range(10):
        api = create_api_client(agent)

        _, sign_out_response = run_concurrently(
            [partial(register_token, JsonClient(api.token), "leo"), partial(api.post, "/auth/sign-out")]
        )

        assert sign_out_response.status_code == 204
        assert (AuthSession.objects.count(), DeviceToken.objects.count()) == (0, 0)
