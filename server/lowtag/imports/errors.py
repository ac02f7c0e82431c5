"""The two levels of failure in an import: one value, and the whole file."""

from lowtag.core.errors import InvalidInputError

MAX_QUOTED_LENGTH = 60


class InvalidValueError(ValueError):
    """A value that rejects its row. The other rows are still imported."""


class UnreadableFileError(InvalidInputError):
    """A fault that stops the import."""

    def __init__(self, detail: str) -> None:
        super().__init__("unreadable_file", detail, field="file")


def quote_value(value: str) -> str:
    """Quote a file's value for a message, shortened and with control characters escaped."""
    if len(value) > MAX_QUOTED_LENGTH:
        return f"{value[:MAX_QUOTED_LENGTH]!r}..."
    return repr(value)
