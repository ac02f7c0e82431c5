"""Turns the states that a batch observed into price points, one for each change."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from lowtag.catalog.bulk import delete_records, is_any_of, load_records, save_records
from lowtag.catalog.models import PricePoint
from lowtag.catalog.records import OfferRecord, PointRecord, PriceState


@dataclass(slots=True)
class Timeline:
    """The states of one offer that a batch observed, by time."""

    offer: OfferRecord
    states: dict[datetime, PriceState] = field(default_factory=dict)
    needs_stored_points: bool = False
    """False when `states` only holds changes that follow the stored history."""


def save_timelines(session: Session, timelines: Collection[Timeline]) -> set[tuple[UUID, datetime]]:
    """Merge `timelines` into the stored history; return (offer_id, at) of each changed state."""
    stored_points = load_points(
        session, [timeline.offer for timeline in timelines if timeline.needs_stored_points]
    )
    saved_points: list[PointRecord] = []
    deleted_points: list[PointRecord] = []
    changed_steps: set[tuple[UUID, datetime]] = set()
    for timeline in timelines:
        old_points = stored_points.get(timeline.offer.id, {})
        old_states = expand_points(old_points.values())
        points = compress_states(timeline.offer, old_states | timeline.states)
        saved_points += (point for at, point in points.items() if point != old_points.get(at))
        deleted_points += (point for at, point in old_points.items() if at not in points)
        changed_steps.update(
            (timeline.offer.id, at)
            for at, state in timeline.states.items()
            if at in points and state != old_states.get(at)
        )
    delete_records(session, PricePoint, deleted_points)
    save_records(session, PricePoint, saved_points)
    return changed_steps


def load_points(
    session: Session, offers: list[OfferRecord]
) -> dict[UUID, dict[datetime, PointRecord]]:
    if not offers:
        return {}
    points_by_offer: defaultdict[UUID, dict[datetime, PointRecord]] = defaultdict(dict)
    for point in load_records(
        session,
        PricePoint,
        PointRecord,
        is_any_of(PricePoint.product_id, {offer.product_id for offer in offers}),
        is_any_of(PricePoint.store_id, {offer.store_id for offer in offers}),
    ):
        points_by_offer[point.offer_id][point.at] = point
    return {offer.id: points_by_offer[offer.id] for offer in offers}


def expand_points(points: Collection[PointRecord]) -> dict[datetime, PriceState]:
    return {
        at: PriceState(point.price_cents, point.shipping_cents, point.in_stock)
        for point in points
        for at in (point.at, *point.confirmation_times)
    }


def compress_states(
    offer: OfferRecord, states: dict[datetime, PriceState]
) -> dict[datetime, PointRecord]:
    points: list[PointRecord] = []
    previous_state = None
    for at, state in sorted(states.items()):
        if state == previous_state:
            points[-1].confirmation_times.append(at)
        else:
            points.append(
                PointRecord(
                    offer.product_id, offer.id, at, offer.store_id, offer.condition, *state, []
                )
            )
        previous_state = state
    return {point.at: point for point in points}
