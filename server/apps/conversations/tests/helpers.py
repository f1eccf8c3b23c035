from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection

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


def run_concurrently(functions):
    """Start the functions at the same moment, each on its own connection, and return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
