"""What shoppers read: the feed and single deals. Start and expiry are evaluated here."""

import functools
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime, BaseModel
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Integer,
    Select,
    Uuid,
    any_,
    bindparam,
    false,
    func,
    literal_column,
    or_,
    select,
    tuple_,
)
from sqlalchemy.orm import Session

from lowtag.catalog.models import Category, Offer, Product, Store
from lowtag.catalog.queries import OFFER_ORDER, OFFER_TOTAL, STORE_BUNDLE
from lowtag.catalog.schemas import build_store_response
from lowtag.core.errors import NotFoundError
from lowtag.core.pagination import decode_cursor, encode_cursor
from lowtag.core.rows import load_dictionaries
from lowtag.core.schemas import Page
from lowtag.deals.models import Deal, DealState
from lowtag.deals.rules import calculate_percent_off, get_deal_state, is_hot
from lowtag.deals.schemas import DealResponse, FeedFilters, FeedQuery, NewDealsQuery
from lowtag.insights.rating import rate_price

MAX_NEW_DEAL_COUNT = 99

Conditions = tuple[ColumnElement[bool], ...]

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
STORED_FIELD_NAMES = DealResponse.model_fields.keys() - FALLBACK_COLUMNS.keys()
DEALS_QUERY = (
    select(
        *(column for column in Deal.__table__.columns if column.name in STORED_FIELD_NAMES),
        *(expression.label(name) for name, expression in FALLBACK_COLUMNS.items()),
        func.coalesce(Product.offer_count, 0).label("offer_count"),
        DEAL_TOTAL.label("total_cents"),
        Product.recent_steps,
        STORE_BUNDLE,
    )
    .join_from(Deal, Store, Store.id == Deal.store_id)
    .outerjoin(Product, Product.id == Deal.product_id)
)
# The state is inlined so that a prepared statement can use the partial indexes.
IS_STORED_LIVE = Deal.state == literal_column(f"'{DealState.LIVE}'")
NEWEST_FIRST = (Deal.published_at.desc(), Deal.id.desc())


def build_live_conditions(now: datetime | ColumnElement[datetime]) -> Conditions:
    return (
        IS_STORED_LIVE,
        Deal.published_at <= now,
        or_(Deal.expires_at.is_(None), Deal.expires_at > now),
    )


# Building a statement takes longer than running it, so a request only chooses among these.
LIVE_CONDITIONS = build_live_conditions(bindparam("now"))
# PostgreSQL expects 0.5% of the rows to pass a comparison of an expression, and would then join
# all products. With `coalesce` outside it expects half, and reads the feed's index in order.
IS_IN_CATEGORY = func.coalesce(bindparam("category") == DEAL_CATEGORY, false())
IS_PREFERRED = func.coalesce(
    (any_(bindparam("preferred_categories", type_=ARRAY(Deal.category.type))) == DEAL_CATEGORY)
    | (any_(bindparam("preferred_stores", type_=ARRAY(Uuid))) == Deal.store_id),
    false(),
)
IS_ENDING = Deal.expires_at <= bindparam("ends_before")
IS_OLDER_THAN_CURSOR = tuple_(Deal.published_at, Deal.id) < tuple_(
    bindparam("last_published_at"), bindparam("last_id")
)
DEAL_QUERY = DEALS_QUERY.where(
    Deal.id == bindparam("deal_id"), Deal.published_at <= bindparam("now")
)


class FeedPosition(BaseModel):
    last_published_at: AwareDatetime
    last_id: UUID


def bind_filters(filters: FeedFilters, now: datetime) -> tuple[Conditions, dict[str, object]]:
    """Return the conditions for the live deals that pass `filters`, and their parameters."""
    conditions = LIVE_CONDITIONS
    if filters.category is not None:
        conditions += (IS_IN_CATEGORY,)
    if filters.ends_before is not None:
        conditions += (IS_ENDING,)
    if filters.preferred_categories or filters.preferred_stores:
        conditions += (IS_PREFERRED,)
    return conditions, {**dict(filters), "now": now}


@functools.cache
def select_feed_page(conditions: Conditions, row_count: int) -> Select[*tuple[Any, ...]]:
    # With a parameter as its limit, PostgreSQL would plan the statement again for each request.
    limit = literal_column(str(row_count), Integer)
    return DEALS_QUERY.where(*conditions).order_by(*NEWEST_FIRST).limit(limit)


def list_deals(session: Session, query: FeedQuery, now: datetime) -> Page[DealResponse]:
    """Return live deals, newest first. A new deal sorts before every issued cursor."""
    conditions, parameters = bind_filters(query, now)
    if query.cursor:
        conditions += (IS_OLDER_THAN_CURSOR,)
        parameters.update(decode_cursor(query.cursor, FeedPosition))
    statement = select_feed_page(conditions, query.limit + 1)
    rows = load_dictionaries(session, statement, parameters)
    deals = [build_deal_response(row, now) for row in rows[: query.limit]]
    next_cursor = None
    if len(rows) > query.limit:
        position = FeedPosition(last_published_at=deals[-1].published_at, last_id=deals[-1].id)
        next_cursor = encode_cursor(position)
    return Page[DealResponse](items=deals, next_cursor=next_cursor)


@functools.cache
def select_new_deal_count(conditions: Conditions) -> Select[int]:
    new_deals = (
        select(Deal.id)
        .outerjoin(Product, Product.id == Deal.product_id)
        .where(Deal.published_at > bindparam("since"), *conditions)
        .limit(MAX_NEW_DEAL_COUNT)
    )
    return select(func.count()).select_from(new_deals.subquery())


def count_new_deals(session: Session, query: NewDealsQuery, now: datetime) -> int:
    conditions, parameters = bind_filters(query, now)
    return session.execute(select_new_deal_count(conditions), parameters).scalar_one()


def get_deal(session: Session, deal_id: UUID, now: datetime) -> DealResponse:
    """Return a live or expired deal. A draft, or a deal that has not started, is not found."""
    rows = load_dictionaries(session, DEAL_QUERY, {"deal_id": deal_id, "now": now})
    if not rows:
        raise NotFoundError("deal_not_found", f"No published deal has the id {deal_id}")
    return build_deal_response(rows[0], now)


def build_deal_response(row: dict[str, Any], now: datetime) -> DealResponse:
    percent_off = calculate_percent_off(row["list_price_cents"], row["deal_price_cents"])
    state = get_deal_state(row["state"], row["expires_at"], now)
    total_cents = row["total_cents"] if state is DealState.LIVE else None
    return DealResponse.model_validate(
        {
            **row,
            "store": build_store_response(row["store"]),
            "percent_off": percent_off,
            "hot": is_hot(row["featured"], percent_off),
            "state": state,
            "price_rating": rate_price(total_cents, row["condition"], row["recent_steps"], now),
        }
    )
