"""A request's filters, as index terms and statement parameters."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from lowtag.catalog.models import Category
from lowtag.local.areas import Area, list_locations_in_area
from lowtag.search.buckets import NO_PRICE_CENTS
from lowtag.search.expressions import (
    match_all,
    match_any,
    match_category,
    match_term,
    remove_placeholders,
)
from lowtag.search.schemas import SearchFilters
from lowtag.search.terms import LOCAL_TERM, build_store_term

ANY_PRICE = (0, NO_PRICE_CENTS)


@dataclass(frozen=True)
class ScanFilters:
    category: Category | None = None
    price_range: tuple[int, int] = ANY_PRICE
    is_local: bool = False
    store_ids_by_location: dict[UUID, UUID] | None = None
    """The locations in the shopper's area. Without an area, `is_local` accepts any store."""

    def restrict_expression(self, expression: str) -> str:
        expressions = [expression]
        if self.category:
            expressions.append(match_category(self.category))
        if self.is_local:
            store_terms = map(build_store_term, (self.store_ids_by_location or {}).values())
            expressions.append(match_any(map(match_term, list(store_terms) or [LOCAL_TERM])))
        return match_all(expressions)

    def build_parameters(self, condition: str) -> dict[str, object]:
        """Return the parameters of `IS_RESULT` and `is_in_area`."""
        locations = self.store_ids_by_location
        return {
            "condition": remove_placeholders(self.restrict_expression(condition)),
            "min_cents": self.price_range[0],
            "max_cents": self.price_range[1],
            "location_ids": locations and list(locations),
            "store_ids": locations and list(set(locations.values())),
        }


def load_scan_filters(
    session: Session, filters: SearchFilters, area: Area | None
) -> ScanFilters | None:
    """Return None if no product can pass, because `area` has no store."""
    locations = None
    if area is not None:
        locations = dict(list_locations_in_area(session, area))
        if not locations:
            return None
    return ScanFilters(filters.category, get_price_range(filters), bool(filters.local), locations)


def get_price_range(filters: SearchFilters) -> tuple[int, int]:
    """Return inclusive bounds. Any price filter excludes the products without a price."""
    if filters.max is not None:
        return filters.min or 0, filters.max
    if filters.min is not None:
        return filters.min, NO_PRICE_CENTS - 1
    return ANY_PRICE
