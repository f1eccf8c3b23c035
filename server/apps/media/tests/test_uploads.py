from io import BytesIO

import pytest
from PIL import Image

from apps.media.body_limit import get_body_limit
from apps.media.metadata import normalize_file_name
from apps.media.tests.helpers import (
    PDF_CONTENT,
    create_image,
    list_stored_files,
    read_body,
    request_url,
    send_media,
    upload_file,
)


def test_gateway_receives_a_url_that_serves_the_uploaded_bytes(agent_api, conversation, gateway, task_queue):
    send_media(agent_api, conversation, upload_file(agent_api).json(), body="This week")
    task_queue.run_until_empty()

    [body] = gateway.get_bodies("/messages")
    assert (body["kind"], body["body"], body["media"]["fileName"]) == (
        "document",
        "This week",
        "Timetable.pdf",
    )
    assert read_body(request_url(body["media"]["url"])) == PDF_CONTENT


def test_rotated_photo_gets_upright_dimensions_and_thumbnail(agent_api):
    media = upload_file(agent_api, create_image((1200, 800), orientation=6), "image/jpeg").json()

    assert (media["kind"], media["width"], media["height"]) == ("image", 800, 1200)
    assert Image.open(BytesIO(read_body(request_url(media["thumbnailUrl"])))).size == (480, 720)


def test_image_type_comes_from_the_content(agent_api):
    response = upload_file(agent_api, create_image(image_format="PNG"), "text/html", kind="image")

    assert response.json()["mimeType"] == "image/png"


@pytest.mark.parametrize(
    ("mime_type", "megabytes"), [("image/jpeg", 5), ("video/mp4", 16), ("text/csv", 100)]
)
def test_file_past_the_limit_is_refused_with_the_limit(agent_api, tmp_path, mime_type, megabytes):
    response = upload_file(agent_api, bytes(megabytes * 1_000_000 + 1), mime_type)

    assert (response.status_code, response.json()["code"]) == (413, "too_large")
    assert f"{megabytes} MB" in response.json()["message"]
    assert list_stored_files(tmp_path) == []


def test_video_at_the_limit_is_accepted(agent_api):
    assert upload_file(agent_api, bytes(16_000_000), "video/mp4").status_code == 201


@pytest.mark.parametrize(
    ("content", "kind"),
    [(b"<svg/>", "image"), (create_image()[:2000], "image"), (PDF_CONTENT, "video")],
    ids=["svg", "truncated", "pdf as video"],
)
def test_content_of_another_format_is_refused(agent_api, content, kind):
    response = upload_file(agent_api, content, kind=kind)

    assert (response.status_code, response.json()["code"]) == (400, "unsupported_format")


def test_image_with_too_many_pixels_is_refused(agent_api):
    output = BytesIO()
    Image.new("1", (8000, 8000)).save(output, "PNG")

    assert upload_file(agent_api, output.getvalue(), "image/png").json()["code"] == "unsupported_format"


def test_empty_file_is_refused(agent_api):
    assert "file" in upload_file(agent_api, b"").json()["fields"]


def test_file_name_field_replaces_the_percent_encoded_part_name(agent_api):
    response = upload_file(agent_api, name="Hor%C3%A1rio.pdf", fileName="Horário 100%.pdf")

    assert response.json()["fileName"] == "Horário 100%.pdf"


@pytest.mark.parametrize(
    ("declared_name", "expected_name"),
    [
        ("../../notes.pdf", "notes.pdf"),
        ("C:\\Users\\a\r\nb.pdf", "ab.pdf"),
        ("invoice\u202efdp.exe", "invoicefdp.exe"),
        ("..", "document.pdf"),
        (None, "document.pdf"),
        ("a" * 300 + ".pdf", "a" * 251 + ".pdf"),
    ],
)
def test_file_name_is_normalized(declared_name, expected_name):
    assert normalize_file_name(declared_name, kind="document", mime_type="application/pdf") == expected_name


def test_document_cannot_be_sent_as_a_video(agent_api, conversation):
    response = send_media(agent_api, conversation, upload_file(agent_api).json(), kind="video")

    assert (response.status_code, list(response.json()["fields"])) == (400, ["mediaId"])


def test_media_of_another_studio_is_not_found(agent_api, other_studio_api, conversation):
    media = upload_file(other_studio_api).json()

    assert send_media(agent_api, conversation, media).status_code == 404
    assert agent_api.get(f"/media/{media['id']}").status_code == 404
    assert agent_api.post(f"/media/{media['id']}/retry").status_code == 404


@pytest.mark.parametrize(
    ("path", "authorization", "expected_limit"),
    [
        ("/media", "Bearer {token}", 101_000_000),
        ("/media", "Bearer {token}x", 1_000_000),
        ("/media", "Bearer \xff", 1_000_000),
        ("/media", "", 1_000_000),
        ("/contacts", "Bearer {token}", 1_000_000),
    ],
)
def test_only_an_upload_with_a_signed_token_may_be_large(agent_api, path, authorization, expected_limit):
    headers = [(b"authorization", authorization.format(token=agent_api.token).encode("latin-1"))]

    assert get_body_limit({"method": "POST", "path": path, "headers": headers}) == expected_limit
