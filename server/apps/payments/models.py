from datetime import timedelta

from django.db import models
from django.db.models import Q

from apps.core.models import StudioModel

LINK_LIFETIME = timedelta(days=7)
MAX_TITLE_LENGTH = 100
MAX_DESCRIPTION_LENGTH = 200


class ClassOffer(StudioModel):
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    price_minor = models.BigIntegerField()


class Payment(StudioModel):
    class Status(models.TextChoices):
        LINK_SENT = "link_sent"
        PAID = "paid"
        EXPIRED = "expired"
        REFUNDED = "refunded"

    class Attribution(models.TextChoices):
        ASSISTANT = "assistant"
        MEMBER = "member"

    contact = models.ForeignKey("contacts.Contact", on_delete=models.PROTECT, related_name="payments")
    amount_minor = models.BigIntegerField()
    currency = models.CharField(max_length=3)
    description = models.CharField(max_length=MAX_DESCRIPTION_LENGTH)
    status = models.CharField(choices=Status, default=Status.LINK_SENT)
    attributed_to = models.CharField(choices=Attribution)
    provider_link_id = models.TextField()
    url = models.TextField()
    expires_at = models.DateTimeField()
    paid_at = models.DateTimeField(null=True)
    # The newest `payment.failed` event, so that a redelivery does not flag the conversation again.
    last_failed_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["expires_at"], condition=Q(status="link_sent"), name="payment_expiry"),
            models.Index(
                fields=["studio", "paid_at"],
                include=["amount_minor"],
                condition=Q(status="paid", attributed_to="assistant"),
                name="payment_assistant_sales",
            ),
        ]
