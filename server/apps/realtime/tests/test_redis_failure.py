import socket
from functools import partialmethod

import pytest
from celery import Task

from apps.conversations.models import Message
from apps.conversations.tests.helpers import post_reply
from config import celery_app
from testing.api import JsonClient

# Read before the `task_queue` fixture replaces it.
APPLY_ASYNC = Task.apply_async


@pytest.fixture
def broken_redis(settings, monkeypatch, task_queue):
    """A socket that replaces Redis. It refuses connections until `listen`, and then never answers."""
    with socket.socket() as server:
        server.bind(("127.0.0.1", 0))
        url = f"redis://127.0.0.1:{server.getsockname()[1]}"
        layer = settings.CHANNEL_LAYERS["default"]
        host = {**layer["CONFIG"]["hosts"][0], "address": url}
        settings.CHANNEL_LAYERS = {"default": {**layer, "CONFIG": {"hosts": [host]}}}
        settings.CACHES = {"default": {**settings.CACHES["default"], "LOCATION": url}}
        connection = celery_app.connection_for_write(url)
        monkeypatch.setattr(Task, "apply_async", partialmethod(APPLY_ASYNC, connection=connection))
        yield server


@pytest.mark.parametrize("is_listening", [False, True], ids=["refusing", "unresponsive"])
def test_reply_is_saved_and_confirmed(agent_api, conversation, broken_redis, is_listening, caplog):
    if is_listening:
        broken_redis.listen()

    response = post_reply(agent_api, conversation)

    assert response.status_code == 201
    assert Message.objects.filter(status="queued").exists()
    assert "enqueue_task" in caplog.text


def test_health_names_redis(broken_redis):
    response = JsonClient().get("/health")

    assert (response.status_code, response.json()["message"]) == (503, "Redis is unavailable.")
