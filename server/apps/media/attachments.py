from typing import Any
from uuid import UUID

from apps.media.models import Media
from apps.realtime.events import StudioEvents


def get_attachable_media(*, studio_id: UUID, media_id: UUID, kind: str) -> Media:
    """Return the uploaded file for an outbound message of `kind`."""
    return Media.get_in_studio(studio_id, media_id)


def register_inbound_media(events: StudioEvents, *, kind: str, descriptor: Any) -> Media | None:
    """Create the row for a webhook's unvalidated `media` value, or return None if it is unusable."""
    return None
