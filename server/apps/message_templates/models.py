from django.db import models

from apps.core.models import StudioModel


class MessageTemplate(StudioModel):
    class Status(models.TextChoices):
        PENDING = "pending"
        APPROVED = "approved"
        REJECTED = "rejected"

    name = models.CharField(max_length=64)
    language = models.CharField(max_length=16)
    body_text = models.TextField()
    status = models.CharField(choices=Status, default=Status.PENDING)
