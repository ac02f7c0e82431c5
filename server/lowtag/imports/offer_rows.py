"""Turns a record of an offer file into the catalog's input type."""

import re
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from lowtag.catalog.codes import normalize_gtin
from lowtag.catalog.inputs import OfferInput
from lowtag.catalog.links import normalize_https_url
from lowtag.catalog.models import Condition
from lowtag.core.errors import InvalidInputError
from lowtag.imports.categories import classify_product
from lowtag.imports.columns import Record
from lowtag.imports.dates import parse_period, parse_period_end, parse_timestamp
from lowtag.imports.errors import InvalidValueError, quote_value
from lowtag.imports.money import parse_cents
from lowtag.imports.report import ImportReport
from lowtag.imports.shipping import parse_shipping_cents
from lowtag.imports.values import (
    PLACEHOLDERS,
    clean_text,
    parse_code,
    parse_condition,
    parse_field,
    parse_in_stock,
)

USD_NAMES = {"USD", "US$", "$"}
TOTAL_ROW_LABELS = {"total", "totals", "subtotal", "grand total"}
# A date in a time zone ahead of UTC can be up to a day ahead.
MAX_CLOCK_SKEW = timedelta(days=1)

_OTHER_SCHEME = re.compile(r"(?!https?:)[a-z]+:", re.IGNORECASE)


@dataclass(frozen=True)
class OfferRowParser:
    store_id: UUID
    location_ids: Mapping[str, UUID]
    """The store's locations by `store_code`."""
    now: datetime
    report: ImportReport

    def parse_identity(self, record: Record) -> OfferInput:
        """Return a row with only the fields that identify the item. This never fails."""
        return OfferInput(
            store_id=self.store_id,
            store_sku=self._parse_or_warn(record, "id", parse_code),
            gtin=self._parse_or_warn(record, "gtin", _parse_gtin),
            part_number=self._parse_or_warn(record, "part_number", parse_code),
            brand=clean_text(record.values.get("brand")),
            title=clean_text(record.values.get("title")),
            url=self._parse_link(record),
        )

    def add_details(self, row: OfferInput, record: Record) -> None:
        """Set the remaining fields of `row`, or raise `InvalidValueError`."""
        values = record.values
        if record.fault:
            raise InvalidValueError(record.fault)
        if row.gtin is None and (row.store_sku or row.title or "").lower() in TOTAL_ROW_LABELS:
            raise InvalidValueError("the row is a total, not a product")
        if row.url is None and _OTHER_SCHEME.match(url := values.get("url", "")):
            raise InvalidValueError(f"url {quote_value(url)} is not an http or https address")
        row.location_id = parse_field(values, "store_code", self._find_location_id)
        row.condition = parse_field(values, "condition", parse_condition) or Condition.NEW
        row.seen_at = parse_field(values, "seen_at", self._parse_seen_at)
        _add_prices(row, values, row.seen_at or self.now)
        row.shipping_cents = parse_field(values, "shipping", parse_shipping_cents)
        stock_field = "availability" if "availability" in values else "quantity"
        row.in_stock = parse_field(values, stock_field, parse_in_stock) is not False
        row.image_url = self._parse_or_warn(record, "image_url", _parse_url)
        if row.title:
            category_paths = values.get("google_category", ""), values.get("category", "")
            row.category = classify_product(row.title, *category_paths)

    def _parse_or_warn(
        self, record: Record, field: str, parse: Callable[[str], str | None]
    ) -> str | None:
        try:
            return parse_field(record.values, field, parse)
        except InvalidValueError as error:
            if not record.fault:
                self.report.add_warning(record.line, f"{error}; the value is ignored")
            return None

    def _parse_link(self, record: Record) -> str | None:
        """A malformed link is ignored. Another scheme is left for `add_details` to reject."""
        if _OTHER_SCHEME.match(record.values.get("url", "")):
            return None
        return self._parse_or_warn(record, "url", _parse_url)

    def _find_location_id(self, text: str) -> UUID:
        location_id = self.location_ids.get(parse_code(text) or "")
        if location_id is None:
            raise InvalidValueError(
                f"{quote_value(text)} is no location of this store; "
                "add it with `lowtag import-locations`"
            )
        return location_id

    def _parse_seen_at(self, text: str) -> datetime:
        seen_at = parse_timestamp(text)
        if seen_at > self.now + MAX_CLOCK_SKEW:
            raise InvalidValueError(f"{quote_value(text)} is in the future")
        return seen_at


def _add_prices(row: OfferInput, values: Mapping[str, str], observed_at: datetime) -> None:
    """Set the price in effect at `observed_at`, and schedule a lower sale price's start and end."""
    if (currency := values.get("currency", "USD")).upper() not in USD_NAMES:
        raise InvalidValueError(f"currency {quote_value(currency)} is not USD")
    row.price_cents = regular_cents = parse_field(values, "price", parse_cents) or None
    if "sale_price" not in values or values["sale_price"].lower() in PLACEHOLDERS:
        return
    sale_cents = parse_field(values, "sale_price", parse_cents)
    if not sale_cents or (regular_cents and sale_cents >= regular_cents):
        return
    starts_at, ends_at = parse_field(values, "sale_period", parse_period) or (
        parse_field(values, "sale_start", parse_timestamp),
        parse_field(values, "sale_end", parse_period_end),
    )
    starts_at = max(starts_at or observed_at, observed_at)
    if ends_at is not None and ends_at <= starts_at:
        return
    if starts_at > observed_at:
        row.next_price_at, row.next_price_cents = starts_at, sale_cents
        row.next_price_ends_at = ends_at
    else:
        row.price_cents = sale_cents
        if ends_at is not None:
            row.next_price_at, row.next_price_cents = ends_at, regular_cents


def _parse_gtin(text: str) -> str | None:
    code = parse_code(text)
    if code is None:
        return None
    gtin = normalize_gtin(code)
    if gtin is None:
        raise InvalidValueError(f"{quote_value(text)} has a wrong length or check digit")
    return gtin


def _parse_url(text: str) -> str | None:
    if text.lower() in PLACEHOLDERS:
        return None
    try:
        return normalize_https_url(text)
    except InvalidInputError:
        raise InvalidValueError(f"{quote_value(text)} is not an http or https address") from None
