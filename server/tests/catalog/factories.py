"""Catalog factories. Products and offers go through the write path, so they are searchable."""

from datetime import UTC, datetime
from itertools import count

from lowtag.catalog import stores
from lowtag.catalog.codes import normalize_gtin
from lowtag.catalog.inputs import OfferInput
from lowtag.catalog.models import Offer, Product, StoreLocation
from lowtag.catalog.writing import write_offers

NOW = datetime(2027, 3, 1, 12, tzinfo=UTC)
"""The initial time of the `clock` fixture."""

sequence = count(1)


def create_store(session, name=None, **fields):
    number = next(sequence)
    fields = {"website_url": f"https://store{number}.example"} | fields
    return stores.create_store(session, name or f"Store {number}", **fields)


def create_location(session, store, **fields):
    defaults = {
        "store_code": str(next(sequence)),
        "name": "Chelsea",
        "address": "100 W 28th St",
        "city": "New York",
        "state": "NY",
        "zip": "10001",
        "lat": 40.7484,
        "lng": -73.9967,
    }
    location = StoreLocation(store_id=store.id, **defaults | fields)
    session.add(location)
    session.flush()
    return location


def write_offer(session, store, now=NOW, **fields):
    """Write one row with OfferInput's `fields` and return its WriteResult."""
    (result,) = write_offers(session, [OfferInput(store_id=store.id, **fields)], now)
    return result


def create_product(session, title="Slate 11 Tablet", upc=None, **fields):
    """Create a product without offers. `fields`: brand, part_number, category, image_url."""
    gtin = upc and normalize_gtin(upc)
    result = write_offer(session, create_store(session), title=title, gtin=gtin, **fields)
    return session.get_one(Product, result.product_id)


def create_offer(session, product, store=None, price_cents=10_000, **fields):
    """Create the offer of `store` (by default a new store), or change the one that it has."""
    store = store or create_store(session)
    result = write_offer(session, store, product_id=product.id, price_cents=price_cents, **fields)
    session.refresh(product)
    return session.get_one(Offer, result.offer_id, populate_existing=True)
