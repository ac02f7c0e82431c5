"""The print layout of a coupon: one HTML page that loads nothing, since iOS does not wait."""

from datetime import timedelta, tzinfo

from jinja2 import Environment, PackageLoader, StrictUndefined

from lowtag.coupons.schemas import CouponResponse

environment = Environment(
    loader=PackageLoader("lowtag.coupons"), autoescape=True, undefined=StrictUndefined
)


def render_coupon_page(coupon: CouponResponse, time_zone: tzinfo) -> str:
    # A coupon that expires at midnight is valid through the day before.
    last_valid_time = coupon.expires_at and coupon.expires_at - timedelta(seconds=1)
    return environment.get_template("coupon.html").render(
        coupon=coupon, last_day=last_valid_time and last_valid_time.astimezone(time_zone).date()
    )
