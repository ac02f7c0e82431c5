from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lowtag.accounts.dependencies import CurrentCurator
from lowtag.core.dependencies import DatabaseSession, RequestTime
from lowtag.core.schemas import Collection
from lowtag.insights import deal_check, purchase_offers
from lowtag.insights.schemas import DealCheck, DealCheckRequest, PurchaseOffer
from lowtag.lists.schemas import ProductSummariesRequest
from lowtag.local.dependencies import ShopperPosition
from lowtag.local.schemas import AreaQuery

router = APIRouter(tags=["insights"])


@router.get("/deals/{deal_id}/check")
def check_published_deal(deal_id: UUID, session: DatabaseSession, now: RequestTime) -> DealCheck:
    """An expired deal, or one without a product, has no findings."""
    return deal_check.check_published_deal(session, deal_id, now)


@router.post("/curator/deal-checks")
def check_draft_deal(
    body: DealCheckRequest, _curator: CurrentCurator, session: DatabaseSession, now: RequestTime
) -> DealCheck:
    """Check unsaved values as if they were published now. Nothing is stored."""
    return deal_check.check_draft_deal(session, body, now)


@router.post("/products/purchase-offers")
def list_purchase_offers(
    body: ProductSummariesRequest,
    query: Annotated[AreaQuery, Query()],
    position: ShopperPosition,
    session: DatabaseSession,
    now: RequestTime,
) -> Collection[PurchaseOffer]:
    """Each store's cheapest in-stock offer of each product. With an area: only for pickup."""
    area = query.resolve_area(position)
    items = purchase_offers.list_purchase_offers(session, body.product_ids, area, now)
    return Collection(items=items)
