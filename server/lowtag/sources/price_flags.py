"""Flags the live deals whose store now charges more or is out of stock."""

from datetime import datetime

from sqlalchemy import ColumnElement, SQLColumnExpression, case, false, func, select, update
from sqlalchemy.orm import Session

from lowtag.catalog.models import MAX_PRICE_CENTS, Offer, PricePoint
from lowtag.catalog.writing import lock_catalog
from lowtag.deals.feed import build_live_conditions
from lowtag.deals.models import Deal
from lowtag.deals.offers import synchronize_offers
from lowtag.sources.models import PageCheck


def flag_changed_deals(session: Session, now: datetime, *conditions: ColumnElement[bool]) -> None:
    """Set or clear `price_changed` from what the store has shown since the deal's publication.

    The deal's own page takes precedence over the store's offers of the deal's product. A
    deal's own offer is withdrawn or restored with its flag.
    """
    baseline_cents = select_baseline_price()
    page_limit_cents = case(
        (Deal.coupon_code.is_(None), Deal.deal_price_cents), else_=baseline_cents
    )
    page_verdict = (
        select(PageCheck.in_stock.is_(False) | (PageCheck.price_cents > page_limit_cents))
        .where(PageCheck.store_id == Deal.store_id, PageCheck.url == Deal.url, ~Deal.local)
        .where(PageCheck.read_at > Deal.published_at)
        .scalar_subquery()
    )
    offer_verdict = (
        select(func.bool_and(~Offer.in_stock | (Offer.price_cents > baseline_cents)))
        .where(*build_store_offer_conditions(), Offer.seen_at > Deal.published_at)
        .scalar_subquery()
    )
    is_changed = func.coalesce(page_verdict, offer_verdict, false())
    lock_catalog(session)
    deal_ids = session.scalars(
        update(Deal)
        .where(*conditions, *build_live_conditions(now), Deal.price_changed != is_changed)
        .values(price_changed=is_changed)
        .returning(Deal.id)
        .execution_options(synchronize_session=False)
    ).all()
    if deal_ids:
        synchronize_offers(session, deal_ids, now)


def build_store_offer_conditions() -> list[ColumnElement[bool]]:
    return [
        Offer.product_id == Deal.product_id,
        Offer.store_id == Deal.store_id,
        Offer.condition == Deal.condition,
        Offer.local == Deal.local,
        Deal.location_id.is_(None) | (Offer.location_id == Deal.location_id),
        Offer.deal_id.is_(None),
    ]


def select_baseline_price() -> SQLColumnExpression[int | None]:
    """Select the lowest price that the store has listed during the deal, or the deal's if higher.

    A store lists the price before a coupon or a member discount, so only a rise is a change.
    """
    prices = (
        select(PricePoint.price_cents)
        .join(Offer, Offer.id == PricePoint.offer_id)
        .where(*build_store_offer_conditions(), PricePoint.product_id == Deal.product_id)
        .limit(1)
        .correlate(Deal)
    )
    earlier_prices = prices.where(PricePoint.at <= Deal.published_at).order_by(PricePoint.at.desc())
    later_prices = prices.where(PricePoint.at > Deal.published_at).order_by(PricePoint.price_cents)
    initial_cents = func.coalesce(
        earlier_prices.scalar_subquery(),
        case((Deal.coupon_code.is_(None), Deal.deal_price_cents)),
        Deal.list_price_cents,
        MAX_PRICE_CENTS,
    )
    lowest_cents = func.least(initial_cents, later_prices.scalar_subquery())
    return func.greatest(Deal.deal_price_cents, lowest_cents)
