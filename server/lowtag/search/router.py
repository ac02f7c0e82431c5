from typing import Annotated

from fastapi import APIRouter, Query

from lowtag.core.dependencies import ReplicaSession, RequestTime
from lowtag.local.dependencies import ShopperPosition
from lowtag.search import service
from lowtag.search.schemas import SearchPage, SearchRequest

router = APIRouter(tags=["search"])


@router.get("/products/search")
def search_products(
    session: ReplicaSession,
    request: Annotated[SearchRequest, Query()],
    position: ShopperPosition,
    now: RequestTime,
) -> SearchPage:
    return service.search_products(session, request, now, position)
