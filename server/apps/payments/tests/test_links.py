from datetime import UTC, datetime, timedelta
from functools import partial
from uuid import uuid4

import pytest

from apps.conversations.models import Message
from apps.payments.models import ClassOffer, Payment
from apps.payments.tests.factories import send_link
from testing.api import create_api_client
from testing.concurrency import run_concurrently
from testing.factories import create_conversation, create_member, create_test_studio


def post_link(api, conversation, **overrides):
    request = {"contactId": conversation.contact_id, "amountMinor": 2500, "description": "Workshop"}
    values = {name: value for name, value in {**request, **overrides}.items() if value is not None}
    return api.post("/payments/links", values)


def test_link_reaches_the_customer_with_its_terms(studio, gateway, task_queue, time_machine):
    # 00:30 on 10 July in Lisbon, so the deadline in the studio's zone is a day later than in UTC.
    time_machine.move_to(datetime(2027, 7, 9, 23, 30, tzinfo=UTC), tick=False)
    api = create_api_client(create_member(studio))

    payment = post_link(api, create_conversation(studio)).json()
    task_queue.run_queued()

    [message] = gateway.get_bodies("/messages")
    assert message["body"] == f"Workshop · €25.00\nPay here by 17 Jul: {payment['url']}"
    assert payment["expiresAt"] == "2027-07-16T23:30:00.000Z"


def test_gateway_receives_the_terms(agent_api, conversation, gateway):
    payment = post_link(agent_api, conversation, description=" Private\n class ").json()

    assert gateway.get_bodies("/payment-links") == [
        {
            "id": payment["id"],
            "studioId": str(conversation.studio_id),
            "amountMinor": 2500,
            "currency": "EUR",
            "description": "Private class",
            "expiresAt": payment["expiresAt"],
        }
    ]


def test_class_link_takes_the_catalogue_price_and_title(agent_api, studio, conversation):
    class_offer = ClassOffer.objects.create(studio=studio, title="Trial class", price_minor=2800)

    response = post_link(agent_api, conversation, classId=class_offer.id, amountMinor=None, description=None)

    assert (response.json()["amountMinor"], response.json()["description"]) == (2800, "Trial class")


def test_link_is_attributed_to_its_sender(agent_api, agent, conversation):
    send_link(conversation)
    post_link(agent_api, conversation)

    payments = agent_api.get("/payments", {"contactId": conversation.contact_id}).json()["results"]

    assert [(payment["attributedTo"], payment["senderMemberId"]) for payment in payments] == [
        ("member", str(agent.id)),
        ("assistant", None),
    ]


@pytest.mark.parametrize(
    ("currency", "minimum", "maximum"),
    [("EUR", 100, 1_000_000), ("JPY", 1, 10_000), ("KWD", 1000, 10_000_000)],
)
def test_limits_follow_the_minor_unit(currency, minimum, maximum):
    studio = create_test_studio(currency=currency)
    api, conversation = create_api_client(create_member(studio)), create_conversation(studio)

    amounts = [minimum - 1, minimum, maximum, maximum + 1]
    status_codes = [post_link(api, conversation, amountMinor=amount).status_code for amount in amounts]

    assert status_codes == [400, 201, 201, 400]


@pytest.mark.parametrize(
    ("overrides", "field_name"),
    [
        ({"amountMinor": 25.5}, "amountMinor"),
        ({"amountMinor": 10**30}, "amountMinor"),
        ({"amountMinor": None}, "amountMinor"),
        ({"classId": uuid4()}, "amountMinor"),
        ({"description": " "}, "description"),
        ({"description": "a" * 201}, "description"),
        ({"description": "a\x00"}, "description"),
    ],
)
def test_invalid_request_names_its_field(agent_api, conversation, overrides, field_name):
    response = post_link(agent_api, conversation, **overrides)

    assert (response.status_code, list(response.json()["fields"])) == (400, [field_name])


def test_closed_window_creates_nothing(agent_api, studio, gateway):
    response = post_link(agent_api, create_conversation(studio, age=timedelta(hours=24)))

    assert (response.status_code, response.json()["code"]) == (409, "window_closed")
    assert (Payment.objects.count(), gateway.get_bodies("/payment-links")) == (0, [])


def test_repeat_returns_the_payment_even_after_the_window_closed(agent_api, conversation, time_machine):
    payment = post_link(agent_api, conversation, id=uuid4()).json()
    time_machine.move_to(conversation.last_inbound_at + timedelta(hours=25))

    assert post_link(agent_api, conversation, id=payment["id"]).json() == payment


def test_simultaneous_repeats_create_one_payment_and_one_message(agent, conversation):
    payment_id = uuid4()

    responses = run_concurrently(
        [partial(post_link, create_api_client(agent), conversation, id=payment_id) for _ in range(3)]
    )

    assert [response.json()["url"] for response in responses] == [Payment.objects.get().url] * 3
    assert Message.objects.filter(kind="payment_link").count() == 1


def test_id_reused_with_another_amount_is_refused(agent_api, conversation):
    payment = post_link(agent_api, conversation).json()

    assert post_link(agent_api, conversation, id=payment["id"], amountMinor=3000).status_code == 409


def test_gateway_outage_creates_nothing(agent_api, conversation, gateway):
    gateway.queue_response("/payment-links", 503)

    response = post_link(agent_api, conversation)

    assert (response.status_code, response.json()["code"]) == (503, "gateway_unavailable")
    assert not Payment.objects.exists()


def test_gateway_rejection_carries_its_reason(agent_api, conversation, gateway):
    gateway.queue_response("/payment-links", 422, {"code": "suspended", "message": "Account suspended"})

    response = post_link(agent_api, conversation)

    assert response.status_code == 422
    assert response.json() == {"code": "gateway_rejected", "message": "Account suspended"}


def test_retry_keeps_the_idempotency_key_only_for_the_same_terms(agent_api, conversation, gateway):
    payment_id = uuid4()
    for amount_minor in (2500, 2500, 3000):
        gateway.queue_response("/payment-links", 503)
        post_link(agent_api, conversation, id=payment_id, amountMinor=amount_minor)

    first_key, repeated_key, changed_key = gateway.get_idempotency_keys("/payment-links")

    assert first_key == repeated_key != changed_key


def test_ids_of_another_studio_are_not_found(agent_api, other_studio_api, conversation):
    other_studio = create_test_studio()
    other_class = ClassOffer.objects.create(studio=other_studio, title="Yoga", price_minor=1000)
    other_payment = send_link(create_conversation(other_studio))

    responses = [
        post_link(other_studio_api, conversation),
        post_link(agent_api, conversation, classId=other_class.id, amountMinor=None),
        post_link(agent_api, conversation, id=other_payment.id),
        agent_api.get("/payments", {"contactId": other_payment.contact_id}),
    ]

    assert [response.status_code for response in responses] == [404] * 4
