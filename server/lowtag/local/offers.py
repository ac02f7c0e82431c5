"""A product's offers as seen from a shopper's position."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, func, or_, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Bundle, Session

from lowtag.catalog.models import Offer, Store, StoreLocation
from lowtag.catalog.queries import OFFER_ORDER, OFFER_TOTAL, STORE_BUNDLE
from lowtag.catalog.service import get_product
from lowtag.local.areas import DISTANCE_MILES, Point
from lowtag.local.schemas import LocatedOffer

NEAREST_LOCATION_ID = (
    select(StoreLocation.id)
    .where(StoreLocation.store_id == Offer.store_id)
    .order_by(DISTANCE_MILES, StoreLocation.id)
    .limit(1)
    .correlate(Offer)
    .scalar_subquery()
)
ROW_KEY = (Offer.store_id, Offer.condition)
# For each store and condition, the nearest local offer, preferring one in stock.
NEAREST_OFFERS_QUERY = (
    select(
        *Offer.__table__.columns,
        OFFER_TOTAL.label("total_cents"),
        STORE_BUNDLE,
        Bundle[Any]("location", *StoreLocation.__table__.columns, DISTANCE_MILES),
    )
    .join_from(Offer, Store, Store.id == Offer.store_id)
    .outerjoin(
        StoreLocation, StoreLocation.id == func.coalesce(Offer.location_id, NEAREST_LOCATION_ID)
    )
    .where(Offer.product_id == bindparam("product_id"), Offer.local)
    .where(or_(Offer.ends_at.is_(None), Offer.ends_at > bindparam("now")))
    .ext(distinct_on(*ROW_KEY))
    .order_by(*ROW_KEY, Offer.in_stock.desc(), DISTANCE_MILES, *OFFER_ORDER)
)
NEAREST_OFFERS_AT_TOTAL_QUERY = NEAREST_OFFERS_QUERY.where(
    Offer.in_stock, bindparam("total_cents") == OFFER_TOTAL
)


def list_located_offers(
    session: Session, product_id: UUID, center: Point, now: datetime
) -> list[LocatedOffer]:
    """Return a product's comparison with each chain's nearest location instead of its cheapest.

    The product's lowest total keeps its row wherever it is, since every screen shows that price.
    """
    product = get_product(session, product_id, now)
    lowest_cents = product.lowest_price_cents
    parameters: dict[str, object] = {
        **center.build_parameters(),
        "product_id": product_id,
        "total_cents": lowest_cents,
        "now": now,
    }
    offers = [LocatedOffer.model_validate(offer) for offer in product.offers if not offer.local]
    offers += load_offers(session, NEAREST_OFFERS_QUERY, parameters)
    if lowest_cents is not None and not has_total(offers, lowest_cents):
        offers += load_offers(session, NEAREST_OFFERS_AT_TOTAL_QUERY, parameters)[:1]
    return sorted(offers, key=lambda offer: (not offer.in_stock, offer.total_cents, offer.local))


def has_total(offers: list[LocatedOffer], total_cents: int) -> bool:
    return any(offer.in_stock and offer.total_cents == total_cents for offer in offers)


def load_offers(
    session: Session, statement: Select[*tuple[Any, ...]], parameters: dict[str, object]
) -> list[LocatedOffer]:
    return [
        LocatedOffer.model_validate(
            {
                **row._mapping,
                "url": row.url or row.store.website_url,
                "location": row.location if row.location.id else None,
            }
        )
        for row in session.execute(statement, parameters)
    ]
