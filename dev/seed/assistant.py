from datetime import timedelta
from typing import Any

from apps.assistant.models import AssistantRequest, Learning
from apps.conversations.models import Conversation
from apps.core.clock import get_current_time
from dev.seed.context import SeedContext

APPROVED_ANSWERS = {
    "Do you have classes for beginners?": "Yes! Foundations runs on Tuesday and Thursday at 18:00.",
    "What are your opening hours?": "We are open 7:00 to 21:00 on weekdays, 8:30 to 13:00 on Saturday "
    "and 9:00 to 13:00 on Sunday.",
    "Where is the studio?": "We are at Rua das Flores 12, second floor, five minutes from the metro.",
    "Do I need to bring a mat?": "No need: mats and towels are included.",
    "Do you have showers?": "Yes, there are two showers, with towels and shampoo.",
    "What should I wear?": "Comfortable, fitted clothes such as leggings and a T-shirt.",
    "How long is a class?": "Every class lasts 50 minutes.",
    "How do I cancel a class?": "Cancel your booking up to 12 hours before it starts to keep the credit.",
    "How do I cancel my membership?": "E-mail us with 30 days' notice. There is no cancellation fee.",
    "Can I freeze my membership?": "Yes, for up to two months a year. Tell us the dates and we'll set it up.",
}


def add_learning(
    context: SeedContext, question: str, answer: str, status: str, *, hours_ago: int, **fields: Any
) -> Learning:
    admin, agent, *_ = context.members
    created_at = get_current_time() - timedelta(hours=hours_ago)
    return Learning.objects.create(
        studio=context.studio,
        question=question,
        answer=answer,
        status=status,
        created_by=agent,
        reviewed_by=None if status == Learning.Status.PENDING else admin,
        created_at=created_at,
        status_changed_at=created_at,
        **fields,
    )


def add_escalation(context: SeedContext, conversation: Conversation) -> None:
    AssistantRequest.objects.create(
        studio=context.studio,
        conversation=conversation,
        is_automatic=True,
        first_sequence=conversation.version,
        last_sequence=conversation.version,
        status=AssistantRequest.Status.DECLINED,
        reason=AssistantRequest.Reason.UNKNOWN_ANSWER,
        due_at=conversation.last_message_at,
        expires_at=conversation.last_message_at,
        finished_at=conversation.last_message_at,
    )


def seed_learnings(context: SeedContext) -> None:
    if not context.is_busy:
        return
    for index, (question, answer) in enumerate(APPROVED_ANSWERS.items()):
        add_learning(context, question, answer, "approved", hours_ago=50 + index * 30)
    parking = add_learning(
        context, "Do you have parking?", "There is free parking on the street.", "approved", hours_ago=400
    )
    add_learning(
        context,
        "Is there parking at the studio?",
        "Street parking is paid until 18:00. Our courtyard has six free spaces.",
        "pending",
        hours_ago=2,
        original_answer=parking.answer,
        corrected_learning=parking,
    )
    socks_answer = "Yes, for every reformer class. We sell them at the desk for €9."
    add_learning(context, "Do I need grip socks?", socks_answer, "pending", hours_ago=26)
    add_learning(
        context, "Can I bring my dog?", "Sure, small dogs can wait at the desk.", "rejected", hours_ago=90
    )
    for conversation in context.conversations.values():
        if conversation.attention_reason == Conversation.AttentionReason.ASSISTANT_ESCALATED:
            add_escalation(context, conversation)
