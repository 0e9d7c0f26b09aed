"""Decodes an uploaded image and encodes its pixels alone."""

import io
from dataclasses import dataclass

from PIL import Image, ImageOps

from kasauti.uploads.errors import ImageTooLargeError, InvalidImageError

MAX_MEGABYTES = 10
MAX_MEGAPIXELS = 50
MAX_BYTE_COUNT = MAX_MEGABYTES * 1024 * 1024
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
WEBP_QUALITY = 82


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    width: int
    height: int


def build_size_error() -> ImageTooLargeError:
    return ImageTooLargeError(
        f"image exceeds max_megabytes={MAX_MEGABYTES} or max_megapixels={MAX_MEGAPIXELS}",
        max_megabytes=MAX_MEGABYTES,
        max_megapixels=MAX_MEGAPIXELS,
    )


def decode_image(content: bytes, max_side: int) -> Image.Image:
    with Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise build_size_error()
        image.draft(None, (max_side, max_side))
        pixels = ImageOps.exif_transpose(image).convert("RGBA")
    pixels.thumbnail((max_side, max_side), Image.Resampling.LANCZOS)
    return pixels


def reencode_image(content: bytes, max_side: int) -> EncodedImage:
    """Return an upright WebP without metadata. Transparency becomes white, so diagrams show in dark mode."""
    if len(content) > MAX_BYTE_COUNT:
        raise build_size_error()
    try:
        pixels = decode_image(content, max_side)
    except Image.DecompressionBombError as error:
        raise build_size_error() from error
    except (OSError, ValueError, SyntaxError, EOFError) as error:
        raise InvalidImageError(
            f"file is not a complete image in one of formats={ACCEPTED_FORMATS}"
        ) from error
    canvas = Image.new("RGB", pixels.size, "white")
    canvas.paste(pixels, mask=pixels)
    buffer = io.BytesIO()
    canvas.save(buffer, "WEBP", quality=WEBP_QUALITY)
    return EncodedImage(buffer.getvalue(), *canvas.size)
