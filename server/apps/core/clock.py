from datetime import datetime

from django.utils import timezone


def truncate_to_milliseconds(timestamp: datetime) -> datetime:
    """Drop the precision that JavaScript lacks, so the server and the app sort rows identically."""
    return timestamp.replace(microsecond=timestamp.microsecond // 1000 * 1000)


def get_current_time() -> datetime:
    return truncate_to_milliseconds(timezone.now())
