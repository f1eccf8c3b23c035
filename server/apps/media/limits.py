from apps.media.models import Media

MEGABYTE = 1_000_000

MAX_UPLOAD_BYTES: dict[str, int] = {
    Media.Kind.IMAGE: 5 * MEGABYTE,
    Media.Kind.VIDEO: 16 * MEGABYTE,
    Media.Kind.DOCUMENT: 100 * MEGABYTE,
}

# An inbound file of any kind is stored up to this size.
MAX_FILE_BYTES = max(MAX_UPLOAD_BYTES.values())
