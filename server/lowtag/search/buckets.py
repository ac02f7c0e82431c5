"""Assigns each product a rank bucket and a price bucket. A search reads buckets in order.

Both numbers are stored, so a change to this module needs `lowtag rebuild-search-index`.
"""

import enum
import re
from bisect import bisect_right
from typing import NamedTuple
from zlib import crc32

from lowtag.catalog.models import Category
from lowtag.search.terms import MAX_TITLE_LENGTH, ProductText, extract_subject


class RankClass(enum.IntEnum):
    """The order of products that match a query equally well."""

    DEVICE_WITH_SEVERAL_OFFERS = 0
    DEVICE = 1
    PRODUCT_WITH_SEVERAL_OFFERS = 2
    PRODUCT = 3
    ACCESSORY = 4
    OUT_OF_STOCK = 5


class Rank(NamedTuple):
    bucket: int
    key: int


DEVICE_CLASSES = frozenset({RankClass.DEVICE_WITH_SEVERAL_OFFERS, RankClass.DEVICE})
DEVICE_CATEGORIES = frozenset(
    {Category.LAPTOPS, Category.TABLETS, Category.TVS, Category.SMARTPHONES}
)
ACCESSORY_WORDS = frozenset(
    {"accessory", "adapter", "backpack", "bag", "band", "battery", "cable", "cables", "case"}
    | {"charger", "cover", "dock", "housing", "kit", "mount", "mounts", "protector", "remote"}
    | {"replacement", "skin", "sleeve", "stand", "strap"}
)
# A class is split by hash into 1/256, 1/16 and the rest, so that even the most common word
# fills a page from a small bucket.
SAMPLE_BOUNDS = (1, 16, 256)
SAMPLE_COUNT = len(SAMPLE_BOUNDS)
RANK_BUCKET_COUNT = len(RankClass) * SAMPLE_COUNT

NO_PRICE_CENTS = 2**53
"""The sort key of a product with nothing in stock: above every price."""
# Buckets are 10% wide from $2 to about $10,000. The last one holds products without a price.
PRICE_BOUNDS = (*(round(200 * 1.1**exponent) for exponent in range(90)), NO_PRICE_CENTS)
PRICE_BUCKET_COUNT = len(PRICE_BOUNDS) + 1
# The rank index has one term for each range of this many price buckets, a factor of 2 in price.
BUCKETS_PER_PRICE_RANGE = 7

# A rank key is the length of the title plus these penalties.
SUBJECT_CHARACTER_PENALTY = 3
USED_PENALTY = 150
PRICE_BUCKET_PENALTY = 12
"""For each bucket by which the price is under MAIN_PRODUCT_CENTS."""
MAIN_PRODUCT_CENTS = 20_000
USED_PATTERN = re.compile(r"refurbished|pre-?owned")


def get_price_bucket(price_cents: int) -> int:
    return bisect_right(PRICE_BOUNDS, price_cents)


def calculate_rank(product: ProductText, offer_count: int, price_cents: int) -> Rank:
    """Order a class: new before used, a camera before its cheap extras, then the plainest name."""
    title = product.title[:MAX_TITLE_LENGTH].lower()
    subject = extract_subject(title, (product.brand or "").lower())
    is_accessory = " for " in title or not ACCESSORY_WORDS.isdisjoint(subject.split())
    rank_class = classify_rank(product.category, offer_count, is_accessory)
    sample = bisect_right(SAMPLE_BOUNDS, crc32(title.encode()) % SAMPLE_BOUNDS[-1])

    key = len(title) + SUBJECT_CHARACTER_PENALTY * len(subject)
    if USED_PATTERN.search(title):
        key += USED_PENALTY
    if rank_class is not RankClass.ACCESSORY:
        bucket_difference = get_price_bucket(MAIN_PRODUCT_CENTS) - get_price_bucket(price_cents)
        key += PRICE_BUCKET_PENALTY * max(bucket_difference, 0)
    return Rank(rank_class * SAMPLE_COUNT + sample, key)


def list_rank_classes(category: Category | None, requires_price: bool) -> list[RankClass]:
    """Return the classes that can hold a product which passes these filters."""
    classes = set(RankClass)
    if category in DEVICE_CATEGORIES:
        classes = {*DEVICE_CLASSES, RankClass.OUT_OF_STOCK}
    elif category is not None:
        classes -= DEVICE_CLASSES
    if requires_price:
        classes.remove(RankClass.OUT_OF_STOCK)
    return sorted(classes)


def classify_rank(category: Category, in_stock_offer_count: int, is_accessory: bool) -> RankClass:
    if in_stock_offer_count == 0:
        return RankClass.OUT_OF_STOCK
    has_several_offers = in_stock_offer_count > 1
    if category in DEVICE_CATEGORIES:
        return RankClass.DEVICE_WITH_SEVERAL_OFFERS if has_several_offers else RankClass.DEVICE
    if is_accessory:
        return RankClass.ACCESSORY
    return RankClass.PRODUCT_WITH_SEVERAL_OFFERS if has_several_offers else RankClass.PRODUCT
