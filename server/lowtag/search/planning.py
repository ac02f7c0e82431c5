"""Turns a query and the counts of its terms into the conditions that match and rank results."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from sqlalchemy.orm import Session

from lowtag.search.conjunctions import Clause, Conjunction
from lowtag.search.expressions import (
    match_any,
    match_exact_code,
    match_keyword,
    match_prefix,
    match_term,
)
from lowtag.search.query import (
    Keyword,
    ParsedQuery,
    complete_last_word,
    find_named_category,
    list_completions,
    parse_query,
)
from lowtag.search.terms import BRAND_PREFIX, CATEGORY_PREFIX, SUBJECT_PREFIX, TYPE_PREFIX, is_code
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
# An index reads a prefix slowly, so a last word that starts the words of more products than this
# is replaced by its most common completions.
MAX_SCANNED_PREFIX_COUNT = 1000


@dataclass(frozen=True)
class AnalyzedQuery:
    parsed: ParsedQuery
    word_counts: Counter[str]


@dataclass(frozen=True)
class SearchPlan:
    condition: Conjunction
    word_counts: Counter[str]
    passes: Sequence[Conjunction] = ()
    """Results are ranked by the first of these that they match. Those that match none are last."""
    remainder: Conjunction | None = None
    """Matches at least the results that match no pass, if that is cheaper than `condition`."""


def analyze_query(session: Session, text: str, filter_terms: Iterable[str]) -> AnalyzedQuery:
    parsed = parse_query(text)
    prefix = parsed.prefix or ""
    keys = {PRODUCT_COUNT_KEY, *filter_terms, *list_counted_terms(parsed)}
    if len(prefix) <= MAX_COUNTED_PREFIX_LENGTH:
        word_counts = get_word_counts(session, {*keys, build_prefix_key(prefix)})
    else:
        word_counts = get_word_counts(session, keys, prefix, MAX_COMPLETION_COUNT)
    completed = complete_last_word(parsed, word_counts)
    if completed != parsed:
        word_counts |= get_word_counts(session, list_counted_terms(completed) - keys)
    return AnalyzedQuery(completed, word_counts)


def list_counted_terms(query: ParsedQuery) -> set[str]:
    terms = {prefix + word for word in query.words for prefix in ("", SUBJECT_PREFIX, TYPE_PREFIX)}
    if query.noun:
        terms.update([TYPE_PREFIX + query.noun, BRAND_PREFIX + query.noun])
    if category := find_named_category(query):
        terms.add(CATEGORY_PREFIX + category)
    return terms


def plan_search(query: AnalyzedQuery, *, extends_last_word: bool) -> SearchPlan:
    """`query` has at least one keyword."""
    parsed, word_counts = query.parsed, query.word_counts
    clauses = [match_word_or_code(keyword, word_counts) for keyword in parsed.keywords]
    if extends_last_word:
        clauses[-1] = match_unfinished_word(query)
    whole_code = match_prefix(parsed.code) if is_code(parsed.code) else match_term(parsed.code)
    condition = Conjunction(clauses, [whole_code, match_exact_code(parsed)])
    remainder = None
    if not any(clause.has_prefix for clause in clauses):
        # The last pass has every product with the last word itself, so only extensions remain.
        extensions = sorted(set(list_extensions(query)) - {parsed.keywords[-1].joined})
        extended = [*clauses[:-1], match_any_term(extensions, word_counts)] if extensions else []
        remainder = Conjunction(extended, condition.alternatives)
    return SearchPlan(condition, word_counts, list_ranked_passes(query), remainder)


def list_extensions(query: AnalyzedQuery) -> list[str]:
    """Return what the shopper has typed of the last word, and its most common completions."""
    prefix = query.parsed.prefix or ""
    return [prefix, *list_completions(prefix, query.word_counts)]


def match_any_term(terms: Sequence[str], word_counts: Counter[str]) -> Clause:
    return Clause(match_any(map(match_term, terms)), sum(word_counts[term] for term in terms))


def match_word(keyword: Keyword, word_counts: Counter[str], term_prefix: str = "") -> Clause:
    stem_count = min(word_counts[term_prefix + stem] for stem in keyword.stems)
    product_count = max(stem_count, word_counts[term_prefix + keyword.joined])
    return Clause(match_keyword(keyword, term_prefix), product_count)


def match_words(query: AnalyzedQuery, term_prefix: str = "") -> list[Clause]:
    return [match_word(item, query.word_counts, term_prefix) for item in query.parsed.keywords]


def match_word_or_code(keyword: Keyword, word_counts: Counter[str]) -> Clause:
    """Match the keyword, and the part numbers that start with it."""
    word = match_word(keyword, word_counts)
    if not is_code(keyword.joined):
        return word
    expression = match_any([word.expression, match_prefix(keyword.joined)])
    return Clause(expression, word.product_count, has_prefix=True)


def match_unfinished_word(query: AnalyzedQuery) -> Clause:
    """Match the last keyword, and the terms that start with what the shopper has typed of it."""
    parsed, word_counts = query.parsed, query.word_counts
    word, prefix = match_word(parsed.keywords[-1], word_counts), parsed.prefix or ""
    completions = match_any_term(list_extensions(query), word_counts)
    prefix_count = word_counts[build_prefix_key(prefix)] or completions.product_count
    has_prefix = not parsed.is_completable or prefix_count <= MAX_SCANNED_PREFIX_COUNT
    extension = match_prefix(prefix) if has_prefix else completions.expression
    product_count = max(prefix_count, word.product_count)
    return Clause(match_any([word.expression, extension]), product_count, has_prefix)


def list_type_passes(query: AnalyzedQuery) -> list[Conjunction]:
    """Match products that are what the query names, rather than those that mention it.

    For `apple watch`, an Apple Watch is in the first pass, a watch for Apple phones in the second.
    """
    parsed, word_counts = query.parsed, query.word_counts
    brand_terms = [BRAND_PREFIX + parsed.noun] if parsed.noun else []
    type_terms = [TYPE_PREFIX + stem for stem in parsed.stems]
    is_named = match_any_term([*type_terms, *brand_terms], word_counts)
    passes = [Conjunction([*match_words(query, SUBJECT_PREFIX), is_named])]
    if parsed.noun and len(parsed.keywords) > 1:
        is_noun = match_any_term([TYPE_PREFIX + parsed.noun, *brand_terms], word_counts)
        passes.append(Conjunction([*match_words(query), is_noun]))
    return passes


def list_ranked_passes(query: AnalyzedQuery) -> list[Conjunction]:
    parsed = query.parsed
    is_common_phrase = not has_digit(parsed.code) and all(
        query.word_counts[stem] >= COMMON_WORD_COUNT for stem in parsed.stems
    )
    passes = [] if is_common_phrase else [Conjunction([], [match_exact_code(parsed)])]
    words = match_words(query)
    if all(word.product_count for word in words):
        passes += [*list_type_passes(query), Conjunction(match_words(query, SUBJECT_PREFIX))]
    return [*passes, Conjunction(words, [match_term(parsed.code)])]
