"""Product search: the query as typed, else with its typos fixed, else its closest matches."""

from collections import Counter
from dataclasses import dataclass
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
from lowtag.search.partial import find_partial_matches
from lowtag.search.query import (
    MAX_COMPLETION_COUNT,
    ParsedQuery,
    build_ranked_passes,
    complete_last_word,
    find_named_category,
    has_many_matches,
    list_type_passes,
    match_category,
    match_loosely,
    parse_query,
)
from lowtag.search.scanning import START_POSITION, Match, ScanPosition, scan_by_price, scan_by_rank
from lowtag.search.schemas import (
    ResolvedRequest,
    ScanFilters,
    SearchFilters,
    SearchPage,
    SearchRequest,
    SearchSort,
)
from lowtag.search.spelling import correct_spelling
from lowtag.search.vocabulary import get_word_counts

MAX_STEP = 1000


class Interpretation(BaseModel):
    """How the first page read the query. The cursor carries it, so later pages agree."""

    corrected_query: SafeText | None = None
    is_partial_match: bool = False
    inferred_category: Category | None = None
    is_sampled: bool = True


class SearchCursor(BaseModel):
    interpretation: Interpretation
    step: int = Field(ge=0, le=MAX_STEP)
    sort_key: int = Field(ge=0, le=NO_PRICE_CENTS)
    product_id: UUID


@dataclass(frozen=True)
class AnalyzedQuery:
    parsed: ParsedQuery
    word_counts: Counter[str]


def search_products(
    session: Session,
    parameters: SearchRequest,
    now: datetime,
    shopper_position: Point | None = None,
) -> SearchPage:
    area = parameters.resolve_area(shopper_position) if parameters.local else None
    request = ResolvedRequest(**dict(parameters), area=area)
    if request.min is not None and request.max is not None and request.min > request.max:
        raise InvalidInputError(
            "invalid_price_range", f"min {request.min} exceeds max {request.max}", field="min"
        )
    if request.cursor is None:
        interpretation, matches = find_first_page(session, request)
    else:
        cursor = decode_cursor(request.cursor, SearchCursor)
        interpretation = cursor.interpretation
        query = analyze_query(session, interpretation.corrected_query or request.q)
        after = ScanPosition(cursor.step, cursor.sort_key, cursor.product_id)
        matches = find_matches(session, query, request, interpretation, after)

    next_cursor = None
    if len(matches) > request.limit:
        position = matches[request.limit - 1].position
        next_cursor = encode_cursor(
            SearchCursor(interpretation=interpretation, **position._asdict())
        )
    items = [match.result for match in matches[: request.limit]]
    for item in items:
        item.price_rating = rate_price(
            item.lowest_price_cents, item.lowest_condition, item.recent_steps, now
        )
    return SearchPage(
        items=items, next_cursor=next_cursor, **interpretation.model_dump(exclude={"is_sampled"})
    )


def analyze_query(session: Session, text: str) -> AnalyzedQuery:
    parsed = parse_query(text)
    words = {*parsed.stems, *(keyword.joined for keyword in parsed.keywords)}
    completion_count = MAX_COMPLETION_COUNT if parsed.is_completable else 0
    word_counts = get_word_counts(session, words, parsed.prefix or "", completion_count)
    return AnalyzedQuery(complete_last_word(parsed, word_counts), word_counts)


def find_first_page(
    session: Session, request: ResolvedRequest
) -> tuple[Interpretation, list[Match]]:
    typed_query = analyze_query(session, request.q)
    if page := try_query(session, typed_query, request, corrected_query=None):
        return page
    if corrected_text := correct_spelling(session, request.q, typed_query.word_counts):
        corrected_query = analyze_query(session, corrected_text)
        if page := try_query(session, corrected_query, request, corrected_text):
            return page
    interpretation = Interpretation(is_partial_match=True)
    matches = find_matches(session, typed_query, request, interpretation)
    return (interpretation if matches else Interpretation()), matches


def try_query(
    session: Session, query: AnalyzedQuery, request: ResolvedRequest, corrected_query: str | None
) -> tuple[Interpretation, list[Match]] | None:
    """Return None if no product matches. Filters that exclude every match give an empty page."""
    interpretation = Interpretation(
        corrected_query=corrected_query,
        inferred_category=infer_category(session, query.parsed, request),
        is_sampled=has_many_matches(query.parsed, query.word_counts),
    )
    matches = find_matches(session, query, request, interpretation)
    if matches or not query.parsed.keywords:
        return interpretation, matches
    is_filtered = any(getattr(request, name) is not None for name in SearchFilters.model_fields)
    expression = match_loosely(query.parsed, is_last_word_complete=False)
    if is_filtered and scan_by_rank(session, [expression], ScanFilters(), limit=1):
        return interpretation, []
    return None


def infer_category(
    session: Session, query: ParsedQuery, request: ResolvedRequest
) -> Category | None:
    """Keep sleeves and chargers out of `laptop` by price, but not bags out of `laptop bag`."""
    category = find_named_category(query)
    if request.sort is not SearchSort.LOWEST_PRICE or request.category or category is None:
        return None
    has_match = scan_by_rank(
        session, list_type_passes(query), ScanFilters(category=category), limit=1
    )
    return category if has_match else None


def find_matches(
    session: Session,
    query: AnalyzedQuery,
    request: ResolvedRequest,
    interpretation: Interpretation,
    after: ScanPosition = START_POSITION,
) -> list[Match]:
    """Return the matches after `after`: more than `request.limit` if there is another page."""
    parsed, word_counts = query.parsed, query.word_counts
    if interpretation.is_partial_match:
        matches = find_partial_matches(session, parsed, word_counts, request, request.sort)
        return [match for match in matches if match.position > after]

    filters = request.model_copy(
        update={"category": request.category or interpretation.inferred_category}
    )
    if parsed.keywords:
        passes = build_ranked_passes(parsed, word_counts)
        # Sorted by price, `fan` would otherwise start with a cheap `Final Fantasy`.
        is_complete = parsed.prefix == parsed.keywords[-1].joined and parsed.prefix in word_counts
        expression = match_loosely(parsed, is_last_word_complete=is_complete)
    elif request.category:
        expression = match_category(request.category)
        passes = [expression]
    else:
        return []

    if request.sort is SearchSort.LOWEST_PRICE:
        return scan_by_price(session, expression, filters, request.limit + 1, after)
    return scan_by_rank(
        session, passes, filters, request.limit + 1, after, is_sampled=interpretation.is_sampled
    )
