"""Normalize the file name and MIME type that a client or the gateway declares."""

import mimetypes
import os
import re
from typing import Any

from apps.media.models import MAX_NAME_LENGTH

BINARY_MIME_TYPE = "application/octet-stream"
MAX_EXTENSION_LENGTH = 16
MIME_TYPE_PATTERN = re.compile(r"[a-z0-9.+-]{1,100}/[a-z0-9.+_-]{1,150}")
# Control characters, lone surrogates, and the bidirectional controls that can disguise an extension.
UNSAFE_CHARACTER_PATTERN = re.compile("[\x00-\x1f\x7f-\x9f\ud800-\udfff\u202a-\u202e\u2066-\u2069]")


def normalize_mime_type(value: Any) -> str:
    mime_type = str(value).partition(";")[0].strip().lower()
    return mime_type if MIME_TYPE_PATTERN.fullmatch(mime_type) else BINARY_MIME_TYPE


def normalize_file_name(value: Any, *, kind: str, mime_type: str) -> str:
    """Return the last path segment of `value`, or a name such as "image.jpg" if that is empty."""
    last_segment = re.split(r"[/\\]", value)[-1] if isinstance(value, str) else ""
    name = UNSAFE_CHARACTER_PATTERN.sub("", last_segment).strip(" .")
    if not name:
        return f"{kind}{mimetypes.guess_extension(mime_type) or ''}"
    stem, extension = os.path.splitext(name)
    if len(extension) > MAX_EXTENSION_LENGTH:
        return name[:MAX_NAME_LENGTH]
    return stem[: MAX_NAME_LENGTH - len(extension)] + extension
