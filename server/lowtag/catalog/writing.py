"""The one write path for products, offers and price history. docs/prices.md has its rules."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, literal, select, tuple_
from sqlalchemy.orm import Session

from lowtag.catalog.bulk import is_any_of, require_index_lookups, update_rows
from lowtag.catalog.inputs import OfferInput, WriteResult, WriteStatus, find_input_error
from lowtag.catalog.matching import ProductMatcher
from lowtag.catalog.models import Offer, OfferOrigin, Product, Store, StoreKind
from lowtag.catalog.offers import OfferBatch
from lowtag.catalog.queries import select_compared_offers
from lowtag.catalog.records import Observation, OfferKey
from lowtag.catalog.repeats import find_superseded_rows
from lowtag.insights.rating import RecentStep
from lowtag.search.indexing import refresh_search_documents

CATALOG_LOCK_ID = 0x4C6F77746167
BATCH_SIZE = 1000
"""The rows of one transaction in a long job. A curator's edit can wait for all of them."""
RETAINED_COLUMNS = Offer.__table__.c[
    "product_id", "store_id", "store_sku", "location_id", "condition", "local", "deal_id", "ends_at"
]
"""What a row repeats to address an existing offer and change nothing else about it."""


def lock_catalog(session: Session) -> None:
    """Wait for the catalog's write lock, which is held until the transaction ends.

    Take it before locking any row. One lock rules out deadlocks between writers, and two writers
    creating the same product, which no unique index could prevent for part-number matches.
    Readers never wait. A long job commits after each batch, so that others get their turn.
    """
    session.execute(select(func.pg_advisory_xact_lock(CATALOG_LOCK_ID)))


def write_offers(
    session: Session,
    rows: Sequence[OfferInput],
    now: datetime,
    origin: OfferOrigin = OfferOrigin.IMPORT,
) -> list[WriteResult]:
    """Write `rows` and return their results in order. The statement count is bounded."""
    lock_catalog(session)
    with require_index_lookups(session):
        return write_batch(session, mark_local_rows(session, rows), now, origin)


def mark_local_rows(session: Session, rows: Sequence[OfferInput]) -> list[OfferInput]:
    """Return `rows` with `local` set on those of a location, or of a store that is only local."""
    local_store_ids = set(session.scalars(select(Store.id).where(Store.kind == StoreKind.LOCAL)))
    return [
        replace(row, local=True) if row.location_id or row.store_id in local_store_ids else row
        for row in rows
    ]


def write_batch(
    session: Session, rows: Sequence[OfferInput], now: datetime, origin: OfferOrigin
) -> list[WriteResult]:
    results = {
        index: WriteResult(WriteStatus.REJECTED, cause=cause)
        for index, row in enumerate(rows)
        if (cause := find_input_error(row))
    }
    matcher = ProductMatcher(session)
    matcher.load_candidates([row for index, row in enumerate(rows) if index not in results])
    results = find_superseded_rows(session, rows, matcher, now) | results
    applied_indexes = [index for index in range(len(rows)) if index not in results]
    # Rows with a title go first, because they create the products that the others refer to.
    for index in sorted(applied_indexes, key=lambda index: not rows[index].title):
        results[index] = matcher.match_row(rows[index])
    matcher.save_changes()

    observations = [
        build_observation(rows[index], product_id, results[index], now)
        for index in applied_indexes
        if (product_id := results[index].product_id)
    ]
    batch = OfferBatch(session, observations, matcher.created_product_ids, origin, now)
    batch.apply_observations()
    batch.save_changes()

    repriced_product_ids = {offer.product_id for offer in batch.changed_offers.values()}
    update_offer_summaries(session, batch.build_recent_steps(), now)
    refresh_search_documents(session, repriced_product_ids | matcher.changed_products.keys())

    if moved_skus := matcher.list_moved_skus():
        is_moved = tuple_(Offer.store_id, Offer.store_sku, Offer.product_id).in_(moved_skus)
        withdraw_offers(session, is_moved, now)
    return [results[index] for index in range(len(rows))]


def build_observation(
    row: OfferInput, product_id: UUID, result: WriteResult, now: datetime
) -> Observation:
    key = OfferKey(product_id, row.store_id, row.location_id, row.condition, row.deal_id)
    seen_at = now if row.seen_at is None else min(row.seen_at, now)
    return Observation(row, key, seen_at, is_dated=seen_at < now, result=result)


def update_offer_summaries(
    session: Session, steps_by_product: Mapping[UUID, list[RecentStep]], now: datetime
) -> None:
    """Store the products' recent steps, and recompute their offer count and lowest total."""
    if not steps_by_product:
        return
    offers = select_compared_offers(
        is_any_of(Offer.product_id, steps_by_product) & Offer.in_stock, now
    ).subquery()
    summary_columns = {
        "offer_count": offers.c.offer_count,
        "lowest_total_cents": offers.c.total_cents,
        "lowest_store_id": offers.c.store_id,
        "lowest_condition": offers.c.condition,
        "lowest_local": offers.c.local,
    }
    statement = select(offers.c.product_id, *summary_columns.values()).where(offers.c.position == 1)
    summaries = {
        product_id: dict(zip(summary_columns, values, strict=True))
        for product_id, *values in session.connection().execute(statement).all()
    }
    sold_out_summary = dict.fromkeys(summary_columns) | {"offer_count": 0}
    update_rows(
        session,
        Product,
        [
            summaries.get(product_id, sold_out_summary) | {"id": product_id, "recent_steps": steps}
            for product_id, steps in steps_by_product.items()
        ],
    )


def withdraw_offers(
    session: Session,
    offer_filter: ColumnElement[bool],
    now: datetime,
    *,
    withdrawn_at: SQLColumnExpression[datetime] | None = None,
) -> int:
    """Mark matching offers out of stock as of `withdrawn_at` or `now`; return their count."""
    lock_catalog(session)
    seen_at = literal(now) if withdrawn_at is None else withdrawn_at
    statement = select(*RETAINED_COLUMNS, seen_at.label("seen_at")).where(
        offer_filter, Offer.in_stock, Offer.seen_at <= now
    )
    withdrawn_count = 0
    with session.execute(statement.execution_options(yield_per=BATCH_SIZE)) as result:
        for offers in result.mappings().partitions():
            rows = [OfferInput(**offer, in_stock=False) for offer in offers]
            write_offers(session, rows, now, OfferOrigin.CURATOR)
            withdrawn_count += len(rows)
    return withdrawn_count
