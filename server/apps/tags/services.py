from uuid import UUID, uuid4

from django.db.models import F, Func, UUIDField, Value

from apps.accounts.limits import verify_row_limit
from apps.accounts.models import Member
from apps.accounts.ownership import require_creator_or_admin
from apps.conversations.models import Conversation
from apps.conversations.services.versioning import change_conversations
from apps.core.idempotency import find_repeated_row
from apps.core.uniqueness import save_unique
from apps.realtime.events import StudioEvents, lock_studio
from apps.tags.models import Tag

MAX_TAG_COUNT = 500


def create_tag(*, member: Member, name: str, color: str, tag_id: UUID | None = None) -> Tag:
    with lock_studio(member.studio_id) as events:
        if repeated_tag := find_repeated_row(Tag, tag_id, created_by_id=member.id):
            return repeated_tag
        verify_row_limit(Tag.for_studio(member.studio_id), max_count=MAX_TAG_COUNT, resource_name="tags")
        tag = Tag(id=tag_id or uuid4(), studio_id=member.studio_id, name=name, color=color, created_by=member)
        save_unique(tag, field_name="name")
        events.add_resource_change("tags", tag.id)
    return tag


def update_tag(*, member: Member, tag_id: UUID, name: str | None = None, color: str | None = None) -> Tag:
    with lock_studio(member.studio_id) as events:
        tag = get_editable_tag(member, tag_id)
        tag.name = name or tag.name
        tag.color = color or tag.color
        save_unique(tag, field_name="name")
        events.add_resource_change("tags", tag_id)
    return tag


def delete_tag(*, member: Member, tag_id: UUID) -> None:
    with lock_studio(member.studio_id) as events:
        get_editable_tag(member, tag_id).delete()
        remove_tag_from_conversations(events, tag_id)
        events.add_resource_change("tags", tag_id)


def get_editable_tag(member: Member, tag_id: UUID) -> Tag:
    tag = Tag.get_in_studio(member.studio_id, tag_id)
    require_creator_or_admin(member, tag.created_by_id)
    return tag


def remove_tag_from_conversations(events: StudioEvents, tag_id: UUID) -> None:
    conversations = Conversation.for_studio(events.studio_id).filter(tag_ids__contains=[tag_id])
    remaining_ids = Func(F("tag_ids"), Value(tag_id, UUIDField()), function="array_remove")
    change_conversations(events, conversations, tag_ids=remaining_ids)
