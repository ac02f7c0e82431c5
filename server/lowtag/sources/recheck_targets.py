"""Which stores and pages are rechecked, and when."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Subquery,
    delete,
    exists,
    func,
    literal,
    null,
    select,
    union,
    update,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by, distinct_on, insert
from sqlalchemy.orm import Session

from lowtag.alerts.models import Alert, is_enabled
from lowtag.catalog.models import Offer, Store
from lowtag.catalog.queries import STORE_BUNDLE
from lowtag.curation.catalog import get_store
from lowtag.deals.feed import build_live_conditions
from lowtag.deals.models import Deal
from lowtag.fetching.models import CrawledHost
from lowtag.sources.candidates import MAX_URL_LENGTH
from lowtag.sources.models import PageCheck, RecheckedStore
from lowtag.sources.schemas import StoreRecheckResponse

CLAIM_DURATION = timedelta(minutes=2)
IS_ONLINE_LISTING = Offer.deal_id.is_(None) & ~Offer.local


def set_recheck_enabled(session: Session, store_id: UUID, enabled: bool) -> None:
    get_store(session, store_id)
    if enabled:
        session.execute(insert(RecheckedStore).values(store_id=store_id).on_conflict_do_nothing())
    else:
        session.execute(delete(RecheckedStore).where(RecheckedStore.store_id == store_id))


def list_store_rechecks(
    session: Session, *conditions: ColumnElement[bool]
) -> list[StoreRecheckResponse]:
    totals = (
        select(
            PageCheck.store_id,
            func.count().label("page_count"),
            func.count(PageCheck.error_code).label("failed_page_count"),
            func.max(PageCheck.checked_at).label("checked_at"),
        )
        .group_by(PageCheck.store_id)
        .subquery()
    )
    last_errors = (
        select(PageCheck.store_id, PageCheck.error_code, PageCheck.error_detail)
        .where(PageCheck.error_code.is_not(None))
        .ext(distinct_on(PageCheck.store_id))
        .order_by(PageCheck.store_id, PageCheck.checked_at.desc())
        .subquery()
    )
    rows = session.execute(
        select(
            STORE_BUNDLE,
            RecheckedStore.store_id.is_not(None).label("enabled"),
            func.coalesce(totals.c.page_count, 0).label("page_count"),
            func.coalesce(totals.c.failed_page_count, 0).label("failed_page_count"),
            totals.c.checked_at,
            last_errors.c.error_code,
            last_errors.c.error_detail,
        )
        .select_from(Store)
        .outerjoin(RecheckedStore)
        .outerjoin(totals, totals.c.store_id == Store.id)
        .outerjoin(last_errors, last_errors.c.store_id == Store.id)
        .where(*conditions)
        .order_by(func.lower(Store.name))
    )
    return [StoreRecheckResponse.model_validate(row) for row in rows]


def select_watched_pages(now: datetime) -> Subquery:
    """Select the pages with a live deal or an alert, at the stores that have rechecks enabled."""
    is_live = build_live_conditions(now)
    offer_links = select(Offer.store_id, Offer.url, Offer.id).where(IS_ONLINE_LISTING)
    alerted_product_ids = select(Alert.product_id).where(is_enabled(now))
    alerting_store_ids = select(Store.id).where(Store.alerts_supported)
    links = union(
        offer_links.where(
            Offer.product_id.in_(alerted_product_ids), Offer.store_id.in_(alerting_store_ids)
        ),
        offer_links.where(Offer.product_id.in_(select(Deal.product_id).where(*is_live))),
        select(Deal.store_id, Deal.url, null()).where(*is_live, ~Deal.local),
    ).subquery()
    offer_ids = func.array_agg(aggregate_order_by(links.c.id, links.c.id))
    return (
        select(links.c.store_id, links.c.url, func.array_remove(offer_ids, None).label("offer_ids"))
        .join(RecheckedStore, RecheckedStore.store_id == links.c.store_id)
        .where(func.octet_length(links.c.url) <= MAX_URL_LENGTH)
        .group_by(links.c.store_id, links.c.url)
        .subquery()
    )


def synchronize_page_checks(session: Session, now: datetime) -> None:
    """Replace the checks whose page or offers have changed. A new check is due at once."""
    pages = select_watched_pages(now)
    has_match = exists().where(
        pages.c.store_id == PageCheck.store_id,
        pages.c.url == PageCheck.url,
        pages.c.offer_ids == PageCheck.offer_ids,
    )
    session.execute(delete(PageCheck).where(~has_match))
    host = func.coalesce(func.substring(pages.c.url, "//([^/?#:]+)"), "")
    new_checks = select(func.gen_random_uuid(), pages, host, literal(now)).where(~has_match)
    columns = ["id", "store_id", "url", "offer_ids", "host", "next_check_at"]
    session.execute(insert(PageCheck).from_select(columns, new_checks).on_conflict_do_nothing())


def claim_due_page_checks(session: Session, now: datetime) -> Sequence[UUID]:
    """Return the most overdue page of each host that accepts a request."""
    is_host_busy = exists().where(
        CrawledHost.host == PageCheck.host, CrawledHost.next_request_at > now
    )
    due_pages = (
        select(PageCheck.id)
        .where(PageCheck.next_check_at <= now, ~is_host_busy)
        .ext(distinct_on(PageCheck.host))
        .order_by(PageCheck.host, PageCheck.next_check_at)
        .correlate(None)
    )
    return session.scalars(
        update(PageCheck)
        .where(PageCheck.id.in_(due_pages))
        .values(next_check_at=now + CLAIM_DURATION)
        .returning(PageCheck.id)
    ).all()
