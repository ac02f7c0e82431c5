from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from lowtag.catalog.inputs import OfferInput
from lowtag.catalog.models import Offer, OfferOrigin, PricePoint, PriceReview, Product
from lowtag.catalog.schedules import apply_scheduled_prices
from lowtag.catalog.writing import write_offers

HEADER = "id,title,price,sale_price,sale_price_effective_date\n"
CURRENT_SALE = HEADER + "A,TV,649.00,529.00,2027-02-25/2027-03-02\n"
FUTURE_SALE = HEADER + "A,TV,649.00,529.00,2027-03-03/2027-03-04\n"


@pytest.fixture
def advance_days(session, clock):
    """Advance the clock, apply the due prices and return the lowest total."""

    def advance(day_count):
        clock.advance(days=day_count)
        apply_scheduled_prices(session, clock())
        return session.scalar(select(Product.lowest_total_cents))

    return advance


def test_sale_price_ends_with_its_last_day(import_offers, advance_days):
    import_offers(CURRENT_SALE)

    assert [advance_days(1), advance_days(1)] == [52900, 64900]


def test_future_sale_starts_and_ends(import_offers, advance_days):
    import_offers(FUTURE_SALE)

    assert [advance_days(1) for _ in range(4)] == [64900, 52900, 52900, 64900]


def test_sale_that_passed_unnoticed_is_recorded_at_its_dates(session, import_offers, advance_days):
    import_offers(FUTURE_SALE)

    advance_days(9)

    points = session.execute(select(PricePoint.at, PricePoint.price_cents).order_by(PricePoint.at))
    assert points.all()[1:] == [
        (datetime(2027, 3, 3, tzinfo=UTC), 52900),
        (datetime(2027, 3, 5, tzinfo=UTC), 64900),
    ]


def test_later_file_cancels_a_future_sale(import_offers, advance_days):
    import_offers(FUTURE_SALE)

    import_offers(HEADER + "A,TV,649.00,,\n")

    assert advance_days(2) == 64900


def test_sale_without_a_regular_price_ends_out_of_stock(import_offers, advance_days):
    import_offers(HEADER + "A,TV,,529.00,2027-02-25/2027-03-02\n")

    assert advance_days(2) is None


@pytest.mark.parametrize(("read_cents", "expected_cents"), [(52900, 64900), (49900, 49900)])
def test_recheck_keeps_the_end_of_a_sale_unless_it_changes_the_price(
    session, store, clock, import_offers, advance_days, read_cents, expected_cents
):
    import_offers(CURRENT_SALE)
    product_id = session.scalar(select(Offer.product_id))
    row = OfferInput(store_id=store.id, product_id=product_id, price_cents=read_cents)

    write_offers(session, [row], clock(), OfferOrigin.RECHECK)

    assert advance_days(2) == expected_cents


def test_implausible_future_sale_is_held_once(session, clock, import_offers, advance_days):
    import_offers(HEADER + "A,TV,649.00,0.01,2027-03-02/2027-03-04\n")

    advance_days(1)

    assert session.scalar(select(PriceReview.price_cents)) == 1
    assert apply_scheduled_prices(session, clock()) == 0
