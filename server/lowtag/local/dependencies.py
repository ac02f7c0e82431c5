from typing import Annotated

from fastapi import Depends, Header

from lowtag.core.errors import InvalidInputError
from lowtag.local.areas import Point

COORDINATE_PATTERN = r"-?[0-9]{1,3}(\.[0-9]{1,20})?"

GeoPositionHeader = Annotated[
    str | None,
    Header(
        alias="Geo-Position",
        pattern=f"^{COORDINATE_PATTERN}; ?{COORDINATE_PATTERN}$",
        description="`latitude;longitude`. It is a header because access logs record URLs.",
    ),
]


async def parse_position(header: GeoPositionHeader = None) -> Point | None:
    if header is None:
        return None
    lat, lng = map(float, header.split(";"))
    if abs(lat) > 90 or abs(lng) > 180:
        raise InvalidInputError(
            "invalid_position",
            "Geo-Position needs a latitude within 90 and a longitude within 180 degrees",
            field="Geo-Position",
        )
    return Point(lat, lng)


ShopperPosition = Annotated[Point | None, Depends(parse_position)]
