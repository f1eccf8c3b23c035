import pytest

QUICK_REPLY = {"shortcut": "parking", "body": "Our courtyard has six spaces."}


def create_quick_reply_path(api):
    return f"/quick-replies/{api.post('/quick-replies', QUICK_REPLY).json()['id']}"


def list_bodies(api):
    return [item["body"] for item in api.get("/quick-replies").json()["results"]]


def test_shortcut_loses_its_slash_case_and_spaces(agent_api):
    response = agent_api.post("/quick-replies", {**QUICK_REPLY, "shortcut": " /Opening  Hours "})

    assert response.json()["shortcut"] == "opening-hours"


def test_duplicate_shortcut_is_refused(agent_api):
    agent_api.post("/quick-replies", QUICK_REPLY)

    response = agent_api.post("/quick-replies", {**QUICK_REPLY, "shortcut": "/Parking"})

    assert (response.status_code, response.json()["code"]) == (409, "duplicate")


@pytest.mark.parametrize(
    "values",
    [{"shortcut": "/"}, {"shortcut": "a" * 31}, {"shortcut": "a\0"}, {"body": " "}, {"body": "a" * 4097}],
)
def test_invalid_field_is_named(agent_api, values):
    response = agent_api.post("/quick-replies", {**QUICK_REPLY, **values})

    assert (response.status_code, list(response.json()["fields"])) == (400, list(values))


def test_each_change_is_announced(agent_api, published_frames):
    path = create_quick_reply_path(agent_api)
    agent_api.patch(path, {"body": "Full today."})
    agent_api.delete(path)

    assert [frame["data"]["resource"] for frame in published_frames] == ["quickReplies"] * 3
    assert list_bodies(agent_api) == []


def test_admin_edits_the_quick_reply_of_an_agent(admin_api, agent_api):
    admin_api.patch(create_quick_reply_path(agent_api), {"body": "Full today."})

    assert list_bodies(agent_api) == ["Full today."]


def test_agent_neither_edits_nor_deletes_the_quick_reply_of_another_member(admin_api, agent_api):
    path = create_quick_reply_path(admin_api)

    assert (agent_api.patch(path, {"body": "No"}).status_code, agent_api.delete(path).status_code) == (
        403,
        403,
    )


def test_another_studio_neither_lists_nor_deletes_the_quick_reply(agent_api, other_studio_api):
    path = create_quick_reply_path(agent_api)

    assert (list_bodies(other_studio_api), other_studio_api.delete(path).status_code) == ([], 404)
