from datetime import timedelta, timezone
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status
from fastapi.responses import HTMLResponse

from lowtag.accounts.dependencies import CurrentCurator
from lowtag.core.dependencies import DatabaseSession, RequestTime
from lowtag.core.schemas import Collection, Page
from lowtag.coupons import listing, service
from lowtag.coupons.printing import render_coupon_page
from lowtag.coupons.schemas import (
    CouponFeature,
    CouponFields,
    CouponResponse,
    CouponsQuery,
    CouponUpdate,
    CuratorCouponsQuery,
)
from lowtag.local.dependencies import ShopperPosition

MAX_UTC_OFFSET_MINUTES = 14 * 60

router = APIRouter(tags=["coupons"])


@router.get("/coupons")
def list_coupons(
    query: Annotated[CouponsQuery, Query()],
    position: ShopperPosition,
    session: DatabaseSession,
    now: RequestTime,
) -> Page[CouponResponse]:
    """Live coupons by store. With an area: only its local coupons, nearest first."""
    if area := query.resolve_area(position):
        return listing.list_nearby_coupons(session, query, area, now)
    return listing.list_coupons(session, query, now)


@router.get("/coupons/{coupon_id}")
def get_coupon(coupon_id: UUID, session: DatabaseSession, now: RequestTime) -> CouponResponse:
    return listing.get_coupon(session, coupon_id, now)


@router.get("/coupons/{coupon_id}/print", response_class=HTMLResponse)
def get_coupon_page(
    coupon_id: UUID,
    session: DatabaseSession,
    now: RequestTime,
    utc_offset_minutes: Annotated[
        int, Query(ge=-MAX_UTC_OFFSET_MINUTES, le=MAX_UTC_OFFSET_MINUTES)
    ] = 0,
) -> str:
    """The print layout. `utc_offset_minutes` is the shopper's, at the time of the expiry."""
    time_zone = timezone(timedelta(minutes=utc_offset_minutes))
    return render_coupon_page(listing.get_coupon(session, coupon_id, now), time_zone)


@router.get("/products/{product_id}/coupons")
def list_related_coupons(
    product_id: UUID, session: DatabaseSession, now: RequestTime
) -> Collection[CouponResponse]:
    """Live coupons of the stores that have the product in stock."""
    return Collection(items=listing.list_related_coupons(session, product_id, now))


@router.get("/curator/coupons")
def list_curator_coupons(
    query: Annotated[CuratorCouponsQuery, Query()],
    _: CurrentCurator,
    session: DatabaseSession,
    now: RequestTime,
) -> Page[CouponResponse]:
    return listing.list_coupons(session, query, now, query.state)


@router.post("/coupons", status_code=status.HTTP_201_CREATED)
def create_coupon(
    fields: CouponFields, _: CurrentCurator, session: DatabaseSession, now: RequestTime
) -> CouponResponse:
    coupon = service.create_coupon(session, fields, now)
    return listing.get_coupon(session, coupon.id, now)


@router.patch("/coupons/{coupon_id}")
def update_coupon(
    coupon_id: UUID,
    update: CouponUpdate,
    _: CurrentCurator,
    session: DatabaseSession,
    now: RequestTime,
) -> CouponResponse:
    service.update_coupon(session, coupon_id, update, now)
    return listing.get_coupon(session, coupon_id, now)


@router.post("/coupons/{coupon_id}/expire")
def expire_coupon(
    coupon_id: UUID, _: CurrentCurator, session: DatabaseSession, now: RequestTime
) -> CouponResponse:
    service.expire_coupon(session, coupon_id, now)
    return listing.get_coupon(session, coupon_id, now)


@router.post("/coupons/{coupon_id}/feature")
def feature_coupon(
    coupon_id: UUID,
    body: CouponFeature,
    _: CurrentCurator,
    session: DatabaseSession,
    now: RequestTime,
) -> CouponResponse:
    service.feature_coupon(session, coupon_id, body.featured)
    return listing.get_coupon(session, coupon_id, now)
