"""The WebSocket, on the real Redis."""

import asyncio
from uuid import uuid4

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator

from apps.accounts.models import Member
from apps.realtime.consumers import HEARTBEAT_INTERVAL_SECONDS
from config.asgi import application
from testing.api import post_inbound_message

TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE = {"type": "websocket.close", "code": 4401}


@pytest.fixture
async def open_socket():
    sockets = []

    async def connect_socket(token, *, reads_heartbeat=True):
        socket = WebsocketCommunicator(application, f"/ws?token={token}")
        sockets.append(socket)
        await socket.connect(TIMEOUT_SECONDS)
        if reads_heartbeat:
            await receive_frame(socket)
        return socket

    yield connect_socket
    for socket in sockets:
        if not socket.future.done():
            await socket.disconnect(timeout=TIMEOUT_SECONDS)
    await get_channel_layer().flush()


@pytest.fixture
async def advance_clock(monkeypatch):
    """Returns a function that moves the event loop's clock, so that its timers fire without a wait."""
    loop = asyncio.get_running_loop()

    async def add_seconds(seconds):
        get_time = loop.time
        monkeypatch.setattr(loop, "time", lambda: get_time() + seconds)

    return add_seconds


def receive_frame(socket):
    return socket.receive_json_from(TIMEOUT_SECONDS)


def receive_message(studio, conversation):
    return database_sync_to_async(post_inbound_message)(studio, conversation.contact.phone)


def send_typing(socket, conversation_id):
    return socket.send_json_to({"type": "typing", "data": {"conversationId": str(conversation_id)}})


async def test_first_frame_is_a_heartbeat_with_the_sequence(open_socket, agent_api, conversation):
    socket = await open_socket(agent_api.token, reads_heartbeat=False)

    assert await receive_frame(socket) == {"type": "heartbeat", "sequence": conversation.version}


async def test_inbound_message_reaches_every_socket(open_socket, agent_api, admin_api, studio, conversation):
    sockets = [await open_socket(api.token) for api in (agent_api, admin_api)]

    await receive_message(studio, conversation)

    for socket in sockets:
        frames = [await receive_frame(socket), await receive_frame(socket)]
        assert [(frame["type"], frame["sequence"] - conversation.version) for frame in frames] == [
            ("message.created", 1),
            ("conversation.updated", 2),
        ]


async def test_socket_that_was_idle_for_30_seconds_gets_the_next_event(
    open_socket, advance_clock, agent_api, studio, conversation, caplog
):
    socket = await open_socket(agent_api.token)
    await advance_clock(30)
    assert (await receive_frame(socket))["type"] == "heartbeat"

    await receive_message(studio, conversation)

    assert (await receive_frame(socket))["type"] == "message.created"
    assert "Unexpected exception" not in caplog.text


async def test_another_studio_receives_nothing(
    open_socket, agent_api, other_studio_api, studio, conversation
):
    socket, other_socket = await open_socket(agent_api.token), await open_socket(other_studio_api.token)
    await receive_message(studio, conversation)
    await receive_frame(socket)

    await send_typing(other_socket, uuid4())

    assert (await receive_frame(other_socket))["type"] == "typing"


@pytest.mark.parametrize("token", ["", "not-a-token", "%ff%00"])
async def test_invalid_token_closes_the_socket(open_socket, token):
    socket = await open_socket(token, reads_heartbeat=False)

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_sign_out_closes_the_socket(open_socket, agent_api):
    socket = await open_socket(agent_api.token)

    await database_sync_to_async(agent_api.post)("/auth/sign-out")

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_revocation_that_redis_lost_applies_at_the_next_heartbeat(
    open_socket, advance_clock, agent_api
):
    socket = await open_socket(agent_api.token)
    await database_sync_to_async(Member.objects.update)(status=Member.Status.REMOVED)

    await advance_clock(HEARTBEAT_INTERVAL_SECONDS)

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_typing_is_relayed_with_its_member_and_no_sequence(open_socket, agent, agent_api, admin_api):
    sender, receiver = await open_socket(agent_api.token), await open_socket(admin_api.token)
    conversation_id = str(uuid4())

    await send_typing(sender, conversation_id)

    data = {"conversationId": conversation_id, "memberId": str(agent.id)}
    assert await receive_frame(receiver) == {"type": "typing", "data": data}


async def test_malformed_frames_are_ignored(open_socket, agent_api):
    socket = await open_socket(agent_api.token)
    for text in ["{", "[]", "null", "[" * 100_000, '{"type": "typing", "data": {"conversationId": 1}}']:
        await socket.send_to(text)
    await socket.send_to(bytes_data=b"\xff")

    await send_typing(socket, uuid4())

    assert (await receive_frame(socket))["type"] == "typing"


async def test_socket_that_fails_leaves_its_group(open_socket, agent_api, studio, conversation, monkeypatch):
    async def fail_send(*arguments):
        raise OSError("The client is gone.")

    socket = await open_socket(agent_api.token)
    monkeypatch.setattr("apps.realtime.consumers.StudioConsumer.send", fail_send)

    await receive_message(studio, conversation)

    assert await socket.receive_output(TIMEOUT_SECONDS) == {"type": "websocket.close", "code": 1011}
    assert get_channel_layer().groups == {}
