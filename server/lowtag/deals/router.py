from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lowtag.core.dependencies import DatabaseSession, ReplicaSession, RequestTime
from lowtag.core.schemas import Page
from lowtag.deals import feed
from lowtag.deals.schemas import DealResponse, FeedQuery, NewDealCount, NewDealsQuery
from lowtag.local.dependencies import ShopperPosition
from lowtag.local.service import list_nearby_deals

router = APIRouter(tags=["deals"])


@router.get("/deals")
def list_deals(
    query: Annotated[FeedQuery, Query()],
    position: ShopperPosition,
    session: ReplicaSession,
    now: RequestTime,
) -> Page[DealResponse]:
    """Live deals, newest first. With an area: only its local deals, nearest first."""
    if area := query.resolve_area(position):
        return list_nearby_deals(session, query, area, now)
    return feed.list_deals(session, query, now)


@router.get("/deals/new-count")
def count_new_deals(
    query: Annotated[NewDealsQuery, Query()], session: ReplicaSession, now: RequestTime
) -> NewDealCount:
    """The number of live deals published after `since`."""
    return NewDealCount(count=feed.count_new_deals(session, query, now))


@router.get("/deals/{deal_id}")
def get_deal(deal_id: UUID, session: DatabaseSession, now: RequestTime) -> DealResponse:
    return feed.get_deal(session, deal_id, now)
