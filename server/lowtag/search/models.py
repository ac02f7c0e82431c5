"""The search index. `prefix_terms` is a SQL function, defined in the migration."""

from uuid import UUID

from sqlalchemy import (
    BigInteger,
    Computed,
    ForeignKey,
    Index,
    SmallInteger,
    Text,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from lowtag.core.database import Model
from lowtag.search.buckets import BUCKETS_PER_PRICE_RANGE
from lowtag.search.terms import PRICE_PREFIX


class SearchDocument(Model):
    """One product's terms and sort keys. `refresh_search_documents` is the only writer."""

    __tablename__ = "search_documents"
    __table_args__ = (
        Index(
            "search_documents_rank_idx",
            text(
                "prefix_terms(rank_bucket, VARIADIC ARRAY[words, codes, ranking_terms, price_term])"
            ),
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
        Index(
            "search_documents_price_idx",
            text("prefix_terms(price_bucket, VARIADIC ARRAY[words, codes])"),
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
    )

    product_id: Mapped[UUID] = mapped_column(
        ForeignKey("products.id", ondelete="CASCADE"), primary_key=True
    )
    text_hash: Mapped[int] = mapped_column(BigInteger)
    """A hash of the product's indexed columns, which tells whether the terms are current."""
    # The three lists of `ProductTerms`, each joined by spaces.
    words: Mapped[str]
    codes: Mapped[str]
    ranking_terms: Mapped[str]
    price_term: Mapped[str] = mapped_column(
        Computed(f"'{PRICE_PREFIX}' || (price_bucket / {BUCKETS_PER_PRICE_RANGE})::text", True)
    )
    """Lets the rank index skip most products outside a price filter."""
    rank_bucket: Mapped[int] = mapped_column(SmallInteger)
    rank_key: Mapped[int]
    price_cents: Mapped[int] = mapped_column(BigInteger)
    """The product's lowest price, or `NO_PRICE_CENTS` when nothing is in stock."""
    price_bucket: Mapped[int] = mapped_column(SmallInteger)


class SearchWord(Model):
    """A stem of the catalog's vocabulary."""

    __tablename__ = "search_words"

    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    product_count: Mapped[int]
