from datetime import date, timedelta

import pytest

from dev.demo.offers import build_observations, plan_offers
from dev.demo.products import read_products
from dev.demo.stores import load_stores


@pytest.mark.parametrize("delay", [timedelta(hours=13), timedelta(days=200)])
def test_price_date_gives_the_same_prices_at_any_load_time(session, clock, delay):
    plan = plan_offers(read_products()[0], load_stores(session))[0]

    def list_prices(now):
        return [row.price_cents for row in build_observations(plan, None, now, date(2027, 1, 10))]

    assert list_prices(clock.now + delay) == list_prices(clock.now)
