import enum
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ForeignKey, Index, UniqueConstraint, Uuid, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from lowtag.catalog.models import Store
from lowtag.core.database import Model
from lowtag.deals.models import Deal

DEFAULT_INTERVAL_MINUTES = 15
IS_ACTIVE_RUN = text("finished_at IS NULL")


class SourceKind(enum.StrEnum):
    DEAL_FEED = "deal_feed"
    MERCHANT_FEED = "merchant_feed"


class RunState(enum.StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    NOT_MODIFIED = "not_modified"
    FAILED = "failed"


class PriceProblem(enum.StrEnum):
    NO_PRICE = "no_price"
    SEVERAL_PRICES = "several_prices"
    OTHER_CURRENCY = "other_currency"


class Source(Model):
    __tablename__ = "sources"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    kind: Mapped[SourceKind]
    url: Mapped[str | None]
    """Null for a source that receives only files."""
    store_id: Mapped[UUID | None] = mapped_column(ForeignKey(Store.id))
    full_snapshot: Mapped[bool]
    interval_minutes: Mapped[int]
    paused: Mapped[bool]
    next_run_at: Mapped[datetime]
    failure_count: Mapped[int] = mapped_column(default=0)
    """Consecutive failed runs of `url`."""
    etag: Mapped[str | None]
    last_modified: Mapped[str | None]
    imported_at: Mapped[datetime | None]
    """When the response with `etag` and `last_modified` was imported."""


Index("sources_lower_name_key", func.lower(Source.name), unique=True)


class SourceRun(Model):
    """One import. Queued rows are the worker's queue, so none is lost with the broker."""

    __tablename__ = "source_runs"
    __table_args__ = (
        Index("source_runs_active_key", "source_id", unique=True, postgresql_where=IS_ACTIVE_RUN),
        Index(None, "source_id", "queued_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    source_id: Mapped[UUID] = mapped_column(ForeignKey(Source.id, ondelete="CASCADE"))
    state: Mapped[RunState]
    file_name: Mapped[str | None]
    """The name of the uploaded file. Null for a run of the source's URL."""
    queued_at: Mapped[datetime]
    dispatched_at: Mapped[datetime | None]
    active_at: Mapped[datetime | None]
    """When the worker last reported progress."""
    finished_at: Mapped[datetime | None]
    error_code: Mapped[str | None]
    error_detail: Mapped[str | None]
    counts: Mapped[dict[str, int] | None] = mapped_column(JSONB(none_as_null=True))
    rejected_rows: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list, deferred=True)
    warnings: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list, deferred=True)


class SourceItem(Model):
    """A feed item and its deal. It outlives a deleted draft, so the draft does not return."""

    __tablename__ = "source_items"
    __table_args__ = (UniqueConstraint("source_id", "key"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    source_id: Mapped[UUID | None] = mapped_column(ForeignKey(Source.id, ondelete="SET NULL"))
    key: Mapped[str]
    """A hash of the guid, or of whatever else identifies the item."""
    deal_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Deal.id, ondelete="SET NULL"), index=True
    )
    source_name: Mapped[str]
    title: Mapped[str]
    link: Mapped[str | None]
    store_name: Mapped[str | None]
    fields: Mapped[dict[str, Any]] = mapped_column(JSONB)
    """The DealFields last extracted. A draft's field that differs was edited by a curator."""
    created_at: Mapped[datetime] = mapped_column(index=True)


class RecheckedStore(Model):
    """A store whose product pages the worker may reread."""

    __tablename__ = "rechecked_stores"

    store_id: Mapped[UUID] = mapped_column(ForeignKey(Store.id), primary_key=True)


class PageCheck(Model):
    """A product page that has alerts or live deals, and its last unambiguous read."""

    __tablename__ = "page_checks"
    __table_args__ = (UniqueConstraint("store_id", "url"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    store_id: Mapped[UUID] = mapped_column(ForeignKey(RecheckedStore.store_id, ondelete="CASCADE"))
    url: Mapped[str]
    host: Mapped[str]
    offer_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    """The offers with this URL. Empty for a page that only a deal links to."""
    next_check_at: Mapped[datetime]
    checked_at: Mapped[datetime | None]
    failure_count: Mapped[int] = mapped_column(server_default="0")
    error_code: Mapped[str | None]
    error_detail: Mapped[str | None]
    etag: Mapped[str | None]
    last_modified: Mapped[str | None]
    price_cents: Mapped[int | None]
    in_stock: Mapped[bool | None]
    """Null if the page states no availability."""
    read_at: Mapped[datetime | None]


class FlagDismissal(Model):
    """A curator's confirmation that a deal with `price_changed` still holds."""

    __tablename__ = "flag_dismissals"

    deal_id: Mapped[UUID] = mapped_column(ForeignKey(Deal.id, ondelete="CASCADE"), primary_key=True)
    dismissed_at: Mapped[datetime]
    page_price_cents: Mapped[int | None]
    """What the deal's page listed at `dismissed_at`. Only a higher price sets the flag again."""
