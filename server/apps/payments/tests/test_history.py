from apps.payments.tests.factories import post_payment_event, send_link
from testing.factories import create_conversation


def test_pages_list_only_the_contacts_payments_newest_first(agent_api, studio, conversation):
    send_link(create_conversation(studio), amount_minor=900)
    for amount_minor in (100, 200, 300):
        send_link(conversation, amount_minor=amount_minor)
    query = {"contactId": conversation.contact_id, "limit": 2}

    first_page = agent_api.get("/payments", query).json()
    last_page = agent_api.get("/payments", {**query, "cursor": first_page["nextCursor"]}).json()

    payments = first_page["results"] + last_page["results"]
    assert [payment["amountMinor"] for payment in payments] == [300, 200, 100]


def test_paid_total_covers_every_page_and_no_refund(agent_api, conversation):
    for amount_minor, outcome in [(100, "paid"), (200, "paid"), (400, "refunded"), (800, "failed")]:
        post_payment_event(send_link(conversation, amount_minor=amount_minor), outcome)

    page = agent_api.get("/payments", {"contactId": conversation.contact_id, "limit": 1}).json()

    assert page["paidTotalMinor"] == 300
