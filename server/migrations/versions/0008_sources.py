"""Create sources, their runs and items, page checks and the crawler's state."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0008"
down_revision = "0007"

TIMESTAMP = sa.DateTime(timezone=True)
ENUM_VALUE = sa.String(32)


def upgrade() -> None:
    create_source_tables()
    create_recheck_tables()


def create_source_tables() -> None:
    op.create_table(
        "sources",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("kind", ENUM_VALUE, nullable=False),
        sa.Column("url", sa.Text),
        sa.Column("store_id", sa.Uuid, sa.ForeignKey("stores.id")),
        sa.Column("full_snapshot", sa.Boolean, nullable=False),
        sa.Column("interval_minutes", sa.Integer, nullable=False),
        sa.Column("paused", sa.Boolean, nullable=False),
        sa.Column("next_run_at", TIMESTAMP, nullable=False),
        sa.Column("failure_count", sa.Integer, nullable=False),
        sa.Column("etag", sa.Text),
        sa.Column("last_modified", sa.Text),
        sa.Column("imported_at", TIMESTAMP),
        sa.Index("sources_lower_name_key", sa.text("lower(name)"), unique=True),
    )
    op.create_table(
        "source_runs",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "source_id", sa.Uuid, sa.ForeignKey("sources.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("state", ENUM_VALUE, nullable=False),
        sa.Column("file_name", sa.Text),
        sa.Column("queued_at", TIMESTAMP, nullable=False),
        sa.Column("dispatched_at", TIMESTAMP),
        sa.Column("active_at", TIMESTAMP),
        sa.Column("finished_at", TIMESTAMP),
        sa.Column("error_code", sa.Text),
        sa.Column("error_detail", sa.Text),
        sa.Column("counts", JSONB),
        sa.Column("rejected_rows", JSONB, nullable=False),
        sa.Column("warnings", JSONB, nullable=False),
        sa.Index("source_runs_source_id_queued_at_idx", "source_id", "queued_at"),
        sa.Index(
            "source_runs_active_key",
            "source_id",
            unique=True,
            postgresql_where=sa.text("finished_at IS NULL"),
        ),
    )
    op.create_table(
        "source_items",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("source_id", sa.Uuid, sa.ForeignKey("sources.id", ondelete="SET NULL")),
        sa.Column("key", sa.Text, nullable=False),
        sa.Column("deal_id", sa.Uuid, sa.ForeignKey("deals.id", ondelete="SET NULL"), index=True),
        sa.Column("source_name", sa.Text, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("link", sa.Text),
        sa.Column("store_name", sa.Text),
        sa.Column("fields", JSONB, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False, index=True),
        sa.UniqueConstraint("source_id", "key"),
    )


def create_recheck_tables() -> None:
    op.create_table(
        "rechecked_stores",
        sa.Column("store_id", sa.Uuid, sa.ForeignKey("stores.id"), primary_key=True),
    )
    op.create_table(
        "page_checks",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "store_id",
            sa.Uuid,
            sa.ForeignKey("rechecked_stores.store_id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("url", sa.Text, nullable=False),
        sa.Column("host", sa.Text, nullable=False),
        sa.Column("offer_ids", sa.ARRAY(sa.Uuid), nullable=False),
        sa.Column("next_check_at", TIMESTAMP, nullable=False),
        sa.Column("checked_at", TIMESTAMP),
        sa.Column("failure_count", sa.Integer, server_default="0", nullable=False),
        sa.Column("error_code", sa.Text),
        sa.Column("error_detail", sa.Text),
        sa.Column("etag", sa.Text),
        sa.Column("last_modified", sa.Text),
        sa.Column("price_cents", sa.Integer),
        sa.Column("in_stock", sa.Boolean),
        sa.Column("read_at", TIMESTAMP),
        sa.UniqueConstraint("store_id", "url"),
    )
    op.create_table(
        "flag_dismissals",
        sa.Column(
            "deal_id", sa.Uuid, sa.ForeignKey("deals.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("dismissed_at", TIMESTAMP, nullable=False),
        sa.Column("page_price_cents", sa.Integer),
    )
    op.create_table(
        "robots_files",
        sa.Column("url", sa.Text, primary_key=True),
        sa.Column("rules", sa.Text, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "crawled_hosts",
        sa.Column("host", sa.Text, primary_key=True),
        sa.Column("next_request_at", TIMESTAMP, nullable=False),
    )
