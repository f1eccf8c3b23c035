from apps.conversations.models import Message


def schedule_notification(message: Message) -> None:
    """Called once per inbound message, after it is inserted, under the studio lock."""
