"""Matches feed items to catalog products, and to the same deal on other sites."""

import re
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import Protocol
from urllib.parse import urlsplit
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from lowtag.catalog.bulk import is_any_of
from lowtag.catalog.models import Product
from lowtag.deals.schemas import DealFields
from lowtag.sources.candidates import get_only_value
from lowtag.sources.store_names import build_store_key

MAX_PRICE_DIFFERENCE_CENTS = 99
MAX_PRICE_DIFFERENCE_RATIO = 0.05
MIN_WORD_SIMILARITY = 0.5
WORD = re.compile(r"\w+(?:\.\d+)?")
FILLER_WORDS = frozenset({"a", "and", "for", "in", "of", "the", "w", "with"})
VARIANT_WORDS = frozenset(
    {"air", "lite", "max", "men", "mini", "plus", "pro", "se", "ultra", "women", "xl"}
)


class ProductCodes(Protocol):
    @property
    def gtin(self) -> str | None: ...

    @property
    def part_keys(self) -> Collection[str]: ...


def find_product_ids(session: Session, entries: Sequence[ProductCodes]) -> list[UUID | None]:
    """Match by GTIN, else by a brand and part number that are unique and no GTIN contradicts."""
    gtins = {entry.gtin for entry in entries if entry.gtin}
    part_keys = {key for entry in entries for key in entry.part_keys}
    products = session.execute(
        select(Product.id, Product.gtin, Product.part_key).where(
            is_any_of(Product.gtin, gtins) | is_any_of(Product.part_key, part_keys)
        )
    ).all()
    ids_by_gtin = {product.gtin: product.id for product in products if product.gtin}
    return [
        ids_by_gtin.get(entry.gtin)
        or get_only_value(
            product.id
            for product in products
            if product.part_key in entry.part_keys and not (entry.gtin and product.gtin)
        )
        for entry in entries
    ]


@dataclass(frozen=True)
class DealSignature:
    fields: DealFields
    store_key: str | None
    words: frozenset[str]


def build_signature(fields: DealFields, store_name: str | None) -> DealSignature:
    words = frozenset(WORD.findall(fields.title.casefold())) - FILLER_WORDS
    return DealSignature(fields, store_name and build_store_key(store_name), words)


def is_same_deal(first: DealSignature, second: DealSignature) -> bool:
    """The same store, price and condition, and the same product, store page or nearly title."""
    one, other = first.fields, second.fields
    if first.store_key != second.store_key or one.condition != other.condition:
        return False
    if not is_same_price(one.deal_price_cents, other.deal_price_cents):
        return False
    if one.product_id and other.product_id:
        return one.product_id == other.product_id
    if first.store_key is None or one.deal_price_cents is None:
        return first.words == second.words
    if one.url and other.url and urlsplit(one.url)[1:4] == urlsplit(other.url)[1:4]:
        return True
    return is_similar_title(first.words, second.words)


def is_same_price(first_cents: int | None, second_cents: int | None) -> bool:
    """Sites round prices differently: $59.99 is also $60 and $59."""
    if first_cents is None or second_cents is None:
        return first_cents == second_cents
    tolerance = min(MAX_PRICE_DIFFERENCE_CENTS, first_cents * MAX_PRICE_DIFFERENCE_RATIO)
    return abs(first_cents - second_cents) <= tolerance


def is_similar_title(first_words: frozenset[str], second_words: frozenset[str]) -> bool:
    """One title may omit a number, but differing numbers, as in 55" and 65", are two products."""
    has_conflicting_numbers = all(
        re.search(r"\d", "".join(words))
        for words in (first_words - second_words, second_words - first_words)
    )
    if has_conflicting_numbers or (first_words ^ second_words) & VARIANT_WORDS:
        return False
    return len(first_words & second_words) > MIN_WORD_SIMILARITY * len(first_words | second_words)
