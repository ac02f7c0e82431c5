from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from lowtag.core.database import Model


class RobotsFile(Model):
    """A cached robots.txt. A missing or unreachable file is stored as the equivalent rules."""

    __tablename__ = "robots_files"

    url: Mapped[str] = mapped_column(primary_key=True)
    rules: Mapped[str]
    expires_at: Mapped[datetime]


class CrawledHost(Model):
    __tablename__ = "crawled_hosts"

    host: Mapped[str] = mapped_column(primary_key=True)
    next_request_at: Mapped[datetime]
