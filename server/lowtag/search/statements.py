"""The SQL of a search, built once. `scanning.py` chooses a statement and supplies its parameters.

Each statement orders its matches by step, sort key and product id. A step is a price bucket, or a
pass and a rank bucket.
"""

from typing import Any

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    FromClause,
    Integer,
    Row,
    Select,
    SQLColumnExpression,
    TableValuedAlias,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    case,
    cast,
    column,
    func,
    literal_column,
    or_,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import TSQUERY, TSVECTOR

from lowtag.catalog.models import Offer, Product
from lowtag.search.buckets import RANK_BUCKET_COUNT, SAMPLE_COUNT
from lowtag.search.expressions import BUCKET_PLACEHOLDER
from lowtag.search.models import MATCHING_TERMS, SearchDocument

Statement = Select[*tuple[Any, ...]]
ResultRow = Row[*tuple[Any, ...]]

PASS_PARAMETERS = tuple(f"pass_{index}" for index in range(5))
"""The expressions of a plan's passes. Those that the plan doesn't use are null."""
RESULT_COLUMNS = (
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
MIN_SAMPLED_MATCH_COUNT = 30
"""A class is read one sample at a time if its middle sample, a sixteenth, has this many matches."""


def inline_constant(value: int) -> ColumnElement[int]:
    """A plain number would be one more parameter to send with each search."""
    return literal_column(str(value), Integer)


def match_parameter(terms: SQLColumnExpression[Any], name: str) -> ColumnElement[bool]:
    return terms.bool_op("@@")(bindparam(name, type_=TSQUERY))


LIMIT = bindparam("limit", type_=Integer)
LOOKUPS = bindparam("lookups", type_=Text)

TERMS_INDEX = literal_column(MATCHING_TERMS, TSVECTOR)
RANK_INDEX = func.prefix_terms(
    SearchDocument.rank_bucket, SearchDocument.terms.op("||")(SearchDocument.price_term)
)
PRICE_INDEX = func.prefix_terms(SearchDocument.price_bucket, TERMS_INDEX)

IS_RESULT = and_(
    match_parameter(SearchDocument.terms, "condition"),
    SearchDocument.price_cents.between(
        bindparam("min_cents", type_=BigInteger), bindparam("max_cents", type_=BigInteger)
    ),
)
PASS_INDEX = case(
    *(
        (match_parameter(SearchDocument.terms, name), inline_constant(index))
        for index, name in enumerate(PASS_PARAMETERS)
    ),
    else_=bindparam("pass_count", type_=Integer),
)


def is_after_cursor(*position: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    return tuple_(*position) > tuple_(
        bindparam("step", type_=Integer),
        bindparam("sort_key", type_=BigInteger),
        bindparam("product_id", type_=Uuid),
    )


def is_in_area(product_id: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """True without `location_ids`. An offer without a location is its whole store's."""
    location_ids = bindparam("location_ids", type_=ARRAY(Uuid))
    store_ids = bindparam("store_ids", type_=ARRAY(Uuid))
    offers = select(Offer.id).where(
        Offer.product_id == product_id,
        Offer.local,
        Offer.in_stock,
        or_(
            Offer.location_id == any_(location_ids),
            Offer.location_id.is_(None) & (Offer.store_id == any_(store_ids)),
        ),
    )
    return location_ids.is_(None) | offers.exists()


def select_results(page: FromClause) -> Statement:
    # A lateral subquery with a limit is always a lookup for each row, never a join with the table.
    product = (
        select(*RESULT_COLUMNS)
        .where(Product.id == page.c.product_id)
        .limit(inline_constant(1))
        .lateral("product")
    )
    return select(page.c.step, page.c.sort_key, product).join_from(page, product, true())


def build_candidate_scan(
    step: SQLColumnExpression[int], sort_key: SQLColumnExpression[int]
) -> Statement:
    """Sort all matches of `lookup`, unless there are more than `max_candidate_count`.

    Each row has `candidate_count`. If there is no result, one row has only that.
    """
    max_count = bindparam("max_candidate_count", type_=Integer)
    candidates = (
        select(
            case((IS_RESULT, step)).label("step"),
            sort_key.label("sort_key"),
            SearchDocument.product_id,
        )
        .where(match_parameter(TERMS_INDEX, "lookup"))
        .limit(max_count + inline_constant(1))
        .cte("candidates")
    )
    total = select(func.count().label("candidate_count")).select_from(candidates).subquery("total")
    matches = (
        select(candidates)
        .where(total.c.candidate_count <= max_count, is_after_cursor(*candidates.c))
        .order_by(*candidates.c)
        .correlate(total)
        .subquery("matches")
    )
    page = select(matches).where(is_in_area(matches.c.product_id)).order_by(*matches.c).limit(LIMIT)
    results = select_results(page.subquery("page")).lateral("results")
    return (
        select(total, results)
        .outerjoin_from(total, results, true())
        .order_by(results.c.step, results.c.sort_key, results.c.id)
    )


def unnest_steps() -> TableValuedAlias:
    return (
        func.unnest(bindparam("steps", type_=ARRAY(Integer)))
        .table_valued(column("step", Integer), with_ordinality="ordinal")
        .render_derived("steps")
    )


def match_in_bucket(
    index: ColumnElement[Any], lookup: ColumnElement[str], bucket: ColumnElement[int]
) -> ColumnElement[bool]:
    bucket_lookup = func.replace(lookup, BUCKET_PLACEHOLDER, func.concat(bucket, "/"))
    return index.bool_op("@@")(cast(bucket_lookup, TSQUERY))


def select_page(steps: TableValuedAlias, matches: FromClause, source: FromClause) -> Statement:
    """PostgreSQL knows that steps arrive in `ordinal` order, so it stops when the page is full."""
    page = (
        select(matches)
        .select_from(source)
        .where(is_in_area(matches.c.product_id))
        .order_by(steps.c.ordinal)
        .limit(LIMIT)
        .subquery("page")
    )
    return select_results(page).order_by(*page.c)


def select_step_matches(
    step: ColumnElement[int], sort_key: SQLColumnExpression[int], *conditions: ColumnElement[bool]
) -> Statement:
    return (
        select(step.label("step"), sort_key.label("sort_key"), SearchDocument.product_id)
        .where(*conditions, is_after_cursor(step, sort_key, SearchDocument.product_id), IS_RESULT)
        .correlate_except(SearchDocument)
    )


def build_price_bucket_scan() -> Statement:
    """Each of `steps` is a price bucket, in which `lookups` is looked up."""
    steps = unnest_steps()
    is_in_bucket = match_in_bucket(PRICE_INDEX, LOOKUPS, steps.c.step)
    matches = (
        select_step_matches(steps.c.step, SearchDocument.price_cents, is_in_bucket)
        .order_by(SearchDocument.price_cents, SearchDocument.product_id)
        .lateral("matches")
    )
    return select_page(steps, matches, steps.join(matches, true()))


def generate_numbers(name: str, *arguments: ColumnElement[int]) -> FromClause:
    numbers = func.generate_series(*arguments).table_valued(column("number", Integer))
    return numbers.render_derived(name).lateral(name)


def build_rank_bucket_scan() -> Statement:
    """Each of `steps` is a pass and a class's first bucket. `lookups` has one for each pass."""
    zero, one = inline_constant(0), inline_constant(1)
    steps = unnest_steps()
    pass_index = steps.c.step // inline_constant(RANK_BUCKET_COUNT)
    first_bucket = steps.c.step % inline_constant(RANK_BUCKET_COUNT)
    lookup = func.split_part(LOOKUPS, " ", pass_index + one)

    # A part is the samples that are sorted together: each by itself, or all of a small class.
    is_large_class = (
        select(SearchDocument.product_id)
        .where(match_in_bucket(RANK_INDEX, lookup, first_bucket + one))
        .offset(inline_constant(MIN_SAMPLED_MATCH_COUNT - 1))
        .correlate(steps)
        .exists()
    )
    length = case((is_large_class, one), else_=inline_constant(SAMPLE_COUNT))
    part_length = select(length.label("length")).correlate(steps).offset(zero).lateral("part")
    starts = generate_numbers(
        "starts", zero, inline_constant(SAMPLE_COUNT - 1), part_length.c.length
    )
    offsets = generate_numbers("offsets", zero, part_length.c.length - one)

    is_in_bucket = match_in_bucket(
        RANK_INDEX, lookup, first_bucket + starts.c.number + offsets.c.number
    )
    sample_matches = (
        select_step_matches(
            steps.c.step + starts.c.number,
            SearchDocument.rank_key,
            is_in_bucket,
            pass_index == PASS_INDEX,
        )
        .offset(zero)
        .lateral("sample_matches")
    )
    matches = (
        select(sample_matches)
        .join_from(offsets, sample_matches, true())
        .order_by(sample_matches.c.sort_key, sample_matches.c.product_id)
        .correlate(steps, part_length, starts)
        .lateral("matches")
    )
    source = steps.join(part_length, true()).join(starts, true()).join(matches, true())
    return select_page(steps, matches, source)


FIRST_BUCKET_OF_CLASS = SearchDocument.rank_bucket - SearchDocument.rank_bucket % inline_constant(
    SAMPLE_COUNT
)
CANDIDATES_BY_RANK = build_candidate_scan(
    PASS_INDEX * inline_constant(RANK_BUCKET_COUNT) + FIRST_BUCKET_OF_CLASS, SearchDocument.rank_key
)
CANDIDATES_BY_PRICE = build_candidate_scan(SearchDocument.price_bucket, SearchDocument.price_cents)
BUCKETS_BY_RANK = build_rank_bucket_scan()
BUCKETS_BY_PRICE = build_price_bucket_scan()
