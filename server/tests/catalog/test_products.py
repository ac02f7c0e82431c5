from uuid import UUID

import pytest

from tests.catalog.factories import create_location, create_offer, create_product


def get_product(client, product):
    return client.get(f"/products/{product.id}").json()


def test_offers_sort_by_total_with_out_of_stock_last(session, client, product):
    create_offer(session, product, price_cents=5000, in_stock=False)
    create_offer(session, product, price_cents=9000, shipping_cents=1500)
    create_offer(session, product, price_cents=9900, shipping_cents=0)

    body = get_product(client, product)

    assert [offer["total_cents"] for offer in body["offers"]] == [9900, 10_500, 5000]
    assert (body["lowest_price_cents"], body["offer_count"]) == (9900, 2)


def test_unlisted_shipping_is_null_and_counts_as_zero(session, client, product):
    create_offer(session, product, price_cents=9000)

    (offer,) = get_product(client, product)["offers"]

    assert (offer["shipping_cents"], offer["total_cents"]) == (None, 9000)


def test_offer_without_a_link_opens_the_store_website(session, client, store, product):
    create_offer(session, product, store)

    assert get_product(client, product)["offers"][0]["url"] == store.website_url


def test_locations_of_a_chain_are_one_offer(session, client, store, product):
    for price_cents in (9000, 8000):
        location = create_location(session, store)
        create_offer(session, product, store, price_cents, location_id=location.id)

    (offer,) = get_product(client, product)["offers"]

    assert (offer["total_cents"], offer["local"], product.offer_count) == (8000, True, 1)


@pytest.mark.parametrize("code", ["012345678905", "0012345678905", "0 12345 67890 5"])
def test_product_is_found_by_any_form_of_its_code(client, product, code):
    assert client.get(f"/products/by-code/{code}").json()["upc"] == "012345678905"


@pytest.mark.parametrize("stored_code", ["012345000065", "00000001234565"])
def test_code_valid_as_upc_e_and_ean_8_finds_either(session, client, stored_code):
    product = create_product(session, upc=stored_code)

    assert client.get("/products/by-code/01234565").json()["id"] == str(product.id)


@pytest.mark.parametrize(
    ("path", "status", "code"),
    [
        ("by-code/012345678906", 422, "invalid_code"),
        ("by-code/%00", 422, "invalid_code"),
        ("by-code/036000291452", 404, "product_not_found"),
        (f"{UUID(int=1)}", 404, "product_not_found"),
        (f"{UUID(int=1)}/history", 404, "product_not_found"),
    ],
    ids=["check digit", "NUL", "unknown code", "unknown id", "history of unknown id"],
)
def test_failed_lookup_names_its_cause(client, path, status, code):
    response = client.get(f"/products/{path}")

    assert (response.status_code, response.json()["code"]) == (status, code)
