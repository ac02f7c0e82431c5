"""A curator's decision on a price that is pending review."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from lowtag.catalog.inputs import OfferInput, WriteResult
from lowtag.catalog.models import OfferOrigin, PriceReview, ReviewState
from lowtag.catalog.writing import lock_catalog, write_offers
from lowtag.core.errors import NotFoundError


def lock_pending_review(session: Session, review_id: UUID) -> PriceReview:
    lock_catalog(session)
    review = session.get(PriceReview, review_id, populate_existing=True)
    if review is None or review.state is not ReviewState.PENDING_REVIEW:
        raise NotFoundError("review_not_found", f"No price pending review has the id {review_id}")
    return review


def accept_price(session: Session, review_id: UUID, now: datetime) -> WriteResult:
    """Write the held price as a current offer, which also removes the review."""
    review = lock_pending_review(session, review_id)
    row = OfferInput(
        product_id=review.product_id,
        store_id=review.store_id,
        store_sku=review.store_sku,
        location_id=review.location_id,
        condition=review.condition,
        price_cents=review.price_cents,
        shipping_cents=review.shipping_cents,
        in_stock=review.in_stock,
        url=review.url,
    )
    (result,) = write_offers(session, [row], now, OfferOrigin.CURATOR)
    return result


def reject_price(session: Session, review_id: UUID) -> None:
    """Keep the review as rejected, so that the next import doesn't queue the same price again."""
    lock_pending_review(session, review_id).state = ReviewState.REJECTED
    session.flush()
