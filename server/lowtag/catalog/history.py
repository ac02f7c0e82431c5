"""A product's price history: the step series of its lowest in-stock total."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator, Sequence
from datetime import UTC, datetime, timedelta
from itertools import groupby
from operator import attrgetter
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Row, SQLColumnExpression, case, func, select, true
from sqlalchemy.orm import Session, aliased

from lowtag.catalog.bulk import is_any_of
from lowtag.catalog.models import Condition, Offer, PricePoint, Product
from lowtag.catalog.service import build_product_not_found_error
from lowtag.insights.rating import RecentStep

MAX_STEP_COUNT = 600
STEPS_PER_BUCKET = 3
MAX_UNCONFIRMED_DURATION = timedelta(days=30)

POINT_TOTAL = PricePoint.price_cents + func.coalesce(PricePoint.shipping_cents, 0)
IS_NEW = Offer.condition == Condition.NEW


class OfferStep(NamedTuple):
    at: datetime
    offer_id: UUID
    total_cents: int | None


class Step(NamedTuple):
    at: datetime
    total_cents: int | None


def get_history(session: Session, product_id: UUID, days: int | None, now: datetime) -> list[Step]:
    """Return at most MAX_STEP_COUNT steps that cover the last `days`, or all time for None.

    Other conditions count only if the product has no new offer: they would look like price drops.
    """
    if session.scalar(select(Product.id).where(Product.id == product_id)) is None:
        raise build_product_not_found_error(product_id)
    start = None if days is None else now - timedelta(days=days)
    offer_steps = (
        load_offer_steps(session, [product_id], IS_NEW, start=start)[product_id]
        or load_offer_steps(session, [product_id], ~IS_NEW, start=start)[product_id]
    )
    steps = [step for step in build_lowest_steps(offer_steps) if step.at <= now]
    if start is not None:
        steps = clip_steps(steps, start)
    return downsample_steps(steps, now)


def encode_steps(steps: Iterable[Step]) -> list[RecentStep]:
    return [(int(at.timestamp()), total_cents) for at, total_cents in steps]


def decode_steps(steps: Iterable[RecentStep]) -> list[Step]:
    return [Step(datetime.fromtimestamp(at, UTC), total_cents) for at, total_cents in steps]


def load_offer_steps(
    session: Session,
    product_ids: Collection[UUID],
    point_filter: ColumnElement[bool],
    amount: SQLColumnExpression[int] = POINT_TOTAL,
    start: datetime | None = None,
) -> defaultdict[UUID, list[OfferStep]]:
    """Return each product's steps of `amount`, sorted by time, with the future ends of deals.

    With `start`, the steps are complete only from then on.
    """
    if start is not None:
        point_filter &= PricePoint.at >= build_first_point_time(start)
    # OFFSET makes this a lookup for each offer. As a join, it can take quadratic time when the
    # statistics count no rows, as they do after a first import was rolled back.
    offer_points = (
        select(
            PricePoint.at,
            PricePoint.confirmation_times,
            case((PricePoint.in_stock, amount)).label("cents"),
        )
        .where(is_point_of_offer(PricePoint), point_filter)
        .correlate(Offer)
        .offset(0)
        .lateral()
    )
    points = session.connection().execute(
        select(
            Offer.product_id,
            Offer.id.label("offer_id"),
            Offer.created_at,
            Offer.ends_at,
            offer_points,
        )
        .join_from(Offer, offer_points, true())
        .where(is_any_of(Offer.product_id, product_ids))
        .order_by(Offer.product_id, Offer.id, offer_points.c.at)
    )
    steps: defaultdict[UUID, list[OfferStep]] = defaultdict(list)
    for (product_id, _), rows in groupby(points, attrgetter("product_id", "offer_id")):
        steps[product_id] += build_offer_steps(list(rows))
    for product_steps in steps.values():
        product_steps.sort(key=attrgetter("at"))
    return steps


def is_point_of_offer(point: type[PricePoint]) -> ColumnElement[bool]:
    """Names both leading columns of the primary key, so that the join uses it."""
    return (point.product_id == Offer.product_id) & (point.offer_id == Offer.id)


def build_first_point_time(start: datetime) -> ColumnElement[datetime]:
    """The time of the offer's point that held at `start`."""
    earlier = aliased(PricePoint)
    latest = select(func.max(earlier.at)).where(is_point_of_offer(earlier), earlier.at <= start)
    return func.coalesce(latest.correlate(Offer).scalar_subquery(), start)


def build_offer_steps(points: Sequence[Row[*tuple[Any, ...]]]) -> list[OfferStep]:
    """Turn one offer's points, sorted by time, into steps."""
    offer_id, created_at, ends_at = points[0].offer_id, points[0].created_at, points[0].ends_at
    observations = [
        OfferStep(at, offer_id, point.cents)
        for point in points
        for at in (point.at, *point.confirmation_times)
    ]
    steps = list(insert_gaps(observations, created_at))
    if ends_at is None:
        return steps
    # A deal's end is read from its offer, so the series is right before the worker's sweep.
    return [*(step for step in steps if step.at < ends_at), OfferStep(ends_at, offer_id, None)]


def insert_gaps(observations: Sequence[OfferStep], created_at: datetime) -> Iterator[OfferStep]:
    """End a backfilled price 30 days after its observation, unless another one follows by then.

    From `created_at` on, `withdraw_unconfirmed_offers` applies the same limit.
    """
    next_times = [*(step.at for step in observations[1:]), None]
    for step, next_time in zip(observations, next_times, strict=True):
        yield step
        gap_start = step.at + MAX_UNCONFIRMED_DURATION
        if gap_start < min(next_time or created_at, created_at):
            yield OfferStep(gap_start, step.offer_id, None)
            if next_time is None or next_time > created_at:
                yield step._replace(at=created_at)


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
