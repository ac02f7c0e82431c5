"""The input and result types of `write_offers`."""

import enum
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from lowtag.catalog.models import MAX_PRICE_CENTS, Category, Condition

MAX_TEXT_LENGTHS = {
    "title": 1000,
    "brand": 200,
    "part_number": 200,
    "store_sku": 200,
    "url": 4000,
    "image_url": 4000,
}


@dataclass(slots=True, kw_only=True)
class OfferInput:
    """One observation of an item at a store. Absent text is None, never an empty string."""

    store_id: UUID
    product_id: UUID | None = None
    """The product, when the caller knows it. Otherwise the codes below identify it."""
    gtin: str | None = None
    """GTIN-14, from `normalize_gtin`."""
    store_sku: str | None = None
    brand: str | None = None
    part_number: str | None = None
    title: str | None = None
    category: Category | None = None
    image_url: str | None = None

    price_cents: int | None = None
    """None or 0 records the product without an offer."""
    shipping_cents: int | None = None
    """None when shipping is not listed."""
    in_stock: bool = True
    condition: Condition = Condition.NEW
    url: str | None = None
    location_id: UUID | None = None
    local: bool = False
    """Marks an in-store offer that has no `location_id`."""
    seen_at: datetime | None = None
    """None, or a future time, means now."""
    deal_id: UUID | None = None
    ends_at: datetime | None = None

    next_price_at: datetime | None = None
    """When `next_price_cents` replaces the price: the start or the end of a sale."""
    next_price_cents: int | None = None
    """None takes the offer out of stock at `next_price_at`."""
    next_price_ends_at: datetime | None = None
    """When `price_cents` applies again."""

    line: int | None = None
    """The line of an undated row in its file. Of several rows for one offer, the last counts."""
    row_hash: int | None = None
    """Lets `confirm_repeated_rows` recognize the same row in a later file."""


class WriteStatus(enum.StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    PENDING_REVIEW = "pending_review"
    REJECTED = "rejected"


@dataclass(slots=True)
class WriteResult:
    status: WriteStatus
    product_id: UUID | None = None
    offer_id: UUID | None = None
    cause: str | None = None
    """Why the row is rejected or pending review."""


def find_input_error(row: OfferInput) -> str | None:
    """Return why `row` cannot be stored, or None if it can."""
    for name, cents in (("price_cents", row.price_cents), ("shipping_cents", row.shipping_cents)):
        if cents is not None and not 0 <= cents <= MAX_PRICE_CENTS:
            return f"{name} must be between 0 and {MAX_PRICE_CENTS}, got {cents}"
    for name, max_length in MAX_TEXT_LENGTHS.items():
        value: str | None = getattr(row, name)
        if value is None:
            continue
        if len(value) > max_length:
            return f"{name} has {len(value)} characters; the limit is {max_length}"
        if "\x00" in value:
            return f"{name} contains a NUL character"
    return None
