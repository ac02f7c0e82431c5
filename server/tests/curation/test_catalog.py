import pytest

from tests.catalog.factories import create_offer, create_product, create_store, write_offer

pytestmark = pytest.mark.usefixtures("curator")

STORE_FIELDS = {"name": "Voltmart", "website_url": "voltmart.example"}


def update_record(client, path, read_values, **changes):
    return client.put(path, json=read_values | changes | {"expected": read_values})


def get_lowest_price(client, product):
    return client.get(f"/products/{product.id}").json()["lowest_price_cents"]


@pytest.fixture
def held_product(session):
    """A product at 799.00 with a price of 0.01 pending review."""
    product = create_product(session)
    create_offer(session, product, price_cents=79_900)
    write_offer(session, create_store(session), product_id=product.id, price_cents=1)
    return product


def test_store_is_created_with_its_logo(client):
    client.post("/curator/stores", json=STORE_FIELDS | {"logo_url": "/media/images/1/detail.webp"})

    (store,) = client.get("/stores").json()["items"]

    assert store["logo_url"] == "/media/images/1/detail.webp"
    assert store["website_url"] == "https://voltmart.example"


def test_store_cannot_take_another_stores_name(client, session):
    create_store(session, "VOLTMART")
    path = f"/curator/stores/{create_store(session).id}"

    response = update_record(client, path, client.get(path).json(), name="Voltmart")

    assert response.json()["code"] == "store_exists"


def test_outdated_store_edit_is_refused(client, session):
    path = f"/curator/stores/{create_store(session).id}"
    store = client.get(path).json()
    update_record(client, path, store, name="ByteBarn").raise_for_status()

    response = update_record(client, path, store, alerts_supported=False)

    assert (response.status_code, response.json()["code"]) == (409, "store_changed")


def test_created_product_is_found_by_code_and_by_search(client):
    fields = {"title": "Slate 11", "upc": "0 12345 67890 5"}

    product_id = client.post("/curator/products", json=fields).json()["id"]

    assert client.get("/products/by-code/012345678905").json()["id"] == product_id
    assert client.get("/products/search?q=slate").json()["items"][0]["id"] == product_id


@pytest.mark.parametrize(
    ("fields", "expected_code", "expected_field"),
    [
        ({"upc": "012345678906"}, "invalid_upc", "upc"),
        ({"upc": "0012345678905"}, "product_exists", "upc"),
        ({"brand": "norvik", "part_number": "qx50a"}, "product_exists", "part_number"),
        ({"image_url": "javascript:alert(1)"}, "invalid_url", "image_url"),
    ],
)
def test_product_is_refused_with_its_cause(client, session, fields, expected_code, expected_field):
    create_product(session, upc="012345678905", brand="Norvik", part_number="QX-50A")

    (error,) = client.post("/curator/products", json={"title": "TV"} | fields).json()["errors"]

    assert (error["code"], error["field"]) == (expected_code, expected_field)


def test_edited_product_is_found_by_its_new_title(client, session):
    product = create_product(session, title="Sltae 11")
    path = f"/curator/products/{product.id}"

    update_record(client, path, client.get(path).json(), title="Kettle")

    assert client.get("/products/search?q=kettle").json()["items"][0]["id"] == str(product.id)


def test_edited_product_keeps_its_own_codes(client, session):
    product = create_product(session, upc="012345678905", brand="Norvik", part_number="QX-50A")
    path = f"/curator/products/{product.id}"

    response = update_record(client, path, client.get(path).json(), category="tvs")

    assert response.json()["upc"] == "012345678905"


def test_product_cannot_take_another_products_upc(client, session):
    create_product(session, upc="012345678905")
    path = f"/curator/products/{create_product(session).id}"

    response = update_record(client, path, client.get(path).json(), upc="012345678905")

    assert response.json()["code"] == "product_exists"


def test_outdated_product_edit_is_refused(client, session):
    path = f"/curator/products/{create_product(session).id}"
    product = client.get(path).json()
    update_record(client, path, product, title="Kettle").raise_for_status()

    response = update_record(client, path, product, brand="Norvik")

    assert (response.status_code, response.json()["code"]) == (409, "product_changed")


def test_import_keeps_an_edited_title(client, session):
    store = create_store(session)
    product_id = write_offer(session, store, store_sku="A1", title="KETTLE 1.7L").product_id
    path = f"/curator/products/{product_id}"
    update_record(client, path, client.get(path).json(), title="Kettle").raise_for_status()

    write_offer(session, store, store_sku="A1", title="KETTLE 1.7L NEW")

    assert client.get(path).json()["title"] == "Kettle"


def test_added_offer_sets_the_lowest_price(client, session):
    product, store = create_product(session), create_store(session)
    offer = {"store_id": str(store.id), "price_cents": 900, "shipping_cents": 50, "in_stock": True}

    client.post(f"/curator/products/{product.id}/offers", json=offer)

    assert get_lowest_price(client, product) == 950


def test_added_offer_does_not_replace_the_stores_offer(client, session):
    offer = create_offer(session, create_product(session))
    fields = {"store_id": str(offer.store_id), "price_cents": 900, "shipping_cents": 0}

    response = client.post(
        f"/curator/products/{offer.product_id}/offers", json=fields | {"in_stock": True}
    )

    assert response.json()["code"] == "offer_exists"


def test_outdated_correction_is_refused(client, session):
    path = f"/curator/offers/{create_offer(session, create_product(session)).id}"
    offer = client.get(path).json()
    update_record(client, path, offer, price_cents=500).raise_for_status()

    response = update_record(client, path, offer, in_stock=False)

    assert (response.status_code, response.json()["code"]) == (409, "offer_changed")


def test_correction_changes_the_offer_and_keeps_its_link(client, session):
    product = create_product(session)
    offer = create_offer(session, product, store_sku="A1", url="https://store.example/a1")
    path = f"/curator/offers/{offer.id}"

    update_record(client, path, client.get(path).json(), price_cents=500)

    (listed_offer,) = client.get(f"/curator/products/{product.id}/offers").json()["items"]
    assert (listed_offer["price_cents"], listed_offer["url"]) == (500, "https://store.example/a1")


@pytest.mark.parametrize(("decision", "expected_cents"), [("accept", 1), ("reject", 79_900)])
def test_decision_closes_the_review(client, held_product, decision, expected_cents):
    (review,) = client.get("/curator/price-reviews").json()["items"]

    client.post(f"/curator/price-reviews/{review['id']}/{decision}")

    assert client.get("/curator/price-reviews").json()["items"] == []
    assert get_lowest_price(client, held_product) == expected_cents
