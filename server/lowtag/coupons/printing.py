"""The print layout of a coupon: one HTML page that loads nothing, since iOS does not wait."""

import re
from dataclasses import dataclass
from datetime import timedelta, tzinfo

from barcode.charsets import code128  # type: ignore[import-untyped]
from jinja2 import Environment, PackageLoader, StrictUndefined

from lowtag.coupons.schemas import CouponResponse

QUIET_ZONE = "0" * 10
CHECKSUM_MODULUS = 103
TERMINATION_BAR = "11"

environment = Environment(
    loader=PackageLoader("lowtag.coupons"), autoescape=True, undefined=StrictUndefined
)


@dataclass(frozen=True)
class Barcode:
    """Measured in modules, the width of the narrowest bar."""

    width: int
    bar_spans: list[tuple[int, int]]


def build_barcode(code: str) -> Barcode:
    """Encode `code` in Code 128, set B. python-barcode's own encoder drops a leading `99`."""
    values = [code128.START_CODES["B"], *(code128.B[character] for character in code)]
    checksum = sum(max(index, 1) * value for index, value in enumerate(values)) % CHECKSUM_MODULUS
    symbols = "".join(code128.CODES[value] for value in [*values, checksum])
    modules = QUIET_ZONE + symbols + code128.STOP + TERMINATION_BAR + QUIET_ZONE
    return Barcode(len(modules), [bar.span() for bar in re.finditer("1+", modules)])


def render_coupon_page(coupon: CouponResponse, time_zone: tzinfo) -> str:
    # A coupon that expires at midnight is valid through the day before.
    last_valid_time = coupon.expires_at and coupon.expires_at - timedelta(seconds=1)
    return environment.get_template("coupon.html").render(
        coupon=coupon,
        barcode=build_barcode(coupon.code) if coupon.code else None,
        last_day=last_valid_time and last_valid_time.astimezone(time_zone).date(),
    )
