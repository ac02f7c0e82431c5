"""Reads a page of results from the index, in one of two ways.

A query with few candidates sorts them all. Any other reads one bucket at a time, in result order,
until the page is full. So a common word costs about as much as a rare one, and no match is cut off.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import zip_longest
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Executable
from sqlalchemy.orm import Session

from lowtag.search.buckets import (
    RANK_BUCKET_COUNT,
    SAMPLE_COUNT,
    get_price_bucket,
    list_rank_classes,
)
from lowtag.search.conjunctions import Clause
from lowtag.search.expressions import remove_placeholders
from lowtag.search.filters import ANY_PRICE, ScanFilters
from lowtag.search.planning import SearchPlan, match_any_term
from lowtag.search.schemas import SearchSort
from lowtag.search.statements import (
    BUCKETS_BY_PRICE,
    BUCKETS_BY_RANK,
    CANDIDATES_BY_PRICE,
    CANDIDATES_BY_RANK,
    PASS_PARAMETERS,
    ResultRow,
)
from lowtag.search.vocabulary import PRODUCT_COUNT_KEY

MAX_CANDIDATE_COUNT = 200


class ScanPosition(NamedTuple):
    step: int
    sort_key: int
    product_id: UUID


START_POSITION = ScanPosition(step=0, sort_key=-1, product_id=UUID(int=0))


class Match(NamedTuple):
    position: ScanPosition
    product: ResultRow


class ScanResult(NamedTuple):
    matches: list[Match]
    is_bucketed: bool = False


@dataclass(frozen=True)
class Scan:
    filters: ScanFilters
    limit: int
    sort: SearchSort = SearchSort.BEST_MATCH
    after: ScanPosition = START_POSITION
    is_bucketed: bool | None = None
    """How the previous page was read. The two ways order a rank class differently."""


def scan_index(session: Session, plan: SearchPlan, scan: Scan) -> ScanResult:
    is_by_price = scan.sort is SearchSort.LOWEST_PRICE
    pass_expressions = [remove_placeholders(item.expression) for item in plan.passes]
    parameters = {
        **scan.filters.build_parameters(plan.condition.expression),
        **dict(zip_longest(PASS_PARAMETERS, pass_expressions)),
        **scan.after._asdict(),
        "pass_count": len(plan.passes),
        "limit": scan.limit,
    }
    filter_clauses = [
        match_any_term(terms, plan.word_counts) for terms in scan.filters.list_term_groups()
    ]
    lookup = plan.condition.choose_lookup(filter_clauses, plan.word_counts[PRODUCT_COUNT_KEY])
    is_bucketed = scan.is_bucketed
    if is_bucketed is None:
        is_bucketed = lookup.estimated_count > MAX_CANDIDATE_COUNT

    if not is_bucketed:
        parameters["lookup"] = remove_placeholders(lookup.expression)
        parameters["max_candidate_count"] = MAX_CANDIDATE_COUNT
        rows = load_rows(
            session, CANDIDATES_BY_PRICE if is_by_price else CANDIDATES_BY_RANK, parameters
        )
        if rows[0].candidate_count <= MAX_CANDIDATE_COUNT:
            return ScanResult([build_match(row) for row in rows if row.id], is_bucketed=False)

    if is_by_price:
        first_bucket, last_bucket = map(get_price_bucket, scan.filters.price_range)
        lookups, steps = [lookup.expression], list(range(first_bucket, last_bucket + 1))
    else:
        lookups, steps = list_rank_steps(plan, scan.filters, filter_clauses)
    parameters["lookups"] = " ".join(lookups)
    # The cursor can be in a later sample of a step's class.
    parameters["steps"] = [step for step in steps if step + SAMPLE_COUNT > scan.after.step]
    rows = load_rows(session, BUCKETS_BY_PRICE if is_by_price else BUCKETS_BY_RANK, parameters)
    return ScanResult(list(map(build_match, rows)), is_bucketed=True)


def load_rows(
    session: Session, statement: Executable, parameters: dict[str, object]
) -> Sequence[ResultRow]:
    return session.connection().execute(statement, parameters).all()


def build_match(row: ResultRow) -> Match:
    return Match(ScanPosition(row.step, row.sort_key, row.id), row)


def list_rank_steps(
    plan: SearchPlan, filters: ScanFilters, filter_clauses: list[Clause]
) -> tuple[list[str], list[int]]:
    """Return the lookup of each pass, and the steps that can have a match."""
    catalog_size = plan.word_counts[PRODUCT_COUNT_KEY]
    if has_price_filter := filters.price_range != ANY_PRICE:
        filter_clauses = [*filter_clauses, filters.build_price_clause(catalog_size)]
    passes = [*plan.passes, plan.remainder or plan.condition]
    rank_classes = list_rank_classes(filters.category, has_price_filter)
    steps = [
        pass_index * RANK_BUCKET_COUNT + rank_class * SAMPLE_COUNT
        for pass_index, conjunction in enumerate(passes)
        if not conjunction.is_empty
        for rank_class in rank_classes
    ]
    return [item.choose_lookup(filter_clauses, catalog_size).expression for item in passes], steps
