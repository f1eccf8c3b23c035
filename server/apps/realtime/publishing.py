import json
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

Frame = dict[str, Any]


def get_group_name(studio_id: UUID) -> str:
    return f"studio.{studio_id}"


def build_frames_event(frames: list[Frame]) -> dict[str, Any]:
    """Encode each frame once, however many sockets receive it."""
    return {"type": "forward_frames", "frames": [json.dumps(frame) for frame in frames]}


def publish_on_commit(studio_id: UUID, event: dict[str, Any]) -> None:
    """A failed publish is logged and does not fail the caller: clients detect the sequence gap."""

    def publish_event() -> None:
        async_to_sync(channel_layers[DEFAULT_CHANNEL_LAYER].group_send)(get_group_name(studio_id), event)

    transaction.on_commit(publish_event, robust=True)


def publish_frames(*, studio_id: UUID, frames: list[Frame]) -> None:
    publish_on_commit(studio_id, build_frames_event(frames))


def publish_access_change(*, studio_id: UUID, member_id: UUID) -> None:
    """Make the member's sockets verify their token now, and close if it is revoked."""
    publish_on_commit(studio_id, {"type": "verify_access", "member_id": str(member_id)})
