"""Product search: the query as typed, else with its typos fixed, else its closest matches."""

from dataclasses import replace
from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy.orm import Session

from lowtag.catalog.models import Category
from lowtag.core.errors import InvalidInputError
from lowtag.core.pagination import decode_cursor, encode_cursor
from lowtag.core.schemas import SafeText
from lowtag.insights.rating import rate_price
from lowtag.local.areas import Point
from lowtag.search.buckets import NO_PRICE_CENTS
from lowtag.search.conjunctions import Conjunction
from lowtag.search.filters import ScanFilters, load_scan_filters
from lowtag.search.partial import find_partial_matches
from lowtag.search.planning import (
    AnalyzedQuery,
    SearchPlan,
    analyze_query,
    list_type_passes,
    match_any_term,
    plan_search,
)
from lowtag.search.query import find_named_category
from lowtag.search.scanning import Match, Scan, ScanPosition, ScanResult, scan_index
from lowtag.search.schemas import SearchPage, SearchRequest, SearchResult, SearchSort
from lowtag.search.spelling import correct_rare_prefix, list_corrections
from lowtag.search.statements import ResultRow
from lowtag.search.terms import CATEGORY_PREFIX

MAX_STEP = 1000


class Interpretation(BaseModel):
    """How the first page read the query. The cursor carries it, so later pages agree."""

    corrected_query: SafeText | None = None
    is_partial_match: bool = False
    inferred_category: Category | None = None
    extends_last_word: bool = True
    is_bucketed: bool | None = None


class SearchCursor(BaseModel):
    interpretation: Interpretation
    step: int = Field(ge=0, le=MAX_STEP)
    sort_key: int = Field(ge=0, le=NO_PRICE_CENTS)
    product_id: UUID


def search_products(
    session: Session, request: SearchRequest, now: datetime, shopper_position: Point | None = None
) -> SearchPage:
    if request.min is not None and request.max is not None and request.min > request.max:
        raise InvalidInputError(
            "invalid_price_range", f"min {request.min} exceeds max {request.max}", field="min"
        )
    area = request.resolve_area(shopper_position) if request.local else None
    interpretation, matches = Interpretation(), list[Match]()
    if filters := load_scan_filters(session, request, area):
        # One more than the page holds tells whether there is another page.
        scan = Scan(filters, request.limit + 1, request.sort)
        if request.cursor is None:
            interpretation, matches = find_first_page(session, request.q, scan)
        else:
            cursor = decode_cursor(request.cursor, SearchCursor)
            interpretation = cursor.interpretation
            matches = find_later_page(session, request.q, scan, cursor)

    next_cursor = None
    if len(matches) > request.limit:
        position = matches[request.limit - 1].position
        next_cursor = encode_cursor(
            SearchCursor(interpretation=interpretation, **position._asdict())
        )
    return SearchPage(
        items=[build_result(match.product, now) for match in matches[: request.limit]],
        next_cursor=next_cursor,
        corrected_query=interpretation.corrected_query,
        is_partial_match=interpretation.is_partial_match,
        inferred_category=interpretation.inferred_category,
    )


def build_result(product: ResultRow, now: datetime) -> SearchResult:
    rating = rate_price(
        product.lowest_price_cents, product.lowest_condition, product.recent_steps, now
    )
    return SearchResult(**product._asdict(), price_rating=rating)


def find_first_page(session: Session, text: str, scan: Scan) -> tuple[Interpretation, list[Match]]:
    typed_query = analyze_query(session, text, scan.filters.list_terms())
    likelier_text = correct_rare_prefix(session, text, typed_query.word_counts)
    if likelier_text and (page := try_correction(session, likelier_text, scan)):
        return page
    if page := try_query(session, typed_query, scan, corrected_query=None):
        return page
    for corrected_text in list_corrections(session, text, typed_query.word_counts):
        if page := try_correction(session, corrected_text, scan):
            return page
    matches = find_partial_matches(session, typed_query, scan)
    return Interpretation(is_partial_match=bool(matches)), matches


def try_correction(
    session: Session, corrected_text: str, scan: Scan
) -> tuple[Interpretation, list[Match]] | None:
    query = analyze_query(session, corrected_text, scan.filters.list_terms())
    return try_query(session, query, scan, corrected_text)


def find_later_page(session: Session, text: str, scan: Scan, cursor: SearchCursor) -> list[Match]:
    interpretation = cursor.interpretation
    query = analyze_query(
        session, interpretation.corrected_query or text, scan.filters.list_terms()
    )
    after = ScanPosition(cursor.step, cursor.sort_key, cursor.product_id)
    scan = replace(scan, after=after, is_bucketed=interpretation.is_bucketed)
    if interpretation.is_partial_match:
        return find_partial_matches(session, query, scan)
    return find_matches(session, query, scan, interpretation).matches


def try_query(
    session: Session, query: AnalyzedQuery, scan: Scan, corrected_query: str | None
) -> tuple[Interpretation, list[Match]] | None:
    """Return None if no product matches. Filters that exclude every match give an empty page."""
    interpretation = Interpretation(
        corrected_query=corrected_query,
        inferred_category=infer_category(session, query, scan),
        # Sorted by price, `fan` would otherwise start with a cheap `Final Fantasy`.
        extends_last_word=not (scan.sort is SearchSort.LOWEST_PRICE and is_last_word_known(query)),
    )
    matches, interpretation.is_bucketed = find_matches(session, query, scan, interpretation)
    if not matches and not interpretation.extends_last_word:
        # `play` is a word, but `sony play` is unfinished.
        interpretation.extends_last_word = True
        matches, interpretation.is_bucketed = find_matches(session, query, scan, interpretation)
    if matches or not query.parsed.keywords or is_excluded_by_filters(session, query, scan):
        return interpretation, matches
    return None


def is_last_word_known(query: AnalyzedQuery) -> bool:
    """Return whether some product has the last word as it is typed, which was not completed."""
    parsed = query.parsed
    return parsed.prefix in query.word_counts and parsed.prefix == parsed.keywords[-1].joined


def is_excluded_by_filters(session: Session, query: AnalyzedQuery, scan: Scan) -> bool:
    """Return whether `query`, for which `scan` found nothing, has a match without the filters."""
    unfiltered_scan = Scan(ScanFilters(), limit=1)
    if scan.filters == unfiltered_scan.filters:
        return False
    return bool(find_matches(session, query, unfiltered_scan, Interpretation()).matches)


def infer_category(session: Session, query: AnalyzedQuery, scan: Scan) -> Category | None:
    """Keep sleeves and chargers out of `laptop` by price, but not bags out of `laptop bag`."""
    category = find_named_category(query.parsed)
    if scan.sort is not SearchSort.LOWEST_PRICE or scan.filters.category or category is None:
        return None
    # Only the bucket scan's index has the terms of the type passes.
    probe = Scan(ScanFilters(category), limit=1, is_bucketed=True)
    plans = (SearchPlan(type_pass, query.word_counts) for type_pass in list_type_passes(query))
    return category if any(scan_index(session, plan, probe).matches for plan in plans) else None


def find_matches(
    session: Session, query: AnalyzedQuery, scan: Scan, interpretation: Interpretation
) -> ScanResult:
    if category := interpretation.inferred_category:
        scan = replace(scan, filters=replace(scan.filters, category=category))
    if query.parsed.keywords:
        plan = plan_search(query, extends_last_word=interpretation.extends_last_word)
    elif scan.filters.category:
        clause = match_any_term([CATEGORY_PREFIX + scan.filters.category], query.word_counts)
        plan = SearchPlan(Conjunction([clause]), query.word_counts)
    else:
        return ScanResult([])
    return scan_index(session, plan, scan)
