"""Validates an uploaded image and converts it to the two stored JPEG sizes."""

import struct
from contextlib import suppress
from io import BytesIO
from threading import Lock
from typing import NamedTuple

from PIL import ExifTags, Image, ImageCms

from roadstead.errors import InvalidFieldError

# The app converts every other format before it uploads.
ACCEPTED_FORMATS = ["JPEG", "PNG"]
MAX_PIXEL_COUNT = 50_000_000
LIST_SIZE_PX = 480
FULL_SIZE_PX = 1600
JPEG_QUALITY = 85
SRGB_PROFILE = ImageCms.createProfile("sRGB")

# ImageOps.exif_transpose also rewrites the other EXIF tags, and raises if any of them is malformed.
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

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
    source.draft(None, _fit_size(source, FULL_SIZE_PX))
    reduced_size = _fit_size(source, 2 * FULL_SIZE_PX)
    image = _convert_to_rgba(source.resize(reduced_size, Image.Resampling.NEAREST))

    # An image with a missing or malformed orientation is taken as upright.
    with suppress(LookupError, SyntaxError, struct.error):
        orientation = source.getexif()[ExifTags.Base.Orientation]
        image = image.transpose(TRANSPOSE_BY_ORIENTATION[orientation])
    background = Image.new("RGB", image.size, "white")
    background.paste(image, mask=image)
    return background


def _convert_to_rgba(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit gray to white instead of scaling it.
        image = image.point(lambda value: value / 256)
    image = image.convert("RGBA")
    # Phones capture Display P3, which looks faded once its profile is removed.
    if profile := image.info.get("icc_profile"):
        # A grayscale, CMYK or corrupt profile does not apply to RGBA pixels.
        with suppress(ImageCms.PyCMSError):
            ImageCms.profileToProfile(image, BytesIO(profile), SRGB_PROFILE, inPlace=True)
    return image


def _fit_size(image: Image.Image, max_size_px: int) -> tuple[int, int]:
    scale = min(max_size_px / max(image.size), 1)
    return max(round(image.width * scale), 1), max(round(image.height * scale), 1)


def _encode_jpeg(image: Image.Image, max_size_px: int) -> bytes:
    output = BytesIO()
    image.resize(_fit_size(image, max_size_px)).save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
