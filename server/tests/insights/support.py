from datetime import timedelta

from tests.catalog.factories import NOW, create_offer, create_store

DAY = timedelta(days=1)
OBSERVATION_INTERVAL_DAYS = 20


def write_history(session, product, prices_by_days_ago, store=None, **fields):
    """Backfill a store's prices, each confirmed often enough to leave no gap; return the store."""
    store = store or create_store(session)
    price_cents = None
    for days_ago in range(max(prices_by_days_ago), -1, -1):
        price_cents = prices_by_days_ago.get(days_ago, price_cents)
        if days_ago in prices_by_days_ago or days_ago % OBSERVATION_INTERVAL_DAYS == 0:
            seen_at = NOW - days_ago * DAY
            create_offer(session, product, store, price_cents, seen_at=seen_at, **fields)
    return store
