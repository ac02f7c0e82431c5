from typing import Literal

from fastapi import APIRouter

from lowtag.core.schemas import ResponseSchema

router = APIRouter(tags=["health"])


class Health(ResponseSchema):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> Health:
    return Health(status="ok")
