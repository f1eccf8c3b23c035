from django.db import models
from django.db.models.functions import Lower

from apps.core.models import StudioModel


class Tag(StudioModel):
    class Color(models.TextChoices):
        """Names, not values: the app resolves each for the light and the dark theme."""

        CYAN = "cyan"
        VIOLET = "violet"
        GREEN = "green"
        YELLOW = "yellow"
        ORANGE = "orange"
        RED = "red"
        GREY = "grey"

    name = models.CharField(max_length=30)
    color = models.CharField(choices=Color, default=Color.CYAN)
    created_by = models.ForeignKey("accounts.Member", null=True, on_delete=models.SET_NULL, related_name="+")

    class Meta:
        constraints = [models.UniqueConstraint("studio", Lower("name"), name="tag_unique_name")]
