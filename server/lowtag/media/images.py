"""Re-encodes an uploaded image in each size that the app shows."""

import enum
import io
from contextlib import suppress
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps

from lowtag.core.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF")
MAX_PIXEL_COUNT = 50_000_000
WEBP_QUALITY = 82


class ImageSize(enum.StrEnum):
    CARD = "card"
    DETAIL = "detail"


MAX_SIDES = {ImageSize.CARD: 600, ImageSize.DETAIL: 1400}


def encode_image_sizes(file: BinaryIO) -> dict[ImageSize, bytes]:
    """Return upright sRGB WebP files that hold pixels only: no EXIF, XMP or color profile."""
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
            return convert_to_srgb(ImageOps.exif_transpose(reduce_image(image)))
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            "unreadable_image",
            f"file must be a complete image in one of {', '.join(ACCEPTED_FORMATS)}",
            field="file",
        ) from error


def reduce_image(image: Image.Image) -> Image.Image:
    """Scale to the largest size first, so that later steps copy only a small image."""
    max_side = MAX_SIDES[ImageSize.DETAIL]
    image.draft(None, (max_side, max_side))
    if image.mode == "I;16":
        # `convert` would clip the 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    elif image.mode in ("1", "P") or "transparency" in image.info:
        # Palette indexes and a transparent color cannot be interpolated.
        image = image.convert("RGBA" if image.has_transparency_data else "RGB")
    image.thumbnail((max_side, max_side), Image.Resampling.LANCZOS)
    return image


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """An image without a usable color profile is assumed to be sRGB."""
    mode = "RGBA" if image.has_transparency_data else "RGB"
    if profile := image.info.get("icc_profile"):
        with suppress(ImageCms.PyCMSError):
            converted_image = ImageCms.profileToProfile(
                image, io.BytesIO(profile), ImageCms.createProfile("sRGB"), outputMode=mode
            )
            image = converted_image or image
    return image.convert(mode)


def encode_webp(image: Image.Image, max_side: int) -> bytes:
    resized_image = image.copy()
    resized_image.info.clear()
    resized_image.thumbnail((max_side, max_side), Image.Resampling.LANCZOS)
    output = io.BytesIO()
    resized_image.save(output, "WEBP", quality=WEBP_QUALITY)
    return output.getvalue()
