import functools
from collections.abc import Hashable
from datetime import datetime
from uuid import UUID

from pydantic import Field

from lowtag.catalog.models import Category, Condition, StoreKind
from lowtag.core.schemas import ResponseSchema
from lowtag.insights.rating import PriceRating


class StoreResponse(ResponseSchema):
    id: UUID
    name: str
    kind: StoreKind
    alerts_supported: bool
    website_url: str
    logo_url: str | None


@functools.lru_cache(maxsize=1000)
def build_store_response(store: Hashable) -> StoreResponse:
    """Validate a row of `STORE_BUNDLE` once. Its values are the key, so no entry is ever stale."""
    return StoreResponse.model_validate(store)


class OfferResponse(ResponseSchema):
    id: UUID
    product_id: UUID
    store_id: UUID
    store: StoreResponse
    price_cents: int
    shipping_cents: int | None = Field(description="Null when shipping is not listed.")
    total_cents: int
    in_stock: bool
    condition: Condition
    url: str = Field(description="The offer's page, or else the store's website.")
    local: bool
    location_id: UUID | None
    deal_id: UUID | None
    ends_at: datetime | None
    seen_at: datetime


class ProductResponse(ResponseSchema):
    id: UUID
    title: str
    brand: str | None
    part_number: str | None
    upc: str | None
    category: Category
    image_url: str | None
    lowest_price_cents: int | None = Field(description="The lowest in-stock total.")
    offer_count: int = Field(description="The number of in-stock offers.")
    price_rating: PriceRating | None = Field(description="Of the lowest new, in-stock total.")
    offers: list[OfferResponse] = Field(description="In stock first, each group by total.")


class HistoryPoint(ResponseSchema):
    """The lowest in-stock total from `at` until the next point."""

    at: datetime
    total_cents: int | None = Field(description="Null while nothing is in stock.")
