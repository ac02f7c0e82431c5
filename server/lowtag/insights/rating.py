"""The price rating: a pure function of a total, a product's recent steps and the time."""

import enum
from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

from pydantic import Field

from lowtag.catalog.models import Condition
from lowtag.core.schemas import ResponseSchema

DAY_SECONDS = 86_400
PERIOD_DAY_COUNT = 90
MIN_HISTORY_DAY_COUNT = 14
THRESHOLD_PERCENT = 5
MAX_OBSERVATION_DAY_COUNT = 30
"""The longest time for which one observation of a price counts."""

RecentStep = tuple[int, int | None]
"""A Unix time, and the total from then on: None while there is none."""


class RatingLevel(enum.StrEnum):
    LOWEST = "lowest"
    GOOD = "good"
    USUAL = "usual"
    HIGH = "high"


class PriceRating(ResponseSchema):
    level: RatingLevel
    total_cents: int = Field(description="The total that is rated.")
    median_total_cents: int = Field(description="The usual total.")
    low_total_cents: int = Field(description="The lowest total of the period.")
    history_day_count: int = Field(description="Of the last 90 days, those with a total.")
    tentative: bool = Field(description="The usual total may rest on a single observation.")


class Baseline(NamedTuple):
    median_cents: int
    low_cents: int
    day_count: int
    is_tentative: bool


def rate_price(
    total_cents: int | None,
    condition: Condition | None,
    steps: Sequence[RecentStep] | None,
    now: datetime,
) -> PriceRating | None:
    """Return None unless the item is new, since `steps` only describes new items."""
    if total_cents is None or condition is not Condition.NEW or not steps:
        return None
    baseline = calculate_baseline(steps, now)
    if baseline is None:
        return None
    return PriceRating(
        level=choose_level(total_cents, baseline),
        total_cents=total_cents,
        median_total_cents=baseline.median_cents,
        low_total_cents=min(baseline.low_cents, total_cents),
        history_day_count=baseline.day_count,
        tentative=baseline.is_tentative,
    )


def calculate_baseline(steps: Sequence[RecentStep], now: datetime) -> Baseline | None:
    """Summarize the period that ends at `now`, or return None if it has too little history."""
    step_end = int(now.timestamp())
    period_start = step_end - PERIOD_DAY_COUNT * DAY_SECONDS
    seconds_by_total: dict[int, int] = {}
    for step_start, total_cents in reversed(steps):
        if step_start > step_end:
            continue
        is_oldest = step_start <= period_start
        if total_cents is not None:
            seconds = step_end - (period_start if is_oldest else step_start)
            seconds_by_total[total_cents] = seconds_by_total.get(total_cents, 0) + seconds
        if is_oldest:
            break
        step_end = step_start

    history_seconds = sum(seconds_by_total.values())
    if history_seconds < MIN_HISTORY_DAY_COUNT * DAY_SECONDS:
        return None
    totals = sorted(seconds_by_total)
    covered_seconds = 0
    # An even split gives the lower total, which never overstates a saving.
    for median_cents in totals:
        covered_seconds += seconds_by_total[median_cents]
        if 2 * covered_seconds >= history_seconds:
            break
    is_tentative = (
        len(totals) <= 2
        and seconds_by_total[median_cents] // DAY_SECONDS <= MAX_OBSERVATION_DAY_COUNT
    )
    return Baseline(median_cents, totals[0], history_seconds // DAY_SECONDS, is_tentative)


def choose_level(total_cents: int, baseline: Baseline) -> RatingLevel:
    if 100 * total_cents <= (100 - THRESHOLD_PERCENT) * baseline.median_cents:
        return RatingLevel.LOWEST if total_cents <= baseline.low_cents else RatingLevel.GOOD
    if 100 * total_cents >= (100 + THRESHOLD_PERCENT) * baseline.median_cents:
        return RatingLevel.HIGH
    return RatingLevel.USUAL
