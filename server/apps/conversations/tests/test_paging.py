from datetime import timedelta

from testing.factories import create_conversation


def fetch_all_ids(api, limit):
    ids, cursor = [], ""
    while cursor is not None:
        page = api.get("/conversations", {"limit": limit, "cursor": cursor}).json()
        ids += [conversation["id"] for conversation in page["results"]]
        cursor = page["nextCursor"]
    return ids


def test_pages_list_pinned_rows_first_then_the_most_recent(agent_api, studio):
    ids = [str(create_conversation(studio, age=timedelta(minutes=index)).id) for index in range(7)]
    agent_api.post("/conversations/bulk", {"ids": ids[4:], "pinned": True})

    assert fetch_all_ids(agent_api, limit=2) == ids[4:] + ids[:4]
