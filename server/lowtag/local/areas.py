"""The definitions of distance and of "near", as SQL expressions over store locations."""

import math
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Float,
    SQLColumnExpression,
    and_,
    func,
    null,
    or_,
    select,
)
from sqlalchemy.orm import Bundle
from sqlalchemy.sql.selectable import LateralFromClause

from lowtag.catalog.models import StoreLocation
from lowtag.geography.zip_codes import locate_zip

EARTH_RADIUS_MILES = 3958.8
DEFAULT_RADIUS_MILES = 10


@dataclass(frozen=True)
class Point:
    """A shopper's position must never be stored or logged, so `repr` omits it."""

    lat: float = field(repr=False)
    lng: float = field(repr=False)


@dataclass(frozen=True)
class Area:
    center: Point
    radius_miles: float = DEFAULT_RADIUS_MILES


def build_zip_area(zip_code: str, radius_miles: float = DEFAULT_RADIUS_MILES) -> Area:
    location = locate_zip(zip_code)
    return Area(Point(location.lat, location.lng), radius_miles)


def build_distance(center: Point) -> ColumnElement[float]:
    """The great-circle distance in miles from `center` to a StoreLocation."""
    lat_sine = func.sind((StoreLocation.lat - center.lat) * 0.5)
    lng_sine = func.sind((StoreLocation.lng - center.lng) * 0.5)
    cosines = func.cosd(StoreLocation.lat) * func.cosd(center.lat)
    haversine = func.power(lat_sine, 2) + cosines * func.power(lng_sine, 2)
    return 2 * EARTH_RADIUS_MILES * func.asin(func.sqrt(func.least(haversine, 1)), type_=Float)


def is_location_in_area(area: Area) -> ColumnElement[bool]:
    """Whether a StoreLocation is in `area`. The bounding box lets the index narrow the rows."""
    center = area.center
    angle = area.radius_miles / EARTH_RADIUS_MILES
    lat_span = math.degrees(angle)
    conditions = [StoreLocation.lat.between(center.lat - lat_span, center.lat + lat_span)]
    # A circle that contains a pole or crosses the antimeridian has no single longitude range.
    if abs(center.lat) + lat_span < 90:
        lng_span = math.degrees(math.asin(math.sin(angle) / math.cos(math.radians(center.lat))))
        if abs(center.lng) + lng_span <= 180:
            conditions.append(
                StoreLocation.lng.between(center.lng - lng_span, center.lng + lng_span)
            )
    return and_(*conditions, build_distance(center) <= area.radius_miles)


def is_available_in_area(
    area: Area, store_id: SQLColumnExpression[Any], location_id: SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    """Whether a local offer or deal is in `area`. Without a location, any of its store's counts."""
    locations = select(StoreLocation.id).where(is_location_in_area(area)).correlate(None)
    store_ids = locations.with_only_columns(StoreLocation.store_id)
    return or_(location_id.in_(locations), location_id.is_(None) & store_id.in_(store_ids))


def select_nearest_location(
    center: Point,
    store_id: SQLColumnExpression[Any],
    location_id: SQLColumnExpression[Any] | None = None,
    radius_miles: float | None = None,
) -> LateralFromClause:
    """A lateral subquery of at most one row: the outer row's location, else its store's nearest.

    It has StoreLocation's columns and `distance_miles`. Join it on `true()`.
    """
    location_id = null() if location_id is None else location_id
    distance = build_distance(center).label("distance_miles")
    statement = select(StoreLocation.__table__, distance).where(
        StoreLocation.store_id == store_id,
        StoreLocation.id == func.coalesce(location_id, StoreLocation.id),
    )
    if radius_miles is not None:
        statement = statement.where(is_location_in_area(Area(center, radius_miles)))
    return statement.order_by(distance, StoreLocation.id).limit(1).lateral("nearest_location")


def bundle_location(nearest_location: LateralFromClause) -> Bundle[Any]:
    """Select the columns of `select_nearest_location` as the nested row `location`."""
    return Bundle("location", *nearest_location.c)
