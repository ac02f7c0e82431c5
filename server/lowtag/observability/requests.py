"""Gives each request an id, and logs and times it."""

import logging
import re
import time
from http import HTTPMethod
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lowtag.observability.metrics import REQUEST_DURATION

REQUEST_ID_HEADER = "X-Request-ID"
PROXY_REQUEST_ID = re.compile(r"[0-9a-f-]{32,36}")

# A standard library logger is silent at this level unless `configure_logging` has run.
logger = structlog.wrap_logger(logging.getLogger(__name__))


def choose_request_id(scope: Scope) -> str:
    request_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
    return request_id if PROXY_REQUEST_ID.fullmatch(request_id) else uuid4().hex


def record_request(scope: Scope, status: int, duration_seconds: float) -> None:
    # The route's template is recorded, because a path or a query can hold a token or coordinates.
    route = getattr(scope.get("route"), "path", "other")
    method = scope["method"] if scope["method"] in HTTPMethod.__members__ else "other"
    REQUEST_DURATION.labels(method, route, status).observe(duration_seconds)
    logger.info(
        "request",
        method=method,
        route=route,
        status=status,
        duration_ms=round(duration_seconds * 1000, 1),
    )


class RequestRecordingMiddleware:
    """A duration ends with the response's headers, so an event stream's lifetime is not latency."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        started_at = time.perf_counter()
        request_id = choose_request_id(scope)
        # It stays bound for the rest of the task, in which uvicorn logs an unhandled exception.
        structlog.contextvars.bind_contextvars(request_id=request_id)

        async def send_and_record(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
                record_request(scope, int(message["status"]), time.perf_counter() - started_at)
            await send(message)

        await self.app(scope, receive, send_and_record)
