from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from lowtag.catalog.models import Condition
from lowtag.catalog.schemas import OfferResponse, StoreResponse
from lowtag.core.schemas import RequestSchema, ResponseSchema
from lowtag.deals.schemas import PriceCents
from lowtag.insights.rating import PriceRating
from lowtag.local.schemas import NearbyLocation


class DealCheckRequest(RequestSchema):
    product_id: UUID
    store_id: UUID
    deal_price_cents: PriceCents
    list_price_cents: PriceCents | None = None
    condition: Condition = Condition.NEW
    local: bool = False
    starts_at: AwareDatetime | None = Field(default=None, description="Null means now.")


class InflatedListPrice(ResponseSchema):
    list_price_cents: int
    highest_price_cents: int = Field(description="The most that any store charged in 90 days.")


class PriceIncrease(ResponseSchema):
    previous_price_cents: int
    price_cents: int
    raised_at: datetime


class CheaperOffer(ResponseSchema):
    offer: OfferResponse
    saving_cents: int


class DealCheck(ResponseSchema):
    """A finding is null when it does not apply or the history cannot show it."""

    price_rating: PriceRating | None = None
    inflated_list_price: InflatedListPrice | None = None
    price_increase: PriceIncrease | None = None
    cheaper_offer: CheaperOffer | None = None


class PurchaseOffer(ResponseSchema):
    """A store's cheapest in-stock offer of a product."""

    product_id: UUID
    store: StoreResponse
    total_cents: int
    condition: Condition
    local: bool
    url: str = Field(description="The offer's page, or else the store's website.")
    deal_id: UUID | None
    ends_at: datetime | None
    location: NearbyLocation | None = Field(default=None, description="Only for pickup.")
