from io import StringIO
from uuid import uuid4

import pytest
from django.core.mail import send_mail
from django.core.management import CommandError, call_command

from apps.accounts.models import Member, Studio
from apps.accounts.services import team
from apps.accounts.throttles import InvitationThrottle
from testing.api import create_api_client
from testing.concurrency import send_concurrently
from testing.factories import create_member, create_test_studio

EMAIL = "nora.quinn@example.com"


def invite_member(api, email=EMAIL, role="agent", **values):
    return api.post("/members", {"email": email, "role": role, **values})


def run_create_studio(**overrides):
    options = {"name": "Harbour Yoga", "currency": "eur", "timezone": "europe/dublin", "admin_email": EMAIL}
    output = StringIO()
    call_command("create_studio", stdout=output, stderr=StringIO(), **options | overrides)
    return output.getvalue().strip()


def test_invited_member_signs_in_with_the_role(admin_api, sign_in):
    invite_member(admin_api, email=f" {EMAIL.upper()} ", role="admin")

    member = sign_in(EMAIL).get("/me").json()["member"]

    assert (member["name"], member["role"]) == ("Nora Quinn", "admin")


def test_invitation_email_names_the_inviter_and_studio(admin_api, mailoutbox):
    assert invite_member(admin_api).json()["emailSent"] is True

    [email] = mailoutbox
    assert (email.to, email.subject) == ([EMAIL], "Join Northlight Pilates on Foyer")
    assert "Ana Costa invited you to join Northlight Pilates as an agent" in email.body


def test_invitation_email_treats_user_text_as_text(mailoutbox):
    studio = create_test_studio(name="Tom & <b>Jo</b>\nBcc: x@example.com")

    invite_member(create_api_client(create_member(studio, role="admin", name="<i>Ana</i>")))

    [email] = mailoutbox
    html = email.alternatives[0].content
    assert email.subject == "Join Tom & <b>Jo</b> Bcc: x@example.com on Foyer"
    assert "<i>Ana</i> invited you" in email.body
    assert "&lt;i&gt;Ana" in html
    assert "<b>" not in html


def test_invitation_survives_an_smtp_failure(admin_api, start_smtp_outage):
    start_smtp_outage()

    invitation = invite_member(admin_api).json()

    assert (invitation["status"], invitation["emailSent"]) == ("invited", False)


def test_long_address_gets_a_name_within_the_limit(admin_api):
    assert len(invite_member(admin_api, email=f"{'a' * 200}@example.com").json()["name"]) == 100


def test_active_member_cannot_be_invited(admin_api, agent):
    assert invite_member(admin_api, email=agent.user.email).json()["code"] == "already_member"


def test_concurrent_invitations_create_one_member(admin, mailoutbox):
    statuses = send_concurrently([lambda: invite_member(create_api_client(admin))] * 3)

    assert (statuses, len(mailoutbox)) == ([201, 409, 409], 1)


def test_repeated_id_returns_the_invitation_without_a_second_email(admin_api, mailoutbox):
    invitation_id = uuid4()
    invitation = invite_member(admin_api, id=invitation_id).json()

    response = invite_member(admin_api, id=invitation_id)

    assert (response.status_code, response.json(), len(mailoutbox)) == (201, invitation, 1)


def test_repeated_id_sends_the_email_that_failed(admin_api, start_smtp_outage, monkeypatch, mailoutbox):
    invitation_id = uuid4()
    start_smtp_outage()
    invite_member(admin_api, id=invitation_id)
    monkeypatch.setattr("apps.accounts.emails.send_mail", send_mail)

    invitation = invite_member(admin_api, id=invitation_id).json()

    assert (invitation["emailSent"], len(mailoutbox)) == (True, 1)


def test_invitation_of_a_removed_member_can_be_repeated(admin_api, mailoutbox):
    admin_api.delete(f"/members/{invite_member(admin_api).json()['id']}")
    invitation_id = uuid4()

    statuses = [invite_member(admin_api, id=invitation_id).status_code for _ in range(2)]

    assert (statuses, len(mailoutbox)) == ([201, 201], 2)


def test_new_id_for_an_invited_email_is_refused(admin_api):
    invite_member(admin_api, id=uuid4())

    assert invite_member(admin_api, id=uuid4()).json()["code"] == "already_invited"


def test_full_team_accepts_an_invitation_only_after_a_removal(admin_api, agent, monkeypatch):
    monkeypatch.setattr(team, "MAX_MEMBER_COUNT", 2)

    refusal = invite_member(admin_api)
    admin_api.delete(f"/members/{agent.id}")

    assert (refusal.status_code, refusal.json()["code"]) == (400, "too_many_members")
    assert invite_member(admin_api).status_code == 201


def test_invitation_refreshes_the_users_other_studio(other_studio_api, agent, published_frames):
    invite_member(other_studio_api, email=agent.user.email)

    assert [frame["data"]["resource"] for frame in published_frames] == ["members", "me"]


def test_resend_mails_the_invitation_again(admin_api, mailoutbox):
    admin_api.post(f"/members/{invite_member(admin_api).json()['id']}/resend-invitation")

    assert [email.to for email in mailoutbox] == [[EMAIL], [EMAIL]]


def test_resend_to_an_active_member_is_refused(admin_api, agent):
    assert admin_api.post(f"/members/{agent.id}/resend-invitation").status_code == 409


def test_invitation_limit_does_not_block_the_member_list(admin_api, monkeypatch):
    monkeypatch.setattr(InvitationThrottle, "rate", "1/hour")
    invite_member(admin_api)

    assert invite_member(admin_api, email="sam@example.com").status_code == 429
    assert admin_api.get("/members").status_code == 200


def test_revoked_invitation_invalidates_a_mailed_code(admin_api, public_api, request_code):
    member_id = invite_member(admin_api).json()["id"]
    code = request_code(EMAIL)

    admin_api.delete(f"/members/{member_id}")

    assert public_api.post("/auth/code/verify", {"email": EMAIL, "code": code}).status_code == 404


def test_create_studio_invites_the_admin_and_prints_the_id(mailoutbox):
    member = Member.objects.get(studio_id=run_create_studio())

    assert (member.role, member.studio.currency, member.studio.timezone) == ("admin", "EUR", "Europe/Dublin")
    assert [email.to for email in mailoutbox] == [[EMAIL]]


def test_create_studio_survives_an_smtp_failure(start_smtp_outage):
    start_smtp_outage()

    assert Studio.objects.filter(id=run_create_studio()).exists()


@pytest.mark.parametrize("option", ["name", "currency", "timezone", "admin_email"])
def test_create_studio_names_an_invalid_option_and_creates_nothing(option):
    with pytest.raises(CommandError, match=option.replace("_", "-")):
        run_create_studio(**{option: "x" * 101})

    assert not Studio.objects.exists()
