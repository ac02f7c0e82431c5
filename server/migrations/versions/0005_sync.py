"""Create lists, saved searches and preferences."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0005"
down_revision = "0004"

TIMESTAMP = sa.DateTime(timezone=True)


def build_user_column() -> sa.Column[Any]:
    return sa.Column(
        "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )


def create_synced_table(name: str, *elements: sa.schema.SchemaItem) -> None:
    op.create_table(
        name,
        build_user_column(),
        *elements,
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Column("deleted_at", TIMESTAMP),
        sa.Column("revision", sa.BigInteger, nullable=False),
    )
    op.create_index(
        f"{name}_deleted_at_idx",
        name,
        ["deleted_at"],
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )


def upgrade() -> None:
    create_synced_table(
        "shopping_lists",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )
    create_synced_table(
        "list_items",
        sa.Column("list_id", sa.Uuid, primary_key=True),
        sa.Column("product_id", sa.Uuid, sa.ForeignKey("products.id"), primary_key=True),
        sa.Column("id", sa.Uuid, nullable=False),
        sa.Column("qty", sa.Integer, nullable=False),
        sa.Column("checked", sa.Boolean, nullable=False),
        sa.Column("added_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "list_id"],
            ["shopping_lists.user_id", "shopping_lists.id"],
            ondelete="CASCADE",
        ),
    )
    op.create_index("list_items_user_id_revision_idx", "list_items", ["user_id", "revision"])
    create_synced_table(
        "saved_searches",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("query", sa.Text, nullable=False),
        sa.Column("filters", JSONB, nullable=False),
        sa.Column("notify", sa.Boolean, nullable=False, server_default="false"),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )
    create_synced_table(
        "preferences",
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("value", JSONB, nullable=False),
    )
    op.create_table(
        "guest_list_merges",
        build_user_column(),
        sa.Column("content_hash", sa.Text, primary_key=True),
    )
