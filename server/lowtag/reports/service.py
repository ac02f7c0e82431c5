"""What shoppers report. A report changes no deal and no coupon."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lowtag.core.errors import ConflictError, InvalidInputError
from lowtag.coupons.listing import get_coupon
from lowtag.coupons.schemas import CouponState
from lowtag.deals.feed import get_deal
from lowtag.deals.models import Deal, DealState
from lowtag.reports.models import Report, ReportKind
from lowtag.reports.queries import DEAL_STATUS_COLUMNS, TARGET_ID
from lowtag.reports.schemas import CodeStatus, ReportResponse

MAX_LISTED_REPORT_COUNT = 500
RESPONSE_COLUMNS = (TARGET_ID.label("target_id"), Report.kind, Report.code, Report.created_at)


def report_deal(
    session: Session, user_id: UUID, deal_id: UUID, kind: ReportKind, now: datetime
) -> ReportResponse:
    deal = get_deal(session, deal_id, now)
    require_live(deal.state is DealState.LIVE, deal_id)
    code = "" if kind is ReportKind.ENDED else require_code(deal.coupon_code, deal_id)
    return insert_report(
        session, user_id=user_id, deal_id=deal_id, kind=kind, code=code, created_at=now
    )


def report_coupon(
    session: Session, user_id: UUID, coupon_id: UUID, kind: ReportKind, now: datetime
) -> ReportResponse:
    if kind is ReportKind.ENDED:
        raise InvalidInputError(
            "invalid_report_kind", "kind must be code_worked or code_failed", field="kind"
        )
    coupon = get_coupon(session, coupon_id, now)
    require_live(coupon.state is CouponState.LIVE, coupon_id)
    code = require_code(coupon.code, coupon_id)
    return insert_report(
        session, user_id=user_id, coupon_id=coupon_id, kind=kind, code=code, created_at=now
    )


def require_live(is_live: bool, target_id: UUID) -> None:
    if not is_live:
        raise ConflictError("report_target_expired", f"The target {target_id} has expired")


def require_code(code: str | None, target_id: UUID) -> str:
    if not code:
        raise ConflictError("report_code_missing", f"The target {target_id} has no code")
    return code


def insert_report(session: Session, **values: object) -> ReportResponse:
    statement = insert(Report).values(values).on_conflict_do_nothing().returning(*RESPONSE_COLUMNS)
    report = session.execute(statement).first()
    if report is None:
        raise ConflictError("already_reported", "The user has already sent this report")
    return ReportResponse.model_validate(report)


def list_own_reports(session: Session, user_id: UUID) -> list[ReportResponse]:
    statement = (
        select(*RESPONSE_COLUMNS)
        .where(Report.user_id == user_id)
        .order_by(Report.created_at.desc())
        .limit(MAX_LISTED_REPORT_COUNT)
    )
    return [ReportResponse.model_validate(row) for row in session.execute(statement)]


def get_deal_code_status(session: Session, deal_id: UUID, now: datetime) -> CodeStatus:
    deal = get_deal(session, deal_id, now)
    statement = select(*DEAL_STATUS_COLUMNS).select_from(Deal).where(Deal.id == deal.id)
    return CodeStatus.model_validate(session.execute(statement).one())
