import uuid
from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lowtag.accounts.models import Role, User
from lowtag.accounts.passwords import hash_password, verify_password
from lowtag.accounts.sessions import AuthenticatedUser, revoke_user_sessions
from lowtag.core.errors import ConflictError, InvalidInputError, UnauthenticatedError


def create_user(
    session: Session, email: str, password: str, now: datetime, role: Role = Role.SHOPPER
) -> User:
    user = session.scalar(
        insert(User)
        .values(
            email=email.lower(), password_hash=hash_password(password), role=role, created_at=now
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise ConflictError("email_taken", "An account with this email exists", field="email")
    return user


def create_curator(session: Session, email: str, password: str, now: datetime) -> User:
    """Create a curator, or promote the account with this email.

    Promotion replaces the password, because sign-up does not prove ownership of the address.
    """
    user = find_user(session, email)
    if user is None:
        return create_user(session, email, password, now, Role.CURATOR)
    user.role = Role.CURATOR
    replace_password(session, user, password)
    return user


def find_user(session: Session, email: str) -> User | None:
    # The lock keeps a sign-in with the old password from outliving a concurrent reset.
    return session.scalar(select(User).where(User.email == email).with_for_update(read=True))


def verify_credentials(session: Session, email: str, password: str) -> User:
    user = find_user(session, email)
    is_match = verify_password(password, user.password_hash if user else None)
    if user is None or not is_match:
        raise UnauthenticatedError("invalid_credentials", "email or password is wrong")
    return user


def replace_password(
    session: Session, user: User, password: str, *, except_session_id: uuid.UUID | None = None
) -> None:
    user.password_hash = hash_password(password)
    session.flush()
    revoke_user_sessions(session, user.id, except_session_id=except_session_id)


def change_password(
    session: Session, current_user: AuthenticatedUser, current_password: str, new_password: str
) -> None:
    user = session.get_one(User, current_user.id)
    if not verify_password(current_password, user.password_hash):
        # Not a 401, which would end the app's session.
        raise InvalidInputError(
            "wrong_password", "current_password is wrong", field="current_password"
        )
    replace_password(session, user, new_password, except_session_id=current_user.session_id)


def delete_user(session: Session, user_id: uuid.UUID) -> None:
    """Delete the account; foreign keys delete the records that it owns."""
    session.execute(delete(User).where(User.id == user_id))
