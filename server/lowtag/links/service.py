"""Finds the product or deal that a scanned value names."""

from contextlib import suppress
from datetime import datetime
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.orm import Session

from lowtag.catalog.codes import format_upc
from lowtag.catalog.links import normalize_https_url
from lowtag.catalog.models import Offer
from lowtag.catalog.service import find_product_id_by_gtin, get_product
from lowtag.core.errors import InvalidInputError, NotFoundError
from lowtag.deals.feed import get_deal
from lowtag.links.parsing import AppLink, list_scanned_gtins, parse_app_link
from lowtag.links.schemas import CodeFormat, ScanRequest, ScanResponse

# A feed can give every row one URL, such as the store's home page.
MAX_OFFERS_PER_URL = 200

OFFER_URL_QUERY = (
    select(Offer.product_id)
    .where(
        Offer.url.is_not(None),
        func.hash_offer_url(Offer.url) == func.hash_offer_url(bindparam("url", type_=Text)),
    )
    .limit(MAX_OFFERS_PER_URL)
)


def find_product_id_by_url(session: Session, value: str) -> UUID | None:
    """Return the product whose offer has this page. A page that several products share has none."""
    try:
        url = normalize_https_url(value)
    except InvalidInputError:
        return None
    product_ids = set(session.scalars(OFFER_URL_QUERY, {"url": url}))
    return product_ids.pop() if len(product_ids) == 1 else None


def resolve_app_link(session: Session, link: AppLink, now: datetime) -> ScanResponse:
    with suppress(NotFoundError):
        if not link.is_deal:
            return ScanResponse(product=get_product(session, link.id, now))
        deal = get_deal(session, link.id, now)
        product = get_product(session, deal.product_id, now) if deal.product_id else None
        return ScanResponse(product=product, deal_id=deal.id)
    return ScanResponse()


def resolve_scan(
    session: Session, scan: ScanRequest, public_url: str, now: datetime
) -> ScanResponse:
    value = scan.value.strip()
    if link := parse_app_link(value, public_url):
        return resolve_app_link(session, link, now)

    gtins = list_scanned_gtins(value, scan.format)
    if not gtins and scan.format is not CodeFormat.QR:
        raise InvalidInputError(
            "invalid_code",
            "value is not a UPC, EAN or GTIN with a valid check digit",
            field="value",
        )
    product_id = find_product_id_by_url(session, value) or find_product_id_by_gtin(session, gtins)
    return ScanResponse(
        product=get_product(session, product_id, now) if product_id else None,
        upc=format_upc(gtins[0]) if gtins else None,
    )
