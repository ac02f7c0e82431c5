"""The queue of source runs. A source has at most one unfinished run."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, aliased

from lowtag.core.errors import ConflictError
from lowtag.sources.models import IS_ACTIVE_RUN, RunState, Source, SourceRun
from lowtag.sources.service import lock_source

REDISPATCH_DELAY = timedelta(minutes=2)
STALLED_RUN_TIMEOUT = timedelta(minutes=20)
RUN_RETENTION = timedelta(days=7)


def get_upload_path(media_directory: Path, run_id: UUID) -> Path:
    return media_directory / "feed-uploads" / str(run_id)


def insert_run(
    session: Session, source_id: UUID, run_id: UUID, file_name: str | None, now: datetime
) -> bool:
    """Return False if the source already has an unfinished run."""
    statement = insert(SourceRun).values(
        id=run_id, source_id=source_id, state=RunState.QUEUED, file_name=file_name, queued_at=now
    )
    return session.scalar(statement.on_conflict_do_nothing().returning(SourceRun.id)) is not None


def queue_url_run(session: Session, source_id: UUID, now: datetime) -> None:
    """Queue a run that imports the feed even if it is unchanged, unless a run is unfinished."""
    source = lock_source(session, source_id)
    if source.url is None:
        raise ConflictError("source_has_no_url", "The source has no url; upload a file instead")
    if insert_run(session, source_id, uuid4(), None, now):
        source.etag = source.last_modified = None


def queue_upload_run(
    session: Session, source_id: UUID, run_id: UUID, file_name: str, now: datetime
) -> None:
    """Queue the import of the file at `get_upload_path(run_id)`."""
    lock_source(session, source_id)
    if not insert_run(session, source_id, run_id, file_name, now):
        raise ConflictError("source_busy", "The source has an unfinished run")


def delete_source(session: Session, source_id: UUID, media_directory: Path) -> None:
    """Delete a source with its runs. Its drafts and offers stay."""
    source = lock_source(session, source_id)
    active_runs = select(SourceRun.id).where(SourceRun.source_id == source_id, IS_ACTIVE_RUN)
    for run_id in session.scalars(active_runs):
        get_upload_path(media_directory, run_id).unlink(missing_ok=True)
    session.delete(source)


def claim_runs_to_dispatch(session: Session, now: datetime) -> Sequence[UUID]:
    """Queue the due sources, and return the runs that need a task, also after a lost message."""
    session.execute(
        update(SourceRun)
        .where(SourceRun.state == RunState.RUNNING, SourceRun.active_at < now - STALLED_RUN_TIMEOUT)
        .values(state=RunState.QUEUED)
    )
    due_sources = select(Source.id).where(
        Source.url.is_not(None),
        ~Source.paused,
        Source.next_run_at <= now,
        ~exists().where(SourceRun.source_id == Source.id, IS_ACTIVE_RUN),
    )
    for source_id in session.scalars(due_sources.with_for_update(skip_locked=True)).all():
        insert_run(session, source_id, uuid4(), None, now)
    return session.scalars(
        update(SourceRun)
        .where(
            SourceRun.state == RunState.QUEUED,
            or_(
                SourceRun.dispatched_at.is_(None), SourceRun.dispatched_at < now - REDISPATCH_DELAY
            ),
        )
        .values(dispatched_at=now)
        .returning(SourceRun.id)
    ).all()


def prune_runs(session: Session, now: datetime) -> None:
    """Delete old runs, except each source's latest."""
    later_run = aliased(SourceRun)
    session.execute(
        delete(SourceRun).where(
            SourceRun.finished_at < now - RUN_RETENTION,
            exists().where(
                later_run.source_id == SourceRun.source_id,
                later_run.finished_at > SourceRun.finished_at,
            ),
        )
    )
