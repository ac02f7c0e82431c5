"""Simulates a price for any product, store and date.

Every random choice is seeded by its subject and its calendar period, never by the load time, so a
later load continues the history that an earlier one wrote.
"""

import math
import random
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from functools import cache

SEED = "lowtag-demo"
MARKET_PERIOD_DAYS = 45
STORE_PERIOD_DAYS = 70
SAMPLE_INTERVAL_DAYS = 4
CONFIRMATION_INTERVAL_DAYS = 28
MINIMUM_PRICE_RATIO = 0.68

# The first and last (month, day) of each sale, and its largest discount.
SEASONAL_SALES = (
    ((2, 13), (2, 19), 0.14),
    ((5, 22), (5, 29), 0.16),
    ((7, 8), (7, 13), 0.22),
    ((8, 26), (9, 4), 0.15),
    ((11, 21), (12, 2), 0.28),
    ((12, 26), (12, 31), 0.16),
)


@dataclass(frozen=True)
class DailyPrice:
    day: date
    price_cents: int
    in_stock: bool


@dataclass(frozen=True)
class Period:
    """A price ratio that holds for some weeks. `stock_gap` holds day indexes within the period."""

    price_ratio: float
    stock_gap: range


def create_random(*keys: object) -> random.Random:
    return random.Random(":".join(map(str, (SEED, *keys))))


def round_to_retail_price(price_cents: float) -> int:
    """Round to an amount that ends in .99, in steps that grow with the price."""
    step_cents = 1000 if price_cents >= 50_000 else 500 if price_cents >= 15_000 else 100
    return round(price_cents / step_cents) * step_cents - 1


@cache
def choose_period(key: str, index: int, price_ratios: tuple[float, ...]) -> Period:
    generator = create_random("period", key, index)
    gap_start = generator.randrange(30)
    gap_days = generator.randint(4, 12) if generator.random() < 0.1 else 0
    return Period(generator.choice(price_ratios), range(gap_start, gap_start + gap_days))


@cache
def choose_sale_ratio(product_key: str, year: int, sale_index: int) -> float:
    generator = create_random("sale", product_key, year, sale_index)
    largest_discount = SEASONAL_SALES[sale_index][2]
    return 1 - largest_discount * generator.choice((0, 0, 0.6, 0.8, 1))


@cache
def find_sale_index(day: date) -> int | None:
    for index, (first_day, last_day, _) in enumerate(SEASONAL_SALES):
        if first_day <= (day.month, day.day) <= last_day:
            return index
    return None


def simulate_price(product_key: str, store_key: str, list_cents: int, day: date) -> DailyPrice:
    """Combine the market's price, which all stores follow, with the store's own margin."""
    offer_key = f"{product_key}@{store_key}"
    # Offsetting each key's periods keeps products from changing on the same day.
    market_index, market_day = divmod(
        day.toordinal() + sum(product_key.encode()) * 7, MARKET_PERIOD_DAYS
    )
    store_index, store_day = divmod(
        day.toordinal() + sum(offer_key.encode()) * 11, STORE_PERIOD_DAYS
    )
    market = choose_period(product_key, market_index, (1, 0.97, 0.93, 0.9, 0.86))
    store = choose_period(offer_key, store_index, (1.02, 1, 0.985, 0.97, 0.95))

    price_ratio = market.price_ratio * store.price_ratio
    if (sale_index := find_sale_index(day)) is not None:
        price_ratio *= choose_sale_ratio(product_key, day.year, sale_index)
    price_cents = round_to_retail_price(list_cents * max(price_ratio, MINIMUM_PRICE_RATIO))
    in_stock = market_day not in market.stock_gap and store_day not in store.stock_gap
    return DailyPrice(day, min(price_cents, list_cents), in_stock)


def simulate_price_changes(
    product_key: str, store_key: str, list_cents: int, first_day: date, last_day: date
) -> Iterator[DailyPrice]:
    """Yield the first sampled price from `first_day` on, then each change up to `last_day`.

    An unchanged price is repeated before it would count as unconfirmed and leave a gap.
    """
    first_sample = math.ceil(first_day.toordinal() / SAMPLE_INTERVAL_DAYS) * SAMPLE_INTERVAL_DAYS
    previous_state = None
    for ordinal in range(first_sample, last_day.toordinal() + 1, SAMPLE_INTERVAL_DAYS):
        price = simulate_price(product_key, store_key, list_cents, date.fromordinal(ordinal))
        is_confirmation_due = ordinal % CONFIRMATION_INTERVAL_DAYS == 0
        if is_confirmation_due or (price.price_cents, price.in_stock) != previous_state:
            previous_state = (price.price_cents, price.in_stock)
            yield price
