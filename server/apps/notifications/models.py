from django.db import models

from apps.core.models import UuidModel
from apps.gateway.models import RetriedModel


class DeviceToken(UuidModel):
    """A phone's push address. It serves every membership of the session's user, and ends with the session."""

    class Platform(models.TextChoices):
        IOS = "ios"
        ANDROID = "android"

    session = models.OneToOneField("accounts.AuthSession", on_delete=models.CASCADE, related_name="+")
    token = models.TextField(unique=True)
    platform = models.CharField(choices=Platform)


class PendingNotification(RetriedModel):
    """An inbound message that the relay has not accepted yet."""

    message = models.OneToOneField(
        "conversations.Message", primary_key=True, on_delete=models.CASCADE, related_name="+"
    )
