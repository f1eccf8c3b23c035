"""Create each studio of studios.json that the database lacks."""

from apps.accounts.models import Studio
from dev.seed.studio import STUDIO_PROFILES, seed_studio

for profile_name, profile in STUDIO_PROFILES.items():
    if not Studio.objects.filter(id=profile["id"]).exists():
        seed_studio(profile, is_busy=profile_name == "busy")
