from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lowtag.core.dependencies import PrimaryExecutor, ReplicaExecutor, RequestTime
from lowtag.core.schemas import Page
from lowtag.deals import feed
from lowtag.deals.schemas import DealResponse, FeedQuery, NewDealCount, NewDealsQuery
from lowtag.local.deals import list_nearby_deals
from lowtag.local.dependencies import ShopperPosition

router = APIRouter(tags=["deals"])


@router.get("/deals")
async def list_deals(
    query: Annotated[FeedQuery, Query()],
    position: ShopperPosition,
    executor: ReplicaExecutor,
    now: RequestTime,
) -> Page[DealResponse]:
    """Live deals, newest first. With an area: only its local deals, nearest first."""
    if area := query.resolve_area(position):
        return await executor.run_query(list_nearby_deals, query, area, now)
    return await executor.run_query(feed.list_deals, query, now)


@router.get("/deals/new-count")
async def count_new_deals(
    query: Annotated[NewDealsQuery, Query()], executor: ReplicaExecutor, now: RequestTime
) -> NewDealCount:
    """The number of live deals published after `since`."""
    return NewDealCount(count=await executor.run_query(feed.count_new_deals, query, now))


@router.get("/deals/{deal_id}")
async def get_deal(deal_id: UUID, executor: PrimaryExecutor, now: RequestTime) -> DealResponse:
    return await executor.run_query(feed.get_deal, deal_id, now)
