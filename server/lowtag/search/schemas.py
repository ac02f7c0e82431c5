import enum
from uuid import UUID

from pydantic import Field

from lowtag.catalog.models import MAX_PRICE_CENTS, Category, Condition
from lowtag.core.schemas import Page, RequestSchema, ResponseSchema, SafeText
from lowtag.insights.rating import PriceRating
from lowtag.local.schemas import AreaQuery

MAX_QUERY_LENGTH = 300
MAX_CURSOR_LENGTH = 4000
MAX_PAGE_SIZE = 50


class SearchSort(enum.StrEnum):
    BEST_MATCH = "best_match"
    LOWEST_PRICE = "lowest_price"


class SearchFilters(RequestSchema):
    category: Category | None = None
    min: int | None = Field(None, ge=0, le=MAX_PRICE_CENTS, description="Lowest total, in cents.")
    max: int | None = Field(None, ge=0, le=MAX_PRICE_CENTS, description="Lowest total, in cents.")
    local: bool | None = Field(None, description="Only products in stock at a store in the area.")


class SearchRequest(SearchFilters, AreaQuery):
    q: SafeText = Field(
        "",
        max_length=MAX_QUERY_LENGTH,
        description="A name, brand, part number or UPC. Blank lists the products of `category`.",
    )
    sort: SearchSort = SearchSort.BEST_MATCH
    cursor: str | None = Field(None, max_length=MAX_CURSOR_LENGTH)
    limit: int = Field(20, ge=1, le=MAX_PAGE_SIZE)


class SearchResult(ResponseSchema):
    id: UUID
    title: str
    brand: str | None
    part_number: str | None
    category: Category
    image_url: str | None
    lowest_price_cents: int | None = Field(description="The lowest in-stock total.")
    offer_count: int = Field(description="The number of in-stock offers.")
    lowest_condition: Condition | None
    lowest_local: bool | None
    price_rating: PriceRating | None = Field(default=None, description="Of `lowest_price_cents`.")


class SearchPage(Page[SearchResult]):
    corrected_query: str | None = Field(description="What was searched, if `q` had a typo.")
    is_partial_match: bool = Field(description="No product has every word; these are the closest.")
    inferred_category: Category | None = Field(
        description="The category that `q` names, to which a price sort is limited."
    )
