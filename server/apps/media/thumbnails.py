from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageOps

IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
MAX_PIXEL_COUNT = 50_000_000
THUMBNAIL_SIZE = (720, 720)
THUMBNAIL_MIME_TYPE = "image/webp"
# The EXIF orientations that exchange width and height.
TRANSPOSED_ORIENTATIONS = (5, 6, 7, 8)


@dataclass(frozen=True)
class DecodedImage:
    width: int
    height: int
    mime_type: str
    thumbnail: bytes


def decode_image(file: IO[bytes]) -> DecodedImage | None:
    """Return None unless `file` is an intact image in IMAGE_FORMATS, of at most MAX_PIXEL_COUNT pixels."""
    try:
        with Image.open(file, formats=IMAGE_FORMATS) as image:
            width, height = image.size
            if width * height > MAX_PIXEL_COUNT:
                return None
            if image.getexif().get(ExifTags.Base.Orientation) in TRANSPOSED_ORIENTATIONS:
                width, height = height, width
            # Pillow reports a JPEG with embedded previews, as cameras write it, as MPO.
            image_format = "JPEG" if image.format == "MPO" else str(image.format)
            return DecodedImage(width, height, Image.MIME[image_format], encode_thumbnail(image))
    except (OSError, ValueError, SyntaxError, Image.DecompressionBombError):
        return None


def encode_thumbnail(image: Image.Image) -> bytes:
    image.thumbnail(THUMBNAIL_SIZE)
    output = BytesIO()
    ImageOps.exif_transpose(image).convert("RGBA").save(output, "WEBP", quality=75)
    return output.getvalue()
