import enum
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from lowtag.accounts.models import User
from lowtag.core.database import Model
from lowtag.coupons.models import Coupon
from lowtag.deals.models import Deal


class ReportKind(enum.StrEnum):
    ENDED = "ended"
    CODE_WORKED = "code_worked"
    CODE_FAILED = "code_failed"


class Report(Model):
    """A shopper's statement about one target: a deal or a coupon."""

    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("deal_id", "code", "user_id"),
        UniqueConstraint("coupon_id", "code", "user_id"),
        CheckConstraint("num_nonnulls(deal_id, coupon_id) = 1", name="one_target"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    deal_id: Mapped[UUID | None] = mapped_column(ForeignKey(Deal.id, ondelete="CASCADE"))
    coupon_id: Mapped[UUID | None] = mapped_column(ForeignKey(Coupon.id, ondelete="CASCADE"))
    kind: Mapped[ReportKind]
    code: Mapped[str]
    """The code that was tried, so that a corrected code starts afresh. Empty for `ENDED`."""
    created_at: Mapped[datetime]
    dismissed: Mapped[bool] = mapped_column(default=False)
