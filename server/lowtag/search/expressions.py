"""Writes the `tsquery` expressions that match and rank a query's results."""

from collections.abc import Iterable

from lowtag.catalog.models import Category
from lowtag.search.buckets import BUCKETS_PER_PRICE_RANGE, get_price_bucket
from lowtag.search.query import Keyword, ParsedQuery
from lowtag.search.terms import (
    BRAND_PREFIX,
    CATEGORY_PREFIX,
    CODE_PREFIX,
    PRICE_PREFIX,
    SUBJECT_PREFIX,
    TYPE_PREFIX,
    is_code,
)

BUCKET_PLACEHOLDER = "#"
"""Starts each term of an expression. A bucket scan replaces it with a bucket's prefix."""


def remove_placeholders(expression: str) -> str:
    return expression.replace(BUCKET_PLACEHOLDER, "")


def match_term(term: str) -> str:
    return f"'{BUCKET_PLACEHOLDER}{term}'"


def match_prefix(prefix: str) -> str:
    return match_term(prefix) + ":*"


def match_all(expressions: Iterable[str]) -> str:
    return "(" + "&".join(dict.fromkeys(expressions)) + ")"


def match_any(expressions: Iterable[str]) -> str:
    return "(" + "|".join(dict.fromkeys(expressions)) + ")"


def match_category(category: Category) -> str:
    return match_term(CATEGORY_PREFIX + category)


def match_price_range(min_cents: int, max_cents: int) -> str:
    """Match every price in the range, and some that are up to a factor of 2 outside it."""
    first, last = (
        get_price_bucket(cents) // BUCKETS_PER_PRICE_RANGE for cents in (min_cents, max_cents)
    )
    return match_any(match_term(f"{PRICE_PREFIX}{index}") for index in range(first, last + 1))


def match_keyword(keyword: Keyword, term_prefix: str = "") -> str:
    stems = match_all(match_term(term_prefix + stem) for stem in keyword.stems)
    if len(keyword.stems) == 1:
        return stems
    return match_any([stems, match_term(term_prefix + keyword.joined)])


def match_exact_code(query: ParsedQuery) -> str:
    return match_any(match_term(CODE_PREFIX + code) for code in (query.code, *query.gtins))


def match_words(query: ParsedQuery, term_prefix: str = "") -> str:
    return match_all(match_keyword(keyword, term_prefix) for keyword in query.keywords)


def match_phrase_or_code(query: ParsedQuery, keyword_expressions: Iterable[str]) -> str:
    """Match all keywords, or the whole query as a UPC, a part number or the start of one."""
    whole_code = match_prefix(query.code) if is_code(query.code) else match_term(query.code)
    return match_any([match_all(keyword_expressions), whole_code, match_exact_code(query)])


def list_type_passes(query: ParsedQuery) -> list[str]:
    """Match products that are what the query names, rather than those that mention it.

    For `apple watch`, an Apple Watch is in the first pass, a watch for Apple phones in the second.
    """
    is_named = [match_term(TYPE_PREFIX + stem) for stem in query.stems]
    if query.noun is None:
        return [match_all([match_words(query, SUBJECT_PREFIX), match_any(is_named)])]
    is_brand = match_term(BRAND_PREFIX + query.noun)
    passes = [match_all([match_words(query, SUBJECT_PREFIX), match_any([*is_named, is_brand])])]
    if len(query.keywords) > 1:
        is_noun = match_any([match_term(TYPE_PREFIX + query.noun), is_brand])
        passes.append(match_all([match_words(query), is_noun]))
    return passes
