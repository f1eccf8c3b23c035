from uuid import UUID

from celery import shared_task

from apps.gateway.retries import enqueue_retry, requeue_due_rows
from apps.media.cleanup import delete_expired_uploads
from apps.media.downloads import attempt_download, query_pending_media


@shared_task
def download_media(media_id: str) -> None:
    enqueue_retry(download_media, media_id, attempt_download(UUID(media_id)))


@shared_task
def requeue_due_downloads() -> None:
    requeue_due_rows(download_media, query_pending_media())


@shared_task
def delete_unsent_uploads() -> None:
    delete_expired_uploads()
