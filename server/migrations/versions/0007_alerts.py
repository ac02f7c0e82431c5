"""Create alerts, notifications and their outbox."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

TIMESTAMP = sa.DateTime(timezone=True)
ENUM = sa.String(32)
ALERT_STATE = "CASE WHEN paused THEN 'paused' WHEN triggered THEN 'triggered' ELSE 'active' END"


def build_owner_column(name: str, target: str, **options: Any) -> sa.Column[Any]:
    foreign_key = sa.ForeignKey(target, ondelete="CASCADE")
    return sa.Column(name, sa.Uuid, foreign_key, nullable=False, **options)


def upgrade() -> None:
    op.create_table(
        "alerts",
        build_owner_column("user_id", "users.id", primary_key=True),
        sa.Column(
            "product_id", sa.Uuid, sa.ForeignKey("products.id"), primary_key=True, index=True
        ),
        sa.Column("id", sa.Uuid, nullable=False),
        sa.Column("target_price_cents", sa.Integer),
        sa.Column("paid_price_cents", sa.Integer),
        sa.Column("channel", ENUM, nullable=False),
        sa.Column("new_only", sa.Boolean, nullable=False),
        sa.Column("paused", sa.Boolean, nullable=False),
        sa.Column("ends_at", TIMESTAMP),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("state", ENUM, sa.Computed(ALERT_STATE, persisted=True), nullable=False),
        sa.Column("triggered", sa.Boolean, nullable=False, server_default="false"),
        sa.Column("last_notified_at", TIMESTAMP),
        sa.Column("notified_price_cents", sa.Integer),
        sa.Column("notified_total_cents", sa.Integer),
        sa.Column("baseline_cents", sa.Integer),
        sa.Column("observed_cents", sa.Integer),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Column("deleted_at", TIMESTAMP),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Index(
            "alerts_deleted_at_idx",
            "deleted_at",
            postgresql_where=sa.text("deleted_at IS NOT NULL"),
        ),
    )
    op.create_table(
        "alert_evaluations",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("user_id", sa.Uuid, nullable=False),
        sa.Column("product_id", sa.Uuid, nullable=False),
        sa.Column("subscriber_index", sa.Integer, nullable=False),
        sa.Column("due_at", TIMESTAMP, nullable=False),
        sa.Index("alert_evaluations_subscriber_index_due_at_idx", "subscriber_index", "due_at"),
    )
    op.create_table(
        "matched_deals",
        sa.Column("deal_id", sa.Uuid, primary_key=True),
        sa.Column("published_at", TIMESTAMP, primary_key=True),
    )
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text, primary_key=True),
        build_owner_column("user_id", "users.id", index=True),
        build_owner_column("session_id", "user_sessions.id", index=True),
        sa.Column("platform", ENUM, nullable=False),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid, primary_key=True),
        build_owner_column("user_id", "users.id"),
        sa.Column("sequence", sa.BigInteger, sa.Identity(), nullable=False),
        sa.Column("kind", ENUM, nullable=False),
        sa.Column("is_push", sa.Boolean, nullable=False),
        sa.Column("product_id", sa.Uuid),
        sa.Column("deal_id", sa.Uuid),
        sa.Column("saved_search_id", sa.Uuid),
        sa.Column("search_query", sa.Text),
        sa.Column("item_title", sa.Text, nullable=False),
        sa.Column("image_url", sa.Text),
        sa.Column("store_name", sa.Text, nullable=False),
        sa.Column("condition", ENUM, nullable=False),
        sa.Column("local", sa.Boolean, nullable=False),
        sa.Column("price_cents", sa.Integer, nullable=False),
        sa.Column("shipping_cents", sa.Integer),
        sa.Column("previous_cents", sa.Integer),
        sa.Column("target_price_cents", sa.Integer),
        sa.Column("paid_price_cents", sa.Integer),
        sa.Column("created_at", TIMESTAMP, nullable=False, index=True),
        sa.Column("read_at", TIMESTAMP),
        sa.Index("notifications_user_id_sequence_idx", "user_id", "sequence"),
    )
    op.create_table(
        "deliveries",
        build_owner_column("notification_id", "notifications.id", primary_key=True),
        sa.Column("channel", ENUM, primary_key=True),
        sa.Column("subscriber_index", sa.Integer, nullable=False),
        sa.Column("due_at", TIMESTAMP, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False, server_default="0"),
        sa.Index(
            "deliveries_channel_subscriber_index_due_at_idx",
            "channel",
            "subscriber_index",
            "due_at",
        ),
    )
