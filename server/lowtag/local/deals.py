"""The local deals in a shopper's area."""

import functools
from datetime import datetime
from typing import Any

from sqlalchemy import Float, Integer, Select, bindparam, select, true
from sqlalchemy.orm import Bundle, Session

from lowtag.catalog.models import Product
from lowtag.core.pagination import decode_cursor, encode_cursor
from lowtag.core.rows import load_dictionaries
from lowtag.core.schemas import Page
from lowtag.deals.feed import (
    DEALS_QUERY,
    IS_OLDER_THAN_CURSOR,
    NEWEST_FIRST,
    Conditions,
    bind_filters,
    build_deal_response,
)
from lowtag.deals.models import LOCATION_LOOKUP_ID, Deal
from lowtag.deals.schemas import DealResponse, FeedQuery
from lowtag.local.areas import NEARBY_LOCATIONS, Area
from lowtag.local.paging import RowPosition, build_foreign_cursor_error

DISTANCE_MILES = NEARBY_LOCATIONS.c.distance_miles
IS_AT_LOCATION = NEARBY_LOCATIONS.c.lookup_id == LOCATION_LOOKUP_ID

CURSOR_QUERY = (
    select(DISTANCE_MILES.label("last_miles"), Deal.published_at.label("last_published_at"))
    .join_from(Deal, NEARBY_LOCATIONS, IS_AT_LOCATION)
    .where(Deal.id == bindparam("last_id"))
)


@functools.cache
def select_nearby_page(conditions: Conditions, has_cursor: bool) -> Select[*tuple[Any, ...]]:
    """Read at most a page for each location, so that the cost does not grow with the deals."""
    row_count = bindparam("row_count", type_=Integer)
    location_deals = (
        select(Deal.id, Deal.published_at)
        .outerjoin(Product, Product.id == Deal.product_id)
        .where(IS_AT_LOCATION, Deal.local, *conditions)
        .order_by(*NEWEST_FIRST)
        .limit(row_count)
    )
    if has_cursor:
        last_miles = bindparam("last_miles", type_=Float)
        location_deals = location_deals.where(
            last_miles <= DISTANCE_MILES, (last_miles < DISTANCE_MILES) | IS_OLDER_THAN_CURSOR
        )
    deals = location_deals.lateral()
    page = (
        select(NEARBY_LOCATIONS, deals.c.id.label("deal_id"))
        .join(deals, true())
        .order_by(DISTANCE_MILES, deals.c.published_at.desc(), deals.c.id.desc())
        .limit(row_count)
        .subquery()
    )
    return (
        DEALS_QUERY.join(page, page.c.deal_id == Deal.id)
        .add_columns(Bundle[Any]("location", *page.c))
        .order_by(page.c.distance_miles, *NEWEST_FIRST)
    )


def list_nearby_deals(
    session: Session, query: FeedQuery, area: Area, now: datetime
) -> Page[DealResponse]:
    """Return the live local deals in `area`, nearest first and then newest first."""
    conditions, parameters = bind_filters(query, now)
    parameters |= {**area.build_parameters(), "row_count": query.limit + 1}
    if query.cursor:
        parameters["last_id"] = decode_cursor(query.cursor, RowPosition).id
        last_row = session.execute(CURSOR_QUERY, parameters).first()
        if last_row is None:
            raise build_foreign_cursor_error()
        parameters |= last_row._asdict()
    statement = select_nearby_page(conditions, has_cursor=bool(query.cursor))
    rows = load_dictionaries(session, statement, parameters)
    deals = [build_deal_response(row, now) for row in rows[: query.limit]]
    next_cursor = encode_cursor(RowPosition(id=deals[-1].id)) if len(rows) > query.limit else None
    return Page[DealResponse](items=deals, next_cursor=next_cursor)
