import uuid
from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from lowtag.core.database import Model


class SyncedModel(Model):
    """A synced record. `user_id` leads the primary key, so no id reaches another user's row."""

    __abstract__ = True

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    """Set on a tombstone, to the server's time."""
    revision: Mapped[int] = mapped_column(BigInteger)
    """The user's `sync_revision` when this row was last written."""


def build_tombstone_index(table_name: str) -> Index:
    return Index(
        f"{table_name}_deleted_at_idx",
        "deleted_at",
        postgresql_where=text("deleted_at IS NOT NULL"),
    )
