from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from apps.contacts.models import Lead
from apps.conversations.models import Conversation
from apps.payments.tests.factories import post_payment_event, send_link
from testing.api import create_api_client
from testing.factories import create_conversation, create_member, create_test_studio

JUST_INSIDE = timedelta(hours=168, milliseconds=-1)
JUST_OUTSIDE = timedelta(hours=168)


@pytest.fixture(autouse=True)
def frozen_time(time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-09T12:00Z"), tick=False)


def get_metrics(studio):
    return create_api_client(create_member(studio)).get("/home/metrics").json()


def record_sale(studio, *, paid_at=None, amount_minor=2500, sender=None):
    payment = send_link(create_conversation(studio), amount_minor=amount_minor, sender=sender)
    post_payment_event(payment, "paid", occurred_at=paid_at)
    return payment


def test_new_studio_reads_zero_whatever_other_studios_do(studio):
    record_sale(create_test_studio())

    assert get_metrics(studio) == {
        "currency": "EUR",
        "assistantSalesMinor": 0,
        "dailySales": [{"date": f"2027-01-0{day}", "amountMinor": 0} for day in range(3, 10)],
        "chatsHandled": 0,
        "newLeads": 0,
    }


def test_sales_are_only_the_assistants_paid_payments(studio, agent):
    record_sale(studio, amount_minor=2500)
    record_sale(studio, amount_minor=100, sender=agent)
    post_payment_event(record_sale(studio, amount_minor=200), "refunded")
    send_link(create_conversation(studio), amount_minor=400)

    assert get_metrics(studio)["assistantSalesMinor"] == 2500


@pytest.mark.parametrize(("age", "expected"), [(JUST_INSIDE, 2500), (JUST_OUTSIDE, 0)])
def test_sale_counts_for_168_hours_from_its_payment(studio, age, expected):
    record_sale(studio, paid_at=timezone.now() - age)

    assert get_metrics(studio)["assistantSalesMinor"] == expected


@pytest.mark.parametrize(("age", "expected"), [(JUST_INSIDE, 1), (JUST_OUTSIDE, 0)])
def test_chat_counts_for_168_hours_from_its_inbound_message(studio, age, expected):
    create_conversation(studio, age=age)

    assert get_metrics(studio)["chatsHandled"] == expected


@pytest.mark.parametrize(("age", "expected"), [(JUST_INSIDE, 0), (JUST_OUTSIDE, 1)])
def test_members_message_excludes_its_chat_for_168_hours(studio, age, expected):
    create_conversation(studio)
    Conversation.objects.update(last_member_message_at=timezone.now() - age)

    assert get_metrics(studio)["chatsHandled"] == expected


@pytest.mark.parametrize(("age", "expected"), [(JUST_INSIDE, 1), (JUST_OUTSIDE, 0)])
def test_lead_counts_for_168_hours_from_its_creation(studio, age, expected):
    create_conversation(studio)
    Lead.objects.update(created_at=timezone.now() - age)

    assert get_metrics(studio)["newLeads"] == expected


@pytest.mark.parametrize(
    ("now", "sales", "last_date", "expected"),
    [
        pytest.param(
            "2027-01-09T03:00Z",
            {"2027-01-01T22:01-05:00": 100, "2027-01-07T23:59-05:00": 200, "2027-01-08T00:00-05:00": 400},
            "2027-01-08",
            [100, 0, 0, 0, 0, 200, 400],
            id="local date is behind UTC",
        ),
        pytest.param(
            "2027-03-16T00:30-04:00",
            {
                "2027-03-08T23:29-05:00": 800,
                "2027-03-08T23:31-05:00": 100,
                "2027-03-13T23:59-05:00": 200,
                "2027-03-15T00:00-04:00": 400,
            },
            "2027-03-16",
            [100, 0, 0, 200, 0, 400, 0],
            id="DST starts",
        ),
        pytest.param(
            "2027-11-09T23:30-05:00",
            {
                "2027-11-03T00:29-04:00": 800,
                "2027-11-03T00:31-04:00": 100,
                "2027-11-07T00:00-04:00": 200,
                "2027-11-07T23:59-05:00": 400,
            },
            "2027-11-09",
            [100, 0, 0, 0, 600, 0, 0],
            id="DST ends",
        ),
    ],
)
def test_bars_follow_local_days_and_add_up_to_the_total(time_machine, now, sales, last_date, expected):
    time_machine.move_to(datetime.fromisoformat(now).timestamp(), tick=False)
    studio = create_test_studio(timezone="America/New_York")
    for paid_at, amount_minor in sales.items():
        record_sale(studio, paid_at=paid_at, amount_minor=amount_minor)

    metrics = get_metrics(studio)

    assert [day["amountMinor"] for day in metrics["dailySales"]] == expected
    assert (metrics["dailySales"][-1]["date"], metrics["assistantSalesMinor"]) == (last_date, sum(expected))
