from django.conf import settings
from django.core import signing

from apps.media.models import Media


def build_media_url(media: Media) -> str | None:
    """Return an expiring URL of the file, or None while the file is not stored."""
    if not media.file:
        return None
    return f"{settings.PUBLIC_URL}/media/{media.id}/file?signature={signing.dumps(str(media.id))}"
