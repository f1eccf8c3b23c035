from datetime import timedelta

from apps.core.clock import get_current_time
from apps.message_templates.models import MessageTemplate, QuickReply
from apps.notes.models import Note
from dev.seed.context import SeedContext

APPROVED_TEMPLATES = {
    "Class reminder": "Hi {{1}}, a reminder that your class is on {{2}}. Reply here if you need to move it.",
    "Follow up": "Hi {{1}}, sorry we missed your message. Is now a good time to pick it up?",
    "Welcome": "Thanks for visiting us! Reply here with any question, or to book your first class.",
}
QUICK_REPLIES = {
    "bring": "Just comfortable clothes and water. Mats and towels are included.",
    "cancel": "You can cancel or move a class for free up to 12 hours before it starts.",
    "hours": "We are open 7:00–21:00 on weekdays, 8:30–14:00 on Saturdays and 9:00–13:00 on Sundays.",
    "parking": "Street parking is paid until 18:00. Our courtyard has six free spaces.",
    "thanks": "Thank you! See you at the studio 🙂",
}
# Contact name, index of the author, minutes ago, text.
NOTES = [
    ("Maya Lindqvist", 1, 21, "Lower back injury. Use the reformer by the door."),
    ("Elif Demir", 2, 60, "Ask for her physio’s go-ahead before booking."),
    ("Jonas Weber", 0, 57, "Pack runs out next week. Offer the renewal."),
]


def seed_reply_tools(context: SeedContext) -> None:
    studio = context.studio
    for name, body_text in APPROVED_TEMPLATES.items():
        MessageTemplate.objects.create(
            studio=studio, name=name, language="en", body_text=body_text, status="approved"
        )
    for shortcut, body in QUICK_REPLIES.items():
        QuickReply.objects.create(studio=studio, shortcut=shortcut, body=body, created_by=context.members[0])
    if context.is_busy:
        seed_rejected_template(context)
        seed_notes(context)


def seed_rejected_template(context: SeedContext) -> None:
    MessageTemplate.objects.create(
        studio=context.studio,
        name="Waitlist spot",
        language="en",
        body_text="Good news, a spot has opened up in {{1}}",
        status="rejected",
        rejection_reason="The text can’t start or end with a variable.",
    )


def seed_notes(context: SeedContext) -> None:
    for contact_name, author_index, minutes_ago, body in NOTES:
        Note.objects.create(
            studio=context.studio,
            conversation=context.conversations[contact_name],
            author=context.members[author_index],
            body=body,
            created_at=get_current_time() - timedelta(minutes=minutes_ago),
        )
