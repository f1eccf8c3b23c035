from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet, UUIDField
from django.db.models.functions import Coalesce
from django.utils import timezone

from apps.accounts.models import AuthSession, Member
from apps.conversations.models import Conversation
from apps.core.compiled_queries import compile_query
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


@compile_query()
def list_member_devices(*, studio_id: UUID, member_id: UUID | None, now: datetime) -> QuerySet[DeviceToken]:
    """The phones of one active member, or of all when `member_id` is None."""
    members = Member.for_studio(studio_id).filter(
        status=Member.Status.ACTIVE, id=Coalesce(member_id, "id", output_field=UUIDField())
    )
    return DeviceToken.objects.filter(
        session__user_id__in=members.values("user_id"), session__expires_at__gt=now
    )


def list_recipient_devices(conversation: Conversation) -> list[DeviceToken]:
    """The phones of the assignee, or of every active member when the conversation is unassigned."""
    return list_member_devices(
        studio_id=conversation.studio_id, member_id=conversation.assignee_id, now=timezone.now()
    )
