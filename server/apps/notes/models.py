from django.db import models

from apps.core.models import StudioModel


class Note(StudioModel):
    """Visible to staff only. It is not a Message, so neither the gateway nor the assistant can read it."""

    conversation = models.ForeignKey(
        "conversations.Conversation", on_delete=models.CASCADE, related_name="notes", db_index=False
    )
    author = models.ForeignKey("accounts.Member", on_delete=models.CASCADE, related_name="+")
    body = models.TextField()

    class Meta:
        indexes = [models.Index(fields=["conversation", "created_at", "id"], name="note_page")]
