import enum
from datetime import datetime
from uuid import UUID

from pydantic import Field

from lowtag.catalog.schemas import StoreResponse
from lowtag.core.schemas import RequestSchema, ResponseSchema, SafeText, SafeTime
from lowtag.deals.schemas import TrimmedText
from lowtag.local.schemas import AreaQuery, NearbyLocation
from lowtag.reports.schemas import CodeStatus

MAX_CODE_LENGTH = 40
"""A longer code's barcode would be too dense to scan at the width of a page."""


class CouponState(enum.StrEnum):
    LIVE = "live"
    EXPIRED = "expired"


class CouponFields(RequestSchema):
    """The fields that a curator edits. A coupon needs `store_id` and `description`."""

    store_id: UUID | None = None
    description: TrimmedText = Field(default="", max_length=300)
    code: TrimmedText | None = Field(default=None, max_length=MAX_CODE_LENGTH)
    printable_url: TrimmedText | None = Field(default=None, max_length=2000)
    local: bool = False
    featured: bool = False
    expires_at: SafeTime | None = None


class CouponUpdate(CouponFields):
    """Only the fields that are set apply."""

    version: int = Field(description="The version that the curator read.")


class CouponFeature(RequestSchema):
    featured: bool = True


class CouponFilters(RequestSchema):
    store: UUID | None = Field(default=None, description="A store's id.")
    q: SafeText = Field(
        default="", max_length=300, description="Words of the store's name, description or code."
    )
    cursor: str | None = None
    limit: int = Field(default=20, ge=1, le=100)


class CouponsQuery(CouponFilters, AreaQuery):
    pass


class CuratorCouponsQuery(CouponFilters):
    state: CouponState = CouponState.LIVE


class Barcode(ResponseSchema):
    """A Code 128 symbol with its quiet zones, for an SVG whose view box is `width` by 1."""

    width: int = Field(description="In modules, the width of the narrowest bar.")
    path: str = Field(description="The bars, as SVG path data.")


class CouponResponse(CodeStatus):
    id: UUID
    store_id: UUID
    store: StoreResponse
    code: str | None
    barcode: Barcode | None
    printable_url: str | None
    printable: bool = Field(description="Print printable_url, or else /coupons/{id}/print.")
    description: str
    local: bool
    featured: bool
    state: CouponState
    expires_at: datetime | None
    version: int
    location: NearbyLocation | None = Field(
        default=None, description="The store's nearest location, if the request has an area."
    )
