"""A URL is identical for a whole clock hour, so HTTP caches hit, and is valid for one to two hours."""

from uuid import UUID

from django.conf import settings
from django.core import signing
from django.utils import timezone

from apps.core.errors import ForbiddenError
from apps.media.models import Media

URL_PERIOD_SECONDS = 3600


def create_signer(media_id: UUID, variant: str) -> signing.Signer:
    return signing.Signer(salt=f"media:{media_id}:{variant}", sep=".")


def build_media_url(media: Media, variant: str = "file") -> str | None:
    """Return an expiring URL of `variant`, "file" or "thumbnail", or None while that is not stored."""
    if not getattr(media, variant):
        return None
    expires_at = (int(timezone.now().timestamp()) // URL_PERIOD_SECONDS + 2) * URL_PERIOD_SECONDS
    signature = create_signer(media.id, variant).sign(str(expires_at))
    return f"{settings.PUBLIC_URL}/media/{media.id}/{variant}?signature={signature}"


def verify_signature(media_id: UUID, variant: str, signature: str) -> int:
    """Return the seconds for which the URL remains valid, or raise a 403."""
    try:
        expires_at = int(create_signer(media_id, variant).unsign(signature))
    except signing.BadSignature:
        raise ForbiddenError("signature was not issued for this URL.", code="invalid_signature") from None
    remaining_seconds = expires_at - int(timezone.now().timestamp())
    if remaining_seconds <= 0:
        raise ForbiddenError(f"The URL has expired. GET /media/{media_id} renews it.", code="url_expired")
    return remaining_seconds
