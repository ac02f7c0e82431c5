"""Computes `Product.recent_steps`: the part of the price history that the rating reads."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime, timedelta
from itertools import groupby, pairwise
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from lowtag.catalog.bulk import is_any_of
from lowtag.catalog.history import (
    IS_NEW,
    STEPS_PER_BUCKET,
    Step,
    build_lowest_steps,
    clip_steps,
    decode_steps,
    encode_steps,
    load_offer_steps,
)
from lowtag.catalog.models import Offer, Product
from lowtag.catalog.queries import OFFER_TOTAL
from lowtag.insights.rating import PERIOD_DAY_COUNT, RecentStep

MAX_RECENT_STEP_COUNT = 100
RECENT_BUCKET_DURATION = timedelta(days=3)
RECENT_PERIOD = timedelta(days=PERIOD_DAY_COUNT)


def extend_recent_steps(
    session: Session, product_ids: Collection[UUID], now: datetime
) -> dict[UUID, list[RecentStep]]:
    """Append the current total to the stored steps of products that changed only at `now`.

    This reads no history. It leaves out the products that need `load_recent_steps`: those with a
    deal, whose end is a step of its own, with a step after `now`, or with too many steps.
    """
    if not product_ids:
        return {}
    statement = (
        select(Product.id, Product.recent_steps)
        .add_columns(func.min(OFFER_TOTAL).filter(Offer.in_stock, IS_NEW))
        .join(Offer, Offer.product_id == Product.id)
        .where(is_any_of(Product.id, product_ids))
        .group_by(Product.id)
        .having(func.count(Offer.deal_id) == 0)
    )
    recent_steps = {}
    for product_id, stored_steps, total_cents in session.connection().execute(statement).all():
        steps = decode_steps(stored_steps or ())
        if len(steps) >= MAX_RECENT_STEP_COUNT or (steps and steps[-1].at > now):
            continue
        if steps and steps[-1].at == now.replace(microsecond=0):
            steps.pop()
        if total_cents != (steps[-1].total_cents if steps else None):
            steps.append(Step(now, total_cents))
        recent_steps[product_id] = encode_steps(clip_steps(steps, now - RECENT_PERIOD))
    return recent_steps


def load_recent_steps(
    session: Session, product_ids: Collection[UUID], now: datetime
) -> dict[UUID, list[RecentStep]]:
    """Compute the steps from the stored history."""
    if not product_ids:
        return {}
    start = now - RECENT_PERIOD
    offer_steps = load_offer_steps(session, product_ids, IS_NEW, start=start)
    recent_steps = {}
    for product_id in product_ids:
        steps = clip_steps(build_lowest_steps(offer_steps[product_id]), start)
        recent_steps[product_id] = encode_steps(condense_steps(steps, now))
    return recent_steps


def condense_steps(steps: list[Step], now: datetime) -> list[Step]:
    """Shorten a series that each feed and search result reads, and keep its rating.

    `downsample_steps` keeps a chart's shape instead, and distorts how long each total held.
    """
    if len(steps) <= MAX_RECENT_STEP_COUNT:
        return steps
    past_steps = [step for step in steps if step.at <= now]
    condensed_steps = []
    for _, bucket in groupby(past_steps, lambda step: (now - step.at) // RECENT_BUCKET_DURATION):
        condensed_steps += condense_bucket(list(bucket))
    return condensed_steps + steps[len(past_steps) :]


def condense_bucket(steps: list[Step]) -> list[Step]:
    """Return the total that held longest, the lowest total with no duration, and the last step."""
    if len(steps) <= STEPS_PER_BUCKET:
        return steps
    durations: defaultdict[int, timedelta] = defaultdict(timedelta)
    for step, next_step in pairwise(steps):
        if step.total_cents is not None:
            durations[step.total_cents] += next_step.at - step.at
    longest_total = max(durations, key=durations.__getitem__)
    return [Step(steps[0].at, longest_total), Step(steps[-1].at, min(durations)), steps[-1]]
