import uuid
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import Session

from lowtag.saved_searches.models import SavedSearch
from lowtag.saved_searches.schemas import SavedSearchInput
from lowtag.sync.service import RecordKind, RecordLimit, advance_revision, save_records

MAX_SAVED_SEARCH_COUNT = 50

SAVED_SEARCHES = RecordKind(
    SavedSearch,
    key_columns=("id",),
    order_columns=("created_at",),
    limit=RecordLimit(MAX_SAVED_SEARCH_COUNT, "saved_search_limit_reached"),
)


def save_searches(
    session: Session, user_id: uuid.UUID, searches: Sequence[SavedSearchInput], now: datetime
) -> None:
    records = [
        search.model_dump() | {"created_at": search.created_at or search.updated_at}
        for search in searches
    ]
    save_records(session, SAVED_SEARCHES, user_id, advance_revision(session, user_id), records, now)
