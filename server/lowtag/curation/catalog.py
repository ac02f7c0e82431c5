"""Stores and products that a curator enters or edits."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from lowtag.catalog import stores
from lowtag.catalog.codes import build_part_key, format_upc, normalize_gtin
from lowtag.catalog.links import normalize_https_url
from lowtag.catalog.models import Listing, Product, Store, StoreLocation
from lowtag.catalog.service import build_product_not_found_error
from lowtag.catalog.writing import lock_catalog
from lowtag.core.errors import ConflictError, InvalidInputError, NotFoundError
from lowtag.curation.conflicts import require_expected_values
from lowtag.curation.schemas import (
    CuratorProduct,
    CuratorProductFields,
    CuratorStoreFields,
    ProductUpdate,
    StoreUpdate,
)
from lowtag.media.urls import normalize_image_url
from lowtag.search.indexing import refresh_search_documents


def get_store(session: Session, store_id: UUID) -> Store:
    store = session.get(Store, store_id)
    if store is None:
        raise NotFoundError("store_not_found", f"No store has the id {store_id}", field="store_id")
    return store


def create_store(session: Session, fields: CuratorStoreFields) -> Store:
    return stores.create_store(
        session,
        fields.name,
        website_url=fields.website_url,
        kind=fields.kind,
        alerts_supported=fields.alerts_supported,
        logo_url=normalize_image_url(fields.logo_url, "logo_url"),
    )


def update_store(session: Session, store_id: UUID, fields: StoreUpdate) -> Store:
    lock_catalog(session)
    store = get_store(session, store_id)
    require_expected_values(store, fields.expected, "store_changed")
    name = stores.normalize_store_name(fields.name)
    store.name = name
    store.website_url = normalize_https_url(fields.website_url, "website_url")
    store.logo_url = normalize_image_url(fields.logo_url, "logo_url")
    store.kind = fields.kind
    store.alerts_supported = fields.alerts_supported
    try:
        session.flush()
    except IntegrityError as error:
        raise ConflictError(
            "store_exists", f"Another store is named {name!r}", field="name"
        ) from error
    return store


def list_locations(session: Session, store_id: UUID) -> Sequence[StoreLocation]:
    return session.scalars(
        select(StoreLocation)
        .where(StoreLocation.store_id == store_id)
        .order_by(StoreLocation.state, StoreLocation.city, StoreLocation.name)
    ).all()


def get_product(session: Session, product_id: UUID) -> CuratorProduct:
    product = load_product(session, product_id)
    return CuratorProduct(
        id=product.id,
        title=product.title,
        brand=product.brand,
        part_number=product.part_number,
        upc=product.gtin and format_upc(product.gtin),
        category=product.category,
        image_url=product.image_url,
    )


def create_product(session: Session, fields: CuratorProductFields) -> CuratorProduct:
    """Create a product without offers, unless its codes identify an existing one."""
    lock_catalog(session)
    return save_product(session, Product(), fields)


def update_product(session: Session, product_id: UUID, fields: ProductUpdate) -> CuratorProduct:
    """Apply the edit. From then on, an import fills only the product's empty fields."""
    lock_catalog(session)
    require_expected_values(get_product(session, product_id), fields.expected, "product_changed")
    session.execute(
        update(Listing).where(Listing.product_id == product_id).values(is_primary=False)
    )
    return save_product(session, load_product(session, product_id), fields)


def load_product(session: Session, product_id: UUID) -> Product:
    product = session.get(Product, product_id, populate_existing=True)
    if product is None:
        raise build_product_not_found_error(product_id)
    return product


def save_product(
    session: Session, product: Product, fields: CuratorProductFields
) -> CuratorProduct:
    gtin = normalize_gtin(fields.upc) if fields.upc else None
    if fields.upc and gtin is None:
        raise InvalidInputError(
            "invalid_upc", "upc is not a UPC, EAN or GTIN with a valid check digit", field="upc"
        )
    part_key = build_part_key(fields.brand, fields.part_number)
    # Only a changed code is checked, since an import may give two products one part number.
    if gtin and gtin != product.gtin:
        reject_duplicate_product(session, Product.gtin == gtin, "upc")
    if part_key and part_key != product.part_key:
        has_part_key = Product.part_key == part_key
        # Two GTINs are two products, whatever their part numbers.
        is_same_part = has_part_key & Product.gtin.is_(None) if gtin else has_part_key
        reject_duplicate_product(session, is_same_part, "part_number")
    product.image_url = normalize_image_url(fields.image_url, "image_url")
    product.title = fields.title
    product.brand = fields.brand or None
    product.part_number = fields.part_number or None
    product.part_key = part_key
    product.gtin = gtin
    product.category = fields.category
    session.add(product)
    session.flush()
    refresh_search_documents(session, {product.id})
    return get_product(session, product.id)


def reject_duplicate_product(session: Session, condition: ColumnElement[bool], field: str) -> None:
    product_id = session.scalar(select(Product.id).where(condition).limit(1))
    if product_id is not None:
        raise ConflictError("product_exists", f"Product {product_id} has this {field}", field=field)
