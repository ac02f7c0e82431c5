"""A request's filters, as index terms and statement parameters."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from lowtag.catalog.models import Category
from lowtag.local.areas import Area, list_locations_in_area
from lowtag.search.buckets import BUCKETS_PER_PRICE_RANGE, NO_PRICE_CENTS, get_price_bucket
from lowtag.search.conjunctions import Clause
from lowtag.search.expressions import (
    match_all,
    match_any,
    match_term,
    remove_placeholders,
)
from lowtag.search.schemas import SearchFilters
from lowtag.search.terms import CATEGORY_PREFIX, LOCAL_TERM, PRICE_PREFIX, build_store_term

ANY_PRICE = (0, NO_PRICE_CENTS)
PRICE_TERM_SHARE = 0.12
"""About this share of a catalog has each price term. Prices change too often to count them."""


@dataclass(frozen=True)
class ScanFilters:
    category: Category | None = None
    price_range: tuple[int, int] = ANY_PRICE
    is_local: bool = False
    store_ids_by_location: dict[UUID, UUID] | None = None
    """The locations in the shopper's area. Without an area, `is_local` accepts any store."""

    def list_term_groups(self) -> list[list[str]]:
        """A product that passes has a term of each group."""
        groups = [[CATEGORY_PREFIX + self.category]] if self.category else []
        if self.is_local:
            store_ids = set((self.store_ids_by_location or {}).values())
            groups.append(sorted(map(build_store_term, store_ids)) or [LOCAL_TERM])
        return groups

    def list_terms(self) -> list[str]:
        return [term for terms in self.list_term_groups() for term in terms]

    def build_price_clause(self, catalog_size: int) -> Clause:
        """Match every price in the range, and some that are up to a factor of 2 outside it."""
        first, last = (
            get_price_bucket(cents) // BUCKETS_PER_PRICE_RANGE for cents in self.price_range
        )
        terms = [f"{PRICE_PREFIX}{index}" for index in range(first, last + 1)]
        share = min(PRICE_TERM_SHARE * len(terms), 1)
        return Clause(match_any(map(match_term, terms)), round(share * catalog_size))

    def build_parameters(self, condition: str) -> dict[str, object]:
        """Return the parameters of `IS_RESULT` and `IS_IN_AREA`."""
        locations = self.store_ids_by_location
        groups = (match_any(map(match_term, terms)) for terms in self.list_term_groups())
        return {
            "condition": remove_placeholders(match_all([condition, *groups])),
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
