from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from apps.conversations.models import Message
from apps.media.files import delete_files
from apps.media.models import Media
from apps.realtime.events import lock_studio

UNSENT_UPLOAD_LIFETIME = timedelta(hours=24)


def delete_files_on_commit(instance: Media, **signal_arguments: Any) -> None:
    """The post_delete receiver of Media, so it also covers bulk and cascading deletes."""
    transaction.on_commit(lambda: delete_files(instance), robust=True)


def delete_conversation_media(conversation_id: UUID) -> None:
    """Delete the media that only this conversation shows. Call it before its messages are deleted."""
    media = Media.objects.filter(messages__conversation_id=conversation_id)
    other_messages = Message.objects.filter(media__in=media).exclude(conversation_id=conversation_id)
    media.exclude(id__in=other_messages.values("media_id")).delete()


def delete_expired_uploads() -> None:
    expired = Media.objects.filter(messages=None, created_at__lt=timezone.now() - UNSENT_UPLOAD_LIFETIME)
    for studio_id in expired.values_list("studio_id", flat=True).distinct():
        # The lock keeps a concurrent send from attaching a row that is being deleted.
        with lock_studio(studio_id):
            expired.filter(studio_id=studio_id).delete()
