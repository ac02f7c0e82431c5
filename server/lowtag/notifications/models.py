import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from lowtag.accounts.models import User, UserSession
from lowtag.catalog.models import Condition
from lowtag.core.database import Model


class Platform(enum.StrEnum):
    IOS = "ios"
    ANDROID = "android"
    WEB = "web"


class DeliveryChannel(enum.StrEnum):
    PUSH = "push"
    EMAIL = "email"


class NotificationKind(enum.StrEnum):
    TARGET_REACHED = "target_reached"
    PRICE_DROPPED = "price_dropped"
    BELOW_PAID_PRICE = "below_paid_price"
    SEARCH_MATCHED = "search_matched"


class DeviceToken(Model):
    """An installation of the app. It ends with its session, so no sign-out leaves one behind."""

    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey(UserSession.id, ondelete="CASCADE"), index=True
    )
    platform: Mapped[Platform]


class Notification(Model):
    """A message to a user, with a copy of the offer as it was then."""

    __tablename__ = "notifications"
    __table_args__ = (Index("notifications_user_id_sequence_idx", "user_id", "sequence"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    """Assigned under the user's row lock, so one user's notifications commit in this order."""
    kind: Mapped[NotificationKind]
    is_push: Mapped[bool]
    product_id: Mapped[UUID | None]
    deal_id: Mapped[UUID | None]
    saved_search_id: Mapped[UUID | None]
    search_query: Mapped[str | None]
    item_title: Mapped[str]
    image_url: Mapped[str | None]
    store_name: Mapped[str]
    condition: Mapped[Condition]
    local: Mapped[bool]
    price_cents: Mapped[int]
    shipping_cents: Mapped[int | None]
    previous_cents: Mapped[int | None]
    """The earlier total for `price_dropped`, and otherwise the earlier price."""
    target_price_cents: Mapped[int | None]
    paid_price_cents: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
    read_at: Mapped[datetime | None]


class Delivery(Model):
    """The outbox. A row is deleted once its channel has accepted or finally refused it."""

    __tablename__ = "deliveries"
    __table_args__ = (
        Index(
            "deliveries_channel_subscriber_index_due_at_idx",
            "channel",
            "subscriber_index",
            "due_at",
        ),
    )

    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey(Notification.id, ondelete="CASCADE"), primary_key=True
    )
    channel: Mapped[DeliveryChannel] = mapped_column(primary_key=True)
    subscriber_index: Mapped[int]
    """The user's index among the subscribers of one drop. The lowest index is sent first, which
    serves drops round-robin: one with many subscribers does not block the later ones."""
    due_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
