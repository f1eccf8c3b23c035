from django.db import models

from apps.core.clock import get_current_time
from apps.core.models import StudioModel


class Contact(StudioModel):
    name = models.CharField(max_length=100, blank=True)
    is_name_set_by_staff = models.BooleanField(default=False)
    phone = models.CharField(max_length=20)
    # Equal for all the spellings of one number; see phones.build_phone_key.
    phone_key = models.CharField(max_length=20)
    email = models.EmailField(blank=True)
    custom_fields = models.JSONField(default=dict)
    archived = models.BooleanField(default=False)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["studio", "phone_key"], name="contact_unique_phone")]


class Lead(StudioModel):
    class Stage(models.TextChoices):
        NEW = "new"
        CONTACTED = "contacted"
        TRIAL_BOOKED = "trial_booked"
        CONVERTED = "converted"
        LOST = "lost"

    contact = models.OneToOneField(Contact, on_delete=models.CASCADE, related_name="lead")
    stage = models.CharField(choices=Stage, default=Stage.NEW)
    stage_changed_at = models.DateTimeField(default=get_current_time)
    source = models.CharField(max_length=50)
