from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from apps.accounts.models import AuthSession, Member
from apps.conversations.models import Conversation
from apps.core.models import get_or_raise
from apps.notifications.models import DeviceToken


@transaction.atomic
def register_device(*, session_id: UUID, token: str, platform: str) -> None:
    """A session has one token, and a token belongs to the last session that registered it."""
    session = get_or_raise(AuthSession.objects.select_for_update(), session_id)
    DeviceToken.objects.filter(session=session).exclude(token=token).delete()
    DeviceToken.objects.update_or_create(token=token, defaults={"session": session, "platform": platform})


def unregister_device(*, session_id: UUID) -> None:
    DeviceToken.objects.filter(session_id=session_id).delete()


def query_recipient_devices(conversation: Conversation) -> QuerySet[DeviceToken]:
    """The phones of the assignee, or of every active member when the conversation is unassigned."""
    members = Member.for_studio(conversation.studio_id).filter(status=Member.Status.ACTIVE)
    if conversation.assignee_id:
        members = members.filter(id=conversation.assignee_id)
    return DeviceToken.objects.filter(
        session__user_id__in=members.values("user_id"), session__expires_at__gt=timezone.now()
    )
