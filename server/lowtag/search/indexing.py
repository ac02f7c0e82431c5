"""Keeps the search index in step with the catalog, inside the writer's transaction."""

from collections import Counter
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from hashlib import blake2b
from operator import attrgetter
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from lowtag.catalog.bulk import build_row_source, get_driver_connection, is_any_of
from lowtag.catalog.models import Product
from lowtag.search.buckets import NO_PRICE_CENTS, calculate_rank, get_price_bucket
from lowtag.search.models import SearchDocument
from lowtag.search.terms import ProductText, extract_terms
from lowtag.search.vocabulary import add_word_counts

SELECT_PRODUCTS = select(
    Product.id,
    Product.title,
    Product.category,
    Product.brand,
    Product.part_number,
    Product.gtin,
    Product.lowest_total_cents,
    Product.offer_count,
    SearchDocument.text_hash,
    SearchDocument.rank_bucket,
    SearchDocument.price_cents,
).outerjoin(SearchDocument)

# COPY lets PostgreSQL index one row while Python derives the terms of the next.
COPY_DOCUMENTS = """
    COPY search_documents (
        product_id, rank_bucket, rank_key, price_cents, price_bucket,
        text_hash, words, codes, ranking_terms
    ) FROM STDIN
"""


@dataclass(slots=True)
class SortKeys:
    product_id: UUID
    rank_bucket: int
    rank_key: int
    price_cents: int
    price_bucket: int


@dataclass(slots=True)
class NewDocument:
    product: ProductText
    text_hash: int
    sort_keys: SortKeys


def refresh_search_documents(
    session: Session, product_ids: Collection[UUID], *, force: bool = False
) -> None:
    """Index the current text and price of `product_ids`. The caller holds the catalog's lock.

    Terms are derived only for a product whose text changed, or for all of them with `force`.
    """
    if not product_ids:
        return
    new_documents: list[NewDocument] = []
    outdated_product_ids: list[UUID] = []
    changed_sort_keys: list[SortKeys] = []
    statement = SELECT_PRODUCTS.where(is_any_of(Product.id, product_ids))
    for row in session.connection().execute(statement).all():
        product = ProductText(row.title, row.category, row.brand, row.part_number, row.gtin)
        text_hash = hash_product_text(product)
        price_cents = row.lowest_total_cents or NO_PRICE_CENTS
        rank = calculate_rank(product, row.offer_count, price_cents, text_hash)
        sort_keys = SortKeys(
            row.id, rank.bucket, rank.key, price_cents, get_price_bucket(price_cents)
        )
        if force or text_hash != row.text_hash:
            new_documents.append(NewDocument(product, text_hash, sort_keys))
            if row.text_hash is not None:
                outdated_product_ids.append(row.id)
        elif (rank.bucket, price_cents) != (row.rank_bucket, row.price_cents):
            changed_sort_keys.append(sort_keys)

    if new_documents:
        old_word_counts = delete_documents(session, outdated_product_ids)
        # The entries of a bucket are adjacent in its index, so this order touches fewer pages.
        new_documents.sort(key=attrgetter("sort_keys.rank_bucket", "sort_keys.price_bucket"))
        word_count_changes = insert_documents(session, new_documents)
        word_count_changes.subtract(old_word_counts)
        add_word_counts(session, word_count_changes)
    if changed_sort_keys:
        update_sort_keys(session, changed_sort_keys)


def hash_product_text(product: ProductText) -> int:
    fields = (product.title, product.category, product.brand, product.part_number, product.gtin)
    digest = blake2b("\0".join(field or "" for field in fields).encode(), digest_size=7).digest()
    return int.from_bytes(digest)


def delete_documents(session: Session, product_ids: Collection[UUID]) -> Counter[str]:
    """Return how many of the deleted documents had each word."""
    statement = (
        delete(SearchDocument)
        .where(is_any_of(SearchDocument.product_id, product_ids))
        .returning(SearchDocument.words)
    )
    word_lists = session.connection().scalars(statement)
    return Counter(word for words in word_lists for word in words.split())


def insert_documents(session: Session, documents: Sequence[NewDocument]) -> Counter[str]:
    """Return how many of `documents` have each word."""
    word_counts: Counter[str] = Counter()
    with get_driver_connection(session).cursor() as cursor, cursor.copy(COPY_DOCUMENTS) as copy:
        for document in documents:
            keys, terms = document.sort_keys, extract_terms(document.product)
            word_counts.update(terms.words)
            copy.write_row(
                (
                    *(keys.product_id, keys.rank_bucket, keys.rank_key),
                    *(keys.price_cents, keys.price_bucket, document.text_hash),
                    *map(" ".join, (terms.words, terms.codes, terms.ranking_terms)),
                )
            )
    return word_counts


def update_sort_keys(session: Session, sort_keys: Sequence[SortKeys]) -> None:
    source = build_row_source(SearchDocument, sort_keys)
    session.connection().execute(
        update(SearchDocument)
        .where(SearchDocument.product_id == source.c.product_id)
        .values(
            rank_bucket=source.c.rank_bucket,
            rank_key=source.c.rank_key,
            price_cents=source.c.price_cents,
            price_bucket=source.c.price_bucket,
        )
    )
