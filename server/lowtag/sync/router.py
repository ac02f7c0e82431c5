import asyncio
import uuid
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Query, Request, Response
from sse_starlette import EventSourceResponse, ServerSentEvent

from lowtag.accounts.dependencies import CurrentUser
from lowtag.core.dependencies import DatabaseSession, RequestTime
from lowtag.sync import changes
from lowtag.sync.events import EventBroker

# The token is checked only on connection, so this bounds how long a revoked one receives events.
STREAM_LIFETIME_SECONDS = 600
PING_INTERVAL_SECONDS = 15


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
def get_changes(
    response: Response,
    user: CurrentUser,
    session: DatabaseSession,
    now: RequestTime,
    since: Annotated[int, Query(ge=0)] = 0,
) -> changes.SyncResponse:
    # Polls repeat one URL, which the platform's HTTP cache must never answer.
    response.headers["Cache-Control"] = "no-store"
    return changes.get_changes(session, user, since, now)


async def generate_events(
    broker: EventBroker, user_id: uuid.UUID
) -> AsyncIterator[ServerSentEvent]:
    deadline = asyncio.get_running_loop().time() + STREAM_LIFETIME_SECONDS
    with broker.subscribe(user_id) as queue:
        yield ServerSentEvent(comment="subscribed")
        while True:
            try:
                async with asyncio.timeout_at(deadline):
                    event = await queue.get()
            except TimeoutError:
                return
            yield ServerSentEvent(event.data, event=event.type)


@router.get("/events", response_class=EventSourceResponse, status_code=200)
async def stream_events(request: Request, user: CurrentUser) -> EventSourceResponse:
    """Server-sent events. A `sync` event's data is the user's new revision."""
    events = generate_events(request.app.state.event_broker, user.id)
    return EventSourceResponse(events, ping=PING_INTERVAL_SECONDS)
