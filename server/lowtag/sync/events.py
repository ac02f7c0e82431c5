"""Events for a user's open streams. LISTEN and NOTIFY carry them between processes."""

import asyncio
import json
import uuid
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass

import psycopg
import structlog
from sqlalchemy import func, make_url, select
from sqlalchemy.orm import Session

CHANNEL = "user_events"
RECONNECT_DELAY_SECONDS = 2
MAX_QUEUED_EVENTS = 32

logger = structlog.get_logger()


@dataclass(frozen=True)
class Event:
    type: str
    data: str


def publish_event(session: Session, user_id: uuid.UUID, event_type: str, data: str) -> None:
    """Send an event when the transaction commits. It is a hint: delivery is not guaranteed."""
    session.execute(select(func.pg_notify(CHANNEL, json.dumps([str(user_id), event_type, data]))))


class EventBroker:
    """Distributes the notifications of one database connection to this process's streams."""

    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        self._queues: defaultdict[str, set[asyncio.Queue[Event]]] = defaultdict(set)

    @contextmanager
    def subscribe(self, user_id: uuid.UUID) -> Iterator[asyncio.Queue[Event]]:
        key = str(user_id)
        queue = asyncio.Queue[Event](MAX_QUEUED_EVENTS)
        self._queues[key].add(queue)
        try:
            yield queue
        finally:
            self._queues[key].remove(queue)
            if not self._queues[key]:
                del self._queues[key]

    async def listen(self, database_url: str) -> None:
        """Run until cancelled, reconnecting after a failure."""
        url = make_url(database_url).set(drivername="postgresql")
        while True:
            try:
                async with await psycopg.AsyncConnection.connect(
                    url.render_as_string(hide_password=False), autocommit=True
                ) as connection:
                    await connection.execute(f"LISTEN {CHANNEL}")
                    self.is_listening.set()
                    async for notification in connection.notifies():
                        self._distribute(notification.payload)
            except psycopg.Error as error:
                logger.warning("event_listener_disconnected", error_type=type(error).__name__)
            self.is_listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    def _distribute(self, payload: str) -> None:
        user_id, event_type, data = json.loads(payload)
        for queue in self._queues.get(user_id, ()):
            with suppress(asyncio.QueueFull):
                queue.put_nowait(Event(event_type, data))
