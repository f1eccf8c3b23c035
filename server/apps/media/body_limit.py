from typing import Any

from django.conf import settings


def get_body_limit(scope: dict[str, Any]) -> int:
    """Return the largest request body, in bytes, that the request in `scope` may send."""
    return int(settings.DATA_UPLOAD_MAX_MEMORY_SIZE or 0)
