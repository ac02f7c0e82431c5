"""Decides whether one product or deal belongs to a saved search, without the index."""

from lowtag.search.buckets import NO_PRICE_CENTS
from lowtag.search.filters import get_price_range
from lowtag.search.query import Keyword, parse_query
from lowtag.search.schemas import SearchFilters
from lowtag.search.terms import (
    CATEGORY_BY_NOUN,
    CODE_PREFIX,
    ProductText,
    extract_terms,
    is_code,
)


def matches_search(
    product: ProductText, price_cents: int | None, query_text: str, filters: SearchFilters
) -> bool:
    """Return whether `product` at `price_cents` has every word of the query and passes `filters`.

    A notification must be relevant, so typos, unfinished words and partial matches don't count,
    and neither does an accessory for the device that the query names.
    """
    min_cents, max_cents = get_price_range(filters)
    if not min_cents <= (NO_PRICE_CENTS if price_cents is None else price_cents) <= max_cents:
        return False
    if filters.category not in (None, product.category):
        return False
    query = parse_query(query_text)
    if not query.keywords:
        return filters.category is not None

    product_terms = extract_terms(product)
    terms = product_terms.words | product_terms.codes
    if any(CODE_PREFIX + code in terms for code in (query.code, *query.gtins)):
        return True
    named_category = CATEGORY_BY_NOUN.get(query.noun or "")
    if filters.category is None and named_category not in (None, product.category):
        return False
    return has_code(query.code, terms) or all(has_keyword(item, terms) for item in query.keywords)


def has_keyword(keyword: Keyword, terms: set[str]) -> bool:
    return (
        terms.issuperset(keyword.stems)
        or keyword.joined in terms
        or has_code(keyword.joined, terms)
    )


def has_code(code: str, terms: set[str]) -> bool:
    return is_code(code) and any(term.startswith(code) for term in terms)
