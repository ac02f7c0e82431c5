"""A product's price history: the step series of its lowest in-stock total."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from itertools import groupby, starmap
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import case, func, null, or_, select, union_all
from sqlalchemy.orm import Session

from lowtag.catalog.models import Offer, PricePoint, Product
from lowtag.catalog.service import build_product_not_found_error

MAX_STEP_COUNT = 600
STEPS_PER_BUCKET = 3


class OfferStep(NamedTuple):
    at: datetime
    offer_id: UUID
    total_cents: int | None


class Step(NamedTuple):
    at: datetime
    total_cents: int | None


def get_history(session: Session, product_id: UUID, days: int | None, now: datetime) -> list[Step]:
    """Return at most MAX_STEP_COUNT steps that cover the last `days`, or all time for None."""
    if session.scalar(select(Product.id).where(Product.id == product_id)) is None:
        raise build_product_not_found_error(product_id)
    steps = build_lowest_steps(load_offer_steps(session, product_id, now))
    if days is not None:
        steps = clip_steps(steps, now - timedelta(days=days))
    return downsample_steps(steps, now)


def load_offer_steps(session: Session, product_id: UUID, now: datetime) -> list[OfferStep]:
    total_cents = PricePoint.price_cents + func.coalesce(PricePoint.shipping_cents, 0)
    points = (
        select(PricePoint.at, PricePoint.offer_id, case((PricePoint.in_stock, total_cents)))
        .join(Offer)
        .where(PricePoint.product_id == product_id, Offer.product_id == product_id)
        .where(or_(Offer.ends_at.is_(None), PricePoint.at < Offer.ends_at))
    )
    # A deal's end is read from its offer, so the series is right before the worker's sweep.
    deal_ends = select(Offer.ends_at, Offer.id, null()).where(
        Offer.product_id == product_id, Offer.ends_at <= now
    )
    return list(starmap(OfferStep, session.execute(union_all(points, deal_ends).order_by("at"))))


def build_lowest_steps(offer_steps: Iterable[OfferStep]) -> list[Step]:
    """Merge the offers' steps, sorted by time, into the steps of their minimum."""
    total_by_offer: dict[UUID, int] = {}
    steps: list[Step] = []
    for at, simultaneous_steps in groupby(offer_steps, attrgetter("at")):
        for _, offer_id, total_cents in simultaneous_steps:
            if total_cents is None:
                total_by_offer.pop(offer_id, None)
            else:
                total_by_offer[offer_id] = total_cents
        lowest_total = min(total_by_offer.values(), default=None)
        if lowest_total != (steps[-1].total_cents if steps else None):
            steps.append(Step(at, lowest_total))
    return steps


def clip_steps(steps: list[Step], start: datetime) -> list[Step]:
    """Drop the steps before `start`, and begin with the total that held at `start`."""
    earlier_steps = [step for step in steps if step.at <= start]
    later_steps = steps[len(earlier_steps) :]
    if earlier_steps and earlier_steps[-1].total_cents is not None:
        return [Step(start, earlier_steps[-1].total_cents), *later_steps]
    return later_steps


def downsample_steps(steps: list[Step], now: datetime) -> list[Step]:
    """Reduce a long series to the lowest, highest and last step of equal time buckets."""
    if len(steps) <= MAX_STEP_COUNT:
        return steps
    first_step = steps[0]
    bucket_count = MAX_STEP_COUNT // STEPS_PER_BUCKET - 1
    bucket_duration = (max(now, steps[-1].at) - first_step.at) / (bucket_count - 1)
    kept_steps = {first_step}
    for _, group in groupby(steps, lambda step: (step.at - first_step.at) // bucket_duration):
        bucket = list(group)
        priced_steps = sorted(
            (step for step in bucket if step.total_cents is not None), key=attrgetter("total_cents")
        )
        kept_steps.update(priced_steps[:1], priced_steps[-1:], bucket[-1:])
    return sorted(kept_steps)
