"""The preferences, locks and sync revisions of many users at once."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Boolean, ColumnElement, SQLColumnExpression, Text, cast, func, select, update
from sqlalchemy.orm import Session

from lowtag.accounts.models import User
from lowtag.catalog.bulk import is_any_of
from lowtag.preferences.models import Preference
from lowtag.sync.events import CHANNEL


def select_preference_text(user_id: SQLColumnExpression[UUID], key: str) -> ColumnElement[str]:
    return (
        select(func.jsonb_build_array(Preference.value).op("->>", return_type=Text)(0))
        .where(Preference.user_id == user_id, Preference.key == key)
        .scalar_subquery()
    )


def select_home_zip(user_id: SQLColumnExpression[UUID]) -> ColumnElement[str]:
    return select_preference_text(user_id, "home_zip")


def select_email_consent(user_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """`email_alerts`, which only a user with a confirmed address can set."""
    return func.coalesce(cast(select_preference_text(user_id, "email_alerts"), Boolean), False)


def lock_users(session: Session, user_ids: Collection[UUID]) -> set[UUID]:
    """Take the lock of `advance_revision` in id order, and return the users that still exist."""
    query = select(User.id).where(is_any_of(User.id, user_ids)).order_by(User.id)
    return set(session.scalars(query.with_for_update(key_share=True)))


def advance_revisions(session: Session, user_ids: Collection[UUID]) -> dict[UUID, int]:
    """`advance_revision` for users that `lock_users` has locked, in one statement."""
    if not user_ids:
        return {}
    event = func.json_build_array(User.id, cast("sync", Text), cast(User.sync_revision, Text))
    rows = session.connection().execute(
        update(User)
        .where(is_any_of(User.id, user_ids))
        .values(sync_revision=User.sync_revision + 1)
        .returning(User.id, User.sync_revision, func.pg_notify(CHANNEL, cast(event, Text)))
    )
    return {user_id: revision for user_id, revision, _ in rows}
