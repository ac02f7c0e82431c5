"""What curators do to deals: create, update, publish, expire and feature."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from lowtag.catalog.links import normalize_https_url
from lowtag.catalog.models import Product, Store, StoreKind, StoreLocation
from lowtag.catalog.writing import lock_catalog
from lowtag.core.errors import ConflictError, InvalidInputError, NotFoundError
from lowtag.deals.models import Deal, DealState
from lowtag.deals.offers import synchronize_offers
from lowtag.deals.rules import get_deal_state, require_future_expiry
from lowtag.deals.schemas import DealFields
from lowtag.media.urls import normalize_image_url

REQUIRED_TO_PUBLISH = ("title", "store_id", "deal_price_cents")


def create_deal(
    session: Session, fields: DealFields, curator_id: UUID | None, now: datetime
) -> Deal:
    """Create a draft."""
    deal = Deal(curator_id=curator_id, state=DealState.DRAFT, created_at=now, version=1)
    assign_fields(session, deal, fields.model_dump(), now)
    session.add(deal)
    session.flush()
    return deal


def update_deal(
    session: Session, deal_id: UUID, fields: DealFields, version: int, now: datetime
) -> Deal:
    """Apply the fields that are set, unless the deal changed since the curator read `version`."""
    deal = lock_deal(session, deal_id)
    require_version(deal, version)
    # A deal that has ended returns to the feed only by being published again.
    deal.state = get_deal_state(deal.state, deal.expires_at, now)
    assign_fields(session, deal, fields.model_dump(exclude_unset=True), now)
    if deal.published_at is not None:
        check_required_fields(deal)
        is_scheduled = deal.published_at > now or deal.starts_at > now
        if deal.state is DealState.LIVE and is_scheduled:
            deal.published_at = max(deal.starts_at, now)
    return save_edit(session, deal, now)


def publish_deal(session: Session, deal_id: UUID, now: datetime) -> Deal:
    """Put a draft or an expired deal at the top of the feed, from its `starts_at` on."""
    deal = lock_deal(session, deal_id)
    if get_deal_state(deal.state, deal.expires_at, now) is DealState.LIVE:
        return deal
    check_required_fields(deal)
    require_future_expiry(deal.expires_at, now)
    deal.state = DealState.LIVE
    deal.price_changed = False
    deal.published_at = max(deal.starts_at, now)
    return save_edit(session, deal, now)


def expire_deal(session: Session, deal_id: UUID, now: datetime) -> Deal:
    deal = lock_deal(session, deal_id)
    if deal.state is DealState.DRAFT:
        raise ConflictError("deal_not_published", "A draft cannot be expired")
    if deal.state is DealState.EXPIRED:
        return deal
    deal.state = DealState.EXPIRED
    deal.expires_at = min(deal.expires_at or now, now)
    return save_edit(session, deal, now)


def feature_deal(session: Session, deal_id: UUID, featured: bool) -> Deal:
    deal = lock_deal(session, deal_id)
    if deal.featured != featured:
        deal.featured = featured
        deal.version += 1
        session.flush()
    return deal


def lock_deal(session: Session, deal_id: UUID) -> Deal:
    """Load a deal under the catalog's write lock, since editing it can write an offer."""
    lock_catalog(session)
    deal = session.get(Deal, deal_id, populate_existing=True)
    if deal is None:
        raise NotFoundError("deal_not_found", f"No deal has the id {deal_id}")
    return deal


def require_version(deal: Deal, version: int) -> None:
    if deal.version != version:
        raise ConflictError(
            "deal_changed", f"The deal is at version {deal.version}, not {version}", field="version"
        )


def save_edit(session: Session, deal: Deal, now: datetime) -> Deal:
    deal.version += 1
    session.flush()
    if deal.state is not DealState.DRAFT:
        synchronize_offers(session, [deal.id], now)
    return deal


def assign_fields(session: Session, deal: Deal, values: dict[str, object], now: datetime) -> None:
    if "starts_at" in values:
        values["starts_at"] = values["starts_at"] or now
    with session.no_autoflush:
        for name, value in values.items():
            setattr(deal, name, value)
        normalize_text_fields(deal)
        check_references(session, deal)
    if deal.starts_at > now and deal.expires_at is not None and deal.expires_at <= deal.starts_at:
        raise InvalidInputError(
            "expiry_before_start", "expires_at must be later than starts_at", field="expires_at"
        )
    store = deal.store_id and session.get(Store, deal.store_id)
    if deal.location_id or (store and store.kind is StoreKind.LOCAL):
        deal.local = True


def normalize_text_fields(deal: Deal) -> None:
    deal.coupon_code = deal.coupon_code or None
    deal.source_site = deal.source_site or None
    deal.url = normalize_https_url(deal.url) if deal.url else None
    deal.image_url = normalize_image_url(deal.image_url, "image_url")


def check_references(session: Session, deal: Deal) -> None:
    for name, model in (("product_id", Product), ("store_id", Store)):
        value = getattr(deal, name)
        if value is not None and session.get(model, value) is None:
            raise InvalidInputError("unknown_reference", f"{name} {value} is unknown", field=name)
    if deal.location_id is not None:
        location = session.get(StoreLocation, deal.location_id)
        if location is None or location.store_id != deal.store_id:
            raise InvalidInputError(
                "unknown_reference",
                f"location_id {deal.location_id} is not a location of the deal's store",
                field="location_id",
            )


def check_required_fields(deal: Deal) -> None:
    for name in REQUIRED_TO_PUBLISH:
        if not getattr(deal, name):
            raise InvalidInputError("deal_incomplete", f"A published deal needs {name}", field=name)
