from uuid import UUID

from django.db.models import Q, QuerySet

from apps.assistant.models import AssistantRequest, Learning
from apps.conversations.models import Conversation


def query_requests(conversation: Conversation) -> QuerySet[AssistantRequest]:
    return AssistantRequest.objects.filter(conversation=conversation)


def query_pending_requests(conversation: Conversation) -> QuerySet[AssistantRequest]:
    return query_requests(conversation).filter(status=AssistantRequest.Status.PENDING)


def find_displayed_request(conversation: Conversation) -> AssistantRequest | None:
    """Return the latest request that members see: a manual one, or an automatic one that was escalated."""
    is_displayed = Q(is_automatic=False) | Q(status=AssistantRequest.Status.DECLINED)
    return query_requests(conversation).filter(is_displayed).order_by("created_at").last()


def query_learnings(studio_id: UUID) -> QuerySet[Learning]:
    return Learning.for_studio(studio_id).select_related("corrected_learning")
