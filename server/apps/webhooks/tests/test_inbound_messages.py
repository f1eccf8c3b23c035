from datetime import timedelta

import pytest
from django.utils import timezone

from apps.contacts.models import Contact, Lead
from apps.conversations.models import Conversation, Message
from apps.conversations.tests.helpers import fetch_conversation, fetch_messages, patch_conversation
from testing.api import post_inbound_message, post_webhook
from testing.factories import create_conversation, create_test_studio


def test_first_message_of_a_stranger_creates_a_contact_a_lead_and_a_conversation(agent_api, studio):
    post_inbound_message(studio, "351 912-345-678", "Hi\n there", profileName="  Maya   L ")

    [row] = agent_api.get("/conversations", {"filter": "unassigned"}).json()["results"]
    assert (row["contactName"], row["contactPhone"], row["unreadCount"]) == ("Maya L", "+351912345678", 1)
    assert row["lastMessage"]["preview"] == "Hi there"
    assert Lead.objects.get().stage == "new"


@pytest.mark.parametrize(
    ("contact_phone", "sender_phone"),
    [
        ("+5531988880101", "553188880101"),
        ("+525555550102", "5215555550102"),
        ("+541155550103", "5491155550103"),
    ],
)
def test_other_spelling_of_a_number_creates_no_contact(studio, contact_phone, sender_phone):
    create_conversation(studio, phone=contact_phone)

    post_inbound_message(studio, sender_phone)

    assert Conversation.objects.get().unread_count == 2


def test_profile_name_does_not_replace_a_name_that_staff_set(studio, conversation):
    Contact.objects.update(name="Maya (Tuesdays)", is_name_set_by_staff=True)

    post_inbound_message(studio, conversation.contact.phone, profileName="may_92")

    assert Contact.objects.get().name == "Maya (Tuesdays)"


def test_phone_and_external_id_are_unique_only_within_a_studio(studio):
    for receiving_studio in (studio, studio, create_test_studio()):
        post_inbound_message(receiving_studio, externalId="same")

    assert (Contact.objects.count(), Message.objects.count()) == (2, 2)


def test_sticker_location_unknown_kind_and_text_give_four_messages(agent_api, studio):
    for kind in ("sticker", "location", "x" * 80, "text"):
        post_inbound_message(studio, kind=kind, body=None if kind == "sticker" else "Rua Augusta")

    messages = reversed(fetch_messages(agent_api, Conversation.objects.get()))

    assert [(message["kind"], message["originalKind"], message["body"]) for message in messages] == [
        ("unsupported", "sticker", ""),
        ("unsupported", "location", "Rua Augusta"),
        ("unsupported", "x" * 50, "Rua Augusta"),
        ("text", "", "Rua Augusta"),
    ]


def test_no_message_is_refused_for_its_content(studio):
    contents = [
        {"body": "a" * 500_000},
        {"body": {"latitude": 38.7}},
        {"kind": None, "profileName": "n" * 500},
        {"kind": "image", "media": "not an object"},
        {"kind": "image", "media": {"id": "\x00", "mimeType": 7, "sizeBytes": 10**30}},
    ]

    assert {post_inbound_message(studio, **content).status_code for content in contents} == {204}
    assert Message.objects.count() == len(contents)


def test_unstorable_characters_are_replaced(studio):
    post_inbound_message(studio, body="a\x00b\ud83d", profileName="M\x00")

    assert (Message.objects.get().body, Contact.objects.get().name) == ("a\ufffdb\ufffd", "M\ufffd")


def test_sent_time_is_never_later_than_now(studio):
    post_inbound_message(studio, sentAt="9999-12-31T23:59:59Z")

    assert Conversation.objects.get().last_inbound_at <= timezone.now()


def test_sent_time_is_never_earlier_than_1970(agent_api, studio):
    post_inbound_message(studio, sentAt="0001-01-01T00:00:00Z")

    row = fetch_conversation(agent_api, Conversation.objects.get())
    assert row["lastInboundAt"] == "1970-01-01T00:00:00.000Z"


def test_sent_time_is_stored_in_milliseconds(studio):
    post_inbound_message(studio, sentAt="2024-05-01T10:00:00.123999+02:00")

    assert Message.objects.get().created_at.isoformat() == "2024-05-01T08:00:00.123000+00:00"


def test_late_message_changes_neither_the_window_nor_the_preview(agent_api, studio, conversation):
    previous_row = fetch_conversation(agent_api, conversation)

    post_inbound_message(
        studio, conversation.contact.phone, "late", sentAt=timezone.now() - timedelta(days=2)
    )

    row = fetch_conversation(agent_api, conversation)
    assert row == {**previous_row, "version": row["version"], "unreadCount": 2}


def test_message_unarchives_and_keeps_the_assignee(agent_api, agent, studio, conversation):
    patch_conversation(agent_api, conversation, archived=True, assigneeId=agent.id)

    post_inbound_message(studio, conversation.contact.phone)

    row = fetch_conversation(agent_api, conversation)
    assert (row["archived"], row["assigneeId"]) == (False, str(agent.id))


@pytest.mark.parametrize(("pause_hours", "expected_reason"), [(1, "assistant_paused"), (-1, None)])
def test_message_needs_attention_only_during_a_pause(studio, conversation, pause_hours, expected_reason):
    Conversation.objects.update(assistant_paused_until=timezone.now() + timedelta(hours=pause_hours))

    post_inbound_message(studio, conversation.contact.phone)

    assert Conversation.objects.get().attention_reason == expected_reason


def test_automated_message_is_stored_once_and_is_not_inbound(agent_api, studio, task_queue):
    data = {"externalId": "1", "recipientPhone": "351912345678", "body": "Reminder", "sentAt": timezone.now()}

    post_webhook(studio, "message.automated", **data)
    post_webhook(studio, "message.automated", **data)

    row = fetch_conversation(agent_api, Message.objects.get().conversation)
    assert (row["lastMessage"]["senderType"], row["unreadCount"], row["lastInboundAt"]) == (
        "automation",
        0,
        None,
    )
    assert task_queue == []
