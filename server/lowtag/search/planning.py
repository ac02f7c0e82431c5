"""Turns a query and the counts of its words into what to read from the index."""

from collections import Counter
from dataclasses import dataclass
from math import prod
from typing import NamedTuple

from sqlalchemy.orm import Session

from lowtag.catalog.models import Category
from lowtag.search.expressions import (
    list_type_passes,
    match_any,
    match_category,
    match_exact_code,
    match_keyword,
    match_phrase_or_code,
    match_prefix,
    match_term,
    match_words,
)
from lowtag.search.query import (
    Keyword,
    ParsedQuery,
    complete_last_word,
    list_completions,
    parse_query,
)
from lowtag.search.terms import SUBJECT_PREFIX, is_code
from lowtag.search.text import has_digit
from lowtag.search.vocabulary import (
    MAX_COUNTED_PREFIX_LENGTH,
    PRODUCT_COUNT_KEY,
    build_prefix_key,
    get_word_counts,
)

MAX_COMPLETION_COUNT = 10
# A word that this many products have is searched as a word, even if it is also a part number.
COMMON_WORD_COUNT = 10
# The index reads a prefix whole, but skips through a word. So a last word that starts more terms
# than this is replaced by its most common completions.
MAX_SCANNED_PREFIX_COUNT = 1000
# Checking a row costs about as much as reading this many index entries of a prefix.
PREFIX_ENTRIES_PER_ROW = 10
# The words of a query are together about this many times as often as chance would have them.
WORD_CORRELATION = 3


@dataclass(frozen=True)
class AnalyzedQuery:
    parsed: ParsedQuery
    word_counts: Counter[str]


@dataclass(frozen=True)
class SearchPlan:
    condition: str
    """Matches exactly the results."""
    lookup: str
    """Matches at least the results, and is cheaper for an index."""
    lookup_count: float
    """An estimate of the products that match `lookup`."""
    passes: tuple[str, ...] = ()
    """Results are ranked by the first of these that they match. Those that match none are last."""


class KeywordMatch(NamedTuple):
    expression: str
    product_count: int
    scans_prefix: bool


def analyze_query(session: Session, text: str) -> AnalyzedQuery:
    parsed = parse_query(text)
    prefix = parsed.prefix or ""
    keys = {PRODUCT_COUNT_KEY, *parsed.stems, *(keyword.joined for keyword in parsed.keywords)}
    if len(prefix) <= MAX_COUNTED_PREFIX_LENGTH:
        word_counts = get_word_counts(session, {*keys, build_prefix_key(prefix)})
    else:
        word_counts = get_word_counts(session, keys, prefix, MAX_COMPLETION_COUNT)
    return AnalyzedQuery(complete_last_word(parsed, word_counts), word_counts)


def plan_category_listing(category: Category) -> SearchPlan:
    return SearchPlan(match_category(category), match_category(category), float("inf"))


def plan_search(query: AnalyzedQuery, *, extends_last_word: bool = True) -> SearchPlan:
    """`query` has at least one keyword."""
    parsed, word_counts = query.parsed, query.word_counts
    keywords = [match_whole_keyword(keyword, word_counts) for keyword in parsed.keywords]
    if extends_last_word:
        keywords[-1] = match_last_keyword(parsed, word_counts)
    lowest_count = min(keyword.product_count for keyword in keywords)
    indexed_keywords = [
        keyword
        for keyword in keywords
        if not keyword.scans_prefix
        or keyword.product_count <= PREFIX_ENTRIES_PER_ROW * lowest_count
    ]
    return SearchPlan(
        condition=match_phrase_or_code(parsed, [item.expression for item in keywords]),
        lookup=match_phrase_or_code(parsed, [item.expression for item in indexed_keywords]),
        lookup_count=estimate_match_count(indexed_keywords, word_counts[PRODUCT_COUNT_KEY]),
        passes=list_ranked_passes(parsed, word_counts),
    )


def count_keyword(keyword: Keyword, word_counts: Counter[str]) -> int:
    return max(word_counts[keyword.joined], min(word_counts[stem] for stem in keyword.stems))


def match_whole_keyword(keyword: Keyword, word_counts: Counter[str]) -> KeywordMatch:
    """Match the keyword, and the part numbers that start with it."""
    expression = match_keyword(keyword)
    if scans_prefix := is_code(keyword.joined):
        expression = match_any([expression, match_prefix(keyword.joined)])
    return KeywordMatch(expression, count_keyword(keyword, word_counts), scans_prefix)


def match_last_keyword(query: ParsedQuery, word_counts: Counter[str]) -> KeywordMatch:
    """Match the last keyword, and the terms that start with what the shopper has typed of it."""
    keyword, prefix = query.keywords[-1], query.prefix or ""
    words = [prefix, *list_completions(prefix, word_counts)]
    prefix_count = word_counts[build_prefix_key(prefix)] or sum(word_counts[word] for word in words)
    product_count = max(prefix_count, count_keyword(keyword, word_counts))
    if query.is_completable and prefix_count > MAX_SCANNED_PREFIX_COUNT:
        expression = match_any([match_keyword(keyword), *map(match_term, words)])
        return KeywordMatch(expression, product_count, scans_prefix=False)
    expression = match_any([match_keyword(keyword), match_prefix(prefix)])
    return KeywordMatch(expression, product_count, scans_prefix=True)


def estimate_match_count(keywords: list[KeywordMatch], catalog_size: int) -> float:
    lowest_count, *other_counts = sorted(keyword.product_count for keyword in keywords)
    shares = (WORD_CORRELATION * count / max(catalog_size, 1) for count in other_counts)
    return lowest_count * prod(min(share, 1) for share in shares)


def list_ranked_passes(query: ParsedQuery, word_counts: Counter[str]) -> tuple[str, ...]:
    is_common_phrase = not has_digit(query.code) and all(
        word_counts[stem] >= COMMON_WORD_COUNT for stem in query.stems
    )
    passes = [] if is_common_phrase else [match_exact_code(query)]
    if all(count_keyword(keyword, word_counts) for keyword in query.keywords):
        passes += [*list_type_passes(query), match_words(query, SUBJECT_PREFIX)]
    return (*passes, match_any([match_words(query), match_term(query.code)]))
