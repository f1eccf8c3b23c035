import asyncio
import json
import logging
import time
from contextlib import suppress
from typing import Any
from urllib.parse import parse_qs
from uuid import UUID

from channels.generic.websocket import AsyncWebsocketConsumer

from apps.realtime.publishing import build_frames_event, send_to_studio
from apps.realtime.stream_states import StreamState, read_stream_state
from apps.realtime.subscriptions import EventQueue, subscribe_to_studio

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SECONDS = 20
MIN_TYPING_INTERVAL_SECONDS = 0.2
MAX_CLIENT_FRAME_LENGTH = 500
UNAUTHORIZED_CLOSE_CODE = 4401
SERVER_ERROR_CLOSE_CODE = 1011


class StudioConsumer(AsyncWebsocketConsumer):
    """Forward one studio's events to one device."""

    # No layer has this alias, so Channels opens no channel per socket: events come from subscribe_to_studio.
    channel_layer_alias = "none"

    # None unless the socket is authenticated.
    state: StreamState | None = None
    stream_task: asyncio.Task[None] | None = None
    next_typing_time = 0.0

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        # Channels does not call `disconnect` after an exception, such as a send to a lost connection.
        try:
            await super().__call__(scope, receive, send)
        finally:
            if self.stream_task:
                self.stream_task.cancel()

    async def connect(self) -> None:
        # A client can read a close code only on an accepted socket.
        await self.accept()
        query = parse_qs(self.scope["query_string"].decode(errors="replace"))
        self.token = query.get("token", ["missing"])[0]
        self.state = await read_stream_state(self.token)
        if self.state is None:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
        else:
            self.stream_task = asyncio.create_task(
                self.stream_events(self.state.studio_id, self.state.member_id)
            )

    async def stream_events(self, studio_id: UUID, member_id: UUID) -> None:
        close_code = UNAUTHORIZED_CLOSE_CODE
        try:
            async with subscribe_to_studio(studio_id) as queue:
                # The token is verified at each heartbeat, as Redis may lose a revocation.
                while state := await read_stream_state(self.token):
                    await self.send(json.dumps({"type": "heartbeat", "sequence": state.sequence}))
                    with suppress(TimeoutError):
                        async with asyncio.timeout_at(get_next_heartbeat_time()):
                            await self.forward_frames(queue, member_id)
        except Exception as error:
            logger.warning("The event stream of member_id=%s failed: %r", member_id, error)
            close_code = SERVER_ERROR_CLOSE_CODE
        self.state = None
        with suppress(OSError, RuntimeError):
            await self.close(close_code)

    async def forward_frames(self, queue: EventQueue, member_id: UUID) -> None:
        """Return when the member's access has changed."""
        while True:
            event = await queue.get()
            if event["type"] == "forward_frames":
                for frame in event["frames"]:
                    await self.send(frame)
            elif event["member_id"] == str(member_id):
                return

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        """Relay a `typing` frame, the only frame that a client sends. Anything else is ignored."""
        conversation_id = parse_typing_frame(text_data or "")
        if self.state and conversation_id and time.monotonic() >= self.next_typing_time:
            self.next_typing_time = time.monotonic() + MIN_TYPING_INTERVAL_SECONDS
            data = {"conversationId": str(conversation_id), "memberId": str(self.state.member_id)}
            await send_to_studio(self.state.studio_id, build_frames_event([{"type": "typing", "data": data}]))


def get_next_heartbeat_time() -> int:
    """Return a whole second of the event loop's clock, so that many sockets share one batch of queries."""
    return int(asyncio.get_running_loop().time()) + HEARTBEAT_INTERVAL_SECONDS


def parse_typing_frame(text: str) -> UUID | None:
    try:
        frame = json.loads(text[:MAX_CLIENT_FRAME_LENGTH])
        return UUID(str(frame["data"]["conversationId"])) if frame["type"] == "typing" else None
    except (ValueError, KeyError, TypeError):
        return None
