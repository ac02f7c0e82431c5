"""A route that arranges coupons through the server's own service."""

from uuid import UUID

from fastapi import APIRouter

from lowtag.core.dependencies import DatabaseSession, RequestTime
from lowtag.coupons.schemas import CouponFields
from lowtag.coupons.service import create_coupon

router = APIRouter(prefix="/harness")


@router.post("/coupons")
def arrange_coupon(fields: CouponFields, session: DatabaseSession, now: RequestTime) -> UUID:
    return create_coupon(session, fields, now).id
