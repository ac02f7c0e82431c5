"""Reads the index one bucket at a time, in result order, until it has enough rows.

A scan has a step for each pass and bucket. Only one step's matches are ever sorted, so a common
word costs about as much as a rare one, and the order is exact without a cap on candidates.
"""

from collections.abc import Sequence
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    Integer,
    Select,
    Text,
    Uuid,
    bindparam,
    cast,
    column,
    func,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import InstrumentedAttribute, Session

from lowtag.catalog.models import Offer, Product
from lowtag.local.areas import Area, is_available_in_area
from lowtag.search.buckets import (
    NO_PRICE_CENTS,
    PRICE_BUCKET_COUNT,
    RANK_BUCKET_COUNT,
    SAMPLE_COUNT,
    get_price_bucket,
    list_rank_classes,
)
from lowtag.search.models import SearchDocument
from lowtag.search.query import BUCKET_PLACEHOLDER, match_all, match_category, match_price_range
from lowtag.search.schemas import ScanFilters, SearchFilters, SearchResult


class ScanPosition(NamedTuple):
    step: int
    sort_key: int
    product_id: UUID


class Match(NamedTuple):
    position: ScanPosition
    result: SearchResult


START_POSITION = ScanPosition(step=0, sort_key=-1, product_id=UUID(int=0))


def build_scan(
    indexed_terms: ColumnElement[Any],
    sort_key: InstrumentedAttribute[int],
    *conditions: ColumnElement[bool],
) -> Select[*tuple[Any, ...]]:
    """Build the scan of the index on `indexed_terms`, sorting each bucket by `sort_key`."""
    bucket_count = bindparam("bucket_count", type_=Integer)
    limit = bindparam("limit", type_=Integer)
    steps = (
        func.unnest(bindparam("steps", type_=ARRAY(Integer)))
        .table_valued(column("step", Integer), with_ordinality="ordinal")
        .render_derived("steps")
    )
    pass_expression = func.split_part(
        bindparam("passes", type_=Text), " ", steps.c.step // bucket_count + 1
    )
    offset = func.generate_series(
        0, bindparam("buckets_per_step", type_=Integer) - 1
    ).column_valued()
    bucket_prefix = func.concat(steps.c.step % bucket_count + offset, "/")
    bucket_expression = func.replace(pass_expression, BUCKET_PLACEHOLDER, bucket_prefix)
    expression = (
        select(cast(func.string_agg(bucket_expression, "|"), TSQUERY))
        .correlate(steps)
        .scalar_subquery()
    )
    step_matches = (
        select(sort_key.label("sort_key"), SearchDocument.product_id)
        .where(
            indexed_terms.bool_op("@@")(expression),
            SearchDocument.price_cents.between(bindparam("min_cents"), bindparam("max_cents")),
            tuple_(steps.c.step, sort_key, SearchDocument.product_id)
            > tuple_(
                bindparam("step", type_=Integer),
                bindparam("sort_key", type_=BigInteger),
                bindparam("product_id", type_=Uuid),
            ),
            *conditions,
        )
        .order_by(sort_key, SearchDocument.product_id)
        .limit(limit)
        .lateral("step_matches")
    )
    # PostgreSQL knows that steps arrive in `ordinal` order, so it stops at `limit` without sorting.
    matches = (
        select(steps.c.step, step_matches)
        .join_from(steps, step_matches, true())
        .order_by(steps.c.ordinal)
        .limit(limit)
        .subquery("matches")
    )
    return (
        select(
            matches.c.step,
            matches.c.sort_key,
            Product.id,
            Product.title,
            Product.brand,
            Product.part_number,
            Product.category,
            Product.image_url,
            Product.lowest_total_cents.label("lowest_price_cents"),
            Product.offer_count,
            Product.lowest_condition,
            Product.lowest_local,
            Product.recent_steps,
        )
        .join_from(matches, Product, Product.id == matches.c.product_id)
        .order_by(matches.c.step, matches.c.sort_key, Product.id)
    )


MATCHING_TERMS = (SearchDocument.words, SearchDocument.codes)
RANKING_TERMS = (SearchDocument.ranking_terms, SearchDocument.price_term)
RANK_INDEX = (
    func.prefix_terms(SearchDocument.rank_bucket, *MATCHING_TERMS, *RANKING_TERMS),
    SearchDocument.rank_key,
)
PRICE_INDEX = (
    func.prefix_terms(SearchDocument.price_bucket, *MATCHING_TERMS),
    SearchDocument.price_cents,
)
RANK_SCAN = build_scan(*RANK_INDEX)
PRICE_SCAN = build_scan(*PRICE_INDEX)


def has_local_offer(area: Area | None) -> ColumnElement[bool]:
    offers = select(Offer.id).where(
        Offer.product_id == SearchDocument.product_id, Offer.local, Offer.in_stock
    )
    if area is not None:
        offers = offers.where(is_available_in_area(area, Offer.store_id, Offer.location_id))
    return offers.exists()


def scan_by_rank(
    session: Session,
    passes: Sequence[str],
    filters: ScanFilters,
    limit: int,
    after: ScanPosition = START_POSITION,
    *,
    is_sampled: bool = True,
) -> list[Match]:
    """Return the matches of each expression of `passes` in turn, best ranked first.

    Unless `is_sampled`, a step reads all samples of a rank class, which orders the class exactly.
    """
    has_price_filter = filters.min is not None or filters.max is not None
    if has_price_filter:
        price_expression = match_price_range(*get_price_range(filters))
        passes = [match_all([expression, price_expression]) for expression in passes]
    buckets_per_step = 1 if is_sampled else SAMPLE_COUNT
    steps = [
        pass_index * RANK_BUCKET_COUNT + rank_class * SAMPLE_COUNT + sample
        for pass_index in range(len(passes))
        for rank_class in list_rank_classes(filters.category, has_price_filter)
        for sample in range(0, SAMPLE_COUNT, buckets_per_step)
    ]
    parameters = {
        **build_filter_parameters(passes, filters),
        **after._asdict(),
        "bucket_count": RANK_BUCKET_COUNT,
        "buckets_per_step": buckets_per_step,
        "steps": [step for step in steps if step >= after.step],
        "limit": limit,
    }
    scan = build_scan(*RANK_INDEX, has_local_offer(filters.area)) if filters.local else RANK_SCAN
    return run_scan(session, scan, parameters)


def scan_by_price(
    session: Session, expression: str, filters: ScanFilters, limit: int, after: ScanPosition
) -> list[Match]:
    """Return the matches of `expression`, cheapest first and those without a price last."""
    min_cents, max_cents = get_price_range(filters)
    first_step = max(after.step, get_price_bucket(min_cents))
    parameters = {
        **build_filter_parameters([expression], filters),
        **after._asdict(),
        "bucket_count": PRICE_BUCKET_COUNT,
        "buckets_per_step": 1,
        "steps": list(range(first_step, get_price_bucket(max_cents) + 1)),
        "limit": limit,
    }
    scan = build_scan(*PRICE_INDEX, has_local_offer(filters.area)) if filters.local else PRICE_SCAN
    return run_scan(session, scan, parameters)


def get_price_range(filters: SearchFilters) -> tuple[int, int]:
    """Return inclusive bounds. Any price filter excludes the products without a price."""
    if filters.max is not None:
        return filters.min or 0, filters.max
    if filters.min is not None:
        return filters.min, NO_PRICE_CENTS - 1
    return 0, NO_PRICE_CENTS


def build_filter_parameters(passes: Sequence[str], filters: SearchFilters) -> dict[str, object]:
    min_cents, max_cents = get_price_range(filters)
    filter_expressions = [match_category(filters.category)] if filters.category else []
    return {
        "passes": " ".join(match_all([expression, *filter_expressions]) for expression in passes),
        "min_cents": min_cents,
        "max_cents": max_cents,
    }


def run_scan(
    session: Session, statement: Select[*tuple[Any, ...]], parameters: dict[str, object]
) -> list[Match]:
    rows = session.connection().execute(statement, parameters).mappings()
    return [
        Match(ScanPosition(row["step"], row["sort_key"], row["id"]), SearchResult(**row))
        for row in rows
    ]
