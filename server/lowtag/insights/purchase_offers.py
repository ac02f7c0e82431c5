"""The offers from which the app builds a list's purchase plans, also offline."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from lowtag.catalog.bulk import is_any_of
from lowtag.catalog.models import Offer, Store
from lowtag.catalog.queries import OFFER_TOTAL, STORE_BUNDLE
from lowtag.catalog.schemas import build_store_response
from lowtag.core.rows import load_dictionaries
from lowtag.insights.schemas import PurchaseOffer
from lowtag.local.areas import NEARBY_LOCATION_BUNDLE, NEARBY_LOCATIONS, Area

ROW_KEY = (Offer.product_id, Offer.store_id)
CHEAPEST_OFFERS = (
    select(
        *Offer.__table__.c["product_id", "condition", "local", "deal_id", "ends_at"],
        OFFER_TOTAL.label("total_cents"),
        func.coalesce(Offer.url, Store.website_url).label("url"),
        STORE_BUNDLE,
    )
    .join_from(Offer, Store, Store.id == Offer.store_id)
    .where(Offer.in_stock)
    .ext(distinct_on(*ROW_KEY))
    .order_by(*ROW_KEY, OFFER_TOTAL, Offer.local)
)
CHEAPEST_PICKUP_OFFERS = (
    CHEAPEST_OFFERS.join(
        NEARBY_LOCATIONS,
        NEARBY_LOCATIONS.c.lookup_id == func.coalesce(Offer.location_id, Offer.store_id),
    )
    .add_columns(NEARBY_LOCATION_BUNDLE)
    .where(Offer.local)
    .order_by(NEARBY_LOCATIONS.c.distance_miles)
)


def list_purchase_offers(
    session: Session, product_ids: Sequence[UUID], area: Area | None, now: datetime
) -> list[PurchaseOffer]:
    """Return each store's cheapest offer; with `area`, its cheapest at a location in the area."""
    statement = (
        (CHEAPEST_PICKUP_OFFERS if area else CHEAPEST_OFFERS)
        .where(is_any_of(Offer.product_id, product_ids))
        .where(or_(Offer.ends_at.is_(None), Offer.ends_at > now))
        .order_by(Offer.id)
    )
    rows = load_dictionaries(session, statement, area.build_parameters() if area else None)
    return [
        PurchaseOffer.model_validate(row | {"store": build_store_response(row["store"])})
        for row in rows
    ]
