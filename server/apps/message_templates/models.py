from django.db import models
from django.db.models.functions import Lower

from apps.core.models import StudioModel
from apps.gateway.models import RetriedModel
from apps.message_templates.placeholders import count_variables


class MessageTemplate(StudioModel, RetriedModel):
    class Status(models.TextChoices):
        PENDING = "pending"
        APPROVED = "approved"
        REJECTED = "rejected"

    name = models.CharField(max_length=64)
    language = models.CharField(max_length=16)
    body_text = models.TextField()
    status = models.CharField(choices=Status, default=Status.PENDING)
    rejection_reason = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint("studio", Lower("name"), "language", name="template_unique_name")
        ]

    @property
    def is_approved(self) -> bool:
        return self.status == self.Status.APPROVED

    @property
    def variable_count(self) -> int:
        return count_variables(self.body_text)


class QuickReply(StudioModel):
    # Lower case, without whitespace and without the leading slash.
    shortcut = models.CharField(max_length=30)
    body = models.TextField()
    created_by = models.ForeignKey("accounts.Member", null=True, on_delete=models.SET_NULL, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["studio", "shortcut"], name="quick_reply_unique_shortcut")
        ]
