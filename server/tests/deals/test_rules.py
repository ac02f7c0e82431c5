from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import pytest

from lowtag.deals.rules import calculate_percent_off, get_end_of_day, is_hot


@pytest.mark.parametrize(
    ("list_cents", "deal_cents", "expected"),
    [(20_000, 11_900, 41), (20_000, 8500, 58), (100, 100, None), (99, 100, None), (None, 1, None)],
)
def test_percent_off_rounds_half_up_and_needs_a_higher_list_price(list_cents, deal_cents, expected):
    assert calculate_percent_off(list_cents, deal_cents) == expected


@pytest.mark.parametrize(
    ("featured", "percent_off", "expected"),
    [(False, 40, True), (False, 39, False), (False, None, False), (True, None, True)],
)
def test_deal_is_hot_when_featured_or_40_percent_off(featured, percent_off, expected):
    assert is_hot(featured, percent_off) is expected


def test_date_only_expiry_is_the_end_of_that_day_in_the_time_zone():
    expires_at = get_end_of_day(date(2027, 3, 5), ZoneInfo("America/New_York"))

    assert expires_at == datetime(2027, 3, 6, 5, tzinfo=UTC)
