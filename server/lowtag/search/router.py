from typing import Annotated

from fastapi import APIRouter, Query

from lowtag.core.dependencies import DatabaseSession
from lowtag.search import service
from lowtag.search.schemas import SearchPage, SearchRequest

router = APIRouter(tags=["search"])


@router.get("/products/search")
def search_products(
    session: DatabaseSession, request: Annotated[SearchRequest, Query()]
) -> SearchPage:
    return service.search_products(session, request)
