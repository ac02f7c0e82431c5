from http import HTTPStatus
from typing import Annotated, Literal

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from lowtag.accounts.dependencies import CurrentUser
from lowtag.core.dependencies import AppSettings, DatabaseSession, RequestTime
from lowtag.mail.messages import TEMPLATES
from lowtag.notifications import service, unsubscribing
from lowtag.notifications.schemas import (
    DeviceRegistration,
    DeviceTokenRequest,
    InstallationToken,
    MarkReadRequest,
    NotificationPage,
    NotificationsQuery,
    PushMessages,
    SequenceNumber,
    UnreadCount,
)

router = APIRouter(tags=["notifications"])


@router.post("/device-tokens")
def register_device(
    body: DeviceTokenRequest, user: CurrentUser, session: DatabaseSession
) -> DeviceRegistration:
    """Idempotent. A token that another account registered moves to this one."""
    return DeviceRegistration(cursor=service.register_device(session, user, body))


@router.delete("/device-tokens/{token}", status_code=HTTPStatus.NO_CONTENT)
def unregister_device(
    token: InstallationToken, user: CurrentUser, session: DatabaseSession
) -> None:
    service.unregister_device(session, user.id, token)


@router.get("/notifications")
def list_notifications(
    query: Annotated[NotificationsQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> NotificationPage:
    """The history, newest first. Each new or read notification advances the sync revision."""
    return service.list_notifications(session, user.id, query)


@router.get("/notifications/pushes")
def list_push_messages(
    after: Annotated[SequenceNumber, Query()],
    user: CurrentUser,
    session: DatabaseSession,
) -> PushMessages:
    """The unread push messages after a cursor, oldest first, for background fetch."""
    return service.list_push_messages(session, user.id, after)


@router.post("/notifications/read")
def mark_notifications_read(
    body: MarkReadRequest, user: CurrentUser, session: DatabaseSession, now: RequestTime
) -> UnreadCount:
    service.mark_read(session, user.id, body, now)
    return UnreadCount(unread_count=service.count_unread(session, user.id))


@router.get("/unsubscribe/{token}", include_in_schema=False)
def show_unsubscribe_form(token: str, settings: AppSettings) -> HTMLResponse:
    """Changes nothing, because link scanners request every link of a message."""
    user_id = unsubscribing.parse_unsubscribe_token(token, settings.secret_key)
    return render_unsubscribe_page("form" if user_id else "invalid")


@router.post("/unsubscribe/{token}", include_in_schema=False)
def unsubscribe_user(
    token: str, settings: AppSettings, session: DatabaseSession, now: RequestTime
) -> HTMLResponse:
    """The target of the form and of RFC 8058's one-click request."""
    user_id = unsubscribing.parse_unsubscribe_token(token, settings.secret_key)
    if user_id is None:
        return render_unsubscribe_page("invalid")
    unsubscribing.disable_email_alerts(session, user_id, now)
    return render_unsubscribe_page("done")


def render_unsubscribe_page(step: Literal["form", "done", "invalid"]) -> HTMLResponse:
    page = TEMPLATES.get_template("unsubscribe.html").render(subject="Lowtag emails", step=step)
    return HTMLResponse(page, HTTPStatus.NOT_FOUND if step == "invalid" else HTTPStatus.OK)
