"""Reads a page of results from the index, in one of two ways.

A query with few candidates sorts them all. Any other reads one bucket at a time, in result order,
until the page is full. So a common word costs about as much as a rare one, and no match is cut off.
"""

from dataclasses import dataclass
from itertools import zip_longest
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import RowMapping
from sqlalchemy.orm import Session

from lowtag.search.buckets import (
    RANK_BUCKET_COUNT,
    SAMPLE_COUNT,
    get_price_bucket,
    list_rank_classes,
)
from lowtag.search.expressions import match_all, match_price_range, remove_placeholders
from lowtag.search.filters import ANY_PRICE, ScanFilters
from lowtag.search.planning import SearchPlan
from lowtag.search.schemas import SearchSort
from lowtag.search.statements import (
    BUCKETS_BY_PRICE,
    BUCKETS_BY_RANK,
    CANDIDATES_BY_PRICE,
    CANDIDATES_BY_RANK,
    PASS_PARAMETERS,
)

MAX_CANDIDATE_COUNT = 250


class ScanPosition(NamedTuple):
    step: int
    sort_key: int
    product_id: UUID


START_POSITION = ScanPosition(step=0, sort_key=-1, product_id=UUID(int=0))


class Match(NamedTuple):
    position: ScanPosition
    product: RowMapping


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
    parameters = {
        **scan.filters.build_parameters(plan.condition),
        **dict(zip_longest(PASS_PARAMETERS, map(remove_placeholders, plan.passes))),
        "pass_count": len(plan.passes),
        **scan.after._asdict(),
        "limit": scan.limit,
    }
    is_bucketed = scan.is_bucketed
    if is_bucketed is None:
        is_bucketed = plan.lookup_count > MAX_CANDIDATE_COUNT

    if not is_bucketed:
        statement = CANDIDATES_BY_PRICE if is_by_price else CANDIDATES_BY_RANK
        lookup = {"lookup": remove_placeholders(plan.lookup)}
        limit = {"max_candidate_count": MAX_CANDIDATE_COUNT}
        rows = session.connection().execute(statement, parameters | lookup | limit).mappings().all()
        if rows[0]["candidate_count"] <= MAX_CANDIDATE_COUNT:
            return ScanResult([build_match(row) for row in rows if row["id"]], is_bucketed=False)

    statement = BUCKETS_BY_PRICE if is_by_price else BUCKETS_BY_RANK
    lookups, steps = (list_price_steps if is_by_price else list_rank_steps)(plan, scan.filters)
    parameters["lookups"] = " ".join(map(scan.filters.restrict_expression, lookups))
    # The cursor can be in a later sample of a step's class.
    parameters["steps"] = [step for step in steps if step + SAMPLE_COUNT > scan.after.step]
    rows = session.connection().execute(statement, parameters).mappings().all()
    return ScanResult(list(map(build_match, rows)), is_bucketed=True)


def build_match(row: RowMapping) -> Match:
    return Match(ScanPosition(row["step"], row["sort_key"], row["id"]), row)


def list_price_steps(plan: SearchPlan, filters: ScanFilters) -> tuple[list[str], list[int]]:
    """Return the lookup of the only pass, and the steps."""
    first_bucket, last_bucket = map(get_price_bucket, filters.price_range)
    return [plan.lookup], list(range(first_bucket, last_bucket + 1))


def list_rank_steps(plan: SearchPlan, filters: ScanFilters) -> tuple[list[str], list[int]]:
    """Return the lookup of each pass, and the steps."""
    lookups = [*plan.passes, plan.lookup]
    if has_price_filter := filters.price_range != ANY_PRICE:
        price_expression = match_price_range(*filters.price_range)
        lookups = [match_all([lookup, price_expression]) for lookup in lookups]
    rank_classes = list_rank_classes(filters.category, has_price_filter)
    steps = [
        pass_index * RANK_BUCKET_COUNT + rank_class * SAMPLE_COUNT
        for pass_index in range(len(lookups))
        for rank_class in rank_classes
    ]
    return lookups, steps
