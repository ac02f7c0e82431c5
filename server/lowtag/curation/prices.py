"""Offers that a curator enters or corrects, and the prices that wait for review."""

from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, BaseModel
from sqlalchemy import Select, exists, select, tuple_
from sqlalchemy.orm import Bundle, Session

from lowtag.catalog.inputs import OfferInput, WriteStatus
from lowtag.catalog.links import normalize_https_url
from lowtag.catalog.models import (
    Offer,
    OfferOrigin,
    PriceReview,
    Product,
    ReviewState,
    Store,
    StoreLocation,
)
from lowtag.catalog.queries import OFFER_ORDER, STORE_BUNDLE
from lowtag.catalog.service import build_product_not_found_error
from lowtag.catalog.writing import RETAINED_COLUMNS, lock_catalog, write_offers
from lowtag.core.errors import ConflictError, NotFoundError
from lowtag.core.pagination import decode_cursor, encode_cursor
from lowtag.core.schemas import Page
from lowtag.curation.catalog import get_store
from lowtag.curation.conflicts import require_expected_values
from lowtag.curation.schemas import (
    CuratorOffer,
    NewOffer,
    OfferCorrection,
    PageQuery,
    PriceReviewResponse,
)

MAX_LISTED_OFFER_COUNT = 200
PRODUCT_BUNDLE: Bundle[Product] = Bundle("product", Product.id, Product.title, Product.image_url)


class ReviewPosition(BaseModel):
    seen_at: AwareDatetime
    id: UUID


def select_prices(model: type[Offer] | type[PriceReview]) -> Select[*tuple[object, ...]]:
    return (
        select(*model.__table__.columns, STORE_BUNDLE, StoreLocation.name.label("location_name"))
        .join_from(model, Store, Store.id == model.store_id)
        .outerjoin(StoreLocation, StoreLocation.id == model.location_id)
    )


def list_offers(session: Session, product_id: UUID) -> list[CuratorOffer]:
    """Return the stores' own offers, cheapest first. A deal's offer changes with its deal."""
    statement = (
        select_prices(Offer)
        .where(Offer.product_id == product_id, Offer.deal_id.is_(None))
        .order_by(*OFFER_ORDER)
        .limit(MAX_LISTED_OFFER_COUNT)
    )
    return [CuratorOffer.model_validate(row) for row in session.execute(statement)]


def get_offer(session: Session, offer_id: UUID) -> CuratorOffer:
    statement = select_prices(Offer).where(Offer.id == offer_id, Offer.deal_id.is_(None))
    row = session.execute(statement).first()
    if row is None:
        raise NotFoundError("offer_not_found", f"No store's own offer has the id {offer_id}")
    return CuratorOffer.model_validate(row)


def add_offer(session: Session, product_id: UUID, offer: NewOffer, now: datetime) -> None:
    """Create the store's offer in this condition, unless it has one."""
    lock_catalog(session)
    get_store(session, offer.store_id)
    has_offer = exists().where(
        Offer.product_id == product_id,
        Offer.store_id == offer.store_id,
        Offer.condition == offer.condition,
        Offer.location_id.is_(None),
        Offer.deal_id.is_(None),
    )
    if session.scalar(select(has_offer)):
        raise ConflictError(
            "offer_exists", "The store already has an offer in this condition", field="store_id"
        )
    url = normalize_https_url(offer.url) if offer.url else None
    row = OfferInput(product_id=product_id, url=url, **offer.model_dump(exclude={"url"}))
    (result,) = write_offers(session, [row], now, OfferOrigin.CURATOR)
    if result.status is WriteStatus.REJECTED:
        raise build_product_not_found_error(product_id)


def correct_offer(
    session: Session, offer_id: UUID, correction: OfferCorrection, now: datetime
) -> None:
    lock_catalog(session)
    require_expected_values(get_offer(session, offer_id), correction.expected, "offer_changed")
    offer = session.execute(select(*RETAINED_COLUMNS).where(Offer.id == offer_id)).mappings().one()
    row = OfferInput(**offer, **correction.model_dump())
    write_offers(session, [row], now, OfferOrigin.CURATOR)


def list_price_reviews(session: Session, query: PageQuery) -> Page[PriceReviewResponse]:
    """Return the prices pending review, newest first."""
    statement = (
        select_prices(PriceReview)
        .add_columns(PRODUCT_BUNDLE)
        .join(Product, Product.id == PriceReview.product_id)
        .where(PriceReview.state == ReviewState.PENDING_REVIEW)
        .order_by(PriceReview.seen_at.desc(), PriceReview.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        position = decode_cursor(query.cursor, ReviewPosition)
        statement = statement.where(
            tuple_(PriceReview.seen_at, PriceReview.id) < (position.seen_at, position.id)
        )
    rows = session.execute(statement).all()
    reviews = [PriceReviewResponse.model_validate(row) for row in rows[: query.limit]]
    next_cursor = None
    if len(rows) > query.limit:
        next_cursor = encode_cursor(ReviewPosition(seen_at=reviews[-1].seen_at, id=reviews[-1].id))
    return Page[PriceReviewResponse](items=reviews, next_cursor=next_cursor)
