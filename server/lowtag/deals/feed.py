"""What shoppers read: the feed and single deals. Start and expiry are evaluated here."""

from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime, BaseModel
from sqlalchemy import ColumnElement, RowMapping, func, literal, or_, select, tuple_
from sqlalchemy.orm import Session

from lowtag.catalog.models import Category, Offer, Product, Store
from lowtag.catalog.queries import OFFER_ORDER, OFFER_TOTAL, STORE_BUNDLE
from lowtag.core.errors import NotFoundError
from lowtag.core.pagination import decode_cursor, encode_cursor
from lowtag.core.schemas import Page
from lowtag.deals.models import Deal, DealState
from lowtag.deals.rules import calculate_percent_off, get_deal_state, is_hot
from lowtag.deals.schemas import DealResponse, FeedFilters, FeedQuery, NewDealsQuery
from lowtag.insights.rating import rate_price

MAX_NEW_DEAL_COUNT = 99

DEAL_CATEGORY = func.coalesce(Deal.category, Product.category, Category.OTHER)
STORE_OFFER_URL = (
    select(Offer.url)
    .where(Offer.product_id == Deal.product_id, Offer.store_id == Deal.store_id)
    .where(Offer.deal_id.is_(None), Offer.url.is_not(None))
    .order_by(Offer.condition != Deal.condition, *OFFER_ORDER)
    .limit(1)
    .scalar_subquery()
)
DEAL_TOTAL = (
    select(OFFER_TOTAL).where(Offer.deal_id == Deal.id, Offer.in_stock).limit(1).scalar_subquery()
)
FALLBACK_COLUMNS: dict[str, ColumnElement[Any]] = {
    "url": func.coalesce(Deal.url, STORE_OFFER_URL, Store.website_url),
    "image_url": func.coalesce(Deal.image_url, Product.image_url),
    "category": DEAL_CATEGORY,
}
DEALS_QUERY = (
    select(
        *(column for column in Deal.__table__.columns if column.name not in FALLBACK_COLUMNS),
        *(expression.label(name) for name, expression in FALLBACK_COLUMNS.items()),
        func.coalesce(Product.offer_count, 0).label("offer_count"),
        DEAL_TOTAL.label("total_cents"),
        Product.recent_steps,
        STORE_BUNDLE,
    )
    .join_from(Deal, Store, Store.id == Deal.store_id)
    .outerjoin(Product, Product.id == Deal.product_id)
)
# The state is inlined so that a prepared statement can use the partial index `deals_feed_idx`.
IS_STORED_LIVE = Deal.state == literal(DealState.LIVE.value, literal_execute=True)


class FeedPosition(BaseModel):
    published_at: AwareDatetime
    id: UUID


def list_deals(session: Session, query: FeedQuery, now: datetime) -> Page[DealResponse]:
    """Return live deals, newest first. A new deal sorts before every issued cursor."""
    statement = (
        DEALS_QUERY.where(*build_feed_conditions(query, now))
        .order_by(Deal.published_at.desc(), Deal.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        position = decode_cursor(query.cursor, FeedPosition)
        statement = statement.where(
            tuple_(Deal.published_at, Deal.id) < (position.published_at, position.id)
        )
    rows = session.execute(statement).mappings().all()
    deals = [build_deal_response(row, now) for row in rows[: query.limit]]
    next_cursor = None
    if len(rows) > query.limit:
        next_cursor = encode_cursor(FeedPosition.model_validate(deals[-1], from_attributes=True))
    return Page[DealResponse](items=deals, next_cursor=next_cursor)


def count_new_deals(session: Session, query: NewDealsQuery, now: datetime) -> int:
    new_deals = (
        select(Deal.id)
        .outerjoin(Product, Product.id == Deal.product_id)
        .where(Deal.published_at > query.since, *build_feed_conditions(query, now))
        .limit(MAX_NEW_DEAL_COUNT)
    )
    return session.execute(select(func.count()).select_from(new_deals.subquery())).scalar_one()


def get_deal(session: Session, deal_id: UUID, now: datetime) -> DealResponse:
    """Return a live or expired deal. A draft, or a deal that has not started, is not found."""
    statement = DEALS_QUERY.where(Deal.id == deal_id, Deal.published_at <= now)
    row = session.execute(statement).mappings().first()
    if row is None:
        raise NotFoundError("deal_not_found", f"No published deal has the id {deal_id}")
    return build_deal_response(row, now)


def build_live_conditions(now: datetime) -> list[ColumnElement[bool]]:
    return [
        IS_STORED_LIVE,
        Deal.published_at <= now,
        or_(Deal.expires_at.is_(None), Deal.expires_at > now),
    ]


def build_feed_conditions(filters: FeedFilters, now: datetime) -> list[ColumnElement[bool]]:
    conditions = build_live_conditions(now)
    if filters.category is not None:
        conditions.append(DEAL_CATEGORY.in_([filters.category]))
    if filters.ends_before is not None:
        conditions.append(Deal.expires_at <= filters.ends_before)
    if filters.preferred_categories or filters.preferred_stores:
        conditions.append(
            DEAL_CATEGORY.in_(filters.preferred_categories)
            | Deal.store_id.in_(filters.preferred_stores)
        )
    return conditions


def build_deal_response(row: RowMapping, now: datetime) -> DealResponse:
    percent_off = calculate_percent_off(row["list_price_cents"], row["deal_price_cents"])
    state = get_deal_state(row["state"], row["expires_at"], now)
    total_cents = row["total_cents"] if state is DealState.LIVE else None
    return DealResponse.model_validate(
        {
            **row,
            "percent_off": percent_off,
            "hot": is_hot(row["featured"], percent_off),
            "state": state,
            "price_rating": rate_price(total_cents, row["condition"], row["recent_steps"], now),
        }
    )
