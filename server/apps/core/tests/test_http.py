"""Requests through the ASGI application, which Django's test client bypasses."""

import json

import pytest
from asgiref.testing import ApplicationCommunicator
from django.db import OperationalError, connection

from apps.core.http_handler import SynchronousChainHandler
from config.asgi import application

LIMIT_BYTES = 1_000_000


async def send_request(method, path, *, headers=None, chunks=(b"",)):
    encoded_headers = [(name.encode(), str(value).encode()) for name, value in (headers or {}).items()]
    scope = {
        "type": "http",
        "method": method,
        "path": path,
        "headers": [(b"host", b"localhost"), *encoded_headers],
    }
    communicator = ApplicationCommunicator(application, scope)
    for index, chunk in enumerate(chunks, start=1):
        await communicator.send_input(
            {"type": "http.request", "body": chunk, "more_body": index < len(chunks)}
        )
    start, body = await communicator.receive_output(10), await communicator.receive_output(10)
    await communicator.wait(10)
    return start["status"], json.loads(body["body"])


async def test_declared_oversized_body_is_refused_before_any_of_it_arrives():
    headers = {"content-length": LIMIT_BYTES + 1}

    status_code, error = await send_request("POST", "/webhooks/gateway", headers=headers, chunks=())

    assert (status_code, error["code"]) == (413, "body_too_large")
    assert str(LIMIT_BYTES) in error["message"]


@pytest.mark.parametrize(("last_chunk", "expected_status"), [(b"", 401), (b"a", 413)])
async def test_chunked_body_is_refused_one_byte_past_the_limit(last_chunk, expected_status):
    status_code, _ = await send_request("POST", "/webhooks/gateway", chunks=[b"a" * LIMIT_BYTES, last_chunk])

    assert status_code == expected_status


async def test_health_is_ok():
    assert await send_request("GET", "/health") == (200, {"status": "ok"})


def test_database_connection_is_released_before_the_response_is_sent(rf):
    SynchronousChainHandler().get_response(rf.get("/health"))

    assert connection.connection is None


async def test_unknown_path_has_the_error_format():
    status_code, error = await send_request("GET", "/conversations/not-an-id")

    assert (status_code, error["code"]) == (404, "not_found")


def test_database_failure_is_503(agent_api):
    def fail_query(*arguments):
        raise OperationalError("The connection is closed.")

    with connection.execute_wrapper(fail_query):
        response = agent_api.get("/conversations")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")
