"""Operations over all record kinds. A new kind joins RECORD_KINDS and ChangeSet."""

from datetime import datetime, timedelta

from pydantic import Field
from sqlalchemy import delete, select, union_all, update
from sqlalchemy.orm import Session

from lowtag.accounts.models import User
from lowtag.accounts.schemas import UserResponse
from lowtag.accounts.sessions import AuthenticatedUser
from lowtag.alerts.schemas import AlertRecord
from lowtag.alerts.service import ALERTS
from lowtag.core.errors import UnauthenticatedError
from lowtag.core.schemas import ResponseSchema
from lowtag.lists.schemas import ListItemRecord, ListRecord
from lowtag.lists.service import LIST_ITEMS, LISTS
from lowtag.preferences.schemas import PreferenceRecord
from lowtag.preferences.service import PREFERENCES
from lowtag.saved_searches.schemas import SavedSearchRecord
from lowtag.saved_searches.service import SAVED_SEARCHES
from lowtag.sync.service import list_records

TOMBSTONE_LIFETIME = timedelta(days=90)

RECORD_KINDS = {
    "lists": LISTS,
    "list_items": LIST_ITEMS,
    "saved_searches": SAVED_SEARCHES,
    "preferences": PREFERENCES,
    "alerts": ALERTS,
}


class ChangeSet(ResponseSchema):
    lists: list[ListRecord]
    list_items: list[ListItemRecord]
    saved_searches: list[SavedSearchRecord]
    preferences: list[PreferenceRecord]
    alerts: list[AlertRecord]


class SyncResponse(ResponseSchema):
    revision: int = Field(description="The `since` of the next request.")
    server_time: datetime
    user: UserResponse
    is_snapshot: bool = Field(description="`changes` holds all live records and no tombstones.")
    changes: ChangeSet | None = Field(description="Null when nothing changed.")


def build_unchanged_response(user: AuthenticatedUser, now: datetime) -> SyncResponse:
    return SyncResponse(
        revision=user.sync_revision,
        server_time=now,
        user=UserResponse.model_validate(user),
        is_snapshot=False,
        changes=None,
    )


def load_changes(
    session: Session, user: AuthenticatedUser, since: int, now: datetime
) -> SyncResponse:
    """Return what changed after the revision `since`."""
    # The lock excludes writers and pruning, so all kinds are read at one revision.
    revisions = session.execute(
        select(User.sync_revision, User.pruned_revision)
        .where(User.id == user.id)
        .with_for_update(read=True)
    ).one_or_none()
    if revisions is None:
        raise UnauthenticatedError("session_ended", "The account was deleted")
    # A cursor ahead of the server means that the database was restored from a backup.
    is_snapshot = since == 0 or not revisions.pruned_revision <= since <= revisions.sync_revision
    records = {
        name: list_records(session, kind, user.id, 0 if is_snapshot else since)
        for name, kind in RECORD_KINDS.items()
    }
    return SyncResponse(
        revision=revisions.sync_revision,
        server_time=now,
        user=UserResponse.model_validate(user),
        is_snapshot=is_snapshot,
        changes=ChangeSet.model_validate(records),
    )


def prune_tombstones(session: Session, now: datetime, max_user_count: int = 200) -> int:
    """Prune up to `max_user_count` users' old tombstones, and return the number of users.

    The users stay locked until commit, so commit after each call and repeat until it returns 0.
    """
    cutoff = now - TOMBSTONE_LIFETIME
    models = [kind.model for kind in RECORD_KINDS.values()]
    owner_ids = union_all(
        *(select(model.user_id).where(model.deleted_at < cutoff) for model in models)
    )
    users = session.execute(
        select(User.id, User.pruned_revision)
        .where(User.id.in_(owner_ids))
        .limit(max_user_count)
        .with_for_update(key_share=True, skip_locked=True)
    )
    pruned_revisions = {user.id: user.pruned_revision for user in users}
    if not pruned_revisions:
        return 0
    for model in models:
        pruned_rows = session.execute(
            delete(model)
            .where(model.user_id.in_(pruned_revisions), model.deleted_at < cutoff)
            .returning(model.user_id, model.revision)
        )
        for user_id, revision in pruned_rows:
            pruned_revisions[user_id] = max(pruned_revisions[user_id], revision)
    session.execute(
        update(User),
        [{"id": key, "pruned_revision": value} for key, value in pruned_revisions.items()],
    )
    return len(pruned_revisions)
