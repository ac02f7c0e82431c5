import functools
import secrets
from datetime import UTC, datetime

from lowtag.accounts.models import User
from lowtag.accounts.passwords import hash_password
from lowtag.accounts.sessions import start_session

PASSWORD = "correct horse battery"


@functools.cache
def get_password_hash():
    return hash_password(PASSWORD)


def create_user(session, **overrides):
    """Create a shopper whose password is PASSWORD. Pass `role=Role.CURATOR` for a curator."""
    defaults = {
        "email": f"{secrets.token_hex(6)}@shopper.example",
        "password_hash": get_password_hash(),
        "created_at": datetime(2027, 1, 1, tzinfo=UTC),
    }
    user = User(**defaults | overrides)
    session.add(user)
    session.commit()
    return user


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


def sign_in(client, session, user):
    """Start a session for `user`, make it the client's default and return its headers."""
    state = client.app.state
    headers = build_headers(
        start_session(session, user.id, state.settings.secret_key, state.clock())
    )
    session.commit()
    client.headers.update(headers)
    return headers
