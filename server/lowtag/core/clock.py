"""The source of the current time. Entry points read it and pass `now` to services."""

from collections.abc import Callable
from datetime import UTC, datetime

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)
