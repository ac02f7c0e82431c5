"""Parses a query, and completes its last word."""

from collections import Counter
from dataclasses import dataclass, replace

from lowtag.catalog.codes import list_gtin_candidates
from lowtag.catalog.models import Category
from lowtag.search.terms import CATEGORY_BY_NOUN, extract_subject, find_last_noun
from lowtag.search.text import (
    STOP_WORDS,
    compact_code,
    has_digit,
    normalize_text,
    split_words,
    stem_word,
)

MAX_KEYWORD_COUNT = 32
MIN_COMPLETED_LENGTH = 3
# A word that some title has is completed only to a word that is this many times more common.
COMPLETION_RATIO = 20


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
    def words(self) -> set[str]:
        """The stems, and each keyword's joined form."""
        return {*self.stems, *(keyword.joined for keyword in self.keywords)}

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


def find_named_category(query: ParsedQuery) -> Category | None:
    return next((CATEGORY_BY_NOUN[stem] for stem in query.stems if stem in CATEGORY_BY_NOUN), None)
