from datetime import datetime
from uuid import UUID

from pydantic import Field

from lowtag.catalog.models import MAX_PRICE_CENTS, Category, Condition, StoreKind
from lowtag.catalog.schemas import StoreResponse
from lowtag.catalog.stores import MAX_NAME_LENGTH
from lowtag.core.schemas import RequestSchema, ResponseSchema
from lowtag.deals.models import DealState
from lowtag.deals.schemas import DealFields, PriceCents, TrimmedText


class PageQuery(RequestSchema):
    cursor: str | None = None
    limit: int = Field(default=20, ge=1, le=100)


class CuratorDealsQuery(PageQuery):
    state: DealState
    price_changed: bool = Field(default=False, description="Only flagged deals, of any curator.")
    all_curators: bool = Field(default=False, description="Also the other curators' deals.")


class DealUpdate(DealFields):
    version: int = Field(exclude=True, description="The version that the curator edited.")


class DealBadgesQuery(RequestSchema):
    deal_price_cents: PriceCents | None = None
    list_price_cents: PriceCents | None = None
    featured: bool = False


class DealBadges(ResponseSchema):
    percent_off: int | None
    hot: bool


class FeatureSwitch(RequestSchema):
    featured: bool


class ProductLabel(ResponseSchema):
    id: UUID
    title: str
    image_url: str | None


class CuratorDeal(ResponseSchema):
    """A deal's own values, without the fallbacks to its product and store that shoppers get."""

    id: UUID
    version: int
    state: DealState
    curator_id: UUID | None
    product_id: UUID | None
    product_image_url: str | None
    store_id: UUID | None
    store_name: str | None
    location_id: UUID | None
    title: str
    deal_price_cents: int | None
    list_price_cents: int | None
    percent_off: int | None
    coupon_code: str | None
    source_site: str | None
    note: str
    url: str | None
    image_url: str | None
    category: Category | None
    condition: Condition
    local: bool
    featured: bool
    price_changed: bool
    starts_at: datetime
    expires_at: datetime | None
    published_at: datetime | None
    created_at: datetime


class CurationSummary(ResponseSchema):
    """The work that waits for a curator."""

    draft_count: int
    flagged_deal_count: int
    price_review_count: int
    report_count: int = Field(description="The deals and coupons that shoppers have reported.")


class CuratorStoreFields(RequestSchema):
    name: TrimmedText = Field(min_length=1, max_length=MAX_NAME_LENGTH)
    website_url: TrimmedText = Field(max_length=2000)
    kind: StoreKind = StoreKind.ONLINE
    alerts_supported: bool = True
    logo_url: TrimmedText | None = Field(default=None, max_length=2000)


class StoreUpdate(CuratorStoreFields):
    expected: CuratorStoreFields = Field(description="The values that the curator read.")


class LocationLabel(ResponseSchema):
    id: UUID
    name: str
    address: str
    city: str
    state: str
    zip: str


class CuratorProductFields(RequestSchema):
    title: TrimmedText = Field(min_length=1, max_length=300)
    brand: TrimmedText | None = Field(default=None, max_length=200)
    part_number: TrimmedText | None = Field(default=None, max_length=200)
    upc: TrimmedText | None = Field(default=None, max_length=40)
    category: Category = Category.OTHER
    image_url: TrimmedText | None = Field(default=None, max_length=2000)


class ProductDescription(RequestSchema):
    """A product's stored values. An import's can exceed the limits of `CuratorProductFields`."""

    title: str
    brand: str | None
    part_number: str | None
    upc: str | None
    category: Category
    image_url: str | None


class CuratorProduct(ProductDescription, ResponseSchema):
    id: UUID


class ProductUpdate(CuratorProductFields):
    expected: ProductDescription = Field(description="The values that the curator read.")


class OfferPrice(RequestSchema):
    price_cents: PriceCents
    shipping_cents: int | None = Field(
        ge=0, le=MAX_PRICE_CENTS, description="Null when shipping is not listed."
    )
    in_stock: bool


class OfferCorrection(OfferPrice):
    expected: OfferPrice = Field(exclude=True, description="The values that the curator read.")


class NewOffer(OfferPrice):
    store_id: UUID
    condition: Condition = Condition.NEW
    url: TrimmedText | None = Field(default=None, max_length=2000)


class CuratorOffer(ResponseSchema):
    id: UUID
    store: StoreResponse
    location_name: str | None
    condition: Condition
    price_cents: int
    shipping_cents: int | None
    in_stock: bool
    url: str | None
    seen_at: datetime


class PriceReviewResponse(CuratorOffer):
    product: ProductLabel
    median_price_cents: int
