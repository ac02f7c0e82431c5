"""Helpers that leave a field empty when its value is invalid or ambiguous."""

from collections.abc import Hashable, Iterable
from typing import TypeVar

from lowtag.catalog.links import normalize_https_url
from lowtag.core.errors import InvalidInputError

ValueT = TypeVar("ValueT", bound=Hashable)

MAX_URL_LENGTH = 1900


def get_only_value(values: Iterable[ValueT | None]) -> ValueT | None:
    """Return the one distinct value other than None, or None if there are zero or several."""
    distinct_values = {value for value in values if value is not None}
    return distinct_values.pop() if len(distinct_values) == 1 else None


def parse_https_url(text: str | None) -> str | None:
    """Return an absolute link as HTTPS, or None if it is invalid or too long."""
    if not text or not text.lower().lstrip().startswith(("https://", "http://", "//")):
        return None
    try:
        url = normalize_https_url(text)
    except InvalidInputError:
        return None
    return url if len(url.encode()) <= MAX_URL_LENGTH else None
