"""Saves alerts as synced records."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from lowtag.alerts.coverage import CandidateOffer, OfferIndex
from lowtag.alerts.decision import Tracking
from lowtag.alerts.models import Alert, AlertState, is_enabled
from lowtag.alerts.queries import LoadedAlert, load_alerts, save_tracking
from lowtag.alerts.queue import enqueue_alerts
from lowtag.alerts.schemas import AlertInput
from lowtag.catalog.models import Product
from lowtag.core.errors import ConflictError, InvalidInputError
from lowtag.sync.service import RecordKind, RecordLimit, advance_revision, save_records

MAX_ENABLED_ALERT_COUNT = 100

ALERTS = RecordKind(
    Alert,
    key_columns=("product_id",),
    order_columns=("created_at",),
    # This bound includes paused and ended alerts.
    limit=RecordLimit(500, "stored_alert_limit_reached"),
)


def save_alerts(
    session: Session, user_id: UUID, inputs: Sequence[AlertInput], now: datetime
) -> None:
    revision = advance_revision(session, user_id)
    product_ids = {alert.product_id for alert in inputs}
    check_products_exist(session, product_ids)
    is_submitted = (Alert.user_id == user_id) & Alert.product_id.in_(product_ids)
    previous_alerts = {
        alert.row.product_id: alert
        for alert in load_alerts(session, is_submitted, Alert.deleted_at.is_(None))
    }

    records = [
        alert.model_dump(exclude={"state"})
        | {
            "paused": alert.state is AlertState.PAUSED,
            "created_at": alert.created_at or alert.updated_at,
        }
        for alert in inputs
    ]
    save_records(session, ALERTS, user_id, revision, records, now)
    check_enabled_alert_count(session, user_id, now)

    is_saved = is_submitted & (Alert.revision == revision) & Alert.deleted_at.is_(None)
    offers = OfferIndex(session, product_ids, now)
    changes = []
    for alert in load_alerts(session, is_saved):
        previous_alert = previous_alerts.get(alert.row.product_id)
        if previous_alert is None and not offers.supports_alerts(alert.row.product_id):
            raise ConflictError(
                "alerts_not_supported",
                f"Only stores without alerts sell the product {alert.row.product_id}",
                field="product_id",
            )
        offer = offers.find_best_offer(alert.scope)
        changes.append((alert, build_saved_tracking(alert, previous_alert, offer, now)))
    save_tracking(session, changes, {})
    enqueue_alerts(session, is_saved, now)


def build_saved_tracking(
    alert: LoadedAlert,
    previous_alert: LoadedAlert | None,
    offer: CandidateOffer | None,
    now: datetime,
) -> Tracking:
    """Start from the current price if the alert is new, resumed, or covers other offers.

    This runs in the request, so that a drop before the worker's next run is not missed.
    """
    tracking = alert.tracking
    if previous_alert is None:
        tracking = replace(tracking, triggered=False)
    elif previous_alert.scope == alert.scope:
        previous = previous_alert.row
        was_enabled = not previous.paused and (previous.ends_at is None or previous.ends_at > now)
        if was_enabled or alert.scope.has_target:
            return tracking

    if alert.scope.has_target:
        baseline = tracking.notified_price_cents if tracking.triggered else None
        observed = offer.price_cents if offer else None
    else:
        baseline = observed = offer.total_cents if offer else None
    return replace(tracking, baseline_cents=baseline, observed_cents=observed)


def check_products_exist(session: Session, product_ids: set[UUID]) -> None:
    known_ids = session.scalars(select(Product.id).where(Product.id.in_(product_ids)))
    if unknown_ids := product_ids.difference(known_ids):
        raise InvalidInputError(
            "unknown_product", f"No product has the id {min(unknown_ids)}", field="product_id"
        )


def check_enabled_alert_count(session: Session, user_id: UUID, now: datetime) -> None:
    query = select(func.count()).where(Alert.user_id == user_id, is_enabled(now))
    if session.execute(query).scalar_one() > MAX_ENABLED_ALERT_COUNT:
        raise ConflictError(
            "alert_limit_reached",
            f"A user may have {MAX_ENABLED_ALERT_COUNT} active or triggered alerts",
        )
