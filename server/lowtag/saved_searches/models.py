import uuid
from datetime import datetime

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from lowtag.sync.models import SyncedModel, build_tombstone_index


class SavedSearch(SyncedModel):
    __tablename__ = "saved_searches"
    __table_args__ = (build_tombstone_index(__tablename__),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    query: Mapped[str]
    filters: Mapped[dict[str, object]] = mapped_column(JSONB)
    notify: Mapped[bool] = mapped_column(server_default="false")
    """Whether a newly published deal that matches notifies the user."""
    created_at: Mapped[datetime]
