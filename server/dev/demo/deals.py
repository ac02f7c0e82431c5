"""Publishes one batch of demo deals a day, and expires the previous batch."""

import random
from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.deal_texts import COUPON_WORDS, NOTES, SOURCE_SITES
from dev.demo.images import build_product_image_path
from dev.demo.offers import OfferPlan
from dev.demo.prices import create_random, round_to_retail_price, simulate_price
from dev.demo.products import Availability
from dev.demo.stores import ELECTRONICS
from lowtag.catalog.models import Category, Condition, Product
from lowtag.deals.models import Deal, DealState
from lowtag.deals.offers import sweep_deals
from lowtag.deals.schemas import DealFields
from lowtag.deals.service import create_deal, expire_deal, publish_deal

# Ends the link of each demo deal, which tells it apart from a deal that a developer added.
URL_SUFFIX = "?ref=lowtag-demo"
LIVE_DEAL_COUNT = 66
EXPIRED_DEAL_COUNT = 8
NEWEST_DEAL_AGE = timedelta(minutes=12)

# The top of the feed: (part number, store, price in cents, age, coupon code, note).
HEADLINE_DEALS = (
    (
        "AU-Q45",
        "Voltmart",
        11900,
        NEWEST_DEAL_AGE,
        "QUIET20",
        "Our favorite headphones under $200. The battery lasts about 40 hours, and they fold flat.",
    ),
    (
        "NA14-512S",
        "Office Hub",
        64999,
        timedelta(minutes=25),
        None,
        "This is the 16GB model, the one to get. It weighs 2.7 lb and has no fan.",
    ),
    (
        "K55-OL9",
        "Circuit Bay",
        79700,
        timedelta(minutes=34),
        None,
        "Deep blacks and four HDMI 2.1 ports. Best in a room where you can dim the lights.",
    ),
)


@dataclass(frozen=True)
class DealPlan:
    fields: DealFields
    published_at: datetime


def get_next_midnight(now: datetime) -> datetime:
    """Return the end of today in this computer's time zone, which a test phone shares."""
    return datetime.combine(now.astimezone().date() + timedelta(days=1), time.min).astimezone()


def build_deal_fields(offer: OfferPlan, product: Product, price_cents: int) -> DealFields:
    return DealFields(
        product_id=product.id,
        store_id=offer.store.row.id,
        location_id=offer.location.id if offer.location else None,
        local=offer.location is not None,
        title=product.title,
        condition=offer.condition,
        deal_price_cents=price_cents,
        list_price_cents=offer.product.list_price_cents,
        url=f"{offer.store.row.website_url}/products/{offer.product.upc}{URL_SUFFIX}",
    )


def plan_headline_deals(
    offers: list[OfferPlan], products: dict[str | None, Product], now: datetime
) -> list[DealPlan]:
    offer_index = {(offer.product.part_number, offer.store.row.name): offer for offer in offers}
    plans = []
    for part_number, store_name, price_cents, age, coupon_code, note in HEADLINE_DEALS:
        offer = offer_index[part_number, store_name]
        fields = build_deal_fields(offer, products[offer.product.gtin], price_cents)
        fields.coupon_code = coupon_code
        fields.note = note
        fields.expires_at = get_next_midnight(now) + timedelta(days=2)
        plans.append(DealPlan(fields, now - age))
    return plans


def plan_deal_without_product(offers: list[OfferPlan], now: datetime) -> DealPlan:
    store = next(offer.store.row for offer in offers if offer.store.row.name == "Stride & Stitch")
    fields = DealFields(
        store_id=store.id,
        title="Any three Loomfield T-shirts, mix and match",
        category=Category.APPAREL,
        image_url=build_product_image_path("t-shirt", "red", 29),
        deal_price_cents=4500,
        list_price_cents=8400,
        coupon_code="THREEFOR45",
        note="Add any three cotton T-shirts to your cart, then enter the code. Merino is excluded.",
        url=f"{store.website_url}/t-shirts{URL_SUFFIX}",
        expires_at=get_next_midnight(now) + timedelta(days=5),
    )
    return DealPlan(fields, now - timedelta(hours=5))


def generate_deal_fields(
    offers: list[OfferPlan], product: Product, generator: random.Random, price_date: date
) -> DealFields:
    """Return a deal at one of the product's `offers`, below the lowest new price."""
    local_offers = [offer for offer in offers if offer.location]
    online_offers = [offer for offer in offers if not offer.location]
    is_local = local_offers and generator.random() < 0.55
    offer = generator.choice(local_offers if is_local else online_offers)
    demo_product = offer.product
    lowest_cents = min(
        simulate_price(
            demo_product.part_number,
            other.store.row.name,
            demo_product.list_price_cents,
            price_date,
        ).price_cents
        for other in offers
    )
    price_ratio = generator.choice((0.92, 0.87, 0.82, 0.78, 0.74, 0.7, 0.63))
    if offer.condition is not Condition.NEW:
        price_ratio = min(price_ratio, 0.74)

    fields = build_deal_fields(offer, product, round_to_retail_price(lowest_cents * price_ratio))
    fields.featured = generator.random() < 0.08
    fields.note = generator.choice(NOTES[product.category])
    fields.source_site = generator.choice(SOURCE_SITES)
    if not is_local and generator.random() < 0.35:
        fields.coupon_code = f"{generator.choice(COUPON_WORDS)}{generator.randint(2, 9) * 5}"
    return fields


def plan_generated_deals(
    offers: list[OfferPlan], products: dict[str | None, Product], now: datetime, price_date: date
) -> list[DealPlan]:
    generator = create_random("deals")
    offers_by_gtin = defaultdict(list)
    for offer in offers:
        if offer.product.availability in (Availability.REGULAR, Availability.MARKETPLACE_ONLY):
            offers_by_gtin[offer.product.gtin].append(offer)

    def draw_rank(gtin: str) -> float:
        """Return a random sort key that favors electronics, the feed's main subject."""
        return generator.random() * (1 if products[gtin].category in ELECTRONICS else 1.8)

    plans = []
    gtins = sorted(offers_by_gtin, key=draw_rank)[: LIVE_DEAL_COUNT + EXPIRED_DEAL_COUNT]
    for index, gtin in enumerate(gtins):
        fields = generate_deal_fields(offers_by_gtin[gtin], products[gtin], generator, price_date)
        if index < LIVE_DEAL_COUNT:
            published_at = now - timedelta(minutes=48 + index * 17 + index**2)
            remaining_days = generator.choice((0, 0, 1, 2, 4, 6, 13, None))
            if remaining_days is not None:
                fields.expires_at = get_next_midnight(now) + timedelta(days=remaining_days)
        else:
            published_at = now - timedelta(days=generator.randint(5, 12))
            fields.expires_at = published_at + timedelta(days=3)
        plans.append(DealPlan(fields, published_at))
    return plans


def load_deals(session: Session, offers: list[OfferPlan], now: datetime, price_date: date) -> None:
    """Replace the live demo deals with a new batch, unless today's batch is already published."""
    live_deals = session.scalars(
        select(Deal).where(Deal.url.endswith(URL_SUFFIX), Deal.state == DealState.LIVE)
    ).all()
    batch_start = get_next_midnight(now) - timedelta(days=1) - NEWEST_DEAL_AGE
    if any(deal.starts_at >= batch_start for deal in live_deals):
        return
    for deal in live_deals:
        expire_deal(session, deal.id, now)

    gtins = {offer.product.gtin for offer in offers}
    products = {
        product.gtin: product
        for product in session.scalars(select(Product).where(Product.gtin.in_(gtins)))
    }
    for plan in (
        *plan_headline_deals(offers, products, now),
        plan_deal_without_product(offers, now),
        *plan_generated_deals(offers, products, now, price_date),
    ):
        deal = create_deal(session, plan.fields, None, plan.published_at)
        publish_deal(session, deal.id, plan.published_at)
    sweep_deals(session, now)
