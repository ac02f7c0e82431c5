"""Create the search index."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import TSVECTOR

revision = "0004"
down_revision = "0003"

# prefix_terms(7, 'usb cable') has the lexemes 7/usb and 7/cable.
# The high COST keeps the planner from evaluating the function in a sequential scan.
CREATE_PREFIX_TERMS = """
CREATE FUNCTION prefix_terms(bucket smallint, terms tsvector) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE STRICT COST 10000 AS $$
DECLARE
    prefix text := ' ' || bucket || '/';
BEGIN
    RETURN (prefix || array_to_string(tsvector_to_array(terms), prefix))::tsvector;
END
$$
"""


def upgrade() -> None:
    op.execute(CREATE_PREFIX_TERMS)
    op.create_table(
        "search_documents",
        sa.Column(
            "product_id",
            sa.Uuid,
            sa.ForeignKey("products.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("terms_hash", sa.BigInteger, nullable=False),
        sa.Column("rank_bucket", sa.SmallInteger, nullable=False),
        sa.Column("rank_key", sa.Integer, nullable=False),
        sa.Column("price_cents", sa.BigInteger, nullable=False),
        sa.Column("price_bucket", sa.SmallInteger, nullable=False),
        sa.Column("terms", TSVECTOR, nullable=False),
        sa.Column(
            "price_term",
            TSVECTOR,
            sa.Computed("array_to_tsvector(ARRAY['_price.' || (price_bucket / 7)::text])", True),
            nullable=False,
        ),
        sa.Column("words", sa.Text, nullable=False),
    )
    # Free space in each page lets a price change within a bucket skip the indexes.
    op.execute("ALTER TABLE search_documents SET (fillfactor = 85)")
    for name, expression in [
        ("search_documents_terms_idx", "ts_filter(terms, '{a}')"),
        (
            "search_documents_rank_idx",
            "prefix_terms(rank_bucket, terms || price_term)",
        ),
        ("search_documents_price_idx", "prefix_terms(price_bucket, ts_filter(terms, '{a}'))"),
    ]:
        # With fastupdate, every index lookup would scan the entries of the latest import.
        op.create_index(
            name,
            "search_documents",
            [sa.text(expression)],
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        )

    op.create_table(
        "search_words",
        sa.Column("word", sa.Text(collation="C"), primary_key=True),
        sa.Column("product_count", sa.Integer, nullable=False),
    )
