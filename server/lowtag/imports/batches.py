"""Bounds the records that an import holds in memory."""

from collections.abc import Iterable, Iterator
from typing import BinaryIO

from pydantic_core import from_json, to_json

from lowtag.imports.columns import Record

MAX_BATCH_CHARACTERS = 8_000_000


def split_into_batches(records: Iterable[Record], size: int) -> Iterator[list[Record]]:
    """Keep adjacent rows of one item together, so that only the last of two prices is written."""
    batch: list[Record] = []
    character_count = 0
    for record in records:
        if character_count > MAX_BATCH_CHARACTERS or (
            len(batch) >= size and _is_complete(batch, record, size)
        ):
            yield batch
            batch, character_count = [], 0
        batch.append(record)
        character_count += len("".join(record.values.values()))
    if batch:
        yield batch


def _is_complete(batch: list[Record], next_record: Record, size: int) -> bool:
    return len(batch) >= 2 * size or _get_identity(next_record) != _get_identity(batch[-1])


def _get_identity(record: Record) -> list[str | None]:
    return [record.values.get(field) for field in ("id", "gtin", "part_number", "title")]


def append_to_spool(spool: BinaryIO, records: list[Record]) -> None:
    spool.write(to_json(records) + b"\n")


def read_spool(spool: BinaryIO) -> Iterator[Record]:
    spool.seek(0)
    for line in spool:
        yield from map(Record._make, from_json(line))
