"""Turns a record of a location file into a store location's fields."""

import re
from typing import TypedDict

from lowtag.core.errors import InvalidInputError
from lowtag.geography.zip_codes import locate_zip
from lowtag.imports.columns import Record
from lowtag.imports.errors import InvalidValueError, quote_value
from lowtag.imports.values import clean_text, parse_code, parse_field

MAX_TEXT_LENGTH = 200

# A spreadsheet drops up to two leading zeros, from a ZIP (00501) or an undashed ZIP+4.
_ZIP = re.compile(r"([0-9]{3,5})(?:[- ]?[0-9]{4})??")
_DEGREES = re.compile(r"[+-]?[0-9]{1,3}(?:[.,][0-9]+)?")


class LocationRow(TypedDict):
    store_code: str
    name: str
    address: str
    city: str
    state: str
    zip: str
    lat: float
    lng: float


def parse_location(record: Record) -> LocationRow:
    """Parse `record`. A row without coordinates is placed at the center of its ZIP code."""
    values = record.values
    if record.fault:
        raise InvalidValueError(record.fault)
    for field, value in values.items():
        if len(value) > MAX_TEXT_LENGTH:
            raise InvalidValueError(f"{field} exceeds {MAX_TEXT_LENGTH} characters")
    store_code = parse_field(values, "store_code", parse_code)
    zip_code = parse_field(values, "zip", parse_zip)
    if store_code is None or zip_code is None:
        raise InvalidValueError(f"{'store_code' if store_code is None else 'zip'} is empty")
    lat, lng = _parse_coordinates(values) or _locate_zip_center(zip_code)
    return LocationRow(
        store_code=store_code,
        name=clean_text(values.get("name")) or "",
        address=clean_text(values.get("address")) or "",
        city=clean_text(values.get("city")) or "",
        state=clean_text(values.get("state")) or "",
        zip=zip_code,
        lat=lat,
        lng=lng,
    )


def parse_zip(text: str) -> str:
    """Return the five digits of a ZIP or ZIP+4 code, restoring leading zeros."""
    match = _ZIP.fullmatch(parse_code(text) or "")
    if match is None:
        raise InvalidValueError(f"{quote_value(text)} is not a ZIP or ZIP+4 code")
    return match[1].zfill(5)


def _parse_coordinates(values: dict[str, str]) -> tuple[float, float] | None:
    lat = parse_field(values, "lat", _parse_degrees)
    lng = parse_field(values, "lng", _parse_degrees)
    # Exports write 0, 0 for an address that was never geocoded.
    if not lat and not lng:
        return None
    if lat is None or lng is None:
        raise InvalidValueError("lat and lng must both be present or both be empty")
    # US territory lies west of 60° W or, in the Pacific, east of 130° E.
    if not (-15 <= lat <= 72 and (-180 <= lng <= -60 or 130 <= lng <= 180)):
        raise InvalidValueError(
            f"lat {lat} and lng {lng} are outside the US; check their order and signs"
        )
    return lat, lng


def _parse_degrees(text: str) -> float:
    number = text.replace("\N{MINUS SIGN}", "-").removesuffix("°")
    if not _DEGREES.fullmatch(number):
        raise InvalidValueError(f"{quote_value(text)} is not in decimal degrees, like -73.9967")
    return float(number.replace(",", "."))


def _locate_zip_center(zip_code: str) -> tuple[float, float]:
    try:
        center = locate_zip(zip_code)
    except InvalidInputError as error:
        raise InvalidValueError(f"lat and lng are empty, and {error.detail}") from None
    return center.lat, center.lng
