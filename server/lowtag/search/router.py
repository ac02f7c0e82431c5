from typing import Annotated

from fastapi import APIRouter, Query

from lowtag.core.dependencies import RequestTime, SearchExecutor
from lowtag.local.dependencies import ShopperPosition
from lowtag.search import service
from lowtag.search.schemas import SearchPage, SearchRequest

router = APIRouter(tags=["search"])


@router.get("/products/search")
async def search_products(
    executor: SearchExecutor,
    request: Annotated[SearchRequest, Query()],
    position: ShopperPosition,
    now: RequestTime,
) -> SearchPage:
    return await executor.run_query(service.search_products, request, now, position)
