from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lowtag.accounts.dependencies import CurrentUser
from lowtag.alerts import service, statuses
from lowtag.alerts.schemas import (
    AlertPreview,
    AlertPreviewQuery,
    AlertRecord,
    AlertsRequest,
    AlertStatus,
)
from lowtag.core.dependencies import DatabaseSession, RequestTime
from lowtag.core.schemas import Collection
from lowtag.sync.service import list_records

router = APIRouter(tags=["alerts"])


@router.get("/alerts")
def list_alerts(user: CurrentUser, session: DatabaseSession) -> Collection[AlertRecord]:
    alerts = list_records(session, service.ALERTS, user.id)
    return Collection[AlertRecord].model_validate({"items": alerts})


@router.put("/alerts", status_code=HTTPStatus.NO_CONTENT)
def save_alerts(
    body: AlertsRequest, user: CurrentUser, session: DatabaseSession, now: RequestTime
) -> None:
    service.save_alerts(session, user.id, body.items, now)


@router.get("/alerts/statuses")
def list_alert_statuses(
    user: CurrentUser, session: DatabaseSession, now: RequestTime
) -> Collection[AlertStatus]:
    """Each alert's product, its current offer, and why it is quiet."""
    return Collection[AlertStatus](items=statuses.list_alert_statuses(session, user.id, now))


@router.get("/products/{product_id}/alert-preview")
def get_alert_preview(
    product_id: UUID,
    query: Annotated[AlertPreviewQuery, Query()],
    session: DatabaseSession,
    now: RequestTime,
) -> AlertPreview:
    """What an alert would cover, and how often the history reached its target."""
    return statuses.build_alert_preview(session, product_id, query, now)
