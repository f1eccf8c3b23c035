"""The outbound client of the platform gateway. Callers decide whether and when to retry."""

import math
import time
from collections.abc import Iterator
from contextlib import contextmanager
from email.utils import mktime_tz, parsedate_tz
from functools import cache
from typing import Any
from urllib.parse import quote

import httpx
from django.conf import settings

from apps.core.text import sanitize_text

TIMEOUT_SECONDS = 10
MAX_RETRY_DELAY_SECONDS = 300


class GatewayError(Exception):
    pass


class GatewayUnavailableError(GatewayError):
    """A timeout, 429 or 5xx. The gateway may have acted, so a retry must reuse the idempotency key."""

    def __init__(self, message: str, retry_after_seconds: int = 0):
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds

    def get_retry_delay(self, attempt_count: int) -> int:
        """Return the seconds to wait after failed attempt number `attempt_count`: 1, 2, 4, 8, 16."""
        return min(max(2 ** (attempt_count - 1), self.retry_after_seconds), MAX_RETRY_DELAY_SECONDS)


class GatewayRejectedError(GatewayError):
    """Any other 4xx. It is final, and its message is written for staff."""

    def __init__(self, code: str, message: str):
        super().__init__(message)
        self.code = code


@cache
def get_http_client() -> httpx.Client:
    return httpx.Client(timeout=TIMEOUT_SECONDS)


def parse_body(response: httpx.Response) -> dict[str, Any]:
    response.read()
    try:
        body = response.json()
    except ValueError:
        return {}
    return body if isinstance(body, dict) else {}


def parse_retry_after(header: str) -> int:
    """Return the seconds that a Retry-After header asks for, as a number or an HTTP date, or 0."""
    try:
        retry_date = parsedate_tz(header)
        return math.ceil(mktime_tz(retry_date) - time.time() if retry_date else float(header))
    except (ValueError, OverflowError):
        return 0


def raise_for_status(response: httpx.Response) -> None:
    status_code = response.status_code
    if response.is_success:
        return
    if response.is_client_error and status_code != 429:
        body = parse_body(response)
        code = sanitize_text(body.get("code")) or f"http_{status_code}"
        raise GatewayRejectedError(code, sanitize_text(body.get("message")))
    retry_after_seconds = parse_retry_after(response.headers.get("Retry-After", ""))
    raise GatewayUnavailableError(f"Gateway answered with status {status_code}.", retry_after_seconds)


@contextmanager
def open_response(
    method: str, path: str, *, idempotency_key: str, body: dict[str, Any] | None = None
) -> Iterator[httpx.Response]:
    headers = {"Authorization": f"Bearer {settings.GATEWAY_API_KEY}", "Idempotency-Key": idempotency_key}
    try:
        with get_http_client().stream(
            method, settings.GATEWAY_URL + path, headers=headers, json=body
        ) as response:
            raise_for_status(response)
            yield response
    except httpx.RequestError as error:
        raise GatewayUnavailableError(f"{method} {path} failed with {type(error).__name__}.") from error


def post_to_gateway(
    path: str, body: dict[str, Any], *, idempotency_key: str, required_keys: tuple[str, ...] = ()
) -> dict[str, Any]:
    """POST `body` once and return the JSON response, which must hold each of `required_keys`."""
    with open_response("POST", path, idempotency_key=idempotency_key, body=body) as response:
        result = parse_body(response)
    missing_keys = [key for key in required_keys if not result.get(key)]
    if missing_keys:
        raise GatewayUnavailableError(f"The response to POST {path} lacks {missing_keys}.")
    return result


def stream_media(gateway_media_id: str) -> Iterator[bytes]:
    path = f"/media/{quote(gateway_media_id, safe='')}"
    with open_response("GET", path, idempotency_key=path) as response:
        yield from response.iter_bytes()
