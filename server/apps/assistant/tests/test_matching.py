import pytest

from apps.assistant.composing.types import NoReply, PaymentLinkReply
from apps.assistant.knowledge import vocabulary
from apps.assistant.knowledge.terms import map_words_to_terms
from apps.assistant.models import Learning
from apps.assistant.tests.factories import compose_for_text, create_class, create_learning

UNKNOWN_ANSWER = NoReply("unknown_answer")


@pytest.mark.parametrize(
    ("question", "answer", "text"),
    [
        pytest.param("Can I freeze my membership?", "Yes.", "could I suspend my plan", id="synonym"),
        pytest.param("Is there a sauna?", "Yes.", "is there a suana", id="transposition"),
        pytest.param("Is there a steam room?", "Yes.", "any steamroom?", id="joined compound"),
        pytest.param("Is there a hairdryer?", "Yes.", "got a hair dryer?", id="split compound"),
        pytest.param("Is there a sauna?", "Yes.", "I'm off to Rome, is there a sauna?", id="remark"),
        pytest.param("Is there a sauna?", "Yes.", "im off to rome is there a sauna", id="run-on remark"),
        pytest.param("Are dogs allowed?", "Yes.", "I have a dog, can I bring it?", id="topic in a remark"),
        pytest.param("Do I need boxing gloves?", "Yes.", "Are gloves required?", id="omitted modifier"),
        pytest.param("Do you rent towels?", "Yes, for €2.", "How much is towel hire?", id="question type"),
        pytest.param("How can I pay?", "By card or cash.", "Do you take cash?", id="subtopic"),
        pytest.param("Can I join while pregnant?", "Yes.", "Is pilates ok if pregnant?", id="studio name"),
        pytest.param("Can I bring a towel?", "You must.", "Do I need a towel?", id="necessity in the answer"),
        pytest.param("Do you teach adults?", "Yes.", "Do you have adult lessons?", id="teaching as classes"),
        pytest.param("Where are you located?", "In Bath.", "Where is the school?", id="implied studio"),
        pytest.param("Can members bring a guest?", "Yes.", "Can I bring a guest?", id="customer as subject"),
    ],
)
def test_rewording_gets_the_answer(studio, question, answer, text):
    create_learning(studio, question, answer)

    assert compose_for_text(studio, text).body == answer


@pytest.mark.parametrize(
    ("question", "text"),
    [
        pytest.param("Is there parking?", "Is there parking for vans?", id="unexplained term"),
        pytest.param("Are you open on holidays?", "Are you open?", id="missing condition"),
        pytest.param("How do I cancel my membership?", "How do I cancel my class?", id="other subject"),
        pytest.param("Is there parking on Saturday?", "Is there parking on Sunday?", id="other day"),
        pytest.param("How big is a class?", "How big is the studio?", id="other generic subject"),
        pytest.param("Can I visit the studio first?", "Is this your first studio?", id="only generic terms"),
        pytest.param("Is there a sauna?", "How much is the sauna?", id="unanswered question type"),
        pytest.param("What if I am late?", "The class was late", id="statement"),
        pytest.param("How do I cancel a class?", "Did you cancel my class?", id="past tense"),
        pytest.param("How do I cancel a class?", "Is the class cancelled?", id="status word"),
        pytest.param("Is there a sauna?", "I'm pregnant, can I use the sauna?", id="caution in a remark"),
        pytest.param("Is there a student discount?", "I'm not a student, any discount?", id="denial"),
        pytest.param("Do you sell gift cards?", "Can I use my gift card?", id="substitution"),
        pytest.param("Do you rent harnesses?", "Do I need a harness?", id="necessity"),
        pytest.param("Do you rent harnesses?", "Which harness?", id="choice"),
        pytest.param("Do you have lockers?", "How do the lockers work?", id="explanation"),
        pytest.param("Can kids climb?", "Can I climb?", id="omitted person"),
        pytest.param("Can kids climb?", "Do you have kids climbing classes?", id="class inquiry"),
        pytest.param("What if my teacher is away?", "Is my teacher away?", id="own account"),
        pytest.param("Is there a sauna?", "Is the sauna on today?", id="current state"),
    ],
)
def test_near_miss_is_escalated(studio, question, text):
    create_learning(studio, question, "Yes.")

    assert compose_for_text(studio, text) == UNKNOWN_ANSWER


@pytest.mark.parametrize(
    ("answer", "text"),
    [
        pytest.param("Yes, for €15 a month.", "How long can I rent a violin?", id="rate"),
        pytest.param("Yes, by the hour.", "When can I rent a violin?", id="synonym of time"),
    ],
)
def test_answer_that_only_resembles_the_question_type_is_not_sent(studio, answer, text):
    create_learning(studio, "Can I rent a violin?", answer)

    assert compose_for_text(studio, text) == UNKNOWN_ANSWER


def test_buying_an_object_from_a_title_gets_no_link(studio):
    create_class(studio, "Guitar lesson")

    assert compose_for_text(studio, "Can I buy a guitar?") == UNKNOWN_ANSWER


@pytest.mark.parametrize(
    ("title", "text"),
    [
        pytest.param("Sports massage", "Can I book a massage?", id="last word"),
        pytest.param("Pilates class", "Can I book pilates?", id="whole title in the studio name"),
    ],
)
def test_short_name_of_a_class_gets_its_link(studio, title, text):
    offer = create_class(studio, title)

    assert compose_for_text(studio, text) == PaymentLinkReply(offer)


def test_word_of_the_studio_name_lists_all_classes(studio):
    create_class(studio)
    create_class(studio, "Mat Pilates", 1600)

    lines = compose_for_text(studio, "I'd like to book pilates").body.splitlines()

    assert lines[1:-1] == ["• Mat Pilates: €16.00", "• Trial class: €25.00"]


def test_word_of_a_title_does_not_offer_the_class(studio):
    create_class(studio, "Mat Pilates")

    assert compose_for_text(studio, "Do you have mats?") == UNKNOWN_ANSWER


def test_booking_after_a_remark_gets_the_link(studio):
    offer = create_class(studio)

    assert compose_for_text(studio, "I live next door, can I book the trial?") == PaymentLinkReply(offer)


@pytest.mark.parametrize("remark", ["I'm free on Saturday", "I had surgery"])
def test_booking_after_a_date_or_a_caution_is_escalated(studio, remark):
    create_class(studio)

    assert compose_for_text(studio, f"{remark}, can I book the trial?") == UNKNOWN_ANSWER


def test_synonym_is_found_among_many_learnings_with_similar_wording(studio):
    Learning.objects.bulk_create(
        Learning(
            studio=studio, question=f"Is it possible to see room {index}?", answer="No.", status="approved"
        )
        for index in range(100)
    )
    create_learning(studio, "Can I freeze my membership?", "Yes.")

    assert compose_for_text(studio, "Is it possible to suspend?").body == "Yes."


def test_no_stem_belongs_to_two_synonym_groups():
    terms = map_words_to_terms(vocabulary.SYNONYM_WORDS)

    assert terms == {word: group[0] for word, group in vocabulary.SYNONYM_WORDS.items()}
