"""The definitions of distance and of "near", as SQL expressions over store locations.

The expressions are built once. Execute them with the `build_parameters` of a Point or an Area.
"""

import math
from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Float,
    Row,
    and_,
    bindparam,
    func,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Bundle, Session

from lowtag.catalog.models import StoreLocation
from lowtag.geography.zip_codes import locate_zip

EARTH_RADIUS_MILES = 3958.8
DEFAULT_RADIUS_MILES = 10


@dataclass(frozen=True)
class Point:
    """A shopper's position must never be stored or logged, so `repr` omits it."""

    lat: float = field(repr=False)
    lng: float = field(repr=False)

    def build_parameters(self) -> dict[str, float]:
        return {"center_lat": self.lat, "center_lng": self.lng}


@dataclass(frozen=True)
class Area:
    center: Point
    radius_miles: float = DEFAULT_RADIUS_MILES

    def build_parameters(self) -> dict[str, float]:
        """Add a bounding box, which lets the index narrow the rows."""
        lat, lng = self.center.lat, self.center.lng
        angle = self.radius_miles / EARTH_RADIUS_MILES
        lat_span = math.degrees(angle)
        min_lng, max_lng = -180.0, 180.0
        # A circle that contains a pole or crosses the antimeridian has no single longitude range.
        if abs(lat) + lat_span < 90:
            lng_span = math.degrees(math.asin(math.sin(angle) / math.cos(math.radians(lat))))
            if abs(lng) + lng_span <= 180:
                min_lng, max_lng = lng - lng_span, lng + lng_span
        return self.center.build_parameters() | {
            "radius_miles": self.radius_miles,
            "min_lat": lat - lat_span,
            "max_lat": lat + lat_span,
            "min_lng": min_lng,
            "max_lng": max_lng,
        }


def build_zip_area(zip_code: str, radius_miles: float = DEFAULT_RADIUS_MILES) -> Area:
    location = locate_zip(zip_code)
    return Area(Point(location.lat, location.lng), radius_miles)


def build_distance() -> ColumnElement[float]:
    """The great-circle distance in miles from the center to a StoreLocation."""
    center_lat = bindparam("center_lat", type_=Float)
    lat_sine = func.sind((StoreLocation.lat - center_lat) * 0.5)
    lng_sine = func.sind((StoreLocation.lng - bindparam("center_lng", type_=Float)) * 0.5)
    cosines = func.cosd(StoreLocation.lat) * func.cosd(center_lat)
    haversine = func.power(lat_sine, 2) + cosines * func.power(lng_sine, 2)
    return 2 * EARTH_RADIUS_MILES * func.asin(func.sqrt(func.least(haversine, 1)), type_=Float)


DISTANCE_MILES = build_distance().label("distance_miles")
IS_LOCATION_IN_AREA = and_(
    StoreLocation.lat.between(bindparam("min_lat"), bindparam("max_lat")),
    StoreLocation.lng.between(bindparam("min_lng"), bindparam("max_lng")),
    bindparam("radius_miles", type_=Float) >= DISTANCE_MILES,
)
LOCATION_IDS_QUERY = select(StoreLocation.id, StoreLocation.store_id).where(IS_LOCATION_IN_AREA)

AREA_LOCATIONS = (
    select(StoreLocation.__table__, DISTANCE_MILES).where(IS_LOCATION_IN_AREA).cte("area_locations")
)
NEARBY_LOCATIONS = union_all(
    select(AREA_LOCATIONS.c.id.label("lookup_id"), AREA_LOCATIONS),
    select(AREA_LOCATIONS.c.store_id, AREA_LOCATIONS)
    .ext(distinct_on(AREA_LOCATIONS.c.store_id))
    .order_by(*AREA_LOCATIONS.c["store_id", "distance_miles", "id"]),
).subquery("nearby_locations")
"""Each location in the area under its own id, and each store's nearest one under the store's id.

Join `lookup_id` with a row's `location_id`, or with its `store_id` if it has no location.
"""
NEARBY_LOCATION_BUNDLE: Bundle[Any] = Bundle("location", *NEARBY_LOCATIONS.c)


def list_locations_in_area(session: Session, area: Area) -> Sequence[Row[UUID, UUID]]:
    """Return the `id` and `store_id` of each location in `area`."""
    return session.connection().execute(LOCATION_IDS_QUERY, area.build_parameters()).all()
