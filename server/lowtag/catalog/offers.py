"""Applies a batch's observations to offers in memory, then saves what changed."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from operator import attrgetter
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from lowtag.catalog import plausibility
from lowtag.catalog.bulk import is_any_of, load_records, save_records, update_rows
from lowtag.catalog.history import MAX_UNCONFIRMED_DURATION
from lowtag.catalog.inputs import WriteStatus
from lowtag.catalog.models import Offer, OfferOrigin, PriceChange
from lowtag.catalog.queries import is_at_any_location
from lowtag.catalog.recent_steps import extend_recent_steps, load_recent_steps
from lowtag.catalog.records import ChangeRecord, Observation, OfferKey, OfferRecord, PriceState
from lowtag.catalog.timelines import Timeline, save_timelines
from lowtag.insights.rating import RecentStep

REVIEWED_ORIGINS = (OfferOrigin.IMPORT, OfferOrigin.RECHECK)
LISTING_FIELDS = ("id", "seen_at", "listed_at", "row_hash", "row_line")
"""What is saved of an offer that a row names without changing it."""


class OfferBatch:
    def __init__(
        self,
        session: Session,
        observations: Sequence[Observation],
        created_product_ids: Collection[UUID],
        origin: OfferOrigin,
        now: datetime,
    ) -> None:
        self.session = session
        self.observations = observations
        self.created_product_ids = created_product_ids
        self.origin = origin
        self.now = now

        product_ids = {observation.key.product_id for observation in observations}
        product_ids.difference_update(created_product_ids)
        self.offers = self.load_offers(product_ids)
        self.reviews = plausibility.ReviewBatch(session, product_ids)
        self.median_prices = self.load_median_prices()

        self.listed_offers: dict[UUID, OfferRecord] = {}
        self.changed_offers: dict[UUID, OfferRecord] = {}
        self.states_before_change: dict[UUID, PriceState | None] = {}
        self.timelines: dict[UUID, Timeline] = {}
        self.backfills: list[tuple[OfferRecord, Observation]] = []

    def load_offers(self, product_ids: set[UUID]) -> defaultdict[OfferKey, list[OfferRecord]]:
        keys = [observation.key for observation in self.observations]
        filters = (
            is_any_of(Offer.product_id, product_ids),
            is_any_of(Offer.store_id, {key.store_id for key in keys}),
            is_at_any_location(key.location_id for key in keys),
        )
        offers: defaultdict[OfferKey, list[OfferRecord]] = defaultdict(list)
        for offer in load_records(self.session, Offer, OfferRecord, *filters):
            key = OfferKey(
                offer.product_id, offer.store_id, offer.location_id, offer.condition, offer.deal_id
            )
            offers[key].append(offer)
        return offers

    def load_median_prices(self) -> dict[UUID, float]:
        """Load medians only where a price is new or lower, so unchanged rows cost no query."""
        if self.origin not in REVIEWED_ORIGINS:
            return {}
        new_prices = [
            observation
            for observation in self.observations
            if is_new_low(observation, self.find_offer(observation))
        ]
        product_ids = {observation.key.product_id for observation in new_prices}
        product_ids.difference_update(self.created_product_ids)
        stored_medians = plausibility.load_median_prices(self.session, product_ids, self.now)
        return plausibility.calculate_batch_medians(self.observations) | stored_medians

    def find_offer(self, observation: Observation) -> OfferRecord | None:
        """Find the offer with the row's SKU. Where either side has no SKU, the key suffices."""
        store_sku = observation.row.store_sku
        offers = self.offers[observation.key]
        for offer in offers:
            if offer.store_sku == store_sku:
                return offer
        candidates = (offer for offer in offers if store_sku is None or offer.store_sku is None)
        return min(candidates, key=attrgetter("id"), default=None)

    def apply_observations(self) -> None:
        """Apply the observations oldest first. Of two for one offer and time, the last counts."""
        distinct_observations = {
            (observation.key, observation.row.store_sku, observation.seen_at): observation
            for observation in self.observations
        }
        for observation in sorted(distinct_observations.values(), key=attrgetter("seen_at")):
            self.apply_observation(observation)

    def apply_observation(self, observation: Observation) -> None:
        offer = self.find_offer(observation)
        if offer is not None:
            observation.result.offer_id = offer.id
            offer.listed_at = max(offer.listed_at, self.now)
            offer.row_hash = offer.row_line = None
            self.listed_offers[offer.id] = offer
        state = get_observed_state(observation, offer)
        if state is None:
            return

        median_cents = self.median_prices.get(observation.key.product_id, 0)
        is_implausible = is_new_low(observation, offer) and plausibility.is_implausible(
            state.price_cents, median_cents
        )
        is_backfill = offer is not None and observation.seen_at < offer.seen_at
        # Accepting a price makes it current, so an outdated one is not offered for review.
        is_outdated = is_backfill or observation.seen_at <= self.now - MAX_UNCONFIRMED_DURATION
        if is_implausible and is_outdated:
            observation.result.status = WriteStatus.REJECTED
            observation.result.cause = plausibility.describe_implausible_price(
                state.price_cents, median_cents
            )
        elif is_implausible:
            self.reviews.hold_price(observation, state.price_cents, median_cents, self.origin)
        elif offer is not None and is_backfill:
            self.record_state(offer, observation, state)
            self.backfills.append((offer, observation))
        else:
            self.reviews.discard_superseded_review(observation)
            if offer is None:
                self.create_offer(observation, state)
            else:
                self.update_offer(offer, observation, state)

    def create_offer(self, observation: Observation, state: PriceState) -> None:
        row = observation.row
        offer = OfferRecord(
            id=uuid4(),
            **observation.key._asdict(),
            **state._asdict(),
            store_sku=row.store_sku,
            url=row.url,
            origin=self.origin,
            seen_at=observation.seen_at,
            local=row.local,
            created_at=self.now,
            listed_at=self.now,
            ends_at=row.ends_at,
            row_hash=row.row_hash,
        )
        offer.set_schedule(row)
        self.offers[observation.key].append(offer)
        self.changed_offers[offer.id] = offer
        self.states_before_change[offer.id] = None
        self.timelines[offer.id] = Timeline(offer, {observation.seen_at: state})
        observation.result.offer_id = offer.id
        observation.result.status = WriteStatus.CREATED

    def update_offer(self, offer: OfferRecord, observation: Observation, state: PriceState) -> None:
        row = observation.row
        previous_state = offer.get_price_state()
        if observation.is_dated or state != previous_state:
            self.record_state(offer, observation, state)
        previous_details = offer.get_details()
        # A file states the whole schedule. Another source ends it only by changing the price.
        if self.origin is OfferOrigin.IMPORT or state.price_cents != offer.price_cents:
            offer.set_schedule(row)
        # An offer that a file has listed stays subject to that store's snapshots.
        if self.origin is OfferOrigin.IMPORT:
            offer.origin = OfferOrigin.IMPORT
        offer.price_cents, offer.shipping_cents, offer.in_stock = state
        offer.store_sku = row.store_sku or offer.store_sku
        offer.url = row.url or offer.url
        offer.local = row.local
        offer.ends_at = row.ends_at
        offer.seen_at = observation.seen_at
        offer.row_hash = row.row_hash
        if state != previous_state or offer.get_details() != previous_details:
            self.changed_offers[offer.id] = offer
            self.states_before_change.setdefault(offer.id, previous_state)
            mark_updated(observation)

    def record_state(self, offer: OfferRecord, observation: Observation, state: PriceState) -> None:
        timeline = self.timelines.setdefault(offer.id, Timeline(offer))
        is_appended = not observation.is_dated and observation.seen_at > offer.seen_at
        if not timeline.states and not is_appended:
            timeline.needs_stored_points = True
            # The current state must follow any earlier state that this batch inserts.
            timeline.states[offer.seen_at] = offer.get_price_state()
        timeline.states[observation.seen_at] = state

    def save_changes(self) -> None:
        save_records(self.session, Offer, self.changed_offers.values())
        update_rows(
            self.session,
            Offer,
            [
                {name: getattr(offer, name) for name in LISTING_FIELDS}
                for offer in self.listed_offers.values()
                if offer.id not in self.changed_offers
            ],
        )
        changed_steps = save_timelines(self.session, self.timelines.values())
        for offer, observation in self.backfills:
            if (offer.id, observation.seen_at) in changed_steps:
                mark_updated(observation)
        save_records(self.session, PriceChange, self.list_price_changes())
        self.reviews.save_changes()

    def build_recent_steps(self) -> dict[UUID, list[RecentStep]]:
        """Compute `Product.recent_steps` wherever the saved changes can have affected it."""
        product_ids = {timeline.offer.product_id for timeline in self.timelines.values()}
        product_ids.update(offer.product_id for offer in self.changed_offers.values())
        backdated_ids = {item.key.product_id for item in self.observations if item.is_dated}
        backdated_ids.update(offer.product_id for offer, _ in self.backfills)
        steps = extend_recent_steps(self.session, product_ids - backdated_ids, self.now)
        return steps | load_recent_steps(self.session, product_ids - steps.keys(), self.now)

    def list_price_changes(self) -> list[ChangeRecord]:
        changes = []
        for offer in self.changed_offers.values():
            previous_state = self.states_before_change[offer.id]
            # No alert can exist on a product that this batch created.
            is_new_product = offer.product_id in self.created_product_ids
            if not is_new_product and previous_state != offer.get_price_state():
                changes.append(
                    ChangeRecord(offer.product_id, offer.id, self.now, *previous_state or ())
                )
        return changes


def get_observed_state(observation: Observation, offer: OfferRecord | None) -> PriceState | None:
    row = observation.row
    if row.price_cents:
        return PriceState(row.price_cents, row.shipping_cents, row.in_stock)
    # Stores often leave the price of a sold-out item empty.
    if offer is not None and not row.in_stock and observation.seen_at >= offer.seen_at:
        return offer.get_price_state()._replace(in_stock=False)
    return None


def is_new_low(observation: Observation, offer: OfferRecord | None) -> bool:
    price_cents = observation.row.price_cents
    if not price_cents:
        return False
    return offer is None or price_cents < offer.price_cents


def mark_updated(observation: Observation) -> None:
    if observation.result.status is WriteStatus.UNCHANGED:
        observation.result.status = WriteStatus.UPDATED
