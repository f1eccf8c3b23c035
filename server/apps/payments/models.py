from django.db import models

from apps.core.models import StudioModel


class ClassOffer(StudioModel):
    title = models.CharField(max_length=100)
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
    description = models.CharField(max_length=200)
    status = models.CharField(choices=Status, default=Status.LINK_SENT)
    attributed_to = models.CharField(choices=Attribution)
    provider_link_id = models.TextField()
    url = models.TextField()
    expires_at = models.DateTimeField()
    paid_at = models.DateTimeField(null=True)
