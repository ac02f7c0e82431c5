from datetime import datetime, timedelta

from lowtag.catalog.history import MAX_STEP_COUNT, Step, downsample_steps
from tests.catalog.factories import NOW, create_offer

DAY = timedelta(days=1)


def get_steps(client, product, **query):
    """Return (days ago, total_cents) for each step."""
    items = client.get(f"/products/{product.id}/history", params=query).json()["items"]
    return [
        ((NOW - datetime.fromisoformat(item["at"])).days, item["total_cents"]) for item in items
    ]


def test_product_without_offers_has_no_history(client, product):
    assert get_steps(client, product) == []


def test_history_follows_the_lowest_total_across_stores(session, client, store, product):
    create_offer(session, product, store, 500, seen_at=NOW - 9 * DAY)
    create_offer(session, product, price_cents=490, shipping_cents=50, seen_at=NOW - 8 * DAY)
    create_offer(session, product, store, 600, seen_at=NOW - 7 * DAY)

    assert get_steps(client, product) == [(9, 500), (7, 540)]


def test_history_has_a_gap_while_nothing_is_in_stock(session, client, store, product):
    for days_ago, in_stock in ((9, True), (8, False), (7, True)):
        create_offer(session, product, store, 500, in_stock=in_stock, seen_at=NOW - days_ago * DAY)

    assert get_steps(client, product) == [(9, 500), (8, None), (7, 500)]


def test_range_begins_with_the_price_that_held_then(session, client, store, product):
    create_offer(session, product, store, 50_000, seen_at=NOW - 20 * DAY)
    create_offer(session, product, store, 40_000)

    assert get_steps(client, product, days=10) == [(10, 50_000), (0, 40_000)]


def test_five_years_are_bounded_and_keep_their_ends_and_extremes():
    step_count = 5 * 365 * 4
    steps = [Step(NOW - (step_count - n) * DAY / 4, 500 + n % 7) for n in range(step_count)]
    steps[1000] = steps[1000]._replace(total_cents=100)
    steps[2000] = steps[2000]._replace(total_cents=900)

    kept_steps = downsample_steps(steps, NOW)

    assert len(kept_steps) <= MAX_STEP_COUNT
    assert {steps[0], steps[1000], steps[2000], steps[-1]} <= set(kept_steps)
