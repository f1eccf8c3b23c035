from django.db import models

from apps.core.models import StudioModel


class Media(StudioModel):
    file = models.FileField(blank=True)
    mime_type = models.CharField(max_length=255)
    file_name = models.CharField(max_length=255, blank=True)
    size_bytes = models.BigIntegerField()
