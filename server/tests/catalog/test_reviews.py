from datetime import timedelta

import pytest
from sqlalchemy import select

from lowtag.catalog.inputs import OfferInput
from lowtag.catalog.models import Offer, PriceChange, PriceReview
from lowtag.catalog.reviews import accept_price, reject_price
from lowtag.catalog.writing import write_offers
from lowtag.core.errors import NotFoundError
from tests.catalog.assertions import count_rows, list_point_prices
from tests.catalog.factories import NOW, create_offer, write_offer


@pytest.fixture
def import_price(session, store, product):
    """Import a price for a product whose median is 799.00."""
    create_offer(session, product, store, 79_900, now=NOW - timedelta(days=1))
    return lambda price_cents, **fields: write_offer(
        session, store, product_id=product.id, price_cents=price_cents, **fields
    )


@pytest.fixture
def review_id(session, import_price):
    import_price(1)
    return session.scalar(select(PriceReview.id))


@pytest.mark.parametrize(("price_cents", "status"), [(7989, "pending_review"), (7990, "updated")])
def test_price_is_held_under_a_tenth_of_the_median(import_price, price_cents, status):
    assert import_price(price_cents).status == status


def test_held_price_changes_and_triggers_nothing(session, product, import_price):
    import_price(1)

    session.refresh(product)
    assert product.lowest_total_cents == 79_900
    assert list_point_prices(session) == [79_900]
    assert count_rows(session, PriceChange) == 1


def test_held_price_of_another_store_creates_no_offer(session, product, other_store):
    create_offer(session, product, price_cents=79_900)

    write_offer(session, other_store, product_id=product.id, price_cents=1)

    assert (count_rows(session, Offer), count_rows(session, PriceReview)) == (1, 1)


def test_implausible_older_price_stays_out_of_history(session, import_price):
    result = import_price(1, seen_at=NOW - timedelta(days=9))

    assert result.status == "rejected"
    assert list_point_prices(session) == [79_900]


def test_implausible_price_of_last_year_is_not_held(session, product, other_store, import_price):
    seen_at = NOW - timedelta(days=365)

    result = write_offer(
        session, other_store, product_id=product.id, price_cents=1, seen_at=seen_at
    )

    assert (result.status, count_rows(session, PriceReview)) == ("rejected", 0)


@pytest.mark.usefixtures("import_price")
def test_price_superseded_within_its_batch_is_not_reported_as_held(session, store, product):
    rows = [
        OfferInput(store_id=store.id, product_id=product.id, price_cents=cents, seen_at=seen_at)
        for cents, seen_at in [(1, NOW - timedelta(hours=1)), (79_900, NOW)]
    ]

    assert write_offers(session, rows, NOW)[0].status == "rejected"


def test_repeated_price_keeps_its_review(session, import_price, review_id):
    import_price(1)

    assert session.scalars(select(PriceReview.id)).all() == [review_id]


def test_plausible_price_supersedes_the_review(session, import_price, review_id):
    import_price(79_900)

    assert count_rows(session, PriceReview) == 0


def test_accepted_price_becomes_the_offer(session, product, review_id):
    accept_price(session, review_id, NOW)

    session.refresh(product)
    assert (product.lowest_total_cents, count_rows(session, PriceReview)) == (1, 0)


def test_accepted_price_is_not_held_again(session, import_price, review_id):
    accept_price(session, review_id, NOW)

    assert import_price(1).status == "unchanged"


def test_rejected_price_is_not_held_again(session, import_price, review_id):
    reject_price(session, review_id)

    assert import_price(1).status == "rejected"


def test_rejected_price_cannot_be_accepted(session, review_id):
    reject_price(session, review_id)

    with pytest.raises(NotFoundError):
        accept_price(session, review_id, NOW)
