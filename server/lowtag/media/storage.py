"""Stores images under the media directory. An id's files never change."""

from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

from lowtag.media.images import ImageSize


def get_image_path(media_directory: Path, image_id: UUID, size: ImageSize) -> Path:
    return media_directory / "images" / f"{image_id}.{size}.webp"


async def save_image(media_directory: Path, files: dict[ImageSize, bytes]) -> UUID:
    image_id = uuid4()
    for size, content in files.items():
        path = get_image_path(media_directory, image_id, size)
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        async with aiofiles.open(path, "wb") as output:
            await output.write(content)
    return image_id
