"""Confirms the offers of rows that repeat an earlier import, without matching the rows again."""

from collections.abc import Mapping
from datetime import datetime
from hashlib import blake2b

from pydantic import TypeAdapter
from sqlalchemy import func, update
from sqlalchemy.orm import Session

from lowtag.catalog.bulk import is_any_of
from lowtag.catalog.inputs import OfferInput, WriteResult, WriteStatus
from lowtag.catalog.models import Offer

ROW_ADAPTER = TypeAdapter(OfferInput)


def hash_row(row: OfferInput) -> int:
    digest = blake2b(ROW_ADAPTER.dump_json(row), digest_size=8).digest()
    return int.from_bytes(digest, signed=True)


def confirm_repeated_rows(
    session: Session, hashes_by_index: Mapping[int, int], now: datetime
) -> dict[int, WriteResult]:
    """Refresh each offer whose `row_hash` is among the hashes; return the results by row index."""
    if not hashes_by_index:
        return {}
    offers = session.connection().execute(
        update(Offer)
        .where(is_any_of(Offer.row_hash, hashes_by_index.values()), Offer.seen_at <= now)
        .values(seen_at=now, listed_at=func.greatest(Offer.listed_at, now))
        .returning(Offer.row_hash, Offer.product_id, Offer.id)
    )
    ids_by_hash = {row_hash: (product_id, offer_id) for row_hash, product_id, offer_id in offers}
    return {
        index: WriteResult(WriteStatus.UNCHANGED, *ids_by_hash[row_hash])
        for index, row_hash in hashes_by_index.items()
        if row_hash in ids_by_hash
    }
