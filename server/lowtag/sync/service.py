"""Last-writer-wins storage, shared by every kind of synced record."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cached_property
from typing import Any

from sqlalchemy import ColumnElement, Row, Select, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lowtag.accounts.models import User
from lowtag.catalog.bulk import is_any_of
from lowtag.core.errors import ConflictError, UnauthenticatedError
from lowtag.core.rows import load_dictionaries
from lowtag.sync.events import publish_event
from lowtag.sync.models import SyncedModel

# JavaScript dates have this resolution.
TIME_RESOLUTION = timedelta(milliseconds=1)

RecordValues = dict[str, Any]
RecordRow = Row[*tuple[Any, ...]]
RecordQuery = Select[*tuple[Any, ...]]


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

    @cached_property
    def live_records_query(self) -> RecordQuery:
        return self._select_records().where(self.model.deleted_at.is_(None))

    @cached_property
    def changed_records_query(self) -> RecordQuery:
        return self._select_records().where(self.model.revision > bindparam("since"))

    def _select_records(self) -> RecordQuery:
        table = self.model.__table__
        query = (
            select(table)
            .where(self.model.user_id == bindparam("user_id"))
            .order_by(*table.c[self.order_columns + self.key_columns])
        )
        return query if self.visibility is None else query.where(self.visibility)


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
    key_columns = [getattr(kind.model, name) for name in kind.key_columns]
    # This can match more rows than `records` has, but a list of key tuples is slow to plan.
    stored_rows = session.execute(
        select(kind.model.updated_at, *key_columns).where(
            kind.model.user_id == user_id,
            *(is_any_of(column, {each[column.key] for each in records}) for column in key_columns),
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
    exceeding_group = session.scalar(
        select(group_column)
        .where(model.user_id == user_id, model.deleted_at.is_(None), group_column.in_(groups))
        .group_by(group_column)
        .having(func.count() > limit.max_count)
    )
    if exceeding_group is not None:
        raise ConflictError(
            limit.error_code,
            f"{model.__tablename__} allows {limit.max_count} records per {limit.group_column}",
        )


def list_records(
    session: Session, kind: RecordKind, user_id: uuid.UUID, since: int = 0
) -> list[RecordValues]:
    """Return the records written after the revision `since`, or the live records for 0."""
    query = kind.changed_records_query if since else kind.live_records_query
    return load_dictionaries(session, query, {"user_id": user_id, "since": since})
