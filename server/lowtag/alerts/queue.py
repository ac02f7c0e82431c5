"""Fills and drains the queue of alerts to evaluate."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, insert, literal, select
from sqlalchemy.orm import Session

from lowtag.alerts.models import Alert, AlertEvaluation, is_enabled
from lowtag.catalog.bulk import is_any_of
from lowtag.catalog.models import PriceChange

PRICE_CHANGE_BATCH_SIZE = 5000
EVALUATION_BATCH_SIZE = 500
MINUTES_PER_DAY = 24 * 60
UUID_COUNT = 2**128


def enqueue_alerts(session: Session, alert_filter: ColumnElement[bool], now: datetime) -> None:
    subscriber_index = func.row_number().over(partition_by=Alert.product_id) - 1
    alerts = select(Alert.user_id, Alert.product_id, subscriber_index, literal(now)).where(
        alert_filter, is_enabled(now)
    )
    column_names = ["user_id", "product_id", "subscriber_index", "due_at"]
    session.execute(insert(AlertEvaluation).from_select(column_names, alerts))


def consume_price_changes(session: Session, now: datetime) -> int:
    """Replace one batch of price changes with evaluations, and return the batch's size."""
    batch = (
        select(PriceChange.id)
        .order_by(PriceChange.id)
        .limit(PRICE_CHANGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
        .cte()
    )
    statement = delete(PriceChange).where(PriceChange.id == batch.c.id)
    product_ids = session.connection().scalars(statement.returning(PriceChange.product_id)).all()
    if product_ids:
        enqueue_alerts(session, is_any_of(Alert.product_id, set(product_ids)), now)
    return len(product_ids)


def enqueue_daily_slice(session: Session, now: datetime) -> None:
    """Enqueue the alerts of this minute's range of user ids, so each is evaluated once a day.

    This catches what no price change announces, such as a new home ZIP code.
    """
    minute = now.hour * 60 + now.minute
    first_id = UUID(int=UUID_COUNT * minute // MINUTES_PER_DAY)
    last_id = UUID(int=UUID_COUNT * (minute + 1) // MINUTES_PER_DAY - 1)
    enqueue_alerts(session, Alert.user_id.between(first_id, last_id), now)


def claim_due_evaluations(session: Session, now: datetime) -> dict[tuple[UUID, UUID], int]:
    """Remove one batch, which a rollback restores.

    Return each `subscriber_index` by (user_id, product_id).
    """
    batch = (
        select(AlertEvaluation.id)
        .where(AlertEvaluation.due_at <= now)
        .order_by(AlertEvaluation.subscriber_index, AlertEvaluation.due_at)
        .limit(EVALUATION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
        .cte()
    )
    rows = session.connection().execute(
        delete(AlertEvaluation)
        .where(AlertEvaluation.id == batch.c.id)
        .returning(
            AlertEvaluation.user_id, AlertEvaluation.product_id, AlertEvaluation.subscriber_index
        )
    )
    return {(user_id, product_id): index for user_id, product_id, index in rows}
