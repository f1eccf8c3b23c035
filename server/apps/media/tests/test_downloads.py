from datetime import timedelta

import pytest
import time_machine
from django.db import connection
from django.utils import timezone
from werkzeug import Response

from apps.conversations.models import Message
from apps.gateway.retries import MAX_ATTEMPT_COUNT
from apps.media import downloads
from apps.media.models import Media
from apps.media.tasks import download_media, requeue_due_downloads
from apps.media.tests.helpers import create_image, list_stored_files, read_body, request_url
from testing.api import post_inbound_message

GATEWAY_PATH = "/media/m1"


def receive_media(studio, kind="image", **overrides):
    descriptor = {"id": "m1", "mimeType": "image/jpeg", "sizeBytes": 1000, **overrides}
    return post_inbound_message(studio, kind=kind, body="Is this right?", media=descriptor)


def run_download(*, minutes_later=0):
    with time_machine.travel(timezone.now() + timedelta(minutes=minutes_later)):
        download_media(str(Media.objects.get().id))
    return Media.objects.get()


def test_message_is_published_as_pending_and_again_with_its_file(studio, gateway, published_frames):
    content = create_image()
    gateway.queue_response(GATEWAY_PATH, 200, content)
    receive_media(studio)
    run_download()

    created, updated = [frame["data"] for frame in published_frames if frame["type"].startswith("message.")]
    assert (created["media"]["status"], created["mediaUrl"]) == ("pending", None)
    assert (updated["media"]["status"], updated["media"]["width"]) == ("ready", 1200)
    assert read_body(request_url(updated["mediaUrl"])) == content


def test_size_is_that_of_the_downloaded_bytes(studio, gateway):
    gateway.queue_response(GATEWAY_PATH, 200, b"%PDF-1.4")
    receive_media(studio, kind="document", sizeBytes=1000)

    assert run_download().size_bytes == 8


def test_repeated_task_downloads_once(studio, gateway):
    gateway.queue_response(GATEWAY_PATH, 200, create_image())
    receive_media(studio)
    run_download()
    run_download(minutes_later=10)

    assert len(gateway.requests[GATEWAY_PATH]) == 1


def test_download_is_retried_after_an_outage(studio, gateway, task_queue):
    gateway.queue_response(GATEWAY_PATH, 503)
    gateway.queue_response(GATEWAY_PATH, 200, create_image())
    receive_media(studio)

    assert run_download().status == "pending"
    assert (task_queue[-1].task, task_queue[-1].countdown) == (download_media, 1)
    assert run_download(minutes_later=1).status == "ready"


def test_download_fails_after_five_retries(studio, gateway):
    for _ in range(6):
        gateway.queue_response(GATEWAY_PATH, 503)
    receive_media(studio)

    statuses = [run_download(minutes_later=minutes).status for minutes in range(6)]

    assert statuses == ["pending"] * 5 + ["failed"]


def test_download_fails_once_every_lease_has_expired(studio):
    receive_media(studio)
    Media.objects.update(attempt_count=MAX_ATTEMPT_COUNT)

    assert run_download().status == "failed"


def test_member_retries_a_failed_download(studio, gateway, agent_api):
    receive_media(studio)
    media = run_download()
    gateway.queue_response(GATEWAY_PATH, 200, create_image())

    assert media.status == "failed"
    assert agent_api.post(f"/media/{media.id}/retry").json()["status"] == "pending"
    assert run_download().status == "ready"


def test_periodic_task_recovers_a_lost_download(studio, gateway, task_queue):
    gateway.queue_response(GATEWAY_PATH, 200, create_image())
    receive_media(studio)
    task_queue.clear()

    requeue_due_downloads()
    task_queue.run_until_empty()

    assert Media.objects.get().status == "ready"


def test_file_declared_too_large_is_not_downloaded(studio, gateway):
    receive_media(studio, kind="document", sizeBytes=100_000_001)

    assert run_download().status == "too_large"
    assert gateway.requests[GATEWAY_PATH] == []


def test_file_larger_than_declared_is_not_stored(studio, gateway, tmp_path, monkeypatch):
    monkeypatch.setattr(downloads, "MAX_FILE_BYTES", 2000)
    gateway.queue_response(GATEWAY_PATH, 200, bytes(2001))
    receive_media(studio)

    assert run_download().status == "too_large"
    assert list_stored_files(tmp_path) == []


def test_undecodable_image_is_stored_without_a_thumbnail(studio, gateway):
    gateway.queue_response(GATEWAY_PATH, 200, b"ftypheic")
    receive_media(studio, mimeType="image/heic")

    media = run_download()

    assert (media.status, media.file.read(), bool(media.thumbnail)) == ("ready", b"ftypheic", False)


def test_media_deleted_during_its_download_leaves_no_file(studio, gateway, tmp_path):
    def delete_and_respond(request):
        Media.objects.all().delete()
        connection.close()
        return Response(create_image())

    gateway.responders[GATEWAY_PATH].append(delete_and_respond)
    receive_media(studio)
    download_media(str(Media.objects.get().id))

    assert (Media.objects.count(), list_stored_files(tmp_path)) == (0, [])


@pytest.mark.parametrize(
    ("descriptor", "expected_kind"),
    [
        (None, "unsupported"),
        (["m1"], "unsupported"),
        ({"id": "a\x00b"}, "unsupported"),
        ({"id": 7}, "audio"),
        ({"id": "m1", "mimeType": "audio/ogg; codecs=opus", "sizeBytes": 10**30}, "audio"),
        ({"id": "m1", "mimeType": "a\r\nb\x00", "fileName": "\x00\ud800" * 300, "sizeBytes": "x"}, "audio"),
    ],
)
def test_message_is_kept_whatever_its_media_descriptor(studio, descriptor, expected_kind):
    response = post_inbound_message(studio, kind="audio", body="Listen", media=descriptor)

    message = Message.objects.get()
    assert response.status_code < 300
    assert (message.kind, message.body) == (expected_kind, "Listen")
