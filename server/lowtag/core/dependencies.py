"""FastAPI dependencies that routers share. `create_app` stores their sources in `app.state`."""

from collections.abc import AsyncIterator, Iterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request, params
from sqlalchemy.orm import Session

from lowtag.core.clock import Clock
from lowtag.core.database import MAX_REQUEST_TRANSACTIONS, SessionFactory
from lowtag.core.executor import QueryExecutor
from lowtag.core.settings import Settings


def limit_concurrency(max_request_count: int) -> params.Depends:
    """Return a dependency that queues the requests of a process beyond `max_request_count`.

    A route's `dependencies` run before its parameters, so a queued request holds no transaction.
    """

    async def hold_permit() -> AsyncIterator[None]:
        yield

    return params.Depends(hold_permit, scope="function", max_concurrency=max_request_count)


# A request keeps its connection while it waits for a thread to serialize its response. Without
# this limit, every thread could be waiting for one of those connections: a deadlock.
TransactionPermit = Annotated[None, limit_concurrency(MAX_REQUEST_TRANSACTIONS)]

# For slow routes. Together they stay below MAX_REQUEST_TRANSACTIONS, so other routes still run.
PASSWORD_CONCURRENCY_LIMIT = limit_concurrency(3)
PAGE_FETCH_CONCURRENCY_LIMIT = limit_concurrency(3)


def get_session(request: Request, _: TransactionPermit) -> Iterator[Session]:
    session_factory: SessionFactory = request.app.state.session_factory
    with session_factory.begin() as session:
        yield session


async def get_primary_executor(request: Request) -> QueryExecutor:
    executor: QueryExecutor = request.app.state.primary_executor
    return executor


async def get_replica_executor(request: Request) -> QueryExecutor:
    executor: QueryExecutor = request.app.state.replica_executor
    return executor


async def get_search_executor(request: Request) -> QueryExecutor:
    executor: QueryExecutor = request.app.state.search_executor
    return executor


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_request_time(request: Request) -> datetime:
    clock: Clock = request.app.state.clock
    return clock()


# scope="function" commits before the response is sent, so a failed commit answers 500.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
# For the token check and the poll, which must see the latest commit.
PrimaryExecutor = Annotated[QueryExecutor, Depends(get_primary_executor)]
# For reads that can lag. It connects to the primary if no replica is configured.
ReplicaExecutor = Annotated[QueryExecutor, Depends(get_replica_executor)]
# Also on the replica. With its own threads, a slow search delays no other route.
SearchExecutor = Annotated[QueryExecutor, Depends(get_search_executor)]
AppSettings = Annotated[Settings, Depends(get_settings)]
RequestTime = Annotated[datetime, Depends(get_request_time)]
