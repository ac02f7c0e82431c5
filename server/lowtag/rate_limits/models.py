from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from lowtag.core.database import Model


class RateLimitCounter(Model):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    """A keyed hash, so that the table holds no email or IP address."""
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
