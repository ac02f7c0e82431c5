"""Compares a deal's claims with what the stores charge and have charged."""

from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from itertools import pairwise, zip_longest
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from lowtag.catalog.history import OfferStep, build_lowest_steps, encode_steps, load_offer_steps
from lowtag.catalog.models import Condition, Offer, PricePoint, Product
from lowtag.catalog.schemas import OfferResponse
from lowtag.catalog.service import get_product
from lowtag.deals.feed import get_deal
from lowtag.deals.models import DealState
from lowtag.insights.rating import (
    PERIOD_DAY_COUNT,
    THRESHOLD_PERCENT,
    calculate_baseline,
    rate_price,
)
from lowtag.insights.schemas import (
    CheaperOffer,
    DealCheck,
    DealCheckRequest,
    InflatedListPrice,
    PriceIncrease,
)

INCREASE_PERIOD = timedelta(days=14)
IS_REGULAR_OFFER = Offer.deal_id.is_(None)


class PricePeriod(NamedTuple):
    """The time for which an offer was in stock at one price."""

    offer_id: UUID
    start: datetime
    end: datetime
    price_cents: int


def check_published_deal(session: Session, deal_id: UUID, now: datetime) -> DealCheck:
    deal = get_deal(session, deal_id, now)
    if deal.product_id is None or deal.state is not DealState.LIVE:
        return DealCheck()
    request = DealCheckRequest.model_validate(deal, from_attributes=True)
    return check_deal(session, request, deal.published_at, now)


def check_draft_deal(session: Session, deal: DealCheckRequest, now: datetime) -> DealCheck:
    return check_deal(session, deal, max(deal.starts_at or now, now), now)


def check_deal(
    session: Session, deal: DealCheckRequest, sale_start: datetime, now: datetime
) -> DealCheck:
    offers = get_product(session, deal.product_id, now).offers
    total_cents = deal.deal_price_cents + find_shipping_cents(deal, offers)
    recent_steps = session.scalar(select(Product.recent_steps).where(Product.id == deal.product_id))
    return DealCheck(
        price_rating=rate_price(total_cents, deal.condition, recent_steps, now),
        inflated_list_price=find_inflated_list_price(session, deal, now),
        price_increase=find_price_increase(session, deal, sale_start, now),
        cheaper_offer=find_cheaper_offer(deal, total_cents, offers),
    )


def find_shipping_cents(deal: DealCheckRequest, offers: Sequence[OfferResponse]) -> int:
    """A deal ships at the cost of its store's online offer, preferably one in its condition."""
    online_offers = [
        offer for offer in offers if offer.store_id == deal.store_id and not offer.local
    ]
    if deal.local or not online_offers:
        return 0
    offer = min(online_offers, key=lambda offer: offer.condition != deal.condition)
    return offer.shipping_cents or 0


def find_cheaper_offer(
    deal: DealCheckRequest, total_cents: int, offers: Sequence[OfferResponse]
) -> CheaperOffer | None:
    for offer in offers:
        is_comparable = offer.in_stock and offer.condition in (deal.condition, Condition.NEW)
        if is_comparable and offer.store_id != deal.store_id and offer.total_cents < total_cents:
            return CheaperOffer(offer=offer, saving_cents=total_cents - offer.total_cents)
    return None


def find_inflated_list_price(
    session: Session, deal: DealCheckRequest, now: datetime
) -> InflatedListPrice | None:
    if deal.list_price_cents is None or deal.list_price_cents <= deal.deal_price_cents:
        return None
    period_start = now - timedelta(days=PERIOD_DAY_COUNT)
    steps = load_offer_steps(
        session,
        [deal.product_id],
        IS_REGULAR_OFFER & (Offer.condition == Condition.NEW),
        amount=PricePoint.price_cents,
        start=period_start,
    )[deal.product_id]
    if calculate_baseline(encode_steps(build_lowest_steps(steps)), now) is None:
        return None
    highest_cents = max(
        period.price_cents for period in list_periods(steps, now) if period.end > period_start
    )
    if 100 * highest_cents >= (100 - THRESHOLD_PERCENT) * deal.list_price_cents:
        return None
    return InflatedListPrice(
        list_price_cents=deal.list_price_cents, highest_price_cents=highest_cents
    )


def find_price_increase(
    session: Session, deal: DealCheckRequest, sale_start: datetime, now: datetime
) -> PriceIncrease | None:
    """Return the largest increase of the store's own price in the 14 days before `sale_start`."""
    period_start = sale_start - INCREASE_PERIOD
    steps = load_offer_steps(
        session,
        [deal.product_id],
        IS_REGULAR_OFFER & (Offer.store_id == deal.store_id) & (Offer.condition == deal.condition),
        amount=PricePoint.price_cents,
        # An increase at `period_start` counts, so the price before it is needed too.
        start=period_start - timedelta.resolution,
    )[deal.product_id]
    increases = [
        PriceIncrease(
            previous_price_cents=earlier.price_cents,
            price_cents=later.price_cents,
            raised_at=later.start,
        )
        for earlier, later in pairwise(list_periods(steps, now))
        if earlier.offer_id == later.offer_id
        and earlier.price_cents < later.price_cents
        and period_start <= earlier.end
        and later.start <= sale_start
    ]
    return max(
        increases,
        key=lambda increase: increase.price_cents - increase.previous_price_cents,
        default=None,
    )


def list_periods(steps: Sequence[OfferStep], now: datetime) -> Iterator[PricePeriod]:
    """Yield the periods by offer, then by time."""
    ordered_steps = sorted(steps, key=lambda step: (step.offer_id, step.at))
    for step, next_step in zip_longest(ordered_steps, ordered_steps[1:]):
        end = next_step.at if next_step and next_step.offer_id == step.offer_id else now
        if step.total_cents is not None:
            yield PricePeriod(step.offer_id, step.at, end, step.total_cents)
