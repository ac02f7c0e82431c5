import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from lowtag.core.database import Model
from lowtag.sync.models import SyncedModel, build_tombstone_index


class ShoppingList(SyncedModel):
    __tablename__ = "shopping_lists"
    __table_args__ = (build_tombstone_index(__tablename__),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    created_at: Mapped[datetime]


class ListItem(SyncedModel):
    """Keyed by list and product, so two devices that add one product write one record."""

    __tablename__ = "list_items"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "list_id"],
            ["shopping_lists.user_id", "shopping_lists.id"],
            ondelete="CASCADE",
        ),
        Index(None, "user_id", "revision"),
        build_tombstone_index(__tablename__),
    )

    list_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    product_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("products.id"), primary_key=True)
    id: Mapped[uuid.UUID]
    qty: Mapped[int]
    checked: Mapped[bool]
    added_at: Mapped[datetime]


class GuestListMerge(Model):
    """The receipt of a merged guest list. It keeps a repeated merge from undoing later edits."""

    __tablename__ = "guest_list_merges"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    content_hash: Mapped[str] = mapped_column(primary_key=True)
