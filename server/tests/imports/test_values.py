from contextlib import suppress
from datetime import UTC, datetime, timedelta, timezone

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lowtag.catalog.models import Condition
from lowtag.imports.dates import parse_period, parse_timestamp
from lowtag.imports.errors import InvalidValueError
from lowtag.imports.values import clean_text, parse_code, parse_condition, parse_in_stock

PACIFIC_TIME = timezone(timedelta(hours=-8))


@pytest.mark.parametrize(
    "text",
    [
        "2027-01-25T15:00:00Z",
        "2027-01-25T07:00-08:00",
        "2027-01-25 15:00:00 UTC",
        "1/25/2027 15:00",
        "1/25/27 3:00 PM",
        "25.01.2027 15:00",
        "Jan 25, 2027 15:00",
    ],
)
def test_timestamp_formats_give_the_same_instant(text):
    assert parse_timestamp(text) == datetime(2027, 1, 25, 15, tzinfo=UTC)


def test_date_with_interchangeable_day_and_month_is_rejected():
    with pytest.raises(InvalidValueError, match="ambiguous day and month"):
        parse_timestamp("01/02/2027")


def test_period_that_ends_on_a_date_includes_that_day():
    _, ends_at = parse_period("2027-03-01/2027-03-07")

    assert ends_at == datetime(2027, 3, 8, tzinfo=UTC)


@given(st.integers(700_000_000, 4_000_000_000))
def test_iso_timestamp_round_trips(seconds):
    timestamp = datetime.fromtimestamp(seconds, PACIFIC_TIME)

    assert parse_timestamp(timestamp.isoformat()) == timestamp


@given(st.text("0123456789-/:.TZ+ ", max_size=25))
def test_arbitrary_text_gives_a_utc_timestamp_or_a_cause(text):
    with suppress(InvalidValueError):
        assert parse_timestamp(text).tzinfo is UTC


@pytest.mark.parametrize("text", ["In Stock", "in_stock", "https://schema.org/InStock", "1", "Yes"])
def test_available_item_is_in_stock(text):
    assert parse_in_stock(text) is True


@pytest.mark.parametrize("text", ["Out Of Stock", "backorder", "Pre-order", "Special Order", "0"])
def test_item_that_cannot_ship_now_is_out_of_stock(text):
    assert parse_in_stock(text) is False


def test_unknown_availability_is_rejected():
    with pytest.raises(InvalidValueError, match="'call us' is unknown"):
        parse_in_stock("call us")


@pytest.mark.parametrize(
    ("text", "expected_condition"),
    [
        ("NEW", Condition.NEW),
        ("Open-Box (Excellent)", Condition.OPEN_BOX),
        ("Certified Refurbished", Condition.REFURBISHED),
        ("Used - Like New", Condition.USED),
        ("Like New", Condition.USED),
        ("pre-owned", Condition.USED),
    ],
)
def test_condition_synonym_is_recognized(text, expected_condition):
    assert parse_condition(text) is expected_condition


@pytest.mark.parametrize(
    "text", ["Café  &amp; Bar", "Cafe\u0301\xa0&\nBar\x00", "<b>Café</b> & Bar"]
)
def test_text_is_reduced_to_one_plain_line(text):
    assert clean_text(text) == "Café & Bar"


def test_text_that_only_resembles_markup_is_unchanged():
    assert clean_text("AT&T R&reg <5 lb>") == "AT&T R&reg <5 lb>"


@given(st.text())
def test_cleaned_text_has_no_nul_or_line_break(text):
    assert {"\x00", "\n", "\r"}.isdisjoint(clean_text(text) or "")


@pytest.mark.parametrize("text", ['="00123"', "'00123", "00123.0"])
def test_code_loses_what_a_spreadsheet_added(text):
    assert parse_code(text) == "00123"
