"""The curators' queue: live deals and coupons with an undismissed negative report."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, case, func, or_, select, update
from sqlalchemy.orm import Session

from lowtag.catalog.models import Store
from lowtag.coupons.listing import EXPIRY
from lowtag.coupons.models import Coupon
from lowtag.deals.feed import build_live_conditions
from lowtag.deals.models import Deal
from lowtag.reports.models import Report, ReportKind
from lowtag.reports.queries import TARGET_ID
from lowtag.reports.schemas import ReportedTarget

MAX_LISTED_TARGET_COUNT = 100

TARGET_CODE = func.coalesce(Deal.coupon_code, Coupon.code)
NEGATIVE_COUNT = func.count().filter(Report.kind != ReportKind.CODE_WORKED)


def select_reported_targets(now: datetime) -> Select[*tuple[Any, ...]]:
    is_live = or_(and_(*build_live_conditions(now)), Coupon.id.is_not(None) & (now < EXPIRY))
    return (
        select(
            case((Deal.id.is_(None), "coupon"), else_="deal").label("type"),
            TARGET_ID.label("id"),
            func.coalesce(Deal.title, Coupon.description).label("title"),
            Store.name.label("store_name"),
            TARGET_CODE.label("code"),
            func.count().filter(Report.kind == ReportKind.ENDED).label("ended_count"),
            func.count().filter(Report.kind == ReportKind.CODE_FAILED).label("failed_count"),
            func.count().filter(Report.kind == ReportKind.CODE_WORKED).label("worked_count"),
            func.max(Report.created_at).label("reported_at"),
        )
        .select_from(Report)
        .outerjoin(Deal, Deal.id == Report.deal_id)
        .outerjoin(Coupon, Coupon.id == Report.coupon_id)
        .join(Store, Store.id == func.coalesce(Deal.store_id, Coupon.store_id))
        .where(is_live, ~Report.dismissed)
        .where((Report.kind == ReportKind.ENDED) | (Report.code == TARGET_CODE))
        .group_by(TARGET_ID, Deal.id, Coupon.id, Store.id)
        .having(NEGATIVE_COUNT > 0)
    )


def list_reported_targets(session: Session, now: datetime) -> list[ReportedTarget]:
    statement = (
        select_reported_targets(now)
        .order_by(NEGATIVE_COUNT.desc(), func.max(Report.created_at).desc(), TARGET_ID)
        .limit(MAX_LISTED_TARGET_COUNT)
    )
    return [ReportedTarget.model_validate(row) for row in session.execute(statement)]


def count_reported_targets(session: Session, now: datetime) -> int:
    targets = select_reported_targets(now).subquery()
    return session.execute(select(func.count()).select_from(targets)).scalar_one()


def dismiss_reports(session: Session, target_id: UUID) -> None:
    is_about_target = (Report.deal_id == target_id) | (Report.coupon_id == target_id)
    session.execute(update(Report).where(is_about_target).values(dismissed=True))
