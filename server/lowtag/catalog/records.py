"""The rows that a batch holds in memory. Field names are the models' column names."""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from lowtag.catalog.inputs import OfferInput, WriteResult
from lowtag.catalog.models import Category, Condition, OfferOrigin, ReviewState


class PriceState(NamedTuple):
    """What a price point records."""

    price_cents: int
    shipping_cents: int | None
    in_stock: bool


class OfferKey(NamedTuple):
    """With `store_sku`, the identity of an offer."""

    product_id: UUID
    store_id: UUID
    location_id: UUID | None
    condition: Condition
    deal_id: UUID | None


@dataclass(slots=True)
class Observation:
    """An input row that has been matched to a product."""

    row: OfferInput
    key: OfferKey
    seen_at: datetime
    is_dated: bool
    result: WriteResult


@dataclass(slots=True)
class ProductRecord:
    id: UUID
    title: str
    brand: str | None = None
    part_number: str | None = None
    part_key: str | None = None
    gtin: str | None = None
    category: Category = Category.OTHER
    image_url: str | None = None


@dataclass(slots=True)
class ListingRecord:
    store_id: UUID
    key: str
    product_id: UUID
    is_primary: bool


@dataclass(slots=True)
class PriceRecord:
    id: UUID
    product_id: UUID
    store_id: UUID
    location_id: UUID | None
    store_sku: str | None
    condition: Condition
    price_cents: int
    shipping_cents: int | None
    in_stock: bool
    url: str | None
    origin: OfferOrigin
    seen_at: datetime

    def get_price_state(self) -> PriceState:
        return PriceState(self.price_cents, self.shipping_cents, self.in_stock)


@dataclass(slots=True)
class OfferRecord(PriceRecord):
    local: bool
    created_at: datetime
    listed_at: datetime
    deal_id: UUID | None
    ends_at: datetime | None
    row_hash: int | None
    row_line: int | None = None
    next_price_at: datetime | None = None
    next_price_cents: int | None = None
    next_price_ends_at: datetime | None = None

    def get_details(self) -> tuple[object, ...]:
        """Return what a row can change besides the price state."""
        schedule = (self.next_price_at, self.next_price_cents, self.next_price_ends_at)
        return (self.store_sku, self.url, self.origin, self.local, self.ends_at, *schedule)

    def set_schedule(self, row: OfferInput) -> None:
        self.next_price_at = row.next_price_at
        self.next_price_cents = row.next_price_cents
        self.next_price_ends_at = row.next_price_ends_at


@dataclass(slots=True)
class ReviewRecord(PriceRecord):
    median_price_cents: int
    state: ReviewState


@dataclass(slots=True)
class PointRecord:
    product_id: UUID
    offer_id: UUID
    at: datetime
    store_id: UUID
    condition: Condition
    price_cents: int
    shipping_cents: int | None
    in_stock: bool
    confirmation_times: list[datetime]


@dataclass(slots=True)
class ChangeRecord:
    product_id: UUID
    offer_id: UUID
    changed_at: datetime
    previous_price_cents: int | None = None
    previous_shipping_cents: int | None = None
    previous_in_stock: bool | None = None
