from lowtag.catalog.models import Condition
from lowtag.deals.service import expire_deal
from tests.catalog.factories import NOW, create_offer, write_offer
from tests.catalog.test_history import get_steps
from tests.deals.factories import create_live_deal
from tests.insights.support import DAY, write_history


def get_ratings(client, product_id):
    """Return the ratings of the product page, the search result and the list summary."""
    summaries = client.post("/products/summaries", json={"product_ids": [str(product_id)]})
    responses = [
        client.get(f"/products/{product_id}").json(),
        client.get("/products/search", params={"q": "slate"}).json()["items"][0],
        summaries.json()["items"][0],
    ]
    return [response["price_rating"] for response in responses]


def get_card_rating(client):
    return client.get("/deals").json()["items"][0]["price_rating"]


def test_every_route_gives_the_same_rating(session, client, product):
    write_history(session, product, {40: 20_000, 2: 15_000})

    expected_rating = {
        "level": "lowest",
        "total_cents": 15_000,
        "median_total_cents": 20_000,
        "low_total_cents": 15_000,
        "history_day_count": 40,
        "tentative": False,
    }
    assert get_ratings(client, product.id) == [expected_rating] * 3


def test_new_product_is_rated_after_fourteen_days_without_a_write(session, client, clock, store):
    product_id = write_offer(session, store, title="Slate 11", price_cents=20_000).product_id

    clock.advance(days=14)

    assert [rating["level"] for rating in get_ratings(client, product_id)] == ["usual"] * 3


def test_import_of_a_new_product_reads_no_history(session, store, record_queries):
    with record_queries() as statements:
        write_offer(session, store, title="Slate 11", price_cents=20_000)

    assert not any("FROM price_points" in statement for statement in statements)


def test_used_lowest_total_is_unrated_and_the_product_rates_the_new_one(session, client, product):
    write_history(session, product, {40: 20_000})
    create_offer(session, product, price_cents=9000, condition=Condition.USED)

    on_product, in_search, on_list = get_ratings(client, product.id)

    assert (on_product["total_cents"], in_search, on_list) == (20_000, None, None)


def test_card_rates_its_own_total_and_not_the_lowest(session, client, product):
    store = write_history(session, product, {40: 20_000}, shipping_cents=1000)
    create_offer(session, product, price_cents=15_000)
    create_live_deal(session, product_id=product.id, store_id=store.id, deal_price_cents=19_500)

    rating = get_card_rating(client)

    assert (rating["level"], rating["total_cents"]) == ("usual", 20_500)


def test_expired_deal_is_unrated(session, client, product):
    write_history(session, product, {40: 20_000})
    deal = create_live_deal(session, product_id=product.id)

    expire_deal(session, deal.id, NOW)

    assert client.get(f"/deals/{deal.id}").json()["price_rating"] is None


def test_deal_leaves_the_history_at_its_end_without_a_sweep(session, client, clock, product):
    write_history(session, product, {14: 20_000})
    create_live_deal(session, product_id=product.id, expires_at=NOW + DAY)

    clock.advance(days=25)

    assert get_ratings(client, product.id)[0]["median_total_cents"] == 20_000


def test_rated_feed_page_takes_one_query(session, client, product, record_queries):
    write_history(session, product, {40: 20_000})
    create_live_deal(session, product_id=product.id)

    with record_queries() as statements:
        rating = get_card_rating(client)

    assert (rating["level"], len(statements)) == ("lowest", 1)


def test_backfilled_price_holds_for_thirty_days(session, client, store, product):
    for days_ago, price_cents in ((100, 500), (5, 400)):
        create_offer(session, product, store, price_cents, seen_at=NOW - days_ago * DAY)

    assert get_steps(client, product) == [(100, 500), (70, None), (5, 400)]


def test_history_ignores_used_offers_beside_new_ones(session, client, product):
    write_history(session, product, {9: 500})
    write_history(session, product, {5: 300}, condition=Condition.USED)

    assert get_steps(client, product) == [(9, 500)]


def test_history_of_a_product_that_is_only_sold_used_has_its_prices(session, client, product):
    write_history(session, product, {5: 300}, condition=Condition.USED)

    assert get_steps(client, product) == [(5, 300)]
