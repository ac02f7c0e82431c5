"""Create deals."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "deals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column("store_id", sa.Uuid(), nullable=True),
        sa.Column("location_id", sa.Uuid(), nullable=True),
        sa.Column("curator_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("deal_price_cents", sa.Integer(), nullable=True),
        sa.Column("list_price_cents", sa.Integer(), nullable=True),
        sa.Column("coupon_code", sa.Text(), nullable=True),
        sa.Column("source_site", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("category", sa.String(32), nullable=True),
        sa.Column("condition", sa.String(32), nullable=False),
        sa.Column("local", sa.Boolean(), nullable=False),
        sa.Column("featured", sa.Boolean(), nullable=False),
        sa.Column("price_changed", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["curator_id"], ["users.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["location_id"], ["store_locations.id"]),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"]),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("deals_curator_id_idx", "deals", ["curator_id"])
    op.create_index(
        "deals_feed_idx",
        "deals",
        ["published_at", "id"],
        postgresql_where=sa.text("state = 'live'"),
    )
    op.create_index(
        "deals_local_idx",
        "deals",
        [sa.text("coalesce(location_id, store_id)"), "published_at", "id"],
        postgresql_where=sa.text("state = 'live' AND local"),
    )
    op.create_index(
        "deals_drafts_idx",
        "deals",
        ["created_at", "id"],
        postgresql_where=sa.text("state = 'draft'"),
    )
    op.create_index("deals_expires_at_id_idx", "deals", ["expires_at", "id"])
