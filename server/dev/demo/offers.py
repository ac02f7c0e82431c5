"""Chooses which stores sell each product, and writes the offers with their price history."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.prices import create_random, simulate_price, simulate_price_changes
from dev.demo.products import Availability, DemoProduct
from dev.demo.stores import ELECTRONICS, MARKETPLACE, LoadedStore
from lowtag.catalog.inputs import OfferInput
from lowtag.catalog.models import Condition, Offer, StoreKind, StoreLocation
from lowtag.catalog.writing import write_offers

SKU_PREFIX = "demo-"
HISTORY_DAYS = 372
NEW_RELEASE_HISTORY_DAYS = 11
LOCAL_HISTORY_DAYS = 7
"""Longer than any live deal is old, or the first local price would flag the deal as changed."""
FORCED_STOCK_DAYS = 45
CONDITION_PRICE_RATIOS = {
    Condition.NEW: 1,
    Condition.OPEN_BOX: 0.9,
    Condition.REFURBISHED: 0.84,
    Condition.USED: 0.78,
}


@dataclass(frozen=True)
class OfferPlan:
    product: DemoProduct
    store: LoadedStore
    history_days: int = HISTORY_DAYS
    condition: Condition = Condition.NEW
    location: StoreLocation | None = None
    forced_stock: bool | None = None
    """Overrides the simulated stock over the last `FORCED_STOCK_DAYS`."""

    @property
    def store_sku(self) -> str:
        channel = self.location.zip if self.location else "online"
        return f"{SKU_PREFIX}{self.product.upc}-{self.condition}-{channel}"


def plan_offers(product: DemoProduct, stores: dict[str, LoadedStore]) -> list[OfferPlan]:
    generator = create_random("offers", product.part_number)
    sellers = [
        store for store in stores.values() if product.category in store.definition.categories
    ]
    online_plans = [
        OfferPlan(product, store) for store in sellers if store.row.kind is not StoreKind.LOCAL
    ]
    match product.availability:
        case Availability.MARKETPLACE_ONLY:
            return [OfferPlan(product, stores[MARKETPLACE.name], forced_stock=True)]
        case Availability.TWO_OFFERS:
            return [replace(plan, forced_stock=True) for plan in online_plans[1:3]]
        case Availability.SOLD_OUT:
            return [replace(plan, forced_stock=False) for plan in online_plans[:3]]
        case Availability.NEW_RELEASE:
            return [
                replace(plan, history_days=NEW_RELEASE_HISTORY_DAYS, forced_stock=True)
                for plan in online_plans[:3]
            ]
        case Availability.ALL_STORES:
            return [
                replace(plan, forced_stock=plan is not online_plans[-1]) for plan in online_plans
            ]

    plans = generator.sample(online_plans, generator.randint(3, min(4, len(online_plans))))
    plans[0] = replace(plans[0], forced_stock=True)
    if product.category in ELECTRONICS and generator.random() < 0.25:
        condition = generator.choice([Condition.OPEN_BOX, Condition.REFURBISHED, Condition.USED])
        plans.append(replace(plans[-1], condition=condition, history_days=60))
    if generator.random() < 0.45:
        chain = generator.choice([store for store in sellers if store.locations])
        plans += [
            OfferPlan(product, chain, history_days=LOCAL_HISTORY_DAYS, location=location)
            for location in chain.locations
        ]
    return plans


def build_offer_input(
    plan: OfferPlan, price_cents: int, in_stock: bool, seen_at: datetime
) -> OfferInput:
    product, definition = plan.product, plan.store.definition
    free_minimum_cents = definition.free_shipping_minimum_cents
    ships_free = free_minimum_cents is not None and price_cents >= free_minimum_cents
    return OfferInput(
        store_id=plan.store.row.id,
        store_sku=plan.store_sku,
        gtin=product.gtin,
        brand=product.brand,
        part_number=product.part_number,
        title=product.title,
        category=product.category,
        image_url=product.image_path,
        price_cents=price_cents,
        shipping_cents=0 if plan.location or ships_free else definition.shipping_cents,
        in_stock=in_stock,
        condition=plan.condition,
        url=f"{definition.website_url}/products/{product.upc}",
        location_id=plan.location.id if plan.location else None,
        seen_at=seen_at,
    )


def build_observations(
    plan: OfferPlan, last_seen_at: datetime | None, now: datetime, price_date: date | None
) -> Iterator[OfferInput]:
    """Yield the price changes since `last_seen_at`, then a recent check of the current price."""
    product_key, store_key = plan.product.part_number, plan.store.definition.name
    list_cents = round(plan.product.list_price_cents * CONDITION_PRICE_RATIOS[plan.condition])
    check_age = timedelta(minutes=create_random("check", product_key, store_key).randint(4, 300))
    checked_at = now.astimezone(UTC) - check_age
    start = last_seen_at or checked_at - timedelta(days=plan.history_days)
    forced_stock_start = last_seen_at or now - timedelta(days=FORCED_STOCK_DAYS)

    first_day, today = start.astimezone(UTC).date() + timedelta(days=1), checked_at.date()
    price_date = price_date or today
    offset = today - price_date
    changes = simulate_price_changes(
        product_key, store_key, list_cents, first_day - offset, price_date
    )
    observations = [
        (price, datetime.combine(price.day + offset, time.min, UTC)) for price in changes
    ]
    current_price = simulate_price(product_key, store_key, list_cents, price_date)
    observations.append((current_price, checked_at))
    for price, seen_at in observations:
        in_stock = price.in_stock
        if plan.forced_stock is not None and seen_at >= forced_stock_start:
            in_stock = plan.forced_stock
        yield build_offer_input(plan, price.price_cents, in_stock, seen_at)


def get_last_seen_times(session: Session) -> dict[tuple[UUID, str | None], datetime]:
    query = select(Offer.store_id, Offer.store_sku, Offer.seen_at).where(
        Offer.store_sku.startswith(SKU_PREFIX)
    )
    return {(store_id, sku): seen_at for store_id, sku, seen_at in session.execute(query)}


def load_offers(
    session: Session, plans: list[OfferPlan], now: datetime, price_date: date | None
) -> None:
    """Create the planned products and offers, or extend their history up to `now`."""
    last_seen_times = get_last_seen_times(session)
    rows = [
        row
        for plan in plans
        for row in build_observations(
            plan, last_seen_times.get((plan.store.row.id, plan.store_sku)), now, price_date
        )
    ]
    write_offers(session, rows, now)
