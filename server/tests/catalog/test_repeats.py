from datetime import timedelta

import pytest
from sqlalchemy import select

from lowtag.catalog.availability import finish_snapshot
from lowtag.catalog.inputs import OfferInput
from lowtag.catalog.models import Offer
from lowtag.catalog.writing import write_offers
from tests.catalog.factories import NOW


@pytest.fixture
def import_prices(session, store, clock):
    """Import one row for each price, all for one offer, an hour after the previous import."""

    def write_rows(*prices):
        clock.advance(hours=1)
        rows = [
            OfferInput(store_id=store.id, store_sku="A", title="Kettle", price_cents=price_cents)
            for price_cents in prices
        ]
        return write_offers(session, rows, clock())

    return write_rows


def test_repeated_row_returns_its_product_and_offer(import_prices):
    (first,) = import_prices(900)

    (second,) = import_prices(900)

    assert (second.product_id, second.offer_id) == (first.product_id, first.offer_id)


def test_repeated_row_counts_as_listed(session, store, import_prices, clock):
    import_prices(900)
    import_prices(900)

    assert finish_snapshot(session, store.id, clock(), clock()).missing_count == 0


def test_repeated_row_overrides_an_earlier_row_of_its_batch(session, import_prices):
    import_prices(800, 900)

    import_prices(800, 900)

    assert session.scalar(select(Offer.price_cents)) == 900


def test_repeated_row_does_not_move_seen_at_back(session, import_prices, clock):
    import_prices(900)
    clock.advance(hours=-3)

    import_prices(900)

    assert session.scalar(select(Offer.seen_at)) == NOW + timedelta(hours=1)
