"""The SQL of a search. `scanning.py` and `partial.py` supply the parameters.

A scan orders its matches by step, sort key and product id. A step is a price bucket, or a pass and
a rank bucket. `LIMIT 1` and `OFFSET 0` keep a lateral subquery a lookup for each outer row.
"""

# ruff: noqa: S608 - Only this package's constants are formatted into the statements.

from typing import Any

from sqlalchemy import Executable, Row, text

from lowtag.catalog.models import Product
from lowtag.search.buckets import RANK_BUCKET_COUNT, SAMPLE_COUNT
from lowtag.search.expressions import BUCKET_PLACEHOLDER
from lowtag.search.models import PRICE_INDEX, RANK_INDEX, TERMS_INDEX

ResultRow = Row[*tuple[Any, ...]]

MIN_SAMPLED_MATCH_COUNT = 30
"""A class is read one sample at a time if its middle sample, a sixteenth, has this many matches."""
PASS_PARAMETERS = tuple(f"pass_{index}" for index in range(5))
"""The expressions of a plan's passes. Those that the plan doesn't use are null."""

PASS_CASES = (f"WHEN terms @@ :{name} THEN {index}" for index, name in enumerate(PASS_PARAMETERS))
PASS_INDEX = f"CASE {' '.join(PASS_CASES)} ELSE :pass_count END"
IS_RESULT = "terms @@ :condition AND price_cents BETWEEN :min_cents AND :max_cents"
CURSOR = "(:step, CAST(:sort_key AS bigint), :product_id)"
# An offer without a location is at every location of its store.
IS_IN_AREA = """(
    CAST(:location_ids AS uuid[]) IS NULL OR EXISTS (
        SELECT FROM offers
        WHERE offers.product_id = matches.product_id AND local AND in_stock AND (
            location_id = ANY(:location_ids) OR location_id IS NULL AND store_id = ANY(:store_ids)
        )
    )
)"""
RESULT_COLUMNS = """
    id, title, brand, part_number, category, image_url, lowest_total_cents AS lowest_price_cents,
    offer_count, lowest_condition, lowest_local, recent_steps
"""
PRODUCT = f"LATERAL (SELECT {RESULT_COLUMNS} FROM products WHERE id = page.product_id LIMIT 1)"


def build_statement(sql: str) -> Executable:
    return text(sql).columns(lowest_condition=Product.lowest_condition.type)


def match_in_bucket(index: str, lookup: str, bucket: str) -> str:
    return f"{index} @@ replace({lookup}, '{BUCKET_PLACEHOLDER}', ({bucket}) || '/')::tsquery"


def build_candidate_scan(step: str, sort_key: str) -> Executable:
    """Sort all matches of `lookup`, unless there are more than `max_candidate_count`.

    Each row has `candidate_count`. If there is no result, one row has only that.
    """
    return build_statement(f"""
        WITH candidates AS (
            SELECT CASE WHEN {IS_RESULT} THEN {step} END AS step, {sort_key} AS sort_key, product_id
            FROM search_documents
            WHERE {TERMS_INDEX} @@ :lookup
            LIMIT :max_candidate_count + 1
        )
        SELECT candidate_count, step, sort_key, product.*
        FROM (SELECT count(*) AS candidate_count FROM candidates) AS total
        LEFT JOIN LATERAL (
            SELECT * FROM (
                SELECT * FROM candidates
                WHERE candidate_count <= :max_candidate_count
                    AND (step, sort_key, product_id) > {CURSOR}
                ORDER BY step, sort_key, product_id
            ) AS matches
            WHERE {IS_IN_AREA}
            ORDER BY step, sort_key, product_id
            LIMIT :limit
        ) AS page ON true
        LEFT JOIN {PRODUCT} AS product ON true
        ORDER BY step, sort_key, product_id
    """)


def build_bucket_scan(step_matches: str) -> Executable:
    """Read `steps` in turn. `step_matches` are FROM items that end with one named `matches`.

    PostgreSQL knows that the steps arrive in `ordinal` order, so it stops when the page is full.
    """
    return build_statement(f"""
        SELECT step, sort_key, product.*
        FROM (
            SELECT matches.*
            FROM unnest(CAST(:steps AS integer[])) WITH ORDINALITY AS steps (step, ordinal),
                {step_matches}
            WHERE {IS_IN_AREA}
            ORDER BY ordinal
            LIMIT :limit
        ) AS page, {PRODUCT} AS product
        ORDER BY step, sort_key, product_id
    """)


CANDIDATES_BY_PRICE = build_candidate_scan("price_bucket", "price_cents")
CANDIDATES_BY_RANK = build_candidate_scan(
    f"{PASS_INDEX} * {RANK_BUCKET_COUNT} + rank_bucket - rank_bucket % {SAMPLE_COUNT}", "rank_key"
)

# A step is a price bucket. `lookups` is one expression.
BUCKETS_BY_PRICE = build_bucket_scan(f"""
    LATERAL (
        SELECT step, price_cents AS sort_key, product_id FROM search_documents
        WHERE {match_in_bucket(PRICE_INDEX, ":lookups", "step")}
            AND {IS_RESULT} AND (step, price_cents, product_id) > {CURSOR}
        ORDER BY sort_key, product_id
    ) AS matches
""")

# A step is a pass and the first bucket of a class. `lookups` has an expression for each pass.
# A part is the samples that are sorted together: each one by itself, or all of a small class.
BUCKETS_BY_RANK = build_bucket_scan(f"""
    LATERAL (
        SELECT step / {RANK_BUCKET_COUNT} AS pass, step % {RANK_BUCKET_COUNT} AS first_bucket,
            split_part(:lookups, ' ', step / {RANK_BUCKET_COUNT} + 1) AS lookup
    ) AS class,
    LATERAL (
        SELECT CASE WHEN EXISTS (
            SELECT FROM search_documents
            WHERE {match_in_bucket(RANK_INDEX, "lookup", "first_bucket + 1")}
            OFFSET {MIN_SAMPLED_MATCH_COUNT - 1}
        ) THEN 1 ELSE {SAMPLE_COUNT} END AS part_length
        OFFSET 0
    ) AS size,
    generate_series(0, {SAMPLE_COUNT - 1}, part_length) AS part_start,
    LATERAL (
        SELECT step + part_start AS step, rank_key AS sort_key, product_id
        FROM generate_series(part_start, part_start + part_length - 1) AS sample, LATERAL (
            SELECT rank_key, product_id FROM search_documents
            WHERE {match_in_bucket(RANK_INDEX, "lookup", "first_bucket + sample")}
                AND {IS_RESULT} AND {PASS_INDEX} = pass
                AND (step + part_start, rank_key, product_id) > {CURSOR}
            OFFSET 0
        ) AS sample_matches
        ORDER BY sort_key, product_id
    ) AS matches
""")

# Reads the matches of each of `lookups` in turn. A product can be returned for several.
PARTIAL_MATCH_CANDIDATES = text(f"""
    SELECT product_id, price_cents, words, array_to_string(tsvector_to_array({TERMS_INDEX}), ' ')
    FROM unnest(CAST(:lookups AS tsquery[])) WITH ORDINALITY AS lookups (lookup, ordinal), LATERAL (
        SELECT * FROM search_documents WHERE {TERMS_INDEX} @@ lookup AND {IS_RESULT} OFFSET 0
    ) AS matches
    WHERE {IS_IN_AREA}
    ORDER BY ordinal
    LIMIT :limit
""")
PRODUCTS_BY_ID = build_statement(f"SELECT {RESULT_COLUMNS} FROM products WHERE id = ANY(:ids)")
