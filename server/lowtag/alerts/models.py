import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, Computed, ForeignKey, Identity, Index, and_, or_
from sqlalchemy.orm import Mapped, mapped_column

from lowtag.catalog.models import Product
from lowtag.core.database import Model
from lowtag.sync.models import SyncedModel, build_tombstone_index


class AlertChannel(enum.StrEnum):
    PUSH = "push"
    EMAIL = "email"
    BOTH = "both"


class AlertState(enum.StrEnum):
    ACTIVE = "active"
    TRIGGERED = "triggered"
    PAUSED = "paused"


class Alert(SyncedModel):
    """The product is the key, so a user has at most one alert for it."""

    __tablename__ = "alerts"
    __table_args__ = (build_tombstone_index(__tablename__),)

    product_id: Mapped[UUID] = mapped_column(ForeignKey(Product.id), primary_key=True, index=True)
    id: Mapped[UUID]
    target_price_cents: Mapped[int | None]
    paid_price_cents: Mapped[int | None]
    channel: Mapped[AlertChannel]
    new_only: Mapped[bool]
    paused: Mapped[bool]
    ends_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    state: Mapped[AlertState] = mapped_column(
        Computed(
            "CASE WHEN paused THEN 'paused' WHEN triggered THEN 'triggered' ELSE 'active' END",
            persisted=True,
        )
    )

    # The fields of `decision.Tracking`. Only the server writes them, and it leaves `updated_at`
    # unchanged, so that a notification never defeats an edit that is queued on a device.
    triggered: Mapped[bool] = mapped_column(server_default="false")
    last_notified_at: Mapped[datetime | None]
    notified_price_cents: Mapped[int | None]
    notified_total_cents: Mapped[int | None]
    baseline_cents: Mapped[int | None]
    observed_cents: Mapped[int | None]


class AlertEvaluation(Model):
    """A queue of alerts to evaluate. It has no foreign key, so an insert locks no other row."""

    __tablename__ = "alert_evaluations"
    __table_args__ = (
        Index("alert_evaluations_subscriber_index_due_at_idx", "subscriber_index", "due_at"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID]
    product_id: Mapped[UUID]
    subscriber_index: Mapped[int]
    """The alert's index among those of its product. See `Delivery.subscriber_index`."""
    due_at: Mapped[datetime]


class MatchedDeal(Model):
    """A publication of a deal that has been compared with the saved searches."""

    __tablename__ = "matched_deals"

    deal_id: Mapped[UUID] = mapped_column(primary_key=True)
    published_at: Mapped[datetime] = mapped_column(primary_key=True)


def is_enabled(now: datetime) -> ColumnElement[bool]:
    """The condition that an alert is not deleted, paused or past its end date."""
    return and_(
        Alert.deleted_at.is_(None), ~Alert.paused, or_(Alert.ends_at.is_(None), Alert.ends_at > now)
    )
