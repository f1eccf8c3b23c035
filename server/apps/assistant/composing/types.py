from dataclasses import dataclass
from uuid import UUID

from apps.accounts.models import Studio
from apps.assistant.models import AssistantRequest, Learning
from apps.conversations.models import Message
from apps.payments.models import ClassOffer


@dataclass(frozen=True)
class Prompt:
    """All that a reply is composed from, besides the studio's learnings and classes. It holds no note."""

    studio: Studio
    # The inbound messages to answer, oldest first.
    questions: list[Message]
    # The latest messages in both directions, oldest first.
    history: list[Message]
    instruction: str = ""
    # The class that the assistant offered in the message before `questions`.
    offered_class_id: UUID | None = None

    @property
    def question_text(self) -> str:
        return "\n".join(message.body for message in self.questions if message.body)


@dataclass(frozen=True)
class TextReply:
    body: str
    learning: Learning | None = None
    offered_class_id: UUID | None = None


@dataclass(frozen=True)
class PaymentLinkReply:
    offer: ClassOffer


@dataclass(frozen=True)
class NoReply:
    reason: AssistantRequest.Reason


Decision = TextReply | PaymentLinkReply | NoReply
