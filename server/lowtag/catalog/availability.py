"""Takes offers out of stock when a full snapshot omits them or nothing confirms them."""

from collections import Counter
from collections.abc import Collection, Container, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, union, update
from sqlalchemy.orm import Session

from lowtag.catalog.bulk import is_any_of
from lowtag.catalog.history import MAX_UNCONFIRMED_DURATION
from lowtag.catalog.inputs import OfferInput
from lowtag.catalog.matching import build_listing_key
from lowtag.catalog.models import Listing, Offer, OfferOrigin, Product
from lowtag.catalog.writing import BATCH_SIZE, lock_catalog, withdraw_offers

MAX_MISSING_PERCENT = 20


@dataclass(frozen=True)
class SnapshotResult:
    in_stock_count: int
    """The store's imported in-stock offers, including the missing ones."""
    missing_count: int
    applied: bool
    """False when too many offers are missing, so that none was taken out of stock."""


def mark_offers_listed(
    session: Session, store_id: UUID, rows: Collection[OfferInput], now: datetime
) -> Sequence[UUID]:
    """Count the offers of rejected `rows` as present in a snapshot, and return their ids."""
    lock_catalog(session)
    listing_keys = [key for key in map(build_listing_key, rows) if "\x00" not in key]
    gtins = [row.gtin for row in rows if row.gtin]
    product_ids = union(
        select(Listing.product_id).where(
            Listing.store_id == store_id, is_any_of(Listing.key, listing_keys)
        ),
        select(Product.id).where(is_any_of(Product.gtin, gtins)),
    )
    return session.scalars(
        update(Offer)
        .where(Offer.store_id == store_id, Offer.product_id.in_(product_ids))
        .values(listed_at=func.greatest(Offer.listed_at, now))
        .returning(Offer.id)
        .execution_options(synchronize_session=False)
    ).all()


def is_in_snapshot(store_id: UUID, started_at: datetime) -> ColumnElement[bool]:
    """The offers that the import creates are left out: they would make any loss look small."""
    is_imported = (Offer.store_id == store_id) & (Offer.origin == OfferOrigin.IMPORT)
    return is_imported & Offer.in_stock & (Offer.created_at < started_at)


def evaluate_snapshot(in_stock_count: int, missing_count: int, force: bool) -> SnapshotResult:
    applied = force or missing_count * 100 <= in_stock_count * MAX_MISSING_PERCENT
    return SnapshotResult(in_stock_count, missing_count, applied)


def preview_snapshot(
    session: Session, store_id: UUID, started_at: datetime, listed_ids: Container[UUID], force: bool
) -> SnapshotResult:
    """Return what `finish_snapshot` would, had the offers `listed_ids` been written."""
    statement = select(Offer.id).where(is_in_snapshot(store_id, started_at))
    offer_ids = session.scalars(statement.execution_options(yield_per=BATCH_SIZE))
    counts = Counter(offer_id in listed_ids for offer_id in offer_ids)
    return evaluate_snapshot(counts.total(), counts[False], force)


def finish_snapshot(
    session: Session, store_id: UUID, started_at: datetime, now: datetime, force: bool = False
) -> SnapshotResult:
    """Withdraw the store's imported offers that no write has listed since `started_at`.

    Commits `session` after each batch.
    """
    is_included = is_in_snapshot(store_id, started_at)
    is_missing = Offer.listed_at < started_at
    in_stock_count, missing_count = session.execute(
        select(func.count(), func.count().filter(is_missing)).where(is_included)
    ).one()
    result = evaluate_snapshot(in_stock_count, missing_count, force)
    if result.applied and missing_count:
        offer_ids = session.scalars(select(Offer.id).where(is_included, is_missing)).all()
        for start in range(0, len(offer_ids), BATCH_SIZE):
            is_in_batch = is_any_of(Offer.id, offer_ids[start : start + BATCH_SIZE])
            withdraw_offers(session, is_in_batch & is_missing, now)
            session.commit()
    return result


def withdraw_unconfirmed_offers(session: Session, now: datetime) -> int:
    """Withdraw one batch of offers unconfirmed for 30 days. Commit and repeat until it returns 0.

    A deal's offer is exempt, because it lasts until the deal ends.
    """
    is_unconfirmed = Offer.deal_id.is_(None) & (Offer.seen_at <= now - MAX_UNCONFIRMED_DURATION)
    # `seen_at` has no index, since each import rewrites it, so this scan precedes the lock.
    statement = select(Offer.id).where(is_unconfirmed, Offer.in_stock).limit(BATCH_SIZE)
    return withdraw_offers(
        session,
        is_any_of(Offer.id, session.scalars(statement)) & is_unconfirmed,
        now,
        withdrawn_at=Offer.seen_at + MAX_UNCONFIRMED_DURATION,
    )
