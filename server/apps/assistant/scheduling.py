from apps.conversations.models import Message
from apps.realtime.events import StudioEvents


def schedule_assistant_reply(events: StudioEvents, message: Message) -> None:
    """Called once per inbound message, after it is inserted."""
