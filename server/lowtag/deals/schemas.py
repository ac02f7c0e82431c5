from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from lowtag.catalog.models import MAX_PRICE_CENTS, Category, Condition
from lowtag.catalog.schemas import StoreResponse
from lowtag.core.schemas import RequestSchema, ResponseSchema, SafeText, SafeTime
from lowtag.deals.models import DealState
from lowtag.insights.rating import PriceRating
from lowtag.local.schemas import AreaQuery, NearbyLocation

PriceCents = Annotated[int, Field(gt=0, le=MAX_PRICE_CENTS)]
TrimmedText = Annotated[SafeText, StringConstraints(strip_whitespace=True)]


class DealFields(RequestSchema):
    """The fields that a curator edits. An update applies only those that are set."""

    product_id: UUID | None = None
    store_id: UUID | None = None
    location_id: UUID | None = None
    title: TrimmedText = Field(default="", max_length=300)
    deal_price_cents: PriceCents | None = None
    list_price_cents: PriceCents | None = None
    coupon_code: TrimmedText | None = Field(default=None, max_length=100)
    source_site: TrimmedText | None = Field(default=None, max_length=300)
    note: TrimmedText = Field(default="", max_length=4000)
    url: TrimmedText | None = Field(default=None, max_length=2000)
    image_url: TrimmedText | None = Field(default=None, max_length=2000)
    category: Category | None = None
    condition: Condition = Condition.NEW
    local: bool = False
    featured: bool = False
    starts_at: SafeTime | None = Field(default=None, description="Null means now.")
    expires_at: SafeTime | None = None


class FeedFilters(RequestSchema):
    category: Category | None = None
    ends_before: AwareDatetime | None = Field(
        default=None, description="Only deals that end by this time, such as the user's midnight."
    )
    preferred_categories: list[Category] = Field(
        default=[], max_length=20, description="Only deals in these categories or preferred_stores."
    )
    preferred_stores: list[UUID] = Field(default=[], max_length=200)


class FeedQuery(FeedFilters, AreaQuery):
    cursor: str | None = None
    limit: int = Field(default=20, ge=1, le=100)


class NewDealsQuery(FeedFilters):
    since: AwareDatetime = Field(description="The published_at of the newest deal on screen.")


class NewDealCount(ResponseSchema):
    count: int = Field(description="Counted up to 99.")


class DealResponse(ResponseSchema):
    id: UUID
    product_id: UUID | None
    store_id: UUID
    store: StoreResponse
    location_id: UUID | None
    title: str
    deal_price_cents: int
    list_price_cents: int | None
    percent_off: int | None
    hot: bool
    featured: bool
    price_changed: bool = Field(description="The store now charges more or is out of stock.")
    coupon_code: str | None
    source_site: str | None
    note: str
    url: str = Field(description="The deal's page, or else the store's offer page or website.")
    image_url: str | None
    category: Category
    condition: Condition
    local: bool
    state: DealState
    starts_at: datetime
    expires_at: datetime | None
    published_at: datetime
    offer_count: int = Field(description="The in-stock offers of the deal's product.")
    price_rating: PriceRating | None = Field(description="Of the deal's price plus shipping.")
    location: NearbyLocation | None = Field(
        default=None, description="The deal's nearest location, if the request has an area."
    )
