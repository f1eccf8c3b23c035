"""Publishing never fails its caller: clients detect a lost event by the gap in the sequence."""

import asyncio
import json
import logging
from concurrent.futures import wait
from functools import cache
from threading import Thread
from typing import Any
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 5
MAX_CALLER_WAIT_SECONDS = 1

Frame = dict[str, Any]


def get_group_name(studio_id: UUID) -> str:
    return f"studio.{studio_id}"


def build_frames_event(frames: list[Frame]) -> dict[str, Any]:
    """Encode each frame once, however many sockets receive it."""
    return {"type": "forward_frames", "frames": [json.dumps(frame) for frame in frames]}


@cache
def get_publisher_loop() -> asyncio.AbstractEventLoop:
    """The channel layer keeps one Redis connection per event loop, so one long-lived loop reuses it."""
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, name="publisher", daemon=True).start()
    return loop


async def send_to_studio(studio_id: UUID, event: dict[str, Any]) -> None:
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(get_group_name(studio_id), event)
    except Exception as error:
        logger.warning("An event for studio_id=%s was not published: %r", studio_id, error)


def publish_event(studio_id: UUID, event: dict[str, Any]) -> None:
    future = asyncio.run_coroutine_threadsafe(send_to_studio(studio_id, event), get_publisher_loop())
    # Without this backpressure, busy request threads would starve the publisher and build a backlog.
    wait([future], timeout=MAX_CALLER_WAIT_SECONDS)


def publish_frames(*, studio_id: UUID, frames: list[Frame]) -> None:
    """Publish `frames` now. Their transaction has committed."""
    if frames:
        publish_event(studio_id, build_frames_event(frames))


def publish_access_change(*, studio_id: UUID, member_id: UUID) -> None:
    """After commit, make the member's sockets verify their token, and close if it is revoked."""
    event = {"type": "verify_access", "member_id": str(member_id)}
    transaction.on_commit(lambda: publish_event(studio_id, event))
