import asyncio
import json
import logging
import time
from contextlib import suppress
from typing import Any
from urllib.parse import parse_qs
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer

from apps.accounts.models import Member
from apps.accounts.tokens import decode_token, find_member
from apps.realtime.events import get_committed_sequence
from apps.realtime.publishing import build_frames_event, send_to_studio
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

    member: Member | None = None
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
        self.member = await database_sync_to_async(authenticate_token)(self.token)
        if self.member is None:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
        else:
            self.stream_task = asyncio.create_task(self.stream_events(self.member))

    async def stream_events(self, member: Member) -> None:
        close_code = UNAUTHORIZED_CLOSE_CODE
        try:
            async with subscribe_to_studio(member.studio_id) as queue:
                # The token is verified at each heartbeat, as Redis may lose a revocation.
                while (sequence := await read_sequence(self.token)) is not None:
                    await self.send(json.dumps({"type": "heartbeat", "sequence": sequence}))
                    with suppress(TimeoutError):
                        async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                            await self.forward_frames(queue, member)
        except Exception as error:
            logger.warning("The event stream of member_id=%s failed: %r", member.id, error)
            close_code = SERVER_ERROR_CLOSE_CODE
        self.member = None
        with suppress(OSError, RuntimeError):
            await self.close(close_code)

    async def forward_frames(self, queue: EventQueue, member: Member) -> None:
        """Return when the access of `member` has changed."""
        while True:
            event = await queue.get()
            if event["type"] == "forward_frames":
                for frame in event["frames"]:
                    await self.send(frame)
            elif event["member_id"] == str(member.id):
                return

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        """Relay a `typing` frame, the only frame that a client sends. Anything else is ignored."""
        conversation_id = parse_typing_frame(text_data or "")
        if self.member and conversation_id and time.monotonic() >= self.next_typing_time:
            self.next_typing_time = time.monotonic() + MIN_TYPING_INTERVAL_SECONDS
            data = {"conversationId": str(conversation_id), "memberId": str(self.member.id)}
            await send_to_studio(
                self.member.studio_id, build_frames_event([{"type": "typing", "data": data}])
            )


def authenticate_token(token: str) -> Member | None:
    claims = decode_token(token)
    return find_member(claims) if claims else None


@database_sync_to_async
def read_sequence(token: str) -> int | None:
    """Return the committed sequence of the token's studio, or None if the token is no longer valid."""
    member = authenticate_token(token)
    return get_committed_sequence(member.studio_id) if member else None


def parse_typing_frame(text: str) -> UUID | None:
    try:
        frame = json.loads(text[:MAX_CLIENT_FRAME_LENGTH])
        return UUID(str(frame["data"]["conversationId"])) if frame["type"] == "typing" else None
    except (ValueError, KeyError, TypeError):
        return None
