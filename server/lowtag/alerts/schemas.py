import enum
from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from lowtag.alerts.models import AlertChannel, AlertState
from lowtag.catalog.models import MAX_PRICE_CENTS, Category, Condition
from lowtag.core.schemas import RequestSchema, ResponseSchema, SafeText, SafeTime
from lowtag.sync.schemas import MAX_RECORDS_PER_REQUEST, RecordInput, RecordResponse

PositiveCents = Annotated[int, Field(gt=0, le=MAX_PRICE_CENTS)]


class AlertInput(RecordInput):
    id: UUID = Field(default_factory=uuid4)
    product_id: UUID = Field(description="The record's key: a user has one alert for a product.")
    target_price_cents: PositiveCents | None = Field(None, description="Null means any drop.")
    paid_price_cents: PositiveCents | None = Field(
        None, description="Without a target, any price below this one notifies."
    )
    channel: AlertChannel
    new_only: bool = False
    state: AlertState = Field(
        AlertState.ACTIVE, description="Only the server triggers: `triggered` means not paused."
    )
    ends_at: SafeTime | None = None
    created_at: SafeTime | None = Field(None, description="Defaults to `updated_at`.")


class AlertsRequest(RequestSchema):
    items: list[AlertInput] = Field(max_length=MAX_RECORDS_PER_REQUEST)


class AlertRecord(RecordResponse):
    """The server changes `state` and `last_notified_at` without changing `updated_at`."""

    id: UUID
    product_id: UUID
    target_price_cents: int | None
    paid_price_cents: int | None
    channel: AlertChannel
    new_only: bool
    state: AlertState
    ends_at: datetime | None
    created_at: datetime
    last_notified_at: datetime | None


class CoveredOffer(ResponseSchema):
    """The best in-stock offer that an alert covers: by price with a target, else by total."""

    price_cents: int
    shipping_cents: int | None
    total_cents: int
    store_name: str
    condition: Condition
    local: bool


class QuietReason(enum.StrEnum):
    PAUSED = "paused"
    ENDED = "ended"
    NO_COVERED_OFFER = "no_covered_offer"
    OUT_OF_STOCK = "out_of_stock"
    RECENTLY_NOTIFIED = "recently_notified"
    EMAIL_DISABLED = "email_disabled"


class AlertStatus(ResponseSchema):
    product_id: UUID
    title: str
    image_url: str | None
    category: Category
    offer: CoveredOffer | None
    quiet_reason: QuietReason | None = Field(description="Why the alert cannot notify now.")
    quiet_until: datetime | None = Field(description="The end of the 24 hours, while they run.")


class AlertPreviewQuery(RequestSchema):
    target_price_cents: PositiveCents | None = None
    new_only: bool = False
    zip: SafeText | None = Field(None, description="The user's home ZIP code, if one is set.")


class AlertPreview(ResponseSchema):
    alerts_supported: bool = Field(description="False if only stores without alerts sell it.")
    excluded_store_names: list[str]
    offer: CoveredOffer | None
    is_at_target: bool
    reached_count: int = Field(description="The separate periods at or below the target.")
    last_reached_at: datetime | None = Field(description="The end of the last such period, or now.")
    history_started_at: datetime | None
    lowest_price_cents: int | None = Field(description="The lowest covered price in the history.")
