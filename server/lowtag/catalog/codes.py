"""Normalization of barcodes and part numbers."""

import re
from contextlib import suppress

from biip import ParseError
from biip.checksums import gs1_standard_check_digit
from biip.upc import Upc

GTIN_LENGTH = 14
SHORT_CODE_LENGTH = 8
"""The length of both UPC-E and EAN-8."""

SEPARATORS = re.compile(r"[\s\-\u2010-\u2015\u2212]+")
GTIN_DIGITS = re.compile(r"[0-9]{8,14}")
DIGIT = re.compile(r"[0-9]")
NON_ALPHANUMERIC = re.compile(r"[\W_]+")


def list_gtin_candidates(code: str) -> list[str]:
    """Return each GTIN-14 that `code` can mean: none if invalid, two if both UPC-E and EAN-8.

    Spaces and dashes are ignored, and leading zeros that a spreadsheet dropped are restored.
    """
    digits = SEPARATORS.sub("", code)
    if not GTIN_DIGITS.fullmatch(digits) or int(digits) == 0:
        return []
    candidates = []
    if len(digits) == SHORT_CODE_LENGTH:
        with suppress(ParseError):
            candidates.append(Upc.parse(digits).as_gtin_14())
    gtin = digits.zfill(GTIN_LENGTH)
    if gs1_standard_check_digit(gtin[:-1]) == int(gtin[-1]):
        candidates.append(gtin)
    return candidates


def normalize_gtin(code: str) -> str | None:
    """Return the GTIN-14 of a UPC, EAN or GTIN, or None if `code` is invalid."""
    return next(iter(list_gtin_candidates(code)), None)


def format_upc(gtin: str) -> str:
    """Return a GTIN-14 as packages print it: the 12 digits of a UPC-A, or the 13 of an EAN."""
    return gtin.removeprefix("0").removeprefix("0")


def normalize_part_number(part_number: str) -> str:
    return SEPARATORS.sub("", part_number).casefold()


def build_part_key(brand: str | None, part_number: str | None) -> str | None:
    """Return the key that matches a product across stores, or None if the pair is too vague."""
    if not brand or not part_number or not DIGIT.search(part_number):
        return None
    return f"{NON_ALPHANUMERIC.sub('', brand).casefold()}:{normalize_part_number(part_number)}"
