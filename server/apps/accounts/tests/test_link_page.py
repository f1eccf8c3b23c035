import re

import pytest

IPHONE = {"User-Agent": "Mozilla/5.0 (iPhone; CPU iPhone OS 19_0 like Mac OS X)"}


@pytest.fixture(autouse=True)
def app_sign_in_url(settings):
    settings.APP_SIGN_IN_URL = "foyer://sign-in"


def test_opening_the_mailed_link_consumes_nothing(client, public_api, agent, request_code, mailoutbox):
    code = request_code(agent.user.email)
    [link_url] = re.findall(r"http\S+", mailoutbox[0].body)

    assert {client.get(link_url).status_code for _ in range(6)} == {200}
    assert public_api.post("/auth/code/verify", {"email": agent.user.email, "code": code}).status_code == 200


def test_phone_is_sent_to_the_app(client):
    page = client.get("/auth/link", {"email": "a+b@example.com", "code": "012345"}, headers=IPHONE).text

    assert 'content="0; url=foyer://sign-in?email=a%2Bb%40example.com&amp;code=012345"' in page


def test_computer_is_shown_the_code(client):
    page = client.get("/auth/link", {"email": "a@example.com", "code": "012345"}).text

    assert "Continue on your phone" in page
    assert ">012345<" in page
    assert "http-equiv" not in page


def test_page_is_not_cached_and_sends_no_referrer(client):
    response = client.get("/auth/link", {"email": "a@example.com", "code": "012345"})

    assert "no-store" in response["Cache-Control"]
    assert response["Referrer-Policy"] == "no-referrer"


def test_email_is_escaped(client):
    page = client.get("/auth/link", {"email": '"<b>"@example.com'}).text

    assert "&quot;&lt;b&gt;&quot;@example.com" in page


@pytest.mark.parametrize("query", [{}, {"email": "a@example.com", "code": "012"}, {"email": "\x00"}])
def test_incomplete_link_says_what_to_do(client, query):
    response = client.get("/auth/link", query)

    assert response.status_code == 400
    assert "Type the six-digit code from the e-mail" in response.text
    assert "parameter" not in response.text
