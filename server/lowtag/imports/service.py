"""Imports a store's offers or locations from a file. Commands, tasks and routes call these."""

from collections.abc import Callable, Iterator
from contextlib import closing
from dataclasses import dataclass
from datetime import datetime
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lowtag.catalog.availability import (
    SnapshotResult,
    finish_snapshot,
    mark_offers_listed,
    preview_snapshot,
)
from lowtag.catalog.inputs import WriteStatus
from lowtag.catalog.models import Store, StoreLocation
from lowtag.catalog.writing import BATCH_SIZE, write_offers
from lowtag.imports.columns import LOCATION_SCHEMA, OFFER_SCHEMA, Record
from lowtag.imports.errors import InvalidValueError, UnreadableFileError, quote_value
from lowtag.imports.files import read_records
from lowtag.imports.location_rows import LocationRow, parse_location
from lowtag.imports.merchants import (
    list_merchant_keys,
    normalize_merchant,
    requires_merchant_filter,
)
from lowtag.imports.offer_rows import OfferRowParser
from lowtag.imports.report import ImportReport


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

    Commits `session` after each batch, which releases the catalog's lock. A row that is written
    twice changes nothing, so an interrupted import is completed by running it again.
    `on_progress` receives the number of bytes read from `file`.
    """
    report = ImportReport()
    store_id = store.id
    records = _read_store_records(file, store, report)
    parser = OfferRowParser(store_id, _get_location_ids(session, store), now, report)
    end_transaction = session.rollback if options.dry_run else session.commit
    previewed_offer_ids: set[UUID] = set()
    try:
        for batch in _split_into_batches(records):
            listed_offer_ids = _import_batch(session, batch, parser, options)
            end_transaction()
            if options.full_snapshot and options.dry_run:
                previewed_offer_ids.update(listed_offer_ids)
            if on_progress:
                on_progress(file.tell())
        if options.full_snapshot:
            snapshot = (
                preview_snapshot(session, store_id, now, previewed_offer_ids, options.force)
                if options.dry_run
                else finish_snapshot(session, store_id, now, now, options.force)
            )
            _report_snapshot(report, snapshot)
            end_transaction()
    except UnreadableFileError as error:
        if options.dry_run or report.accepted_count == 0:
            raise
        detail = f"{error.detail}; {report.accepted_count:,} earlier rows were saved"
        raise UnreadableFileError(detail) from error
    finally:
        session.rollback()
    report.rejected_rows.sort()
    report.warnings.sort()
    return report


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


def _split_into_batches(records: Iterator[Record]) -> Iterator[list[Record]]:
    """Keep adjacent rows of one item together, so that only the last of two prices is written."""
    batch: list[Record] = []
    for record in records:
        if len(batch) >= 2 * BATCH_SIZE or (
            len(batch) >= BATCH_SIZE and _get_identity(record) != _get_identity(batch[-1])
        ):
            yield batch
            batch = []
        batch.append(record)
    if batch:
        yield batch


def _get_identity(record: Record) -> list[str | None]:
    return [record.values.get(field) for field in ("id", "gtin", "part_number", "title")]


def _get_location_ids(session: Session, store: Store) -> dict[str, UUID]:
    query = select(StoreLocation.store_code, StoreLocation.id)
    return dict(session.execute(query.where(StoreLocation.store_id == store.id)).all())


def _import_batch(
    session: Session, records: list[Record], parser: OfferRowParser, options: ImportOptions
) -> list[UUID]:
    """Write `records`, and return the ids of the offers that they name."""
    lines, rows, rejected_rows = [], [], []
    for record in records:
        row = parser.parse_identity(record)
        try:
            parser.add_details(row, record)
        except InvalidValueError as error:
            parser.report.add_rejection(record.line, str(error))
            rejected_rows.append(row)
        else:
            lines.append(record.line)
            rows.append(row)
    results = write_offers(session, rows, parser.now)
    for line, row, result in zip(lines, rows, results, strict=True):
        parser.report.add_result(line, result)
        if result.status is WriteStatus.REJECTED:
            rejected_rows.append(row)
    offer_ids = [result.offer_id for result in results if result.offer_id]
    if options.full_snapshot and rejected_rows:
        offer_ids += mark_offers_listed(session, parser.store_id, rejected_rows, parser.now)
    return offer_ids


def _report_snapshot(report: ImportReport, result: SnapshotResult) -> None:
    if result.applied:
        report.marked_out_of_stock_count = result.missing_count
    else:
        report.snapshot_error = (
            f"the file omits {result.missing_count:,} of {result.in_stock_count:,} offers in "
            "stock, so none was marked out of stock; if it is complete, repeat with --force"
        )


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
