"""US ZIP codes and their coordinates, which are GeoNames's (CC BY 4.0)."""

import functools
import re
from dataclasses import dataclass

import zipcodes

from lowtag.core.errors import InvalidInputError

ZIP_PATTERN = re.compile(r"([0-9]{5})(?:[- ]?[0-9]{4})?")
PREFIX_LENGTH = 3


@dataclass(frozen=True)
class ZipLocation:
    zip: str
    city: str
    state: str
    lat: float
    lng: float


@functools.cache
def load_zip_locations(prefix: str) -> dict[str, ZipLocation]:
    """Each call of the package scans all codes, so one call loads all that start with `prefix`."""
    entries = zipcodes.similar_to(prefix)  # type: ignore[no-untyped-call] # It has no annotations.
    locations = (
        ZipLocation(
            each["zip_code"], each["city"], each["state"], float(each["lat"]), float(each["long"])
        )
        for each in entries
    )
    return {location.zip: location for location in locations}


def locate_zip(text: str, *, field: str = "zip") -> ZipLocation:
    """Return the center of a ZIP or ZIP+4 code. `field` names the input in errors."""
    match = ZIP_PATTERN.fullmatch(text.strip())
    if match is None:
        raise InvalidInputError("invalid_zip", f"{field} must have 5 digits", field=field)
    zip_code = match[1]
    location = load_zip_locations(zip_code[:PREFIX_LENGTH]).get(zip_code)
    if location is None:
        raise InvalidInputError("unknown_zip", f"ZIP code {zip_code} does not exist", field=field)
    # The package gives 0, 0 for codes without a location, such as military ones.
    if location.lat == location.lng == 0:
        raise InvalidInputError(
            "zip_without_coordinates", f"ZIP code {zip_code} has no coordinates", field=field
        )
    return location
