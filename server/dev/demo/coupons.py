"""The demo's coupons. One that has expired gets a new expiry at the next start."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.deals import get_next_midnight
from lowtag.catalog.stores import get_store_by_name
from lowtag.coupons.models import Coupon
from lowtag.coupons.schemas import CouponFields, CouponUpdate
from lowtag.coupons.service import create_coupon, update_coupon


@dataclass(frozen=True)
class DemoCoupon:
    store_name: str
    description: str
    code: str | None
    valid_days: int | None
    """The number of days after today. None for a coupon that never expires."""
    local: bool = False
    featured: bool = False


COUPONS = (
    DemoCoupon("ByteBarn", "Free shipping on orders of $99 or more", "BARNSHIP", None),
    DemoCoupon("ByteBarn", "12% off drives and memory", "STORAGE12", 5, featured=True),
    DemoCoupon("Circuit Bay", "$50 off any TV of $599 or more", "SCREEN50", 9),
    DemoCoupon("Circuit Bay", "20% off one accessory", "BAY20", 2, local=True),
    DemoCoupon("Circuit Bay", "Free setup with any laptop purchase", None, 30, local=True),
    DemoCoupon("Hearthwell", "15% off cookware and kettles", "SIMMER15", 12),
    DemoCoupon("Hearthwell", "$10 off $50 or more", "4410-0050", 6, local=True),
    DemoCoupon("MegaMarket", "$15 off your first order of $75 or more", "WELCOME15", None),
    DemoCoupon("Nightowl Outlet", "Extra 10% off refurbished items", "OWL10", 0),
    DemoCoupon("Office Hub", "$25 off $250 or more", "DESK25", 14, featured=True),
    DemoCoupon("Office Hub", "30% off one ink or toner cartridge", "99304417", 21, local=True),
    DemoCoupon("Stride & Stitch", "25% off a second pair of shoes", "PAIR25", 18),
    DemoCoupon("Trailhead Supply", "$20 off jackets and boots", "SUMMIT20", 4, local=True),
    DemoCoupon("Voltmart", "10% off headphones and speakers", "SOUND10", 3),
    DemoCoupon("Voltmart", "$100 off laptops of $999 or more for students", "CAMPUS100", 45),
)


def load_coupons(session: Session, now: datetime) -> None:
    stored = {(row.store_id, row.description): row for row in session.scalars(select(Coupon))}
    for definition in COUPONS:
        store_id = get_store_by_name(session, definition.store_name).id
        days = definition.valid_days
        expires_at = None if days is None else get_next_midnight(now) + timedelta(days=days)
        coupon = stored.get((store_id, definition.description))
        if coupon is None:
            fields = CouponFields(
                store_id=store_id,
                description=definition.description,
                code=definition.code,
                local=definition.local,
                featured=definition.featured,
                expires_at=expires_at,
            )
            create_coupon(session, fields, now)
        elif coupon.expires_at is not None and coupon.expires_at <= now:
            update = CouponUpdate(version=coupon.version, expires_at=expires_at)
            update_coupon(session, coupon.id, update, now)
