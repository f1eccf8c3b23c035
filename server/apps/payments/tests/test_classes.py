import pytest

from apps.payments.models import ClassOffer


@pytest.fixture
def class_path(studio):
    class_offer = ClassOffer.objects.create(studio=studio, title="Trial class", price_minor=2500)
    return f"/classes/{class_offer.id}"


def list_prices(api):
    return [(offer["title"], offer["priceMinor"]) for offer in api.get("/classes").json()["results"]]


def test_catalogue_lists_the_cheapest_first(admin_api, agent_api, class_path):
    admin_api.post("/classes", {"title": " Yin  yoga ", "priceMinor": 1800})

    assert list_prices(agent_api) == [("Yin yoga", 1800), ("Trial class", 2500)]


def test_update_changes_only_the_given_field(admin_api, class_path):
    admin_api.patch(class_path, {"priceMinor": 3000})

    assert list_prices(admin_api) == [("Trial class", 3000)]


def test_deletion_is_published(admin_api, class_path, published_frames):
    admin_api.delete(class_path)

    assert list_prices(admin_api) == []
    assert [frame["data"]["resource"] for frame in published_frames] == ["classes"]


def test_title_is_unique_in_any_letter_case(admin_api, class_path):
    response = admin_api.post("/classes", {"title": "TRIAL CLASS", "priceMinor": 100})

    assert (response.status_code, response.json()["code"]) == (409, "duplicate")


def test_price_has_the_limits_of_a_link(admin_api, class_path):
    response = admin_api.patch(class_path, {"priceMinor": 99})

    assert (response.status_code, response.json()["code"]) == (400, "amount_out_of_range")


def test_agent_cannot_change_the_catalogue(agent_api, class_path):
    values = {"title": "Barre", "priceMinor": 100}

    responses = [
        agent_api.post("/classes", values),
        agent_api.patch(class_path, values),
        agent_api.delete(class_path),
    ]

    assert [response.status_code for response in responses] == [403] * 3


def test_class_of_another_studio_is_not_found(other_studio_api, class_path):
    responses = [other_studio_api.patch(class_path, {"title": "Barre"}), other_studio_api.delete(class_path)]

    assert [response.status_code for response in responses] == [404] * 2
