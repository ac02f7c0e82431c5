"""What the demo source publishes. Everything is a function of the time."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache

from dev.demo.prices import create_random, round_to_retail_price, simulate_price
from dev.demo.products import Availability, DemoProduct, read_products
from dev.demo.stores import ELECTRONICS

STORE_NAME = "Tickwell"
STORE_URL = "https://tickwell.example"
STORE_PRODUCT_COUNT = 12
PRICE_PERIOD = timedelta(minutes=5)
PRICE_RATIOS = (0.94, 0.97, 1, 1, 1.03)
POST_PERIOD = timedelta(minutes=3)
POST_COUNT = 6


@dataclass(frozen=True)
class DemoPost:
    number: int
    product: DemoProduct
    store_name: str
    price_cents: int
    coupon_code: str | None


@cache
def list_electronics() -> list[DemoProduct]:
    return [
        product
        for product in read_products()
        if product.category in ELECTRONICS and product.availability is Availability.REGULAR
    ]


def list_store_products() -> list[DemoProduct]:
    return create_random(STORE_NAME).sample(list_electronics(), STORE_PRODUCT_COUNT)


def get_period_number(period: timedelta, now: datetime) -> int:
    return int(now.timestamp() // period.total_seconds())


def calculate_store_price(product: DemoProduct, now: datetime) -> int:
    daily_price = simulate_price(
        product.part_number, STORE_NAME, product.list_price_cents, now.date()
    )
    generator = create_random(product.upc, get_period_number(PRICE_PERIOD, now))
    return round_to_retail_price(daily_price.price_cents * generator.choice(PRICE_RATIOS))


def list_posts(now: datetime) -> list[DemoPost]:
    latest_number = get_period_number(POST_PERIOD, now)
    return [create_post(latest_number - age) for age in range(POST_COUNT)]


def create_post(number: int) -> DemoPost:
    generator = create_random("post", number)
    product = list_electronics()[number % len(list_electronics())]
    return DemoPost(
        number=number,
        product=product,
        # The catalog lacks Gadget Harbor, so some drafts need a curator to choose the store.
        store_name=generator.choice(["Voltmart", "Circuit Bay", "ByteBarn", "Gadget Harbor"]),
        price_cents=round_to_retail_price(product.list_price_cents * generator.uniform(0.58, 0.8)),
        coupon_code=generator.choice([None, None, "SAVEMORE", "FLASH15"]),
    )
