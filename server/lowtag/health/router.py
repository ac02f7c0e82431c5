from typing import Literal

from fastapi import APIRouter, Request
from sqlalchemy import select

from lowtag.core.database import SessionFactory
from lowtag.core.schemas import ResponseSchema

router = APIRouter(tags=["health"])


class Health(ResponseSchema):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> Health:
    return Health(status="ok")


@router.get("/health/ready", include_in_schema=False)
def get_readiness(request: Request) -> Health:
    """503 while the primary database is unreachable. No request needs Redis or the worker."""
    # `DatabaseSession` would queue behind other requests, and a busy process would seem down.
    session_factory: SessionFactory = request.app.state.session_factory
    with session_factory() as session:
        session.execute(select(1))
    return Health(status="ok")
