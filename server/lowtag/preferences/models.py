from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from lowtag.sync.models import SyncedModel, build_tombstone_index


class Preference(SyncedModel):
    """One field of `Preferences`. A field without a row has its default."""

    __tablename__ = "preferences"
    __table_args__ = (build_tombstone_index(__tablename__),)

    key: Mapped[str] = mapped_column(primary_key=True)
    value: Mapped[object] = mapped_column(JSONB)
