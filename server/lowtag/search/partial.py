"""Finds the products closest to a long query, such as another store's title for one of them."""

import math
from collections import Counter
from itertools import combinations, pairwise

from sqlalchemy import select
from sqlalchemy.orm import Session

from lowtag.catalog.bulk import is_any_of
from lowtag.search.buckets import NO_PRICE_CENTS
from lowtag.search.models import SearchDocument
from lowtag.search.query import (
    ParsedQuery,
    exclude_earlier_passes,
    match_all,
    match_any,
    match_term,
)
from lowtag.search.scanning import Match, ScanPosition, scan_by_rank
from lowtag.search.schemas import ScanFilters, SearchSort
from lowtag.search.terms import is_code

MIN_QUERY_WORD_COUNT = 3
# Candidates have a word that at most this many products have, or several of the rarest words.
RARE_WORD_PRODUCT_COUNT = 10
SELECTIVE_WORD_COUNT = 6
CANDIDATE_COUNT = 200
# A word's weight falls with the logarithm of its product count, to about 0 at this count.
UNINFORMATIVE_PRODUCT_COUNT = 200_000
# A result has at least this share of the query's weight, and this share of the best score.
MIN_SCORE = 0.3
MIN_RELATIVE_SCORE = 0.6
# Stores describe a product at different lengths, so a title's extra words cost little.
EXTRA_WORD_PENALTY = 0.3
SCORE_SCALE = 1_000_000

SELECT_TERMS = select(SearchDocument.product_id, SearchDocument.words, SearchDocument.codes)


def find_partial_matches(
    session: Session,
    query: ParsedQuery,
    word_counts: Counter[str],
    filters: ScanFilters,
    sort: SearchSort,
) -> list[Match]:
    """Return the closest products in `sort` order, weighting each word by its rarity."""
    if len(query.stems) < MIN_QUERY_WORD_COUNT:
        return []
    words = {*query.stems, *(keyword.joined for keyword in query.keywords)}
    weights = {
        word: weigh_word(word_counts[word]) for word in words if word_counts[word] or is_code(word)
    }
    passes = build_candidate_passes(
        sorted(weights, key=lambda word: (word_counts[word], word)), word_counts
    )
    if not passes:
        return []
    results = {
        match.result.id: match.result
        for match in scan_by_rank(session, passes, filters, CANDIDATE_COUNT)
    }
    statement = SELECT_TERMS.where(is_any_of(SearchDocument.product_id, results))
    scores = {
        product_id: score_terms(query, weights, set(title_words.split()), set(codes.split()))
        for product_id, title_words, codes in session.execute(statement)
    }

    min_score = max(MIN_SCORE, MIN_RELATIVE_SCORE * max(scores.values(), default=0))
    matches = []
    for product_id, score in scores.items():
        result = results[product_id]
        if sort is SearchSort.LOWEST_PRICE:
            sort_key = result.lowest_price_cents or NO_PRICE_CENTS
        else:
            sort_key = round(SCORE_SCALE * (1 - score))
        if score >= min_score:
            matches.append(Match(ScanPosition(0, sort_key, product_id), result))
    return sorted(matches, key=lambda match: match.position)


def build_candidate_passes(words_by_rarity: list[str], word_counts: Counter[str]) -> list[str]:
    """Match any rare word or part number, then fewer and fewer of the next rarest words."""
    rare_words = [word for word in words_by_rarity if word_counts[word] <= RARE_WORD_PRODUCT_COUNT]
    selective_words = words_by_rarity[len(rare_words) :][:SELECTIVE_WORD_COUNT]
    selective_terms = list(map(match_term, selective_words))
    passes = [match_any(map(match_term, rare_words))] if rare_words else []
    for size in range(len(selective_terms), 1, -1):
        passes.append(match_any(map(match_all, combinations(selective_terms, size))))
    return exclude_earlier_passes(passes)


def weigh_word(product_count: int) -> float:
    return math.log(1 + UNINFORMATIVE_PRODUCT_COUNT / (1 + product_count))


def score_terms(
    query: ParsedQuery, weights: dict[str, float], title_words: set[str], codes: set[str]
) -> float:
    """Return the share of the query's weight that a product has, less a part for extra words."""
    terms = title_words | codes
    joined_pairs = [pair for pair in pairwise(query.stems) if "".join(pair) in terms]
    shared_words = weights.keys() & terms.union(*joined_pairs)
    coverage = sum(weights[word] for word in shared_words) / sum(weights.values())
    extra_word_share = len(title_words - shared_words) / max(len(title_words), 1)
    return coverage * (1 - EXTRA_WORD_PENALTY * extra_word_share)
