"""Percent off, Hot and expiry."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from lowtag.core.errors import InvalidInputError
from lowtag.deals.models import DealState

HOT_PERCENT_OFF = 40


def calculate_percent_off(list_price_cents: int | None, deal_price_cents: int) -> int | None:
    """Return the discount rounded half up, or None unless the list price is the higher one."""
    if list_price_cents is None or list_price_cents <= deal_price_cents:
        return None
    saving_cents = list_price_cents - deal_price_cents
    return (200 * saving_cents + list_price_cents) // (2 * list_price_cents)


def is_hot(featured: bool, percent_off: int | None) -> bool:
    return featured or (percent_off is not None and percent_off >= HOT_PERCENT_OFF)


def get_deal_state(
    stored_state: DealState, expires_at: datetime | None, now: datetime
) -> DealState:
    if stored_state is DealState.LIVE and expires_at is not None and expires_at <= now:
        return DealState.EXPIRED
    return stored_state


def require_future_expiry(expires_at: datetime | None, now: datetime) -> None:
    if expires_at is not None and expires_at <= now:
        raise InvalidInputError(
            "expiry_passed",
            f"expires_at must be in the future, got {expires_at.isoformat()}",
            field="expires_at",
        )


def get_end_of_day(day: date, time_zone: ZoneInfo) -> datetime:
    """Return the instant that a date-only expiry means: the next midnight in `time_zone`."""
    return datetime.combine(day + timedelta(days=1), time.min, time_zone).astimezone(UTC)
