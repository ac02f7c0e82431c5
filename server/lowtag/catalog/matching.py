"""Matches the rows of a batch to products, creating those that are new."""

from collections import defaultdict
from collections.abc import Sequence
from hashlib import sha256
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from lowtag.catalog.bulk import is_any_of, load_records, save_records
from lowtag.catalog.codes import build_part_key
from lowtag.catalog.inputs import OfferInput, WriteResult, WriteStatus
from lowtag.catalog.models import Category, Listing, Product
from lowtag.catalog.records import ListingRecord, ProductRecord

SKU_KEY_PREFIX = "sku:"


def build_listing_key(row: OfferInput) -> str:
    """Return what identifies `row` in its store's next file."""
    if row.store_sku:
        return SKU_KEY_PREFIX + row.store_sku
    if row.gtin:
        return f"gtin:{row.gtin}"
    description = repr((row.title, row.brand, row.part_number, row.url))
    return f"text:{sha256(description.encode()).hexdigest()[:32]}"


class ProductMatcher:
    """Loads the candidates of a batch's rows, matches in memory and saves the changes."""

    def __init__(self, session: Session) -> None:
        self.session = session
        self.products: dict[UUID, ProductRecord] = {}
        self.products_by_gtin: dict[str, ProductRecord] = {}
        self.product_ids_by_part_key: defaultdict[str, set[UUID]] = defaultdict(set)
        self.listings: dict[tuple[UUID, str], ListingRecord] = {}
        self.store_product_pairs_with_sku: set[tuple[UUID, UUID]] = set()

        self.created_product_ids: set[UUID] = set()
        self.changed_products: dict[UUID, ProductRecord] = {}
        self.changed_listings: dict[tuple[UUID, str], ListingRecord] = {}
        self.former_listings: list[ListingRecord] = []

    def load_candidates(self, rows: Sequence[OfferInput]) -> None:
        """Add to `products` every product that `rows` can match. Call it before `match_row`."""
        if not rows:
            return
        self.load_by_identifier(rows)
        self.load_by_part_key([row for row in rows if self.find_by_identifier(row) is None])

    def load_by_identifier(self, rows: Sequence[OfferInput]) -> None:
        listings = load_records(
            self.session,
            Listing,
            ListingRecord,
            is_any_of(Listing.store_id, {row.store_id for row in rows}),
            is_any_of(Listing.key, {build_listing_key(row) for row in rows}),
        )
        for listing in listings:
            self.add_listing(listing)
        product_ids = {listing.product_id for listing in listings}
        product_ids.update(row.product_id for row in rows if row.product_id)
        gtins = {row.gtin for row in rows if row.gtin}
        product_filter = is_any_of(Product.id, product_ids) | is_any_of(Product.gtin, gtins)
        for product in load_records(self.session, Product, ProductRecord, product_filter):
            self.add_product(product)

    def load_by_part_key(self, rows: Sequence[OfferInput]) -> None:
        part_keys = {build_part_key(row.brand, row.part_number) for row in rows} - {None}
        if not part_keys:
            return
        product_filter = is_any_of(Product.part_key, part_keys)
        products = load_records(self.session, Product, ProductRecord, product_filter)
        for product in products:
            self.add_product(product)
        listing_filter = is_any_of(Listing.product_id, [product.id for product in products])
        for listing in load_records(self.session, Listing, ListingRecord, listing_filter):
            self.add_listing(listing)

    def add_product(self, product: ProductRecord) -> None:
        self.products[product.id] = product
        if product.gtin:
            self.products_by_gtin[product.gtin] = product
        if product.part_key:
            self.product_ids_by_part_key[product.part_key].add(product.id)

    def add_listing(self, listing: ListingRecord) -> None:
        self.listings[listing.store_id, listing.key] = listing
        if listing.key.startswith(SKU_KEY_PREFIX):
            self.store_product_pairs_with_sku.add((listing.store_id, listing.product_id))

    def match_row(self, row: OfferInput) -> WriteResult:
        """Return the row's product and what happened to it, or the row's rejection."""
        if row.product_id is not None:
            if row.product_id not in self.products:
                return WriteResult(WriteStatus.REJECTED, cause=f"no product {row.product_id}")
            return WriteResult(WriteStatus.UNCHANGED, row.product_id)

        product = self.find_product(row)
        if product is not None:
            listing = self.link_listing(row, product, is_primary=False)
            # A dated row may be older than the description, so it only fills gaps.
            may_replace = listing.is_primary and row.seen_at is None
            is_changed = self.describe_product(product, row, may_replace)
            return WriteResult(
                WriteStatus.UPDATED if is_changed else WriteStatus.UNCHANGED, product.id
            )
        if not row.title:
            return WriteResult(
                WriteStatus.REJECTED, cause="the row has no title and matches no product"
            )
        product = ProductRecord(uuid4(), title="")
        self.created_product_ids.add(product.id)
        self.describe_product(product, row, may_replace=True)
        self.link_listing(row, product, is_primary=True)
        return WriteResult(WriteStatus.CREATED, product.id)

    def find_product(self, row: OfferInput) -> ProductRecord | None:
        return self.find_by_identifier(row) or self.find_by_part_key(row)

    def find_by_identifier(self, row: OfferInput) -> ProductRecord | None:
        if row.gtin and row.gtin in self.products_by_gtin:
            return self.products_by_gtin[row.gtin]
        listing = self.listings.get((row.store_id, build_listing_key(row)))
        return None if listing is None else self.products[listing.product_id]

    def find_by_part_key(self, row: OfferInput) -> ProductRecord | None:
        part_key = build_part_key(row.brand, row.part_number)
        if part_key is None or len(self.product_ids_by_part_key[part_key]) != 1:
            return None
        (product_id,) = self.product_ids_by_part_key[part_key]
        product = self.products[product_id]
        # No product has the row's GTIN, so a GTIN on both sides is a contradiction.
        if row.gtin and product.gtin:
            return None
        if row.store_sku and (row.store_id, product_id) in self.store_product_pairs_with_sku:
            return None
        return product

    def link_listing(
        self, row: OfferInput, product: ProductRecord, is_primary: bool
    ) -> ListingRecord:
        key = build_listing_key(row)
        listing = self.listings.get((row.store_id, key))
        if listing is not None:
            if listing.product_id == product.id:
                return listing
            self.former_listings.append(listing)
        listing = ListingRecord(row.store_id, key, product.id, is_primary)
        self.add_listing(listing)
        self.changed_listings[row.store_id, key] = listing
        return listing

    def describe_product(self, product: ProductRecord, row: OfferInput, may_replace: bool) -> bool:
        """Fill the product's empty fields from `row`, and return whether any field changed."""
        is_changed = False
        for name in ("title", "brand", "part_number", "image_url", "category"):
            new_value, value = getattr(row, name), getattr(product, name)
            is_empty = not value or value is Category.OTHER
            if new_value and new_value != value and (is_empty or may_replace):
                setattr(product, name, new_value)
                is_changed = True
        if row.gtin and not product.gtin:
            product.gtin = row.gtin
            is_changed = True
        if is_changed:
            if product.part_key:
                self.product_ids_by_part_key[product.part_key].discard(product.id)
            product.part_key = build_part_key(product.brand, product.part_number)
            self.add_product(product)
            self.changed_products[product.id] = product
        return is_changed

    def list_moved_skus(self) -> list[tuple[UUID, str, UUID]]:
        """Return (store_id, store_sku, former product_id) of SKUs that a GTIN moved elsewhere."""
        return [
            (former.store_id, former.key.removeprefix(SKU_KEY_PREFIX), former.product_id)
            for former in self.former_listings
            if self.listings[former.store_id, former.key].product_id != former.product_id
        ]

    def save_changes(self) -> None:
        save_records(self.session, Product, self.changed_products.values())
        save_records(self.session, Listing, self.changed_listings.values())
