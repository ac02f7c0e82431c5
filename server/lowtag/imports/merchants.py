"""Selects a store's rows from a file that holds several merchants' offers."""

import re
from collections.abc import Iterable
from functools import lru_cache
from urllib.parse import urlsplit

from lowtag.catalog.models import Store
from lowtag.imports.columns import Record
from lowtag.imports.errors import UnreadableFileError, quote_value

MAX_LISTED_MERCHANTS = 10


@lru_cache(maxsize=1024)
def normalize_merchant(name: str) -> str:
    """Reduce `Best Value`, `www.bestvalue.com` and `Best Value (US)` to `bestvalue`."""
    return re.sub(r"^www\.|\.[a-z]{2,7}$|\([^()]*\)|[\W_]", "", name.casefold())


def list_merchant_keys(store: Store) -> set[str]:
    host = urlsplit(store.website_url).hostname or store.name
    return {normalize_merchant(store.name), normalize_merchant(host)}


def requires_merchant_filter(records: Iterable[Record], store: Store) -> bool:
    """Tell whether the merchant column names `store`, so that other merchants must be skipped.

    A file of one merchant belongs to `store` under any name. A file of several that omits
    `store` is refused, since its prices would be shown as that store's.
    """
    store_keys = list_merchant_keys(store)
    names: dict[str, str] = {}
    for record in records:
        if record.fault:
            continue
        name = record.values.get("merchant")
        if name is None:
            if not names:
                return False
        elif normalize_merchant(name) in store_keys:
            return True
        elif len(names) < MAX_LISTED_MERCHANTS:
            names[normalize_merchant(name)] = name
    if len(names) > 1:
        raise UnreadableFileError(
            f"the file has several merchants ({', '.join(map(quote_value, names.values()))}), "
            f"and none matches the name or website of the store {store.name!r}"
        )
    return False
