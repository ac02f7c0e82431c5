"""Timestamps and sale periods. A value without an offset is in UTC."""

import re
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from functools import lru_cache

from lowtag.imports.errors import InvalidValueError, quote_value

MIN_YEAR = 1990
MAX_YEAR = 9998

_DATE_FORMATS = ["%Y/%m/%d", "%m/%d/%Y", "%d/%m/%Y", "%d.%m.%Y", "%m/%d/%y", "%d/%m/%y"]
_DATE_FORMATS += ["%d %b %Y", "%d %B %Y", "%b %d, %Y", "%B %d, %Y", "%d-%b-%Y", "%d-%b-%y"]
_TIME_FORMATS = ["%H:%M", "%H:%M:%S", "%I:%M %p", "%I:%M:%S %p"]
_TIME_SUFFIX = re.compile(r" (\d{1,2}:\d\d.*)$")
_PERIOD = re.compile(r"(\d{4}-[^/]+?) ?/ ?(\d{4}-[^/]+)")


@lru_cache(maxsize=4096)
def parse_timestamp(text: str) -> datetime:
    """Parse ISO 8601, or a spreadsheet's date format when it has only one interpretation."""
    try:
        timestamp = datetime.fromisoformat(text.removesuffix(" UTC"))
    except ValueError:
        timestamp = _parse_spreadsheet_timestamp(text)
    if not MIN_YEAR <= timestamp.year <= MAX_YEAR:
        raise InvalidValueError(f"{quote_value(text)} is not in {MIN_YEAR} to {MAX_YEAR}")
    return timestamp.astimezone(UTC) if timestamp.tzinfo else timestamp.replace(tzinfo=UTC)


def parse_period_end(text: str) -> datetime:
    """Parse the end of a period. A date without a time includes that whole day."""
    timestamp = parse_timestamp(text)
    return timestamp if ":" in text else timestamp + timedelta(days=1)


def parse_period(text: str) -> tuple[datetime, datetime]:
    """Parse Google Merchant's `START/END`."""
    period = _PERIOD.fullmatch(text)
    if period is None:
        raise InvalidValueError(f"{quote_value(text)} is not a period like 2027-03-01/2027-03-07")
    return parse_timestamp(period[1]), parse_period_end(period[2])


def _parse_spreadsheet_timestamp(text: str) -> datetime:
    time_formats = [f" {form}" for form in _TIME_FORMATS] if _TIME_SUFFIX.search(text) else [""]
    interpretations = set()
    for date_format in _DATE_FORMATS:
        for time_format in time_formats:
            with suppress(ValueError):
                timestamp = datetime.strptime(text, date_format + time_format).replace(tzinfo=UTC)
                interpretations.add(timestamp)
    if len(interpretations) == 1:
        return interpretations.pop()
    fault = "has an ambiguous day and month" if interpretations else "is not a date"
    raise InvalidValueError(f"{quote_value(text)} {fault}; write it like 2027-03-25")
