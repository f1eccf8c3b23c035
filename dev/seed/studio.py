import json
from pathlib import Path
from typing import Any

from django.db import transaction

from apps.accounts.models import Member, Studio
from apps.accounts.services.studios import create_invitation
from apps.realtime.events import lock_studio
from apps.realtime.models import StudioSequence
from dev.seed.assistant import seed_learnings
from dev.seed.context import SeedContext
from dev.seed.conversations import seed_conversations
from dev.seed.leads import seed_leads
from dev.seed.media import seed_media
from dev.seed.payments import seed_payments
from dev.seed.reply_tools import seed_reply_tools

STUDIO_PROFILES = json.loads(Path(__file__).with_name("studios.json").read_text())


def create_studio_with_members(profile: dict[str, Any]) -> tuple[Studio, list[Member]]:
    """Create the studio under the id in `profile`, which the gateway stand-in knows in advance."""
    studio = Studio.objects.create(**{key: profile[key] for key in ("id", "name", "currency", "timezone")})
    StudioSequence.objects.create(studio=studio)
    return studio, [create_invitation(studio=studio, **member) for member in profile["members"]]


@transaction.atomic
def seed_studio(profile: dict[str, Any], *, is_busy: bool) -> tuple[Studio, list[Member]]:
    """Create a studio with its catalogue and templates. A busy one also gets customers."""
    studio, members = create_studio_with_members(profile)
    with lock_studio(studio.id) as events:
        context = SeedContext(events=events, studio=studio, members=members, is_busy=is_busy)
        if is_busy:
            Member.for_studio(studio.id).update(status=Member.Status.ACTIVE)
            seed_conversations(context)
            seed_leads(context)
            seed_media(context)
        seed_reply_tools(context)
        seed_payments(context)
        seed_learnings(context)
    return studio, members
