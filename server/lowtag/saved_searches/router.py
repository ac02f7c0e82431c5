from http import HTTPStatus

from fastapi import APIRouter

from lowtag.accounts.dependencies import CurrentUser
from lowtag.core.dependencies import DatabaseSession, RequestTime
from lowtag.core.schemas import Collection
from lowtag.saved_searches import service
from lowtag.saved_searches.schemas import SavedSearchesRequest, SavedSearchRecord
from lowtag.sync.service import list_records

router = APIRouter(tags=["saved searches"])


@router.get("/saved-searches")
def list_saved_searches(
    user: CurrentUser, session: DatabaseSession
) -> Collection[SavedSearchRecord]:
    searches = list_records(session, service.SAVED_SEARCHES, user.id)
    return Collection[SavedSearchRecord].model_validate({"items": searches})


@router.put("/saved-searches", status_code=HTTPStatus.NO_CONTENT)
def save_searches(
    body: SavedSearchesRequest, user: CurrentUser, session: DatabaseSession, now: RequestTime
) -> None:
    service.save_searches(session, user.id, body.items, now)
