from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lowtag.catalog import history, service, stores
from lowtag.catalog.schemas import HistoryPoint, ProductResponse, StoreResponse
from lowtag.core.dependencies import DatabaseSession, ReplicaSession, RequestTime
from lowtag.core.schemas import Collection

MAX_HISTORY_DAYS = 36_500

router = APIRouter(tags=["catalog"])


@router.get("/stores")
def list_stores(session: DatabaseSession) -> Collection[StoreResponse]:
    return Collection[StoreResponse].model_validate({"items": stores.list_stores(session)})


@router.get("/products/by-code/{code}")
def get_product_by_code(code: str, session: ReplicaSession, now: RequestTime) -> ProductResponse:
    """Find a product by its UPC-A, UPC-E, EAN or GTIN."""
    return service.get_product_by_code(session, code, now)


@router.get("/products/{product_id}")
def get_product(product_id: UUID, session: ReplicaSession, now: RequestTime) -> ProductResponse:
    return service.get_product(session, product_id, now)


@router.get("/products/{product_id}/history")
def get_product_history(
    product_id: UUID,
    session: ReplicaSession,
    now: RequestTime,
    days: Annotated[int | None, Query(ge=1, le=MAX_HISTORY_DAYS)] = None,
) -> Collection[HistoryPoint]:
    """The lowest in-stock total as a step series, oldest first. The last step holds until now."""
    steps = history.get_history(session, product_id, days, now)
    return Collection[HistoryPoint].model_validate({"items": steps})
