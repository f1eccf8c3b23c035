from uuid import uuid4

import pytest

from apps.assistant.models import Learning
from apps.assistant.tests.factories import (
    PARKING_ANSWER,
    PARKING_QUESTION,
    create_learning,
    list_assistant_bodies,
)
from apps.conversations.models import Message
from testing.api import post_inbound_message

NEW_FACT = {"question": "Do you have showers?", "answer": "Yes, two."}
CORRECTION = {"question": "Where can I park?", "answer": "Only on the street."}


@pytest.fixture
def original(studio):
    return create_learning(studio)


@pytest.fixture
def correction(studio, original, agent_api, task_queue):
    post_inbound_message(studio, body=CORRECTION["question"])
    task_queue.run_until_empty()
    message = Message.objects.get(sender_type="assistant")
    return agent_api.post("/learnings", {**CORRECTION, "sourceMessageId": message.id}).data


def list_questions(api, status):
    return [learning["question"] for learning in api.get("/learnings", {"status": status}).data["results"]]


def test_new_fact_is_pending_and_counted(agent, agent_api, admin_api):
    learning = agent_api.post("/learnings", NEW_FACT).data

    assert (learning["status"], learning["createdBy"]) == ("pending", str(agent.id))
    assert admin_api.get("/learnings/counts").data == {"pending": 1}


def test_repeated_id_is_one_learning(agent_api):
    body = {**NEW_FACT, "id": str(uuid4())}

    assert [agent_api.post("/learnings", body).status_code for _ in range(2)] == [201, 201]
    assert Learning.objects.count() == 1


@pytest.mark.parametrize("changes", [{"question": " "}, {"answer": "a" * 2001}, {"answer": "\x00"}])
def test_invalid_learning_is_400(agent_api, changes):
    assert agent_api.post("/learnings", {**NEW_FACT, **changes}).data["fields"].keys() == changes.keys()


def test_source_message_of_another_studio_is_404(other_studio_api, conversation):
    body = {**NEW_FACT, "sourceMessageId": conversation.messages.get().id}

    assert other_studio_api.post("/learnings", body).status_code == 404


@pytest.mark.parametrize("action", ["approve", "reject", "reopen"])
def test_only_an_admin_of_the_studio_reviews(agent_api, other_studio_api, original, action):
    path = f"/learnings/{original.id}/{action}"

    assert (agent_api.post(path).status_code, other_studio_api.post(path).status_code) == (403, 404)


def test_only_an_admin_of_the_studio_lists(agent_api, other_studio_api, original):
    assert agent_api.get("/learnings").status_code == 403
    assert list_questions(other_studio_api, "approved") == []


def test_approval_saves_an_edit_and_the_reviewer(studio, admin, admin_api):
    learning = create_learning(studio, status="pending")

    approved = admin_api.post(f"/learnings/{learning.id}/approve", {"answer": "Edited"}).data

    assert (approved["status"], approved["answer"], approved["reviewedBy"]) == (
        "approved",
        "Edited",
        str(admin.id),
    )


def test_correction_records_what_it_corrects(correction):
    assert (correction["originalAnswer"], correction["replacesQuestion"]) == (
        PARKING_ANSWER,
        PARKING_QUESTION,
    )


def test_approved_correction_supersedes_the_wrong_answer(studio, admin_api, correction, task_queue):
    admin_api.post(f"/learnings/{correction['id']}/approve")

    post_inbound_message(studio, body=PARKING_QUESTION)
    task_queue.run_until_empty()

    assert list_assistant_bodies()[-1] == CORRECTION["answer"]
    assert list_questions(admin_api, "rejected") == [PARKING_QUESTION]


def test_keep_corrected_leaves_both_approved(admin_api, correction):
    admin_api.post(f"/learnings/{correction['id']}/approve", {"keepCorrected": True})

    assert list_questions(admin_api, "approved") == [CORRECTION["question"], PARKING_QUESTION]


def test_undone_approval_restores_the_superseded_learning(admin_api, correction):
    admin_api.post(f"/learnings/{correction['id']}/approve")
    admin_api.post(f"/learnings/{correction['id']}/reopen")

    assert list_questions(admin_api, "approved") == [PARKING_QUESTION]
    assert list_questions(admin_api, "pending") == [CORRECTION["question"]]


def test_withdrawn_correction_does_not_restore_the_wrong_answer(admin_api, correction):
    admin_api.post(f"/learnings/{correction['id']}/approve")
    admin_api.post(f"/learnings/{correction['id']}/reject")

    assert list_questions(admin_api, "approved") == []


def test_approval_supersedes_a_learning_with_the_same_question(studio, admin_api, original):
    newer = create_learning(studio, PARKING_QUESTION.upper(), "No.", status="pending")

    admin_api.post(f"/learnings/{newer.id}/approve")

    assert list_questions(admin_api, "approved") == [newer.question]


def test_page_takes_a_constant_query_count(studio, admin_api, original, django_assert_max_num_queries):
    for index in range(40):
        Learning.objects.create(
            studio=studio, question=f"{index}?", answer="Yes", corrected_learning=original
        )

    with django_assert_max_num_queries(3):
        first_page = admin_api.get("/learnings", {"status": "pending"}).data
    second_page = admin_api.get("/learnings", {"status": "pending", "cursor": first_page["nextCursor"]}).data

    assert len({learning["id"] for learning in first_page["results"] + second_page["results"]}) == 40
