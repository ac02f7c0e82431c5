from http import HTTPStatus

from fastapi import APIRouter

from lowtag.accounts.dependencies import CurrentUser
from lowtag.core.dependencies import DatabaseSession, RequestTime
from lowtag.preferences import service
from lowtag.preferences.schemas import Preferences, PreferencesRequest

router = APIRouter(tags=["preferences"])


@router.get("/me/preferences")
def get_preferences(user: CurrentUser, session: DatabaseSession) -> Preferences:
    return service.get_preferences(session, user.id)


@router.put("/me/preferences", status_code=HTTPStatus.NO_CONTENT)
def save_preferences(
    body: PreferencesRequest, user: CurrentUser, session: DatabaseSession, now: RequestTime
) -> None:
    service.save_preferences(session, user.id, body, now)
