"""Fills the curator's form from a pasted product URL."""

from typing import NamedTuple

from sqlalchemy.orm import Session

from lowtag.catalog.codes import build_part_key, format_upc
from lowtag.catalog.links import normalize_https_url
from lowtag.catalog.models import Category
from lowtag.catalog.stores import list_stores
from lowtag.core.errors import InvalidInputError
from lowtag.fetching.client import Fetcher, FetchRequest
from lowtag.imports.categories import classify_product
from lowtag.sources.candidates import get_only_value
from lowtag.sources.extraction import MAX_TITLE_LENGTH
from lowtag.sources.matching import find_product_ids
from lowtag.sources.product_pages import MAX_PAGE_BYTES, PAGE_TIMEOUT_SECONDS, read_product_page
from lowtag.sources.schemas import ProductPageResponse
from lowtag.sources.store_names import StoreIndex, get_host


class PageCodes(NamedTuple):
    gtin: str | None
    part_keys: list[str]


def fetch_form_fields(session: Session, fetcher: Fetcher, url: str) -> ProductPageResponse:
    url = normalize_https_url(url)
    response, body = fetcher.fetch_body(FetchRequest(url, MAX_PAGE_BYTES, PAGE_TIMEOUT_SECONDS))
    page = read_product_page(body, response.url)
    if page.title is None and page.price_cents is None:
        raise InvalidInputError(
            "no_product_data", "The page has no schema.org or OpenGraph product data", field="url"
        )
    part_key = build_part_key(page.brand, page.part_number)
    (product_id,) = find_product_ids(
        session, [PageCodes(page.gtin, [part_key] if part_key else [])]
    )
    store = StoreIndex(list_stores(session)).find_by_url(response.url)
    title = page.title and page.title[:MAX_TITLE_LENGTH]
    category = classify_product(title or "", page.category_path or "")
    return ProductPageResponse(
        url=url,
        title=title,
        deal_price_cents=page.price_cents,
        list_price_cents=page.list_price_cents,
        price_problem=page.price_problem,
        in_stock=get_only_value(page.stock_states),
        condition=get_only_value(page.conditions),
        category=None if category is Category.OTHER else category,
        image_url=page.image_url,
        brand=page.brand,
        part_number=page.part_number,
        upc=page.gtin and format_upc(page.gtin),
        product_id=product_id,
        store_id=store.id if store else None,
        store_name=store.name if store else page.site_name or get_host(response.url),
    )
