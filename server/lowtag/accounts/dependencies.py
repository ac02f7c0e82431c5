from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from lowtag.accounts.models import Role
from lowtag.accounts.sessions import AuthenticatedUser, authenticate_token
from lowtag.core.errors import ForbiddenError, UnauthenticatedError
from lowtag.core.executor import QueryExecutor

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_user(request: Request, credentials: BearerCredentials) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthenticatedError("missing_token", "The Authorization header has no bearer token")
    # Outside the request's transaction: a renewal survives a failure, and a stream holds nothing.
    # `state` is read directly, because each further dependency would slow the poll.
    state = request.app.state
    executor: QueryExecutor = state.primary_executor
    return await executor.run_query(
        authenticate_token, credentials.credentials, state.settings.secret_key, state.clock()
    )


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]


async def get_current_curator(user: CurrentUser) -> AuthenticatedUser:
    if user.role is not Role.CURATOR:
        raise ForbiddenError("curator_required", "This route requires the curator role")
    return user


CurrentCurator = Annotated[AuthenticatedUser, Depends(get_current_curator)]
