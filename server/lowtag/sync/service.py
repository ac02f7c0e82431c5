"""Last-writer-wins storage, shared by every kind of synced record."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Row, func, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lowtag.accounts.models import User
from lowtag.core.errors import ConflictError, UnauthenticatedError
from lowtag.sync.events import publish_event
from lowtag.sync.models import SyncedModel

# JavaScript dates have this resolution.
TIME_RESOLUTION = timedelta(milliseconds=1)

RecordValues = dict[str, Any]
RecordRow = Row[*tuple[Any, ...]]


@dataclass(frozen=True)
class RecordLimit:
    """At most `max_count` live records for each user, or for each value of `group_column`."""

    max_count: int
    error_code: str
    group_column: str = "user_id"


@dataclass(frozen=True)
class RecordKind:
    model: type[SyncedModel]
    key_columns: tuple[str, ...]
    """The primary key without `user_id`."""
    order_columns: tuple[str, ...]
    limit: RecordLimit | None = None
    visibility: ColumnElement[bool] | None = None
    """Rows that fail this condition are stored but never sent."""

    def get_key(self, values: RecordValues) -> tuple[object, ...]:
        return tuple(values[name] for name in self.key_columns)


def advance_revision(session: Session, user_id: uuid.UUID) -> int:
    """Begin a write of the user's records and return the revision to store in them.

    The row lock serializes the user's writes until commit. So revisions commit in order, and
    limits hold under concurrent requests.
    """
    revision = session.scalar(
        update(User)
        .where(User.id == user_id)
        .values(sync_revision=User.sync_revision + 1)
        .returning(User.sync_revision)
    )
    if revision is None:
        raise UnauthenticatedError("session_ended", "The account was deleted")
    publish_event(session, user_id, "sync", str(revision))
    return revision


def build_winning_time(stored_time: datetime | None, now: datetime) -> datetime:
    """Return the server's time, advanced if necessary to be later than `stored_time`."""
    now = now.replace(microsecond=now.microsecond // 1000 * 1000)
    return now if stored_time is None else max(now, stored_time + TIME_RESOLUTION)


def save_records(
    session: Session,
    kind: RecordKind,
    user_id: uuid.UUID,
    revision: int,
    records: Sequence[RecordValues],
    now: datetime,
) -> None:
    """Store each record that is later than its stored version. A future time is clamped."""
    if not records:
        return
    key_columns = [kind.model.__table__.c[name] for name in kind.key_columns]
    stored_rows = session.execute(
        select(kind.model.updated_at, *key_columns).where(
            kind.model.user_id == user_id,
            tuple_(*key_columns).in_([kind.get_key(record) for record in records]),
        )
    )
    stored_times = {tuple(key): updated_at for updated_at, *key in stored_rows}

    winners = {}
    for record in records:
        key = kind.get_key(record)
        stored_time, updated_at = stored_times.get(key), record["updated_at"]
        if updated_at > now:
            updated_at = build_winning_time(stored_time, now)
        if stored_time is None or updated_at > stored_time:
            stored_times[key] = updated_at
            deleted_at = now if record.get("deleted_at") else None
            winners[key] = record | {"updated_at": updated_at, "deleted_at": deleted_at}
    write_records(session, kind, user_id, revision, list(winners.values()))


def write_records(
    session: Session,
    kind: RecordKind,
    user_id: uuid.UUID,
    revision: int,
    records: Sequence[RecordValues],
) -> None:
    """Upsert `records` without comparing times. `revision` comes from `advance_revision`."""
    if not records:
        return
    rows = [record | {"user_id": user_id, "revision": revision} for record in records]
    primary_key = ("user_id", *kind.key_columns)
    statement = insert(kind.model)
    session.connection().execute(
        statement.on_conflict_do_update(
            index_elements=primary_key,
            set_={name: statement.excluded[name] for name in rows[0] if name not in primary_key},
        ),
        rows,
    )
    if kind.limit is not None:
        enforce_limit(session, kind.model, kind.limit, user_id, rows)


def enforce_limit(
    session: Session,
    model: type[SyncedModel],
    limit: RecordLimit,
    user_id: uuid.UUID,
    written_rows: Sequence[RecordValues],
) -> None:
    group_column = model.__table__.c[limit.group_column]
    groups = {row[limit.group_column] for row in written_rows}
    overfull_group = session.scalar(
        select(group_column)
        .where(model.user_id == user_id, model.deleted_at.is_(None), group_column.in_(groups))
        .group_by(group_column)
        .having(func.count() > limit.max_count)
    )
    if overfull_group is not None:
        raise ConflictError(
            limit.error_code,
            f"{model.__tablename__} allows {limit.max_count} records per {limit.group_column}",
        )


def list_records(
    session: Session, kind: RecordKind, user_id: uuid.UUID, since: int = 0
) -> Sequence[RecordRow]:
    """Return the records written after the revision `since`, or the live records for 0."""
    model, table = kind.model, kind.model.__table__
    query = (
        select(table)
        .where(model.user_id == user_id)
        .where(model.revision > since if since else model.deleted_at.is_(None))
        .order_by(*(table.c[name] for name in kind.order_columns + kind.key_columns))
    )
    if kind.visibility is not None:
        query = query.where(kind.visibility)
    return session.execute(query).all()
