from random import Random

import pytest

from lowtag.catalog.inputs import OfferInput
from lowtag.catalog.writing import write_offers
from lowtag.search.statements import MIN_SAMPLED_MATCH_COUNT
from tests.catalog.factories import NOW, create_store

pytestmark = pytest.mark.usefixtures("each_scan")

PRODUCT_COUNT = 120
TITLES = ("Lamp {} - Brass", "Lamp Shade {}", "Bulb {} for Lamps", "Lampshade {}", "{} Desk Lamp")


@pytest.fixture(autouse=True)
def lamps(session):
    """Products in every pass, in many buckets, and with tied prices and title lengths."""
    random = Random(1)
    store = create_store(session)
    rows = [
        OfferInput(
            store_id=store.id,
            title=random.choice(TITLES).format(f"Norvik Aero {index}"),
            price_cents=random.choice([1999, round(10 ** random.uniform(1, 7))]),
            in_stock=random.random() > 0.1,
        )
        for index in range(PRODUCT_COUNT)
    ]
    write_offers(session, rows, NOW)


def read_all_pages(search, q, **parameters):
    page = search(q, **parameters)
    items = page["items"]
    while page["next_cursor"]:
        page = search(q, cursor=page["next_cursor"], **parameters)
        items += page["items"]
    return items


@pytest.mark.parametrize("sort", ["best_match", "lowest_price"])
@pytest.mark.parametrize("query", ["lam", "norvk", "norvik aero unheard"])
def test_pages_hold_every_match_once(search, query, sort):
    ids = [item["id"] for item in read_all_pages(search, query, sort=sort, limit=17)]

    assert (len(ids), len(set(ids))) == (PRODUCT_COUNT, PRODUCT_COUNT)


def test_pages_of_a_class_that_is_read_in_samples_hold_every_match_once(session, search):
    store_id = create_store(session, "Cable Store").id
    titles = [f"Braided Cable {index}" for index in range(32 * MIN_SAMPLED_MATCH_COUNT)]
    write_offers(
        session,
        [OfferInput(store_id=store_id, title=title, price_cents=999) for title in titles],
        NOW,
    )

    items = read_all_pages(search, "braided", limit=50)

    assert sorted(item["title"] for item in items) == sorted(titles)


def test_order_does_not_depend_on_the_page_size(search):
    assert read_all_pages(search, "lamp", limit=7) == read_all_pages(search, "lamp", limit=50)


def test_price_sort_is_ascending_across_pages(search):
    items = read_all_pages(search, "norvik", sort="lowest_price", limit=17)

    prices = [item["lowest_price_cents"] or float("inf") for item in items]
    assert prices == sorted(prices)


def test_later_page_reports_the_corrected_query(search):
    cursor = search("norvk")["next_cursor"]

    assert search("norvk", cursor=cursor)["corrected_query"] == "norvik"


def test_page_costs_two_statements(search, record_queries):
    with record_queries() as statements:
        search("norvik lamp", limit=50)

    assert len(statements) == 2
