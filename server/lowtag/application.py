"""The FastAPI subclass that `lowtag.main` instantiates."""

from typing import Any

from fastapi import FastAPI
from starlette.types import ASGIApp

from lowtag.core.middleware import BodyLimitProblemMiddleware, SecurityHeadersMiddleware
from lowtag.core.problems import PROBLEM_MEDIA_TYPE
from lowtag.observability.requests import RequestRecordingMiddleware


class Application(FastAPI):
    def build_middleware_stack(self) -> ASGIApp:
        """Wrap the whole stack: `add_middleware` would see neither FastAPI's 413 nor its 500."""
        stack: ASGIApp = BodyLimitProblemMiddleware(super().build_middleware_stack())
        is_https = self.state.settings.public_url.startswith("https://")
        return RequestRecordingMiddleware(SecurityHeadersMiddleware(stack, is_https=is_https))

    def openapi(self) -> dict[str, Any]:
        """FastAPI documents a route's errors with the media type of its successful response."""
        document = super().openapi()
        problem_content = {PROBLEM_MEDIA_TYPE: {"schema": {"$ref": "#/components/schemas/Problem"}}}
        for operations in document["paths"].values():
            for operation in operations.values():
                operation["responses"]["default"]["content"] = problem_content
        return document
