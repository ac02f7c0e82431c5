from datetime import timedelta

import pytest
from sqlalchemy import select

from lowtag.catalog.availability import (
    SnapshotResult,
    finish_snapshot,
    mark_offers_listed,
    withdraw_unconfirmed_offers,
)
from lowtag.catalog.inputs import OfferInput
from lowtag.catalog.models import Offer, OfferOrigin
from lowtag.catalog.writing import write_offers
from tests.catalog.assertions import assert_lowest_totals_match_offers
from tests.catalog.factories import NOW, create_offer

DAY = timedelta(days=1)


@pytest.fixture
def import_skus(session, store):
    """Import one row for each character of a string. Yesterday's file had "abcde"."""

    def import_rows(skus, now=NOW, origin=OfferOrigin.IMPORT):
        rows = [
            OfferInput(store_id=store.id, store_sku=sku, title="Slate", price_cents=900)
            for sku in skus
        ]
        write_offers(session, rows, now, origin)

    import_rows("abcde", NOW - DAY)
    return import_rows


def get_in_stock_skus(session):
    statement = select(Offer.store_sku).where(Offer.in_stock).order_by(Offer.store_sku)
    return "".join(session.scalars(statement))


def test_snapshot_withdraws_missing_offers(session, store, import_skus):
    import_skus("abcd")

    finish_snapshot(session, store.id, NOW, NOW)

    assert get_in_stock_skus(session) == "abcd"
    assert_lowest_totals_match_offers(session)


def test_snapshot_missing_over_a_fifth_withdraws_nothing(session, store, import_skus):
    import_skus("abc")

    result = finish_snapshot(session, store.id, NOW, NOW)

    assert result == SnapshotResult(in_stock_count=5, missing_count=2, applied=False)
    assert get_in_stock_skus(session) == "abcde"


def test_forced_snapshot_ignores_the_guard(session, store, import_skus):
    import_skus("a")

    finish_snapshot(session, store.id, NOW, NOW, force=True)

    assert get_in_stock_skus(session) == "a"


def test_rejected_row_counts_as_present(session, store, import_skus):
    mark_offers_listed(session, store.id, [OfferInput(store_id=store.id, store_sku="e")], NOW)

    finish_snapshot(session, store.id, NOW, NOW, force=True)

    assert get_in_stock_skus(session) == "e"


def test_snapshot_keeps_offers_that_a_curator_entered(session, store, import_skus):
    import_skus("z", NOW - DAY, OfferOrigin.CURATOR)

    finish_snapshot(session, store.id, NOW, NOW, force=True)

    assert get_in_stock_skus(session) == "z"


def test_snapshot_keeps_offers_of_other_stores(session, other_store, import_skus):
    finish_snapshot(session, other_store.id, NOW, NOW, force=True)

    assert get_in_stock_skus(session) == "abcde"


def test_sweep_withdraws_offers_unconfirmed_for_30_days(session, import_skus):
    import_skus("a")

    withdrawn_count = withdraw_unconfirmed_offers(session, NOW + 29 * DAY)

    assert (withdrawn_count, get_in_stock_skus(session)) == (4, "a")


def test_old_dated_row_does_not_restock_a_swept_offer(session, store, product):
    create_offer(session, product, store, seen_at=NOW - 40 * DAY)
    withdraw_unconfirmed_offers(session, NOW)

    offer = create_offer(session, product, store, seen_at=NOW - 40 * DAY)

    assert not offer.in_stock
