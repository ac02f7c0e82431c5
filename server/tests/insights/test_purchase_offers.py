from lowtag.catalog.models import Condition
from tests.catalog.factories import NOW, create_location, create_offer
from tests.deals.factories import create_live_deal
from tests.insights.support import DAY


def list_totals(client, product, **query):
    body = {"product_ids": [str(product.id)]}
    items = client.post("/products/purchase-offers", json=body, params=query).json()["items"]
    return sorted(item["total_cents"] for item in items)


def test_each_store_gives_its_cheapest_in_stock_total(session, client, product, store):
    create_offer(session, product, store, 9000, shipping_cents=1500)
    create_offer(session, product, store, 9900, condition=Condition.OPEN_BOX)
    create_offer(session, product, price_cents=12_000)
    create_offer(session, product, price_cents=8000, in_stock=False)

    assert list_totals(client, product) == [9900, 12_000]


def test_ended_deal_is_no_offer(session, client, clock, product):
    create_live_deal(session, product_id=product.id, expires_at=NOW + DAY)

    clock.advance(days=1)

    assert list_totals(client, product) == []


def test_area_selects_the_offers_for_pickup_in_it(session, client, product, store):
    nearby, distant = create_location(session, store), create_location(session, store, lat=47.6)
    create_offer(session, product, store, 8000)
    create_offer(session, product, store, 9000, location_id=distant.id)
    create_offer(session, product, store, 9500, location_id=nearby.id)

    assert list_totals(client, product, zip="10001") == [9500]
