"""Rereads a product page and writes its price to the offer. A doubtful read changes nothing."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from threading import Semaphore
from urllib.parse import unquote, urlsplit
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from lowtag.catalog.inputs import OfferInput
from lowtag.catalog.models import Offer, OfferOrigin, Product
from lowtag.catalog.writing import lock_catalog, write_offers
from lowtag.core.errors import InvalidInputError
from lowtag.fetching.backoff import calculate_retry_time
from lowtag.fetching.client import FetchRequest, FetchResult
from lowtag.fetching.crawler import Crawler
from lowtag.fetching.errors import HostBusyError
from lowtag.sources.candidates import get_only_value
from lowtag.sources.models import PageCheck, PriceProblem
from lowtag.sources.product_pages import (
    MAX_PAGE_BYTES,
    ProductPage,
    read_product_page,
)

RECHECK_INTERVAL = timedelta(minutes=10)
RECHECK_TIMEOUT_SECONDS = 30
READ_SEMAPHORE = Semaphore(4)
"""Limits the pages that a worker process parses and saves at once, but not their downloads."""
PRICE_PROBLEM_DETAILS = {
    PriceProblem.NO_PRICE: "The page's structured data has no price with a currency",
    PriceProblem.SEVERAL_PRICES: "The page's structured data has several prices",
    PriceProblem.OTHER_CURRENCY: "The page's price is not in USD",
}


def recheck_page(crawler: Crawler, check_id: UUID) -> None:
    session_factory, now = crawler.session_factory, crawler.now
    with session_factory() as session:
        check = session.get(PageCheck, check_id)
    if check is None:
        return
    request = FetchRequest(
        check.url, MAX_PAGE_BYTES, RECHECK_TIMEOUT_SECONDS, check.etag, check.last_modified
    )
    try:
        response, body = crawler.fetch_page(request)
        with READ_SEMAPHORE, session_factory.begin() as session:
            page = read_product_page(body, response.url) if response.is_modified else None
            save_read(session, check_id, response, page, now)
    except HostBusyError:
        return  # The check is due again when its claim ends.
    except InvalidInputError as error:
        with session_factory.begin() as session:
            save_failure(session, check, error, now)


def save_read(
    session: Session, check_id: UUID, response: FetchResult, page: ProductPage | None, now: datetime
) -> None:
    """Save `page`, or confirm the previous read if it is None."""
    lock_catalog(session)
    check = session.get(PageCheck, check_id, with_for_update=True)
    if check is None:
        return
    offers = session.scalars(select(Offer).where(Offer.id.in_(check.offer_ids))).all()
    was_redirected = is_redirected(check.url, response.url)
    # A validator describes one resource (RFC 9110, 8.8), and a redirect's target can change.
    check.etag = None if was_redirected else response.etag
    check.last_modified = None if was_redirected else response.last_modified
    if page is None and was_redirected:
        return  # The next request, when the claim ends, is unconditional.
    if page is not None:
        require_unambiguous_page(page, offers)
        require_same_product(session, page, offers, was_redirected)
        check.price_cents, check.in_stock = page.price_cents, get_only_value(page.stock_states)
    check.checked_at = check.read_at = now
    check.failure_count, check.error_code, check.error_detail = 0, None, None
    check.next_check_at = now + RECHECK_INTERVAL
    rows = [
        OfferInput(
            store_id=offer.store_id,
            product_id=offer.product_id,
            store_sku=offer.store_sku,
            condition=offer.condition,
            shipping_cents=offer.shipping_cents,
            price_cents=check.price_cents,
            in_stock=offer.in_stock if check.in_stock is None else check.in_stock,
        )
        for offer in offers
    ]
    write_offers(session, rows, now, OfferOrigin.RECHECK)


def require_unambiguous_page(page: ProductPage, offers: Sequence[Offer]) -> None:
    # Stores often remove the price of a sold-out item.
    is_sold_out = page.price_problem is PriceProblem.NO_PRICE and page.stock_states == {False}
    if page.price_problem and not is_sold_out:
        raise InvalidInputError(page.price_problem, PRICE_PROBLEM_DETAILS[page.price_problem])
    conditions = page.conditions | {offer.condition for offer in offers}
    if len(offers) > 1 or len(page.stock_states) > 1 or len(conditions) > 1:
        raise InvalidInputError(
            "several_variants", "The page's variants or offers differ in stock or condition"
        )


def require_same_product(
    session: Session, page: ProductPage, offers: Sequence[Offer], was_redirected: bool
) -> None:
    """A discontinued product's URL often redirects to its successor, which only a GTIN shows."""
    gtin = session.get_one(Product, offers[0].product_id).gtin if offers else None
    is_same_product = gtin == page.gtin if gtin and page.gtin else not was_redirected
    if not is_same_product:
        raise InvalidInputError(
            "other_product", "The page has another GTIN, or redirects to a page without one"
        )


def is_redirected(url: str, final_url: str) -> bool:
    """Ignore a redirect that changes only the host, the query or a trailing slash."""
    paths = {unquote(urlsplit(address).path).rstrip("/") for address in (url, final_url)}
    return len(paths) > 1


def save_failure(
    session: Session, check: PageCheck, error: InvalidInputError, now: datetime
) -> None:
    failure_count = check.failure_count + 1
    session.execute(
        update(PageCheck)
        .where(PageCheck.id == check.id)
        .values(
            checked_at=now,
            failure_count=failure_count,
            error_code=error.code,
            error_detail=error.detail,
            next_check_at=calculate_retry_time(error, RECHECK_INTERVAL, failure_count, now),
        )
    )
