import pytest

from testing.factories import create_conversation


def add_contact(api, name, phone, **details):
    response = api.post("/contacts", {"name": name, "phone": phone, **details})
    assert response.status_code == 201
    return response.json()


def list_names(api, **query):
    names, cursor = [], ""
    while cursor is not None:
        page = api.get("/contacts", {**query, "cursor": cursor}).json()
        names += [contact["name"] for contact in page["results"]]
        cursor = page["nextCursor"]
    return names


@pytest.mark.parametrize(
    ("name", "search"),
    [
        ("Tomás Ferreira", "TOMAS"),
        ("Tomas Ferreira", "tomás"),
        ("Toma\u0301s Ferreira", "tomás"),
        ("Tomás Ferreira", "  ferreira   tom "),
        ("Søren Straße", "soren strasse"),
        ("İpek Yıldız", "ipek yildiz"),
        ("Niamh O\u2019Brien", "o'brien"),
        ("Наталья", "наталья"),
        ("ΝΊΚΟΣ", "νικος"),
        ("لَيْلَى حداد", "ليلى"),
        ("山田太郎", "太郎"),
        ("🌸✨", "🌸"),
        ("100% Pilates", "%"),
        ("first_last", "_"),
        ("24/7 Gym", "24/7"),
        ("Émile Petit", "ÉM p"),
        ("Anna Weiß", "iß"),
        ("back\\slash", "\\"),
    ],
)
def test_name_matches_in_any_case_and_without_accents(agent_api, name, search):
    add_contact(agent_api, name, "+447700900123")
    add_contact(agent_api, "Jonas Weber", "+351912345678")

    assert list_names(agent_api, search=search) == [name]


@pytest.mark.parametrize(
    "search",
    [
        "+44 7700 900123",
        "07700 900123",
        "0044-7700",
        "+44 (0)7700 900",
        "(900) 1.23",
        "٠٧٧٠٠٩٠٠١٢٣",
        "0123",
        "tel:+447700900123",
    ],
)
def test_phone_matches_as_people_type_it(agent_api, search):
    add_contact(agent_api, "Maya", "+447700900123")
    add_contact(agent_api, "Jonas", "+351965555555")

    assert list_names(agent_api, search=search) == ["Maya"]


def test_email_matches_in_any_case(agent_api):
    add_contact(agent_api, "Maya", "+447700900123", email="M.Lindqvist@example.com")
    add_contact(agent_api, "Jonas", "+351912345678", email="jonas@example.com")

    assert list_names(agent_api, search="m.LINDQVIST@ex") == ["Maya"]


def test_pages_are_sorted_by_folded_name_with_unnamed_contacts_last(agent_api, studio):
    for name in ["", "zoe", "Émile", "Adam", "ليلى", "Adam", "Frida"]:
        create_conversation(studio, name=name)

    assert list_names(agent_api, limit=2) == ["Adam", "Adam", "Émile", "Frida", "zoe", "ليلى", ""]


def test_search_pages_hold_every_match_once_newest_first(agent_api, studio):
    for name in ["Ana 1", "Bo", "Ana 2", "Ana 3"]:
        create_conversation(studio, name=name)

    assert list_names(agent_api, search="ana", limit=2) == ["Ana 3", "Ana 2", "Ana 1"]


def test_archived_contacts_are_listed_separately(agent_api):
    contact = add_contact(agent_api, "Maya", "+447700900123")
    add_contact(agent_api, "Mario", "+351912345678")
    agent_api.patch(f"/contacts/{contact['id']}", {"archived": True})

    assert list_names(agent_api, search="ma") == ["Mario"]
    assert list_names(agent_api, search="ma", archived="true") == ["Maya"]


def test_search_finds_no_contact_of_another_studio(other_studio_api, conversation):
    assert list_names(other_studio_api, search="maya") == []


@pytest.mark.parametrize("search", ["a\x00", "a" * 255])
def test_unusable_search_is_refused(agent_api, search):
    assert "search" in agent_api.get("/contacts", {"search": search}).json()["fields"]


@pytest.mark.parametrize("path", ["/contacts?search=maya", "/leads?stage=new"])
def test_query_count_of_a_page_is_constant(agent_api, studio, django_assert_max_num_queries, path):
    for _ in range(5):
        create_conversation(studio)

    with django_assert_max_num_queries(3):
        assert len(agent_api.get(path).json()["results"]) == 5
