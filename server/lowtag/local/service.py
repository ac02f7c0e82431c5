"""Deals and offers as seen from a shopper's area."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, or_, select, true
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from lowtag.catalog.models import Offer, Store
from lowtag.catalog.queries import OFFER_ORDER, OFFER_TOTAL, STORE_BUNDLE
from lowtag.catalog.service import get_product
from lowtag.core.schemas import Page
from lowtag.deals.feed import DEALS_QUERY, build_deal_response, build_feed_conditions
from lowtag.deals.models import Deal
from lowtag.deals.schemas import DealResponse, FeedQuery
from lowtag.local.areas import Area, Point, bundle_location, select_nearest_location
from lowtag.local.paging import load_page
from lowtag.local.schemas import LocatedOffer

NEWEST_FIRST = -func.extract("epoch", Deal.published_at)


def list_nearby_deals(
    session: Session, query: FeedQuery, area: Area, now: datetime
) -> Page[DealResponse]:
    """Return the live local deals in `area`, nearest first and then newest first."""
    nearest = select_nearest_location(
        area.center, Deal.store_id, Deal.location_id, area.radius_miles
    )
    rows, next_cursor = load_page(
        session,
        DEALS_QUERY.join(nearest, true()).add_columns(bundle_location(nearest)),
        [Deal.local.is_(True), *build_feed_conditions(query, now)],
        [nearest.c.distance_miles, NEWEST_FIRST, Deal.id],
        query.cursor,
        query.limit,
    )
    deals = [build_deal_response(row, now) for row in rows]
    return Page[DealResponse](items=deals, next_cursor=next_cursor)


def list_located_offers(
    session: Session, product_id: UUID, center: Point, now: datetime
) -> list[LocatedOffer]:
    """Return a product's comparison with each chain's nearest location instead of its cheapest.

    The product's lowest total keeps its row wherever it is, since every screen shows that price.
    """
    compared_offers = get_product(session, product_id, now).offers
    offers = [LocatedOffer.model_validate(offer) for offer in compared_offers if not offer.local]
    offers += load_nearest_offers(session, product_id, center, now)
    lowest = compared_offers[0] if compared_offers else None
    if lowest and lowest.in_stock and not has_total(offers, lowest.total_cents):
        offers += load_nearest_offers(session, product_id, center, now, lowest.total_cents)[:1]
    return sorted(offers, key=lambda offer: (not offer.in_stock, offer.total_cents, offer.local))


def has_total(offers: list[LocatedOffer], total_cents: int) -> bool:
    return any(offer.in_stock and offer.total_cents == total_cents for offer in offers)


def load_nearest_offers(
    session: Session, product_id: UUID, center: Point, now: datetime, total_cents: int | None = None
) -> list[LocatedOffer]:
    """Return, for each store and condition, the nearest local offer, preferring one in stock."""
    nearest = select_nearest_location(center, Offer.store_id, Offer.location_id)
    row_key = (Offer.store_id, Offer.condition)
    statement = (
        select(
            *Offer.__table__.columns,
            OFFER_TOTAL.label("total_cents"),
            STORE_BUNDLE,
            bundle_location(nearest),
        )
        .join_from(Offer, Store, Store.id == Offer.store_id)
        .outerjoin(nearest, true())
        .where(Offer.product_id == product_id, Offer.local)
        .where(or_(Offer.ends_at.is_(None), Offer.ends_at > now))
        .ext(distinct_on(*row_key))
        .order_by(*row_key, Offer.in_stock.desc(), nearest.c.distance_miles, *OFFER_ORDER)
    )
    if total_cents is not None:
        statement = statement.where(Offer.in_stock, OFFER_TOTAL.in_([total_cents]))
    return [
        LocatedOffer.model_validate(
            {
                **row._mapping,
                "url": row.url or row.store.website_url,
                "location": row.location if row.location.id else None,
            }
        )
        for row in session.execute(statement)
    ]
