"""Chooses which parts of a condition to look up in an index. The rest are checked on each row.

An index reads most entries of every term that it is given. For `norvik black`, checking the few
products of the brand is faster than reading the entries of a third of the catalog.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from math import prod
from typing import NamedTuple

from lowtag.search.expressions import match_all, match_any

# Checking a row takes as long as reading about this many index entries of a term, or of a prefix.
TERM_ENTRIES_PER_ROW = 80
PREFIX_ENTRIES_PER_ROW = 8
# The clauses of a query hold together about this many times as often as chance would have it.
CORRELATION = 5


class Clause(NamedTuple):
    expression: str
    product_count: int
    has_prefix: bool = False


class Lookup(NamedTuple):
    expression: str
    """Matches every product that the conjunction does, and possibly others."""
    estimated_count: float


@dataclass(frozen=True)
class Conjunction:
    """Matches the products that have every clause, and those that have a rare alternative."""

    clauses: Sequence[Clause]
    alternatives: Sequence[str] = ()

    @property
    def expression(self) -> str:
        return self.join_clauses(self.clauses)

    @property
    def is_empty(self) -> bool:
        return not self.alternatives and not all(clause.product_count for clause in self.clauses)

    def join_clauses(self, clauses: Sequence[Clause]) -> str:
        expressions = [match_all(clause.expression for clause in clauses)] if clauses else []
        return match_any([*expressions, *self.alternatives])

    def choose_lookup(self, filter_clauses: Sequence[Clause], catalog_size: int) -> Lookup:
        if not self.clauses:
            return Lookup(self.expression, 0)
        lowest_count = min(clause.product_count for clause in (*self.clauses, *filter_clauses))

        def get_share(clause: Clause) -> float:
            return clause.product_count / max(catalog_size, 1)

        def saves_time(clause: Clause) -> bool:
            entries_per_row = PREFIX_ENTRIES_PER_ROW if clause.has_prefix else TERM_ENTRIES_PER_ROW
            saved_row_count = lowest_count * (1 - get_share(clause))
            return clause.product_count <= max(lowest_count, entries_per_row * saved_row_count)

        own_clauses = list(filter(saves_time, self.clauses))
        chosen_filters = list(filter(saves_time, filter_clauses))
        expressions = [self.join_clauses(own_clauses)] if own_clauses else []
        expressions += [clause.expression for clause in chosen_filters]
        _, *other_shares = sorted(map(get_share, [*own_clauses, *chosen_filters]))
        count = lowest_count * prod(min(CORRELATION * share, 1) for share in other_shares)
        return Lookup(match_all(expressions), count)
