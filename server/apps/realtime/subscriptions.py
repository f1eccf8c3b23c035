"""One channel-layer subscription per studio in each process, shared by the studio's sockets.

With one per socket, each socket would decode and dispatch every event again.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import Any
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers

from apps.realtime.publishing import get_group_name

EventQueue = asyncio.Queue[dict[str, Any]]

# A socket that is further behind loses events, which its client detects as a gap.
MAX_QUEUE_SIZE = 1000


class StudioSubscription:
    def __init__(self, studio_id: UUID):
        self.group_name = get_group_name(studio_id)
        self.layer = channel_layers[DEFAULT_CHANNEL_LAYER]
        self.queues: set[EventQueue] = set()
        self.channel_task = asyncio.create_task(self.join_group())
        self.distribution_task = asyncio.create_task(self.distribute_events())

    async def join_group(self) -> str:
        channel_name = await self.layer.new_channel()
        try:
            await self.layer.group_add(self.group_name, channel_name)
        except Exception:
            # The layer has recorded the member already, and would queue events for it without a reader.
            await self.layer.group_discard(self.group_name, channel_name)
            raise
        return channel_name

    async def distribute_events(self) -> None:
        channel_name = await self.channel_task
        try:
            while True:
                event = await self.layer.receive(channel_name)
                for queue in self.queues:
                    with suppress(asyncio.QueueFull):
                        queue.put_nowait(event)
        finally:
            await self.layer.group_discard(self.group_name, channel_name)


subscriptions: dict[UUID, StudioSubscription] = {}


@asynccontextmanager
async def subscribe_to_studio(studio_id: UUID) -> AsyncIterator[EventQueue]:
    """Yield a queue that receives each event published to the studio from now on."""
    if studio_id not in subscriptions or subscriptions[studio_id].distribution_task.done():
        subscriptions[studio_id] = StudioSubscription(studio_id)
    subscription = subscriptions[studio_id]
    queue: EventQueue = asyncio.Queue(MAX_QUEUE_SIZE)
    subscription.queues.add(queue)
    try:
        # Shielded: a socket that closes now must not cancel the join that the others wait for.
        await asyncio.shield(subscription.channel_task)
        yield queue
    finally:
        subscription.queues.remove(queue)
        if not subscription.queues:
            if subscriptions.get(studio_id) is subscription:
                del subscriptions[studio_id]
            # Waiting for the join first lets the distribution task leave the group that it joined.
            await asyncio.wait([subscription.channel_task])
            subscription.distribution_task.cancel()
            # A failed join has already been raised to each subscriber.
            await asyncio.gather(subscription.distribution_task, return_exceptions=True)
