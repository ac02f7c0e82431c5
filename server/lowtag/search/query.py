"""Parses a query and writes the `tsquery` expressions that match and rank its results."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, replace

from lowtag.catalog.codes import list_gtin_candidates
from lowtag.catalog.models import Category
from lowtag.search.buckets import BUCKETS_PER_PRICE_RANGE, get_price_bucket
from lowtag.search.terms import (
    BRAND_PREFIX,
    CATEGORY_BY_NOUN,
    CATEGORY_PREFIX,
    CODE_PREFIX,
    PRICE_PREFIX,
    SUBJECT_PREFIX,
    TYPE_PREFIX,
    extract_subject,
    find_last_noun,
    is_code,
)
from lowtag.search.text import (
    STOP_WORDS,
    compact_code,
    has_digit,
    normalize_text,
    split_words,
    stem_word,
)

BUCKET_PLACEHOLDER = "#"
"""Starts each term of an expression. The scan replaces it with a bucket's prefix."""

MAX_KEYWORD_COUNT = 32
MIN_COMPLETED_LENGTH = 3
MAX_COMPLETION_COUNT = 10
# A word that some title has is completed only to a word that is this many times more common.
COMPLETION_RATIO = 20
# A word that this many products have is searched as a word, even if it is also a part number.
COMMON_WORD_COUNT = 10
# A query with up to about this many matches is sorted whole.
MAX_UNSAMPLED_MATCH_COUNT = 1000
PHRASE_MATCH_SHARE = 0.1
"""Of the products with a phrase's rarest word, about this share has the other words."""


@dataclass(frozen=True)
class Keyword:
    """The text between two spaces. `wi-fi` has the stems `wi` and `fi`, and is joined as `wifi`."""

    stems: tuple[str, ...]
    joined: str


@dataclass(frozen=True)
class ParsedQuery:
    keywords: tuple[Keyword, ...]
    noun: str | None
    """What the shopper wants: `case` in both `ipad case` and `case for ipad`."""
    code: str
    """The whole query, read as a part number."""
    gtins: tuple[str, ...]
    prefix: str | None
    """The last word, which the shopper may not have finished."""

    @property
    def stems(self) -> list[str]:
        return [stem for keyword in self.keywords for stem in keyword.stems]

    @property
    def is_completable(self) -> bool:
        prefix = self.prefix or ""
        return len(prefix) >= MIN_COMPLETED_LENGTH and not has_digit(prefix)


def parse_query(text: str) -> ParsedQuery:
    normalized_text = normalize_text(text)
    chunks = [words for chunk in normalized_text.split() if (words := split_words(chunk))]
    content_chunks = [[word for word in words if word not in STOP_WORDS] for words in chunks]
    keywords = [
        Keyword(tuple(map(stem_word, content_words or words)), stem_word("".join(words)))
        for words, content_words in zip(chunks, content_chunks, strict=True)
        if content_words or not any(content_chunks)
    ][:MAX_KEYWORD_COUNT]
    subject_words = split_words(extract_subject(normalized_text, brand=""))
    code = compact_code(text)
    return ParsedQuery(
        keywords=tuple(keywords),
        noun=find_last_noun([stem_word(word) for word in subject_words if word not in STOP_WORDS]),
        code=code,
        gtins=tuple(list_gtin_candidates(text)),
        prefix=keywords[-1].joined if keywords else None,
    )


def list_completions(prefix: str, word_counts: Counter[str]) -> list[str]:
    return [word for word in word_counts if word.startswith(prefix) and word != prefix]


def complete_last_word(query: ParsedQuery, word_counts: Counter[str]) -> ParsedQuery:
    """Rank `lapt` as `laptop`. Other words that start with the prefix still match, later."""
    prefix = query.prefix
    if prefix is None or not query.is_completable:
        return query
    completion = max(
        list_completions(prefix, word_counts), key=word_counts.__getitem__, default=prefix
    )
    if word_counts[completion] <= COMPLETION_RATIO * word_counts[prefix]:
        return query
    return replace(
        query,
        keywords=(*query.keywords[:-1], Keyword((completion,), completion)),
        noun=completion if query.noun == prefix else query.noun,
    )


def has_many_matches(query: ParsedQuery, word_counts: Counter[str]) -> bool:
    """Estimate whether sorting a whole rank class would be slow."""
    # The count of a short last word says nothing about the words that start with it.
    stems = [
        stem for stem in query.stems if stem != query.prefix or len(stem) >= MIN_COMPLETED_LENGTH
    ]
    counts = [word_counts[stem] for stem in stems if word_counts[stem]]
    if not counts:
        return not is_code(query.code)
    matched_share = PHRASE_MATCH_SHARE if len(query.keywords) > 1 else 1
    return min(counts) * matched_share > MAX_UNSAMPLED_MATCH_COUNT


def find_named_category(query: ParsedQuery) -> Category | None:
    return next((CATEGORY_BY_NOUN[stem] for stem in query.stems if stem in CATEGORY_BY_NOUN), None)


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


def match_loosely(query: ParsedQuery, *, is_last_word_complete: bool) -> str:
    """Match every result of `query`, including the starts of part numbers and of the last word."""
    keyword_expressions = []
    for keyword in query.keywords:
        alternatives = [match_keyword(keyword)]
        if is_code(keyword.joined):
            alternatives.append(match_prefix(keyword.joined))
        if keyword is query.keywords[-1] and query.prefix and not is_last_word_complete:
            alternatives.append(match_prefix(query.prefix))
        keyword_expressions.append(match_any(alternatives))
    whole_code = match_prefix(query.code) if is_code(query.code) else match_term(query.code)
    return match_any([match_all(keyword_expressions), whole_code, match_exact_code(query)])


def build_ranked_passes(query: ParsedQuery, word_counts: Counter[str]) -> list[str]:
    """Return disjoint expressions that together match every result, the most relevant first."""
    is_common_phrase = not has_digit(query.code) and all(
        word_counts[stem] >= COMMON_WORD_COUNT for stem in query.stems
    )
    has_only_known_words = all(
        word_counts[keyword.joined] or all(word_counts[stem] for stem in keyword.stems)
        for keyword in query.keywords
    )
    passes = [] if is_common_phrase else [match_exact_code(query)]
    if has_only_known_words:
        passes += [*list_type_passes(query), match_words(query, SUBJECT_PREFIX)]
    passes.append(match_any([match_words(query), match_term(query.code)]))
    if not (is_common_phrase and query.is_completable and query.prefix == query.stems[-1]):
        passes.append(match_loosely(query, is_last_word_complete=False))
    # A prefix search would read every product with the common last word once more.
    elif completions := list_completions(query.stems[-1], word_counts):
        other_words = map(match_keyword, query.keywords[:-1])
        passes.append(match_all([*other_words, match_any(map(match_term, completions))]))
    return exclude_earlier_passes(passes)


def exclude_earlier_passes(passes: list[str]) -> list[str]:
    return [
        match_all([expression, *(f"!{earlier}" for earlier in passes[:index])])
        for index, expression in enumerate(passes)
    ]
