"""Shipping cells: an amount, or Google Merchant's rates like `US:CA:Ground:4.95 USD`."""

import re
from functools import lru_cache

from lowtag.imports.money import parse_cents

FREE_SHIPPING_VALUES = {"free", "free shipping", "free delivery"}
UNLISTED_SHIPPING_VALUES = {"", "-", "n/a", "na", "null", "varies", "calculated", "unknown"}
US_COUNTRY_CODES = {"", "US", "USA"}

_RATE_SEPARATOR = re.compile(r",(?= ?[A-Za-z]*:)")


@lru_cache(maxsize=4096)
def parse_shipping_cents(text: str) -> int | None:
    """Return the cheapest rate that applies to the whole US, or None if none is listed."""
    if text.lower() in UNLISTED_SHIPPING_VALUES:
        return None
    if text.lower() in FREE_SHIPPING_VALUES:
        return 0
    if ":" not in text:
        return parse_cents(text)
    amounts = (_find_nationwide_amount(rate) for rate in _RATE_SEPARATOR.split(text))
    return min((parse_cents(amount) for amount in amounts if amount), default=None)


def _find_nationwide_amount(rate: str) -> str | None:
    country, *parts = (part.strip() for part in rate.split(":"))
    # The long form is country:region:service:price, optionally followed by delivery times.
    region, amount = (parts[0], parts[2]) if len(parts) >= 3 else ("", "".join(parts[-1:]))
    return amount if country.upper() in US_COUNTRY_CODES and not region else None
