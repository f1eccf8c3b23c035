import asyncio

import pytest
from channels.db import database_sync_to_async
from django.db.models import F

from apps.accounts.models import AuthSession, Member
from apps.realtime import stream_states
from apps.realtime.stream_states import StreamState, fetch_stream_states, read_stream_state
from testing.factories import create_conversation

REVOCATIONS = {
    "sign-out": lambda member: AuthSession.objects.filter(user=member.user).delete(),
    "removal": lambda member: Member.objects.filter(id=member.id).update(status=Member.Status.REMOVED),
    "new invitation": lambda member: Member.objects.filter(id=member.id).update(
        access_version=F("access_version") + 1
    ),
}


def test_each_token_gets_the_sequence_of_its_own_studio(agent, agent_api, other_studio_api, conversation):
    states = fetch_stream_states({agent_api.token, other_studio_api.token})

    assert states[agent_api.token] == StreamState(agent.id, agent.studio_id, conversation.version)
    assert states[other_studio_api.token].sequence == 0


@pytest.mark.parametrize("revoke_access", REVOCATIONS.values(), ids=REVOCATIONS)
def test_token_that_the_api_refuses_has_no_state(agent, agent_api, admin_api, revoke_access):
    revoke_access(agent)

    assert agent_api.get("/me").status_code == 401
    assert list(fetch_stream_states({agent_api.token, admin_api.token})) == [admin_api.token]


def test_query_count_does_not_grow_with_the_tokens(
    agent_api, admin_api, other_studio_api, django_assert_num_queries
):
    with django_assert_num_queries(3):
        fetch_stream_states({agent_api.token, admin_api.token, other_studio_api.token})


async def test_concurrent_reads_share_one_batch(monkeypatch):
    batches = []
    monkeypatch.setattr(stream_states, "fetch_stream_states", lambda tokens: batches.append(tokens) or {})

    await asyncio.gather(read_stream_state("first"), read_stream_state("second"))

    assert batches == [{"first", "second"}]


async def test_cancelled_read_does_not_cancel_its_batch(agent, agent_api, admin_api):
    cancelled_read = asyncio.create_task(read_stream_state(admin_api.token))
    remaining_read = asyncio.create_task(read_stream_state(agent_api.token))
    await asyncio.sleep(0)

    cancelled_read.cancel()

    assert (await remaining_read).member_id == agent.id


async def test_later_read_sees_a_later_write(studio, agent_api):
    await read_stream_state(agent_api.token)

    conversation = await database_sync_to_async(create_conversation)(studio)

    assert (await read_stream_state(agent_api.token)).sequence == conversation.version
