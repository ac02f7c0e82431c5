from uuid import UUID

from pydantic import Field

from lowtag.catalog.schemas import OfferResponse
from lowtag.core.schemas import RequestSchema, ResponseSchema, SafeText
from lowtag.local.areas import DEFAULT_RADIUS_MILES, Area, Point, build_zip_area

MAX_RADIUS_MILES = 100


class AreaQuery(RequestSchema):
    zip: SafeText | None = Field(
        default=None, max_length=20, description="The area's center, unless Geo-Position gives it."
    )
    radius: int = Field(
        default=DEFAULT_RADIUS_MILES, ge=1, le=MAX_RADIUS_MILES, description="In miles."
    )

    def resolve_area(self, position: Point | None) -> Area | None:
        """Return None if the request has neither a position nor a ZIP code."""
        if position is not None:
            return Area(position, self.radius)
        return build_zip_area(self.zip, self.radius) if self.zip else None


class NearbyLocation(ResponseSchema):
    id: UUID
    name: str
    address: str
    city: str
    state: str
    zip: str
    lat: float
    lng: float
    distance_miles: float


class LocatedOffer(OfferResponse):
    location: NearbyLocation | None = Field(
        default=None, description="Null for an online offer, or if the store has no locations."
    )
