from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from lowtag.accounts.models import Role
from lowtag.accounts.sessions import AuthenticatedUser, authenticate_token
from lowtag.core.database import SessionFactory
from lowtag.core.dependencies import AppSettings, RequestTime
from lowtag.core.errors import ForbiddenError, UnauthenticatedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_current_user(
    request: Request, credentials: BearerCredentials, settings: AppSettings, now: RequestTime
) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthenticatedError("missing_token", "The Authorization header has no bearer token")
    # A transaction of its own: a renewal survives a failed request, and a stream holds nothing.
    session_factory: SessionFactory = request.app.state.session_factory
    with session_factory.begin() as session:
        return authenticate_token(session, credentials.credentials, settings.secret_key, now)


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]


async def get_current_curator(user: CurrentUser) -> AuthenticatedUser:
    if user.role is not Role.CURATOR:
        raise ForbiddenError("curator_required", "This route requires the curator role")
    return user


CurrentCurator = Annotated[AuthenticatedUser, Depends(get_current_curator)]
