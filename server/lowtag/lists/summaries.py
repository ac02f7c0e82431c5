"""What a list row shows of its product."""

import uuid
from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from lowtag.catalog.bulk import is_any_of
from lowtag.catalog.models import Offer, Product, Store
from lowtag.catalog.queries import STORE_BUNDLE, select_compared_offers
from lowtag.catalog.schemas import build_store_response
from lowtag.core.rows import load_dictionaries
from lowtag.insights.rating import rate_price
from lowtag.lists.schemas import ProductSummary


def list_product_summaries(
    session: Session, product_ids: Sequence[uuid.UUID], now: datetime
) -> list[ProductSummary]:
    offers = select_compared_offers(is_any_of(Offer.product_id, product_ids), now).subquery()
    is_lowest = and_(offers.c.product_id == Product.id, offers.c.position == 1, offers.c.in_stock)
    statement = (
        select(
            Product.id,
            Product.title,
            Product.brand,
            Product.category,
            Product.image_url,
            Product.recent_steps,
            offers.c.total_cents.label("lowest_price_cents"),
            offers.c.shipping_cents.label("lowest_shipping_cents"),
            offers.c.condition.label("lowest_condition"),
            offers.c.local.label("lowest_local"),
            STORE_BUNDLE,
        )
        .select_from(Product)
        .outerjoin(offers, is_lowest)
        .outerjoin(Store, Store.id == offers.c.store_id)
        .where(is_any_of(Product.id, product_ids))
    )
    return [build_summary(row, now) for row in load_dictionaries(session, statement)]


def build_summary(row: dict[str, Any], now: datetime) -> ProductSummary:
    total_cents = row["lowest_price_cents"]
    return ProductSummary(
        **row,
        lowest_store=None if total_cents is None else build_store_response(row["store"]),
        price_rating=rate_price(total_cents, row["lowest_condition"], row["recent_steps"], now),
    )
