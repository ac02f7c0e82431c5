"""Evaluates queued alerts. The claim, the tracking and the outbox rows are one transaction."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import insert, select, tuple_
from sqlalchemy.orm import Session

from lowtag.alerts.coverage import CandidateOffer, OfferIndex
from lowtag.alerts.decision import decide_notification
from lowtag.alerts.models import Alert, AlertChannel, AlertEvaluation, is_enabled
from lowtag.alerts.queries import LoadedAlert, load_alerts, save_tracking
from lowtag.alerts.queue import claim_due_evaluations
from lowtag.catalog.bulk import build_row_source
from lowtag.notifications.models import NotificationKind
from lowtag.notifications.outbox import NewNotification, create_notifications
from lowtag.notifications.recipients import advance_revisions, lock_users


def evaluate_due_alerts(session: Session, now: datetime) -> int:
    """Evaluate one batch and return its size."""
    subscriber_indexes = claim_due_evaluations(session, now)
    if not subscriber_indexes:
        return 0
    # Every writer of an alert holds its user's lock, so what is read below cannot be stale.
    lock_users(session, {user_id for user_id, _ in subscriber_indexes})
    source = build_row_source(
        Alert,
        (
            {"user_id": user_id, "product_id": product_id}
            for user_id, product_id in subscriber_indexes
        ),
    )
    is_claimed = tuple_(Alert.user_id, Alert.product_id).in_(
        select(source.c.user_id, source.c.product_id)
    )
    alerts = load_alerts(session, is_claimed, is_enabled(now))
    scopes = {alert.scope for alert in alerts}
    offers = OfferIndex(session, (scope.product_id for scope in scopes), now)
    best_offers = {scope: offers.find_best_offer(scope) for scope in scopes}

    changes, notifications, deferrals = [], [], []
    changed_user_ids: set[UUID] = set()
    for alert in alerts:
        user_id, product_id = alert.row.user_id, alert.row.product_id
        subscriber_index = subscriber_indexes[user_id, product_id]
        offer = best_offers[alert.scope]
        price = offer.get_price() if offer else None
        decision = decide_notification(alert.target_cents, alert.tracking, price, now)
        if decision.tracking != alert.tracking:
            changes.append((alert, decision.tracking))
        if decision.should_notify or decision.tracking.triggered != alert.tracking.triggered:
            changed_user_ids.add(user_id)
        if decision.should_notify and offer:
            notifications.append(build_notification(alert, offer, subscriber_index))
        if decision.deferred_until:
            deferrals.append(
                {
                    "user_id": user_id,
                    "product_id": product_id,
                    "subscriber_index": subscriber_index,
                    "due_at": decision.deferred_until,
                }
            )

    save_tracking(session, changes, advance_revisions(session, changed_user_ids))
    create_notifications(session, notifications, now)
    if deferrals:
        session.connection().execute(insert(AlertEvaluation), deferrals)
    return len(subscriber_indexes)


def build_notification(
    alert: LoadedAlert, offer: CandidateOffer, subscriber_index: int
) -> NewNotification:
    row, tracking = alert.row, alert.tracking
    if alert.scope.has_target:
        is_below_paid = row.paid_price_cents and offer.price_cents < row.paid_price_cents
        kind = (
            NotificationKind.BELOW_PAID_PRICE if is_below_paid else NotificationKind.TARGET_REACHED
        )
        cents, previous_cents = offer.price_cents, tracking.observed_cents
    else:
        kind = NotificationKind.PRICE_DROPPED
        cents, previous_cents = offer.total_cents, tracking.baseline_cents
    return NewNotification(
        user_id=row.user_id,
        subscriber_index=subscriber_index,
        kind=kind,
        is_push=row.channel is not AlertChannel.EMAIL,
        is_email=row.channel is not AlertChannel.PUSH and row.has_email_consent,
        product_id=row.product_id,
        deal_id=offer.deal_id,
        item_title=row.title,
        image_url=row.image_url,
        store_name=offer.store_name,
        condition=offer.condition,
        local=offer.local,
        price_cents=offer.price_cents,
        shipping_cents=offer.shipping_cents,
        previous_cents=previous_cents if previous_cents and previous_cents > cents else None,
        target_price_cents=row.target_price_cents,
        paid_price_cents=row.paid_price_cents,
    )
