"""US ZIP codes and their coordinates, which are GeoNames's (CC BY 4.0)."""

import functools
import re
from dataclasses import dataclass

import zipcodes

from lowtag.core.errors import InvalidInputError

ZIP_PATTERN = re.compile(r"([0-9]{5})(?:[- ]?[0-9]{4})?")


@dataclass(frozen=True)
class ZipLocation:
    zip: str
    city: str
    state: str
    lat: float
    lng: float


@functools.cache
def find_zip_location(zip_code: str) -> ZipLocation | None:
    """Cached, because the package scans all codes. There are at most 100,000 arguments."""
    entries = zipcodes.matching(zip_code)  # type: ignore[no-untyped-call] # It has no annotations.
    if not entries:
        return None
    entry = entries[0]
    lat, lng = float(entry["lat"]), float(entry["long"])
    return ZipLocation(zip_code, entry["city"], entry["state"], lat, lng)


def locate_zip(text: str, *, field: str = "zip") -> ZipLocation:
    """Return the center of a ZIP or ZIP+4 code. `field` names the input in errors."""
    match = ZIP_PATTERN.fullmatch(text.strip())
    if match is None:
        raise InvalidInputError("invalid_zip", f"{field} must have 5 digits", field=field)
    zip_code = match[1]
    location = find_zip_location(zip_code)
    if location is None:
        raise InvalidInputError("unknown_zip", f"ZIP code {zip_code} does not exist", field=field)
    # The package gives 0, 0 for codes without a location, such as military ones.
    if location.lat == location.lng == 0:
        raise InvalidInputError(
            "zip_without_coordinates", f"ZIP code {zip_code} has no coordinates", field=field
        )
    return location
