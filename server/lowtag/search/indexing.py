"""Keeps the search index in step with the catalog, inside the writer's transaction."""

from collections import Counter
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from hashlib import blake2b
from operator import attrgetter
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from lowtag.catalog.bulk import build_row_source, get_driver_connection, is_any_of
from lowtag.catalog.models import Offer, Product
from lowtag.search.buckets import NO_PRICE_CENTS, calculate_rank, get_price_bucket
from lowtag.search.models import MATCHING_WEIGHT, SearchDocument
from lowtag.search.terms import LOCAL_TERM, ProductText, build_store_term, extract_terms
from lowtag.search.vocabulary import add_word_counts, list_counted_keys

LOCAL_STORE_IDS = (
    select(func.array_agg(Offer.store_id.distinct()))
    .where(Offer.product_id == Product.id, Offer.local, Offer.in_stock)
    .scalar_subquery()
)
SELECT_PRODUCTS = select(
    Product.id,
    Product.title,
    Product.category,
    Product.brand,
    Product.part_number,
    Product.gtin,
    Product.lowest_total_cents,
    Product.offer_count,
    LOCAL_STORE_IDS.label("local_store_ids"),
    SearchDocument.terms_hash,
    SearchDocument.rank_bucket,
    SearchDocument.price_cents,
).outerjoin(SearchDocument)

# COPY lets PostgreSQL index one row while Python derives the terms of the next.
COPY_DOCUMENTS = """
    COPY search_documents (
        product_id, rank_bucket, rank_key, price_cents, price_bucket,
        terms_hash, words, terms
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
    local_terms: list[str]
    terms_hash: int
    sort_keys: SortKeys


def refresh_search_documents(
    session: Session, product_ids: Collection[UUID], *, force: bool = False
) -> None:
    """Index the current text and price of `product_ids`. The caller holds the catalog's lock.

    Terms are derived only for a product whose text or pickup stores changed, unless `force`.
    """
    if not product_ids:
        return
    new_documents: list[NewDocument] = []
    outdated_product_ids: list[UUID] = []
    changed_sort_keys: list[SortKeys] = []
    statement = SELECT_PRODUCTS.where(is_any_of(Product.id, product_ids))
    for row in session.connection().execute(statement).all():
        product = ProductText(row.title, row.category, row.brand, row.part_number, row.gtin)
        local_terms = list_local_terms(row.local_store_ids)
        terms_hash = hash_term_sources(product, local_terms)
        price_cents = row.lowest_total_cents or NO_PRICE_CENTS
        rank = calculate_rank(product, row.offer_count, price_cents)
        sort_keys = SortKeys(
            row.id, rank.bucket, rank.key, price_cents, get_price_bucket(price_cents)
        )
        if force or terms_hash != row.terms_hash:
            new_documents.append(NewDocument(product, local_terms, terms_hash, sort_keys))
            if row.terms_hash is not None:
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


def list_local_terms(store_ids: list[UUID] | None) -> list[str]:
    return [LOCAL_TERM, *sorted(map(build_store_term, store_ids))] if store_ids else []


def hash_term_sources(product: ProductText, local_terms: list[str]) -> int:
    fields = (product.title, product.category, product.brand, product.part_number, product.gtin)
    sources = "\0".join(field or "" for field in (*fields, *local_terms))
    return int.from_bytes(blake2b(sources.encode(), digest_size=7).digest())


def delete_documents(session: Session, product_ids: Collection[UUID]) -> Counter[str]:
    """Return the vocabulary's counts of the deleted documents."""
    statement = (
        delete(SearchDocument)
        .where(is_any_of(SearchDocument.product_id, product_ids))
        .returning(SearchDocument.words, func.tsvector_to_array(SearchDocument.terms))
    )
    rows = session.connection().execute(statement)
    return Counter(key for words, terms in rows for key in list_counted_keys(words.split(), terms))


def insert_documents(session: Session, documents: Sequence[NewDocument]) -> Counter[str]:
    """Return the vocabulary's counts of `documents`."""
    word_counts: Counter[str] = Counter()
    with get_driver_connection(session).cursor() as cursor, cursor.copy(COPY_DOCUMENTS) as copy:
        for document in documents:
            keys, product_terms = document.sort_keys, extract_terms(document.product)
            terms = [*product_terms.words, *product_terms.codes, *document.local_terms]
            word_counts.update(
                list_counted_keys(product_terms.words, [*terms, *product_terms.ranking_terms])
            )
            weighted_terms = [term + MATCHING_WEIGHT for term in terms]
            copy.write_row(
                (
                    *(keys.product_id, keys.rank_bucket, keys.rank_key),
                    *(keys.price_cents, keys.price_bucket, document.terms_hash),
                    " ".join(product_terms.words),
                    " ".join([*weighted_terms, *product_terms.ranking_terms]),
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
