"""Unsubscribe links. A link's token can only turn off one user's `email_alerts`."""

from datetime import datetime
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.orm import Session

from lowtag.accounts.sessions import load_signing_key
from lowtag.core.settings import Settings
from lowtag.notifications.recipients import lock_users
from lowtag.preferences.models import Preference
from lowtag.preferences.service import PREFERENCES
from lowtag.sync.service import advance_revision, build_winning_time, write_records

USER_CLAIM = "unsubscribe"


def build_unsubscribe_url(settings: Settings, user_id: UUID) -> str:
    token = jwt.encode({USER_CLAIM: user_id.hex}, load_signing_key(settings.secret_key))
    return f"{settings.public_url}/unsubscribe/{token}"


def parse_unsubscribe_token(token: str, secret_key: SecretStr) -> UUID | None:
    try:
        claims = jwt.decode(token, load_signing_key(secret_key), options={"require": [USER_CLAIM]})
    except jwt.InvalidTokenError:
        return None
    return UUID(claims[USER_CLAIM])


def disable_email_alerts(session: Session, user_id: UUID, now: datetime) -> None:
    if not lock_users(session, [user_id]):
        return
    revision = advance_revision(session, user_id)
    stored_time = session.scalar(
        select(Preference.updated_at).where(
            Preference.user_id == user_id, Preference.key == "email_alerts"
        )
    )
    updated_at = build_winning_time(stored_time, now)
    record = {"key": "email_alerts", "value": False, "updated_at": updated_at}
    write_records(session, PREFERENCES, user_id, revision, [record])
