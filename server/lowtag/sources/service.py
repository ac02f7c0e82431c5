"""What curators do to sources, and what they read about them."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from lowtag.catalog.bulk import is_any_of
from lowtag.catalog.links import normalize_https_url
from lowtag.catalog.models import Store
from lowtag.core.errors import ConflictError, InvalidInputError, NotFoundError
from lowtag.curation.conflicts import require_expected_values
from lowtag.fetching.addresses import parse_web_url
from lowtag.sources.models import Source, SourceItem, SourceKind, SourceRun
from lowtag.sources.schemas import DealOrigin, SourceFields, SourceResponse, SourceUpdate

MAX_LISTED_RUN_COUNT = 50


def create_source(session: Session, fields: SourceFields, now: datetime) -> Source:
    source = Source(kind=fields.kind, paused=False, next_run_at=now)
    save_fields(session, source, fields, now)
    return source


def update_source(session: Session, source_id: UUID, fields: SourceUpdate, now: datetime) -> None:
    source = lock_source(session, source_id)
    require_expected_values(source, fields.expected, "source_changed")
    if fields.kind is not source.kind:
        raise InvalidInputError("source_kind_fixed", f"kind must stay {source.kind}", field="kind")
    save_fields(session, source, fields, now)


def save_fields(session: Session, source: Source, fields: SourceFields, now: datetime) -> None:
    is_merchant_feed = fields.kind is SourceKind.MERCHANT_FEED
    if is_merchant_feed and not (fields.store_id and session.get(Store, fields.store_id)):
        raise InvalidInputError(
            "store_required", "A merchant feed needs the store_id of a store", field="store_id"
        )
    target = (
        normalize_feed_url(fields.url) if fields.url else None,
        fields.store_id if is_merchant_feed else None,
        fields.full_snapshot and is_merchant_feed,
    )
    try:
        with session.begin_nested():
            if target != (source.url, source.store_id, source.full_snapshot):
                source.url, source.store_id, source.full_snapshot = target
                source.etag = source.last_modified = None
                source.failure_count, source.next_run_at = 0, now
            if not source.failure_count:
                latest_run_at = now + timedelta(minutes=fields.interval_minutes)
                source.next_run_at = min(source.next_run_at, latest_run_at)
            source.name, source.interval_minutes = fields.name, fields.interval_minutes
            session.add(source)
    except IntegrityError as error:
        raise ConflictError(
            "source_exists", f"A source named {fields.name!r} already exists", field="name"
        ) from error


def normalize_feed_url(url: str) -> str:
    """Keep an explicit `http`, since some feeds have no HTTPS address."""
    return str(parse_web_url(url if "://" in url else normalize_https_url(url)))


def lock_source(session: Session, source_id: UUID) -> Source:
    # FOR NO KEY UPDATE, so that an import that inserts the source's items is not blocked.
    source = session.get(
        Source, source_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if source is None:
        raise build_not_found_error(source_id)
    return source


def build_not_found_error(source_id: UUID) -> NotFoundError:
    return NotFoundError("source_not_found", f"No source has the id {source_id}")


def get_or_create_deal_source(session: Session, name: str, now: datetime) -> Source:
    fields = SourceFields(name=name, kind=SourceKind.DEAL_FEED)
    source = session.scalar(
        select(Source).where(func.lower(Source.name) == func.lower(fields.name))
    )
    if source is not None and source.kind is not SourceKind.DEAL_FEED:
        raise ConflictError("source_exists", f"{source.name!r} is the name of a merchant feed")
    return source or create_source(session, fields, now)


def list_sources(session: Session, *conditions: ColumnElement[bool]) -> list[SourceResponse]:
    sources = session.scalars(select(Source).where(*conditions).order_by(func.lower(Source.name)))
    is_active = SourceRun.finished_at.is_(None)
    latest_runs = session.scalars(
        select(SourceRun)
        .join(Source)
        .where(*conditions)
        .ext(distinct_on(SourceRun.source_id, is_active))
        .order_by(SourceRun.source_id, is_active, SourceRun.queued_at.desc())
    )
    runs = {(run.source_id, run.finished_at is None): run for run in latest_runs}
    return [
        SourceResponse.model_validate(
            {
                **{name: getattr(source, name) for name in SourceFields.model_fields},
                "id": source.id,
                "paused": source.paused,
                "next_run_at": source.next_run_at if source.url and not source.paused else None,
                "active_run": runs.get((source.id, True)),
                "last_run": runs.get((source.id, False)),
            }
        )
        for source in sources
    ]


def get_source(session: Session, source_id: UUID) -> SourceResponse:
    sources = list_sources(session, Source.id == source_id)
    if not sources:
        raise build_not_found_error(source_id)
    return sources[0]


def list_runs(session: Session, source_id: UUID) -> Sequence[SourceRun]:
    if session.get(Source, source_id) is None:
        raise build_not_found_error(source_id)
    return session.scalars(
        select(SourceRun)
        .where(SourceRun.source_id == source_id)
        .order_by(SourceRun.queued_at.desc())
        .limit(MAX_LISTED_RUN_COUNT)
    ).all()


def get_run(session: Session, run_id: UUID) -> SourceRun:
    run = session.get(SourceRun, run_id)
    if run is None:
        raise NotFoundError("run_not_found", f"No run has the id {run_id}")
    return run


def list_deal_origins(session: Session, deal_ids: Collection[UUID]) -> dict[UUID, list[DealOrigin]]:
    """Return each deal's feed items, oldest first. A curator's own deal maps to an empty list."""
    items = session.scalars(
        select(SourceItem)
        .where(is_any_of(SourceItem.deal_id, deal_ids))
        .order_by(SourceItem.created_at, SourceItem.source_name)
    )
    origins = defaultdict(list)
    for item in items:
        origins[item.deal_id].append(DealOrigin.model_validate(item))
    return {deal_id: origins[deal_id] for deal_id in deal_ids}
