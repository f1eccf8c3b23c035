from uuid import UUID

from django.db.models import Q, QuerySet

from apps.assistant.models import AssistantRequest, Learning
from apps.conversations.models import Conversation
from apps.core.compiled_queries import compile_query


def query_requests(conversation: Conversation) -> QuerySet[AssistantRequest]:
    return AssistantRequest.objects.filter(conversation=conversation)


@compile_query()
def list_pending_requests(*, conversation_id: UUID) -> QuerySet[AssistantRequest]:
    return AssistantRequest.objects.filter(
        conversation_id=conversation_id, status=AssistantRequest.Status.PENDING
    )


def find_pending_request(conversation: Conversation, *, is_automatic: bool) -> AssistantRequest | None:
    requests = list_pending_requests(conversation_id=conversation.id)
    return next((request for request in requests if request.is_automatic == is_automatic), None)


def find_displayed_request(conversation: Conversation) -> AssistantRequest | None:
    """Return the latest request that members see: a manual one, or an automatic one that was escalated."""
    is_displayed = Q(is_automatic=False) | Q(status=AssistantRequest.Status.DECLINED)
    return query_requests(conversation).filter(is_displayed).order_by("created_at").last()


def query_learnings(studio_id: UUID) -> QuerySet[Learning]:
    return Learning.for_studio(studio_id).select_related("corrected_learning")
