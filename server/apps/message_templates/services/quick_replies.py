from uuid import UUID, uuid4

from apps.accounts.limits import verify_row_limit
from apps.accounts.models import Member
from apps.accounts.ownership import require_creator_or_admin
from apps.core.idempotency import find_repeated_row
from apps.core.uniqueness import save_unique
from apps.message_templates.models import QuickReply
from apps.realtime.events import lock_studio

MAX_QUICK_REPLY_COUNT = 1000


def create_quick_reply(
    *, member: Member, shortcut: str, body: str, quick_reply_id: UUID | None = None
) -> QuickReply:
    with lock_studio(member.studio_id) as events:
        if repeated_quick_reply := find_repeated_row(QuickReply, quick_reply_id, created_by_id=member.id):
            return repeated_quick_reply
        quick_replies = QuickReply.for_studio(member.studio_id)
        verify_row_limit(quick_replies, max_count=MAX_QUICK_REPLY_COUNT, resource_name="quick_replies")
        quick_reply = QuickReply(
            id=quick_reply_id or uuid4(),
            studio_id=member.studio_id,
            shortcut=shortcut,
            body=body,
            created_by=member,
        )
        save_unique(quick_reply, field_name="shortcut")
        events.add_resource_change("quickReplies", quick_reply.id)
    return quick_reply


def update_quick_reply(
    *, member: Member, quick_reply_id: UUID, shortcut: str | None = None, body: str | None = None
) -> QuickReply:
    with lock_studio(member.studio_id) as events:
        quick_reply = get_editable_quick_reply(member, quick_reply_id)
        quick_reply.shortcut = shortcut or quick_reply.shortcut
        quick_reply.body = body or quick_reply.body
        save_unique(quick_reply, field_name="shortcut")
        events.add_resource_change("quickReplies", quick_reply_id)
    return quick_reply


def delete_quick_reply(*, member: Member, quick_reply_id: UUID) -> None:
    with lock_studio(member.studio_id) as events:
        get_editable_quick_reply(member, quick_reply_id).delete()
        events.add_resource_change("quickReplies", quick_reply_id)


def get_editable_quick_reply(member: Member, quick_reply_id: UUID) -> QuickReply:
    quick_reply = QuickReply.get_in_studio(member.studio_id, quick_reply_id)
    require_creator_or_admin(member, quick_reply.created_by_id)
    return quick_reply
