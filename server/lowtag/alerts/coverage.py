"""Which offers an alert covers. The worker, the status list and the preview share these rules."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import datetime
from itertools import starmap
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from lowtag.alerts.decision import Price
from lowtag.catalog.bulk import is_any_of
from lowtag.catalog.models import Condition, Offer, Store, StoreLocation
from lowtag.catalog.queries import OFFER_TOTAL
from lowtag.local.areas import IS_LOCATION_IN_AREA, build_zip_area

MAX_LOCAL_DISTANCE_MILES = 25


class Scope(NamedTuple):
    product_id: UUID
    new_only: bool
    home_zip: str | None
    has_target: bool


@dataclass(frozen=True, slots=True)
class CandidateOffer:
    id: UUID
    product_id: UUID
    store_id: UUID
    location_id: UUID | None
    deal_id: UUID | None
    price_cents: int
    shipping_cents: int | None
    condition: Condition
    local: bool
    total_cents: int
    store_name: str
    alerts_supported: bool
    is_available: bool
    """In stock, and not a deal that has ended."""

    def get_price(self) -> Price:
        return Price(self.price_cents, self.total_cents)


class LocationIndex:
    """Which locations of some stores are near a home. Each distinct ZIP code costs one query."""

    def __init__(self, session: Session, store_ids: Collection[UUID]) -> None:
        self.session = session
        self.is_indexed = is_any_of(StoreLocation.store_id, store_ids)
        self.located_store_ids = set(
            session.scalars(select(StoreLocation.store_id).where(self.is_indexed).distinct())
        )
        self.nearby_locations: dict[str, dict[UUID, UUID]] = {}

    def is_near_home(self, store_id: UUID, location_id: UUID | None, home_zip: str | None) -> bool:
        """Like `has_nearby_location`, but an unknown distance counts as near."""
        if home_zip is None or store_id not in self.located_store_ids:
            return True
        return self.has_nearby_location(store_id, location_id, home_zip)

    def has_nearby_location(self, store_id: UUID, location_id: UUID | None, home_zip: str) -> bool:
        """Without `location_id`, any location of the store counts."""
        if home_zip not in self.nearby_locations:
            self.nearby_locations[home_zip] = self.load_nearby_locations(home_zip)
        locations = self.nearby_locations[home_zip]
        return store_id in locations.values() if location_id is None else location_id in locations

    def load_nearby_locations(self, home_zip: str) -> dict[UUID, UUID]:
        """Return the store id of each location near `home_zip`, by location id."""
        area = build_zip_area(home_zip, MAX_LOCAL_DISTANCE_MILES)
        query = select(StoreLocation.id, StoreLocation.store_id).where(
            self.is_indexed, IS_LOCATION_IN_AREA
        )
        rows = self.session.execute(query, area.build_parameters())
        return {row.id: row.store_id for row in rows}


class OfferIndex:
    """The offers of some products."""

    def __init__(self, session: Session, product_ids: Iterable[UUID], now: datetime) -> None:
        query = (
            select(
                Offer.id,
                Offer.product_id,
                Offer.store_id,
                Offer.location_id,
                Offer.deal_id,
                Offer.price_cents,
                Offer.shipping_cents,
                Offer.condition,
                Offer.local,
                OFFER_TOTAL,
                Store.name,
                Store.alerts_supported,
                Offer.in_stock & or_(Offer.ends_at.is_(None), Offer.ends_at > now),
            )
            .join(Store, Store.id == Offer.store_id)
            .where(is_any_of(Offer.product_id, set(product_ids)))
            .order_by(OFFER_TOTAL, Offer.local, func.lower(Store.name), Offer.id)
        )
        offers = list(starmap(CandidateOffer, session.execute(query)))
        self.locations = LocationIndex(session, {offer.store_id for offer in offers if offer.local})
        self.offers: defaultdict[UUID, list[CandidateOffer]] = defaultdict(list)
        for offer in offers:
            self.offers[offer.product_id].append(offer)

    def list_covered_offers(self, scope: Scope) -> list[CandidateOffer]:
        """Return the covered offers, available or not, lowest total first."""
        return [
            offer
            for offer in self.offers[scope.product_id]
            if offer.alerts_supported
            and (offer.condition is Condition.NEW or not scope.new_only)
            and (
                not offer.local
                or self.locations.is_near_home(offer.store_id, offer.location_id, scope.home_zip)
            )
        ]

    def find_best_offer(self, scope: Scope) -> CandidateOffer | None:
        """A target compares prices; an alert without one compares totals."""
        return min(
            (offer for offer in self.list_covered_offers(scope) if offer.is_available),
            key=lambda offer: offer.price_cents if scope.has_target else offer.total_cents,
            default=None,
        )

    def supports_alerts(self, product_id: UUID) -> bool:
        """False if the product has offers and all are of stores without alerts."""
        offers = self.offers[product_id]
        return not offers or any(offer.alerts_supported for offer in offers)

    def list_excluded_store_names(self, product_id: UUID) -> list[str]:
        offers = self.offers[product_id]
        return sorted({offer.store_name for offer in offers if not offer.alerts_supported})
