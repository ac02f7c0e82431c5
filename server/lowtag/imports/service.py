"""Imports a store's offers or locations from a file. Commands, tasks and routes call these."""

from collections.abc import Callable, Iterable, Iterator
from contextlib import closing
from dataclasses import dataclass
from datetime import datetime
from tempfile import TemporaryFile
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lowtag.catalog.availability import finish_snapshot, mark_offers_listed, preview_snapshot
from lowtag.catalog.inputs import OfferInput, WriteStatus
from lowtag.catalog.models import Store, StoreLocation
from lowtag.catalog.repeats import confirm_repeated_rows
from lowtag.catalog.writing import BATCH_SIZE, lock_catalog, write_offers
from lowtag.imports.batches import append_to_spool, read_spool, split_into_batches
from lowtag.imports.columns import LOCATION_SCHEMA, OFFER_SCHEMA, Record
from lowtag.imports.errors import InvalidValueError, quote_value
from lowtag.imports.files import read_records
from lowtag.imports.hashing import build_hash_prefix, hash_values
from lowtag.imports.location_rows import LocationRow, parse_location
from lowtag.imports.merchants import (
    list_merchant_keys,
    normalize_merchant,
    requires_merchant_filter,
)
from lowtag.imports.offer_rows import OfferRowParser
from lowtag.imports.report import ImportReport

CONFIRMATION_BATCH_SIZE = 5000


@dataclass(frozen=True, kw_only=True)
class ImportOptions:
    full_snapshot: bool = False
    """Mark the store's imported offers that the file omits out of stock."""
    force: bool = False
    """Apply `full_snapshot` however many offers it affects."""
    dry_run: bool = False
    """Roll back each batch, so that each is judged against the catalog as it is."""


def import_offers(
    session: Session,
    file: BinaryIO,
    store: Store,
    *,
    now: datetime,
    options: ImportOptions,
    on_progress: Callable[[int], None] | None = None,
) -> ImportReport:
    """Import the seekable `file` as `store`'s offers, or raise `UnreadableFileError`.

    The first pass reads the whole file, confirms the rows that repeat an earlier import and spools
    the others to disk. The second parses and writes those, so an unreadable file changes no price.

    Commits `session` after each batch, which releases the catalog's lock. A row that is written
    twice changes nothing, so an interrupted import is completed by running it again.
    After each batch, `on_progress` receives about how many bytes of `file` are imported.
    """
    run = OfferImport(session, store, now, options)
    read_count = 0

    def finish_batch() -> None:
        run.end_transaction()
        if on_progress:
            done_count = run.report.accepted_count + run.report.rejected_count
            on_progress(file.tell() * done_count // read_count)

    try:
        with TemporaryFile() as spool:
            records = _read_store_records(file, store, run.report)
            for batch in split_into_batches(records, CONFIRMATION_BATCH_SIZE):
                read_count += len(batch)
                append_to_spool(spool, run.confirm_records(batch))
                finish_batch()
            for batch in split_into_batches(read_spool(spool), BATCH_SIZE):
                run.write_records(batch)
                finish_batch()
        if options.full_snapshot:
            run.apply_snapshot()
            run.end_transaction()
    finally:
        session.rollback()
    run.report.rejected_rows.sort()
    run.report.warnings.sort()
    return run.report


class OfferImport:
    """The steps of `import_offers`, and the state that they share."""

    def __init__(
        self, session: Session, store: Store, now: datetime, options: ImportOptions
    ) -> None:
        self.session = session
        self.store_id = store.id
        self.now = now
        self.options = options
        self.report = ImportReport()
        self.hash_prefix = build_hash_prefix(store)
        self.parser = OfferRowParser(store.id, _get_location_ids(session, store), now, self.report)
        self.end_transaction = session.rollback if options.dry_run else session.commit
        self.previewed_offer_ids: set[UUID] = set()

    def confirm_records(self, records: list[Record]) -> list[Record]:
        """Confirm the offers of the records that repeat an earlier import; return the others."""
        lines_by_hash = {}
        hashes = []
        for record in records:
            row_hash = None if record.fault else hash_values(self.hash_prefix, record.values)
            hashes.append(row_hash)
            if row_hash is not None:
                lines_by_hash[row_hash] = record.line
        lock_catalog(self.session)
        offer_ids = confirm_repeated_rows(self.session, lines_by_hash, self.now)
        self.add_listed_offers(offer_ids.values())
        new_records = [
            record
            for record, row_hash in zip(records, hashes, strict=True)
            if row_hash not in offer_ids
        ]
        self.report.unchanged_count += len(records) - len(new_records)
        return new_records

    def write_records(self, records: list[Record]) -> None:
        lines, rows, rejected_rows = [], [], []
        for record in records:
            row, is_valid = self.parse_record(record)
            if is_valid:
                lines.append(record.line)
                rows.append(row)
            else:
                rejected_rows.append(row)
        results = write_offers(self.session, rows, self.now)
        for line, row, result in zip(lines, rows, results, strict=True):
            self.report.add_result(line, result)
            if result.status is WriteStatus.REJECTED:
                rejected_rows.append(row)
        self.add_listed_offers(result.offer_id for result in results if result.offer_id)
        if self.options.full_snapshot and rejected_rows:
            self.add_listed_offers(
                mark_offers_listed(self.session, self.store_id, rejected_rows, self.now)
            )

    def parse_record(self, record: Record) -> tuple[OfferInput, bool]:
        """Return the row and whether it is valid. An invalid row only identifies its item."""
        warning_count = self.report.warning_count
        row = self.parser.parse_identity(record)
        try:
            self.parser.add_details(row, record)
        except InvalidValueError as error:
            self.report.add_rejection(record.line, str(error))
            return row, False
        if row.seen_at is None:
            row.line = record.line
            # A row with a warning is parsed by each import, so that each reports the warning.
            if self.report.warning_count == warning_count:
                row.row_hash = hash_values(self.hash_prefix, record.values)
        return row, True

    def add_listed_offers(self, offer_ids: Iterable[UUID]) -> None:
        """A dry run rolls `Offer.listed_at` back, so its snapshot needs the ids."""
        if self.options.full_snapshot and self.options.dry_run:
            self.previewed_offer_ids.update(offer_ids)

    def apply_snapshot(self) -> None:
        session, now, force = self.session, self.now, self.options.force
        if self.options.dry_run:
            result = preview_snapshot(session, self.store_id, now, self.previewed_offer_ids, force)
        else:
            result = finish_snapshot(session, self.store_id, now, now, force)
        if result.applied:
            self.report.marked_out_of_stock_count = result.missing_count
        else:
            self.report.snapshot_error = (
                f"the file omits {result.missing_count:,} of {result.in_stock_count:,} offers in "
                "stock, so none was marked out of stock; if it is complete, repeat with --force"
            )


def _read_store_records(file: BinaryIO, store: Store, report: ImportReport) -> Iterator[Record]:
    with closing(read_records(file, OFFER_SCHEMA)) as records:
        is_filtered = requires_merchant_filter(records, store)
    store_keys = list_merchant_keys(store)
    for record in read_records(file, OFFER_SCHEMA):
        merchant = record.values.get("merchant") if is_filtered and not record.fault else None
        if merchant is None or normalize_merchant(merchant) in store_keys:
            yield record
        else:
            report.skipped_count += 1


def _get_location_ids(session: Session, store: Store) -> dict[str, UUID]:
    query = select(StoreLocation.store_code, StoreLocation.id)
    return dict(session.execute(query.where(StoreLocation.store_id == store.id)).all())


def import_locations(session: Session, file: BinaryIO, store: Store) -> ImportReport:
    """Create or update `store`'s locations by `store_code`. The caller commits."""
    report = ImportReport()
    columns = [getattr(StoreLocation, name) for name in LocationRow.__annotations__]
    query = select(*columns).where(StoreLocation.store_id == store.id)
    stored_rows = {row["store_code"]: dict(row) for row in session.execute(query).mappings()}
    changed_rows = []
    for row in _parse_locations(file, report):
        stored_row = stored_rows.get(row["store_code"])
        if row == stored_row:
            report.unchanged_count += 1
            continue
        changed_rows.append({**row, "store_id": store.id})
        if stored_row is None:
            report.created_count += 1
        else:
            report.updated_count += 1
    if changed_rows:
        statement = insert(StoreLocation)
        statement = statement.on_conflict_do_update(
            index_elements=[StoreLocation.store_id, StoreLocation.store_code],
            set_={name: statement.excluded[name] for name in LocationRow.__annotations__},
        )
        session.execute(statement, changed_rows)
    return report


def _parse_locations(file: BinaryIO, report: ImportReport) -> Iterator[LocationRow]:
    lines_by_code: dict[str, int] = {}
    for record in read_records(file, LOCATION_SCHEMA):
        try:
            row = parse_location(record)
        except InvalidValueError as error:
            report.add_rejection(record.line, str(error))
            continue
        first_line = lines_by_code.setdefault(row["store_code"], record.line)
        if first_line == record.line:
            yield row
        else:
            cause = f"store_code {quote_value(row['store_code'])} repeats line {first_line}"
            report.add_rejection(record.line, cause)
