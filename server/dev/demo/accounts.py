"""The demo's logins."""

from datetime import datetime

from sqlalchemy.orm import Session

from lowtag.accounts.models import Role
from lowtag.accounts.service import create_user, find_user

DEMO_PASSWORD = "lowtag-demo"  # noqa: S105 - exists only in development databases.
DEMO_ROLES = {"shopper@lowtag.example": Role.SHOPPER, "curator@lowtag.example": Role.CURATOR}


def load_accounts(session: Session, now: datetime) -> None:
    """Create the missing logins. An existing one keeps its password and data."""
    for email, role in DEMO_ROLES.items():
        if find_user(session, email) is None:
            create_user(session, email, DEMO_PASSWORD, now, role).email_confirmed = True


def format_logins(session: Session) -> str:
    """Return a line for each demo login that the database holds."""
    return "\n".join(
        f"  {f'Demo {role}':<17}{email} / {DEMO_PASSWORD}"
        for email, role in DEMO_ROLES.items()
        if find_user(session, email) is not None
    )
