from django.utils import timezone

from apps.conversations.models import Message
from apps.core.queueing import enqueue_on_commit
from apps.notifications.devices import list_recipient_devices
from apps.notifications.models import PendingNotification
from apps.notifications.tasks import send_notification


def schedule_notification(message: Message) -> None:
    """Call once per inbound message, in the transaction that inserts it."""
    if list_recipient_devices(message.conversation):
        PendingNotification.objects.create(message=message, next_attempt_at=timezone.now())
        enqueue_on_commit(send_notification, str(message.id))
