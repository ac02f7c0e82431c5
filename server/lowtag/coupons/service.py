"""What curators do to coupons: create, update, expire and feature. A coupon is live at once."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from lowtag.catalog.links import normalize_https_url
from lowtag.catalog.models import Store, StoreKind
from lowtag.core.errors import ConflictError, InvalidInputError, NotFoundError
from lowtag.coupons.models import Coupon
from lowtag.coupons.schemas import CouponFields, CouponUpdate
from lowtag.deals.rules import require_future_expiry


def create_coupon(session: Session, fields: CouponFields, now: datetime) -> Coupon:
    require_future_expiry(fields.expires_at, now)
    coupon = Coupon(**fields.model_dump(), created_at=now, version=1)
    normalize_coupon(session, coupon)
    session.add(coupon)
    session.flush()
    return coupon


def update_coupon(session: Session, coupon_id: UUID, update: CouponUpdate, now: datetime) -> Coupon:
    """Apply the fields that are set. A later or removed `expires_at` revives an expired coupon."""
    coupon = lock_coupon(session, coupon_id)
    if coupon.version != update.version:
        raise ConflictError(
            "coupon_changed",
            f"The coupon is at version {coupon.version}, not {update.version}",
            field="version",
        )
    if update.expires_at != coupon.expires_at:
        require_future_expiry(update.expires_at, now)
    with session.no_autoflush:
        for name, value in update.model_dump(exclude_unset=True).items():
            setattr(coupon, name, value)
        normalize_coupon(session, coupon)
    return save_coupon(session, coupon)


def expire_coupon(session: Session, coupon_id: UUID, now: datetime) -> Coupon:
    coupon = lock_coupon(session, coupon_id)
    coupon.expires_at = min(coupon.expires_at or now, now)
    return save_coupon(session, coupon)


def feature_coupon(session: Session, coupon_id: UUID, featured: bool) -> Coupon:
    coupon = lock_coupon(session, coupon_id)
    coupon.featured = featured
    return save_coupon(session, coupon)


def build_coupon_not_found_error(coupon_id: UUID) -> NotFoundError:
    return NotFoundError("coupon_not_found", f"No coupon has the id {coupon_id}")


def lock_coupon(session: Session, coupon_id: UUID) -> Coupon:
    coupon = session.get(Coupon, coupon_id, with_for_update=True, populate_existing=True)
    if coupon is None:
        raise build_coupon_not_found_error(coupon_id)
    return coupon


def save_coupon(session: Session, coupon: Coupon) -> Coupon:
    if session.is_modified(coupon):
        coupon.version += 1
        session.flush()
    return coupon


def normalize_coupon(session: Session, coupon: Coupon) -> None:
    for name in ("store_id", "description"):
        if not getattr(coupon, name):
            raise InvalidInputError("coupon_incomplete", f"A coupon needs {name}", field=name)
    store = session.get(Store, coupon.store_id)
    if store is None:
        raise InvalidInputError(
            "unknown_reference", f"store_id {coupon.store_id} is unknown", field="store_id"
        )
    coupon.local = coupon.local or store.kind is StoreKind.LOCAL
    coupon.code = coupon.code or None
    # Code 128, which the print layout uses, encodes only ASCII.
    if coupon.code and not (coupon.code.isascii() and coupon.code.isprintable()):
        raise InvalidInputError(
            "invalid_coupon_code", "code must have only printable ASCII characters", field="code"
        )
    url = coupon.printable_url
    coupon.printable_url = normalize_https_url(url, "printable_url") if url else None
