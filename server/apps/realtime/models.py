from django.db import models


class StudioSequence(models.Model):
    """The number of the studio's latest event. Its row lock serializes the studio's writes."""

    studio = models.OneToOneField("accounts.Studio", primary_key=True, on_delete=models.CASCADE)
    value = models.BigIntegerField(default=0)
