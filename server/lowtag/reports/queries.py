"""The columns of `CodeStatus`, for queries that select deals or coupons."""

from collections.abc import Callable
from typing import Any

from sqlalchemy import ColumnElement, Label, func, select
from sqlalchemy.orm import aliased

from lowtag.coupons.models import Coupon
from lowtag.deals.models import Deal
from lowtag.reports.models import Report, ReportKind

TARGET_ID = func.coalesce(Report.deal_id, Report.coupon_id)


def build_status_columns(
    is_about_code: Callable[[type[Report]], ColumnElement[bool]],
) -> tuple[Label[Any], Label[int]]:
    success = aliased(Report)
    worked_at = (
        select(func.max(success.created_at))
        .where(is_about_code(success), success.kind == ReportKind.CODE_WORKED)
        .correlate_except(success)
        .scalar_subquery()
    )
    failure_count = select(func.count(Report.id)).where(
        is_about_code(Report),
        Report.kind == ReportKind.CODE_FAILED,
        ~Report.dismissed,
        Report.created_at >= func.coalesce(worked_at, Report.created_at),
    )
    return worked_at.label("worked_at"), failure_count.label("failure_count")


DEAL_STATUS_COLUMNS = build_status_columns(
    lambda report: (report.deal_id == Deal.id) & (report.code == Deal.coupon_code)
)
COUPON_STATUS_COLUMNS = build_status_columns(
    lambda report: (report.coupon_id == Coupon.id) & (report.code == Coupon.code)
)
