from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from lowtag.accounts.dependencies import CurrentCurator, get_current_curator
from lowtag.catalog import reviews
from lowtag.catalog.schemas import StoreResponse
from lowtag.core.dependencies import DatabaseSession, RequestTime
from lowtag.core.schemas import Collection, Page
from lowtag.curation import catalog, deals, prices
from lowtag.curation.schemas import (
    CurationSummary,
    CuratorDeal,
    CuratorDealsQuery,
    CuratorOffer,
    CuratorProduct,
    CuratorProductFields,
    CuratorStoreFields,
    DealBadges,
    DealBadgesQuery,
    DealUpdate,
    FeatureSwitch,
    LocationLabel,
    NewOffer,
    OfferCorrection,
    PageQuery,
    PriceReviewResponse,
    ProductUpdate,
    StoreUpdate,
)
from lowtag.deals import service as deal_service
from lowtag.deals.schemas import DealFields

router = APIRouter(tags=["curation"], dependencies=[Depends(get_current_curator)])


@router.get("/curator/summary")
def get_curation_summary(
    curator: CurrentCurator, session: DatabaseSession, now: RequestTime
) -> CurationSummary:
    return deals.get_summary(session, curator.id, now)


@router.get("/curator/deals")
def list_curator_deals(
    query: Annotated[CuratorDealsQuery, Query()],
    curator: CurrentCurator,
    session: DatabaseSession,
    now: RequestTime,
) -> Page[CuratorDeal]:
    """The curator's own deals and those from sources."""
    return deals.list_deals(session, query, curator.id, now)


@router.get("/curator/deals/{deal_id}")
def get_curator_deal(deal_id: UUID, session: DatabaseSession, now: RequestTime) -> CuratorDeal:
    return deals.get_deal(session, deal_id, now)


@router.get("/curator/deal-badges")
def get_deal_badges(query: Annotated[DealBadgesQuery, Query()]) -> DealBadges:
    """What the feed would show for a form's unsaved values."""
    return deals.calculate_badges(query)


@router.post("/deals", status_code=HTTPStatus.CREATED)
def create_deal(
    fields: DealFields, curator: CurrentCurator, session: DatabaseSession, now: RequestTime
) -> CuratorDeal:
    """Create a draft."""
    deal = deal_service.create_deal(session, fields, curator.id, now)
    return deals.get_deal(session, deal.id, now)


@router.patch("/deals/{deal_id}")
def update_deal(
    deal_id: UUID, update: DealUpdate, session: DatabaseSession, now: RequestTime
) -> CuratorDeal:
    """Change the fields that are sent. An outdated `version` gives 409 `deal_changed`."""
    deals.update_deal(session, deal_id, update, now)
    return deals.get_deal(session, deal_id, now)


@router.delete("/deals/{deal_id}", status_code=HTTPStatus.NO_CONTENT)
def discard_draft(deal_id: UUID, session: DatabaseSession) -> None:
    deals.discard_draft(session, deal_id)


@router.post("/deals/{deal_id}/publish")
def publish_deal(
    deal_id: UUID,
    curator: CurrentCurator,
    session: DatabaseSession,
    now: RequestTime,
    version: int | None = None,
) -> CuratorDeal:
    """With `version`, publish only the content that the curator saw."""
    deals.publish_deal(session, deal_id, version, curator.id, now)
    return deals.get_deal(session, deal_id, now)


@router.post("/deals/{deal_id}/expire")
def expire_deal(deal_id: UUID, session: DatabaseSession, now: RequestTime) -> CuratorDeal:
    deal_service.expire_deal(session, deal_id, now)
    return deals.get_deal(session, deal_id, now)


@router.post("/deals/{deal_id}/feature")
def feature_deal(
    deal_id: UUID, session: DatabaseSession, now: RequestTime, switch: FeatureSwitch | None = None
) -> CuratorDeal:
    """Feature the deal, or stop featuring it with `{"featured": false}`."""
    deal_service.feature_deal(session, deal_id, switch is None or switch.featured)
    return deals.get_deal(session, deal_id, now)


@router.post("/deals/{deal_id}/dismiss-flag")
def dismiss_deal_flag(deal_id: UUID, session: DatabaseSession, now: RequestTime) -> CuratorDeal:
    """Clear `price_changed` until the store raises its price again or reports no stock."""
    deals.dismiss_flag(session, deal_id, now)
    return deals.get_deal(session, deal_id, now)


@router.post("/curator/stores", status_code=HTTPStatus.CREATED)
def create_store(fields: CuratorStoreFields, session: DatabaseSession) -> StoreResponse:
    return StoreResponse.model_validate(catalog.create_store(session, fields))


@router.get("/curator/stores/{store_id}")
def get_curator_store(store_id: UUID, session: DatabaseSession) -> StoreResponse:
    return StoreResponse.model_validate(catalog.get_store(session, store_id))


@router.put("/curator/stores/{store_id}")
def update_store(store_id: UUID, fields: StoreUpdate, session: DatabaseSession) -> StoreResponse:
    """An outdated `expected` gives 409 `store_changed`."""
    return StoreResponse.model_validate(catalog.update_store(session, store_id, fields))


@router.get("/curator/stores/{store_id}/locations")
def list_store_locations(store_id: UUID, session: DatabaseSession) -> Collection[LocationLabel]:
    locations = catalog.list_locations(session, store_id)
    return Collection[LocationLabel].model_validate({"items": locations})


@router.post("/curator/products", status_code=HTTPStatus.CREATED)
def create_product(fields: CuratorProductFields, session: DatabaseSession) -> CuratorProduct:
    return catalog.create_product(session, fields)


@router.get("/curator/products/{product_id}")
def get_curator_product(product_id: UUID, session: DatabaseSession) -> CuratorProduct:
    return catalog.get_product(session, product_id)


@router.put("/curator/products/{product_id}")
def update_product(
    product_id: UUID, fields: ProductUpdate, session: DatabaseSession
) -> CuratorProduct:
    """An outdated `expected` gives 409 `product_changed`."""
    return catalog.update_product(session, product_id, fields)


@router.get("/curator/products/{product_id}/offers")
def list_product_offers(product_id: UUID, session: DatabaseSession) -> Collection[CuratorOffer]:
    """The 200 cheapest of the stores' own offers, one for each location."""
    return Collection(items=prices.list_offers(session, product_id))


@router.post("/curator/products/{product_id}/offers", status_code=HTTPStatus.NO_CONTENT)
def add_offer(
    product_id: UUID, offer: NewOffer, session: DatabaseSession, now: RequestTime
) -> None:
    prices.add_offer(session, product_id, offer, now)


@router.get("/curator/offers/{offer_id}")
def get_curator_offer(offer_id: UUID, session: DatabaseSession) -> CuratorOffer:
    return prices.get_offer(session, offer_id)


@router.put("/curator/offers/{offer_id}", status_code=HTTPStatus.NO_CONTENT)
def correct_offer(
    offer_id: UUID, correction: OfferCorrection, session: DatabaseSession, now: RequestTime
) -> None:
    """An outdated `expected` gives 409 `offer_changed`."""
    prices.correct_offer(session, offer_id, correction, now)


@router.get("/curator/price-reviews")
def list_price_reviews(
    query: Annotated[PageQuery, Query()], session: DatabaseSession
) -> Page[PriceReviewResponse]:
    return prices.list_price_reviews(session, query)


@router.post("/curator/price-reviews/{review_id}/accept", status_code=HTTPStatus.NO_CONTENT)
def accept_price(review_id: UUID, session: DatabaseSession, now: RequestTime) -> None:
    reviews.accept_price(session, review_id, now)


@router.post("/curator/price-reviews/{review_id}/reject", status_code=HTTPStatus.NO_CONTENT)
def reject_price(review_id: UUID, session: DatabaseSession) -> None:
    reviews.reject_price(session, review_id)
