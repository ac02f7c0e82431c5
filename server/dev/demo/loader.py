"""Loads the demo into an empty database, and keeps a loaded demo current."""

from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.accounts import load_accounts
from dev.demo.coupons import load_coupons
from dev.demo.deals import load_deals
from dev.demo.offers import load_offers, plan_offers
from dev.demo.products import read_products
from dev.demo.stores import MARKETPLACE, find_demo_store, load_stores
from lowtag.catalog.models import Store
from lowtag.core.settings import Settings


def load_demo_data(
    session: Session, settings: Settings, now: datetime, price_date: date | None = None
) -> None:
    """Load or refresh the demo, unless the database holds another catalog. The caller commits.

    With `price_date`, today has the simulated prices of that date, and the history shifts with it.
    """
    has_stores = session.scalar(select(Store.id).limit(1)) is not None
    if has_stores and find_demo_store(session, MARKETPLACE) is None:
        return

    stores = load_stores(session)
    plans = [plan for product in read_products() for plan in plan_offers(product, stores)]
    load_offers(session, plans, now, price_date)
    load_deals(session, plans, now, price_date or now.date())
    load_coupons(session, now)
    load_accounts(session, now)
