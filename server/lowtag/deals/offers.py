"""Keeps the offer of each live deal with a product in step with the deal."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select, update
from sqlalchemy.orm import Session

from lowtag.catalog.bulk import is_any_of
from lowtag.catalog.inputs import OfferInput
from lowtag.catalog.models import Offer, OfferOrigin
from lowtag.catalog.queries import OFFER_ORDER
from lowtag.catalog.writing import lock_catalog, withdraw_offers, write_offers
from lowtag.deals.feed import DEALS_QUERY, build_live_conditions
from lowtag.deals.models import Deal, DealState

# A deal names no shipping cost, so its offer takes that of the store's regular online offer.
STORE_SHIPPING_CENTS = (
    select(Offer.shipping_cents)
    .where(Offer.product_id == Deal.product_id, Offer.store_id == Deal.store_id)
    .where(Offer.deal_id.is_(None), ~Offer.local, ~Deal.local)
    .order_by(Offer.condition != Deal.condition, *OFFER_ORDER)
    .limit(1)
    .scalar_subquery()
    .label("shipping_cents")
)


def build_offered_conditions(now: datetime) -> list[ColumnElement[bool]]:
    """A deal whose price has changed is no offer, since a shopper can no longer get that price."""
    return [*build_live_conditions(now), Deal.product_id.is_not(None), ~Deal.price_changed]


def synchronize_offers(session: Session, deal_ids: Sequence[UUID], now: datetime) -> None:
    """Write the offers of those deals that are offered, and end every other offer of theirs."""
    offered_deals = session.execute(
        DEALS_QUERY.add_columns(STORE_SHIPPING_CENTS).where(
            is_any_of(Deal.id, deal_ids), *build_offered_conditions(now)
        )
    )
    rows = [
        OfferInput(
            deal_id=deal.id,
            product_id=deal.product_id,
            store_id=deal.store_id,
            location_id=deal.location_id,
            local=deal.local,
            condition=deal.condition,
            price_cents=deal.deal_price_cents,
            shipping_cents=deal.shipping_cents,
            url=deal.url,
            ends_at=deal.expires_at,
        )
        for deal in offered_deals
    ]
    results = write_offers(session, rows, now, OfferOrigin.DEAL) if rows else []
    is_obsolete = is_any_of(Offer.deal_id, deal_ids) & ~is_any_of(
        Offer.id, [result.offer_id for result in results]
    )
    session.execute(
        update(Offer)
        .where(is_obsolete)
        .values(ends_at=func.least(Offer.ends_at, now))
        .execution_options(synchronize_session=False)
    )
    withdraw_offers(session, is_obsolete, now)


def sweep_deals(session: Session, now: datetime) -> int:
    """Store the starts and ends that have passed, and return the number of such deals.

    The feed and the product page are right without it. It updates stored lowest totals and search,
    and adds the offers of scheduled deals.
    """
    lock_catalog(session)
    ended_ids = session.scalars(
        update(Deal)
        .where(Deal.state == DealState.LIVE, Deal.expires_at <= now)
        .values(state=DealState.EXPIRED)
        .returning(Deal.id)
    ).all()
    started_ids = session.scalars(
        select(Deal.id).where(
            *build_offered_conditions(now),
            ~exists().where(Offer.deal_id == Deal.id, Offer.in_stock),
        )
    ).all()
    deal_ids = [*ended_ids, *started_ids]
    if deal_ids:
        synchronize_offers(session, deal_ids, now)
    # An expiry that raced with an edit can have left its offer in stock.
    withdraw_offers(session, Offer.deal_id.is_not(None) & (Offer.ends_at <= now), now)
    return len(deal_ids)
