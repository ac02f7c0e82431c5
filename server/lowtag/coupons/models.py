from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lowtag.catalog.models import Store
from lowtag.core.database import Model


class Coupon(Model):
    __tablename__ = "coupons"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    store_id: Mapped[UUID] = mapped_column(ForeignKey(Store.id), index=True)
    code: Mapped[str | None]
    printable_url: Mapped[str | None]
    description: Mapped[str]
    local: Mapped[bool]
    """Redeemed in person, at any location of the store."""
    featured: Mapped[bool]
    expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    version: Mapped[int]
    """Incremented by each edit, for optimistic locking."""
