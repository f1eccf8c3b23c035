"""Requests every operation of openapi.yaml as each kind of caller."""

import pytest

from apps.accounts.models import Member
from testing.api import JsonClient
from testing.factories import create_member, create_test_studio
from testing.operations import (
    ADMIN_EXAMPLES,
    AGENT_EXAMPLES,
    EXAMPLES,
    OPERATIONS,
    PUBLIC_OPERATION_IDS,
    populate_studio,
)


@pytest.fixture
def ids(admin):
    return populate_studio(admin)


@pytest.fixture
def foreign_ids():
    return populate_studio(create_member(create_test_studio(), role=Member.Role.ADMIN))


def list_unexpected_statuses(examples, api, ids, expected_status):
    statuses = [(example.operation_id, example.send_request(api, ids).status_code) for example in examples]
    return [(operation_id, status) for operation_id, status in statuses if status != expected_status]


def get_example_name(example):
    return example.operation_id


def test_every_operation_is_public_or_has_an_example():
    assert set(OPERATIONS) == PUBLIC_OPERATION_IDS | {example.operation_id for example in EXAMPLES}


def test_request_without_a_token_is_401(ids):
    assert list_unexpected_statuses(EXAMPLES, JsonClient(), ids, 401) == []


def test_removed_member_is_401(ids, admin_api, agent, agent_api):
    admin_api.delete(f"/members/{agent.id}")

    assert list_unexpected_statuses(EXAMPLES, agent_api, ids, 401) == []


def test_agent_on_an_admin_route_is_403(ids, agent_api):
    assert list_unexpected_statuses(ADMIN_EXAMPLES, agent_api, ids, 403) == []


def test_each_id_of_another_studio_is_404(ids, foreign_ids, admin_api):
    statuses = {
        (example.operation_id, name): example.send_request(
            admin_api, ids | {name: foreign_ids[name]}
        ).status_code
        for example in EXAMPLES
        for name in example.list_placeholders()
    }

    assert {request: status for request, status in statuses.items() if status != 404} == {}


def test_no_response_names_a_row_of_another_studio(ids, foreign_ids, admin_api):
    reads = [example for example in EXAMPLES if OPERATIONS[example.operation_id]["method"] == "get"]

    bodies = "".join(example.send_request(admin_api, ids).content.decode() for example in reads)

    assert [name for name, foreign_id in foreign_ids.items() if str(foreign_id) in bodies] == []


@pytest.mark.parametrize("example", AGENT_EXAMPLES, ids=get_example_name)
def test_agent_route_accepts_an_agent(example, ids, agent_api):
    response = example.send_request(agent_api, ids)

    assert response.status_code < 300, response.content


@pytest.mark.parametrize("example", ADMIN_EXAMPLES, ids=get_example_name)
def test_admin_route_accepts_an_admin(example, ids, admin_api):
    response = example.send_request(admin_api, ids)

    assert response.status_code < 300, response.content
