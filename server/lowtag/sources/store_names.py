"""Finds the store that a feed item or a link names."""

import re
from collections.abc import Iterable
from urllib.parse import urlsplit

from lowtag.catalog.models import Store
from lowtag.catalog.stores import MAX_NAME_LENGTH
from lowtag.sources.candidates import get_only_value, parse_https_url
from lowtag.sources.feed_files import FeedItem

STORE_ELEMENTS = ("retailer", "vendorname", "merchant", "store")
WORD = r"\b[A-Z][\w&'\u2019.-]{0,30}"
NAME = rf"{WORD}(?: (?:& )?{WORD}){{0,3}}"
DESCRIPTION_PATTERNS = (
    re.compile(rf"\bvia ({NAME}|eBay) (?:\[ ?[\w.-]+ ?\] )?has\b"),
    re.compile(rf"({NAME}|eBay) \[ ?[\w.-]+ ?\] has\b"),
    re.compile(rf"\b(?:Buy|Shop) Now at ({NAME}|eBay)$"),
)
TITLE_PATTERN = re.compile(rf"\$[\d,.]+ (?:\+ [\w&/ ]+ )?(?:at|@) ({NAME}|eBay)$")


def build_store_key(name: str) -> str:
    """Return a key that `The Home Depot`, `HomeDepot` and `www.homedepot.com` share."""
    return re.sub(r"^(?:the |www\.)|\.com$|[\W_]", "", name.casefold())


def get_host(url: str) -> str:
    return (urlsplit(url).hostname or "").removeprefix("www.")


def find_store_name(item: FeedItem) -> str | None:
    names = [item.elements.get(element) for element in STORE_ELEMENTS]
    names += TITLE_PATTERN.findall(item.title or "")
    for pattern in DESCRIPTION_PATTERNS:
        names += pattern.findall(item.description)[:1]
    site_host = get_host(parse_https_url(item.link) or "")
    names.append(get_only_value(host for host in item.exit_hosts if host != site_host))
    return next((name for name in names if name and len(name) <= MAX_NAME_LENGTH), None)


class StoreIndex:
    """The catalog's stores by name and by host."""

    def __init__(self, stores: Iterable[Store]) -> None:
        self.stores = list(stores)

    def find_by_name(self, name: str) -> Store | None:
        key = build_store_key(name)
        named_stores = [store for store in self.stores if build_store_key(store.name) == key]
        return get_only_value(
            named_stores
            or (
                store
                for store in self.stores
                if build_store_key(get_host(store.website_url)) == key
            )
        )

    def find_by_url(self, url: str) -> Store | None:
        return get_only_value(store for store in self.stores if is_store_url(url, store))


def is_store_url(url: str, store: Store) -> bool:
    return f".{get_host(url)}".endswith(f".{get_host(store.website_url)}")
