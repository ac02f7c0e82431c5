"""When to try again after a failure."""

from datetime import UTC, datetime, timedelta
from email.utils import parsedate_to_datetime

from lowtag.fetching.errors import HttpStatusError

MAX_BACKOFF = timedelta(hours=6)
MAX_RETRY_AFTER = timedelta(days=7)
MAX_DOUBLING_COUNT = 10


def get_retry_after(error: Exception, now: datetime) -> datetime | None:
    """Return the time that the response's Retry-After header names, if it has a valid one."""
    if not isinstance(error, HttpStatusError) or error.retry_after is None:
        return None
    try:
        if error.retry_after.isdecimal():
            return now + timedelta(
                seconds=min(int(error.retry_after), MAX_RETRY_AFTER.total_seconds())
            )
        retry_at = parsedate_to_datetime(error.retry_after)
    except (ValueError, OverflowError):
        return None
    return min(retry_at.replace(tzinfo=retry_at.tzinfo or UTC), now + MAX_RETRY_AFTER)


def calculate_retry_time(
    error: Exception, interval: timedelta, failure_count: int, now: datetime
) -> datetime:
    """Double `interval` for each consecutive failure after the first, and honor Retry-After."""
    backoff: timedelta = interval * 2 ** min(failure_count - 1, MAX_DOUBLING_COUNT)
    delay = max(interval, min(backoff, MAX_BACKOFF))
    return max(now + delay, get_retry_after(error, now) or now)
