"""Loads the demo into an empty database, and keeps a loaded demo current."""

from datetime import datetime

from sqlalchemy.orm import Session

from lowtag.core.settings import Settings


def load_demo_data(session: Session, settings: Settings, now: datetime) -> None:
    """Load or refresh the demo. The caller commits."""
