"""SQL expressions that the read and write paths share."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, or_, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Bundle

from lowtag.catalog.bulk import is_any_of
from lowtag.catalog.models import Offer, Store

STORE_BUNDLE: Bundle[Store] = Bundle("store", *Store.__table__.columns)
"""Selects a store's columns as the nested row `store`."""

OFFER_TOTAL = Offer.price_cents + func.coalesce(Offer.shipping_cents, 0)
OFFER_ORDER = (Offer.in_stock.desc(), OFFER_TOTAL, Offer.local, Offer.deal_id, Offer.id)


def is_at_any_location(location_ids: Iterable[UUID | None]) -> ColumnElement[bool]:
    """Leaves out a chain's other locations, of which a product can have thousands."""
    return Offer.location_id.is_(None) | is_any_of(Offer.location_id, set(location_ids) - {None})


def select_compared_offers(
    product_filter: ColumnElement[bool], now: datetime | ColumnElement[datetime]
) -> Select[*tuple[object, ...]]:
    """Select the offers that a shopper compares, with `total_cents`, `position` and `offer_count`.

    A store appears once for each condition, online and locally, with its best offer. A deal that
    has ended is left out.
    """
    row_key = (Offer.product_id, Offer.store_id, Offer.condition, Offer.local)
    best_offers = (
        select(*Offer.__table__.columns, OFFER_TOTAL.label("total_cents"))
        .where(product_filter, or_(Offer.ends_at.is_(None), Offer.ends_at > now))
        .ext(distinct_on(*row_key))
        .order_by(*row_key, *OFFER_ORDER)
        .subquery()
    )
    offer = best_offers.c
    position = func.row_number().over(
        partition_by=offer.product_id,
        order_by=(offer.in_stock.desc(), offer.total_cents, offer.local, offer.id),
    )
    offer_count = func.count().over(partition_by=offer.product_id)
    return select(*offer, position.label("position"), offer_count.label("offer_count"))
