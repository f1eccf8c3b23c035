from uuid import UUID

from django.core.files.uploadedfile import UploadedFile

from apps.core.errors import ApiError, TooLargeError
from apps.media.files import store_files
from apps.media.limits import MAX_UPLOAD_BYTES, MEGABYTE
from apps.media.metadata import normalize_file_name, normalize_mime_type
from apps.media.models import Media
from apps.media.thumbnails import IMAGE_FORMATS, MAX_PIXEL_COUNT, decode_image

IMAGE_MIME_TYPES = {f"image/{image_format.lower()}" for image_format in IMAGE_FORMATS}


def infer_kind(mime_type: str) -> str:
    if mime_type in IMAGE_MIME_TYPES:
        return Media.Kind.IMAGE
    return Media.Kind.VIDEO if mime_type.startswith("video/") else Media.Kind.DOCUMENT


def validate_size(kind: str, size_bytes: int) -> None:
    max_bytes = MAX_UPLOAD_BYTES[kind]
    if size_bytes > max_bytes:
        problem = f"file has {size_bytes} bytes; the limit for kind={kind} is {max_bytes // MEGABYTE} MB."
        raise TooLargeError(problem, fields={"file": [problem]})


def build_format_error(kind: str, expected_format: str) -> ApiError:
    problem = f"For kind={kind}, file must be {expected_format}."
    return ApiError(problem, code="unsupported_format", fields={"file": [problem]})


def create_upload(*, studio_id: UUID, file: UploadedFile, kind: str | None, file_name: str) -> Media:
    mime_type = normalize_mime_type(file.content_type)
    kind = kind or infer_kind(mime_type)
    validate_size(kind, file.size or 0)
    if kind == Media.Kind.VIDEO and infer_kind(mime_type) != kind:
        raise build_format_error(kind, f"of a video/* type, not {mime_type}")
    image = decode_image(file) if kind == Media.Kind.IMAGE else None
    if kind == Media.Kind.IMAGE and image is None:
        raise build_format_error(
            kind, f"a {'/'.join(IMAGE_FORMATS)} image of at most {MAX_PIXEL_COUNT} pixels"
        )

    media = Media(
        studio_id=studio_id,
        kind=kind,
        mime_type=mime_type,
        file_name=normalize_file_name(file_name or file.name, kind=kind, mime_type=mime_type),
    )
    store_files(media, file, image)
    media.save(force_insert=True)
    return media
