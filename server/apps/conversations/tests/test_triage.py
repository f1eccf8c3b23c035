from uuid import uuid4

from apps.accounts.models import Member
from apps.conversations.models import Conversation
from apps.conversations.tests.helpers import fetch_conversation, patch_conversation
from apps.tags.models import Tag
from testing.api import post_inbound_message
from testing.factories import create_conversation, create_member, create_test_studio


def test_pin_archive_and_read_state_are_shared_by_the_studio(agent_api, admin_api, conversation):
    patch_conversation(agent_api, conversation, pinned=True, archived=True, readVersion=conversation.version)

    row = fetch_conversation(admin_api, conversation)

    assert (row["pinned"], row["archived"], row["unreadCount"]) == (True, True, 0)


def test_message_after_the_read_version_stays_unread(agent_api, studio, conversation):
    post_inbound_message(studio, conversation.contact.phone)

    row = patch_conversation(agent_api, conversation, readVersion=conversation.version).json()

    assert row["unreadCount"] == 1


def test_delayed_read_does_not_restore_unread_messages(agent_api, studio, conversation):
    post_inbound_message(studio, conversation.contact.phone)
    patch_conversation(
        agent_api, conversation, readVersion=fetch_conversation(agent_api, conversation)["version"]
    )

    row = patch_conversation(agent_api, conversation, readVersion=conversation.version).json()

    assert row["unreadCount"] == 0


def test_read_version_from_the_future_does_not_cover_later_messages(agent_api, studio, conversation):
    patch_conversation(agent_api, conversation, readVersion=2**50)
    post_inbound_message(studio, conversation.contact.phone)

    assert patch_conversation(agent_api, conversation, readVersion=1).json()["unreadCount"] == 1


def test_mark_unread_lasts_until_the_next_read(agent_api, conversation):
    patch_conversation(agent_api, conversation, readVersion=conversation.version)

    unread = patch_conversation(agent_api, conversation, markUnread=True).json()
    read = patch_conversation(agent_api, conversation, readVersion=unread["version"]).json()

    assert (unread["unreadCount"], read["unreadCount"]) == (1, 0)


def test_mark_handled_clears_the_attention_reason(agent_api, conversation):
    Conversation.objects.update(attention_reason="payment_failed")

    row = patch_conversation(agent_api, conversation, markHandled=True).json()

    assert (row["needsAttention"], row["attentionReason"]) == (False, None)


def test_tag_changes_keep_the_other_tags(agent_api, studio, conversation):
    first, second, third = (str(Tag.objects.create(studio=studio, name=name).id) for name in "abc")
    patch_conversation(agent_api, conversation, addTagIds=[first, second])

    row = patch_conversation(agent_api, conversation, addTagIds=[second, third], removeTagIds=[first]).json()

    assert row["tagIds"] == [second, third]


def test_change_without_effect_takes_no_version(agent_api, conversation):
    row = patch_conversation(agent_api, conversation, pinned=False, assigneeId=None).json()

    assert row["version"] == conversation.version


def test_foreign_or_removed_reference_is_not_found(agent_api, studio, conversation):
    other_studio = create_test_studio()
    invalid_changes = [
        {"assigneeId": create_member(other_studio).id},
        {"assigneeId": create_member(studio, status=Member.Status.REMOVED).id},
        {"addTagIds": [Tag.objects.create(studio=other_studio, name="Trial").id]},
    ]

    for changes in invalid_changes:
        assert patch_conversation(agent_api, conversation, **changes).status_code == 404


def test_bulk_with_a_foreign_id_changes_nothing(agent_api, conversation):
    ids = [conversation.id, create_conversation(create_test_studio()).id]

    response = agent_api.post("/conversations/bulk", {"ids": ids, "archived": True})

    assert response.status_code == 404
    assert not Conversation.objects.filter(archived=True).exists()


def test_bulk_past_200_ids_names_the_limit(agent_api):
    response = agent_api.post("/conversations/bulk", {"ids": [uuid4() for _ in range(201)]})

    assert response.status_code == 400
    assert "200" in response.json()["fields"]["ids"][0]
