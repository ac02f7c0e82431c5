from datetime import timedelta

import pytest
from sqlalchemy import func, select

from lowtag.catalog.inputs import OfferInput
from lowtag.catalog.models import Condition, Offer, PriceChange, PricePoint, Product
from lowtag.catalog.writing import write_offers
from tests.catalog.assertions import count_rows, list_point_prices
from tests.catalog.factories import NOW, create_location, create_offer, write_offer

DAY = timedelta(days=1)


def test_each_row_reports_its_status(session, store):
    def build_rows(prices):
        return [
            OfferInput(store_id=store.id, store_sku=str(index), title="Slate", price_cents=cents)
            for index, cents in enumerate(prices)
        ]

    write_offers(session, build_rows([900, 900]), NOW - DAY)

    results = write_offers(session, build_rows([900, 800, -1, 900]), NOW)

    assert [result.status for result in results] == ["unchanged", "updated", "rejected", "created"]


@pytest.mark.parametrize(
    ("fields", "cause"),
    [
        ({"price_cents": 2**31}, "price_cents must be between"),
        ({"shipping_cents": -1}, "shipping_cents must be between"),
        ({"store_sku": "x" * 5000}, "store_sku has 5000 characters"),
        ({"brand": "a\x00b"}, "brand contains a NUL"),
    ],
)
def test_unstorable_row_is_rejected_with_its_cause(session, store, fields, cause):
    assert cause in write_offer(session, store, title="Slate", **fields).cause


def test_empty_batch_has_no_results(session):
    assert write_offers(session, [], NOW) == []


@pytest.mark.parametrize("price_cents", [None, 0])
def test_row_without_a_price_creates_only_the_product(session, store, price_cents):
    write_offer(session, store, title="Slate", price_cents=price_cents)

    assert [count_rows(session, model) for model in (Product, Offer, PricePoint)] == [1, 0, 0]


def test_sold_out_row_without_a_price_takes_its_offer_out_of_stock(session, store, product):
    create_offer(session, product, store, 900, now=NOW - DAY)

    offer = create_offer(session, product, store, None, in_stock=False)

    assert (offer.price_cents, offer.in_stock) == (900, False)


def test_lowest_total_includes_shipping(session, product):
    create_offer(session, product, price_cents=9000, shipping_cents=1500)
    offer = create_offer(session, product, price_cents=9900, shipping_cents=0)

    assert (product.lowest_total_cents, product.lowest_store_id) == (9900, offer.store_id)


def test_lowest_total_carries_its_condition_and_local_flag(session, store, product):
    location = create_location(session, store)
    create_offer(session, product, price_cents=9000)

    create_offer(session, product, store, 8000, condition=Condition.USED, location_id=location.id)

    assert (product.lowest_condition, product.lowest_local) == ("used", True)


def test_product_has_no_lowest_total_once_nothing_is_in_stock(session, store, product):
    create_offer(session, product, store, now=NOW - DAY)

    create_offer(session, product, store, in_stock=False)

    assert (product.lowest_total_cents, product.offer_count) == (None, 0)


def test_unchanged_row_only_refreshes_seen_at(session, store, product):
    create_offer(session, product, store, 900, now=NOW - DAY)

    offer = create_offer(session, product, store, 900)

    assert offer.seen_at == NOW
    assert (count_rows(session, PricePoint), count_rows(session, PriceChange)) == (1, 1)


@pytest.mark.parametrize("fields", [{"price_cents": 1}, {"shipping_cents": 0}, {"in_stock": False}])
def test_change_adds_a_price_point(session, store, product, fields):
    create_offer(session, product, store, 2, now=NOW - DAY)

    create_offer(session, product, store, **{"price_cents": 2} | fields)

    assert count_rows(session, PricePoint) == 2


def test_price_change_records_the_previous_price(session, store, product):
    create_offer(session, product, store, 900, now=NOW - DAY)

    create_offer(session, product, store, 800)

    statement = select(PriceChange.previous_price_cents).order_by(PriceChange.id)
    assert session.scalars(statement).all() == [None, 900]


def test_older_row_writes_history_only(session, store, product):
    create_offer(session, product, store, 900)

    offer = create_offer(session, product, store, 500, seen_at=NOW - DAY)

    assert list_point_prices(session) == [500, 900]
    assert (offer.price_cents, offer.seen_at, product.lowest_total_cents) == (900, NOW, 900)
    assert count_rows(session, PriceChange) == 1


def test_older_row_is_unchanged_the_second_time(session, store, product):
    create_offer(session, product, store, 900)
    fields = {"product_id": product.id, "price_cents": 500, "seen_at": NOW - DAY}

    statuses = [write_offer(session, store, **fields).status for _ in range(2)]

    assert statuses == ["updated", "unchanged"]


def test_history_returns_to_the_current_price_after_a_backfill(session, store, product):
    create_offer(session, product, store, 900, now=NOW - 2 * DAY)
    create_offer(session, product, store, 900)

    create_offer(session, product, store, 500, seen_at=NOW - DAY)

    assert list_point_prices(session) == [900, 500, 900]


def test_future_seen_at_is_clamped(session, product):
    assert create_offer(session, product, seen_at=NOW + DAY).seen_at == NOW


def test_statement_count_does_not_grow_with_the_batch(session, store, record_queries):
    def count_statements(skus):
        rows = [
            OfferInput(store_id=store.id, store_sku=str(sku), title="Slate", price_cents=900)
            for sku in skus
        ]
        with record_queries() as statements:
            write_offers(session, rows, NOW)
        return len(statements)

    assert count_statements(range(200)) <= count_statements(range(200, 202))


def test_write_restores_the_planner_settings(session, store):
    write_offer(session, store, title="Kettle", price_cents=900)

    assert session.scalar(select(func.current_setting("enable_seqscan"))) == "on"
