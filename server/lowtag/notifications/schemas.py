from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from lowtag.catalog.models import Condition
from lowtag.core.schemas import Collection, Page, RequestSchema, ResponseSchema
from lowtag.notifications.models import NotificationKind, Platform

InstallationToken = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_:.-]{1,200}$")]
SequenceNumber = Annotated[int, Field(ge=0, lt=2**53)]


class DeviceTokenRequest(RequestSchema):
    token: InstallationToken = Field(description="A random id of the installation.")
    platform: Platform


class DeviceRegistration(ResponseSchema):
    cursor: int = Field(description="The first `after` of `/notifications/pushes`.")


class PushMessage(ResponseSchema):
    """Also the data of a `notification` event of `/events`. Show each `id` once."""

    id: UUID
    sequence: int
    title: str
    body: str
    path: str = Field(description="What a tap opens, relative to the public address.")


class PushMessages(Collection[PushMessage]):
    cursor: int = Field(description="The `after` of the next request.")


class NotificationResponse(PushMessage):
    kind: NotificationKind
    product_id: UUID | None
    deal_id: UUID | None
    saved_search_id: UUID | None
    item_title: str
    image_url: str | None
    store_name: str
    condition: Condition
    price_cents: int
    total_cents: int
    previous_cents: int | None = Field(
        description="The earlier total for `price_dropped`, and otherwise the earlier price."
    )
    created_at: datetime
    read_at: datetime | None


class NotificationsQuery(RequestSchema):
    cursor: str | None = Field(None, max_length=200)
    limit: int = Field(30, ge=1, le=100)


class NotificationPage(Page[NotificationResponse]):
    unread_count: int


class MarkReadRequest(RequestSchema):
    ids: list[UUID] = Field([], max_length=500)
    through_sequence: SequenceNumber = Field(0, description="Also marks all up to this `sequence`.")


class UnreadCount(ResponseSchema):
    unread_count: int
