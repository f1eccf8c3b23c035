from typing import Any
from uuid import UUID

from django.utils import timezone

from apps.core.errors import ApiError
from apps.core.queueing import enqueue_on_commit
from apps.media.downloads import save_media
from apps.media.limits import MAX_FILE_BYTES
from apps.media.metadata import normalize_file_name, normalize_mime_type
from apps.media.models import Media
from apps.media.tasks import download_media
from apps.media.uploads import validate_size
from apps.realtime.events import StudioEvents, lock_studio

MAX_GATEWAY_ID_LENGTH = 2000
MAX_DECLARED_BYTES = 2**53


def get_attachable_media(*, studio_id: UUID, media_id: UUID, kind: str) -> Media:
    """Return the stored file for an outbound message of `kind`."""
    media = Media.get_in_studio(studio_id, media_id)
    if media.kind != kind or media.status != Media.Status.READY:
        problem = f"Expected kind={kind} and status=ready, not kind={media.kind} and status={media.status}."
        raise ApiError(f"mediaId: {problem}", fields={"mediaId": [problem]})
    validate_size(kind, media.size_bytes)
    return media


def register_inbound_media(events: StudioEvents, *, kind: str, descriptor: Any) -> Media | None:
    """Create the row for a webhook's unvalidated `media` value, or return None if it is unusable."""
    gateway_media_id = str(descriptor.get("id") or "") if isinstance(descriptor, dict) else ""
    if not (0 < len(gateway_media_id) <= MAX_GATEWAY_ID_LENGTH and gateway_media_id.isprintable()):
        return None
    declared_size = descriptor.get("sizeBytes")
    mime_type = normalize_mime_type(descriptor.get("mimeType"))
    media = Media(
        studio_id=events.studio_id,
        kind=kind,
        gateway_media_id=gateway_media_id,
        mime_type=mime_type,
        file_name=normalize_file_name(descriptor.get("fileName"), kind=kind, mime_type=mime_type),
        size_bytes=min(max(declared_size, 0), MAX_DECLARED_BYTES) if type(declared_size) is int else 0,
    )
    if media.size_bytes > MAX_FILE_BYTES:
        media.status = Media.Status.TOO_LARGE
    else:
        schedule_download(media)
    media.save(force_insert=True)
    return media


def retry_download(*, studio_id: UUID, media_id: UUID) -> Media:
    """Queue a failed download again. Media in any other status is returned unchanged."""
    with lock_studio(studio_id) as events:
        media = Media.get_in_studio(studio_id, media_id)
        if media.status == Media.Status.FAILED:
            schedule_download(media)
            save_media(events, media)
        return media


def schedule_download(media: Media) -> None:
    media.status = Media.Status.PENDING
    media.attempt_count = 0
    media.next_attempt_at = timezone.now()
    enqueue_on_commit(download_media, str(media.id))
