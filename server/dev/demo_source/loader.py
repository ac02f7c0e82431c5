"""Adds the demo source's store and feeds to a database that holds the demo."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.stores import MARKETPLACE, find_demo_store
from dev.demo_source.content import STORE_NAME, STORE_URL
from lowtag.catalog.models import Store
from lowtag.catalog.stores import create_store
from lowtag.sources.models import SourceKind
from lowtag.sources.recheck_targets import set_recheck_enabled
from lowtag.sources.schemas import SourceFields
from lowtag.sources.service import create_source

INTERVAL_MINUTES = 1


def load_demo_sources(session: Session, now: datetime) -> None:
    """Load them once, so a source that a developer deleted stays deleted. The caller commits."""
    is_loaded = session.scalar(select(Store.id).where(Store.name == STORE_NAME)) is not None
    if is_loaded or find_demo_store(session, MARKETPLACE) is None:
        return
    store = create_store(session, STORE_NAME, website_url=STORE_URL)
    set_recheck_enabled(session, store.id, enabled=True)
    for name, kind, url in (
        ("Dealwire", SourceKind.DEAL_FEED, "https://dealwire.example/dealwire.xml"),
        ("Pricehawk", SourceKind.DEAL_FEED, "https://pricehawk.example/pricehawk.xml"),
        (f"{STORE_NAME} catalog", SourceKind.MERCHANT_FEED, f"{STORE_URL}/offers.csv"),
    ):
        fields = SourceFields(
            name=name, kind=kind, url=url, store_id=store.id, interval_minutes=INTERVAL_MINUTES
        )
        create_source(session, fields, now)
