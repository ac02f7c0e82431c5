"""The push channel."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple, Protocol
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from lowtag.catalog.bulk import is_any_of
from lowtag.core.database import SessionFactory
from lowtag.notifications import outbox, texts
from lowtag.notifications.models import DeliveryChannel, DeviceToken, Platform
from lowtag.notifications.schemas import PushMessage
from lowtag.sync.events import publish_event
from lowtag.sync.service import RecordRow

DUE_PUSHES_QUERY = outbox.select_due_deliveries(DeliveryChannel.PUSH, limit=200)


class Device(NamedTuple):
    token: str
    platform: Platform


class PushGateway(Protocol):
    def send_message(self, user_id: UUID, devices: Sequence[Device], message: PushMessage) -> None:
        """Deliver `message` to the user's registered `devices`. Any exception causes a retry."""


@dataclass(frozen=True)
class EventStreamPushGateway:
    """Reaches running apps through `/events`. The others fetch `/notifications/pushes`."""

    session_factory: SessionFactory

    def send_message(self, user_id: UUID, devices: Sequence[Device], message: PushMessage) -> None:
        with self.session_factory.begin() as session:
            publish_event(session, user_id, "notification", message.model_dump_json())


def build_push_message(notification: RecordRow) -> PushMessage:
    return PushMessage(
        id=notification.id,
        sequence=notification.sequence,
        title=texts.build_title(notification),
        body=texts.build_body(notification),
        path=texts.build_link_path(notification),
    )


def deliver_pushes(gateway: PushGateway, session: Session, now: datetime) -> int:
    """Attempt one batch of due deliveries and return its size."""
    deliveries = session.execute(DUE_PUSHES_QUERY, {"now": now}).all()
    if not deliveries:
        return 0
    devices = load_devices(session, {delivery.user_id for delivery in deliveries})
    finished_ids = []
    for delivery in deliveries:
        try:
            if user_devices := devices.get(delivery.user_id):
                gateway.send_message(delivery.user_id, user_devices, build_push_message(delivery))
        except Exception as error:
            outbox.record_failure(session, delivery, error, now, is_permanent=False)
        else:
            finished_ids.append(delivery.id)
    outbox.delete_deliveries(session, DeliveryChannel.PUSH, finished_ids)
    return len(deliveries)


def load_devices(session: Session, user_ids: set[UUID]) -> dict[UUID, list[Device]]:
    query = select(DeviceToken.user_id, DeviceToken.token, DeviceToken.platform).where(
        is_any_of(DeviceToken.user_id, user_ids)
    )
    devices = defaultdict(list)
    for user_id, token, platform in session.execute(query):
        devices[user_id].append(Device(token, platform))
    return devices
