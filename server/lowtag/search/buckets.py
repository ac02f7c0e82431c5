"""Assigns each product a rank bucket and a price bucket. A search reads buckets in order.

Both numbers are stored, so a change to this module needs `lowtag rebuild-search-index`.
"""

from bisect import bisect_right

from lowtag.catalog.models import Category

DEVICE_CATEGORIES = frozenset(
    {Category.LAPTOPS, Category.TABLETS, Category.TVS, Category.SMARTPHONES}
)
RANK_CLASS_COUNT = 5
# A class is split by hash into 1/256, 1/16 and the rest, so that even the most common word
# fills a page from a small bucket.
SAMPLE_BOUNDS = (1, 16, 256)
RANK_BUCKET_COUNT = RANK_CLASS_COUNT * len(SAMPLE_BOUNDS)

NO_PRICE_CENTS = 2**53
"""The sort key of a product with nothing in stock: above every price."""
# Buckets are 10% wide from $2 to about $10,000. The last one holds products without a price.
PRICE_BOUNDS = (*(round(200 * 1.1**exponent) for exponent in range(90)), NO_PRICE_CENTS)
PRICE_BUCKET_COUNT = len(PRICE_BOUNDS) + 1


def get_price_bucket(price_cents: int) -> int:
    return bisect_right(PRICE_BOUNDS, price_cents)


def get_rank_bucket(category: Category, in_stock: bool, offer_count: int, text_hash: int) -> int:
    """Order devices before other products, compared before single-offer, and out of stock last."""
    if not in_stock:
        rank_class = 4
    elif category in DEVICE_CATEGORIES:
        rank_class = 0 if offer_count > 1 else 1
    else:
        rank_class = 2 if offer_count > 1 else 3
    sample = bisect_right(SAMPLE_BOUNDS, text_hash % SAMPLE_BOUNDS[-1])
    return rank_class * len(SAMPLE_BOUNDS) + sample
