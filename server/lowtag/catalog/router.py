from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lowtag.catalog import history, service, stores
from lowtag.catalog.schemas import HistoryPoint, ProductResponse, StoreResponse
from lowtag.core.dependencies import DatabaseSession, ReplicaExecutor, RequestTime
from lowtag.core.schemas import Collection

MAX_HISTORY_DAYS = 36_500

router = APIRouter(tags=["catalog"])


@router.get("/stores")
def list_stores(session: DatabaseSession) -> Collection[StoreResponse]:
    return Collection[StoreResponse].model_validate({"items": stores.list_stores(session)})


@router.get("/products/by-code/{code}")
async def get_product_by_code(
    code: str, executor: ReplicaExecutor, now: RequestTime
) -> ProductResponse:
    """Find a product by its UPC-A, UPC-E, EAN or GTIN."""
    return await executor.run_query(service.get_product_by_code, code, now)


@router.get("/products/{product_id}")
async def get_product(
    product_id: UUID, executor: ReplicaExecutor, now: RequestTime
) -> ProductResponse:
    return await executor.run_query(service.get_product, product_id, now)


@router.get("/products/{product_id}/history")
async def get_product_history(
    product_id: UUID,
    executor: ReplicaExecutor,
    now: RequestTime,
    days: Annotated[int | None, Query(ge=1, le=MAX_HISTORY_DAYS)] = None,
) -> Collection[HistoryPoint]:
    """The lowest in-stock total as a step series, oldest first. The last step holds until now."""
    steps = await executor.run_query(history.get_history, product_id, days, now)
    return Collection[HistoryPoint].model_validate({"items": steps})
