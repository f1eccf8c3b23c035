from typing import Any
from uuid import UUID, uuid4

from apps.accounts.models import Member
from apps.conversations.models import Conversation, Message
from apps.conversations.queries import get_conversation, get_message
from apps.conversations.services.versioning import insert_message, save_message
from apps.conversations.tasks import deliver_messages
from apps.core.clock import get_current_time
from apps.core.errors import ApiError, ConflictError
from apps.core.idempotency import find_repeated_row
from apps.core.queueing import enqueue_on_commit
from apps.media.attachments import get_attachable_media
from apps.media.models import Media
from apps.message_templates.rendering import fill_template
from apps.payments.models import Payment
from apps.realtime.events import StudioEvents, lock_studio

MAX_TEXT_LENGTH = 4096
MAX_CAPTION_LENGTH = 1024


def require_open_window(conversation: Conversation) -> None:
    if not conversation.is_window_open:
        raise ConflictError(
            "The last inbound message is not within 24 hours: only kind=template can be sent.",
            code="window_closed",
        )


def validate_body(kind: str, body: str) -> None:
    max_length = MAX_TEXT_LENGTH if kind == Message.Kind.TEXT else MAX_CAPTION_LENGTH
    if len(body) > max_length:
        problem = f"body has {len(body)} characters; the limit for kind={kind} is {max_length}."
        raise ApiError(problem, code="body_too_long", fields={"body": [problem]})
    if kind == Message.Kind.TEXT and not body:
        raise ApiError("body is blank.", fields={"body": ["Required for kind=text."]})


def send_message(
    events: StudioEvents,
    conversation: Conversation,
    *,
    sender: Member | None,
    body: str,
    kind: str = Message.Kind.TEXT,
    message_id: UUID | None = None,
    media: Media | None = None,
    payment: Payment | None = None,
    template: dict[str, Any] | None = None,
) -> Message:
    """Queue an outbound message from `sender`, or from the assistant when `sender` is None."""
    validate_body(kind, body)
    if kind != Message.Kind.TEMPLATE:
        require_open_window(conversation)
    now = get_current_time()
    message = Message(
        id=message_id or uuid4(),
        conversation=conversation,
        sender_type=Message.SenderType.MEMBER if sender else Message.SenderType.ASSISTANT,
        sender_member=sender,
        status=Message.Status.QUEUED,
        kind=kind,
        body=body,
        media=media,
        payment=payment,
        template=template,
        created_at=now,
        next_attempt_at=now,
    )
    if sender:
        conversation.attention_reason = None
        conversation.last_member_message_at = now
    insert_message(events, message)
    enqueue_on_commit(deliver_messages, str(conversation.id))
    return message


def send_member_message(*, member: Member, conversation_id: UUID, values: dict[str, Any]) -> Message:
    """Send the message that `values`, validated by SendMessageSerializer, describes."""
    studio_id, kind, body = member.studio_id, values["kind"], values["body"]
    with lock_studio(studio_id) as events:
        conversation = get_conversation(studio_id, conversation_id)
        if repeated_message := find_repeated_row(
            Message, values.get("id"), conversation_id=conversation.id, direction="out"
        ):
            return repeated_message

        media = template = None
        if kind == Message.Kind.TEMPLATE:
            body, template = fill_template(
                studio_id=studio_id, template_id=values["template_id"], variables=values["variables"]
            )
        elif kind != Message.Kind.TEXT:
            media = get_attachable_media(studio_id=studio_id, media_id=values["media_id"], kind=kind)
        return send_message(
            events,
            conversation,
            sender=member,
            message_id=values.get("id"),
            kind=kind,
            body=body,
            media=media,
            template=template,
        )


def retry_message(*, studio_id: UUID, message_id: UUID) -> Message:
    """Queue a failed message again. A message in any other status is returned unchanged."""
    with lock_studio(studio_id) as events:
        message = get_message(studio_id, message_id)
        if message.status != Message.Status.FAILED:
            return message
        if message.kind != Message.Kind.TEMPLATE:
            require_open_window(message.conversation)
        if message.is_rejected:
            message.rejected_external_ids.append(message.external_id)
            message.external_id = ""
        message.status = Message.Status.QUEUED
        message.error_code = message.error_text = None
        message.is_rejected = False
        message.attempt_count = 0
        message.next_attempt_at = get_current_time()
        save_message(events, message)
        enqueue_on_commit(deliver_messages, str(message.conversation_id))
        return message
