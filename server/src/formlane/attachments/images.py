"""Decodes untrusted images and encodes them again, so that only their pixels are stored."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from formlane.core.errors import ErrorCode, PayloadTooLargeError, ValidationError

MAX_IMAGE_BYTE_COUNT = 20 * 1024 * 1024
MAX_PIXEL_COUNT = 64_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85

# `decode_image` enforces the lower MAX_PIXEL_COUNT. Pillow's own check only warns up to twice its limit.
Image.MAX_IMAGE_PIXELS = None


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    content_type: str


def check_pixel_count(image: Image.Image) -> None:
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise PayloadTooLargeError(
            f"The image of {image.width}x{image.height} pixels exceeds the limit of {MAX_PIXEL_COUNT} pixels",
            ErrorCode.IMAGE_TOO_LARGE,
            {"maxPixelCount": MAX_PIXEL_COUNT},
        )


def decode_image(content: bytes, max_edge_length: int) -> Image.Image:
    """Return an upright RGB or RGBA image without metadata whose longer edge is at most `max_edge_length`."""
    try:
        # `open` reads only the header, so an oversized image is refused before any pixel is decoded.
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
            check_pixel_count(source)
            source.draft(None, (max_edge_length, max_edge_length))
            ImageOps.exif_transpose(source, in_place=True)
            image = source.convert("RGBA" if source.has_transparency_data else "RGB")
    except PayloadTooLargeError:
        raise
    # On damaged input Pillow raises not only OSError, but also IndexError, TypeError, struct.error and others.
    except Exception as error:
        message = f"The content is not a complete image in one of the formats {', '.join(ACCEPTED_FORMATS)}"
        raise ValidationError(message, ErrorCode.IMAGE_INVALID) from error
    image.thumbnail((max_edge_length, max_edge_length))
    image.info.clear()
    return image


def encode_image(image: Image.Image) -> EncodedImage:
    """Encode `image` as PNG if it has an alpha channel, as a signature does, and as JPEG otherwise."""
    buffer = BytesIO()
    if image.mode == "RGBA":
        image.save(buffer, "PNG")
        return EncodedImage(buffer.getvalue(), "image/png")
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return EncodedImage(buffer.getvalue(), "image/jpeg")
