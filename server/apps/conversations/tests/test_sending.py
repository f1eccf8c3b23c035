from datetime import timedelta
from uuid import uuid4

from apps.conversations.models import Message
from testing.factories import create_conversation


def test_reply_reaches_the_gateway(agent_api, conversation, gateway, task_queue):
    agent_api.post(f"/conversations/{conversation.id}/messages", {"body": "See you at 18:00"})
    task_queue.run_queued()

    [request] = gateway.get_bodies("/messages")
    assert (request["recipientPhone"], request["body"]) == (conversation.contact.phone, "See you at 18:00")


def test_repeated_id_creates_one_message(agent_api, conversation):
    request = {"id": uuid4(), "body": "Hello"}

    agent_api.post(f"/conversations/{conversation.id}/messages", request)
    agent_api.post(f"/conversations/{conversation.id}/messages", request)

    assert Message.objects.filter(sender_type="member").count() == 1


def test_text_after_24_hours_is_refused(agent_api, studio):
    conversation = create_conversation(studio, age=timedelta(hours=24))

    response = agent_api.post(f"/conversations/{conversation.id}/messages", {"body": "Hello"})

    assert (response.status_code, response.json()["code"]) == (409, "window_closed")
