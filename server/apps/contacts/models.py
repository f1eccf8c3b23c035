from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Case, Func, Value, When
from django.db.models.functions import Concat

from apps.core.clock import get_current_time
from apps.core.models import StudioModel

MAX_NAME_LENGTH = 100
HIGHEST_CODE_POINT = "\U0010ffff"
NAME_SORT_FIELDS = ("sort_name", "id")
CREATION_SORT_FIELDS = ("created_at", "id")
STAGE_SORT_FIELDS = ("stage_changed_at", "id")


class FoldText(Func):
    """Lower case without accents. Migration 0002 defines the SQL function."""

    function = "fold_search_text"
    output_field = models.TextField()


class ShortSubstrings(Func):
    """Every substring of one or two characters. Migration 0005 defines the SQL function."""

    function = "list_short_substrings"
    output_field = ArrayField(models.TextField())


class Contact(StudioModel):
    name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    is_name_set_by_staff = models.BooleanField(default=False)
    phone = models.CharField(max_length=20)
    # Equal for all the spellings of one number; see phones.build_phone_key.
    phone_key = models.CharField(max_length=20)
    email = models.EmailField(blank=True)
    custom_fields = models.JSONField(default=dict)
    archived = models.BooleanField(default=False)

    # Contacts without a name sort last, by phone.
    sort_name = models.GeneratedField(
        expression=Case(
            When(name="", then=Concat(Value(HIGHEST_CODE_POINT), "phone", output_field=models.TextField())),
            default=FoldText("name"),
        ),
        output_field=models.TextField(db_collation="C"),
        db_persist=True,
    )
    search_text = models.GeneratedField(
        expression=FoldText(
            Concat("name", Value(" "), "phone", Value(" "), "email", output_field=models.TextField())
        ),
        output_field=models.TextField(),
        db_persist=True,
    )

    class Meta:
        constraints = [models.UniqueConstraint(fields=["studio", "phone_key"], name="contact_unique_phone")]
        indexes = [
            models.Index(fields=["studio", "archived", *NAME_SORT_FIELDS], name="contact_by_name"),
            models.Index(fields=["studio", "archived", *CREATION_SORT_FIELDS], name="contact_by_creation"),
            # Without fastupdate there is no pending list for each search to scan.
            GinIndex(
                fields=["search_text"], opclasses=["gin_trgm_ops"], fastupdate=False, name="contact_search"
            ),
            GinIndex(ShortSubstrings("search_text"), fastupdate=False, name="contact_short_search"),
        ]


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

    class Meta:
        indexes = [
            models.Index(fields=["studio", "stage", *STAGE_SORT_FIELDS], name="lead_by_stage"),
            models.Index(fields=["studio", *CREATION_SORT_FIELDS], name="lead_by_creation"),
        ]


class StageCounter(StudioModel):
    """The number of leads in one stage, without archived contacts. COUNT(*) would grow with the studio."""

    stage = models.CharField(choices=Lead.Stage)
    lead_count = models.IntegerField(default=0)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["studio", "stage"], name="stage_counter_unique")]
