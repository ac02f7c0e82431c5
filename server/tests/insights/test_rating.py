from fractions import Fraction
from random import Random
from statistics import median_low

import pytest

from lowtag.catalog.inputs import OfferInput
from lowtag.catalog.models import Condition
from lowtag.catalog.writing import write_offers
from lowtag.insights.rating import rate_price
from tests.catalog.factories import NOW, create_store
from tests.insights.support import DAY


def rate(total_cents, totals_by_days_ago, condition=Condition.NEW):
    steps = [
        (int((NOW - days_ago * DAY).timestamp()), cents)
        for days_ago, cents in sorted(totals_by_days_ago.items(), reverse=True)
    ]
    return rate_price(total_cents, condition, steps, NOW)


def rate_by_brute_force(total_cents, daily_totals):
    """`daily_totals` has one value for each of the last 90 days, and then the current one."""
    past_totals = [cents for cents in daily_totals[:-1] if cents is not None]
    if total_cents is None or len(past_totals) < 14:
        return None
    low_cents = min(cents for cents in [*daily_totals, total_cents] if cents is not None)
    ratio = Fraction(total_cents, median_low(past_totals))
    level = "usual"
    if ratio >= Fraction("1.05"):
        level = "high"
    if ratio <= Fraction("0.95"):
        level = "lowest" if total_cents == low_cents else "good"
    return {
        "level": level,
        "total_cents": total_cents,
        "median_total_cents": median_low(past_totals),
        "low_total_cents": low_cents,
        "history_day_count": len(past_totals),
        "tentative": len({*daily_totals} - {None}) <= 2
        and past_totals.count(median_low(past_totals)) <= 30,
    }


@pytest.mark.parametrize(
    ("total_cents", "expected_level"),
    [
        (900, "lowest"),
        (901, "good"),
        (950, "good"),
        (951, "usual"),
        (1049, "usual"),
        (1050, "high"),
    ],
)
def test_level_follows_the_distance_from_the_usual_total(total_cents, expected_level):
    assert rate(total_cents, {60: 900, 50: 1000}).level == expected_level


def test_lowest_total_less_than_five_percent_below_usual_is_usual():
    assert rate(990, {60: 1000}).level == "usual"


@pytest.mark.parametrize(("day_count", "is_rated"), [(13.99, False), (14, True)])
def test_rating_needs_fourteen_days_of_history(day_count, is_rated):
    assert (rate(900, {day_count: 1000}) is not None) == is_rated


def test_time_out_of_stock_is_not_history():
    assert rate(900, {80: 1000, 70: None, 1: 900}) is None


def test_rating_from_one_earlier_observation_is_tentative():
    assert rate(900, {50: 1000, 20: None, 0: 900}).tentative


def test_rating_from_a_total_that_held_over_thirty_days_is_not_tentative():
    assert not rate(900, {31: 1000, 0: 900}).tentative


def test_rating_from_two_earlier_totals_is_not_tentative():
    assert not rate(900, {20: 1100, 15: 1000, 0: 900}).tentative


def test_refurbished_total_is_not_rated():
    assert rate(500, {60: 1000}, Condition.REFURBISHED) is None


@pytest.mark.parametrize("seed", range(300))
def test_rule_agrees_with_a_calculation_by_day(seed):
    random = Random(seed)
    totals = [None, 800, 940, 950, 1000, 1050, 1200]
    change_days = random.sample(range(-5, 130), random.randint(1, 12))
    changes = {days_ago: random.choice(totals) for days_ago in change_days}
    daily_totals = [
        changes.get(min((day for day in changes if day >= days_ago), default=None))
        for days_ago in range(90, -1, -1)
    ]
    total_cents = random.choice(totals)

    rating = rate(total_cents, changes)

    assert (rating and rating.model_dump()) == rate_by_brute_force(total_cents, daily_totals)


def find_lowest_new_total(rows, time):
    """A row holds until the offer's next one, and for less than 30 days before the import."""
    rows_by_time = sorted((row for row in rows if row.seen_at <= time), key=lambda row: row.seen_at)
    latest_rows = {(row.store_id, row.condition): row for row in rows_by_time}.values()
    totals = [
        row.price_cents + row.shipping_cents
        for row in latest_rows
        if row.in_stock and row.condition is Condition.NEW
        if time >= NOW or time - row.seen_at < 30 * DAY
    ]
    return min(totals, default=None)


@pytest.mark.parametrize("seed", range(25))
def test_stored_rating_agrees_with_the_imported_rows_as_days_pass(
    session, client, clock, product, seed
):
    random = Random(seed)
    stores = [create_store(session) for _ in range(2)]
    rows = [
        OfferInput(
            store_id=random.choice(stores).id,
            product_id=product.id,
            price_cents=random.choice([8000, 9500, 10_000, 11_000]),
            shipping_cents=random.choice([0, 500]),
            in_stock=random.random() < 0.85,
            condition=random.choice([Condition.NEW] * 3 + [Condition.USED]),
            seen_at=NOW - days_ago * DAY,
        )
        for days_ago in random.sample(range(150), random.randint(3, 20))
    ]
    for batch in (rows[::2], rows[1::2]):
        write_offers(session, batch, NOW)
    clock.advance(days=random.choice([0, 0, 7, 25]))
    daily_totals = [find_lowest_new_total(rows, clock.now - n * DAY) for n in range(90, -1, -1)]

    rating = client.get(f"/products/{product.id}").json()["price_rating"]

    assert rating == rate_by_brute_force(daily_totals[-1], daily_totals)
