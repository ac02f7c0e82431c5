import uuid
from datetime import datetime

from sqlalchemy.orm import Session

from lowtag.accounts.models import User
from lowtag.core.errors import ConflictError
from lowtag.geography.zip_codes import locate_zip
from lowtag.preferences.models import Preference
from lowtag.preferences.schemas import Preferences, PreferencesRequest
from lowtag.sync.service import RecordKind, advance_revision, list_records, save_records

PREFERENCES = RecordKind(Preference, key_columns=("key",), order_columns=())


def get_preferences(session: Session, user_id: uuid.UUID) -> Preferences:
    records = list_records(session, PREFERENCES, user_id)
    updated_at = max((record["updated_at"] for record in records), default=None)
    return Preferences(
        **{record["key"]: record["value"] for record in records}, updated_at=updated_at
    )


def save_preferences(
    session: Session, user_id: uuid.UUID, preferences: PreferencesRequest, now: datetime
) -> None:
    revision = advance_revision(session, user_id)
    if preferences.email_alerts and not session.get_one(User, user_id).email_confirmed:
        raise ConflictError(
            "email_not_confirmed", "email_alerts requires a confirmed address", field="email_alerts"
        )
    values = preferences.model_dump(mode="json", exclude_unset=True, exclude={"updated_at"})
    if preferences.home_zip is not None:
        zip_text = preferences.home_zip.strip()
        values["home_zip"] = locate_zip(zip_text, field="home_zip").zip if zip_text else None
    records = [
        {"key": key, "value": value, "updated_at": preferences.updated_at}
        for key, value in values.items()
    ]
    save_records(session, PREFERENCES, user_id, revision, records, now)
