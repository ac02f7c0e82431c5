import math
import random

import pytest
import zipcodes
from sqlalchemy import select

from lowtag.catalog.models import StoreLocation
from lowtag.local.areas import DISTANCE_MILES, IS_LOCATION_IN_AREA, Area, Point, build_zip_area
from tests.catalog.factories import create_location, create_store


def calculate_miles(start, end):
    """The distance from the chord between unit vectors, independently of the haversine."""

    def build_vector(point):
        lat, lng = math.radians(point.lat), math.radians(point.lng)
        return math.cos(lat) * math.cos(lng), math.cos(lat) * math.sin(lng), math.sin(lat)

    return 2 * 3958.8 * math.asin(math.dist(build_vector(start), build_vector(end)) / 2)


def load_distances(session, area):
    statement = select(StoreLocation.id, DISTANCE_MILES).where(IS_LOCATION_IN_AREA)
    return dict(session.execute(statement, area.build_parameters()).all())


def test_radius_results_equal_brute_force_for_200_random_zip_codes(session):
    generator = random.Random(1)
    entries = [entry for entry in zipcodes.list_all() if float(entry["lat"])]
    areas = [
        build_zip_area(entry["zip_code"], generator.choice([5, 10, 25]))
        for entry in generator.sample(entries, 200)
    ]
    store = create_store(session)
    locations = [
        create_location(
            session,
            store,
            lat=area.center.lat + generator.gauss(0, area.radius_miles / 100),
            lng=area.center.lng + generator.gauss(0, area.radius_miles / 100),
        )
        for area in areas * 3
    ]

    for area in areas:
        distances = {location.id: calculate_miles(area.center, location) for location in locations}
        expected = {key: miles for key, miles in distances.items() if miles <= area.radius_miles}
        assert load_distances(session, area) == pytest.approx(expected)


@pytest.mark.parametrize(
    ("center", "lat", "lng"), [(Point(51.9, 179.95), 51.9, -179.95), (Point(89.95, 0), 89.95, 180)]
)
def test_area_extends_across_the_antimeridian_and_the_pole(session, center, lat, lng):
    location = create_location(session, create_store(session), lat=lat, lng=lng)

    assert list(load_distances(session, Area(center, 10))) == [location.id]


def test_repr_omits_coordinates():
    assert "40.7" not in repr(Area(Point(40.75, -73.99)))
