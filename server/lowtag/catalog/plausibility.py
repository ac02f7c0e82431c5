"""Holds a price under a tenth of the product's recent median for a curator."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from statistics import median_high
from uuid import UUID, uuid4

from sqlalchemy import func, select, union
from sqlalchemy.orm import Session

from lowtag.catalog.bulk import delete_records, is_any_of, load_records, save_records
from lowtag.catalog.inputs import WriteResult, WriteStatus
from lowtag.catalog.models import Offer, OfferOrigin, PricePoint, PriceReview, ReviewState
from lowtag.catalog.records import Observation, OfferKey, ReviewRecord

MEDIAN_PERIOD = timedelta(days=90)
MEDIAN_DIVISOR = 10


def load_median_prices(
    session: Session, product_ids: Collection[UUID], now: datetime
) -> dict[UUID, float]:
    """Return the median of each product's current prices and those of MEDIAN_PERIOD."""
    if not product_ids:
        return {}
    prices = union(
        select(Offer.product_id, Offer.id, Offer.price_cents).where(
            is_any_of(Offer.product_id, product_ids),
            Offer.in_stock | (Offer.seen_at > now - MEDIAN_PERIOD),
        ),
        select(PricePoint.product_id, PricePoint.offer_id, PricePoint.price_cents).where(
            is_any_of(PricePoint.product_id, product_ids), PricePoint.at > now - MEDIAN_PERIOD
        ),
    ).subquery()
    median = func.percentile_cont(0.5).within_group(prices.c.price_cents)
    statement = select(prices.c.product_id, median).group_by(prices.c.product_id)
    return {product_id: float(cents) for product_id, cents in session.execute(statement)}


def calculate_batch_medians(observations: Sequence[Observation]) -> dict[UUID, float]:
    """Return the medians within a batch, which stand in for products without recent prices."""
    prices_by_product: defaultdict[UUID, list[int]] = defaultdict(list)
    for observation in observations:
        if observation.row.price_cents:
            prices_by_product[observation.key.product_id].append(observation.row.price_cents)
    return {product_id: median_high(prices) for product_id, prices in prices_by_product.items()}


def is_implausible(price_cents: int, median_cents: float) -> bool:
    return price_cents * MEDIAN_DIVISOR < median_cents


class ReviewBatch:
    """The held prices of a batch's products: at most one for each offer."""

    def __init__(self, session: Session, product_ids: Collection[UUID]) -> None:
        self.session = session
        product_filter = is_any_of(PriceReview.product_id, product_ids)
        self.stored_reviews = load_records(session, PriceReview, ReviewRecord, product_filter)
        self.reviews = {
            (
                OfferKey(
                    review.product_id, review.store_id, review.location_id, review.condition, None
                ),
                review.store_sku,
            ): review
            for review in self.stored_reviews
        }
        self.held_results: list[tuple[ReviewRecord, WriteResult]] = []

    def hold_price(
        self, observation: Observation, price_cents: int, median_cents: float, origin: OfferOrigin
    ) -> None:
        row, key, result = observation.row, observation.key, observation.result
        previous = self.reviews.get((key, row.store_sku))
        if (
            previous
            and previous.state is ReviewState.REJECTED
            and previous.price_cents == price_cents
        ):
            result.status = WriteStatus.REJECTED
            result.cause = f"a curator rejected the price {price_cents / 100:.2f}"
            return
        self.reviews[key, row.store_sku] = ReviewRecord(
            # Another price gets another id, so a curator accepts only the price on screen.
            id=previous.id if previous and previous.price_cents == price_cents else uuid4(),
            product_id=key.product_id,
            store_id=key.store_id,
            location_id=key.location_id,
            store_sku=row.store_sku,
            condition=key.condition,
            price_cents=price_cents,
            shipping_cents=row.shipping_cents,
            in_stock=row.in_stock,
            url=row.url,
            origin=origin,
            seen_at=observation.seen_at,
            median_price_cents=round(median_cents),
            state=ReviewState.PENDING_REVIEW,
        )
        self.held_results.append((self.reviews[key, row.store_sku], result))
        result.status = WriteStatus.PENDING_REVIEW
        result.cause = describe_implausible_price(price_cents, median_cents)

    def discard_superseded_review(self, observation: Observation) -> None:
        review_key = (observation.key, observation.row.store_sku)
        if review_key in self.reviews and self.reviews[review_key].seen_at <= observation.seen_at:
            del self.reviews[review_key]

    def save_changes(self) -> None:
        kept_ids = {review.id for review in self.reviews.values()}
        for review, result in self.held_results:
            if review.id not in kept_ids:  # A later row of the batch superseded it.
                result.status = WriteStatus.REJECTED
        discarded = [review for review in self.stored_reviews if review.id not in kept_ids]
        delete_records(self.session, PriceReview, discarded)
        save_records(self.session, PriceReview, self.reviews.values())


def describe_implausible_price(price_cents: int, median_cents: float) -> str:
    return (
        f"the price {price_cents / 100:.2f} is under a tenth of "
        f"the recent median {median_cents / 100:.2f}"
    )
