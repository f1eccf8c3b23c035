from django.contrib.postgres.search import SearchVector, SearchVectorField
from django.db import models
from django.db.models import Q

from apps.core.clock import get_current_time
from apps.core.models import StudioModel

LEARNING_SORT_FIELDS = ("status_changed_at", "id")
MAX_QUESTION_LENGTH = 500
MAX_ANSWER_LENGTH = 2000
MAX_INSTRUCTION_LENGTH = 500


class Learning(StudioModel):
    """A question and its answer. The assistant uses it only while it is approved."""

    class Status(models.TextChoices):
        PENDING = "pending"
        APPROVED = "approved"
        REJECTED = "rejected"

    question = models.CharField(max_length=MAX_QUESTION_LENGTH)
    answer = models.CharField(max_length=MAX_ANSWER_LENGTH)
    status = models.CharField(choices=Status, default=Status.PENDING)
    status_changed_at = models.DateTimeField(default=get_current_time)
    created_by = models.ForeignKey("accounts.Member", null=True, on_delete=models.SET_NULL, related_name="+")
    reviewed_by = models.ForeignKey("accounts.Member", null=True, on_delete=models.SET_NULL, related_name="+")
    source_message = models.ForeignKey(
        "conversations.Message", null=True, on_delete=models.SET_NULL, related_name="+"
    )
    # For a correction: the text that the assistant sent, and the learning that the text came from.
    original_answer = models.TextField(blank=True)
    corrected_learning = models.ForeignKey("self", null=True, on_delete=models.SET_NULL, related_name="+")
    # Set while this learning is rejected because the approval of another replaced it.
    superseded_by = models.ForeignKey("self", null=True, on_delete=models.SET_NULL, related_name="+")
    search_vector = models.GeneratedField(
        expression=SearchVector("question", config="english", weight="A")
        + SearchVector("answer", config="english", weight="C"),
        output_field=SearchVectorField(),
        db_persist=True,
    )

    class Meta:
        indexes = [models.Index(fields=["studio", "status", *LEARNING_SORT_FIELDS], name="learning_list")]


class AssistantRequest(StudioModel):
    """One attempt to reply: automatic after inbound messages, or manual from "Ask assistant"."""

    class Status(models.TextChoices):
        PENDING = "pending"
        REPLIED = "replied"
        # The assistant could not answer, so a member has to.
        DECLINED = "declined"
        # No reply was needed or allowed.
        SKIPPED = "skipped"

    class Reason(models.TextChoices):
        UNKNOWN_ANSWER = "unknown_answer"
        PERSON_REQUESTED = "person_requested"
        UNREADABLE_MESSAGE = "unreadable_message"
        REPLY_LIMIT = "reply_limit"
        MODEL_FAILED = "model_failed"
        PAYMENT_LINK_FAILED = "payment_link_failed"
        TIMED_OUT = "timed_out"
        NOTHING_TO_ANSWER = "nothing_to_answer"
        ALREADY_ANSWERED = "already_answered"
        ASSISTANT_PAUSED = "assistant_paused"
        WINDOW_CLOSED = "window_closed"

    conversation = models.ForeignKey(
        "conversations.Conversation", on_delete=models.CASCADE, related_name="+", db_index=False
    )
    is_automatic = models.BooleanField()
    instruction = models.CharField(max_length=MAX_INSTRUCTION_LENGTH, blank=True)
    # The range of created_sequence, inclusive, of the inbound messages to answer.
    first_sequence = models.BigIntegerField()
    last_sequence = models.BigIntegerField()
    status = models.CharField(choices=Status, default=Status.PENDING)
    reason = models.CharField(choices=Reason, null=True)  # noqa: DJ001
    due_at = models.DateTimeField()
    expires_at = models.DateTimeField()
    is_claimed = models.BooleanField(default=False)
    finished_at = models.DateTimeField(null=True)
    # The reply and what it was made from.
    message = models.OneToOneField(
        "conversations.Message", null=True, on_delete=models.SET_NULL, related_name="+"
    )
    learning = models.ForeignKey(Learning, null=True, on_delete=models.SET_NULL, related_name="+")
    offered_class_id = models.UUIDField(null=True)

    class Meta:
        indexes = [models.Index(fields=["conversation", "created_at"], name="assistant_request_history")]
        constraints = [
            # The recovery task reads this index too. Add no other index of pending requests: statistics show
            # it as empty, so PostgreSQL would scan all of it to find the request of one conversation.
            models.UniqueConstraint(
                fields=["conversation", "is_automatic"],
                condition=Q(status="pending"),
                name="assistant_request_unique_pending",
            )
        ]
