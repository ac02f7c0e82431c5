"""Deletes uploaded files that no row refers to."""

from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy import String, cast, func, select, union
from sqlalchemy.orm import Session

from lowtag.catalog.models import Product, Store
from lowtag.coupons.models import Coupon
from lowtag.deals.models import Deal
from lowtag.notifications.models import Notification
from lowtag.sources.models import SourceRun

MIN_UNUSED_AGE = timedelta(days=7)
"""An image is uploaded before its form is saved, and a curator can keep the form open."""
IMAGE_URL_COLUMNS = (
    Deal.image_url,
    Product.image_url,
    Store.logo_url,
    Coupon.printable_url,
    Notification.image_url,
)
IMAGE_ID_PATTERN = "/media/images/([0-9a-f-]{36})/"


def prune_unused_uploads(media_directory: Path, session: Session, now: datetime) -> None:
    image_ids = union(
        *(
            select(func.substring(column, IMAGE_ID_PATTERN)).where(column.like("%/media/images/%"))
            for column in IMAGE_URL_COLUMNS
        )
    )
    run_ids = select(cast(SourceRun.id, String)).where(SourceRun.finished_at.is_(None))
    delete_unused_files(media_directory / "images", set(session.scalars(image_ids)), now)
    delete_unused_files(media_directory / "feed-uploads", set(session.scalars(run_ids)), now)


def delete_unused_files(directory: Path, used_ids: set[str], now: datetime) -> None:
    """A file's name is its id, optionally followed by a period and a suffix."""
    cutoff_timestamp = (now - MIN_UNUSED_AGE).timestamp()
    for path in directory.glob("*"):
        if path.name.partition(".")[0] not in used_ids and path.stat().st_mtime < cutoff_timestamp:
            path.unlink(missing_ok=True)
