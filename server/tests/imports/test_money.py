from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lowtag.catalog.models import MAX_PRICE_CENTS
from lowtag.imports.errors import InvalidValueError
from lowtag.imports.money import parse_cents
from lowtag.imports.shipping import parse_shipping_cents

amounts = st.integers(0, MAX_PRICE_CENTS)


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [
        ("$1,349.99", 134999),
        (".75", 75),
        ("19.99", 1999),
        ("499", 49900),
        ("98.5", 9850),
        ("1,299", 129900),
        ("19.9900", 1999),
        ("159.00 USD", 15900),
        ("US $ 1.23", 123),
        ("Our Price: $149.95", 14995),
        ("$4.20/EA", 420),
        ("12,5", 1250),
        ("1.299,00", 129900),
        ("1\N{NO-BREAK SPACE}299,00", 129900),
        ("\N{FULLWIDTH DIGIT FOUR}.50", 450),
    ],
)
def test_amount_is_parsed_to_cents(text, expected_cents):
    assert parse_cents(text) == expected_cents


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        ("-5.00", "is negative"),
        ("($5.00)", "is negative"),
        ("8.85E+11", "scientific notation"),
        ("10 - 20", "is a range"),
        ("74 95", "is ambiguous"),
        ("1.299", "is ambiguous"),
        ("299.999", "is ambiguous"),
        ("0,299", "is ambiguous"),
        ("1,29,900", "is ambiguous"),
        ("$15.95/mo", "is ambiguous"),
        ("From $24.95", "is ambiguous"),
        ("$791.00 $479.00", "is ambiguous"),
        ("90.00 GBP", "is not in USD"),
        ("€12,50", "is not in USD"),
        ("CA$20", "is not in USD"),
        ("#DIV/0!", "is not an amount"),
        ("NaN", "is not an amount"),
        ("885909950805", "exceeds"),
    ],
)
def test_doubtful_amount_is_rejected_with_its_cause(text, expected_cause):
    with pytest.raises(InvalidValueError, match=expected_cause):
        parse_cents(text)


@given(amounts, st.sampled_from(["{}", "${}", "$ {}", "{} USD"]), st.sampled_from(["", ","]))
def test_formatted_amount_round_trips(cents, template, group_separator):
    text = template.format(f"{cents // 100:{group_separator}}.{cents % 100:02}")

    assert parse_cents(text) == cents


@given(amounts, st.sampled_from(["", ".", " "]))
def test_amount_with_decimal_comma_round_trips(cents, group_separator):
    whole_part = f"{cents // 100:,}".replace(",", group_separator)

    assert parse_cents(f"{whole_part},{cents % 100:02}") == cents


@given(st.text() | st.text("0123456789.,$ -E"))
def test_arbitrary_text_gives_an_amount_in_range_or_a_cause(text):
    with suppress(InvalidValueError):
        assert 0 <= parse_cents(text) <= MAX_PRICE_CENTS


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [
        ("4.95", 495),
        ("Free", 0),
        ("Calculated", None),
        ("US:::0 USD", 0),
        ("US:4.95 USD", 495),
        ("US::Express:8.50 USD,US::Ground:4.95 USD:1:2:3:4", 495),
        ("US:CA:Ground:1.00 USD, US::Freight:1,200.00 USD", 120000),
        ("GB::Standard:9.95 GBP", None),
    ],
)
def test_shipping_is_the_cheapest_nationwide_rate(text, expected_cents):
    assert parse_shipping_cents(text) == expected_cents
