from apps.contacts.models import Lead
from apps.conversations.models import Message
from apps.media.tests.helpers import list_stored_files, send_media, upload_file
from apps.notes.models import Note
from apps.payments.tests.factories import send_link
from testing.api import post_inbound_message


def test_deletion_removes_the_lead_messages_notes_and_files(agent_api, conversation, tmp_path):
    send_media(agent_api, conversation, upload_file(agent_api).json())
    agent_api.post(f"/conversations/{conversation.id}/notes", {"body": "Lower back injury"})
    assert Note.objects.exists()
    assert list_stored_files(tmp_path)

    assert agent_api.delete(f"/contacts/{conversation.contact_id}").status_code == 204

    assert [model.objects.count() for model in (Lead, Message, Note)] == [0, 0, 0]
    assert list_stored_files(tmp_path) == []


def test_deletion_leaves_a_tombstone_for_other_phones(agent_api, conversation):
    agent_api.delete(f"/contacts/{conversation.contact_id}")

    changes = agent_api.get("/conversations/changes", {"afterSequence": conversation.version}).json()
    assert [tombstone["id"] for tombstone in changes["tombstones"]] == [str(conversation.id)]


def test_deleted_contact_who_writes_again_is_a_new_contact(agent_api, studio, conversation):
    agent_api.delete(f"/contacts/{conversation.contact_id}")

    post_inbound_message(studio, phone=conversation.contact.phone)

    [contact] = agent_api.get("/contacts").json()["results"]
    assert contact["id"] != str(conversation.contact_id)


def test_contact_with_a_payment_can_be_archived_but_not_deleted(agent_api, conversation):
    send_link(conversation)
    path = f"/contacts/{conversation.contact_id}"

    refusal = agent_api.delete(path)
    contact = agent_api.patch(path, {"archived": True}).json()

    assert (refusal.status_code, refusal.json()["code"]) == (409, "contact_has_payments")
    assert (contact["archived"], contact["hasPayments"]) == (True, True)
    assert Message.objects.count() == 2
