"""The strict rule for a price cell: exactly one amount in US dollars, or an error."""

import re
import unicodedata
from functools import lru_cache

from lowtag.catalog.models import MAX_PRICE_CENTS
from lowtag.imports.errors import InvalidValueError, quote_value

_PRICE_CELL = re.compile(
    r"""(?:(?:our\ |your\ |sale\ )?price:?\ ?)?
    (?:usd?\ ?)?\$?\ ?
    (?P<amount>[0-9.,][0-9.,\ ]*?)
    \ ?\$?\ ?(?:usd|dollars)?
    (?:\ ?/\ ?ea(?:ch)?|\ each|\ \(ea\))?""",
    re.IGNORECASE | re.VERBOSE,
)
# Three digits after a point match no form: 1.299 can mean 1,299 or a fraction of a cent.
_AMOUNT_FORMS = [
    re.compile(r"(\d+)()"),
    re.compile(r"(\d*)\.(\d\d?|\d\d00+)"),
    re.compile(r"([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d\d?))?"),
    re.compile(r"(\d+|[1-9]\d{0,2}(?:[. ]\d{3})+),(\d\d?)"),
    re.compile(r"([1-9]\d{0,2}(?: \d{3})+)\.(\d\d?)"),
]
_FOREIGN_CURRENCY = re.compile(
    r"[£€¥₹₩₽]|\b(?!US\$)[A-Z]{1,3}\$|(?<=\d) ?(?!USD)[A-Z]{3}$|^(?!USD)[A-Z]{3}(?= ?\d)"
)
_MAX_CELL_LENGTH = 40


@lru_cache(maxsize=16_384)
def parse_cents(text: str) -> int:
    """Return the amount of `text`, such as `$1,349.99` or `19.99 USD`, in cents."""
    normalized_text = " ".join(unicodedata.normalize("NFKC", text).split())
    if len(normalized_text) <= _MAX_CELL_LENGTH and (
        cell := _PRICE_CELL.fullmatch(normalized_text)
    ):
        for form in _AMOUNT_FORMS:
            if amount := form.fullmatch(cell["amount"]):
                return _convert_to_cents(text, *amount.groups(default=""))
    raise InvalidValueError(f"{quote_value(text)} {_describe_fault(normalized_text)}")


def _convert_to_cents(text: str, whole_part: str, fractional_part: str) -> int:
    cents = int(re.sub(r"\D", "", whole_part) + fractional_part.ljust(2, "0")[:2])
    if cents > MAX_PRICE_CENTS:
        raise InvalidValueError(f"{quote_value(text)} exceeds ${MAX_PRICE_CENTS / 100:,.2f}")
    return cents


def _describe_fault(text: str) -> str:
    if _FOREIGN_CURRENCY.search(text):
        return "is not in USD"
    if re.match(r"\$? ?[-\N{MINUS SIGN}(] ?\$? ?\d", text):
        return "is negative"
    if re.search(r"\d[eE][+-]?\d", text):
        return "is in scientific notation; write it like 1299.99"
    if re.search(r"\d ?(?:[-\N{EN DASH}]|to) ?\$?\d", text):
        return "is a range, not one amount"
    if re.search(r"\d", text) and not text.startswith("#"):
        return "is ambiguous; write one amount, like 1299.99"
    return "is not an amount"
