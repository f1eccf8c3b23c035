from typing import Any
from zoneinfo import available_timezones

from babel.numbers import is_currency
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import transaction
from rest_framework.exceptions import ValidationError

from apps.accounts.emails import EmailError, send_invitation
from apps.accounts.models import Member
from apps.accounts.serializers import NormalizedEmailField
from apps.accounts.services.studios import create_invitation, create_studio
from apps.core.text import collapse_whitespace


def parse_name(value: str) -> str:
    name = collapse_whitespace(value)
    if not 1 <= len(name) <= 100:
        raise CommandError(f"--name must have 1 to 100 characters, got {len(name)}.")
    return name


def parse_currency(value: str) -> str:
    currency = value.strip().upper()
    if not is_currency(currency):
        raise CommandError(f"--currency must be an ISO 4217 code such as EUR, got {value!r}.")
    return currency


def parse_timezone(value: str) -> str:
    timezone = {name.lower(): name for name in available_timezones()}.get(value.strip().lower())
    if timezone is None:
        raise CommandError(f"--timezone must be an IANA name such as Europe/Lisbon, got {value!r}.")
    return timezone


def parse_email(value: str) -> str:
    try:
        email = NormalizedEmailField().run_validation(value)
    except ValidationError:
        raise CommandError(f"--admin-email must be an email address, got {value!r}.") from None
    return email


class Command(BaseCommand):
    help = "Create a studio, invite its first admin and print the studio id."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--name", required=True)
        parser.add_argument("--currency", required=True, help="ISO 4217 code, such as EUR")
        parser.add_argument("--timezone", required=True, help="IANA name, such as Europe/Lisbon")
        parser.add_argument("--admin-email", required=True)

    def handle(self, *args: Any, **options: Any) -> None:
        with transaction.atomic():
            studio = create_studio(
                name=parse_name(options["name"]),
                currency=parse_currency(options["currency"]),
                timezone=parse_timezone(options["timezone"]),
            )
            email = parse_email(options["admin_email"])
            admin = create_invitation(studio=studio, email=email, role=Member.Role.ADMIN)
        self.stdout.write(str(studio.id))
        try:
            send_invitation(member=admin, inviter=None)
        except EmailError as error:
            self.stderr.write(f"{error} The studio exists, and {email} can sign in without the invitation.")
