from io import BytesIO

from asgiref.sync import async_to_sync
from django.core.files.uploadedfile import SimpleUploadedFile
from django.test import Client
from PIL import ExifTags, Image

PDF_CONTENT = b"%PDF-1.4 0123456789"


def create_image(size=(1200, 800), *, image_format="JPEG", orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, image_format, exif=exif)
    return output.getvalue()


def upload_file(api, content=PDF_CONTENT, mime_type="application/pdf", name="Timetable.pdf", **fields):
    file = SimpleUploadedFile(name, content, mime_type)
    return api.post("/media", {"file": file, **fields}, format="multipart")


def send_media(api, conversation, media, **overrides):
    body = {"kind": media["kind"], "mediaId": media["id"], **overrides}
    return api.post(f"/conversations/{conversation.id}/messages", body)


def request_url(url, **headers):
    """GET `url` without a token."""
    return Client().get(url, headers=headers)


@async_to_sync
async def read_body(response):
    return b"".join([chunk async for chunk in response.streaming_content])


def list_stored_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]
