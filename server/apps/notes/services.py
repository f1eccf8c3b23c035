from uuid import UUID, uuid4

from apps.accounts.models import Member
from apps.conversations.queries import get_conversation
from apps.core.errors import ForbiddenError
from apps.core.idempotency import find_repeated_row
from apps.notes.models import Note
from apps.realtime.events import lock_studio


def create_note(*, author: Member, conversation_id: UUID, body: str, note_id: UUID | None = None) -> Note:
    """Create the note, or return the one that an earlier request created with `note_id`."""
    with lock_studio(author.studio_id) as events:
        conversation = get_conversation(author.studio_id, conversation_id)
        if repeated_note := find_repeated_row(
            Note, note_id, conversation_id=conversation.id, author_id=author.id
        ):
            return repeated_note
        note = Note.objects.create(
            id=note_id or uuid4(),
            studio_id=author.studio_id,
            conversation=conversation,
            author=author,
            body=body,
        )
        events.add_resource_change("notes", conversation.id)
    return note


def delete_note(*, member: Member, note_id: UUID) -> None:
    with lock_studio(member.studio_id) as events:
        note = Note.get_in_studio(member.studio_id, note_id)
        if note.author_id != member.id:
            raise ForbiddenError(f"Only the member in authorId can delete the note with id={note_id}.")
        note.delete()
        events.add_resource_change("notes", note.conversation_id)
