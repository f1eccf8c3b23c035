import pytest

from testing.api import JsonClient


@pytest.fixture
def public_api():
    return JsonClient()


@pytest.fixture
def request_code(public_api, mailoutbox):
    def request_mailed_code(email):
        assert public_api.post("/auth/code/request", {"email": email}).status_code == 204
        return mailoutbox[-1].subject[:6]

    return request_mailed_code


@pytest.fixture
def sign_in(public_api, request_code):
    """Return an API client that has signed in with a mailed code."""

    def sign_in_by_code(email):
        response = public_api.post("/auth/code/verify", {"email": email, "code": request_code(email)})
        return JsonClient(response.json()["token"])

    return sign_in_by_code


@pytest.fixture
def start_smtp_outage(monkeypatch):
    def refuse_email(*args, **kwargs):
        raise ConnectionRefusedError

    return lambda: monkeypatch.setattr("apps.accounts.emails.send_mail", refuse_email)
