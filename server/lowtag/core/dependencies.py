"""FastAPI dependencies that routers share. `create_app` stores their sources in `app.state`."""

from collections.abc import Iterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session

from lowtag.core.clock import Clock
from lowtag.core.database import SessionFactory
from lowtag.core.settings import Settings


def get_session(request: Request) -> Iterator[Session]:
    session_factory: SessionFactory = request.app.state.session_factory
    with session_factory.begin() as session:
        yield session


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_request_time(request: Request) -> datetime:
    clock: Clock = request.app.state.clock
    return clock()


# scope="function" commits before the response is sent, so a failed commit answers 500.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
AppSettings = Annotated[Settings, Depends(get_settings)]
RequestTime = Annotated[datetime, Depends(get_request_time)]
