from django.core.files.uploadedfile import SimpleUploadedFile

from apps.conversations.services.triage import mark_read
from apps.conversations.services.versioning import save_conversation
from apps.media.models import Media
from apps.media.uploads import create_upload
from dev.seed.context import SeedContext
from dev.seed.drawings import draw_studio_photo, draw_timetable_pdf


def create_media(context: SeedContext, file_name: str, content: bytes, mime_type: str) -> Media:
    file = SimpleUploadedFile(file_name, content, mime_type)
    return create_upload(studio_id=context.studio.id, file=file, kind=None, file_name=file_name)


def seed_media(context: SeedContext) -> None:
    timetable = create_media(context, "Timetable.pdf", draw_timetable_pdf(), "application/pdf")
    for contact_name, minutes_ago in (("Amara Okafor", 4394), ("Hana Sato", 1289)):
        conversation = context.conversations[contact_name]
        context.add_message(
            conversation, context.members[1], "", minutes_ago=minutes_ago, kind="document", media=timetable
        )

    conversation = context.conversations["Jonas Weber"]
    photo = create_media(context, "Studio.jpg", draw_studio_photo(), "image/jpeg")
    message = context.add_message(
        conversation, "contact", "The light this morning ☀️", minutes_ago=62, kind="image", media=photo
    )
    mark_read(conversation, message.created_sequence)
    save_conversation(context.events, conversation)
