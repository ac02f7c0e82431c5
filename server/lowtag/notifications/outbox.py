"""Stores notifications with one delivery for each channel, and schedules retries."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

import structlog
from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, delete, insert, select, update
from sqlalchemy.orm import Session

from lowtag.catalog.bulk import build_row_source
from lowtag.catalog.models import Condition
from lowtag.core.database import Model
from lowtag.notifications.models import Delivery, DeliveryChannel, Notification, NotificationKind
from lowtag.sync.service import RecordRow

FIRST_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 300
MAX_RETRY_DURATION = timedelta(days=3)
# Built once, because it runs for each email.
DELETE_DELIVERIES = delete(Delivery).where(
    Delivery.channel == bindparam("channel"),
    Delivery.notification_id == any_(bindparam("notification_ids", type_=ARRAY(Uuid))),
)

logger = structlog.get_logger()


@dataclass(frozen=True, kw_only=True)
class NewNotification:
    id: UUID = field(default_factory=uuid4)
    user_id: UUID
    subscriber_index: int
    kind: NotificationKind
    is_push: bool
    is_email: bool
    product_id: UUID | None
    deal_id: UUID | None
    saved_search_id: UUID | None = None
    search_query: str | None = None
    item_title: str
    image_url: str | None
    store_name: str
    condition: Condition
    local: bool
    price_cents: int
    shipping_cents: int | None = None
    previous_cents: int | None = None
    target_price_cents: int | None = None
    paid_price_cents: int | None = None


def create_notifications(
    session: Session, notifications: Sequence[NewNotification], now: datetime
) -> None:
    """The caller holds the users' locks, which orders `Notification.sequence`."""
    insert_rows(session, Notification, [vars(item) | {"created_at": now} for item in notifications])
    deliveries: list[dict[str, object]] = [
        {
            "notification_id": item.id,
            "channel": channel,
            "subscriber_index": item.subscriber_index,
            "due_at": now,
        }
        for item in notifications
        for channel, is_selected in (
            (DeliveryChannel.PUSH, item.is_push),
            (DeliveryChannel.EMAIL, item.is_email),
        )
        if is_selected
    ]
    insert_rows(session, Delivery, deliveries)


def insert_rows(session: Session, model: type[Model], rows: Sequence[dict[str, object]]) -> None:
    """Insert the keys of `rows` that are columns of `model`."""
    if rows:
        names = [name for name in rows[0] if name in model.__table__.c]
        source = build_row_source(model, rows)
        session.execute(insert(model).from_select(names, select(*source.c[*names])))


def select_due_deliveries(channel: DeliveryChannel, limit: int) -> Select[*tuple[Any, ...]]:
    """Lock the deliveries due at the parameter `now`. A worker that dies releases them at once."""
    return (
        select(Notification.__table__, Delivery.channel, Delivery.attempt_count)
        .join_from(Delivery, Notification)
        .where(Delivery.channel == channel, Delivery.due_at <= bindparam("now"))
        .order_by(Delivery.subscriber_index, Delivery.due_at)
        .limit(limit)
        .with_for_update(of=Delivery, skip_locked=True)
    )


def delete_deliveries(
    session: Session, channel: DeliveryChannel, notification_ids: Collection[UUID]
) -> None:
    session.connection().execute(
        DELETE_DELIVERIES, {"channel": channel, "notification_ids": list(notification_ids)}
    )


def record_failure(
    session: Session, delivery: RecordRow, error: Exception, now: datetime, *, is_permanent: bool
) -> None:
    """Log the failure, and retry with exponential backoff unless it is permanent or too old."""
    will_retry = not is_permanent and now - delivery.created_at < MAX_RETRY_DURATION
    # The error's text is omitted, because it can hold the recipient's address.
    logger.warning(
        "delivery_failed",
        notification_id=str(delivery.id),
        channel=delivery.channel.value,
        error_type=type(error).__name__,
        will_retry=will_retry,
    )
    if not will_retry:
        delete_deliveries(session, delivery.channel, [delivery.id])
        return
    delay_seconds = min(
        FIRST_RETRY_DELAY_SECONDS * 2**delivery.attempt_count, MAX_RETRY_DELAY_SECONDS
    )
    session.connection().execute(
        update(Delivery)
        .where(Delivery.notification_id == delivery.id, Delivery.channel == delivery.channel)
        .values(
            attempt_count=delivery.attempt_count + 1, due_at=now + timedelta(seconds=delay_seconds)
        )
    )
