import json
from datetime import timedelta
from types import SimpleNamespace
from uuid import uuid4

import pytest
from django.utils import timezone

from apps.conversations.models import Message
from testing.api import JsonClient, post_inbound_message, post_signed_body, post_webhook

UNKNOWN_EVENT = json.dumps({"type": "studio.renamed", "data": {}})


def test_wrong_secret_is_401():
    response = post_signed_body(UNKNOWN_EVENT, secret="whsec_b3RoZXI=")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_signature")


def test_missing_or_malformed_signature_headers_are_401():
    timestamp = str(int(timezone.now().timestamp()))
    header_sets = [
        {},
        {"webhook-id": "1", "webhook-timestamp": "1e999", "webhook-signature": "v1,AAAA"},
        {"webhook-id": "1", "webhook-timestamp": timestamp, "webhook-signature": "é"},
    ]

    for headers in header_sets:
        assert JsonClient().post("/webhooks/gateway", {}, headers=headers).status_code == 401


@pytest.mark.parametrize(("offset_minutes", "expected_status"), [(-6, 401), (-4, 204), (4, 204), (6, 401)])
def test_timestamp_has_a_tolerance_of_five_minutes(offset_minutes, expected_status):
    signed_at = timezone.now() + timedelta(minutes=offset_minutes)

    assert post_signed_body(UNKNOWN_EVENT, signed_at=signed_at).status_code == expected_status


def test_unknown_type_is_accepted_whatever_its_data():
    for event in ({"type": "ping"}, {"type": "ping", "data": [1]}, {"type": "ping", "data": None}):
        assert post_signed_body(json.dumps(event)).status_code == 204


def test_malformed_body_is_400():
    events = [[], None, {}, {"type": "message.received"}, {"type": "message.status", "data": "text"}]
    bodies = ["", "{", "[" * 100_000, b"\xff", *map(json.dumps, events)]

    assert [post_signed_body(body).status_code for body in bodies] == [400] * len(bodies)


def test_invalid_field_is_400_and_named(studio):
    invalid_fields = [
        ("senderPhone", "hello"),
        ("externalId", ""),
        ("externalId", "a\x00"),
        ("sentAt", "yesterday"),
        ("sentAt", "0001-01-01T00:00:00+14:00"),
    ]

    for name, value in invalid_fields:
        response = post_inbound_message(studio, **{name: value})
        assert (response.status_code, list(response.json()["fields"])) == (400, [name])


def test_invalid_choice_with_a_lone_surrogate_is_400(studio):
    assert post_webhook(studio, "message.status", messageId=uuid4(), status="\ud83d").status_code == 400


def test_unknown_studio_is_404():
    assert post_inbound_message(SimpleNamespace(id=uuid4())).status_code == 404


def test_failure_before_the_commit_stores_and_publishes_nothing(studio, monkeypatch, published_frames):
    monkeypatch.setattr("apps.webhooks.handlers.messages.schedule_notification", lambda message: 1 / 0)

    with pytest.raises(ZeroDivisionError):
        post_inbound_message(studio)

    assert (Message.objects.count(), published_frames) == (0, [])
