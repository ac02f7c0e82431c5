"""The columns of `CodeStatus`, for queries that select deals or coupons."""

from typing import Any

from sqlalchemy import ColumnElement, Label, func, select
from sqlalchemy.orm import aliased

from lowtag.coupons.models import Coupon
from lowtag.deals.models import Deal
from lowtag.reports.models import Report, ReportKind

TARGET_ID = func.coalesce(Report.deal_id, Report.coupon_id)


def build_status_columns(is_about_code: ColumnElement[bool]) -> tuple[Label[Any], Label[int]]:
    success = aliased(Report)
    has_later_success = (
        select(success.id)
        .where((success.deal_id == Report.deal_id) | (success.coupon_id == Report.coupon_id))
        .where(success.code == Report.code, success.kind == ReportKind.CODE_WORKED)
        .where(success.created_at > Report.created_at)
        .exists()
    )
    worked_at = select(func.max(Report.created_at)).where(
        is_about_code, Report.kind == ReportKind.CODE_WORKED
    )
    failure_count = select(func.count(Report.id)).where(
        is_about_code, Report.kind == ReportKind.CODE_FAILED, ~Report.dismissed, ~has_later_success
    )
    return worked_at.label("worked_at"), failure_count.label("failure_count")


DEAL_STATUS_COLUMNS = build_status_columns(
    (Report.deal_id == Deal.id) & (Report.code == Deal.coupon_code)
)
COUPON_STATUS_COLUMNS = build_status_columns(
    (Report.coupon_id == Coupon.id) & (Report.code == Coupon.code)
)
