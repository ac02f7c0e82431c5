"""Assigns each product a rank bucket and a price bucket. A search reads buckets in order.

Both numbers are stored, so a change to this module needs `lowtag rebuild-search-index`.
"""

import enum
from bisect import bisect_right

from lowtag.catalog.models import Category
from lowtag.search.terms import ProductText


class RankClass(enum.IntEnum):
    """The order of products that match a query equally well."""

    DEVICE_WITH_SEVERAL_OFFERS = 0
    DEVICE = 1
    PRODUCT_WITH_SEVERAL_OFFERS = 2
    PRODUCT = 3
    ACCESSORY = 4
    OUT_OF_STOCK = 5


DEVICE_CATEGORIES = frozenset(
    {Category.LAPTOPS, Category.TABLETS, Category.TVS, Category.SMARTPHONES}
)
ACCESSORY_WORDS = frozenset(
    {"for", "accessory", "adapter", "band", "battery", "cable", "case", "charger", "cover"}
    | {"kit", "mount", "mounts", "protector", "remote", "replacement", "skin", "sleeve", "strap"}
)
# A class is split by hash into 1/256, 1/16 and the rest, so that even the most common word
# fills a page from a small bucket.
SAMPLE_BOUNDS = (1, 16, 256)
RANK_BUCKET_COUNT = len(RankClass) * len(SAMPLE_BOUNDS)

NO_PRICE_CENTS = 2**53
"""The sort key of a product with nothing in stock: above every price."""
# Buckets are 10% wide from $2 to about $10,000. The last one holds products without a price.
PRICE_BOUNDS = (*(round(200 * 1.1**exponent) for exponent in range(90)), NO_PRICE_CENTS)
PRICE_BUCKET_COUNT = len(PRICE_BOUNDS) + 1


def get_price_bucket(price_cents: int) -> int:
    return bisect_right(PRICE_BOUNDS, price_cents)


def get_rank_bucket(product: ProductText, in_stock_offer_count: int, text_hash: int) -> int:
    sample = bisect_right(SAMPLE_BOUNDS, text_hash % SAMPLE_BOUNDS[-1])
    return classify_rank(product, in_stock_offer_count) * len(SAMPLE_BOUNDS) + sample


def classify_rank(product: ProductText, in_stock_offer_count: int) -> RankClass:
    if in_stock_offer_count == 0:
        return RankClass.OUT_OF_STOCK
    has_several_offers = in_stock_offer_count > 1
    if product.category in DEVICE_CATEGORIES:
        return RankClass.DEVICE_WITH_SEVERAL_OFFERS if has_several_offers else RankClass.DEVICE
    if not ACCESSORY_WORDS.isdisjoint(product.title.lower().split()):
        return RankClass.ACCESSORY
    return RankClass.PRODUCT_WITH_SEVERAL_OFFERS if has_several_offers else RankClass.PRODUCT
