"""Stores, products, offers and price history. Only `lowtag.catalog.writing` writes offers."""

import enum
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    JSON,
    BigInteger,
    DateTime,
    ForeignKey,
    Index,
    UniqueConstraint,
    func,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from lowtag.core.database import Model

MAX_PRICE_CENTS = 999_999_999
"""The largest price or shipping cost. The sum of two still fits a 32-bit column."""


class Category(enum.StrEnum):
    LAPTOPS = "laptops"
    TABLETS = "tablets"
    TVS = "tvs"
    SMARTPHONES = "smartphones"
    APPAREL = "apparel"
    SHOES = "shoes"
    HOME = "home"
    OTHER = "other"


class Condition(enum.StrEnum):
    NEW = "new"
    OPEN_BOX = "open_box"
    REFURBISHED = "refurbished"
    USED = "used"


class StoreKind(enum.StrEnum):
    ONLINE = "online"
    LOCAL = "local"
    BOTH = "both"


class OfferOrigin(enum.StrEnum):
    IMPORT = "import"
    RECHECK = "recheck"
    CURATOR = "curator"
    DEAL = "deal"


class ReviewState(enum.StrEnum):
    PENDING_REVIEW = "pending_review"
    REJECTED = "rejected"


class Store(Model):
    __tablename__ = "stores"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    kind: Mapped[StoreKind]
    alerts_supported: Mapped[bool]
    website_url: Mapped[str]
    logo_url: Mapped[str | None]


Index("stores_lower_name_key", func.lower(Store.name), unique=True)


class StoreLocation(Model):
    __tablename__ = "store_locations"
    __table_args__ = (UniqueConstraint("store_id", "store_code"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    store_code: Mapped[str]
    name: Mapped[str]
    address: Mapped[str]
    city: Mapped[str]
    state: Mapped[str]
    zip: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]


class Product(Model):
    __tablename__ = "products"
    __table_args__ = (
        # A partial index is no foreign key target, so setting `gtin` never blocks on the
        # key-share locks of rows that reference the product.
        Index("products_gtin_key", "gtin", unique=True, postgresql_where=text("gtin IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    title: Mapped[str]
    brand: Mapped[str | None]
    part_number: Mapped[str | None]
    part_key: Mapped[str | None] = mapped_column(index=True)
    """The normalized brand and part number, from `build_part_key`."""
    gtin: Mapped[str | None]
    """GTIN-14."""
    category: Mapped[Category]
    image_url: Mapped[str | None]

    # A summary of the in-stock offers. The `lowest_` columns are null when there is none.
    offer_count: Mapped[int] = mapped_column(server_default="0")
    lowest_total_cents: Mapped[int | None]
    lowest_store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id"))
    lowest_condition: Mapped[Condition | None]
    lowest_local: Mapped[bool | None]

    recent_steps: Mapped[list[tuple[int, int | None]] | None] = mapped_column(JSON)
    """The lowest new total since 90 days before the last write, as `rate_price` reads it."""


class Listing(Model):
    """Links a store's identifier to a product, also while the store names no price for it."""

    __tablename__ = "listings"

    key: Mapped[str] = mapped_column(primary_key=True)
    """From `build_listing_key`. It leads the primary key, since a store can have millions."""
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True)
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), index=True)
    is_primary: Mapped[bool]
    """This listing created the product, so its rows may replace the product's description."""


class OfferColumns:
    """The columns that an offer shares with a price held for review."""

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), index=True)
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    location_id: Mapped[UUID | None] = mapped_column(ForeignKey("store_locations.id"))
    store_sku: Mapped[str | None]
    """The store's own id of the item."""
    condition: Mapped[Condition]
    price_cents: Mapped[int]
    shipping_cents: Mapped[int | None]
    """Null when shipping is not listed, which counts as 0."""
    in_stock: Mapped[bool]
    url: Mapped[str | None]
    origin: Mapped[OfferOrigin]
    seen_at: Mapped[datetime]


class Offer(OfferColumns, Model):
    __tablename__ = "offers"
    __table_args__ = (
        Index("offers_deal_id_idx", "deal_id", postgresql_where=text("deal_id IS NOT NULL")),
        # Finds an offer by its page. The catalog's migration defines the function.
        Index(
            "offers_url_hash_idx",
            text("hash_offer_url(url)"),
            postgresql_where=text("url IS NOT NULL"),
        ),
        Index("offers_row_hash_idx", "row_hash", postgresql_where=text("row_hash IS NOT NULL")),
        Index(
            "offers_next_price_at_idx",
            "next_price_at",
            postgresql_where=text("next_price_at IS NOT NULL"),
        ),
    )

    local: Mapped[bool]
    created_at: Mapped[datetime]
    """When the offer was first written. Its earlier history is backfilled."""
    listed_at: Mapped[datetime]
    """When a write last named this offer, even with a rejected price. Snapshots read it."""
    deal_id: Mapped[UUID | None]
    ends_at: Mapped[datetime | None]
    """When the deal ends. From then on the offer is in no comparison."""
    row_hash: Mapped[int | None] = mapped_column(BigInteger)
    """The hash of the undated imported row that the offer equals. Any other write clears it."""
    row_line: Mapped[int | None]
    """The line at which an import last found that row repeated."""

    # The schedule of a sale, as in `OfferInput`. `apply_scheduled_prices` carries it out.
    next_price_at: Mapped[datetime | None]
    next_price_cents: Mapped[int | None]
    next_price_ends_at: Mapped[datetime | None]


class PriceReview(OfferColumns, Model):
    """An implausibly low price. It is not an offer unless a curator accepts it."""

    __tablename__ = "price_reviews"
    __table_args__ = (Index(None, "seen_at", "id"),)

    median_price_cents: Mapped[int]
    state: Mapped[ReviewState]


class PricePoint(Model):
    """An offer's state from `at` until its next point."""

    __tablename__ = "price_points"

    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id"), primary_key=True)
    at: Mapped[datetime] = mapped_column(primary_key=True)
    store_id: Mapped[UUID]
    condition: Mapped[Condition]
    price_cents: Mapped[int]
    shipping_cents: Mapped[int | None]
    in_stock: Mapped[bool]
    confirmation_times: Mapped[list[datetime]] = mapped_column(
        ARRAY(DateTime(timezone=True)), server_default="{}"
    )
    """The times of later dated rows with this state, so that backfills merge in any order."""


class PriceChange(Model):
    """A queue of changed offers for the alert worker. `previous_` is null for a new offer."""

    __tablename__ = "price_changes"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    product_id: Mapped[UUID]
    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id"))
    previous_price_cents: Mapped[int | None]
    previous_shipping_cents: Mapped[int | None]
    previous_in_stock: Mapped[bool | None]
    changed_at: Mapped[datetime]
