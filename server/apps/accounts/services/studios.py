import re

from django.db import transaction

from apps.accounts.models import Member, Studio, User
from apps.realtime.models import StudioSequence

MAX_NAME_LENGTH = 100


def normalize_email(email: str) -> str:
    return email.strip().lower()


def derive_name(email: str) -> str:
    """Return a display name from the address: "ana.costa@example.com" gives "Ana Costa"."""
    local_part = email.partition("@")[0].partition("+")[0]
    return (re.sub(r"[._-]+", " ", local_part).strip().title() or email)[:MAX_NAME_LENGTH]


@transaction.atomic
def create_studio(*, name: str, currency: str, timezone: str) -> Studio:
    studio = Studio.objects.create(name=name, currency=currency, timezone=timezone)
    StudioSequence.objects.create(studio=studio)
    return studio


def create_invitation(*, studio: Studio, email: str, role: str, name: str = "") -> Member:
    """Create the membership. The caller sends the invitation email."""
    user, _ = User.objects.get_or_create(email=normalize_email(email))
    return Member.objects.create(studio=studio, user=user, role=role, name=name or derive_name(user.email))
