from tests.catalog.factories import create_offer, create_product, create_store


def get_summaries(client, *products):
    body = {"product_ids": [str(product.id) for product in products]}
    return client.post("/products/summaries", json=body).json()["items"]


def test_a_guest_gets_the_lowest_total_and_its_store(client, session, product):
    create_offer(session, product, price_cents=9000, shipping_cents=1500)
    create_offer(session, product, create_store(session, "Voltline"), price_cents=9900)

    (summary,) = get_summaries(client, product)

    assert (summary["lowest_price_cents"], summary["lowest_store"]["name"]) == (9900, "Voltline")


def test_a_summary_gives_the_shipping_within_its_total(client, session, product):
    create_offer(session, product, price_cents=9000, shipping_cents=1500)

    (summary,) = get_summaries(client, product)

    assert (summary["lowest_price_cents"], summary["lowest_shipping_cents"]) == (10500, 1500)


def test_a_product_that_is_out_of_stock_has_no_price(client, session, product):
    create_offer(session, product, in_stock=False)

    (summary,) = get_summaries(client, product)

    assert (summary["lowest_price_cents"], summary["lowest_store"]) == (None, None)


def test_summaries_take_one_query(client, session, record_queries):
    products = [create_product(session) for _ in range(3)]

    with record_queries() as statements:
        summaries = get_summaries(client, *products)

    assert (len(summaries), len(statements)) == (3, 1)
