"""A user's notification history and devices."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lowtag.accounts.sessions import AuthenticatedUser
from lowtag.core.pagination import decode_cursor, encode_cursor
from lowtag.notifications.models import DeviceToken, Notification
from lowtag.notifications.push import build_push_message
from lowtag.notifications.schemas import (
    DeviceTokenRequest,
    MarkReadRequest,
    NotificationPage,
    NotificationResponse,
    NotificationsQuery,
    PushMessages,
    SequenceNumber,
)
from lowtag.notifications.texts import get_total_cents
from lowtag.sync.service import advance_revision

NOTIFICATION_LIFETIME = timedelta(days=90)
MAX_PUSH_MESSAGE_COUNT = 100


class HistoryPosition(BaseModel):
    sequence: SequenceNumber


def register_device(session: Session, user: AuthenticatedUser, device: DeviceTokenRequest) -> int:
    """Make `device` the session's only one, and return the user's latest `sequence`."""
    session.execute(delete(DeviceToken).where(DeviceToken.session_id == user.session_id))
    values = {"user_id": user.id, "session_id": user.session_id, "platform": device.platform}
    session.execute(
        insert(DeviceToken)
        .values(token=device.token, **values)
        .on_conflict_do_update(index_elements=["token"], set_=values)
    )
    latest = select(func.max(Notification.sequence)).where(Notification.user_id == user.id)
    return session.scalar(latest) or 0


def unregister_device(session: Session, user_id: UUID, token: str) -> None:
    session.execute(
        delete(DeviceToken).where(DeviceToken.user_id == user_id, DeviceToken.token == token)
    )


def list_notifications(
    session: Session, user_id: UUID, query: NotificationsQuery
) -> NotificationPage:
    statement = (
        select(Notification.__table__)
        .where(Notification.user_id == user_id)
        .order_by(Notification.sequence.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        position = decode_cursor(query.cursor, HistoryPosition)
        statement = statement.where(Notification.sequence < position.sequence)
    rows = session.execute(statement).all()
    items = [
        NotificationResponse.model_validate(
            {**row._mapping, **dict(build_push_message(row)), "total_cents": get_total_cents(row)}
        )
        for row in rows[: query.limit]
    ]
    has_more = len(rows) > query.limit
    next_cursor = encode_cursor(HistoryPosition(sequence=items[-1].sequence)) if has_more else None
    return NotificationPage(
        items=items, next_cursor=next_cursor, unread_count=count_unread(session, user_id)
    )


def list_push_messages(session: Session, user_id: UUID, after: int) -> PushMessages:
    """Return the unread push messages whose `sequence` exceeds `after`, oldest first."""
    rows = session.execute(
        select(Notification.__table__)
        .where(Notification.user_id == user_id, Notification.sequence > after)
        .where(Notification.is_push, Notification.read_at.is_(None))
        .order_by(Notification.sequence)
        .limit(MAX_PUSH_MESSAGE_COUNT)
    )
    items = [build_push_message(row) for row in rows]
    return PushMessages(items=items, cursor=items[-1].sequence if items else after)


def count_unread(session: Session, user_id: UUID) -> int:
    query = select(func.count()).where(
        Notification.user_id == user_id, Notification.read_at.is_(None)
    )
    return session.execute(query).scalar_one()


def mark_read(session: Session, user_id: UUID, selection: MarkReadRequest, now: datetime) -> None:
    # The new revision tells the user's other devices to refresh their badges.
    advance_revision(session, user_id)
    is_selected = Notification.id.in_(selection.ids) | (
        Notification.sequence <= selection.through_sequence
    )
    session.connection().execute(
        update(Notification)
        .where(Notification.user_id == user_id, Notification.read_at.is_(None), is_selected)
        .values(read_at=now)
    )


def prune_notifications(session: Session, now: datetime) -> None:
    is_expired = Notification.created_at < now - NOTIFICATION_LIFETIME
    session.connection().execute(delete(Notification).where(is_expired))
