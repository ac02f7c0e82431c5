"""Finds the products closest to a long query, such as another store's title for one of them."""

import math
from collections import Counter
from itertools import combinations, pairwise

from sqlalchemy.orm import Session

from lowtag.search.expressions import match_all, match_any, match_term, remove_placeholders
from lowtag.search.planning import AnalyzedQuery
from lowtag.search.query import ParsedQuery
from lowtag.search.scanning import Match, Scan, ScanPosition
from lowtag.search.schemas import SearchSort
from lowtag.search.statements import PARTIAL_MATCH_CANDIDATES, PRODUCTS_BY_ID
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


def find_partial_matches(session: Session, query: AnalyzedQuery, scan: Scan) -> list[Match]:
    """Return the closest products, weighting each word by its rarity."""
    parsed, word_counts = query.parsed, query.word_counts
    if len(parsed.stems) < MIN_QUERY_WORD_COUNT:
        return []
    weights = {
        word: weigh_word(word_counts[word])
        for word in parsed.words
        if word_counts[word] or is_code(word)
    }
    lookups = list_lookups(sorted(weights, key=lambda word: (word_counts[word], word)), word_counts)
    if not lookups:
        return []
    parameters = scan.filters.build_parameters(match_any(map(match_term, weights)))
    parameters["lookups"] = list(map(remove_placeholders, lookups))
    parameters["limit"] = CANDIDATE_COUNT
    scores = {
        (product_id, price_cents): score_terms(
            parsed, weights, set(title_words.split()), set(terms.split())
        )
        for product_id, price_cents, title_words, terms in session.connection().execute(
            PARTIAL_MATCH_CANDIDATES, parameters
        )
    }

    min_score = max(MIN_SCORE, MIN_RELATIVE_SCORE * max(scores.values(), default=0))
    is_by_price = scan.sort is SearchSort.LOWEST_PRICE
    positions = [
        ScanPosition(
            0, price_cents if is_by_price else round(SCORE_SCALE * (1 - score)), product_id
        )
        for (product_id, price_cents), score in scores.items()
        if score >= min_score
    ]
    return load_matches(
        session, sorted(item for item in positions if item > scan.after)[: scan.limit]
    )


def load_matches(session: Session, positions: list[ScanPosition]) -> list[Match]:
    parameters = {"ids": [position.product_id for position in positions]}
    products = {row.id: row for row in session.connection().execute(PRODUCTS_BY_ID, parameters)}
    return [Match(position, products[position.product_id]) for position in positions]


def list_lookups(words_by_rarity: list[str], word_counts: Counter[str]) -> list[str]:
    """Match any rare word or part number, then fewer and fewer of the next rarest words."""
    rare_words = [word for word in words_by_rarity if word_counts[word] <= RARE_WORD_PRODUCT_COUNT]
    selective_words = words_by_rarity[len(rare_words) :][:SELECTIVE_WORD_COUNT]
    selective_terms = list(map(match_term, selective_words))
    lookups = [match_any(map(match_term, rare_words))] if rare_words else []
    for size in range(len(selective_terms), 1, -1):
        lookups.append(match_any(map(match_all, combinations(selective_terms, size))))
    return lookups


def weigh_word(product_count: int) -> float:
    return math.log(1 + UNINFORMATIVE_PRODUCT_COUNT / (1 + product_count))


def score_terms(
    query: ParsedQuery, weights: dict[str, float], title_words: set[str], terms: set[str]
) -> float:
    """Return the share of the query's weight that a product has, less a part for extra words."""
    joined_pairs = [pair for pair in pairwise(query.stems) if "".join(pair) in terms]
    shared_words = weights.keys() & terms.union(*joined_pairs)
    coverage = sum(weights[word] for word in shared_words) / sum(weights.values())
    extra_word_share = len(title_words - shared_words) / max(len(title_words), 1)
    return coverage * (1 - EXTRA_WORD_PENALTY * extra_word_share)
