"""Flags the live deals whose store now charges more or is out of stock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, case, false, func, select, update
from sqlalchemy.orm import Session

from lowtag.catalog.models import MAX_PRICE_CENTS, Offer, PricePoint
from lowtag.catalog.writing import lock_catalog
from lowtag.deals.feed import build_live_conditions
from lowtag.deals.models import Deal
from lowtag.deals.offers import synchronize_offers
from lowtag.sources.models import FlagDismissal, PageCheck


def select_dismissal(column: SQLColumnExpression[object]) -> SQLColumnExpression[object]:
    """Select `column` of the deal's dismissal, or NULL if it has none since its publication."""
    return (
        select(column)
        .where(FlagDismissal.deal_id == Deal.id, FlagDismissal.dismissed_at >= Deal.published_at)
        .correlate(Deal)
        .scalar_subquery()
    )


CONFIRMED_AT = func.coalesce(select_dismissal(FlagDismissal.dismissed_at), Deal.published_at)
"""When a curator last confirmed the deal, by publishing it or by dismissing its flag."""
IS_DEAL_PAGE = (PageCheck.store_id == Deal.store_id) & (PageCheck.url == Deal.url) & ~Deal.local


def flag_changed_deals(session: Session, now: datetime, *conditions: ColumnElement[bool]) -> None:
    """Set or clear `price_changed` from what the store has shown since CONFIRMED_AT.

    The deal's own page takes precedence over the store's offers of the deal's product. A
    deal's own offer is withdrawn or restored with its flag.
    """
    baseline_cents = select_baseline_price()
    page_limit_cents = func.greatest(
        case((Deal.coupon_code.is_(None), Deal.deal_price_cents), else_=baseline_cents),
        select_dismissal(FlagDismissal.page_price_cents),
    )
    page_verdict = (
        select(PageCheck.in_stock.is_(False) | (PageCheck.price_cents > page_limit_cents))
        .where(IS_DEAL_PAGE, PageCheck.read_at > CONFIRMED_AT)
        .scalar_subquery()
    )
    offer_verdict = (
        select(func.bool_and(~Offer.in_stock | (Offer.price_cents > baseline_cents)))
        .where(*build_store_offer_conditions(), Offer.seen_at > CONFIRMED_AT)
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


def dismiss_flag(session: Session, deal_id: UUID, now: datetime) -> None:
    """Accept what the store lists at `now`. The caller holds the catalog's lock."""
    page_price_cents = session.scalar(
        select(PageCheck.price_cents).join(Deal, IS_DEAL_PAGE).where(Deal.id == deal_id)
    )
    session.merge(
        FlagDismissal(deal_id=deal_id, dismissed_at=now, page_price_cents=page_price_cents)
    )
    session.flush()
    flag_changed_deals(session, now, Deal.id == deal_id)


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
    """Select the store's lowest price since CONFIRMED_AT, or the deal's price if that is higher.

    A store lists the price before a coupon or a member discount, so only a rise is a change.
    """
    prices = (
        select(PricePoint.price_cents)
        .join(Offer, Offer.id == PricePoint.offer_id)
        .where(*build_store_offer_conditions(), PricePoint.product_id == Deal.product_id)
        .limit(1)
        .correlate(Deal)
    )
    earlier_prices = prices.where(PricePoint.at <= CONFIRMED_AT).order_by(PricePoint.at.desc())
    later_prices = prices.where(PricePoint.at > CONFIRMED_AT).order_by(PricePoint.price_cents)
    initial_cents = func.coalesce(
        earlier_prices.scalar_subquery(),
        case((Deal.coupon_code.is_(None), Deal.deal_price_cents)),
        Deal.list_price_cents,
        MAX_PRICE_CENTS,
    )
    lowest_cents = func.least(initial_cents, later_prices.scalar_subquery())
    return func.greatest(Deal.deal_price_cents, lowest_cents)
