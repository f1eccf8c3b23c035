from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from apps.core.compiled_queries import compile_query
from apps.core.errors import NotFoundError
from apps.core.prepared_statements import execute_prepared
from apps.realtime.models import StudioSequence
from apps.realtime.publishing import Frame, publish_frames


class StudioEvents:
    """The events of one transaction. A function that takes `events` runs under the studio lock."""

    def __init__(self, studio_id: UUID, sequence: int):
        self.studio_id = studio_id
        self.sequence = sequence
        self.frames: list[Frame] = []

    def allocate_sequence(self) -> int:
        """Take the next number. Pass it to `add_frame`: a number without a frame is a gap for clients."""
        self.sequence += 1
        return self.sequence

    def allocate_gap(self) -> int:
        """Take a number that has no event, and announce it so that clients resynchronize."""
        self.frames.append({"type": "heartbeat", "sequence": self.allocate_sequence()})
        return self.sequence

    def add_frame(self, event_type: str, sequence: int, data: Any) -> None:
        self.frames.append({"type": event_type, "sequence": sequence, "data": data})

    def add_resource_change(self, resource: str, resource_id: UUID | None = None) -> None:
        """Invalidate the app's cached queries of `resource`: all of them when `resource_id` is None."""
        data = {"resource": resource, "id": str(resource_id) if resource_id else None}
        self.add_frame("resource.changed", self.allocate_sequence(), data)


@contextmanager
def lock_studio(studio_id: UUID) -> Iterator[StudioEvents]:
    """Open a transaction that holds the studio's sequence lock, and publish its events after commit.

    Read the rows to change inside the block. Do not nest blocks, and make no network call in one.
    """
    with transaction.atomic():
        counters = lock_counters(studio_id=studio_id)
        if not counters:
            raise NotFoundError(f"Studio with id={studio_id} does not exist.")
        events = StudioEvents(studio_id, counters[0].value)
        # Registered before the block's own commit hooks, so that the frames never wait for the task broker.
        transaction.on_commit(lambda: publish_frames(studio_id=studio_id, frames=events.frames), robust=True)
        yield events
        if events.frames and not advance_counter(counters[0], events.sequence):
            raise RuntimeError(f"lock_studio was nested for studio_id={studio_id}: sequences would repeat.")


@compile_query()
def lock_counters(*, studio_id: UUID) -> QuerySet[StudioSequence]:
    return StudioSequence.objects.filter(studio_id=studio_id).select_for_update()


@compile_query()
def list_counters(*, studio_id: UUID) -> QuerySet[StudioSequence]:
    return StudioSequence.objects.filter(studio_id=studio_id)


def advance_counter(counter: StudioSequence, value: int) -> bool:
    """Store `value`, and return False instead if the row has changed since `counter` was read."""
    sql = "UPDATE realtime_studiosequence SET value = $1 WHERE studio_id = $2 AND value = $3 RETURNING value"
    return bool(execute_prepared(sql, [value, counter.studio_id, counter.value]))


def get_committed_sequence(studio_id: UUID) -> int:
    [counter] = list_counters(studio_id=studio_id)
    return counter.value
