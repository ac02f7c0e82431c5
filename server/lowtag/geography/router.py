from fastapi import APIRouter

from lowtag.core.schemas import ResponseSchema
from lowtag.geography.zip_codes import locate_zip

router = APIRouter(tags=["geography"])


class ZipCodeResponse(ResponseSchema):
    zip: str
    city: str
    state: str


@router.get("/zip-codes/{zip_code}")
def get_zip_code(zip_code: str) -> ZipCodeResponse:
    """Validate a ZIP or ZIP+4 code and name its city."""
    return ZipCodeResponse.model_validate(locate_zip(zip_code))
