import base64
import json
from datetime import timedelta

import pytest

from tests.catalog.factories import NOW, create_location, create_offer, create_product, create_store
from tests.deals.factories import create_live_deal

POSITION = {"Geo-Position": "40.7484;-73.9967"}
MILES_PER_DEGREE = 69.094


@pytest.fixture
def store(session):
    return create_store(session)


@pytest.fixture
def add_location(session, store):
    """Add a location of `store` that is `miles` north of POSITION."""
    return lambda miles: create_location(session, store, lat=40.7484 + miles / MILES_PER_DEGREE)


@pytest.fixture
def add_deal(session, store, add_location):
    return lambda miles, **fields: create_live_deal(
        session, store_id=store.id, location_id=add_location(miles).id, **fields
    )


def list_miles(response):
    return [round(item["location"]["distance_miles"]) for item in response.json()["items"]]


@pytest.mark.parametrize(("query", "expected"), [("", [2, 9]), ("&radius=25", [2, 9, 11])])
def test_deals_within_the_radius_are_nearest_first(client, add_deal, query, expected):
    for miles in (9, 26, 2, 11):
        add_deal(miles)

    assert list_miles(client.get(f"/deals?zip=10001{query}")) == expected


def test_chain_wide_deal_appears_once_at_the_nearest_location(client, session, store, add_location):
    add_location(7)
    add_location(3)
    create_live_deal(session, store_id=store.id, local=True)

    assert list_miles(client.get("/deals", headers=POSITION)) == [3]


def test_online_deal_of_a_nearby_store_is_not_listed(client, session, store, add_location):
    add_location(1)
    create_live_deal(session, store_id=store.id)

    assert client.get("/deals?zip=10001").json()["items"] == []


def test_next_page_follows_a_deal_that_has_expired(client, clock, add_deal):
    add_deal(1, expires_at=NOW + timedelta(hours=1))
    add_deal(2)
    cursor = client.get("/deals?limit=1", headers=POSITION).json()["next_cursor"]
    clock.advance(hours=1)

    assert list_miles(client.get("/deals", params={"cursor": cursor}, headers=POSITION)) == [2]


def test_pages_go_by_distance_and_then_newest_first(client, session, store, add_location):
    locations = {"Near": add_location(1), "Far": add_location(2)}
    for name, location in locations.items():
        for age in (1, 2, 3):
            fields = {"title": f"{name} {age}", "store_id": store.id, "location_id": location.id}
            create_live_deal(session, NOW - timedelta(hours=age), **fields)
    titles, query = [], {"limit": 2, "cursor": ""}

    while query["cursor"] is not None:
        page = client.get("/deals", params=query, headers=POSITION).json()
        titles += [deal["title"] for deal in page["items"]]
        query["cursor"] = page["next_cursor"]

    assert titles == ["Near 1", "Near 2", "Near 3", "Far 1", "Far 2", "Far 3"]


def test_category_filters_nearby_deals(client, add_deal):
    add_deal(1, category="home")
    add_deal(2, category="tvs")

    assert list_miles(client.get("/deals?category=tvs", headers=POSITION)) == [2]


def test_cursor_of_another_area_is_rejected(client, add_deal):
    add_deal(1)
    add_deal(2)
    cursor = client.get("/deals?limit=1", headers=POSITION).json()["next_cursor"]

    response = client.get("/deals", params={"cursor": cursor, "zip": "94103"})

    assert response.json()["code"] == "invalid_cursor"


def test_cursor_holds_no_distance(client, add_deal):
    deal = add_deal(1)
    add_deal(2)

    cursor = client.get("/deals?limit=1", headers=POSITION).json()["next_cursor"]

    assert json.loads(base64.urlsafe_b64decode(cursor)) == {"id": str(deal.id)}


def test_response_to_a_position_is_not_cacheable(client):
    assert client.get("/deals", headers=POSITION).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("header", ["91.25;10", "41.25,10", "nan;1.25"])
def test_invalid_position_is_rejected_without_being_repeated(client, header):
    response = client.get("/deals", headers={"Geo-Position": header})

    assert response.status_code == 422
    assert "1.25" not in response.text


@pytest.mark.parametrize(
    "path", ["/deals?zip=", "/coupons?zip=", "/products/search?q=tv&local=1&zip="]
)
def test_zip_code_without_coordinates_gets_its_error(client, path):
    response = client.get(f"{path}09001")

    assert (response.status_code, response.json()["code"]) == (422, "zip_without_coordinates")


@pytest.mark.parametrize("sort", ["best_match", "lowest_price"])
def test_local_search_needs_stock_within_the_radius(client, session, store, add_location, sort):
    for title, miles, in_stock in (("Near", 9, True), ("Far", 11, True), ("Gone", 1, False)):
        product = create_product(session, f"{title} Tablet")
        create_offer(session, product, store, location_id=add_location(miles).id, in_stock=in_stock)
    create_offer(session, create_product(session, "Online Tablet"), store)

    response = client.get(f"/products/search?q=tablet&local=true&zip=10001&sort={sort}")

    assert [result["title"] for result in response.json()["items"]] == ["Near Tablet"]


def test_offers_show_a_chains_nearest_location_in_stock(client, session, store, add_location):
    product = create_product(session)
    for miles, in_stock in ((1, False), (40, True), (4, True)):
        create_offer(session, product, store, location_id=add_location(miles).id, in_stock=in_stock)

    response = client.get(f"/products/{product.id}/located-offers", headers=POSITION)

    assert list_miles(response) == [4]


def test_lowest_total_keeps_its_row_at_a_farther_location(client, session, store, add_location):
    product = create_product(session)
    for miles, price_cents in ((2, 9900), (30, 9500), (300, 8900)):
        create_offer(session, product, store, price_cents, location_id=add_location(miles).id)

    response = client.get(f"/products/{product.id}/located-offers", headers=POSITION)

    assert list_miles(response) == [300, 2]


def test_online_offer_has_no_location(client, session, store, add_location):
    product = create_product(session)
    add_location(1)
    create_offer(session, product, store)

    (offer,) = client.get(f"/products/{product.id}/located-offers?zip=10001").json()["items"]

    assert offer["location"] is None
