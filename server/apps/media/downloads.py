"""Copies inbound files from the gateway to the storage, outside the studio lock."""

from contextlib import closing
from datetime import timedelta
from tempfile import TemporaryFile
from uuid import UUID

from django.core.files import File
from django.db.models import QuerySet

from apps.conversations.services.versioning import save_message
from apps.gateway.client import GatewayError, stream_media
from apps.gateway.retries import acquire_lease, run_attempt
from apps.media.files import delete_files, store_files
from apps.media.limits import MAX_FILE_BYTES
from apps.media.models import Media
from apps.media.thumbnails import decode_image
from apps.realtime.events import StudioEvents, lock_studio

DOWNLOAD_LEASE_DURATION = timedelta(minutes=2)


def query_pending_media() -> QuerySet[Media]:
    return Media.objects.filter(status=Media.Status.PENDING)


def attempt_download(media_id: UUID) -> int | None:
    """Download the file once, if it is due. Return the seconds until a retry, if one is needed."""
    media = acquire_lease(query_pending_media().filter(id=media_id), DOWNLOAD_LEASE_DURATION)
    return run_attempt(media, call_gateway=download_file, record_failure=record_failure) if media else None


def download_file(media: Media) -> None:
    copy_to_storage(media)
    record_outcome(media)


def record_failure(media: Media, error: GatewayError) -> None:
    media.status = Media.Status.FAILED
    record_outcome(media)


def copy_to_storage(media: Media) -> None:
    with TemporaryFile() as file, closing(stream_media(media.gateway_media_id)) as chunks:  # type: ignore[type-var]
        for chunk in chunks:
            file.write(chunk)
            if file.tell() > MAX_FILE_BYTES:
                media.status = Media.Status.TOO_LARGE
                return
        if file.tell() == 0:
            media.status = Media.Status.FAILED
            return
        file.flush()
        image = decode_image(file) if media.kind == Media.Kind.IMAGE else None
        store_files(media, File(file), image)


def record_outcome(media: Media) -> None:
    with lock_studio(media.studio_id) as events:
        # The row may have been deleted, or completed by another worker after this lease expired.
        is_current = Media.objects.filter(id=media.id).exclude(status=Media.Status.READY).exists()
        if is_current:
            save_media(events, media)
    if not is_current:
        delete_files(media)


def save_media(events: StudioEvents, media: Media) -> None:
    """Save `media` and publish the messages that show it."""
    media.save()
    for message in media.messages.select_related("conversation__contact"):
        save_message(events, message)
