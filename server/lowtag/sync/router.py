import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

import anyio
from fastapi import APIRouter, FastAPI, Query, Request
from fastapi.concurrency import run_in_threadpool
from sse_starlette import EventSourceResponse, ServerSentEvent

from lowtag.accounts.dependencies import CurrentUser
from lowtag.accounts.sessions import AuthenticatedUser, is_session_revoked
from lowtag.core.database import SessionFactory
from lowtag.core.dependencies import RequestTime
from lowtag.sync import changes
from lowtag.sync.events import EventBroker

# Bounds how long an idle stream of a revoked session holds a connection.
STREAM_LIFETIME_SECONDS = 600
PING_INTERVAL_SECONDS = 15
# A poll with changes can wait for a writer's lock. On threads of its own, a burst of such polls
# cannot take the thread that the writer needs to commit.
CHANGE_LOADING_LIMITER = anyio.CapacityLimiter(4)


@asynccontextmanager
async def run_event_broker(app: FastAPI) -> AsyncIterator[None]:
    broker = app.state.event_broker = EventBroker()
    listener = asyncio.create_task(
        broker.listen(app.state.settings.database_url.get_secret_value())
    )
    yield
    listener.cancel()
    await asyncio.wait([listener])


router = APIRouter(tags=["sync"], lifespan=run_event_broker)


@router.get("/sync")
async def get_changes(
    request: Request, user: CurrentUser, now: RequestTime, since: Annotated[int, Query(ge=0)] = 0
) -> changes.SyncResponse:
    # Most polls end here, so the route has no `DatabaseSession`.
    if since == user.sync_revision:
        return changes.build_unchanged_response(user, now)

    def load_changes() -> changes.SyncResponse:
        session_factory: SessionFactory = request.app.state.session_factory
        with session_factory.begin() as session:
            return changes.load_changes(session, user, since, now)

    return await anyio.to_thread.run_sync(load_changes, limiter=CHANGE_LOADING_LIMITER)


async def generate_events(
    broker: EventBroker, session_factory: SessionFactory, user: AuthenticatedUser
) -> AsyncIterator[ServerSentEvent]:
    """Events hold the text of notifications, so none is sent after the session is revoked."""

    def is_revoked() -> bool:
        with session_factory() as session:
            return is_session_revoked(session, user.session_id)

    deadline = asyncio.get_running_loop().time() + STREAM_LIFETIME_SECONDS
    with broker.subscribe(user.id) as queue:
        yield ServerSentEvent(comment="subscribed")
        while True:
            try:
                async with asyncio.timeout_at(deadline):
                    event = await queue.get()
            except TimeoutError:
                return
            if await run_in_threadpool(is_revoked):
                return
            yield ServerSentEvent(event.data, event=event.type)


@router.get("/events", response_class=EventSourceResponse, status_code=200)
async def stream_events(request: Request, user: CurrentUser) -> EventSourceResponse:
    """Server-sent events. A `sync` event's data is the user's new revision."""
    state = request.app.state
    events = generate_events(state.event_broker, state.session_factory, user)
    return EventSourceResponse(events, ping=PING_INTERVAL_SECONDS)
