"""Refuses a workbook that would take too much memory, since the library loads a whole sheet."""

import re
from typing import BinaryIO
from zipfile import ZipFile

from lowtag.imports.errors import UnreadableFileError

MAX_WORKBOOK_BYTES = 50 * 1024 * 1024
MAX_SHEET_CELL_COUNT = 4_000_000
"""The library also allocates the empty cells up to the last row and column that have a value."""

_FILLED_CELL = re.compile(rb'<(?:\w+:)?c r="([A-Z]{1,3})(\d{1,7})"[^<>]*(?<!/)>')


def check_workbook_size(file: BinaryIO) -> None:
    """Raise `UnreadableFileError` for a workbook past a limit, or `BadZipFile`."""
    archive = ZipFile(file)
    if sum(entry.file_size for entry in archive.infolist()) > MAX_WORKBOOK_BYTES:
        raise UnreadableFileError(
            f"the workbook exceeds {MAX_WORKBOOK_BYTES >> 20} MB uncompressed; save it as CSV"
        )
    # A sheet can have any name, and no other entry has cells with a value.
    for entry in archive.infolist():
        _check_sheet_size(archive.read(entry))


def _check_sheet_size(sheet_xml: bytes) -> None:
    columns, row_count = {b"A"}, 0
    for cell in _FILLED_CELL.finditer(sheet_xml):
        columns.add(cell[1])
        row_count = max(row_count, int(cell[2]))
    last_column = max(columns, key=_get_column_number)
    if row_count * _get_column_number(last_column) > MAX_SHEET_CELL_COUNT:
        raise UnreadableFileError(
            f"a sheet extends to cell {last_column.decode()}{row_count}, which makes over "
            f"{MAX_SHEET_CELL_COUNT:,} cells; delete stray cells or save it as CSV"
        )


def _get_column_number(letters: bytes) -> int:
    """`A` is 1, and `AA` is 27."""
    number = 0
    for letter in letters:
        number = 26 * number + letter - ord("A") + 1
    return number
