from lowtag.coupons import service
from lowtag.coupons.schemas import CouponFields
from tests.catalog.factories import NOW, create_store


def create_coupon(session, store=None, **fields):
    """`fields` are those of CouponFields."""
    store = store or create_store(session)
    fields = {"store_id": store.id, "description": "10% off any order", "code": "SAVE10"} | fields
    return service.create_coupon(session, CouponFields(**fields), NOW)
