"""The rules that a studio's unpaged lists share: a row limit and an idempotent create."""

from collections.abc import Callable
from typing import NamedTuple
from uuid import uuid4

import pytest

from testing.api import create_api_client
from testing.concurrency import send_concurrently


class StudioList(NamedTuple):
    path: str
    limit_name: str
    error_code: str
    build_body: Callable[[str], dict]

    def create_item(self, api, name, **values):
        return api.post(self.path, {**self.build_body(name), **values})

    def list_items(self, api):
        return api.get(self.path).json()["results"]


TAGS = StudioList("/tags", "apps.tags.services.MAX_TAG_COUNT", "too_many_tags", lambda name: {"name": name})
QUICK_REPLIES = StudioList(
    "/quick-replies",
    "apps.message_templates.services.quick_replies.MAX_QUICK_REPLY_COUNT",
    "too_many_quick_replies",
    lambda name: {"shortcut": name, "body": "Hello!"},
)
TEMPLATES = StudioList(
    "/templates",
    "apps.message_templates.services.templates.MAX_TEMPLATE_COUNT",
    "too_many_templates",
    lambda name: {"name": name, "language": "en", "bodyText": "Hello!"},
)
CLASSES = StudioList(
    "/classes",
    "apps.payments.services.classes.MAX_CLASS_COUNT",
    "too_many_classes",
    lambda name: {"title": name, "priceMinor": 2500},
)


def parametrize_lists(*studio_lists):
    return pytest.mark.parametrize("studio_list", studio_lists, ids=[item.path for item in studio_lists])


for_each_list = parametrize_lists(TAGS, QUICK_REPLIES, TEMPLATES, CLASSES)


@for_each_list
def test_full_list_refuses_another_item(studio_list, admin_api, monkeypatch):
    monkeypatch.setattr(studio_list.limit_name, 1)
    first_item = studio_list.create_item(admin_api, "first").json()

    response = studio_list.create_item(admin_api, "second")

    assert (response.status_code, response.json()["code"]) == (400, studio_list.error_code)
    assert studio_list.list_items(admin_api) == [first_item]


@parametrize_lists(TAGS, QUICK_REPLIES, CLASSES)
def test_list_above_its_limit_stays_complete_and_editable(studio_list, admin_api, monkeypatch):
    item_ids = [studio_list.create_item(admin_api, name).json()["id"] for name in ("first", "second")]
    monkeypatch.setattr(studio_list.limit_name, 1)

    response = admin_api.patch(f"{studio_list.path}/{item_ids[0]}", studio_list.build_body("renamed"))

    assert (response.status_code, len(studio_list.list_items(admin_api))) == (200, 2)


@for_each_list
def test_repeated_id_returns_the_item_that_filled_the_list(studio_list, admin_api, monkeypatch):
    monkeypatch.setattr(studio_list.limit_name, 1)
    item_id = str(uuid4())
    item = studio_list.create_item(admin_api, "first", id=item_id).json()

    response = studio_list.create_item(admin_api, "first", id=item_id)

    assert (response.status_code, response.json(), item["id"]) == (201, item, item_id)


@for_each_list
def test_concurrent_repeats_create_one_item(studio_list, admin, admin_api):
    item_id = uuid4()

    statuses = send_concurrently(
        [lambda: studio_list.create_item(create_api_client(admin), "first", id=item_id)] * 2
    )

    assert (statuses, len(studio_list.list_items(admin_api))) == ([201, 201], 1)


@for_each_list
def test_id_of_another_studio_is_not_found(studio_list, admin_api, other_studio_api):
    item = studio_list.create_item(admin_api, "first").json()

    response = studio_list.create_item(other_studio_api, "second", id=item["id"])

    assert (response.status_code, studio_list.list_items(admin_api)) == (404, [item])
