from django.core.mail import send_mail

from apps.core.errors import UnavailableError


def send_sign_in_code(*, email: str, code: str) -> None:
    body = f"Your Foyer sign-in code is {code}.\n\nIt works once and expires in 10 minutes.\n"
    try:
        send_mail(f"{code} is your Foyer sign-in code", body, None, [email])
    except OSError as error:
        raise UnavailableError("The SMTP server did not accept the email.", code="email_failed") from error
