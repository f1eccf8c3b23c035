from datetime import timedelta
from itertools import permutations
from uuid import uuid4

import pytest
from django.utils import timezone

from apps.payments.models import Payment
from apps.payments.tasks import expire_due_payments
from apps.payments.tests.factories import post_payment_event, send_link
from testing.api import post_inbound_message
from testing.factories import create_test_studio


@pytest.fixture
def payment(conversation):
    return send_link(conversation)


def get_status(payment):
    return Payment.objects.get(id=payment.id).status


def get_attention_reason(conversation):
    conversation.refresh_from_db()
    return conversation.attention_reason


def mark_handled(api, conversation):
    api.patch(f"/conversations/{conversation.id}", {"markHandled": True})


@pytest.mark.parametrize(
    ("outcomes", "expected"),
    [(["failed"], "link_sent"), (["failed", "paid"], "paid"), (["failed", "paid", "refunded"], "refunded")],
)
def test_status_is_the_same_in_any_order_and_with_repeats(conversation, outcomes, expected):
    for ordered_outcomes in permutations(outcomes):
        payment = send_link(conversation)
        for outcome in ordered_outcomes * 2:
            post_payment_event(payment, outcome)

        assert get_status(payment) == expected, ordered_outcomes


def test_paid_event_publishes_the_message_with_its_new_status(payment, published_frames):
    post_payment_event(payment, "paid")

    [frame] = [frame for frame in published_frames if frame["type"] == "message.status"]
    assert frame["data"]["payment"]["status"] == "paid"


def test_repeated_paid_event_publishes_nothing(payment, published_frames):
    post_payment_event(payment, "paid")
    published_frames.clear()

    post_payment_event(payment, "paid")

    assert published_frames == []


def test_paid_time_is_never_in_the_future(payment):
    post_payment_event(payment, "paid", occurred_at=timezone.now() + timedelta(days=1))

    assert Payment.objects.get().paid_at <= timezone.now()


def test_failure_needs_attention(payment, conversation):
    post_payment_event(payment, "failed")

    assert get_attention_reason(conversation) == "payment_failed"


def test_payment_after_a_failure_clears_the_flag(payment, published_frames):
    post_payment_event(payment, "failed")

    post_payment_event(payment, "paid")

    assert published_frames[-1]["data"]["needsAttention"] is False


def test_payment_keeps_the_flag_of_another_failed_link(payment, conversation):
    conversation.refresh_from_db()
    post_payment_event(send_link(conversation), "failed")
    post_payment_event(payment, "failed")

    post_payment_event(payment, "paid")

    assert get_attention_reason(conversation) == "payment_failed"


@pytest.mark.parametrize("is_failure_first", [True, False])
def test_payment_keeps_the_flag_of_an_unanswered_message(
    agent_api, studio, payment, conversation, is_failure_first
):
    agent_api.post(f"/conversations/{conversation.id}/pause", {"hours": 1})
    steps = [
        lambda: post_payment_event(payment, "failed"),
        lambda: post_inbound_message(studio, conversation.contact.phone),
    ]
    for run_step in steps if is_failure_first else reversed(steps):
        run_step()

    post_payment_event(payment, "paid")

    assert get_attention_reason(conversation) == "assistant_paused"


def test_failure_after_payment_needs_no_attention(payment, conversation):
    post_payment_event(payment, "paid")
    post_payment_event(payment, "failed")

    assert get_attention_reason(conversation) is None


@pytest.mark.parametrize(("delay_seconds", "expected"), [(0, None), (1, "payment_failed")])
def test_only_a_later_failure_reopens_a_handled_one(
    agent_api, payment, conversation, delay_seconds, expected
):
    failed_at = timezone.now()
    post_payment_event(payment, "failed", occurred_at=failed_at)
    mark_handled(agent_api, conversation)

    post_payment_event(payment, "failed", occurred_at=failed_at + timedelta(seconds=delay_seconds))

    assert get_attention_reason(conversation) == expected


def test_event_of_an_unknown_payment_is_accepted(payment):
    payment.id = uuid4()

    assert post_payment_event(payment, "paid").status_code == 204


def test_event_of_another_studio_changes_nothing(payment):
    payment.studio = create_test_studio()

    post_payment_event(payment, "paid")

    assert get_status(payment) == "link_sent"


@pytest.mark.parametrize(("offset_seconds", "expected"), [(-1, "link_sent"), (0, "expired")])
def test_link_expires_after_7_days(payment, time_machine, offset_seconds, expected):
    time_machine.move_to(payment.expires_at + timedelta(seconds=offset_seconds), tick=False)

    expire_due_payments()

    assert get_status(payment) == expected


def test_paid_overrides_expired(payment, time_machine):
    time_machine.move_to(payment.expires_at + timedelta(hours=1))
    expire_due_payments()

    post_payment_event(payment, "paid")
    expire_due_payments()

    assert get_status(payment) == "paid"
