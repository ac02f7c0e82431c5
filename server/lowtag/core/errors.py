"""Errors that services raise. The API sends them as problem documents; the CLI prints them."""

from http import HTTPStatus
from typing import ClassVar


class LowtagError(Exception):
    """An expected failure. `code` is stable; `field` names the input that caused it."""

    status: ClassVar[HTTPStatus]

    def __init__(self, code: str, detail: str, *, field: str | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.field = field

    def get_headers(self) -> dict[str, str]:
        return {}


class InvalidInputError(LowtagError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class UnauthenticatedError(LowtagError):
    status = HTTPStatus.UNAUTHORIZED

    def get_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class ForbiddenError(LowtagError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(LowtagError):
    status = HTTPStatus.NOT_FOUND


class ConflictError(LowtagError):
    status = HTTPStatus.CONFLICT


class RateLimitedError(LowtagError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", f"Too many attempts; retry in {retry_after_seconds} s")
        self.retry_after_seconds = retry_after_seconds

    def get_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)}
