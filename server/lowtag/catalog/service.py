"""Reads a product with its offers."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from lowtag.catalog.codes import format_upc, list_gtin_candidates
from lowtag.catalog.models import Condition, Offer, Product, Store
from lowtag.catalog.queries import STORE_BUNDLE, select_compared_offers
from lowtag.catalog.schemas import OfferResponse, ProductResponse
from lowtag.core.errors import InvalidInputError, NotFoundError
from lowtag.insights.rating import rate_price

PRODUCT_QUERY = select(Product.__table__).where(Product.id == bindparam("product_id"))

COMPARED_OFFERS = select_compared_offers(
    Offer.product_id == bindparam("product_id"), bindparam("now")
).subquery()
OFFERS_QUERY = (
    select(COMPARED_OFFERS, STORE_BUNDLE)
    .join(Store, Store.id == COMPARED_OFFERS.c.store_id)
    .order_by(COMPARED_OFFERS.c.position)
)


def build_product_not_found_error(product_id: UUID) -> NotFoundError:
    return NotFoundError("product_not_found", f"No product has the id {product_id}")


def get_product(session: Session, product_id: UUID, now: datetime) -> ProductResponse:
    product = session.execute(PRODUCT_QUERY, {"product_id": product_id}).first()
    if product is None:
        raise build_product_not_found_error(product_id)
    offers = [
        OfferResponse.model_validate({**row._mapping, "url": row.url or row.store.website_url})
        for row in session.execute(OFFERS_QUERY, {"product_id": product_id, "now": now})
    ]
    # The stored summary includes a deal that has ended until the worker's next sweep.
    in_stock_totals = [offer.total_cents for offer in offers if offer.in_stock]
    lowest_new_cents = min(
        (
            offer.total_cents
            for offer in offers
            if offer.in_stock and offer.condition is Condition.NEW
        ),
        default=None,
    )
    return ProductResponse(
        id=product.id,
        title=product.title,
        brand=product.brand,
        part_number=product.part_number,
        upc=product.gtin and format_upc(product.gtin),
        category=product.category,
        image_url=product.image_url,
        lowest_price_cents=min(in_stock_totals, default=None),
        offer_count=len(in_stock_totals),
        price_rating=rate_price(lowest_new_cents, Condition.NEW, product.recent_steps, now),
        offers=offers,
    )


def find_product_id_by_gtin(session: Session, gtins: list[str]) -> UUID | None:
    """Return the product of the first of `gtins` that the catalog has."""
    for gtin in gtins:
        product_id = session.scalar(select(Product.id).where(Product.gtin == gtin))
        if product_id is not None:
            return product_id
    return None


def get_product_by_code(session: Session, code: str, now: datetime) -> ProductResponse:
    candidates = list_gtin_candidates(code)
    if not candidates:
        raise InvalidInputError(
            "invalid_code", "code is not a UPC, EAN or GTIN with a valid check digit", field="code"
        )
    product_id = find_product_id_by_gtin(session, candidates)
    if product_id is None:
        raise NotFoundError(
            "product_not_found", f"No product has the code {format_upc(candidates[0])}"
        )
    return get_product(session, product_id, now)
