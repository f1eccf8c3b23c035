from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from apps.message_templates.models import MessageTemplate
from apps.message_templates.services import templates
from apps.message_templates.tasks import requeue_due_submissions
from testing.api import post_webhook
from testing.factories import create_test_studio

TEMPLATE = {"name": "Class reminder", "language": "en", "bodyText": "Hi {{1}}, see you on {{2}}."}


@pytest.fixture
def template_id(admin_api):
    return admin_api.post("/templates", TEMPLATE).json()["id"]


def list_outcomes(api):
    return [(item["status"], item["rejectionReason"]) for item in api.get("/templates").json()["results"]]


def run_after_each_backoff(task_queue):
    with time_machine.travel(timezone.now()) as clock:
        while task_queue:
            clock.shift(task_queue[0].countdown)
            task_queue.run_queued()


def test_new_template_is_pending(admin_api):
    template = admin_api.post("/templates", TEMPLATE).json()

    assert (template["status"], template["approved"], template["variableCount"]) == ("pending", False, 2)


def test_template_is_submitted_once_although_its_task_repeats(template_id, studio, gateway, task_queue):
    requeue_due_submissions()
    task_queue.run_queued()

    assert gateway.get_bodies("/templates") == [{"id": template_id, "studioId": str(studio.id), **TEMPLATE}]


def test_lost_task_is_recovered(template_id, gateway, task_queue):
    task_queue.clear()

    requeue_due_submissions()
    task_queue.run_queued()

    assert len(gateway.get_bodies("/templates")) == 1


def test_unavailable_gateway_is_retried_under_the_same_key(template_id, admin_api, gateway, task_queue):
    gateway.queue_response("/templates", 503)

    run_after_each_backoff(task_queue)

    assert gateway.get_idempotency_keys("/templates") == [template_id] * 2
    assert list_outcomes(admin_api) == [("pending", "")]


def test_template_is_rejected_after_five_retries(template_id, admin_api, gateway, task_queue):
    for _ in range(6):
        gateway.queue_response("/templates", 503)

    run_after_each_backoff(task_queue)

    assert len(gateway.get_bodies("/templates")) == 6
    assert list_outcomes(admin_api) == [("rejected", "The channel didn't answer. Submit the template again.")]


def test_refused_submission_shows_the_gateway_message(template_id, admin_api, gateway, task_queue):
    gateway.queue_response("/templates", 422, {"code": "language", "message": "Unsupported language"})

    task_queue.run_until_empty()

    assert list_outcomes(admin_api) == [("rejected", "Unsupported language")]


@pytest.mark.parametrize(
    ("review", "expected_outcome"),
    [({"approved": True}, ("approved", "")), ({"approved": False, "reason": "Spam"}, ("rejected", "Spam"))],
)
def test_repeated_review_is_stored_and_announced_once(
    template_id, studio, admin_api, published_frames, review, expected_outcome
):
    post_webhook(studio, "template.reviewed", templateId=template_id, **review)
    post_webhook(studio, "template.reviewed", templateId=template_id, **review)

    assert list_outcomes(admin_api) == [expected_outcome]
    assert [frame["data"] for frame in published_frames] == [{"resource": "templates", "id": template_id}]


def test_review_during_a_backoff_ends_the_retries(template_id, studio, gateway, task_queue):
    gateway.queue_response("/templates", 503)
    task_queue.run_queued()

    post_webhook(studio, "template.reviewed", templateId=template_id, approved=True)
    run_after_each_backoff(task_queue)

    assert len(gateway.get_bodies("/templates")) == 1


def test_review_of_a_deleted_template_is_acknowledged(studio):
    assert post_webhook(studio, "template.reviewed", templateId=uuid4(), approved=True).status_code == 204


def test_review_for_another_studio_changes_nothing(template_id, admin_api):
    post_webhook(create_test_studio(), "template.reviewed", templateId=template_id, approved=True)

    assert list_outcomes(admin_api) == [("pending", "")]


def test_resubmission_replaces_the_rejected_template(template_id, studio, admin_api):
    post_webhook(studio, "template.reviewed", templateId=template_id, approved=False)

    admin_api.post("/templates", TEMPLATE)

    assert list_outcomes(admin_api) == [("pending", "")]


def test_name_is_unique_per_language_in_any_case(template_id, admin_api):
    duplicate = admin_api.post("/templates", {**TEMPLATE, "name": " class  REMINDER"})
    translation = admin_api.post("/templates", {**TEMPLATE, "language": "pt_BR"})

    assert (duplicate.json()["code"], translation.status_code) == ("duplicate", 201)


@pytest.mark.parametrize(
    "body_text", [" ", "{{name}}", "{{1}", "{{0}}", "{{2}}", "{{11}}", "a" * 1025, "a\0"]
)
def test_invalid_text_is_refused(admin_api, body_text):
    response = admin_api.post("/templates", {**TEMPLATE, "bodyText": body_text})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["bodyText"])


def test_spaces_inside_a_placeholder_are_removed(admin_api):
    response = admin_api.post("/templates", {**TEMPLATE, "bodyText": "Hi {{ 1 }}!"})

    assert response.json()["bodyText"] == "Hi {{1}}!"


def test_agent_neither_creates_nor_deletes_templates(template_id, agent_api):
    responses = [agent_api.post("/templates", TEMPLATE), agent_api.delete(f"/templates/{template_id}")]

    assert [response.status_code for response in responses] == [403, 403]


def test_another_studio_neither_lists_nor_deletes_the_template(template_id, other_studio_api):
    assert list_outcomes(other_studio_api) == []
    assert other_studio_api.delete(f"/templates/{template_id}").status_code == 404


def test_deleted_template_is_not_submitted(template_id, admin_api, gateway, task_queue):
    admin_api.delete(f"/templates/{template_id}")
    task_queue.run_until_empty()

    assert (list_outcomes(admin_api), gateway.get_bodies("/templates")) == ([], [])


def test_rejected_template_is_resubmitted_above_the_limit(template_id, admin_api, monkeypatch):
    MessageTemplate.objects.update(status=MessageTemplate.Status.REJECTED)
    monkeypatch.setattr(templates, "MAX_TEMPLATE_COUNT", 0)

    admin_api.post("/templates", TEMPLATE)

    assert list_outcomes(admin_api) == [("pending", "")]
