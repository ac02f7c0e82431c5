from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from lowtag.core.dependencies import DatabaseSession
from lowtag.core.schemas import ResponseSchema

router = APIRouter(tags=["health"])


class Health(ResponseSchema):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> Health:
    return Health(status="ok")


@router.get("/health/ready", include_in_schema=False)
def get_readiness(session: DatabaseSession) -> Health:
    """503 while the primary database is unreachable. No request needs Redis or the worker."""
    session.execute(select(1))
    return Health(status="ok")
