from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.models import AuthSession, Member, SignInCode
from apps.accounts.tasks import delete_expired_credentials
from testing.api import JsonClient, create_api_client
from testing.factories import create_member, create_test_studio


@pytest.fixture
def second_membership(agent):
    studio = create_test_studio(name="Harbour Yoga")
    return create_member(studio, email=agent.user.email, status=Member.Status.INVITED)


def switch_studio(api, studio_id):
    return JsonClient(api.post("/auth/studio", {"studioId": studio_id}).json()["token"])


@pytest.mark.parametrize("token", [None, "not-a-token", "a.b.c"])
def test_missing_or_malformed_token_is_refused(token):
    assert JsonClient(token).get("/me").status_code == 401


@pytest.mark.parametrize(("age_days", "expected_status"), [(29, 200), (31, 401)])
def test_token_lasts_30_days(agent_api, time_machine, age_days, expected_status):
    time_machine.move_to(timezone.now() + timedelta(days=age_days))

    assert agent_api.get("/me").status_code == expected_status


def test_renewed_token_outlives_the_first_and_the_cleanup(agent_api, studio, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=29))
    renewed_api = switch_studio(agent_api, studio.id)
    time_machine.move_to(timezone.now() + timedelta(days=29))

    delete_expired_credentials()

    assert renewed_api.get("/me").status_code == 200


def test_cleanup_deletes_expired_sessions_and_codes(agent, agent_api, request_code, time_machine):
    request_code(agent.user.email)
    time_machine.move_to(timezone.now() + timedelta(days=31))

    delete_expired_credentials()

    assert (AuthSession.objects.count(), SignInCode.objects.count()) == (0, 0)


def test_switch_accepts_the_other_studios_invitation(agent_api, second_membership):
    me = switch_studio(agent_api, second_membership.studio_id).get("/me").json()

    assert (me["studio"]["name"], me["member"]["status"]) == ("Harbour Yoga", "active")


def test_switch_to_a_studio_without_membership_is_not_found(agent_api):
    assert agent_api.post("/auth/studio", {"studioId": create_test_studio().id}).status_code == 404


def test_sign_in_leaves_an_older_invitation_unaccepted(studio, sign_in):
    invitation = create_member(studio, status=Member.Status.INVITED)
    active_member = create_member(create_test_studio(), email=invitation.user.email)

    assert sign_in(invitation.user.email).get("/me").json()["member"]["id"] == str(active_member.id)


def test_choosing_one_of_two_invitations_accepts_only_that_one(studio, sign_in):
    older = create_member(studio, status=Member.Status.INVITED)
    newer = create_member(create_test_studio(), email=older.user.email, status=Member.Status.INVITED)

    switch_studio(sign_in(older.user.email), newer.studio_id)

    assert [Member.objects.get(id=member.id).status for member in (older, newer)] == ["invited", "active"]


def test_first_request_in_a_studio_accepts_its_invitation(studio, sign_in):
    older = create_member(studio, status=Member.Status.INVITED)
    create_member(create_test_studio(), email=older.user.email, status=Member.Status.INVITED)

    member = sign_in(older.user.email).get("/me").json()["member"]

    assert (member["id"], member["status"]) == (str(older.id), "active")


def test_sign_out_revokes_the_session_in_every_studio(agent_api, second_membership):
    second_api = switch_studio(agent_api, second_membership.studio_id)

    agent_api.post("/auth/sign-out")

    assert [api.get("/me").status_code for api in (agent_api, second_api)] == [401, 401]


def test_sign_out_keeps_other_devices_signed_in(agent, agent_api):
    create_api_client(agent).post("/auth/sign-out")

    assert agent_api.get("/me").status_code == 200


def test_member_renames_only_this_membership(agent_api, second_membership, published_frames):
    response = agent_api.patch("/me", {"name": "  Léo \n Marsh "})

    assert response.json()["member"]["name"] == "Léo Marsh"
    assert Member.objects.get(id=second_membership.id).name == second_membership.name
    assert [frame["data"]["resource"] for frame in published_frames] == ["members"]


@pytest.mark.parametrize("name", [" ", "a" * 101, "a\x00", None])
def test_invalid_name_is_refused(agent_api, name):
    assert agent_api.patch("/me", {"name": name}).json()["fields"].keys() == {"name"}


def test_member_cannot_change_their_own_role_through_me(agent_api):
    assert agent_api.patch("/me", {"name": "Leo", "role": "admin"}).json()["member"]["role"] == "agent"
