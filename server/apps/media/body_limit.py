from typing import Any

from django.conf import settings

from apps.accounts.tokens import decode_token
from apps.media.limits import MAX_FILE_BYTES


def has_signed_token(scope: dict[str, Any]) -> bool:
    authorization = dict(scope["headers"]).get(b"authorization", b"").decode("latin-1")
    scheme, _, encoded_token = authorization.partition(" ")
    return scheme.lower() == "bearer" and decode_token(encoded_token) is not None


def get_body_limit(scope: dict[str, Any]) -> int:
    """Return the largest request body, in bytes, that the request in `scope` may send."""
    default_limit = int(settings.DATA_UPLOAD_MAX_MEMORY_SIZE or 0)
    is_upload = scope["method"] == "POST" and scope["path"] == "/media"
    return default_limit + MAX_FILE_BYTES if is_upload and has_signed_token(scope) else default_limit
