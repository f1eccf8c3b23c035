import socket
import time

import httpx
import pytest
from django.utils.http import http_date

from apps.gateway import client
from apps.gateway.client import GatewayRejectedError, GatewayUnavailableError, post_to_gateway


def post_message():
    return post_to_gateway("/messages", {}, idempotency_key="key-1", required_keys=("externalId",))


def test_request_carries_the_api_key_and_the_idempotency_key(gateway, settings):
    post_message()

    [request] = gateway.requests["/messages"]
    assert request.headers["Authorization"] == f"Bearer {settings.GATEWAY_API_KEY}"
    assert request.headers["Idempotency-Key"] == "key-1"


@pytest.mark.parametrize(
    ("body", "expected_code", "expected_text"),
    [
        ({"code": "blocked", "message": "a\x00"}, "blocked", "a\ufffd"),
        ({"code": None, "message": None}, "http_403", ""),
        (b"<html>", "http_403", ""),
    ],
)
def test_client_error_is_a_rejection_with_storable_text(gateway, body, expected_code, expected_text):
    gateway.queue_response("/messages", 403, body)

    with pytest.raises(GatewayRejectedError) as raised:
        post_message()

    assert (raised.value.code, str(raised.value)) == (expected_code, expected_text)


@pytest.mark.parametrize(("status_code", "body"), [(429, {}), (500, {}), (200, b"<html>"), (200, [1])])
def test_indefinite_response_can_be_retried(gateway, status_code, body):
    gateway.queue_response("/messages", status_code, body)

    with pytest.raises(GatewayUnavailableError):
        post_message()


def test_timeout_can_be_retried(settings, monkeypatch):
    monkeypatch.setattr(client, "get_http_client", lambda: httpx.Client(timeout=0.05))
    with socket.create_server(("127.0.0.1", 0)) as unresponsive_server:
        settings.GATEWAY_URL = f"http://127.0.0.1:{unresponsive_server.getsockname()[1]}"

        with pytest.raises(GatewayUnavailableError, match="Timeout"):
            post_message()


def test_retry_delay_follows_retry_after_up_to_five_minutes(time_machine):
    time_machine.move_to(1_800_000_000, tick=False)
    expected_delays = {
        "7": 7,
        http_date(time.time() + 60): 60,
        "86400": 300,
        "-5": 1,
        "soon": 1,
        "9" * 5000: 1,
    }

    for header, expected_delay in expected_delays.items():
        error = GatewayUnavailableError("", client.parse_retry_after(header))
        assert error.get_retry_delay(attempt_count=1) == expected_delay
