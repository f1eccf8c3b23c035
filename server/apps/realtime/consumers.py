import asyncio
import json
import logging
import time
from contextlib import suppress
from typing import Any
from urllib.parse import parse_qsl
from uuid import UUID

from channels.consumer import get_handler_name
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer

from apps.accounts.models import Member
from apps.accounts.tokens import decode_token, find_member
from apps.realtime.events import get_committed_sequence
from apps.realtime.publishing import build_frames_event, get_group_name, send_to_studio

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SECONDS = 20
MIN_TYPING_INTERVAL_SECONDS = 0.2
MAX_CLIENT_FRAME_LENGTH = 500
UNAUTHORIZED_CLOSE_CODE = 4401
SERVER_ERROR_CLOSE_CODE = 1011


class StudioConsumer(AsyncWebsocketConsumer):
    """Forward one studio's events to one device."""

    member: Member | None = None
    heartbeat_task: asyncio.Task[None] | None = None
    next_typing_time = 0.0

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        # Channels does not call `disconnect` after an exception, such as a send to a lost connection.
        try:
            await super().__call__(scope, receive, send)
        finally:
            if self.heartbeat_task:
                self.heartbeat_task.cancel()
            await self.leave_group()

    async def dispatch(self, message: dict[str, Any]) -> None:
        """Skip Channels' connection cleanup, which queues each event behind every socket's queries."""
        await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        # A client can read a close code only on an accepted socket.
        await self.accept()
        query = dict(parse_qsl(self.scope["query_string"].decode(errors="replace")))
        self.token = query.get("token", "missing")
        self.member = await database_sync_to_async(authenticate_token)(self.token)
        if self.member is None:
            await self.close_unauthorized()
            return
        await self.channel_layer.group_add(get_group_name(self.member.studio_id), self.channel_name)
        self.heartbeat_task = asyncio.create_task(self.send_heartbeats())

    async def leave_group(self) -> None:
        member, self.member = self.member, None
        if member:
            await self.channel_layer.group_discard(get_group_name(member.studio_id), self.channel_name)

    async def close_unauthorized(self) -> None:
        await self.leave_group()
        await self.close(UNAUTHORIZED_CLOSE_CODE)

    async def send_heartbeat(self) -> None:
        """Report the committed sequence. The token is verified each time, as Redis may lose a revocation."""
        sequence = await read_sequence(self.token)
        if sequence is None:
            await self.close_unauthorized()
        else:
            await self.send(json.dumps({"type": "heartbeat", "sequence": sequence}))

    async def send_heartbeats(self) -> None:
        try:
            while self.member:
                await self.send_heartbeat()
                await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        except Exception as error:
            logger.warning("A heartbeat failed: %r", error)
            with suppress(OSError, RuntimeError):
                await self.close(SERVER_ERROR_CLOSE_CODE)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        """Relay a `typing` frame, the only frame that a client sends. Anything else is ignored."""
        conversation_id = parse_typing_frame(text_data or "")
        if self.member and conversation_id and time.monotonic() >= self.next_typing_time:
            self.next_typing_time = time.monotonic() + MIN_TYPING_INTERVAL_SECONDS
            data = {"conversationId": str(conversation_id), "memberId": str(self.member.id)}
            await send_to_studio(
                self.member.studio_id, build_frames_event([{"type": "typing", "data": data}])
            )

    async def forward_frames(self, event: dict[str, Any]) -> None:
        if self.member:
            for frame in event["frames"]:
                await self.send(frame)

    async def verify_access(self, event: dict[str, Any]) -> None:
        if self.member and event["member_id"] == str(self.member.id):
            await self.send_heartbeat()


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
