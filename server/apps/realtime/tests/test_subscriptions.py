"""The subscription that a studio's sockets share, on the real Redis."""

import asyncio
from uuid import uuid4

import pytest
from channels.layers import get_channel_layer
from redis.asyncio.client import PubSub

from apps.realtime.publishing import get_group_name, send_to_studio
from apps.realtime.subscriptions import subscribe_to_studio

TIMEOUT_SECONDS = 10


@pytest.fixture
async def studio_id():
    yield uuid4()
    await get_channel_layer().flush()


@pytest.fixture
def fail_next_join(monkeypatch, studio_id):
    subscribe = PubSub.subscribe

    async def fail_group_subscription(self, channel_name):
        if get_group_name(studio_id) not in channel_name:
            return await subscribe(self, channel_name)
        monkeypatch.setattr(PubSub, "subscribe", subscribe)
        raise ConnectionError("Redis is unavailable.")

    monkeypatch.setattr(PubSub, "subscribe", fail_group_subscription)


def receive_event(queue):
    return asyncio.wait_for(queue.get(), TIMEOUT_SECONDS)


async def expect_failed_join(studio_id):
    with pytest.raises(ConnectionError):
        async with subscribe_to_studio(studio_id):
            pass


async def test_subscriber_that_leaves_does_not_end_the_subscription_of_another(studio_id):
    async with subscribe_to_studio(studio_id) as queue:
        async with subscribe_to_studio(studio_id):
            pass

        await send_to_studio(studio_id, {"index": 0})

        assert await receive_event(queue) == {"index": 0}


async def test_full_queue_loses_events_and_blocks_no_other_queue(studio_id, monkeypatch):
    monkeypatch.setattr("apps.realtime.subscriptions.MAX_QUEUE_SIZE", 1)
    async with subscribe_to_studio(studio_id) as full_queue, subscribe_to_studio(studio_id) as queue:
        for index in range(3):
            await send_to_studio(studio_id, {"index": index})
            assert await receive_event(queue) == {"index": index}

        assert full_queue.qsize() == 1


async def test_failed_join_leaves_no_member_in_the_group(studio_id, fail_next_join):
    await expect_failed_join(studio_id)

    assert get_channel_layer().groups == {}


async def test_subscription_after_a_failed_join_receives_events(studio_id, fail_next_join):
    await expect_failed_join(studio_id)

    async with subscribe_to_studio(studio_id) as queue:
        await send_to_studio(studio_id, {"index": 0})

        assert await receive_event(queue) == {"index": 0}
