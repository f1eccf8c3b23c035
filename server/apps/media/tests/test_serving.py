from datetime import timedelta

import pytest
import time_machine
from django.db import connection
from django.test import Client
from django.utils import timezone

from apps.media.tests.helpers import list_stored_files, read_body, request_url, upload_file

CONTENT = b"0123456789"


@pytest.fixture
def media(agent_api):
    return upload_file(agent_api, CONTENT, "video/mp4", "Warm-up.mp4").json()


@pytest.mark.parametrize(
    ("range_header", "expected_content_range", "expected_body"),
    [
        ("bytes=0-1", "bytes 0-1/10", b"01"),
        ("bytes=7-", "bytes 7-9/10", b"789"),
        ("bytes=-2", "bytes 8-9/10", b"89"),
        ("bytes=-99", "bytes 0-9/10", CONTENT),
        ("bytes=8-99", "bytes 8-9/10", b"89"),
    ],
)
def test_range_request_returns_those_bytes(media, range_header, expected_content_range, expected_body):
    response = request_url(media["url"], Range=range_header)

    assert (response.status_code, response["Content-Range"]) == (206, expected_content_range)
    assert (read_body(response), response["Content-Length"]) == (expected_body, str(len(expected_body)))


@pytest.mark.parametrize("range_header", ["bytes=0-1,4-5", "bytes=-", "lines=1-2"])
def test_unsupported_range_returns_the_whole_file(media, range_header):
    response = request_url(media["url"], Range=range_header)

    assert (response.status_code, read_body(response)) == (200, CONTENT)


@pytest.mark.parametrize("range_header", ["bytes=10-", "bytes=-0"])
def test_range_outside_the_file_is_not_satisfiable(media, range_header):
    assert request_url(media["url"], Range=range_header).status_code == 416


def test_head_returns_the_length(media):
    assert Client().head(media["url"])["Content-Length"] == "10"


def test_player_that_accepts_only_video_is_served(media):
    assert request_url(media["url"], Accept="video/*")["Content-Type"] == "video/mp4"


def test_download_streams_asynchronously_without_a_database_connection(media):
    response = request_url(media["url"])

    assert response.is_async
    assert connection.connection is None


@pytest.mark.parametrize("mime_type", ["text/html", "image/svg+xml", "video/x+xml", "text/javascript"])
def test_active_content_is_served_as_an_opaque_download(agent_api, mime_type):
    media = upload_file(agent_api, b"<p>Hello</p>", mime_type, "page.html", kind="document").json()
    response = request_url(media["url"])

    assert response["Content-Type"] == "application/octet-stream"
    assert response["Content-Disposition"] == 'attachment; filename="page.html"'
    assert response["X-Content-Type-Options"] == "nosniff"
    assert "sandbox" in response["Content-Security-Policy"]


def test_signature_is_bound_to_the_media_and_the_variant(agent_api, media):
    other_id = upload_file(agent_api).json()["id"]

    for url in (media["url"].replace(media["id"], other_id), media["url"].replace("/file", "/thumbnail")):
        assert request_url(url).json()["code"] == "invalid_signature"


def test_url_is_stable_within_a_clock_hour(agent_api, media):
    hour_start = timezone.now().replace(minute=0, second=0) + timedelta(hours=1)
    urls = set()
    for minutes in (1, 59):
        with time_machine.travel(hour_start + timedelta(minutes=minutes)):
            urls.add(agent_api.get(f"/media/{media['id']}").json()["url"])

    assert len(urls) == 1


def test_expired_url_is_refused_and_can_be_renewed(agent_api, media):
    with time_machine.travel(timezone.now() + timedelta(hours=2)):
        expired_response = request_url(media["url"])
        renewed_response = request_url(agent_api.get(f"/media/{media['id']}").json()["url"])

    assert (expired_response.status_code, expired_response.json()["code"]) == (403, "url_expired")
    assert read_body(renewed_response) == CONTENT


def test_file_that_the_storage_lost_is_not_found(media, tmp_path):
    list_stored_files(tmp_path)[0].unlink()

    assert request_url(media["url"]).status_code == 404
