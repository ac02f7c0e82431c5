from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from itertools import groupby
from random import Random

import pytest

from lowtag.catalog.inputs import OfferInput
from lowtag.catalog.models import Condition, Offer, PricePoint, Product
from lowtag.catalog.writing import write_offers
from tests.catalog.assertions import (
    assert_lowest_totals_match_offers,
    count_rows,
    list_point_prices,
)
from tests.catalog.factories import NOW, create_store

PRODUCT_COUNT = 6


def build_random_row(random, store_ids):
    number = random.randrange(PRODUCT_COUNT)
    return OfferInput(
        store_id=random.choice(store_ids),
        title=f"Slate {number}",
        brand="Slate",
        part_number=f"SL-{number}",
        price_cents=random.choice([None, 1, 900, 1000, 1100, 1200]),
        shipping_cents=random.choice([None, 0, 150]),
        in_stock=random.random() < 0.6,
        condition=random.choice([Condition.NEW, Condition.USED]),
        seen_at=random.choice([None, NOW - timedelta(days=random.randrange(9))]),
    )


@pytest.mark.parametrize("seed", range(5))
def test_stored_lowest_total_equals_a_recomputation(session, store, other_store, seed):
    random = Random(seed)

    for hour in range(10):
        rows = [build_random_row(random, [store.id, other_store.id]) for _ in range(12)]
        write_offers(session, rows, NOW + timedelta(hours=hour))

        assert_lowest_totals_match_offers(session)


@pytest.mark.parametrize("seed", range(5))
def test_history_is_independent_of_row_order_batching_and_repeats(session, store, product, seed):
    random = Random(seed)
    prices = [random.choice([900, 900, 1000]) for _ in range(20)]
    rows = [
        OfferInput(
            store_id=store.id,
            product_id=product.id,
            price_cents=price_cents,
            seen_at=NOW - timedelta(days=len(prices) - index),
        )
        for index, price_cents in enumerate(prices)
    ]

    for _ in range(2):
        random.shuffle(rows)
        for start in range(0, len(rows), 4):
            write_offers(session, rows[start : start + 4], NOW)

        assert list_point_prices(session) == [price for price, _ in groupby(prices)]


def test_second_write_of_a_batch_adds_nothing(session, store, other_store):
    random = Random(0)
    rows = [build_random_row(random, [store.id, other_store.id]) for _ in range(100)]
    write_offers(session, rows, NOW + timedelta(hours=1))
    row_counts = [count_rows(session, model) for model in (Product, Offer, PricePoint)]

    write_offers(session, rows, NOW + timedelta(hours=2))

    assert [count_rows(session, model) for model in (Product, Offer, PricePoint)] == row_counts


def test_concurrent_writers_leave_a_consistent_catalog(committing_session_factory):
    with committing_session_factory.begin() as session:
        store_ids = [create_store(session).id for _ in range(2)]

    def write_batches(seed):
        random = Random(seed)
        for _ in range(3):
            with committing_session_factory.begin() as session:
                for _ in range(2):
                    rows = [build_random_row(random, store_ids) for _ in range(10)]
                    write_offers(session, rows, NOW)

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(write_batches, range(4)))

    with committing_session_factory() as session:
        assert count_rows(session, Product) == PRODUCT_COUNT
        assert_lowest_totals_match_offers(session)
