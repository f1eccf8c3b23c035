import logging
from typing import Any
from urllib.parse import urlencode

from django.conf import settings
from django.core.mail import send_mail
from django.template.loader import render_to_string

from apps.accounts.models import Member
from apps.core.errors import UnavailableError
from apps.core.text import collapse_whitespace

logger = logging.getLogger(__name__)


class EmailError(UnavailableError):
    code = "email_failed"


def send_email(*, recipient: str, subject: str, template_name: str, context: dict[str, Any]) -> None:
    """Send `template_name` as text and HTML. `subject` can hold user text, so it is folded to one line."""
    subject = collapse_whitespace(subject)
    text, html = (
        render_to_string(f"accounts/emails/{template_name}.{extension}", {**context, "subject": subject})
        for extension in ("txt", "html")
    )
    try:
        send_mail(subject, text, None, [recipient], html_message=html)
    # ValueError: the address passes validation, but its domain has no IDNA encoding.
    except (OSError, ValueError) as error:
        logger.warning("Email with template_name=%s failed: %r", template_name, error)
        raise EmailError("The SMTP server did not accept the email.") from error


def send_sign_in_code(*, email: str, code: str) -> None:
    link_url = f"{settings.PUBLIC_URL}/auth/link?{urlencode({'email': email, 'code': code})}"
    send_email(
        recipient=email,
        subject=f"{code} is your Foyer sign-in code",
        template_name="sign_in_code",
        context={"code": code, "link_url": link_url},
    )


def send_invitation(*, member: Member, inviter: Member | None) -> None:
    """The invitation holds no secret: the member proves the address when signing in."""
    email = member.user.email
    context = {
        "email": email,
        "studio_name": member.studio.name,
        "role": member.role,
        "inviter_name": inviter.name if inviter else "",
        "link_url": f"{settings.PUBLIC_URL}/auth/link?{urlencode({'email': email})}",
    }
    subject = f"Join {member.studio.name} on Foyer"
    send_email(recipient=email, subject=subject, template_name="invitation", context=context)
