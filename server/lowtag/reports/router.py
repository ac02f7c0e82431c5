from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from lowtag.accounts.dependencies import CurrentCurator, CurrentUser
from lowtag.core.dependencies import DatabaseSession, RequestTime
from lowtag.core.schemas import Collection
from lowtag.reports import queue, service
from lowtag.reports.schemas import CodeStatus, ReportedTarget, ReportRequest, ReportResponse

router = APIRouter(tags=["reports"])


@router.post("/deals/{deal_id}/reports", status_code=HTTPStatus.CREATED)
def report_deal(
    deal_id: UUID,
    body: ReportRequest,
    user: CurrentUser,
    session: DatabaseSession,
    now: RequestTime,
) -> ReportResponse:
    """A user can report the end once and the code once; a repeat is `already_reported`."""
    return service.report_deal(session, user.id, deal_id, body.kind, now)


@router.post("/coupons/{coupon_id}/reports", status_code=HTTPStatus.CREATED)
def report_coupon(
    coupon_id: UUID,
    body: ReportRequest,
    user: CurrentUser,
    session: DatabaseSession,
    now: RequestTime,
) -> ReportResponse:
    return service.report_coupon(session, user.id, coupon_id, body.kind, now)


@router.get("/deals/{deal_id}/code-status")
def get_deal_code_status(deal_id: UUID, session: DatabaseSession, now: RequestTime) -> CodeStatus:
    return service.get_deal_code_status(session, deal_id, now)


@router.get("/me/reports")
def list_own_reports(user: CurrentUser, session: DatabaseSession) -> Collection[ReportResponse]:
    """The user's 500 latest reports."""
    return Collection(items=service.list_own_reports(session, user.id))


@router.get("/curator/reports")
def list_reported_targets(
    _curator: CurrentCurator, session: DatabaseSession, now: RequestTime
) -> Collection[ReportedTarget]:
    """The 100 live deals and coupons with the most negative reports."""
    return Collection(items=queue.list_reported_targets(session, now))


@router.post("/curator/reports/{target_id}/dismiss", status_code=HTTPStatus.NO_CONTENT)
def dismiss_reports(target_id: UUID, _curator: CurrentCurator, session: DatabaseSession) -> None:
    """Take a deal or coupon out of the queue until its next negative report."""
    queue.dismiss_reports(session, target_id)
