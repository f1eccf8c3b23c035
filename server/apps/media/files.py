from django.core.files import File
from django.core.files.base import ContentFile

from apps.media.models import Media
from apps.media.thumbnails import DecodedImage


def store_files(media: Media, file: File, image: DecodedImage | None) -> None:
    """Write `file` and its thumbnail to the storage and describe them on `media`, without saving the row."""
    media.status = Media.Status.READY
    media.size_bytes = file.size
    media.file.save("file", file, save=False)
    if image:
        media.width, media.height, media.mime_type = image.width, image.height, image.mime_type
        media.thumbnail.save("thumbnail", ContentFile(image.thumbnail), save=False)


def delete_files(media: Media) -> None:
    media.file.delete(save=False)
    media.thumbnail.delete(save=False)
