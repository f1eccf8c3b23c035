from apps.assistant.composing.composer import compose_reply
from apps.assistant.composing.types import Prompt
from apps.assistant.models import Learning
from apps.conversations.models import Message
from apps.payments.models import ClassOffer

PARKING_QUESTION = "Is there parking at the studio?"
PARKING_ANSWER = "Our courtyard has six free spaces."


def create_learning(studio, question=PARKING_QUESTION, answer=PARKING_ANSWER, status="approved"):
    return Learning.objects.create(studio=studio, question=question, answer=answer, status=status)


def create_class(studio, title="Trial class", price_minor=2500):
    return ClassOffer.objects.create(studio=studio, title=title, price_minor=price_minor)


def compose_for_text(studio, text, **prompt_fields):
    message = Message(sender_type="contact", kind="text", body=text)
    return compose_reply(Prompt(studio=studio, questions=[message], history=[message], **prompt_fields))


def list_assistant_bodies():
    messages = Message.objects.filter(sender_type="assistant").order_by("created_sequence")
    return [message.body for message in messages]
