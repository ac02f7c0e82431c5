"""RFC 9457 problem documents, and the exception handlers that send them."""

import logging
from collections.abc import Mapping, Sequence
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from lowtag.core.errors import LowtagError
from lowtag.core.schemas import ResponseSchema

PROBLEM_MEDIA_TYPE = "application/problem+json"
DATABASE_RETRY_SECONDS = 2

# In development, structlog's default traceback would print local variables.
logger = logging.getLogger(__name__)


class FieldError(ResponseSchema):
    field: str
    code: str
    detail: str


class Problem(ResponseSchema):
    title: str
    status: int
    code: str
    detail: str
    errors: list[FieldError]


def build_problem_response(
    status: HTTPStatus,
    code: str,
    detail: str,
    errors: Sequence[FieldError] = (),
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    problem = Problem(
        title=status.phrase, status=status, code=code, detail=detail, errors=list(errors)
    )
    return JSONResponse(problem.model_dump(), status, headers, media_type=PROBLEM_MEDIA_TYPE)


def add_problem_handlers(app: FastAPI) -> None:
    @app.exception_handler(LowtagError)
    async def handle_service_error(_: Request, error: LowtagError) -> JSONResponse:
        errors = []
        if error.field is not None:
            errors.append(FieldError(field=error.field, code=error.code, detail=error.detail))
        return build_problem_response(
            error.status, error.code, error.detail, errors, error.get_headers()
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # Each item's `input` is omitted, because it can hold a password.
        errors = [
            FieldError(
                field=".".join(str(part) for part in item["loc"][1:]),
                code=item["type"],
                detail=item["msg"],
            )
            for item in error.errors()
        ]
        return build_problem_response(
            HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", "The request is invalid", errors
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        return build_problem_response(
            status, status.name.lower(), error.detail, headers=error.headers
        )

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_failure(_: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return build_problem_response(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "database_unavailable",
            "The database is unreachable or did not answer in time",
            headers={"Retry-After": str(DATABASE_RETRY_SECONDS)},
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return build_problem_response(
            HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "The server failed unexpectedly"
        )
