from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends, UploadFile
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse
from pydantic import Field

from lowtag.accounts.dependencies import get_current_curator
from lowtag.core.dependencies import AppSettings, limit_concurrency
from lowtag.core.errors import NotFoundError
from lowtag.core.schemas import ResponseSchema
from lowtag.media.images import ImageSize, encode_image_sizes
from lowtag.media.storage import get_image_path, save_image
from lowtag.uploads.route import CuratorUploadRoute

MAX_IMAGE_BYTES = 15 * 1024 * 1024
MAX_CONCURRENT_UPLOAD_COUNT = 2
"""For each API process. Decoding the largest image takes about 500 MB."""
IMAGE_URL = "/media/images/{image_id}/{size}.webp"
IMAGE_HEADERS = {
    "Cache-Control": "public, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(tags=["media"], route_class=CuratorUploadRoute)


class UploadedImage(ResponseSchema):
    url: str = Field(description="The path of detail.webp. card.webp is in the same directory.")


@router.post(
    "/curator/images",
    status_code=HTTPStatus.CREATED,
    dependencies=[Depends(get_current_curator), limit_concurrency(MAX_CONCURRENT_UPLOAD_COUNT)],
    max_body_size=MAX_IMAGE_BYTES,
)
async def upload_image(file: UploadFile, settings: AppSettings) -> UploadedImage:
    """Store a JPEG, PNG, WebP, GIF or AVIF file of up to 15 MB and 50 megapixels."""
    files = await run_in_threadpool(encode_image_sizes, file.file)
    image_id = await save_image(settings.media_directory, files)
    return UploadedImage(url=IMAGE_URL.format(image_id=image_id, size=ImageSize.DETAIL))


@router.get(IMAGE_URL, include_in_schema=False)
def get_image(image_id: UUID, size: ImageSize, settings: AppSettings) -> FileResponse:
    path = get_image_path(settings.media_directory, image_id, size)
    if not path.is_file():
        raise NotFoundError("image_not_found", f"No image has the id {image_id}")
    return FileResponse(path, media_type="image/webp", headers=IMAGE_HEADERS)
