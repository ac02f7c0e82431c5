"""The curator's view of deals. `lowtag.deals.service` has the rules for changing them."""

from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, BaseModel
from sqlalchemy import ColumnElement, RowMapping, exists, func, or_, select, tuple_
from sqlalchemy.orm import Session

from lowtag.catalog.models import PriceReview, Product, ReviewState, Store
from lowtag.core.errors import ConflictError, NotFoundError
from lowtag.core.pagination import decode_cursor, encode_cursor
from lowtag.core.schemas import Page
from lowtag.curation.schemas import (
    CurationSummary,
    CuratorDeal,
    CuratorDealsQuery,
    DealBadges,
    DealBadgesQuery,
    DealUpdate,
)
from lowtag.deals import service
from lowtag.deals.feed import IS_STORED_LIVE
from lowtag.deals.models import Deal, DealState
from lowtag.deals.rules import calculate_percent_off, get_deal_state, is_hot
from lowtag.reports.queue import count_reported_targets
from lowtag.sources import price_flags
from lowtag.sources.models import SourceItem

CURATOR_DEALS_QUERY = (
    select(
        Deal.__table__,
        Store.name.label("store_name"),
        Product.image_url.label("product_image_url"),
    )
    .outerjoin(Store, Store.id == Deal.store_id)
    .outerjoin(Product, Product.id == Deal.product_id)
)
SORT_COLUMNS = {
    DealState.DRAFT: Deal.created_at,
    DealState.LIVE: Deal.published_at,
    DealState.EXPIRED: Deal.expires_at,
}


class DealPosition(BaseModel):
    time: AwareDatetime
    id: UUID


def list_deals(
    session: Session, query: CuratorDealsQuery, curator_id: UUID, now: datetime
) -> Page[CuratorDeal]:
    """Return the deals in `query.state`, the latest to enter that state first."""
    sort_column = SORT_COLUMNS[query.state]
    statement = (
        CURATOR_DEALS_QUERY.where(build_state_condition(query.state, now))
        .order_by(sort_column.desc(), Deal.id.desc())
        .limit(query.limit + 1)
    )
    if query.price_changed:
        statement = statement.where(Deal.price_changed)
    elif not query.all_curators:
        statement = statement.where(build_ownership_condition(curator_id))
    if query.cursor:
        position = decode_cursor(query.cursor, DealPosition)
        statement = statement.where(tuple_(sort_column, Deal.id) < (position.time, position.id))
    rows = session.execute(statement).mappings().all()
    deals = [build_curator_deal(row, now) for row in rows[: query.limit]]
    next_cursor = None
    if len(rows) > query.limit:
        last_row = rows[query.limit - 1]
        next_cursor = encode_cursor(DealPosition(time=last_row[sort_column.key], id=last_row["id"]))
    return Page[CuratorDeal](items=deals, next_cursor=next_cursor)


def get_deal(session: Session, deal_id: UUID, now: datetime) -> CuratorDeal:
    row = session.execute(CURATOR_DEALS_QUERY.where(Deal.id == deal_id)).mappings().first()
    if row is None:
        raise NotFoundError("deal_not_found", f"No deal has the id {deal_id}")
    return build_curator_deal(row, now)


def get_summary(session: Session, curator_id: UUID, now: datetime) -> CurationSummary:
    conditions = {
        "draft_count": (Deal.state == DealState.DRAFT) & build_ownership_condition(curator_id),
        "flagged_deal_count": build_state_condition(DealState.LIVE, now) & Deal.price_changed,
        "price_review_count": PriceReview.state == ReviewState.PENDING_REVIEW,
    }
    counts = (select(func.count()).where(value).label(name) for name, value in conditions.items())
    row = session.execute(select(*counts)).mappings().one()
    return CurationSummary(**row, report_count=count_reported_targets(session, now))


def calculate_badges(query: DealBadgesQuery) -> DealBadges:
    percent_off = query.deal_price_cents and calculate_percent_off(
        query.list_price_cents, query.deal_price_cents
    )
    return DealBadges(percent_off=percent_off, hot=is_hot(query.featured, percent_off))


def update_deal(session: Session, deal_id: UUID, update: DealUpdate, now: datetime) -> None:
    """Apply the edit, and clear `price_changed` at once if the edit resolves it."""
    service.update_deal(session, deal_id, update, update.version, now)
    price_flags.flag_changed_deals(session, now, Deal.id == deal_id)


def dismiss_flag(session: Session, deal_id: UUID, now: datetime) -> None:
    if service.lock_deal(session, deal_id).price_changed:
        price_flags.dismiss_flag(session, deal_id, now)


def publish_deal(
    session: Session, deal_id: UUID, version: int | None, curator_id: UUID, now: datetime
) -> None:
    """Publish the deal unless it changed since `version`. A source's draft gets its curator."""
    deal = service.lock_deal(session, deal_id)
    if version is not None:
        service.require_version(deal, version)
    deal.curator_id = deal.curator_id or curator_id
    session.flush()
    service.publish_deal(session, deal_id, now)


def discard_draft(session: Session, deal_id: UUID) -> None:
    deal = service.lock_deal(session, deal_id)
    if deal.state is not DealState.DRAFT:
        raise ConflictError("deal_published", "A published deal can be expired but not deleted")
    session.delete(deal)


def build_state_condition(state: DealState, now: datetime) -> ColumnElement[bool]:
    """`get_deal_state` in SQL. Unlike in the feed, a deal that starts later counts as live."""
    match state:
        case DealState.DRAFT:
            return Deal.state == state
        case DealState.LIVE:
            return IS_STORED_LIVE & or_(Deal.expires_at.is_(None), Deal.expires_at > now)
        case DealState.EXPIRED:
            return (Deal.state == state) | (IS_STORED_LIVE & (Deal.expires_at <= now))


def build_ownership_condition(curator_id: UUID) -> ColumnElement[bool]:
    """The curator's own deals, those from sources and those whose curator's account is deleted."""
    return or_(
        Deal.curator_id == curator_id,
        Deal.curator_id.is_(None),
        exists().where(SourceItem.deal_id == Deal.id),
    )


def build_curator_deal(row: RowMapping, now: datetime) -> CuratorDeal:
    state = get_deal_state(row["state"], row["expires_at"], now)
    percent_off = row["deal_price_cents"] and calculate_percent_off(
        row["list_price_cents"], row["deal_price_cents"]
    )
    return CuratorDeal.model_validate({**row, "state": state, "percent_off": percent_off})
