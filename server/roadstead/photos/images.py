"""Validates an uploaded image and converts it to the two stored JPEG sizes."""

from contextlib import suppress
from io import BytesIO
from math import ceil
from threading import Lock
from typing import NamedTuple

from PIL import Image, ImageCms, ImageOps

from roadstead.errors import InvalidFieldError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_PIXEL_COUNT = 50_000_000
LIST_SIZE_PX = 480
FULL_SIZE_PX = 1600
JPEG_QUALITY = 85
SRGB_PROFILE = ImageCms.createProfile("sRGB")

# A PNG of MAX_PIXEL_COUNT decodes to 200 MB, so a process decodes one image at a time.
decoding_lock = Lock()


class ResizedPhoto(NamedTuple):
    full_jpeg: bytes
    list_jpeg: bytes


def resize_photo(content: bytes) -> ResizedPhoto:
    try:
        with decoding_lock:
            image = _decode_image(content)
    except Image.DecompressionBombError:
        message = f"photo exceeds MAX_PIXEL_COUNT={MAX_PIXEL_COUNT}"
        raise InvalidFieldError("photo", "too_many_pixels", message) from None
    # Pillow's PNG decoder raises SyntaxError for a corrupt chunk.
    except (OSError, SyntaxError, ValueError):
        message = f"photo is not a complete image in one of the formats {ACCEPTED_FORMATS}"
        raise InvalidFieldError("photo", "invalid_image", message) from None
    return ResizedPhoto(_encode_jpeg(image, FULL_SIZE_PX), _encode_jpeg(image, LIST_SIZE_PX))


def _decode_image(content: bytes) -> Image.Image:
    """Return upright, opaque sRGB pixels without metadata, at most twice FULL_SIZE_PX a side."""
    source = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    if source.width * source.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError

    # JPEG decodes directly at a reduced scale. For the other formats, NEAREST is the only filter
    # that shrinks every color mode without first copying the full-size image.
    scale = FULL_SIZE_PX / max(source.size)
    source.draft(None, (ceil(source.width * scale), ceil(source.height * scale)))
    source.thumbnail((2 * FULL_SIZE_PX, 2 * FULL_SIZE_PX), Image.Resampling.NEAREST)

    image = ImageOps.exif_transpose(source).convert("RGBA")
    _convert_to_srgb(image)
    background = Image.new("RGB", image.size, "white")
    background.paste(image, mask=image)
    return background


def _convert_to_srgb(image: Image.Image) -> None:
    """Phones capture Display P3, which looks faded once its profile is removed."""
    if profile := image.info.get("icc_profile"):
        # A grayscale, CMYK or corrupt profile does not apply to RGBA pixels.
        with suppress(ImageCms.PyCMSError):
            ImageCms.profileToProfile(image, BytesIO(profile), SRGB_PROFILE, inPlace=True)


def _encode_jpeg(image: Image.Image, max_size_px: int) -> bytes:
    resized_image = image.copy()
    resized_image.thumbnail((max_size_px, max_size_px))
    output = BytesIO()
    resized_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
