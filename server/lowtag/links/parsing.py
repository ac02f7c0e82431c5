"""Reads the meaning of a scanned value from its text alone. No URL is ever requested."""

import re
from dataclasses import dataclass
from uuid import UUID

from biip import ParseError
from biip.gs1_digital_link_uris import GS1DigitalLinkURI

from lowtag.catalog.codes import GTIN_LENGTH, list_gtin_candidates
from lowtag.links.schemas import CodeFormat

GTIN_APPLICATION_IDENTIFIER = "01"

APP_LINK_PATH = (
    r"(?P<collection>deals|products)/"
    r"(?P<id>[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/?(?:[?#].*)?"
)


@dataclass(frozen=True)
class AppLink:
    is_deal: bool
    id: UUID


def parse_app_link(value: str, public_url: str) -> AppLink | None:
    prefix = rf"(?:{re.escape(public_url)}/app/|lowtag://(?:app/)?)"
    # QR generators often upper-case a link, which makes the code smaller.
    match = re.fullmatch(prefix + APP_LINK_PATH, value, re.IGNORECASE | re.ASCII)
    if match is None:
        return None
    return AppLink(is_deal=match["collection"].lower() == "deals", id=UUID(match["id"]))


def parse_digital_link(value: str) -> str | None:
    """Return the GTIN-14 of a GS1 Digital Link, or None if `value` holds no valid one."""
    try:
        link = GS1DigitalLinkURI.parse(value)
    except (ParseError, ValueError):
        return None
    element = link.element_strings.get(ai=GTIN_APPLICATION_IDENTIFIER)
    return element.gtin.as_gtin_14() if element and element.gtin else None


def list_scanned_gtins(value: str, code_format: CodeFormat | None) -> list[str]:
    """Return each GTIN-14 that `value` can mean, the more likely one first."""
    if gtin := parse_digital_link(value):
        return [gtin]
    candidates = list_gtin_candidates(value)
    # Some 8-digit values are valid as both UPC-E and EAN-8. Only UPC-E expands to other digits.
    unexpanded_gtin = value.zfill(GTIN_LENGTH)
    if code_format is CodeFormat.UPC_E:
        return [gtin for gtin in candidates if gtin != unexpanded_gtin] or candidates
    if code_format is CodeFormat.EAN_8:
        return [gtin for gtin in candidates if gtin == unexpanded_gtin]
    return candidates
