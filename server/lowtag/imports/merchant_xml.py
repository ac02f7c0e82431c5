"""Streams records from Google Merchant XML: RSS items and Atom entries."""

import re
from collections.abc import Iterator
from functools import lru_cache
from typing import TextIO
from xml.parsers import expat

from lowtag.imports.columns import FileSchema, Record, select_values
from lowtag.imports.errors import UnreadableFileError, quote_value

CHUNK_LENGTH = 64 * 1024
MAX_ITEM_LENGTH = 1_000_000
ROOT_ELEMENTS = {"rss", "feed", "RDF"}
ITEM_ELEMENTS = {"item", "entry"}


def read_xml_records(text: TextIO, schema: FileSchema) -> Iterator[Record]:
    collector = _ItemCollector(schema)
    length_since_item = 0
    try:
        chunk = _move_declaration_to_start(text.read(CHUNK_LENGTH))
        while chunk:
            records = collector.parse_chunk(chunk)
            length_since_item = 0 if records else length_since_item + len(chunk)
            if length_since_item > MAX_ITEM_LENGTH:
                raise UnreadableFileError(
                    f"no item ends in the {MAX_ITEM_LENGTH:,} characters before line "
                    f"{collector.parser.CurrentLineNumber}"
                )
            yield from records
            chunk = text.read(CHUNK_LENGTH)
        yield from collector.parse_chunk("", is_final=True)
    except expat.ExpatError as error:
        raise UnreadableFileError(f"the XML is malformed or truncated: {error}") from error


def _move_declaration_to_start(chunk: str) -> str:
    """Templates often emit whitespace before `<?xml`, which XML forbids. Line numbers are kept."""
    return re.sub(r"\A(\s+)(<\?xml[^>]*>)", r"\2\1", chunk)


class _ItemCollector:
    """Turns each item's child elements into a row of names and cells."""

    def __init__(self, schema: FileSchema) -> None:
        self.parser = expat.ParserCreate()
        self.parser.buffer_text = True
        self.parser.EntityDeclHandler = self._reject_entity
        self.parser.StartElementHandler = self._start_root
        self.parser.EndElementHandler = self._end_element
        self._text: list[str] = []
        self.parser.CharacterDataHandler = self._text.append
        self._map_columns = lru_cache(maxsize=1024)(schema.map_columns)
        self._records: list[Record] = []
        self._line = 0
        self._depth = 0
        """0 outside an item, 1 in an item, 2 in one of its attributes, 3 in a sub-attribute."""
        self._merchant_cells: list[tuple[str, str]] = []
        self._feed_cells: list[tuple[str, str]] = []
        self._sub_attributes: dict[str, str] = {}
        self._shipping_rates: list[str] = []

    def parse_chunk(self, chunk: str, *, is_final: bool = False) -> list[Record]:
        self.parser.Parse(chunk, is_final)
        records, self._records = self._records, []
        return records

    def _reject_entity(self, name: str, *_: object) -> None:
        raise UnreadableFileError(
            f"line {self.parser.CurrentLineNumber} declares the XML entity {quote_value(name)}; "
            "entities are not expanded"
        )

    def _start_root(self, name: str, _: dict[str, str]) -> None:
        if name.rpartition(":")[2] not in ROOT_ELEMENTS:
            raise UnreadableFileError(
                f"the root element is {quote_value(name)}; expected an RSS or Atom feed"
            )
        self.parser.StartElementHandler = self._start_element

    def _start_element(self, name: str, attributes: dict[str, str]) -> None:
        if self._depth > 0:
            self._depth += 1
        elif name in ITEM_ELEMENTS:
            self._depth = 1
            self._line = self.parser.CurrentLineNumber
        if self._depth <= 2:
            self._text.clear()
            self._sub_attributes.clear()
        if (
            self._depth == 2
            and name == "link"
            and attributes.get("rel", "alternate") == "alternate"
        ):
            self._text.append(attributes.get("href", ""))
        if self._depth == 3:
            self._text.clear()

    def _end_element(self, qualified_name: str) -> None:
        prefix, _, name = qualified_name.rpartition(":")
        if self._depth == 3:
            self._sub_attributes[name] = "".join(self._text).strip()
            self._text.clear()
        elif self._depth == 2 and name == "shipping":
            self._shipping_rates.append(self._format_shipping_rate())
        elif self._depth == 2:
            cells = self._merchant_cells if prefix else self._feed_cells
            cells.append((name, "".join(self._text)))
        elif self._depth == 1:
            self._end_item()
        self._depth = max(self._depth - 1, 0)

    def _format_shipping_rate(self) -> str:
        """Return the rate in the text feeds' form, `country:region:service:price`."""
        if not self._sub_attributes:
            return "".join(self._text).strip()
        get = self._sub_attributes.get
        region = get("region") or get("postal_code") or get("location_id", "")
        return f"{get('country', '')}:{region}::{get('price', '')}"

    def _end_item(self) -> None:
        # The first of two equal names wins, so `g:id` takes precedence over Atom's own `id`.
        shipping_cell = ("shipping", ",".join(self._shipping_rates))
        names, cells = zip(shipping_cell, *self._merchant_cells, *self._feed_cells, strict=True)
        values = select_values(self._map_columns(names), cells)
        is_product = "price" in names or "availability" in names
        fault = None if is_product else "the item has neither g:price nor g:availability"
        self._records.append(Record(self._line, values, fault))
        self._merchant_cells.clear()
        self._feed_cells.clear()
        self._shipping_rates.clear()
