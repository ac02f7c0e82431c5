"""Optimistic locking for records that have no version: the request repeats the values it read."""

from pydantic import BaseModel

from lowtag.core.errors import ConflictError


def require_expected_values(record: object, expected: BaseModel, error_code: str) -> None:
    """Raise ConflictError if a field of `expected` differs in `record`, which the caller locked."""
    changed_names = [name for name, value in expected if getattr(record, name) != value]
    if changed_names:
        raise ConflictError(
            error_code, f"The stored {', '.join(changed_names)} no longer matches expected"
        )
