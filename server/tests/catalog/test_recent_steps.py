from datetime import timedelta
from random import Random

import pytest
from sqlalchemy import select

from lowtag.catalog.history import Step, encode_steps
from lowtag.catalog.models import Condition, Product
from lowtag.catalog.recent_steps import (
    MAX_RECENT_STEP_COUNT,
    condense_steps,
    load_recent_steps,
)
from lowtag.insights.rating import calculate_baseline
from tests.catalog.factories import NOW, write_offer


def build_hourly_steps(totals):
    return [
        Step(NOW - timedelta(hours=len(totals) - hour), total) for hour, total in enumerate(totals)
    ]


def test_hourly_changes_are_condensed():
    steps = build_hourly_steps([1000, 1100] * 12 * 90)

    assert len(condense_steps(steps, NOW)) <= MAX_RECENT_STEP_COUNT


def test_condensed_steps_keep_the_median_and_a_brief_low():
    totals = [1000, None, 1000, 1200, 1000, 900] * 4 * 90
    totals[500] = 300
    steps = build_hourly_steps(totals)

    baseline = calculate_baseline(encode_steps(condense_steps(steps, NOW)), NOW)

    assert (baseline.median_cents, baseline.low_cents) == (1000, 300)


def test_condensed_steps_keep_the_current_total_and_the_end_of_a_deal():
    steps = [*build_hourly_steps([1000, 1100] * 100), Step(NOW + timedelta(hours=1), 1500)]

    assert condense_steps(steps, NOW)[-2:] == steps[-2:]


@pytest.mark.parametrize("seed", range(3))
def test_extended_steps_equal_those_of_the_history(session, store, other_store, product, seed):
    random = Random(seed)
    now = NOW
    for _ in range(15):
        now += timedelta(days=random.choice([0, 1, 25]))
        write_offer(
            session,
            random.choice([store, other_store]),
            now,
            product_id=product.id,
            price_cents=random.choice([900, 1000, 1100]),
            in_stock=random.random() < 0.7,
            condition=random.choice([Condition.NEW, Condition.NEW, Condition.USED]),
        )
    write_offer(session, store, now, product_id=product.id, price_cents=800)

    stored_steps = session.scalar(select(Product.recent_steps))

    assert (
        list(map(tuple, stored_steps)) == load_recent_steps(session, [product.id], now)[product.id]
    )


def test_price_change_reads_no_history_of_a_product(session, store, product, record_queries):
    write_offer(session, store, product_id=product.id, price_cents=900)

    with record_queries() as statements:
        write_offer(session, store, NOW + timedelta(days=1), product_id=product.id, price_cents=950)

    assert not any("FROM price_points" in statement for statement in statements)
