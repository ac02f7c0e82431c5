"""Writes `tsquery` expressions."""

from collections.abc import Iterable

from lowtag.search.query import Keyword, ParsedQuery
from lowtag.search.terms import CODE_PREFIX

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


def match_keyword(keyword: Keyword, term_prefix: str = "") -> str:
    stems = match_all(match_term(term_prefix + stem) for stem in keyword.stems)
    if len(keyword.stems) == 1:
        return stems
    return match_any([stems, match_term(term_prefix + keyword.joined)])


def match_exact_code(query: ParsedQuery) -> str:
    return match_any(match_term(CODE_PREFIX + code) for code in (query.code, *query.gtins))
