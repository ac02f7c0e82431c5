"""Reads records from delimited text and from workbooks."""

import csv
import zlib
from collections.abc import Iterable, Iterator, Sequence
from itertools import chain, islice
from typing import BinaryIO, NamedTuple, TextIO
from zipfile import BadZipFile

from python_calamine import CalamineError, CalamineWorkbook, CellError, SheetVisibleEnum

from lowtag.imports.columns import (
    ColumnMapping,
    FileSchema,
    Record,
    normalize_column_name,
    select_values,
)
from lowtag.imports.errors import UnreadableFileError, quote_value
from lowtag.imports.workbook_limits import check_workbook_size

DELIMITERS = ",\t;|"
MAX_HEADER_LINE = 30
MAX_LINE_LENGTH = 1_000_000
MAX_COLUMN_COUNT = 1000


class Header(NamedTuple):
    line: int
    names: Sequence[str]
    mapping: ColumnMapping
    delimiter: str = ""


def read_delimited_records(text: TextIO, schema: FileSchema) -> Iterator[Record]:
    lines = _read_lines(text)
    first_lines = list(islice(lines, MAX_HEADER_LINE))
    candidates = (
        _build_header(schema, line_number, _split_line(line, delimiter), delimiter)
        for line_number, line in enumerate(first_lines, 1)
        for delimiter in DELIMITERS
    )
    header = _select_header(candidates, schema)
    reader = csv.reader(
        chain(first_lines[header.line :], lines), delimiter=header.delimiter, skipinitialspace=True
    )
    max_cell_count = len(header.names)
    min_cell_count = max(index for index, name in enumerate(header.names, 1) if name.strip())
    while True:
        line = header.line + reader.line_num + 1
        try:
            cells = next(reader)
        except StopIteration:
            return
        except csv.Error as error:
            yield Record(line, {}, f"the row is not valid CSV ({error}); check its quotes")
            continue
        if min_cell_count <= len(cells) <= max_cell_count:
            if values := select_values(header.mapping, cells):
                yield Record(line, values)
        elif "".join(cells).strip():
            # A stray delimiter shifts the cells, so the price column can hold another number.
            fault = f"the header has {min_cell_count} cells and the row has {len(cells)}"
            if (last_line := header.line + reader.line_num) > line:
                fault += f"; a quote extends it to line {last_line}"
            yield Record(line, select_values(header.mapping, cells + [""] * max_cell_count), fault)


def read_workbook_records(file: BinaryIO, schema: FileSchema) -> Iterator[Record]:
    """Read the first visible sheet that has a header."""
    try:
        check_workbook_size(file)
        file.seek(0)
        with CalamineWorkbook.from_filelike(file) as workbook:
            yield from _read_first_table(workbook, schema)
    # ZipFile raises RuntimeError for an encrypted entry or an unknown compression method.
    except (BadZipFile, RuntimeError, zlib.error, CalamineError) as error:
        raise UnreadableFileError(f"the file is not a readable XLSX workbook: {error}") from error


def _read_first_table(workbook: CalamineWorkbook, schema: FileSchema) -> Iterator[Record]:
    errors = []
    for metadata in workbook.sheets_metadata:
        if metadata.visible != SheetVisibleEnum.Visible:
            continue
        sheet = workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
        if sheet.start is None:
            continue
        sheet_rows = sheet.iter_rows(preserve_errors=True)
        rows = enumerate(([_format_cell(cell) for cell in row] for row in sheet_rows), 1)
        candidates = (_build_header(schema, *row) for row in islice(rows, MAX_HEADER_LINE))
        try:
            header = _select_header(candidates, schema)
        except UnreadableFileError as error:
            errors.append(f"sheet {quote_value(metadata.name)}: {error.detail}")
            continue
        for line, cells in rows:
            if values := select_values(header.mapping, cells):
                yield Record(line, values)
        return
    raise UnreadableFileError("; ".join(errors) or "the workbook is empty")


def _format_cell(cell: object) -> str:
    if isinstance(cell, float):
        # Excel's precision: it keeps a GTIN whole and drops binary rounding error.
        return f"{cell:.15g}"
    return cell.value if isinstance(cell, CellError) else str(cell)


def _read_lines(text: TextIO) -> Iterator[str]:
    line_number = 0
    while line := text.readline(MAX_LINE_LENGTH):
        line_number += 1
        if len(line) == MAX_LINE_LENGTH:
            raise UnreadableFileError(f"line {line_number} exceeds {MAX_LINE_LENGTH:,} characters")
        yield line


def _split_line(line: str, delimiter: str) -> list[str]:
    return next(csv.reader([line[: csv.field_size_limit()]], delimiter=delimiter), [])


def _build_header(
    schema: FileSchema, line: int, names: Sequence[str], delimiter: str = ""
) -> Header:
    return Header(line, names, schema.map_columns(names[:MAX_COLUMN_COUNT]), delimiter)


def _select_header(candidates: Iterable[Header], schema: FileSchema) -> Header:
    """Return the first candidate that has the required columns, consuming no later one."""
    closest = Header(0, [], [])
    for candidate in candidates:
        if not schema.find_missing_fields(candidate.mapping):
            _reject_repeated_price_column(candidate)
            return candidate
        closest = max(closest, candidate, key=lambda header: len(header.mapping))
    missing = " and ".join(
        f"a column for {' or '.join(group)}"
        for group in schema.find_missing_fields(closest.mapping)
    )
    if not closest.mapping:
        raise UnreadableFileError(
            f"no header in the first {MAX_HEADER_LINE} lines; expected {missing}"
        )
    raise UnreadableFileError(
        f"the header on line {closest.line} needs {missing}; it has "
        + ", ".join(quote_value(name.strip()) for name in closest.names[:20])
    )


def _reject_repeated_price_column(header: Header) -> None:
    names = [
        normalize_column_name(header.names[index])
        for field, index in header.mapping
        if field == "price"
    ]
    if len(set(names)) < len(names):
        raise UnreadableFileError(f"the header on line {header.line} repeats the price column")
