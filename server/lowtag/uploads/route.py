from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer

from lowtag.accounts.dependencies import get_current_curator, get_current_user

read_credentials = HTTPBearer(auto_error=False)


async def require_curator(request: Request) -> None:
    user = await get_current_user(request, await read_credentials(request))
    await get_current_curator(user)


class CuratorUploadRoute(APIRoute):
    """Checks the role before the body is read, which FastAPI does before any dependency runs."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()
        if self.body_field is None:
            return handle_request

        async def handle_curator_request(request: Request) -> Response:
            await require_curator(request)
            return await handle_request(request)

        return handle_curator_request
