import enum
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from lowtag.accounts.models import User
from lowtag.catalog.models import Category, Condition, Product, Store, StoreLocation
from lowtag.core.database import Model


class DealState(enum.StrEnum):
    DRAFT = "draft"
    LIVE = "live"
    EXPIRED = "expired"


class Deal(Model):
    """A draft may lack its title, store and price; a published deal has all three."""

    __tablename__ = "deals"
    __table_args__ = (
        Index("deals_feed_idx", "published_at", "id", postgresql_where=text("state = 'live'")),
        Index("deals_drafts_idx", "created_at", "id", postgresql_where=text("state = 'draft'")),
        Index(None, "expires_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    product_id: Mapped[UUID | None] = mapped_column(ForeignKey(Product.id))
    store_id: Mapped[UUID | None] = mapped_column(ForeignKey(Store.id))
    location_id: Mapped[UUID | None] = mapped_column(ForeignKey(StoreLocation.id))
    curator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    title: Mapped[str]
    deal_price_cents: Mapped[int | None]
    list_price_cents: Mapped[int | None]
    coupon_code: Mapped[str | None]
    source_site: Mapped[str | None]
    note: Mapped[str]
    url: Mapped[str | None]
    image_url: Mapped[str | None]
    category: Mapped[Category | None]
    condition: Mapped[Condition]
    local: Mapped[bool]
    featured: Mapped[bool]
    price_changed: Mapped[bool] = mapped_column(server_default="false")
    """The store now charges more or is out of stock. `lowtag.sources` maintains it."""
    state: Mapped[DealState]
    """Stays `live` after `expires_at` until the worker's sweep; read it with `get_deal_state`."""
    starts_at: Mapped[datetime]
    expires_at: Mapped[datetime | None]
    published_at: Mapped[datetime | None]
    """When the deal enters the feed: the later of its publication and `starts_at`."""
    created_at: Mapped[datetime]
    version: Mapped[int]
    """Incremented by each edit, for optimistic locking."""


LOCATION_LOOKUP_ID = func.coalesce(Deal.location_id, Deal.store_id)
"""A local deal without a location is valid at each location of its store."""

Index(
    "deals_local_idx",
    LOCATION_LOOKUP_ID,
    Deal.published_at,
    Deal.id,
    postgresql_where=text("state = 'live' AND local"),
)
