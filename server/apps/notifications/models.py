from django.db import models

from apps.core.clock import get_current_time
from apps.core.models import UuidModel


class DeviceToken(UuidModel):
    """A phone's push address. It serves every membership of the session's user, and ends with the session."""

    class Platform(models.TextChoices):
        IOS = "ios"
        ANDROID = "android"

    session = models.OneToOneField("accounts.AuthSession", on_delete=models.CASCADE, related_name="+")
    token = models.TextField(unique=True)
    platform = models.CharField(choices=Platform)


class PendingNotification(models.Model):
    """An inbound message that the relay has not accepted yet."""

    message = models.OneToOneField(
        "conversations.Message", primary_key=True, on_delete=models.CASCADE, related_name="+"
    )
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=get_current_time)
