"""Applies the prices that a file announced: the start and the end of a sale."""

from collections.abc import Iterator
from dataclasses import replace
from datetime import datetime

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from lowtag.catalog.bulk import is_any_of
from lowtag.catalog.inputs import OfferInput
from lowtag.catalog.models import Offer
from lowtag.catalog.writing import BATCH_SIZE, RETAINED_COLUMNS, lock_catalog, write_offers

SCHEDULE_COLUMNS = (Offer.next_price_at, Offer.next_price_cents, Offer.next_price_ends_at)


def apply_scheduled_prices(session: Session, now: datetime) -> int:
    """Apply one batch of the prices that are due. Commit and repeat until it returns 0."""
    is_due = Offer.next_price_at <= now
    # Most calls find nothing, and those must not wait for an import's batch.
    if not session.scalar(select(select(Offer.id).where(is_due).exists())):
        return 0
    lock_catalog(session)
    columns = (*RETAINED_COLUMNS, Offer.price_cents, Offer.shipping_cents, Offer.in_stock)
    statement = select(Offer.id, *columns, *SCHEDULE_COLUMNS).where(is_due).limit(BATCH_SIZE)
    offers = {offer.id: offer._asdict() for offer in session.execute(statement)}
    # A price that is held for review changes no offer, and must not be due again.
    session.connection().execute(
        update(Offer).where(is_any_of(Offer.id, offers)).values(dict.fromkeys(SCHEDULE_COLUMNS))
    )
    rows: list[OfferInput] = []
    for offer in offers.values():
        del offer["id"]
        rows += advance_schedule(OfferInput(**offer), now)
    write_offers(session, rows, now)
    return len(offers)


def advance_schedule(row: OfferInput, now: datetime) -> Iterator[OfferInput]:
    """Yield `row` as it is after each of its scheduled changes up to `now`."""
    while row.next_price_at is not None and row.next_price_at <= now:
        row = replace(
            row,
            seen_at=row.next_price_at,
            price_cents=row.next_price_cents,
            in_stock=row.in_stock and row.next_price_cents is not None,
            next_price_at=row.next_price_ends_at,
            next_price_cents=row.price_cents if row.next_price_ends_at else None,
            next_price_ends_at=None,
        )
        yield row
