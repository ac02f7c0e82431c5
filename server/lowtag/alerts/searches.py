"""Notifies saved searches of newly published deals."""

from collections import Counter
from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import delete, exists, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lowtag.alerts.coverage import LocationIndex
from lowtag.alerts.decision import COOLDOWN
from lowtag.alerts.models import MatchedDeal
from lowtag.catalog.bulk import is_any_of
from lowtag.catalog.models import Product, Store
from lowtag.deals.feed import DEALS_QUERY, build_live_conditions
from lowtag.deals.models import Deal
from lowtag.notifications.models import Notification, NotificationKind
from lowtag.notifications.outbox import NewNotification, create_notifications
from lowtag.notifications.recipients import advance_revisions, lock_users, select_home_zip
from lowtag.saved_searches.models import SavedSearch
from lowtag.search.matching import matches_search
from lowtag.search.schemas import SearchFilters
from lowtag.search.terms import ProductText
from lowtag.sync.service import RecordRow

MAX_DEAL_AGE = timedelta(days=1)
DEAL_BATCH_SIZE = 100
SEARCH_BATCH_SIZE = 1000

SEARCHES_QUERY = select(
    SavedSearch.__table__, select_home_zip(SavedSearch.user_id).label("home_zip")
).where(SavedSearch.notify, SavedSearch.deleted_at.is_(None))


def notify_saved_searches(session: Session, now: datetime) -> int:
    """Compare one batch of new deals with the searches that notify; return the batch's size."""
    deal_ids = claim_new_deals(session, now)
    if not deal_ids:
        return 0
    deals = session.execute(
        DEALS_QUERY.add_columns(Product.brand, Product.part_number, Product.gtin)
        .where(is_any_of(Deal.id, deal_ids), Store.alerts_supported)
        .order_by(Deal.published_at, Deal.id)
    ).all()
    matches = list(find_matches(session, deals))

    user_ids = lock_users(session, {match.user_id for match in matches})
    recent_keys = load_recently_notified_searches(session, user_ids, now)
    notifications = {
        # A deal that matches several of a user's searches is one message.
        (match.user_id, match.deal_id): match
        for match in matches
        if match.user_id in user_ids and (match.user_id, match.saved_search_id) not in recent_keys
    }
    advance_revisions(session, {user_id for user_id, _ in notifications})
    create_notifications(session, list(notifications.values()), now)
    return len(deal_ids)


def claim_new_deals(session: Session, now: datetime) -> Sequence[UUID]:
    is_matched = exists().where(
        tuple_(MatchedDeal.deal_id, MatchedDeal.published_at) == tuple_(Deal.id, Deal.published_at)
    )
    new_deals = (
        select(Deal.id, Deal.published_at)
        .where(*build_live_conditions(now), Deal.published_at > now - MAX_DEAL_AGE, ~is_matched)
        .order_by(Deal.published_at, Deal.id)
        .limit(DEAL_BATCH_SIZE)
    )
    statement = insert(MatchedDeal).from_select(["deal_id", "published_at"], new_deals)
    return session.scalars(statement.on_conflict_do_nothing().returning(MatchedDeal.deal_id)).all()


def prune_matched_deals(session: Session, now: datetime) -> None:
    session.execute(delete(MatchedDeal).where(MatchedDeal.published_at < now - 2 * MAX_DEAL_AGE))


def find_matches(session: Session, deals: Sequence[RecordRow]) -> Iterator[NewNotification]:
    """Yield a notification of the first matching deal of each search."""
    locations = LocationIndex(session, {deal.store_id for deal in deals if deal.local})
    subscriber_counts = Counter[UUID]()
    for search in session.execute(SEARCHES_QUERY.execution_options(yield_per=SEARCH_BATCH_SIZE)):
        deal = find_matching_deal(search, deals, locations)
        if deal is not None:
            yield NewNotification(
                user_id=search.user_id,
                subscriber_index=subscriber_counts[deal.id],
                kind=NotificationKind.SEARCH_MATCHED,
                is_push=True,
                is_email=False,
                product_id=deal.product_id,
                deal_id=deal.id,
                saved_search_id=search.id,
                search_query=search.query,
                item_title=deal.title,
                image_url=deal.image_url,
                store_name=deal.store.name,
                condition=deal.condition,
                local=deal.local,
                price_cents=deal.deal_price_cents,
            )
            subscriber_counts[deal.id] += 1


def find_matching_deal(
    search: RecordRow, deals: Sequence[RecordRow], locations: LocationIndex
) -> RecordRow | None:
    try:
        filters = SearchFilters.model_validate(search.filters)
    except ValidationError:
        # A saved search stores any filter values; the search route rejects these too.
        return None
    for deal in deals:
        text = ProductText(deal.title, deal.category, deal.brand, deal.part_number, deal.gtin)
        if (
            deal.published_at >= search.created_at
            and matches_search(text, deal.deal_price_cents, search.query, filters)
            and is_deal_available(
                deal, search.home_zip, locations, is_local_only=bool(filters.local)
            )
        ):
            return deal
    return None


def is_deal_available(
    deal: RecordRow, home_zip: str | None, locations: LocationIndex, *, is_local_only: bool
) -> bool:
    """A local-only search needs a known distance, so it matches nothing without `home_zip`."""
    if not deal.local:
        return not is_local_only
    if not is_local_only:
        return locations.is_near_home(deal.store_id, deal.location_id, home_zip)
    return home_zip is not None and locations.has_nearby_location(
        deal.store_id, deal.location_id, home_zip
    )


def load_recently_notified_searches(
    session: Session, user_ids: set[UUID], now: datetime
) -> set[tuple[UUID, UUID | None]]:
    rows = session.execute(
        select(Notification.user_id, Notification.saved_search_id).where(
            is_any_of(Notification.user_id, user_ids), Notification.created_at > now - COOLDOWN
        )
    )
    return {(user_id, search_id) for user_id, search_id in rows}
