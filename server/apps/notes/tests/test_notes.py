from uuid import uuid4

import pytest

from apps.notes.models import Note
from testing.factories import create_conversation

NOTE = {"body": "Lower back injury"}


@pytest.fixture
def path(conversation):
    return f"/conversations/{conversation.id}/notes"


def list_bodies(api, path):
    return [note["body"] for note in api.get(path).json()["results"]]


def test_teammate_is_notified_and_reads_the_note(agent_api, admin_api, conversation, path, published_frames):
    agent_api.post(path, NOTE)

    assert [frame["data"] for frame in published_frames] == [
        {"resource": "notes", "id": str(conversation.id)}
    ]
    assert list_bodies(admin_api, path) == [NOTE["body"]]


def test_note_is_not_a_message_and_is_not_sent(agent_api, conversation, path, task_queue):
    agent_api.post(path, NOTE)

    assert (conversation.messages.count(), task_queue) == (1, [])


def test_pages_list_each_note_once_and_newest_first(agent_api, path):
    for number in range(3):
        agent_api.post(path, {"body": f"Note {number}"})
    created_ids = [str(note.id) for note in Note.objects.order_by("-created_at", "-id")]

    first_page = agent_api.get(f"{path}?limit=2").json()
    last_page = agent_api.get(f"{path}?limit=2&cursor={first_page['nextCursor']}").json()

    assert [note["id"] for note in first_page["results"] + last_page["results"]] == created_ids
    assert (len(first_page["results"]), last_page["nextCursor"]) == (2, None)


def test_repeated_id_creates_one_note(agent_api, path):
    request = {"id": uuid4(), **NOTE}

    responses = [agent_api.post(path, request).json() for _ in range(2)]

    assert responses[0] == responses[1]
    assert list_bodies(agent_api, path) == [NOTE["body"]]


def test_id_of_a_note_in_another_conversation_is_not_found(agent_api, studio, path):
    request = {"id": uuid4(), **NOTE}
    agent_api.post(path, request)

    response = agent_api.post(f"/conversations/{create_conversation(studio).id}/notes", request)

    assert response.status_code == 404


@pytest.mark.parametrize("body", [" ", "a" * 2001, "a\0", None])
def test_invalid_body_is_refused(agent_api, path, body):
    assert agent_api.post(path, {"body": body}).status_code == 400


def test_author_deletes_the_note(agent_api, path):
    agent_api.delete(f"/notes/{agent_api.post(path, NOTE).json()['id']}")

    assert list_bodies(agent_api, path) == []


def test_admin_cannot_delete_the_note_of_another_member(agent_api, admin_api, path):
    assert admin_api.delete(f"/notes/{agent_api.post(path, NOTE).json()['id']}").status_code == 403


def test_another_studio_finds_no_notes(agent_api, other_studio_api, path):
    note_id = agent_api.post(path, NOTE).json()["id"]

    responses = [
        other_studio_api.get(path),
        other_studio_api.post(path, NOTE),
        other_studio_api.delete(f"/notes/{note_id}"),
    ]

    assert [response.status_code for response in responses] == [404] * 3
