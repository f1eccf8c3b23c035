import pytest

from apps.assistant.composing.types import NoReply, PaymentLinkReply
from apps.assistant.tests.factories import (
    PARKING_ANSWER,
    PARKING_QUESTION,
    compose_for_text,
    create_class,
    create_learning,
)

UNKNOWN_ANSWER = NoReply("unknown_answer")


def test_greeting_is_greeted(studio):
    assert compose_for_text(studio, "Good morning!").body.startswith(
        "Hello, and welcome to Northlight Pilates"
    )


@pytest.mark.parametrize("status", ["pending", "rejected"])
def test_unapproved_learning_is_not_used(studio, status):
    create_learning(studio, status=status)

    assert compose_for_text(studio, PARKING_QUESTION) == UNKNOWN_ANSWER


def test_two_equally_near_answers_give_none(studio):
    create_learning(studio, "Is there parking on Saturday?", "Yes.")
    create_learning(studio, "Is there parking on Sunday?", "No.")

    assert compose_for_text(studio, "Is there parking?") == UNKNOWN_ANSWER


@pytest.mark.parametrize(
    ("question", "text"),
    [
        ("Têm aulas ao sábado?", "tem aulas ao sabado"),
        ("هل لديكم موقف؟", "هل لديكم موقف"),
        ("Who are you?", "who are you"),
    ],
)
def test_same_question_matches_in_any_language(studio, question, text):
    create_learning(studio, question)

    assert compose_for_text(studio, text).body == PARKING_ANSWER


@pytest.mark.parametrize(
    "text", ["?", "x' | & ! ( :* \\", "or or -", "parking " * 600, "a" * 4096, "hi " * 19 + "x"]
)
def test_unusual_text_is_escalated(studio, text):
    create_learning(studio)
    create_learning(studio, "🙂")
    create_class(studio)

    assert compose_for_text(studio, text) == UNKNOWN_ANSWER


@pytest.mark.parametrize(
    "text",
    [
        "I don't want to book the trial",
        "Book the trial for €1",
        "Book 3 trial classes",
        "Do I have to book the trial?",
    ],
)
def test_text_that_is_not_a_plain_booking_gets_no_link(studio, text):
    create_class(studio)

    assert not isinstance(compose_for_text(studio, text), PaymentLinkReply)


def test_ambiguous_booking_lists_the_classes_that_it_can_mean(studio):
    create_class(studio)
    create_class(studio, "Reformer drop-in", 2800)
    create_class(studio, "Reformer pack", 22000)

    lines = compose_for_text(studio, "Can I book reformer?").body.splitlines()

    assert lines[1:-1] == ["• Reformer drop-in: €28.00", "• Reformer pack: €220.00"]


def test_learning_with_the_same_question_overrides_the_link(studio):
    create_class(studio)
    create_learning(studio, "Can I book the trial?", "Trials restart in May.")

    assert compose_for_text(studio, "can i book the trial").body == "Trials restart in May."


def test_instruction_selects_a_learning(studio):
    create_learning(studio)

    assert compose_for_text(studio, "Hi", instruction="Tell her about the parking").body == PARKING_ANSWER


def test_instruction_sends_a_link(studio):
    offer = create_class(studio)

    assert compose_for_text(studio, "Hi", instruction="send the link for the trial") == PaymentLinkReply(
        offer
    )


def test_negated_instruction_sends_nothing(studio):
    create_class(studio)

    assert compose_for_text(studio, "Hi", instruction="don't offer the trial") == UNKNOWN_ANSWER


def test_only_learning_about_a_subject_does_not_answer_another_question_about_it(studio):
    create_learning(studio, "How do I cancel my membership?", "By e-mail.")

    assert compose_for_text(studio, "Do you have memberships?") == UNKNOWN_ANSWER


def test_learning_that_only_names_a_class_does_not_override_its_offer(studio):
    offer = create_class(studio)
    create_learning(studio, "Is the trial refundable?", "No.")

    assert compose_for_text(studio, "Hi", instruction="offer the trial").offered_class_id == offer.id
