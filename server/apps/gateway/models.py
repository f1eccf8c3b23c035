from django.db import models


class RetriedModel(models.Model):
    """A row that a worker turns into one gateway call, with the functions of retries.py."""

    attempt_count = models.PositiveSmallIntegerField(default=0)
    # While the call is outstanding: the end of the backoff, or of the lease of the worker that makes it.
    next_attempt_at = models.DateTimeField(null=True)

    class Meta:
        abstract = True
