"""Confirms the offers of rows that repeat an earlier import, without matching the rows again."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Integer, cast, func, or_, select, update
from sqlalchemy.orm import Session

from lowtag.catalog.bulk import build_json, is_any_of, require_index_lookups
from lowtag.catalog.inputs import OfferInput, WriteResult, WriteStatus
from lowtag.catalog.matching import ProductMatcher
from lowtag.catalog.models import Offer
from lowtag.catalog.queries import is_at_any_location


def confirm_repeated_rows(
    session: Session, lines_by_hash: Mapping[int, int], now: datetime
) -> dict[int, UUID]:
    """Refresh each offer whose `row_hash` is in `lines_by_hash`, and return their ids by hash.

    The caller holds the catalog's lock.
    """
    rows = func.json_each_text(build_json(lines_by_hash)).table_valued("key", "value")
    row_hash, line = cast(rows.c.key, BigInteger), cast(rows.c.value, Integer)
    # Once a sale has started or ended, the same cells state another price.
    is_current = or_(Offer.next_price_at.is_(None), Offer.next_price_at > now)
    statement = (
        update(Offer)
        .where(Offer.row_hash == row_hash, Offer.seen_at <= now, is_current)
        .values(seen_at=now, listed_at=func.greatest(Offer.listed_at, now), row_line=line)
        .returning(row_hash, Offer.id)
    )
    with require_index_lookups(session):
        return dict(session.connection().execute(statement).all())


def find_superseded_rows(
    session: Session, rows: Sequence[OfferInput], matcher: ProductMatcher, now: datetime
) -> dict[int, WriteResult]:
    """Return, by index, the results of the rows whose offer a later line has confirmed at `now`."""
    rows_by_index = {index: row for index, row in enumerate(rows) if row.line is not None}
    if not rows_by_index:
        return {}
    columns = Offer.__table__.c["store_id", "location_id", "condition", "store_sku", "product_id"]
    statement = select(*columns, Offer.id, Offer.row_line).where(
        is_any_of(Offer.product_id, matcher.products),
        is_at_any_location(row.location_id for row in rows),
        Offer.seen_at == now,
        Offer.row_line.is_not(None),
    )
    offers = {
        (offer.store_id, offer.location_id, offer.condition, identifier): offer
        for offer in session.execute(statement)
        for identifier in (offer.store_sku, offer.product_id)
    }
    results = {}
    for index, row in rows_by_index.items():
        product = matcher.find_product(row)
        if product is None:
            continue
        offer = offers.get(
            (row.store_id, row.location_id, row.condition, row.store_sku or product.id)
        )
        if offer is not None and offer.row_line > row.line:
            results[index] = WriteResult(WriteStatus.UNCHANGED, offer.product_id, offer.id)
    return results
