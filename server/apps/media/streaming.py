import re
from collections.abc import AsyncIterator
from typing import IO, cast

from asgiref.sync import sync_to_async
from django.db.models.fields.files import FieldFile
from django.http import HttpResponse, HttpResponseBase, StreamingHttpResponse
from django.utils.http import content_disposition_header

from apps.core.errors import ApiError, NotFoundError
from apps.media.metadata import BINARY_MIME_TYPE
from apps.media.storage.directory import DirectoryStorage

CHUNK_BYTES = 256 * 1024
RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,18})-([0-9]{0,18})")
# The types that are served as declared. A browser runs script in none of them.
PASSIVE_TYPE_PATTERN = re.compile(r"image/(jpeg|png|webp|gif|heic)|(audio|video)/[a-z0-9.-]+|application/pdf")


class RangeNotSatisfiableError(ApiError):
    status_code = 416
    code = "range_not_satisfiable"


def parse_range(header: str, size_bytes: int) -> range | None:
    """Return the requested bytes, or None for an absent, malformed or multi-range header."""
    match = RANGE_PATTERN.fullmatch(header)
    if match is None or not any(match.groups()):
        return None
    first, last = match.groups()
    all_bytes = range(size_bytes)
    if first:
        byte_range = all_bytes[int(first) : int(last) + 1 if last else None]
    else:
        byte_range = all_bytes[max(size_bytes - int(last), 0) :]
    if not byte_range:
        raise RangeNotSatisfiableError(f"Range {header} selects none of the file's {size_bytes} bytes.")
    return byte_range


async def read_chunks(stream: IO[bytes], byte_count: int) -> AsyncIterator[bytes]:
    """Asynchronous, because under ASGI Django reads a synchronous iterator into memory before sending it."""
    read_bytes = sync_to_async(stream.read, thread_sensitive=False)
    try:
        while byte_count and (chunk := await read_bytes(min(CHUNK_BYTES, byte_count))):
            byte_count -= len(chunk)
            yield chunk
    finally:
        stream.close()


def build_file_response(
    file: FieldFile, *, mime_type: str, file_name: str, range_header: str, has_body: bool
) -> HttpResponseBase:
    try:
        size_bytes = file.size
        requested_range = parse_range(range_header, size_bytes)
        byte_range = requested_range or range(size_bytes)
        response: HttpResponseBase = HttpResponse()
        if has_body:
            stream = cast(DirectoryStorage, file.storage).open_range(str(file.name), byte_range)
            response = StreamingHttpResponse(read_chunks(stream, len(byte_range)))
    except FileNotFoundError:
        raise NotFoundError("The file is missing from the storage.") from None

    if requested_range:
        response.status_code = 206
        response["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{size_bytes}"
    response["Accept-Ranges"] = "bytes"
    response["Content-Length"] = len(byte_range)
    response["Content-Type"] = mime_type if PASSIVE_TYPE_PATTERN.fullmatch(mime_type) else BINARY_MIME_TYPE
    response["Content-Disposition"] = str(content_disposition_header(True, file_name))
    response["Content-Security-Policy"] = "default-src 'none'; sandbox"
    return response
