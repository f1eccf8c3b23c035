from testing.api import post_webhook


def fetch_pages(api, path, **query):
    """Return the rows of every page."""
    rows, cursor = [], ""
    while cursor is not None:
        page = api.get(path, {**query, "cursor": cursor}).json()
        rows += page["results"]
        cursor = page["nextCursor"]
    return rows


def fetch_conversation(api, conversation):
    return api.get(f"/conversations/{conversation.id}").json()


def fetch_messages(api, conversation):
    """Return the messages, newest first."""
    return fetch_pages(api, f"/conversations/{conversation.id}/messages")


def patch_conversation(api, conversation, **changes):
    return api.patch(f"/conversations/{conversation.id}", changes)


def post_reply(api, conversation, body="See you at 18:00", **values):
    return api.post(f"/conversations/{conversation.id}/messages", {"body": body, **values})


def post_status(studio, message_id, status, **data):
    return post_webhook(studio, "message.status", messageId=message_id, status=status, **data)
