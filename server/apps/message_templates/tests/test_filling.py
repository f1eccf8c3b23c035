from datetime import timedelta

import pytest

from apps.message_templates.models import MessageTemplate
from testing.factories import create_conversation, create_test_studio


@pytest.fixture
def send_template(agent_api, studio):
    """Send a new template into a conversation whose window has closed."""
    conversation = create_conversation(studio, age=timedelta(hours=25))

    def post_message(variables, body_text="Hi {{1}}!", status="approved", owner=studio):
        template = MessageTemplate.objects.create(
            studio=owner, name="Greeting", language="en", body_text=body_text, status=status
        )
        request = {"kind": "template", "templateId": template.id, "variables": variables}
        return agent_api.post(f"/conversations/{conversation.id}/messages", request)

    return post_message


@pytest.mark.parametrize("variable", ["Maya\nL", "Maya\tL", "Maya     L", " Maya L "])
def test_whitespace_in_a_variable_is_collapsed(send_template, gateway, task_queue, variable):
    send_template([variable])
    task_queue.run_queued()

    [request] = gateway.get_bodies("/messages")
    assert request["body"] == "Hi Maya L!"
    assert request["template"] == {"name": "Greeting", "language": "en", "variables": ["Maya L"]}


@pytest.mark.parametrize("variable", ["", " \n\t", "\u00a0"])
def test_blank_variable_is_refused(send_template, variable):
    response = send_template([variable])

    assert (response.status_code, list(response.json()["fields"])) == (400, ["variables.0"])


@pytest.mark.parametrize("variables", [[], ["Maya", "Leo"]])
def test_wrong_variable_count_is_refused(send_template, variables):
    response = send_template(variables)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["variables"])


def test_variable_that_looks_like_a_placeholder_stays_text(send_template):
    response = send_template(["{{2}}", r"\1"], body_text="{{1}} {{2}} {{1}}")

    assert response.json()["body"] == r"{{2}} \1 {{2}}"


def test_filled_template_of_1024_characters_is_sent(send_template):
    assert len(send_template(["a" * 1020]).json()["body"]) == 1024


def test_filled_template_of_1025_characters_is_refused_with_the_limit(send_template):
    error = send_template(["a" * 1021]).json()

    assert error["code"] == "body_too_long"
    assert "1024" in error["message"]


@pytest.mark.parametrize("status", ["pending", "rejected"])
def test_unapproved_template_is_refused(send_template, status):
    response = send_template(["Maya"], status=status)

    assert (response.status_code, response.json()["code"]) == (409, "template_not_approved")


def test_template_of_another_studio_is_not_found(send_template):
    assert send_template(["Maya"], owner=create_test_studio()).status_code == 404
