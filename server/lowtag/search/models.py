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
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from lowtag.core.database import Model
from lowtag.search.buckets import BUCKETS_PER_PRICE_RANGE
from lowtag.search.terms import PRICE_PREFIX

MATCHING_WEIGHT = ":1A"
"""Marks the terms that decide whether a product matches. The others only rank it."""
TERMS_INDEX = "ts_filter(terms, '{a}')"
RANK_INDEX = "prefix_terms(rank_bucket, terms || price_term)"
PRICE_INDEX = f"prefix_terms(price_bucket, {TERMS_INDEX})"
INDEXED_EXPRESSIONS = {
    "search_documents_terms_idx": TERMS_INDEX,
    "search_documents_rank_idx": RANK_INDEX,
    "search_documents_price_idx": PRICE_INDEX,
}
PRICE_TERM = f"'{PRICE_PREFIX}' || (price_bucket / {BUCKETS_PER_PRICE_RANGE})::text"


class SearchDocument(Model):
    """One product's terms and sort keys. `refresh_search_documents` is the only writer."""

    __tablename__ = "search_documents"
    __table_args__ = tuple(
        Index(name, text(expression), postgresql_using="gin", postgresql_with={"fastupdate": "off"})
        for name, expression in INDEXED_EXPRESSIONS.items()
    )

    product_id: Mapped[UUID] = mapped_column(
        ForeignKey("products.id", ondelete="CASCADE"), primary_key=True
    )
    terms_hash: Mapped[int] = mapped_column(BigInteger)
    """A hash of what the terms are derived from, which tells whether they are current."""
    rank_bucket: Mapped[int] = mapped_column(SmallInteger)
    rank_key: Mapped[int]
    price_cents: Mapped[int] = mapped_column(BigInteger)
    """The product's lowest price, or `NO_PRICE_CENTS` when nothing is in stock."""
    price_bucket: Mapped[int] = mapped_column(SmallInteger)
    terms: Mapped[str] = mapped_column(TSVECTOR)
    """All `ProductTerms`, and the stores that have the product for pickup."""
    price_term: Mapped[str] = mapped_column(
        TSVECTOR, Computed(f"array_to_tsvector(ARRAY[{PRICE_TERM}])", True)
    )
    """Lets the rank index skip most products outside a price filter."""
    words: Mapped[str]
    """The words alone, joined by spaces."""


class SearchWord(Model):
    """A key from `list_counted_keys`: a stem, another term that is no part number, or a prefix."""

    __tablename__ = "search_words"

    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    product_count: Mapped[int]
