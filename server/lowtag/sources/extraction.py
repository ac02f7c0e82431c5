"""Extracts a draft's fields from a feed item. A doubtful field stays empty."""

import re
from contextlib import suppress
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from urllib.parse import urlsplit
from zoneinfo import ZoneInfo

from lowtag.catalog.codes import build_part_key, normalize_gtin
from lowtag.catalog.models import Category, Store
from lowtag.deals.rules import get_end_of_day
from lowtag.deals.schemas import DealFields
from lowtag.imports.categories import classify_product
from lowtag.imports.dates import parse_period_end
from lowtag.imports.errors import InvalidValueError
from lowtag.sources.candidates import get_only_value, parse_https_url
from lowtag.sources.feed_files import FeedItem
from lowtag.sources.store_names import (
    StoreIndex,
    build_store_key,
    find_store_name,
    get_host,
    is_store_url,
)
from lowtag.sources.titles import AMOUNT, find_condition, parse_amount, split_title

MAX_TITLE_LENGTH = 300
MAX_TITLE_ROUNDING_CENTS = 99
MAX_DESCRIPTION_ROUNDING_CENTS = 5
MAX_BRAND_WORD_COUNT = 3
MAX_EXPIRY_DELAY = timedelta(days=180)
EXPIRY_TIME_ZONE = ZoneInfo("America/New_York")
"""The first US mainland zone to reach midnight, so a deal is not shown after it has ended."""

LIST_PRICE = re.compile(
    r"\b(?:reg(?:ularly|ular price)?|was|list(?: price)?|msrp|orig(?:inally)?)(?: of| is)?[.:]? ?"
    + AMOUNT.pattern,
    re.IGNORECASE,
)
COUPON_CODE = re.compile(
    r"""(?: (?i:\b(?:coupon|promo|discount|savings|with|use|using|apply|enter|via|w/)\ code):?
          | (?<![A-Za-z]\ )\b(?i:code): )
    \ ?["'\u201c]?\ ?([A-Z0-9][A-Z0-9-]{2,23}[A-Z0-9])(?![\w-])""",
    re.VERBOSE,
)
EXPIRY_DATE = re.compile(
    r"\b(?:ends|expires|valid (?:thru|through|until)):? (?:on )?"
    r"(\d{1,2})/(\d{1,2})(?:/(?:20)?(\d\d))?(?![\d/])",
    re.IGNORECASE,
)
GTIN = re.compile(r"\b(?:UPC|EAN|GTIN)(?:-\w{1,2})?[ :#]+(\d{8,14})\b")
PART_NUMBER = re.compile(
    r"\b(?:model|mpn|part)(?: number| no\.)? ?[:#]+ ?([\w/-]{3,40})", re.IGNORECASE
)


@dataclass(frozen=True)
class ExtractedDeal:
    item: FeedItem
    fields: DealFields
    store_name: str | None
    gtin: str | None
    part_keys: list[str]
    """The item's part number with each possible brand."""


def extract_deal(item: FeedItem, stores: StoreIndex, now: datetime) -> ExtractedDeal:
    """Raise InvalidValueError if the item has no usable title."""
    if item.title is None:
        raise InvalidValueError("the item has no title")
    if len(item.title) > MAX_TITLE_LENGTH:
        raise InvalidValueError(f"the title is longer than {MAX_TITLE_LENGTH} characters")
    title = split_title(item.title)
    text = f"{item.title} | {item.description}"
    price_cents = find_price(item, title.price_cents)
    store_name = find_store_name(item)
    link = parse_https_url(item.link)
    store = stores.find_by_name(store_name) if store_name else stores.find_by_url(link or "")
    # A title without a price is usually a sale that names products of several categories.
    category = classify_product(title.name if price_cents else "", *item.categories)
    fields = DealFields(
        title=title.name,
        note=title.terms,
        deal_price_cents=price_cents,
        list_price_cents=find_list_price(text, price_cents),
        store_id=store.id if store else None,
        coupon_code=get_only_value(COUPON_CODE.findall(text)),
        url=find_store_url(item, store, store_name),
        image_url=next(filter(None, map(parse_https_url, item.image_urls)), None),
        category=None if category is Category.OTHER else category,
        condition=find_condition(item.title),
        expires_at=find_expiry(item, text, now),
    )
    codes = [item.elements.get(name, "") for name in ("gtin", "upc", "ean")] + GTIN.findall(text)
    return ExtractedDeal(
        item=item,
        fields=fields,
        store_name=store.name if store else store_name,
        gtin=get_only_value(map(normalize_gtin, codes)),
        part_keys=list_part_keys(title.name, text),
    )


def find_price(item: FeedItem, title_cents: int | None) -> int | None:
    """Titles are often rounded, so prefer the exact amount where it agrees with the title."""
    if "price" in item.elements:
        element_cents = parse_amount(item.elements["price"])
        if title_cents is None:
            # A title whose amounts are not prices describes a discount or a subscription.
            return None if AMOUNT.search(item.title or "") else element_cents
        if element_cents and abs(element_cents - title_cents) <= MAX_TITLE_ROUNDING_CENTS:
            return element_cents
        return None
    if title_cents is None:
        return None
    amounts = map(parse_amount, AMOUNT.findall(item.description))
    exact_cents = get_only_value(
        cents
        for cents in amounts
        if cents and abs(cents - title_cents) <= MAX_DESCRIPTION_ROUNDING_CENTS
    )
    return exact_cents or title_cents


def find_list_price(text: str, price_cents: int | None) -> int | None:
    list_cents = get_only_value(map(parse_amount, LIST_PRICE.findall(text)))
    return list_cents if list_cents and price_cents and list_cents > price_cents else None


def find_store_url(item: FeedItem, store: Store | None, store_name: str | None) -> str | None:
    """Return the item's one link to a page of the store. A deal site's own page is not one."""

    def is_store_page(url: str) -> bool:
        # Forums abbreviate the text of a long link with an ellipsis.
        if "..." in url or urlsplit(url).path in ("", "/"):
            return False
        if store is not None:
            return is_store_url(url, store)
        return build_store_key(get_host(url)) == build_store_key(store_name or "")

    link = parse_https_url(item.link)
    if link and is_store_page(link):
        return link
    urls = map(parse_https_url, item.description_links)
    return get_only_value(url for url in urls if url and is_store_page(url))


def find_expiry(item: FeedItem, text: str, now: datetime) -> datetime | None:
    with suppress(InvalidValueError):
        return parse_period_end(item.elements.get("expires", ""))
    date_parts = get_only_value(match.groups() for match in EXPIRY_DATE.finditer(text))
    if date_parts is None:
        return None
    month, day, short_year = date_parts
    published_at = item.published_at or now
    years = [2000 + int(short_year)] if short_year else [published_at.year, published_at.year + 1]
    for year in years:
        with suppress(ValueError, OverflowError):
            expires_at = get_end_of_day(date(year, int(month), int(day)), EXPIRY_TIME_ZONE)
            if timedelta() < expires_at - published_at <= MAX_EXPIRY_DELAY:
                return expires_at
    return None


def list_part_keys(name: str, text: str) -> list[str]:
    """Feeds name no brand, so each of the title's first words, and each prefix, is tried."""
    part_number = get_only_value(PART_NUMBER.findall(text))
    words = name.split()[:MAX_BRAND_WORD_COUNT]
    brands = {*words, *(" ".join(words[:count]) for count in range(2, len(words) + 1))}
    return sorted(key for brand in brands if (key := build_part_key(brand, part_number)))
