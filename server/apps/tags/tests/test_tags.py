import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from apps.conversations.services import versioning
from testing.factories import create_conversation


def create_tag_id(api, name="Trial"):
    return api.post("/tags", {"name": name}).json()["id"]


def create_tagged_conversations(api, studio, tag_ids, count):
    ids = [create_conversation(studio).id for _ in range(count)]
    api.post("/conversations/bulk", {"ids": ids, "addTagIds": tag_ids})


def test_agent_creates_a_tag(agent_api, agent):
    tag = agent_api.post("/tags", {"name": " Renewal \n due ", "color": "red"}).json()

    assert (tag["name"], tag["color"], tag["createdBy"]) == ("Renewal due", "red", str(agent.id))


def test_list_is_alphabetical_in_any_case_and_with_accents(agent_api):
    for name in ["Private", "VIP", "barre", "Prénatal"]:
        create_tag_id(agent_api, name)

    tags = agent_api.get("/tags").json()["results"]

    assert [tag["name"] for tag in tags] == ["barre", "Prénatal", "Private", "VIP"]


def test_name_is_unique_in_any_case(agent_api):
    create_tag_id(agent_api)
    other_id = create_tag_id(agent_api, "VIP")

    responses = [
        agent_api.post("/tags", {"name": "TRIAL"}),
        agent_api.patch(f"/tags/{other_id}", {"name": "trial"}),
    ]

    assert [response.json()["code"] for response in responses] == ["duplicate"] * 2


@pytest.mark.parametrize("values", [{"name": " "}, {"name": "a" * 31}, {"name": "a\0"}, {"color": "#fff"}])
def test_invalid_field_is_named(agent_api, values):
    response = agent_api.post("/tags", {"name": "Trial", **values})

    assert (response.status_code, list(response.json()["fields"])) == (400, list(values))


def test_admin_changes_the_color_of_any_tag(admin_api, agent_api):
    tag = admin_api.patch(f"/tags/{create_tag_id(agent_api)}", {"color": "green"}).json()

    assert (tag["name"], tag["color"]) == ("Trial", "green")


def test_agent_neither_edits_nor_deletes_the_tag_of_another_member(admin_api, agent_api):
    path = f"/tags/{create_tag_id(admin_api)}"

    assert (agent_api.patch(path, {"name": "No"}).status_code, agent_api.delete(path).status_code) == (
        403,
        403,
    )


def test_tag_of_another_studio_is_not_found(agent_api, other_studio_api):
    assert other_studio_api.delete(f"/tags/{create_tag_id(agent_api)}").status_code == 404


def test_deletion_announces_each_of_a_few_conversations(agent_api, studio, published_frames):
    tag_id = create_tag_id(agent_api)
    create_tagged_conversations(agent_api, studio, [tag_id], count=2)
    published_frames.clear()

    agent_api.delete(f"/tags/{tag_id}")

    assert [frame["type"] for frame in published_frames] == [
        *["conversation.updated"] * 2,
        "resource.changed",
    ]
    assert [frame["data"]["tagIds"] for frame in published_frames[:2]] == [[], []]


@pytest.mark.parametrize("max_event_count", [1, 50])
def test_resynchronization_after_a_deletion_returns_the_remaining_tags(
    agent_api, studio, monkeypatch, max_event_count
):
    monkeypatch.setattr(versioning, "MAX_EVENT_COUNT", max_event_count)
    deleted_id, kept_id = create_tag_id(agent_api), create_tag_id(agent_api, "VIP")
    create_tagged_conversations(agent_api, studio, [deleted_id, kept_id], count=2)
    create_conversation(studio)
    sequence = agent_api.get("/me").json()["sequence"]

    agent_api.delete(f"/tags/{deleted_id}")

    changed = agent_api.get("/conversations/changes", {"afterSequence": sequence}).json()["results"]
    assert [conversation["tagIds"] for conversation in changed] == [[kept_id]] * 2


def test_deletion_updates_many_conversations_with_one_statement(agent_api, studio, monkeypatch):
    monkeypatch.setattr(versioning, "MAX_EVENT_COUNT", 2)
    tag_id = create_tag_id(agent_api)
    create_tagged_conversations(agent_api, studio, [tag_id], count=versioning.MAX_EVENT_COUNT + 1)

    with CaptureQueriesContext(connection) as queries:
        agent_api.delete(f"/tags/{tag_id}")

    assert sum(query["sql"].startswith('UPDATE "conversations_conversation"') for query in queries) == 1
