from unittest.mock import Mock

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.db import OperationalError

from apps.accounts.models import AuthSession, Member
from apps.accounts.services import team
from apps.conversations.models import Conversation
from apps.conversations.services import versioning
from config.asgi import application
from testing.api import JsonClient, create_api_client
from testing.concurrency import send_concurrently
from testing.factories import create_conversation, create_member, create_test_studio

MEMBER_OPERATIONS = [
    ("patch", "/members/{}"),
    ("delete", "/members/{}"),
    ("post", "/members/{}/resend-invitation"),
]


def demote_member(api, member):
    return api.patch(f"/members/{member.id}", {"role": "agent"})


def remove_member(api, member):
    return api.delete(f"/members/{member.id}")


@pytest.mark.parametrize(("method", "path"), [("post", "/members"), *MEMBER_OPERATIONS])
def test_agent_cannot_manage_the_team(agent_api, agent, method, path):
    response = getattr(agent_api, method)(path.format(agent.id), {"email": "a@example.com", "role": "admin"})

    assert response.status_code == 403


@pytest.mark.parametrize(("method", "path"), MEMBER_OPERATIONS)
def test_member_of_another_studio_is_not_found(other_studio_api, agent, method, path):
    assert getattr(other_studio_api, method)(path.format(agent.id), {"role": "admin"}).status_code == 404


def test_member_list_holds_only_the_own_studio(agent_api, admin, other_studio_api):
    assert [member["name"] for member in agent_api.get("/members").json()["results"]] == [
        "Ana Costa",
        "Leo Marsh",
    ]


def test_demotion_applies_to_an_existing_token(studio, admin, admin_api):
    demote_member(create_api_client(create_member(studio, role="admin")), admin)

    assert admin_api.post("/members", {"email": "a@example.com", "role": "agent"}).status_code == 403


@pytest.mark.parametrize("change_member", [demote_member, remove_member])
def test_last_active_admin_stays(studio, admin, admin_api, change_member):
    create_member(studio, role="admin", status=Member.Status.INVITED)

    response = change_member(admin_api, admin)

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")


@pytest.mark.parametrize("change_member", [demote_member, remove_member])
@pytest.mark.parametrize("target_indexes", [(0, 1), (1, 0)], ids=["themselves", "each other"])
def test_concurrent_changes_leave_one_admin(studio, change_member, target_indexes):
    admins = [create_member(studio, role="admin") for _ in range(2)]
    first_api, second_api = (create_api_client(admin) for admin in admins)
    first_target, second_target = (admins[index] for index in target_indexes)

    send_concurrently(
        [lambda: change_member(first_api, first_target), lambda: change_member(second_api, second_target)]
    )

    assert len(team.list_admin_ids(studio.id)) == 1


def test_removal_ends_requests_and_keeps_the_name(admin_api, agent, agent_api):
    remove_member(admin_api, agent)

    listed_member = admin_api.get("/members").json()["results"][1]
    assert agent_api.get("/me").status_code == 401
    assert (listed_member["name"], listed_member["status"]) == ("Leo Marsh", "removed")


async def test_removal_closes_the_socket(admin_api, agent, agent_api):
    socket = WebsocketCommunicator(application, f"/ws?token={agent_api.token}")
    await socket.connect()
    await socket.receive_json_from(timeout=10)

    await database_sync_to_async(remove_member)(admin_api, agent)

    while (output := await socket.receive_output(timeout=10))["type"] != "websocket.close":
        assert output["type"] == "websocket.send"
    assert output["code"] == 4401
    await socket.disconnect()


def test_removal_unassigns_each_conversation_with_an_event(studio, admin, admin_api, agent, published_frames):
    for assignee, is_archived in [(agent, False), (agent, False), (agent, True), (admin, False)]:
        changes = {"assigneeId": assignee.id, "archived": is_archived}
        admin_api.patch(f"/conversations/{create_conversation(studio).id}", changes)
    published_frames.clear()

    remove_member(admin_api, agent)

    unassigned_versions = Conversation.objects.filter(assignee=None).values_list("version", flat=True)
    sequences = [frame["sequence"] for frame in published_frames if frame["type"] == "conversation.updated"]
    assert len(sequences) == 3
    assert sequences == sorted(unassigned_versions)


def test_removal_unassigns_many_conversations_for_a_resynchronization(studio, admin_api, agent, monkeypatch):
    monkeypatch.setattr(versioning, "MAX_EVENT_COUNT", 1)
    ids = [create_conversation(studio).id for _ in range(2)]
    admin_api.post("/conversations/bulk", {"ids": ids, "assigneeId": agent.id})
    sequence = admin_api.get("/me").json()["sequence"]

    remove_member(admin_api, agent)

    changed = admin_api.get("/conversations/changes", {"afterSequence": sequence}).json()["results"]
    assert [conversation["assigneeId"] for conversation in changed] == [None, None]


def test_removal_that_fails_to_unassign_changes_nothing(admin, agent, agent_api, monkeypatch):
    monkeypatch.setattr(team, "change_conversations", Mock(side_effect=OperationalError))

    with pytest.raises(OperationalError):
        team.remove_member(actor=admin, member_id=agent.id)

    assert agent_api.get("/me").status_code == 200


def test_removal_ends_only_the_sessions_that_show_the_studio(admin_api, agent, agent_api):
    other_membership = create_member(create_test_studio(), email=agent.user.email)
    other_api = create_api_client(other_membership)

    remove_member(admin_api, agent)

    assert AuthSession.objects.get(user=agent.user).current_member == other_membership
    assert len(other_api.get("/me").json()["memberships"]) == 1


def test_removed_member_can_be_invited_again(admin_api, agent, sign_in):
    remove_member(admin_api, agent)

    admin_api.post("/members", {"email": agent.user.email, "role": "admin"})

    member = sign_in(agent.user.email).get("/me").json()["member"]
    assert (member["id"], member["name"], member["role"]) == (str(agent.id), "Leo Marsh", "admin")


def test_earlier_token_stays_revoked_after_a_new_invitation(admin_api, agent, agent_api, sign_in):
    other_studio_id = create_member(create_test_studio(), email=agent.user.email).studio_id
    other_api = JsonClient(agent_api.post("/auth/studio", {"studioId": other_studio_id}).json()["token"])
    remove_member(admin_api, agent)

    admin_api.post("/members", {"email": agent.user.email, "role": "agent"})

    assert other_api.post("/auth/studio", {"studioId": agent.studio_id}).status_code == 200
    assert agent_api.get("/me").status_code == 401
