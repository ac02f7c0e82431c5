"""Session tokens. A token names a row, so deleting the row revokes the token."""

import functools
import uuid
from dataclasses import dataclass
from datetime import datetime, timedelta

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session

from lowtag.accounts.models import Role, User, UserSession
from lowtag.core.errors import UnauthenticatedError

SESSION_IDLE_TIMEOUT = timedelta(days=90)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)
MAX_CACHED_TOKEN_COUNT = 10_000

SESSION_QUERY = (
    select(
        UserSession.expires_at,
        User.id,
        User.email,
        User.role,
        User.email_confirmed,
        User.created_at,
        User.sync_revision,
    )
    .join_from(UserSession, User)
    .where(UserSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: uuid.UUID
    email: str
    role: Role
    email_confirmed: bool
    created_at: datetime
    sync_revision: int
    session_id: uuid.UUID


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), "HS256")


def start_session(
    session: Session, user_id: uuid.UUID, secret_key: SecretStr, now: datetime
) -> str:
    """Return the token. It has no `exp` claim, because use extends the row's expiry."""
    user_session = UserSession(user_id=user_id, expires_at=now + SESSION_IDLE_TIMEOUT)
    session.add(user_session)
    session.flush()
    return jwt.encode({"sid": str(user_session.id)}, load_signing_key(secret_key))


@functools.lru_cache(MAX_CACHED_TOKEN_COUNT)
def decode_session_id(token: str, secret_key: SecretStr) -> uuid.UUID:
    """Verify the signature once for all of a device's polls. Only the session's row can expire."""
    try:
        claims = jwt.decode(token, load_signing_key(secret_key), options={"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("invalid_token", "The bearer token is invalid") from error
    return uuid.UUID(claims["sid"])


def authenticate_token(
    session: Session, token: str, secret_key: SecretStr, now: datetime
) -> AuthenticatedUser:
    """Run one query, and a second one when the session is due for renewal."""
    session_id = decode_session_id(token, secret_key)
    row = session.connection().execute(SESSION_QUERY, {"session_id": session_id}).one_or_none()
    if row is None or row.expires_at <= now:
        raise UnauthenticatedError("session_ended", "The session has expired or was revoked")

    renewed_expiry = now + SESSION_IDLE_TIMEOUT
    if renewed_expiry - row.expires_at >= SESSION_RENEWAL_INTERVAL:
        session.execute(
            update(UserSession)
            .where(UserSession.id == session_id)
            .values(expires_at=renewed_expiry)
        )
    return AuthenticatedUser(
        id=row.id,
        email=row.email,
        role=row.role,
        email_confirmed=row.email_confirmed,
        created_at=row.created_at,
        sync_revision=row.sync_revision,
        session_id=session_id,
    )


def is_session_revoked(session: Session, session_id: uuid.UUID) -> bool:
    return session.scalar(select(UserSession.id).where(UserSession.id == session_id)) is None


def revoke_session(session: Session, session_id: uuid.UUID) -> None:
    session.execute(delete(UserSession).where(UserSession.id == session_id))


def revoke_user_sessions(
    session: Session, user_id: uuid.UUID, *, except_session_id: uuid.UUID | None = None
) -> None:
    session.execute(
        delete(UserSession).where(
            UserSession.user_id == user_id, UserSession.id.is_distinct_from(except_session_id)
        )
    )


def prune_expired_sessions(session: Session, now: datetime) -> None:
    session.execute(delete(UserSession).where(UserSession.expires_at <= now))
