from datetime import UTC, datetime, timedelta

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q
from django.utils import timezone

from apps.core.clock import get_current_time
from apps.core.models import StudioModel
from apps.gateway.models import RetriedModel

REPLY_WINDOW = timedelta(hours=24)
PAUSED_INDEFINITELY = datetime(9999, 1, 1, tzinfo=UTC)
CONVERSATION_SORT_FIELDS = ("pinned", "last_message_at", "id")
MESSAGE_SORT_FIELDS = ("created_at", "created_sequence")


class Conversation(StudioModel):
    class AttentionReason(models.TextChoices):
        ASSISTANT_PAUSED = "assistant_paused"
        ASSISTANT_ESCALATED = "assistant_escalated"
        PAYMENT_FAILED = "payment_failed"

    # Every write updates every index, and those in Meta already start with the studio.
    studio = models.ForeignKey("accounts.Studio", on_delete=models.CASCADE, related_name="+", db_index=False)
    contact = models.OneToOneField("contacts.Contact", on_delete=models.CASCADE, related_name="conversation")
    version = models.BigIntegerField(default=0)
    assignee = models.ForeignKey(
        "accounts.Member", null=True, on_delete=models.SET_NULL, related_name="+", db_index=False
    )
    tag_ids = ArrayField(models.UUIDField(), default=list)
    pinned = models.BooleanField(default=False)
    archived = models.BooleanField(default=False)
    attention_reason = models.CharField(choices=AttentionReason, null=True)  # noqa: DJ001
    unread_count = models.PositiveIntegerField(default=0)
    # Inbound messages whose created_sequence is at most this value are read.
    read_sequence = models.BigIntegerField(default=0)
    # LastMessageSerializer's output, stored so that a page of the inbox reads no message.
    last_message = models.JSONField(null=True)
    last_message_at = models.DateTimeField(default=get_current_time)
    last_inbound_at = models.DateTimeField(null=True)
    last_member_message_at = models.DateTimeField(null=True)
    assistant_paused_until = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["studio", "archived", *CONVERSATION_SORT_FIELDS], name="conversation_all"),
            models.Index(
                fields=["assignee", "archived", *CONVERSATION_SORT_FIELDS],
                condition=Q(assignee__isnull=False),
                name="conversation_assigned",
            ),
            models.Index(
                fields=["studio", "archived", *CONVERSATION_SORT_FIELDS],
                condition=Q(assignee__isnull=True),
                name="conversation_unassigned",
            ),
            models.Index(
                fields=["studio", "archived", *CONVERSATION_SORT_FIELDS],
                condition=Q(attention_reason__isnull=False),
                name="conversation_attention",
            ),
            models.Index(
                fields=["studio", "archived", *CONVERSATION_SORT_FIELDS],
                condition=Q(unread_count__gt=0),
                name="conversation_unread",
            ),
            models.Index(fields=["studio", "version"], name="conversation_version"),
            models.Index(
                fields=["studio", "last_inbound_at"],
                include=["last_member_message_at"],
                name="conversation_last_inbound",
            ),
            # With fastupdate, each lookup scans a list that holds every write since the last vacuum.
            GinIndex(fields=["tag_ids"], name="conversation_tags", fastupdate=False),
        ]

    @property
    def contact_name(self) -> str:
        return self.contact.name

    @property
    def contact_phone(self) -> str:
        return self.contact.phone

    @property
    def is_window_open(self) -> bool:
        return self.last_inbound_at is not None and timezone.now() - self.last_inbound_at < REPLY_WINDOW

    @property
    def is_assistant_paused(self) -> bool:
        is_paused = self.assistant_paused_until is not None and self.assistant_paused_until > timezone.now()
        return is_paused or not self.studio.is_assistant_enabled


class ConversationTombstone(StudioModel):
    """A deleted conversation, under the same id, so that a client that missed the event still removes it."""

    version = models.BigIntegerField()

    class Meta:
        indexes = [models.Index(fields=["studio", "version"], name="tombstone_version")]


class Message(StudioModel, RetriedModel):
    class SenderType(models.TextChoices):
        CONTACT = "contact"
        ASSISTANT = "assistant"
        MEMBER = "member"
        AUTOMATION = "automation"

    class Kind(models.TextChoices):
        TEXT = "text"
        IMAGE = "image"
        VIDEO = "video"
        AUDIO = "audio"
        DOCUMENT = "document"
        TEMPLATE = "template"
        PAYMENT_LINK = "payment_link"
        UNSUPPORTED = "unsupported"

    class Status(models.TextChoices):
        QUEUED = "queued"
        SENT = "sent"
        DELIVERED = "delivered"
        READ = "read"
        FAILED = "failed"

    studio = models.ForeignKey("accounts.Studio", on_delete=models.CASCADE, related_name="+", db_index=False)
    conversation = models.ForeignKey(
        Conversation, on_delete=models.CASCADE, related_name="messages", db_index=False
    )
    version = models.BigIntegerField()
    created_sequence = models.BigIntegerField()
    sender_type = models.CharField(choices=SenderType)
    sender_member = models.ForeignKey(
        "accounts.Member", null=True, on_delete=models.SET_NULL, related_name="+", db_index=False
    )
    kind = models.CharField(choices=Kind)
    # For kind "unsupported": the channel's own name of the kind, such as "sticker".
    original_kind = models.CharField(max_length=50, blank=True)
    body = models.TextField(blank=True)
    media = models.ForeignKey("media.Media", null=True, on_delete=models.SET_NULL, related_name="messages")
    payment = models.OneToOneField(
        "payments.Payment", null=True, on_delete=models.SET_NULL, related_name="message"
    )
    # The gateway's `{name, language, variables}`.
    template = models.JSONField(null=True)
    external_id = models.TextField(blank=True)
    status = models.CharField(choices=Status)
    error_code = models.TextField(null=True)  # noqa: DJ001
    error_text = models.TextField(null=True)  # noqa: DJ001

    # True when the gateway reported the failure, False when the outcome is unknown (timeouts).
    is_rejected = models.BooleanField(default=False)
    # One entry per rejected send that a member retried. Its length is part of the idempotency key.
    rejected_external_ids = ArrayField(models.TextField(), default=list)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["studio", "external_id"],
                condition=Q(sender_type__in=["contact", "automation"]),
                name="message_unique_external_id",
            )
        ]
        indexes = [
            models.Index(fields=["conversation", *MESSAGE_SORT_FIELDS], name="message_timeline"),
            models.Index(fields=["conversation", "version"], name="message_version"),
            models.Index(
                fields=["conversation", "created_sequence"],
                condition=Q(status="queued"),
                name="message_queued",
            ),
        ]

    @property
    def idempotency_key(self) -> str:
        return f"{self.id}:{len(self.rejected_external_ids)}"

    @property
    def direction(self) -> str:
        return "in" if self.sender_type == self.SenderType.CONTACT else "out"
