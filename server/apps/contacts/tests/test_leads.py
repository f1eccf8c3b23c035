from datetime import timedelta
from itertools import product

import time_machine
from django.utils import timezone

from apps.contacts.models import Lead
from testing.factories import create_conversation

STAGES = Lead.Stage.values


def move_lead(api, conversation, stage):
    return api.patch(f"/leads/{conversation.contact.lead.id}", {"stage": stage})


def list_leads(api, stage, **query):
    return api.get("/leads", {"stage": stage, **query}).json()


def assert_counts_match_lists(api):
    list_lengths = {stage: len(list_leads(api, stage)["results"]) for stage in STAGES}
    assert api.get("/leads/counts").json() == list_lengths


def test_any_move_is_allowed(agent_api, conversation):
    for source_stage, target_stage in product(STAGES, repeat=2):
        move_lead(agent_api, conversation, source_stage)

        assert move_lead(agent_api, conversation, target_stage).json()["stage"] == target_stage


def test_move_stamps_the_time_and_a_repeated_request_does_not(agent_api, conversation):
    created_at = list_leads(agent_api, "new")["results"][0]["stageChangedAt"]
    with time_machine.travel(timezone.now() + timedelta(hours=1)):
        moved_at = move_lead(agent_api, conversation, "converted").json()["stageChangedAt"]

    assert moved_at > created_at
    assert move_lead(agent_api, conversation, "converted").json()["stageChangedAt"] == moved_at


def test_pages_list_the_most_recently_moved_first(agent_api, studio):
    conversations = [create_conversation(studio, name=name) for name in "ABC"]
    for index in [1, 2, 0]:
        move_lead(agent_api, conversations[index], "contacted")

    first_page = list_leads(agent_api, "contacted", limit=2)
    second_page = list_leads(agent_api, "contacted", cursor=first_page["nextCursor"])

    assert [lead["contactName"] for lead in first_page["results"] + second_page["results"]] == list("ACB")


def test_lead_of_an_archived_contact_is_hidden(agent_api, conversation):
    agent_api.patch(f"/contacts/{conversation.contact_id}", {"archived": True})

    assert agent_api.get("/leads").json()["results"] == []


def test_counts_match_the_lists_after_every_kind_of_change(agent_api, studio):
    first, second, _ = (create_conversation(studio).contact for _ in range(3))
    requests = [
        ("post", "/contacts", {"phone": "965555555"}),
        ("patch", f"/leads/{first.lead.id}", {"stage": "trial_booked"}),
        ("patch", f"/contacts/{first.id}", {"archived": True}),
        ("patch", f"/contacts/{first.id}", {"archived": True}),
        ("patch", f"/leads/{first.lead.id}", {"stage": "lost"}),
        ("patch", f"/contacts/{first.id}", {"archived": False}),
        ("delete", f"/contacts/{first.id}", None),
        ("patch", f"/contacts/{second.id}", {"archived": True}),
        ("delete", f"/contacts/{second.id}", None),
    ]
    for method, path, body in requests:
        assert getattr(agent_api, method)(path, body).status_code < 300
        assert_counts_match_lists(agent_api)


def test_unknown_stage_is_refused(agent_api, conversation):
    assert "stage" in move_lead(agent_api, conversation, "won").json()["fields"]


def test_leads_of_another_studio_are_not_found(other_studio_api, conversation):
    assert move_lead(other_studio_api, conversation, "lost").status_code == 404
    assert list_leads(other_studio_api, "new")["results"] == []
    assert other_studio_api.get("/leads/counts").json()["new"] == 0
