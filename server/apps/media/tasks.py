from uuid import UUID

from celery import shared_task

from apps.core.queueing import enqueue_on_commit
from apps.media.cleanup import delete_expired_uploads
from apps.media.downloads import attempt_download, query_due_downloads


@shared_task
def download_media(media_id: str) -> None:
    retry_delay_seconds = attempt_download(UUID(media_id))
    if retry_delay_seconds is not None:
        enqueue_on_commit(download_media, media_id, countdown_seconds=retry_delay_seconds)


@shared_task
def requeue_due_downloads() -> None:
    """Recover downloads whose task the broker lost, or whose worker died."""
    for media_id in query_due_downloads().values_list("id", flat=True):
        enqueue_on_commit(download_media, str(media_id))


@shared_task
def delete_unsent_uploads() -> None:
    delete_expired_uploads()
