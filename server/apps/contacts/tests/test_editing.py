from functools import partial

import pytest

from apps.contacts.models import Contact
from testing.api import create_api_client, post_inbound_message
from testing.concurrency import send_concurrently
from testing.factories import create_conversation


@pytest.fixture
def contact_path(conversation):
    return f"/contacts/{conversation.contact_id}"


def get_conversation(api, conversation_id):
    return api.get(f"/conversations/{conversation_id}").json()


def test_walk_in_gets_a_new_lead_and_a_conversation_with_a_closed_window(agent_api):
    contact = agent_api.post("/contacts", {"name": " Noah   Petit ", "phone": "912 345 678"}).json()

    lead = contact["lead"]
    assert (contact["name"], contact["phone"]) == ("Noah Petit", "+351912345678")
    assert (lead["stage"], lead["source"]) == ("new", "walk_in")
    response = agent_api.post(f"/conversations/{lead['conversationId']}/messages", {"body": "Hello"})
    assert response.json()["code"] == "window_closed"


def test_duplicate_phone_names_the_existing_contact(agent_api, studio, contact_path):
    create_conversation(studio, name="Bia Souza", phone="+5531988880101")

    for response in [
        agent_api.post("/contacts", {"phone": "+55 31 8888-0101"}),
        agent_api.patch(contact_path, {"phone": "+55 31 98888-0101"}),
    ]:
        assert (response.status_code, response.json()["code"]) == (409, "duplicate_phone")
        assert "Bia Souza" in response.json()["message"]


def test_simultaneous_requests_with_one_phone_create_one_contact(agent):
    requests = [partial(create_api_client(agent).post, "/contacts", {"phone": "912345678"}) for _ in range(3)]

    assert send_concurrently(requests) == [201, 409, 409]


def test_lookup_finds_the_owner_of_a_number_only_in_its_studio(agent_api, other_studio_api, studio):
    create_conversation(studio, name="Bia Souza", phone="+351912345678")
    path = "/contacts/phone-lookup?phone=912-345-678"

    assert agent_api.get(path).json()["contact"]["name"] == "Bia Souza"
    assert other_studio_api.get(path).json() == {"phone": "+351912345678", "contact": None}


def test_two_members_who_change_different_fields_keep_both_changes(agent_api, admin_api, contact_path):
    agent_api.patch(contact_path, {"customFields": {"Goal": "Strength", "Prefers": "Evenings", "Mat": "2"}})

    agent_api.patch(contact_path, {"email": "maya@example.com", "customFields": {"Goal": "Posture"}})
    contact = admin_api.patch(contact_path, {"name": "Maya L", "customFields": {"Mat": None}}).json()

    assert (contact["name"], contact["email"]) == ("Maya L", "maya@example.com")
    assert contact["customFields"] == {"Goal": "Posture", "Prefers": "Evenings"}


def test_custom_field_limit_applies_to_the_merged_fields(agent_api, contact_path):
    agent_api.patch(contact_path, {"customFields": {f"Field {index}": "x" for index in range(50)}})

    refusal = agent_api.patch(contact_path, {"name": "Changed", "customFields": {"Extra": "x"}})
    replacement = agent_api.patch(contact_path, {"customFields": {"Extra": "x", "Field 0": None}})

    assert refusal.json()["code"] == "too_many_custom_fields"
    assert (replacement.json()["name"], len(replacement.json()["customFields"])) == ("Maya Lindqvist", 50)


@pytest.mark.parametrize(
    "changes",
    [
        {"name": "a" * 101},
        {"name": "a\x00"},
        {"phone": ""},
        {"phone": "12"},
        {"email": "maya@"},
        {"customFields": ["Goal"]},
        {"customFields": {" ": "x"}},
        {"customFields": {"a\x00": "x"}},
        {"customFields": {"a" * 51: "x"}},
        {"customFields": {"Goal": "a" * 501}},
        {"customFields": {"Goal": {"nested": "x"}}},
    ],
)
def test_invalid_input_is_refused_with_its_field(agent_api, contact_path, changes):
    response = agent_api.patch(contact_path, changes)

    assert response.status_code == 400
    assert {path.split(".")[0] for path in response.json()["fields"]} == set(changes)


def test_new_name_reaches_the_inbox_row_and_keeps_the_window(agent_api, conversation, contact_path):
    agent_api.patch(contact_path, {"name": "Maya Berg"})

    row = get_conversation(agent_api, conversation.id)
    assert row["contactName"] == "Maya Berg"
    assert row["version"] > conversation.version
    assert row["lastInboundAt"] is not None


def test_new_phone_closes_the_window(agent_api, conversation, contact_path):
    agent_api.patch(contact_path, {"phone": "965 555 555"})

    row = get_conversation(agent_api, conversation.id)
    assert (row["contactPhone"], row["lastInboundAt"]) == ("+351965555555", None)


def test_another_spelling_of_the_same_phone_keeps_the_window(agent_api, conversation, contact_path):
    agent_api.patch(contact_path, {"phone": conversation.contact.phone.removeprefix("+351")})

    assert get_conversation(agent_api, conversation.id)["lastInboundAt"] is not None


@pytest.mark.parametrize(("staff_name", "expected_name"), [("Maya Berg", "Maya Berg"), ("", "maya 🌸")])
def test_profile_name_replaces_only_a_name_that_staff_did_not_set(
    agent_api, studio, conversation, contact_path, staff_name, expected_name
):
    agent_api.patch(contact_path, {"name": staff_name})

    post_inbound_message(studio, phone=conversation.contact.phone, profileName="maya 🌸")

    assert agent_api.get(contact_path).json()["name"] == expected_name


def test_archived_contact_who_writes_is_restored(agent_api, studio, conversation, contact_path):
    agent_api.patch(contact_path, {"archived": True})

    post_inbound_message(studio, phone=conversation.contact.phone)

    assert agent_api.get(contact_path).json()["archived"] is False
    assert agent_api.get("/leads/counts").json()["new"] == 1


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_contact_of_another_studio_is_not_found(other_studio_api, contact_path, method):
    assert getattr(other_studio_api, method)(contact_path).status_code == 404
    assert Contact.objects.count() == 1
