from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.utils import timezone
from redis import RedisError

from apps.accounts.models import Member, SignInCode
from apps.accounts.throttles import SignInThrottle
from testing.api import JsonClient
from testing.concurrency import send_concurrently
from testing.factories import create_member

EMAIL = "ana@example.com"


@pytest.fixture(autouse=True)
def member(studio):
    return create_member(studio, email=EMAIL, status=Member.Status.INVITED)


def post_request(email=EMAIL):
    return JsonClient().post("/auth/code/request", {"email": email})


def verify_code(code, email=EMAIL):
    return JsonClient().post("/auth/code/verify", {"email": email, "code": code})


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_code_activates_the_invited_member(request_code, member):
    session = verify_code(request_code(EMAIL)).json()

    assert [item["memberId"] for item in session["memberships"]] == [str(member.id)]
    assert JsonClient(session["token"]).get("/me").json()["member"]["status"] == "active"


def test_email_case_and_pasted_spaces_are_ignored(request_code):
    code = request_code(" Ana@Example.COM ")

    assert verify_code(f" {code[:3]} {code[3:]}\n", email="ANA@example.com").status_code == 200


@pytest.mark.parametrize("email", ["uninvited@example.com", "removed@example.com"])
def test_email_without_membership_gets_no_invitation(studio, mailoutbox, email):
    create_member(studio, email="removed@example.com", status=Member.Status.REMOVED)

    response = post_request(email)

    assert (response.status_code, response.json()["code"], mailoutbox) == (404, "no_invitation", [])


@pytest.mark.parametrize("email", ["", "ana", "ana\x00@example.com", "a@b.co\nBcc: c@d.co", None, [EMAIL]])
def test_malformed_email_is_refused(email):
    assert post_request(email).json()["fields"].keys() == {"email"}


def test_code_is_stored_hashed(request_code):
    assert request_code(EMAIL) not in SignInCode.objects.get().code_hash


def test_code_works_once_under_concurrency(request_code):
    code = request_code(EMAIL)

    assert send_concurrently([lambda: verify_code(code)] * 4) == [200, 400, 400, 400]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(590, 200), (601, 400)])
def test_code_lasts_10_minutes(request_code, time_machine, age_seconds, expected_status):
    code = request_code(EMAIL)

    time_machine.move_to(timezone.now() + timedelta(seconds=age_seconds))

    assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_5_attempts(request_code, failure_count, expected_status):
    code = request_code(EMAIL)

    send_concurrently([lambda: verify_code(build_incorrect_code(code))] * failure_count)

    assert verify_code(code).status_code == expected_status


def test_new_code_replaces_the_earlier_one(request_code):
    earlier_code = request_code(EMAIL)
    request_code(EMAIL)

    assert verify_code(earlier_code).json()["code"] == "code_incorrect"


def test_code_of_another_email_is_refused(studio, request_code):
    other_email = create_member(studio).user.email

    assert verify_code(request_code(EMAIL), email=other_email).status_code == 400


def test_sixth_request_in_10_minutes_is_throttled():
    assert [post_request().status_code for _ in range(6)] == [204] * 5 + [429]


def test_21st_request_in_a_day_is_throttled(request_code, time_machine):
    for _ in range(20):
        request_code(EMAIL)
        time_machine.move_to(timezone.now() + timedelta(minutes=11))

    assert post_request().status_code == 429


def test_successful_sign_ins_do_not_count_towards_the_limit(sign_in):
    assert [sign_in(EMAIL).get("/me").status_code for _ in range(6)] == [200] * 6


def test_team_of_30_signs_in_from_one_address(studio, sign_in):
    clients = [sign_in(create_member(studio).user.email) for _ in range(30)]

    assert len({client.token for client in clients}) == 30


def test_address_is_throttled_whatever_it_forwards(monkeypatch, public_api):
    monkeypatch.setattr(SignInThrottle, "rate", "2/min")

    responses = [
        public_api.post("/auth/code/request", {"email": "a@b.co"}, HTTP_X_FORWARDED_FOR=f"192.0.2.{index}")
        for index in range(3)
    ]

    assert [response.status_code for response in responses] == [404, 404, 429]


def test_sign_in_works_while_redis_is_down(monkeypatch):
    monkeypatch.setattr(SignInThrottle, "cache", Mock(get=Mock(side_effect=RedisError)))

    assert post_request().status_code == 204


def test_smtp_failure_is_reported_and_keeps_the_earlier_code(request_code, start_smtp_outage):
    code = request_code(EMAIL)
    start_smtp_outage()

    assert post_request().json()["code"] == "email_failed"
    assert verify_code(code).status_code == 200
