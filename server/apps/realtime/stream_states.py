"""Verify the tokens of a process's sockets, and read their studios' sequences, in batches.

With queries for each socket, the heartbeats of a few thousand fall behind while requests are busy.
"""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import NamedTuple
from uuid import UUID

from channels.db import database_sync_to_async

from apps.accounts.tokens import find_token_members
from apps.realtime.models import StudioSequence

# Not asgiref's shared thread, where Django sends the signals of each request.
batch_executor = ThreadPoolExecutor(1, thread_name_prefix="stream_states")


class StreamState(NamedTuple):
    member_id: UUID
    studio_id: UUID
    sequence: int


def fetch_stream_states(tokens: set[str]) -> dict[str, StreamState]:
    members = find_token_members(tokens)
    counters = StudioSequence.objects.in_bulk({member.studio_id for member in members.values()})
    return {
        token: StreamState(member.id, member.studio_id, counters[member.studio_id].value)
        for token, member in members.items()
    }


class Batch:
    """The tokens that are added before the event loop's next iteration."""

    def __init__(self) -> None:
        self.tokens: set[str] = set()
        self.has_started = False
        self.task = asyncio.create_task(self.fetch_states())

    async def fetch_states(self) -> dict[str, StreamState]:
        self.has_started = True
        fetch = database_sync_to_async(fetch_stream_states, thread_sensitive=False, executor=batch_executor)
        return await fetch(self.tokens)


latest_batch: Batch | None = None


async def read_stream_state(token: str) -> StreamState | None:
    """Return a state that is no older than this call, or None if `token` is not valid."""
    global latest_batch
    if latest_batch is None or latest_batch.has_started or latest_batch.task.cancelled():
        latest_batch = Batch()
    latest_batch.tokens.add(token)
    # Shielded: a socket that closes now must not cancel the batch that the others wait for.
    states = await asyncio.shield(latest_batch.task)
    return states.get(token)
