"""Reads coupons. Expiry is evaluated here, on each read."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, RowMapping, exists, func, or_, select
from sqlalchemy.orm import Session

from lowtag.catalog.models import Offer, Store
from lowtag.catalog.queries import STORE_BUNDLE
from lowtag.core.schemas import Page
from lowtag.coupons.barcodes import build_barcode
from lowtag.coupons.models import Coupon
from lowtag.coupons.schemas import CouponFilters, CouponResponse, CouponState
from lowtag.coupons.service import build_coupon_not_found_error
from lowtag.local.areas import NEARBY_LOCATION_BUNDLE, NEARBY_LOCATIONS, Area
from lowtag.local.paging import load_page
from lowtag.reports.queries import COUPON_STATUS_COLUMNS

MAX_RELATED_COUPON_COUNT = 10
NO_EXPIRY = datetime(9999, 1, 1, tzinfo=UTC)
APOSTROPHES = "'\N{RIGHT SINGLE QUOTATION MARK}"

COUPONS_QUERY = select(*Coupon.__table__.columns, *COUPON_STATUS_COLUMNS, STORE_BUNDLE).join_from(
    Coupon, Store, Store.id == Coupon.store_id
)
NEARBY_COUPONS_QUERY = COUPONS_QUERY.join(
    NEARBY_LOCATIONS, NEARBY_LOCATIONS.c.lookup_id == Coupon.store_id
).add_columns(NEARBY_LOCATION_BUNDLE)
EXPIRY = func.coalesce(Coupon.expires_at, NO_EXPIRY)
ORDER_IN_STORE = (~Coupon.featured, EXPIRY, Coupon.id)
ORDER_BY_STORE = (func.lower(Store.name), *ORDER_IN_STORE)
SEARCH_TEXT = func.translate(
    func.concat_ws(" ", Store.name, Coupon.description, Coupon.code), APOSTROPHES, ""
)


def list_coupons(
    session: Session, filters: CouponFilters, now: datetime, state: CouponState = CouponState.LIVE
) -> Page[CouponResponse]:
    """Return coupons by store name; within a store, featured first, then by expiry."""
    conditions = build_conditions(filters, state, now)
    rows, next_cursor = load_page(
        session, COUPONS_QUERY, conditions, ORDER_BY_STORE, filters.cursor, filters.limit
    )
    return Page(items=[build_coupon_response(row, now) for row in rows], next_cursor=next_cursor)


def list_nearby_coupons(
    session: Session, filters: CouponFilters, area: Area, now: datetime
) -> Page[CouponResponse]:
    """Return the live local coupons of the stores in `area`, nearest store first."""
    rows, next_cursor = load_page(
        session,
        NEARBY_COUPONS_QUERY,
        [Coupon.local.is_(True), *build_conditions(filters, CouponState.LIVE, now)],
        [NEARBY_LOCATIONS.c.distance_miles, *ORDER_BY_STORE],
        filters.cursor,
        filters.limit,
        area.build_parameters(),
    )
    return Page(items=[build_coupon_response(row, now) for row in rows], next_cursor=next_cursor)


def list_related_coupons(session: Session, product_id: UUID, now: datetime) -> list[CouponResponse]:
    """Return the live coupons that go with an in-stock offer: same store, online or in person."""
    has_offer = exists().where(
        Offer.product_id == product_id,
        Offer.store_id == Coupon.store_id,
        Offer.local == Coupon.local,
        Offer.in_stock,
        or_(Offer.ends_at.is_(None), Offer.ends_at > now),
    )
    statement = (
        COUPONS_QUERY.where(has_offer, now < EXPIRY)
        .order_by(*ORDER_IN_STORE)
        .limit(MAX_RELATED_COUPON_COUNT)
    )
    return [build_coupon_response(row, now) for row in session.execute(statement).mappings()]


def get_coupon(session: Session, coupon_id: UUID, now: datetime) -> CouponResponse:
    row = session.execute(COUPONS_QUERY.where(Coupon.id == coupon_id)).mappings().first()
    if row is None:
        raise build_coupon_not_found_error(coupon_id)
    return build_coupon_response(row, now)


def build_conditions(
    filters: CouponFilters, state: CouponState, now: datetime
) -> list[ColumnElement[bool]]:
    conditions = [now < EXPIRY if state is CouponState.LIVE else now >= EXPIRY]
    if filters.store is not None:
        conditions.append(Coupon.store_id == filters.store)
    # A phone's keyboard types a curly apostrophe, and shoppers often type none.
    for word in filters.q.translate(str.maketrans("", "", APOSTROPHES)).split():
        conditions.append(SEARCH_TEXT.icontains(word, autoescape=True))
    return conditions


def build_coupon_response(row: RowMapping, now: datetime) -> CouponResponse:
    is_live = now < (row["expires_at"] or NO_EXPIRY)
    return CouponResponse.model_validate(
        {
            **row,
            "barcode": row["code"] and build_barcode(row["code"]),
            "printable": row["local"] or row["printable_url"] is not None,
            "state": CouponState.LIVE if is_live else CouponState.EXPIRED,
        }
    )
