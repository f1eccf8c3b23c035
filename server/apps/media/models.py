from uuid import uuid4

from django.db import models
from django.db.models import Q

from apps.core.models import StudioModel
from apps.gateway.models import RetriedModel

MAX_NAME_LENGTH = 255


def build_storage_name(media: "Media", file_name: str) -> str:
    """No part of a storage name comes from a user, and no name is used twice."""
    return f"{media.studio_id}/{uuid4()}"


class Media(StudioModel, RetriedModel):
    class Kind(models.TextChoices):
        IMAGE = "image"
        VIDEO = "video"
        AUDIO = "audio"
        DOCUMENT = "document"

    class Status(models.TextChoices):
        """An upload is always ready. The other values describe the download of an inbound file."""

        PENDING = "pending"
        READY = "ready"
        FAILED = "failed"
        TOO_LARGE = "too_large"

    kind = models.CharField(choices=Kind, default=Kind.DOCUMENT)
    status = models.CharField(choices=Status, default=Status.READY)
    file = models.FileField(blank=True, upload_to=build_storage_name)
    mime_type = models.CharField(max_length=MAX_NAME_LENGTH)
    file_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    size_bytes = models.BigIntegerField()
    # Set for an image that Pillow can decode. The dimensions are those of the upright image.
    thumbnail = models.FileField(blank=True, upload_to=build_storage_name)
    width = models.PositiveIntegerField(null=True)
    height = models.PositiveIntegerField(null=True)

    gateway_media_id = models.TextField(blank=True)

    class Meta:
        indexes = [
            models.Index(fields=["next_attempt_at"], condition=Q(status="pending"), name="media_pending")
        ]
