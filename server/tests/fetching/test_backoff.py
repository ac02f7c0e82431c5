from datetime import UTC, datetime, timedelta

import pytest

from lowtag.fetching.backoff import calculate_retry_time
from lowtag.fetching.errors import HttpStatusError

NOW = datetime(2027, 3, 1, 12, tzinfo=UTC)


@pytest.mark.parametrize(
    ("failure_count", "retry_after", "expected_minutes"),
    [
        (1, None, 10),
        (3, None, 40),
        (5000, None, 360),
        (1, "7200", 120),
        (1, "Mon, 01 Mar 2027 15:00:00 GMT", 180),
        (1, "1", 10),
        (1, "soon", 10),
        (1, "9" * 30, 7 * 24 * 60),
    ],
)
def test_retry_time_is_the_later_of_backoff_and_retry_after(
    failure_count, retry_after, expected_minutes
):
    error = HttpStatusError("shop.example", 503, retry_after)

    retry_at = calculate_retry_time(error, timedelta(minutes=10), failure_count, NOW)

    assert retry_at == NOW + timedelta(minutes=expected_minutes)
