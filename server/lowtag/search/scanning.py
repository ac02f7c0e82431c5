"""Reads the index one bucket at a time, in result order, until it has enough rows.

A scan has one step for each pass and bucket. Only one step's matches are ever sorted, so a common
word costs about as much as a rare one, and the order is exact without a cap on candidates.
"""

from collections.abc import Sequence
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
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
from lowtag.search.buckets import NO_PRICE_CENTS, RANK_BUCKET_COUNT, get_price_bucket
from lowtag.search.models import SearchDocument
from lowtag.search.query import BUCKET_PLACEHOLDER, match_all, match_category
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
    first_step = bindparam("step", type_=Integer)
    bucket_count = bindparam("bucket_count", type_=Integer)
    limit = bindparam("limit", type_=Integer)
    steps = (
        func.generate_series(first_step, bindparam("last_step", type_=Integer))
        .table_valued(column("step", Integer), with_ordinality="ordinal")
        .render_derived("steps")
    )
    expression = func.replace(
        func.split_part(bindparam("passes", type_=Text), " ", steps.c.step // bucket_count + 1),
        BUCKET_PLACEHOLDER,
        func.concat(steps.c.step % bucket_count, "/"),
    )
    step_matches = (
        select(sort_key.label("sort_key"), SearchDocument.product_id)
        .where(
            indexed_terms.bool_op("@@")(cast(expression, TSQUERY)),
            SearchDocument.price_cents.between(bindparam("min_cents"), bindparam("max_cents")),
            tuple_(steps.c.step, sort_key, SearchDocument.product_id)
            > tuple_(
                first_step,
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
RANK_INDEX = (
    func.prefix_terms(SearchDocument.rank_bucket, *MATCHING_TERMS, SearchDocument.ranking_terms),
    SearchDocument.title_length,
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
) -> list[Match]:
    """Return the matches of each expression of `passes` in turn, best ranked first."""
    parameters = {
        **build_filter_parameters(passes, filters),
        **after._asdict(),
        "bucket_count": RANK_BUCKET_COUNT,
        "last_step": len(passes) * RANK_BUCKET_COUNT - 1,
        "limit": limit,
    }
    scan = build_scan(*RANK_INDEX, has_local_offer(filters.area)) if filters.local else RANK_SCAN
    return run_scan(session, scan, parameters)


def scan_by_price(
    session: Session, expression: str, filters: ScanFilters, limit: int, after: ScanPosition
) -> list[Match]:
    """Return the matches of `expression`, cheapest first and those without a price last."""
    min_cents, max_cents = get_price_range(filters)
    last_bucket = get_price_bucket(max_cents)
    first_position = START_POSITION._replace(step=get_price_bucket(min_cents))
    parameters = {
        **build_filter_parameters([expression], filters),
        **max(after, first_position)._asdict(),
        "bucket_count": last_bucket + 1,
        "last_step": last_bucket,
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
