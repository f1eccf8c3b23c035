import json
from collections.abc import Awaitable, Callable
from typing import Any

Event = dict[str, Any]
Receive = Callable[[], Awaitable[Event]]
Send = Callable[[Any], Awaitable[None]]


class BodyLimitMiddleware:
    """Answer 413 to an oversized body. Under ASGI, Django spools a whole body before any view runs."""

    def __init__(self, application: Callable[..., Awaitable[None]], get_limit: Callable[[Event], int]):
        self.application = application
        self.get_limit = get_limit

    async def __call__(self, scope: Event, receive: Receive, send: Send) -> None:
        limit_bytes = self.get_limit(scope)
        if int(dict(scope["headers"]).get(b"content-length", 0)) > limit_bytes:
            await send_too_large(send, limit_bytes)
            return

        received_bytes = 0

        async def receive_within_limit() -> Event:
            nonlocal received_bytes
            event = await receive()
            received_bytes += len(event.get("body", b""))
            if received_bytes <= limit_bytes:
                return event
            await send_too_large(send, limit_bytes)
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)


async def send_too_large(send: Send, limit_bytes: int) -> None:
    error = {"code": "body_too_large", "message": f"Request body exceeds the limit of {limit_bytes} bytes."}
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(error).encode()})
