"""Opens a file of any supported format, which its content decides, as a stream of records."""

import gzip
import io
import zlib
from collections.abc import Generator, Iterator
from typing import BinaryIO, cast

import chardet

from lowtag.imports.columns import FileSchema, Record
from lowtag.imports.errors import UnreadableFileError
from lowtag.imports.merchant_xml import read_xml_records
from lowtag.imports.tables import read_delimited_records, read_workbook_records

GZIP_SIGNATURE = b"\x1f\x8b"
ZIP_SIGNATURE = b"PK\x03\x04"
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "cp1252"]
ENCODING_SAMPLE_BYTES = 32 * 1024 * 1024


def read_records(file: BinaryIO, schema: FileSchema) -> Generator[Record]:
    """Read `file` from its start. It must be seekable, and it stays open."""
    try:
        if _read_prefix(file, 2) == GZIP_SIGNATURE:
            file = cast(BinaryIO, gzip.GzipFile(fileobj=file, mode="rb"))
        signature = _read_prefix(file, 4)
        if not signature:
            raise UnreadableFileError("the file is empty")
        if signature == OLE_SIGNATURE:
            raise UnreadableFileError(
                "the file is an XLS or password-protected workbook; save it as XLSX or CSV"
            )
        read = read_workbook_records if signature == ZIP_SIGNATURE else _read_text_records
        records = read(file, schema)
        first_record = next(records, None)
        if first_record is None:
            raise UnreadableFileError("the file has no data rows")
        yield first_record
        yield from records
    except (gzip.BadGzipFile, zlib.error, EOFError) as error:
        raise UnreadableFileError(f"the gzip data is corrupt or truncated: {error}") from error
    except UnicodeError as error:
        raise UnreadableFileError(
            f"the file's encoding is unsupported or mixed ({error}); save it as UTF-8"
        ) from error


def _read_text_records(file: BinaryIO, schema: FileSchema) -> Iterator[Record]:
    text = io.TextIOWrapper(file, detect_encoding(file), newline="")
    try:
        is_xml = text.read(1024).lstrip().startswith("<")
        text.seek(0)
        yield from (read_xml_records if is_xml else read_delimited_records)(text, schema)
    finally:
        if not file.closed:
            text.detach()


def detect_encoding(file: BinaryIO) -> str:
    sample = _read_prefix(file, ENCODING_SAMPLE_BYTES)
    result = chardet.detect(sample, include_encodings=ENCODINGS, max_bytes=ENCODING_SAMPLE_BYTES)
    return result["encoding"] or "utf-8"


def _read_prefix(file: BinaryIO, byte_count: int) -> bytes:
    file.seek(0)
    prefix = file.read(byte_count)
    file.seek(0)
    return prefix
