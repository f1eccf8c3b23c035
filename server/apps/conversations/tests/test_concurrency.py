from functools import partial
from uuid import uuid4

from apps.contacts.models import Contact, Lead
from apps.conversations.models import Conversation, Message
from apps.conversations.services.delivery import deliver_queued_messages
from apps.conversations.services.sending import send_message
from apps.conversations.tests.helpers import fetch_conversation, patch_conversation, post_reply, post_status
from apps.notifications.models import DeviceToken
from apps.realtime.events import get_committed_sequence, lock_studio
from apps.tags.models import Tag
from testing.api import JsonClient, post_inbound_message
from testing.concurrency import run_concurrently
from testing.factories import create_conversation, create_test_studio

THREAD_COUNT = 5


def test_repeated_external_id_gives_one_message_one_push_and_one_answer(agent_api, studio, task_queue):
    agent_api.post("/devices", {"token": "device-1", "platform": "ios"})
    assert DeviceToken.objects.exists()

    responses = run_concurrently([partial(post_inbound_message, studio, externalId="same")] * THREAD_COUNT)

    assert {response.status_code for response in responses} == {204}
    assert Message.objects.count() == 1
    assert sorted(queued.task.__name__ for queued in task_queue) == [
        "process_assistant_request",
        "send_notification",
    ]


def test_first_messages_of_an_unknown_number_create_one_contact(studio):
    run_concurrently([partial(post_inbound_message, studio)] * THREAD_COUNT)

    assert (Contact.objects.count(), Lead.objects.count()) == (1, 1)
    assert Conversation.objects.get().unread_count == THREAD_COUNT


def test_sequences_have_no_gap_and_no_repeat(studio, published_frames):
    phones = [f"+35191300000{index}" for index in range(THREAD_COUNT)]

    run_concurrently([partial(post_inbound_message, studio, phone) for phone in phones])

    sequences = sorted(frame["sequence"] for frame in published_frames)
    assert sequences == list(range(1, get_committed_sequence(studio.id) + 1))


def test_repeated_client_id_creates_one_message(agent_api, conversation):
    message_id = uuid4()

    responses = run_concurrently(
        [lambda: post_reply(JsonClient(agent_api.token), conversation, id=message_id)] * THREAD_COUNT
    )

    assert {response.status_code for response in responses} == {201}
    assert Message.objects.filter(sender_type="member").count() == 1


def test_one_client_id_in_two_studios_is_no_server_error(agent_api, conversation, monkeypatch):
    other_conversation, message_id = create_conversation(create_test_studio()), uuid4()

    def send_in_other_studio():
        with lock_studio(other_conversation.studio_id) as events:
            send_message(events, other_conversation, sender=None, body="Hello", message_id=message_id)

    def insert_concurrently(*arguments, **expected_values):
        run_concurrently([send_in_other_studio])

    monkeypatch.setattr("apps.conversations.services.sending.find_repeated_row", insert_concurrently)

    assert post_reply(agent_api, conversation, id=message_id).status_code == 409


def test_concurrent_tag_changes_all_apply(agent_api, studio, conversation):
    tag_ids = {str(Tag.objects.create(studio=studio, name=str(index)).id) for index in range(THREAD_COUNT)}

    run_concurrently(
        [
            partial(patch_conversation, JsonClient(agent_api.token), conversation, addTagIds=[id])
            for id in tag_ids
        ]
    )

    assert set(fetch_conversation(agent_api, conversation)["tagIds"]) == tag_ids


def test_concurrent_statuses_end_at_the_highest(agent_api, studio, conversation):
    message_id = post_reply(agent_api, conversation).json()["id"]
    statuses = ["sent", "read", "failed", "delivered"]

    run_concurrently([partial(post_status, studio, message_id, status) for status in statuses])

    assert fetch_conversation(agent_api, conversation)["lastMessage"]["status"] == "read"


def test_concurrent_workers_send_each_message_once_and_in_order(agent_api, conversation, gateway):
    message_ids = [post_reply(agent_api, conversation).json()["id"] for _ in range(6)]

    run_concurrently([partial(deliver_queued_messages, conversation.id)] * THREAD_COUNT)

    assert [request["id"] for request in gateway.get_bodies("/messages")] == message_ids


def test_locked_studio_does_not_block_another(studio):
    other_studio = create_test_studio()

    with lock_studio(studio.id):
        [response] = run_concurrently([partial(post_inbound_message, other_studio)])

    assert response.status_code == 204
