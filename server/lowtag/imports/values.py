"""Parsers of text, code, availability and condition cells."""

import html
import re
import unicodedata
from collections.abc import Callable, Mapping
from functools import lru_cache
from typing import TypeVar

from lowtag.catalog.models import Condition
from lowtag.imports.errors import InvalidValueError, quote_value

ValueT = TypeVar("ValueT")

PLACEHOLDERS = {"-", "n/a", "#n/a", "na", "nan", "null", "none", "unknown", "does not apply"}
IN_STOCK_VALUES = {
    *("instock", "available", "yes", "y", "true", "limited", "limitedavailability"),
    *("limitedstock", "lowstock", "onlineonly", "instoreonly"),
}
OUT_OF_STOCK_VALUES = {
    *("outofstock", "unavailable", "notavailable", "notinstock", "no", "n", "false", "soldout"),
    *("backorder", "backordered", "onbackorder", "preorder", "presale", "specialorder"),
    *("moreontheway", "availablefororder", "madetoorder", "ondisplaytoorder", "comingsoon"),
    *("discontinued", "retired", "temporarilyoutofstock"),
}
CONDITIONS = {
    **dict.fromkeys(["new", "brandnew", "newwithtags"], Condition.NEW),
    **dict.fromkeys(["openbox", "newopenbox", "newother"], Condition.OPEN_BOX),
    **dict.fromkeys(["used", "preowned", "secondhand", "likenew"], Condition.USED),
}

_FORMATTING = re.compile(r"\x1b\[[0-9;]*m|</?(?:a|b|br|div|em|i|p|span|strong|sup)\b[^<>]*>")
_INVISIBLE = re.compile(r"[\x00-\x08\x0e-\x1f\x7f-\x9f\u200b\ufeff\u202a-\u202e]")
_HTML_REFERENCE = re.compile(r"&#?\w{1,10};")
_SCIENTIFIC_NOTATION = re.compile(r"\d(?:[.,]\d+)?[eE]\+\d+")


def parse_field(
    values: Mapping[str, str], field: str, parse: Callable[[str], ValueT]
) -> ValueT | None:
    """Return the parsed field, or None if it is empty. An error names the field."""
    text = values.get(field)
    if text is None:
        return None
    try:
        return parse(text)
    except InvalidValueError as error:
        raise InvalidValueError(f"{field} {error}") from None


def clean_text(text: str | None) -> str | None:
    """Return one line of plain NFC text, or None for an empty cell or a placeholder."""
    if text is None or text.lower() in PLACEHOLDERS:
        return None
    if "<" in text or "&" in text or not (text.isascii() and text.isprintable()):
        text = _HTML_REFERENCE.sub(
            lambda match: html.unescape(match[0]), _FORMATTING.sub(" ", text)
        )
        text = unicodedata.normalize("NFC", _INVISIBLE.sub("", text))
    return " ".join(text.split()) or None


def parse_code(text: str) -> str | None:
    """Return an identifier without a spreadsheet's additions: `="123"`, `'123` or `123.0`."""
    if "+" in text and _SCIENTIFIC_NOTATION.fullmatch(text):
        raise InvalidValueError(
            f"{quote_value(text)} lost digits to scientific notation; format the column as text"
        )
    if text.startswith('="'):
        text = text[2:].removesuffix('"')
    # Data frame exports write a numeric column that has gaps as floats.
    if text.endswith(".0") and text[:-2].isdigit():
        return text[:-2]
    return clean_text(text.removeprefix("'"))


@lru_cache(maxsize=1024)
def parse_in_stock(text: str) -> bool:
    """Parse an availability or a quantity."""
    if quantity := re.fullmatch(r"(-?\d{1,9})(?:\.0+|\+)?", text.replace(",", "")):
        return int(quantity[1]) > 0
    key = _normalize_keyword(text)
    if key not in IN_STOCK_VALUES and key not in OUT_OF_STOCK_VALUES:
        raise InvalidValueError(f"{quote_value(text)} is unknown; write in stock or out of stock")
    return key in IN_STOCK_VALUES


@lru_cache(maxsize=1024)
def parse_condition(text: str) -> Condition:
    key = _normalize_keyword(text).removesuffix("condition")
    if re.search("refurb|renewed|reconditioned", key):
        return Condition.REFURBISHED
    # A grade can follow the condition: "Used - Good", "Open-Box (Excellent)".
    ungraded_key = re.sub("(?<=.)(?:likenew|verygood|good|excellent|fair|acceptable)$", "", key)
    if ungraded_key not in CONDITIONS:
        raise InvalidValueError(
            f"{quote_value(text)} is unknown; write new, open box, refurbished or used"
        )
    return CONDITIONS[ungraded_key]


def _normalize_keyword(text: str) -> str:
    return re.sub(r"^https?://schema\.org/|[\W_]", "", text.lower())
