"""Finds the products closest to a long query, such as another store's title for one of them."""

import math
from collections import Counter
from itertools import combinations

from sqlalchemy.orm import Session

from lowtag.search.buckets import NO_PRICE_CENTS
from lowtag.search.query import (
    ParsedQuery,
    exclude_earlier_passes,
    match_all,
    match_any,
    match_term,
)
from lowtag.search.scanning import Match, ScanPosition, scan_by_rank
from lowtag.search.schemas import SearchFilters, SearchResult, SearchSort
from lowtag.search.terms import ProductText, extract_terms, is_code

MIN_QUERY_WORD_COUNT = 3
SELECTIVE_WORD_COUNT = 7
RARE_WORD_PRODUCT_COUNT = 10
CANDIDATE_COUNT = 100
# The product count at which a word says nothing about a product.
UNINFORMATIVE_PRODUCT_COUNT = 1_000_000
# A result has this share of the query's weight, and this share of the best result's score.
MIN_QUERY_COVERAGE = 0.4
MIN_RELATIVE_SCORE = 0.7
# Stores describe a product at different lengths, so a title's extra words cost little.
EXTRA_WORD_PENALTY = 0.1


def find_partial_matches(
    session: Session,
    query: ParsedQuery,
    word_counts: Counter[str],
    filters: SearchFilters,
    sort: SearchSort,
) -> list[Match]:
    """Return the closest products in `sort` order, weighting each word by its rarity."""
    if len(query.stems) < MIN_QUERY_WORD_COUNT:
        return []
    codes = {keyword.joined for keyword in query.keywords if is_code(keyword.joined)}
    passes = build_candidate_passes({*query.stems, *codes}, word_counts)
    if not passes:
        return []
    candidates = scan_by_rank(session, passes, filters, CANDIDATE_COUNT)

    weights = {word: weigh_word(word_counts[word]) for word in {*query.stems, *codes}}
    scored_results = [(score_result(match.result, weights), match.result) for match in candidates]
    min_score = MIN_RELATIVE_SCORE * max((score for score, _ in scored_results), default=0)
    matches = []
    for score, result in scored_results:
        if score > min_score:
            price_cents = result.lowest_price_cents or NO_PRICE_CENTS
            sort_key = price_cents if sort is SearchSort.LOWEST_PRICE else round(1e6 * (1 - score))
            matches.append(Match(ScanPosition(0, sort_key, result.id), result))
    return sorted(matches, key=lambda match: match.position)


def build_candidate_passes(words: set[str], word_counts: Counter[str]) -> list[str]:
    """Match any very rare word or part number, then fewer and fewer of the rarest words."""
    known_words = sorted(filter(word_counts.get, words), key=lambda word: (word_counts[word], word))
    selective_terms = [match_term(word) for word in known_words[:SELECTIVE_WORD_COUNT]]
    passes = [
        match_any(map(match_all, combinations(selective_terms, size)))
        for size in range(len(selective_terms), 1, -1)
    ]
    rare_words = [
        word
        for word in sorted(words)
        if word_counts[word] <= RARE_WORD_PRODUCT_COUNT and (word_counts[word] or is_code(word))
    ]
    if rare_words:
        passes.insert(0, match_any(map(match_term, rare_words)))
    return exclude_earlier_passes(passes)


def weigh_word(product_count: int) -> float:
    return math.log(1 + UNINFORMATIVE_PRODUCT_COUNT / (1 + product_count)) ** 2


def score_result(result: SearchResult, weights: dict[str, float]) -> float:
    """Return 0 for a result that is too far from the query, and at most 1."""
    terms = extract_terms(
        ProductText(result.title, result.category, result.brand, result.part_number)
    )
    shared_words = weights.keys() & (terms.words | terms.codes)
    coverage = sum(weights[word] for word in shared_words) / sum(weights.values())
    if coverage < MIN_QUERY_COVERAGE and 2 * len(shared_words) < len(weights):
        return 0
    extra_word_share = len(terms.words - shared_words) / max(len(terms.words), 1)
    return coverage * (1 - EXTRA_WORD_PENALTY * extra_word_share)
