"""Create stores, products, offers and price history."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

# Two URLs of one page get one hash: it ignores "www.", a trailing slash, the fragment, tracking
# parameters and the order of the others. After changing it, reindex offers_url_hash_idx.
HASH_OFFER_URL_FUNCTION = """
CREATE FUNCTION hash_offer_url(url text) RETURNS bigint
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
    address text := replace(split_part(url, '#', 1), 'https://www.', 'https://');
    page text := split_part(address, '?', 1);
    hash bigint := hashtextextended(rtrim(page, '/'), 0);
    parameter text;
    name text;
BEGIN
    FOREACH parameter IN ARRAY string_to_array(substr(address, length(page) + 2), '&') LOOP
        name := lower(split_part(parameter, '=', 1));
        CONTINUE WHEN split_part(name, '_', 1) IN (
            'utm', 'mc', 'gad', 'pk', 'mtm', 'cm', 'wpa', 'aff', 'ref'
        ) OR name IN (
            '', 'gclid', 'gclsrc', 'gbraid', 'wbraid', 'dclid', 'srsltid', '_ga', '_gl', 'fbclid',
            'igshid', 'msclkid', 'ttclid', 'twclid', 'yclid', 'irclickid', 'irgwc', 'cjevent',
            'cjdata', 'awc', 'clickid', 'affid', 'affiliate', 'ranmid', 'raneaid', 'ransiteid',
            'tag', 'ascsubtag', 'linkcode', 'referrer', 'cmp', 'cmpid', 'campaign', 'source'
        );
        hash := hash # hashtextextended(parameter, 1);
    END LOOP;
    RETURN hash;
END $$
"""


def upgrade() -> None:
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("alerts_supported", sa.Boolean(), nullable=False),
        sa.Column("website_url", sa.Text(), nullable=False),
        sa.Column("logo_url", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "stores_lower_name_key", "stores", [sa.literal_column("lower(name)")], unique=True
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=True),
        sa.Column("part_number", sa.Text(), nullable=True),
        sa.Column("part_key", sa.Text(), nullable=True),
        sa.Column("gtin", sa.Text(), nullable=True),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("offer_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("lowest_total_cents", sa.Integer(), nullable=True),
        sa.Column("lowest_store_id", sa.Uuid(), nullable=True),
        sa.Column("lowest_condition", sa.String(32), nullable=True),
        sa.Column("recent_steps", sa.JSON(), nullable=True),
        sa.Column("lowest_local", sa.Boolean(), nullable=True),
        sa.ForeignKeyConstraint(["lowest_store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "products_gtin_key",
        "products",
        ["gtin"],
        unique=True,
        postgresql_where=sa.text("gtin IS NOT NULL"),
    )
    op.create_index("products_part_key_idx", "products", ["part_key"])
    op.create_table(
        "store_locations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("store_code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("zip", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("store_id", "store_code"),
    )
    op.create_table(
        "listings",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("is_primary", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"]),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("key", "store_id"),
    )
    op.create_index("listings_product_id_idx", "listings", ["product_id"])
    op.create_table(
        "offers",
        sa.Column("local", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("listed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=True),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("row_hash", sa.BigInteger(), nullable=True),
        sa.Column("row_line", sa.Integer(), nullable=True),
        sa.Column("next_price_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_price_cents", sa.Integer(), nullable=True),
        sa.Column("next_price_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=True),
        sa.Column("store_sku", sa.Text(), nullable=True),
        sa.Column("condition", sa.String(32), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("shipping_cents", sa.Integer(), nullable=True),
        sa.Column("in_stock", sa.Boolean(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("origin", sa.String(32), nullable=False),
        sa.Column("seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["location_id"], ["store_locations.id"]),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"]),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    for column in ("deal_id", "row_hash", "next_price_at"):
        op.create_index(
            f"offers_{column}_idx",
            "offers",
            [column],
            postgresql_where=sa.text(f"{column} IS NOT NULL"),
        )
    op.create_index("offers_product_id_idx", "offers", ["product_id"])
    op.execute(HASH_OFFER_URL_FUNCTION)
    op.create_index(
        "offers_url_hash_idx",
        "offers",
        [sa.text("hash_offer_url(url)")],
        postgresql_where=sa.text("url IS NOT NULL"),
    )
    op.create_table(
        "price_reviews",
        sa.Column("median_price_cents", sa.Integer(), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=True),
        sa.Column("store_sku", sa.Text(), nullable=True),
        sa.Column("condition", sa.String(32), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("shipping_cents", sa.Integer(), nullable=True),
        sa.Column("in_stock", sa.Boolean(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("origin", sa.String(32), nullable=False),
        sa.Column("seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["location_id"], ["store_locations.id"]),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"]),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("price_reviews_product_id_idx", "price_reviews", ["product_id"])
    op.create_index("price_reviews_seen_at_id_idx", "price_reviews", ["seen_at", "id"])
    op.create_table(
        "price_changes",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("previous_price_cents", sa.Integer(), nullable=True),
        sa.Column("previous_shipping_cents", sa.Integer(), nullable=True),
        sa.Column("previous_in_stock", sa.Boolean(), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "price_points",
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("condition", sa.String(32), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("shipping_cents", sa.Integer(), nullable=True),
        sa.Column("in_stock", sa.Boolean(), nullable=False),
        sa.Column(
            "confirmation_times",
            sa.ARRAY(sa.DateTime(timezone=True)),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"]),
        sa.PrimaryKeyConstraint("product_id", "offer_id", "at"),
    )
    # Free space in each page lets price updates stay in place, without new index entries.
    op.execute("ALTER TABLE offers SET (fillfactor = 70)")
    op.execute("ALTER TABLE products SET (fillfactor = 85)")
