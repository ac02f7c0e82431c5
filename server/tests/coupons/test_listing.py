from datetime import UTC, datetime, timedelta

import pytest

from tests.catalog.factories import NOW, create_location, create_offer, create_product, create_store
from tests.coupons.factories import create_coupon


def list_codes(client, path="/coupons", **params):
    return [coupon["code"] for coupon in client.get(path, params=params).json()["items"]]


def test_pages_are_ordered_by_store_then_featured_then_expiry(client, session):
    create_coupon(session, create_store(session, "Zeta"), code="4", featured=True)
    store = create_store(session, "alpha")
    create_coupon(session, store, code="3")
    create_coupon(session, store, code="2", expires_at=NOW + timedelta(days=1))
    create_coupon(session, store, code="1", featured=True)

    first_page = client.get("/coupons?limit=1").json()

    assert first_page["items"][0]["code"] == "1"
    assert list_codes(client, cursor=first_page["next_cursor"]) == ["2", "3", "4"]


def test_coupon_leaves_the_list_when_its_expiry_passes(client, session, clock):
    create_coupon(session, expires_at=NOW + timedelta(hours=1))

    clock.advance(hours=1)

    assert list_codes(client) == []


@pytest.mark.parametrize("query", ["macs", "Mac\u2019s", "LAPTOP mac's", "lap15", "15%"])
def test_search_matches_store_description_and_code(client, session, query):
    store = create_store(session, "Mac's")
    create_coupon(session, store, code="LAP15", description="15% off a laptop")
    create_coupon(session, create_store(session, "Other"), description="$15 off")

    assert list_codes(client, q=query) == ["LAP15"]


def test_store_filter_lists_only_that_store(client, session):
    coupon = create_coupon(session, code="MINE")
    create_coupon(session)

    assert list_codes(client, store=str(coupon.store_id)) == ["MINE"]


def test_area_lists_its_local_coupons_nearest_first(client, session):
    for code, lat in (("NEAR", 40.85), ("NEAREST", 40.75), ("OUTSIDE", 41.5)):
        store = create_store(session)
        create_location(session, store, lat=lat)
        create_coupon(session, store, code=code, local=True)
        create_coupon(session, store, code="ONLINE")

    assert list_codes(client, zip="10001") == ["NEAREST", "NEAR"]


def test_related_coupons_belong_to_an_in_stock_offer(client, session):
    product = create_product(session)
    store, sold_out_store = create_store(session), create_store(session)
    create_offer(session, product, store)
    create_offer(session, product, sold_out_store, in_stock=False)
    create_coupon(session, store, code="RELATED")
    create_coupon(session, store, code="IN-PERSON", local=True)
    create_coupon(session, sold_out_store, code="SOLD-OUT")
    create_coupon(session, code="OTHER-STORE")

    assert list_codes(client, f"/products/{product.id}/coupons") == ["RELATED"]


def test_print_layout_escapes_the_curators_text(client, session):
    store = create_store(session, "<i>Store")
    coupon = create_coupon(session, store, description="<b>Half</b> off", code="<u>A")

    page = client.get(f"/coupons/{coupon.id}/print").text

    assert "&lt;b&gt;Half&lt;/b&gt; off" in page
    assert not any(tag in page for tag in ("<i>", "<b>", "<u>"))


def test_print_layout_names_the_last_valid_day_in_the_shoppers_time_zone(client, session):
    coupon = create_coupon(session, expires_at=datetime(2027, 3, 6, 5, tzinfo=UTC))

    page = client.get(f"/coupons/{coupon.id}/print?utc_offset_minutes=-300").text

    assert "Valid through March 5, 2027" in page


def test_print_layout_has_no_barcode_without_a_code(client, session):
    coupon = create_coupon(session, code=None, local=True)

    assert "<svg" not in client.get(f"/coupons/{coupon.id}/print").text
