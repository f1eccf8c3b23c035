"""Copies inbound files from the gateway to the storage, outside the studio lock."""

from contextlib import closing
from datetime import timedelta
from tempfile import TemporaryFile
from uuid import UUID

from django.core.files import File
from django.db.models import F, QuerySet
from django.utils import timezone

from apps.conversations.services.versioning import save_message
from apps.gateway.client import MAX_RETRY_COUNT, GatewayRejectedError, GatewayUnavailableError, stream_media
from apps.media.files import delete_files, store_files
from apps.media.limits import MAX_FILE_BYTES
from apps.media.models import Media
from apps.media.thumbnails import decode_image
from apps.realtime.events import StudioEvents, lock_studio

LEASE_DURATION = timedelta(minutes=2)
MAX_ATTEMPT_COUNT = 1 + MAX_RETRY_COUNT


def query_due_downloads() -> QuerySet[Media]:
    return Media.objects.filter(status=Media.Status.PENDING, next_attempt_at__lte=timezone.now())


def attempt_download(media_id: UUID) -> int | None:
    """Download the file once, if it is due. Return the seconds until a retry, if one is needed."""
    media = lease_download(media_id)
    if media is None:
        return None
    try:
        if media.attempt_count > MAX_ATTEMPT_COUNT:
            # The last attempt's lease expired: its worker died, or the storage raised.
            media.status = Media.Status.FAILED
        else:
            copy_to_storage(media)
    except GatewayUnavailableError as error:
        if media.attempt_count < MAX_ATTEMPT_COUNT:
            return postpone_download(media, error.get_retry_delay(media.attempt_count))
        media.status = Media.Status.FAILED
    except GatewayRejectedError:
        media.status = Media.Status.FAILED
    record_outcome(media)
    return None


def lease_download(media_id: UUID) -> Media | None:
    due_media = query_due_downloads().filter(id=media_id)
    lease_end = timezone.now() + LEASE_DURATION
    leased_count = due_media.update(next_attempt_at=lease_end, attempt_count=F("attempt_count") + 1)
    return Media.objects.filter(id=media_id).first() if leased_count else None


def postpone_download(media: Media, delay_seconds: int) -> int:
    Media.objects.filter(id=media.id).update(
        next_attempt_at=timezone.now() + timedelta(seconds=delay_seconds)
    )
    return delay_seconds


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
        # The row may have been deleted, or completed by a worker that took over an expired lease.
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
