"""Re-encodes an uploaded image in each size that the app shows."""

import enum
import io
from typing import BinaryIO

from PIL import Image, ImageOps

from lowtag.core.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF")
MAX_PIXEL_COUNT = 50_000_000
WEBP_QUALITY = 82


class ImageSize(enum.StrEnum):
    CARD = "card"
    DETAIL = "detail"


MAX_SIDES = {ImageSize.CARD: 600, ImageSize.DETAIL: 1400}


def encode_image_sizes(file: BinaryIO) -> dict[ImageSize, bytes]:
    """Return upright WebP files that hold pixels only: no EXIF, XMP or color profile."""
    image = decode_image(file)
    return {size: encode_webp(image, max_side) for size, max_side in MAX_SIDES.items()}


def decode_image(file: BinaryIO) -> Image.Image:
    too_large_error = InvalidInputError(
        "image_too_large", f"file has more than {MAX_PIXEL_COUNT} pixels", field="file"
    )
    try:
        # Opening reads only the header, so the pixel limit applies before any decoding.
        with Image.open(file, formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise too_large_error
            largest_side = MAX_SIDES[ImageSize.DETAIL]
            image.draft(None, (largest_side, largest_side))
            upright_image = ImageOps.exif_transpose(image)
            return upright_image.convert("RGBA" if image.has_transparency_data else "RGB")
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            "unreadable_image",
            f"file must be a complete image in one of {', '.join(ACCEPTED_FORMATS)}",
            field="file",
        ) from error


def encode_webp(image: Image.Image, max_side: int) -> bytes:
    resized_image = image.copy()
    resized_image.info.clear()
    resized_image.thumbnail((max_side, max_side), Image.Resampling.LANCZOS)
    output = io.BytesIO()
    resized_image.save(output, "WEBP", quality=WEBP_QUALITY)
    return output.getvalue()
