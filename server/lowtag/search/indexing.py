"""Keeps the search index in step with the catalog, inside the writer's transaction."""

from collections import Counter
from collections.abc import Collection, Sequence
from hashlib import blake2b
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, select, text, update
from sqlalchemy.orm import Session

from lowtag.catalog.models import Product
from lowtag.search.buckets import NO_PRICE_CENTS, get_price_bucket, get_rank_bucket
from lowtag.search.models import PRODUCT_IDS, SearchDocument
from lowtag.search.terms import ProductText, extract_terms
from lowtag.search.vocabulary import add_word_counts

SELECT_PRODUCTS = (
    select(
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
    )
    .outerjoin(SearchDocument)
    .where(Product.id == PRODUCT_IDS)
)
LOCK_PRODUCTS = (
    select(Product.id)
    .where(Product.id == PRODUCT_IDS)
    .order_by(Product.id)
    .with_for_update(key_share=True)
)
INVALIDATE_DOCUMENTS = (
    update(SearchDocument).where(SearchDocument.product_id == PRODUCT_IDS).values(text_hash=-1)
)
DELETE_DOCUMENTS = (
    delete(SearchDocument)
    .where(SearchDocument.product_id == PRODUCT_IDS)
    .returning(SearchDocument.words)
    .execution_options(synchronize_session=False)
)
COPY_DOCUMENTS = """
    COPY search_documents (
        product_id, rank_bucket, price_cents, price_bucket,
        text_hash, title_length, words, codes, ranking_terms
    ) FROM STDIN
"""
UPDATE_SORT_KEYS = text("""
    UPDATE search_documents
    SET (rank_bucket, price_cents, price_bucket) =
        (new.rank_bucket, new.price_cents, new.price_bucket)
    FROM unnest(
        CAST(:product_id AS uuid[]), CAST(:rank_bucket AS smallint[]),
        CAST(:price_cents AS bigint[]), CAST(:price_bucket AS smallint[])
    ) AS new (product_id, rank_bucket, price_cents, price_bucket)
    WHERE search_documents.product_id = new.product_id
""")


class SortKeys(NamedTuple):
    product_id: UUID
    rank_bucket: int
    price_cents: int
    price_bucket: int


class NewDocument(NamedTuple):
    sort_keys: SortKeys
    text_hash: int
    product: ProductText


def refresh_search_documents(session: Session, product_ids: Collection[UUID]) -> None:
    """Index the current text and price of `product_ids`, whose rows the caller has locked.

    A product whose text is unchanged costs no tokenizing, and an unchanged one costs no write.
    """
    new_documents: list[NewDocument] = []
    changed_sort_keys: list[SortKeys] = []
    for row in session.execute(SELECT_PRODUCTS, {"product_ids": list(product_ids)}):
        product = ProductText(row.title, row.category, row.brand, row.part_number, row.gtin)
        text_hash = hash_product_text(product)
        price_cents = row.lowest_total_cents or NO_PRICE_CENTS
        rank_bucket = get_rank_bucket(product, row.offer_count, text_hash)
        sort_keys = SortKeys(row.id, rank_bucket, price_cents, get_price_bucket(price_cents))
        if text_hash != row.text_hash:
            new_documents.append(NewDocument(sort_keys, text_hash, product))
        elif (rank_bucket, price_cents) != (row.rank_bucket, row.price_cents):
            changed_sort_keys.append(sort_keys)

    if new_documents:
        replace_documents(session, new_documents)
    if changed_sort_keys:
        columns = map(list, zip(*changed_sort_keys, strict=True))
        session.execute(UPDATE_SORT_KEYS, dict(zip(SortKeys._fields, columns, strict=True)))


def rebuild_search_documents(session: Session, product_ids: Collection[UUID]) -> None:
    """Lock `product_ids` and derive their terms again, even if their text is unchanged."""
    parameters = {"product_ids": list(product_ids)}
    session.execute(LOCK_PRODUCTS, parameters)
    session.connection().execute(INVALIDATE_DOCUMENTS, parameters)
    refresh_search_documents(session, product_ids)


def hash_product_text(product: ProductText) -> int:
    fields = (product.title, product.category, product.brand, product.part_number, product.gtin)
    digest = blake2b("\0".join(field or "" for field in fields).encode(), digest_size=7).digest()
    return int.from_bytes(digest)


def replace_documents(session: Session, documents: Sequence[NewDocument]) -> None:
    word_count_changes: Counter[str] = Counter()
    product_ids = [document.sort_keys.product_id for document in documents]
    for old_words in session.scalars(DELETE_DOCUMENTS, {"product_ids": product_ids}):
        word_count_changes.subtract(old_words.split())

    with session.connection().connection.cursor() as cursor, cursor.copy(COPY_DOCUMENTS) as copy:
        for sort_keys, text_hash, product in documents:
            terms = extract_terms(product)
            word_count_changes.update(terms.words)
            term_lists = map(" ".join, (terms.words, terms.codes, terms.ranking_terms))
            copy.write_row((*sort_keys, text_hash, len(product.title), *term_lists))
    add_word_counts(session, word_count_changes)
