from datetime import timedelta
from uuid import uuid4

import pytest

from lowtag.catalog.models import Category
from lowtag.deals import service
from tests.catalog.factories import NOW, create_offer, create_product, create_store
from tests.deals.factories import create_draft, create_live_deal

HOUR = timedelta(hours=1)


def get_titles(client, **query):
    return [deal["title"] for deal in client.get("/deals", params=query).json()["items"]]


def test_feed_lists_the_newest_deal_first(session, client):
    create_live_deal(session, NOW - HOUR, title="Newer")
    create_live_deal(session, NOW - 2 * HOUR, title="Older")

    assert get_titles(client) == ["Newer", "Older"]


def test_card_has_percent_off_and_hot(session, client):
    create_live_deal(session, list_price_cents=20_000, deal_price_cents=11_900)

    (deal,) = client.get("/deals").json()["items"]

    assert (deal["percent_off"], deal["hot"]) == (41, True)


def test_pages_have_no_repeat_or_gap_while_deals_are_published(session, client, clock):
    expected_ids = {str(create_live_deal(session).id) for _ in range(5)}
    page = client.get("/deals", params={"limit": 2}).json()
    deals = page["items"]

    while page["next_cursor"]:
        clock.advance(seconds=1)
        create_live_deal(session, clock.now)
        page = client.get("/deals", params={"limit": 2, "cursor": page["next_cursor"]}).json()
        deals += page["items"]

    assert sorted(deal["id"] for deal in deals) == sorted(expected_ids)


def test_feed_page_takes_one_query(session, client, record_queries):
    for _ in range(3):
        create_live_deal(session, product_id=create_product(session).id)

    with record_queries() as statements:
        client.get("/deals")

    assert len(statements) == 1


@pytest.mark.parametrize("query", [{"cursor": "x"}, {"limit": 0}, {"category": "cars"}])
def test_invalid_query_is_rejected(client, query):
    assert client.get("/deals", params=query).status_code == 422


def test_category_filter_falls_back_to_the_product_category(session, client):
    tablet = create_product(session, category=Category.TABLETS)
    create_live_deal(session, title="Inherited", product_id=tablet.id)
    create_live_deal(session, title="Overridden", product_id=tablet.id, category=Category.HOME)

    assert get_titles(client, category="tablets") == ["Inherited"]


def test_deal_without_category_or_product_is_in_other(session, client):
    create_live_deal(session, title="Gift card")

    assert get_titles(client, category="other") == ["Gift card"]


def test_ends_before_keeps_deals_that_end_by_the_local_midnight(session, client):
    midnight = "2027-03-02T00:00:00-05:00"
    create_live_deal(session, title="Today", expires_at=midnight)
    create_live_deal(session, title="Tomorrow", expires_at="2027-03-02T00:00:01-05:00")
    create_live_deal(session, title="Open-ended")

    assert get_titles(client, ends_before=midnight) == ["Today"]


def test_preferences_match_a_category_or_a_store(session, client):
    store = create_store(session)
    create_live_deal(session, title="By store", store_id=store.id)
    create_live_deal(session, title="By category", category=Category.TVS)
    create_live_deal(session, title="Neither")

    titles = get_titles(client, preferred_categories=["tvs"], preferred_stores=[str(store.id)])

    assert sorted(titles) == ["By category", "By store"]


def test_new_count_covers_later_deals_of_the_same_filter(session, client):
    on_screen = create_live_deal(session, NOW - HOUR, category=Category.TVS)
    create_live_deal(session, category=Category.TVS)
    create_live_deal(session, category=Category.HOME)

    query = {"since": on_screen.published_at.isoformat(), "category": "tvs"}

    assert client.get("/deals/new-count", params=query).json() == {"count": 1}


def test_draft_is_hidden_from_shoppers(session, client):
    draft = create_draft(session)

    assert get_titles(client) == []
    assert client.get(f"/deals/{draft.id}").status_code == 404


def test_unknown_deal_is_not_found(client):
    assert client.get(f"/deals/{uuid4()}").json()["code"] == "deal_not_found"


def test_scheduled_deal_is_hidden_before_its_start(session, client):
    deal = create_live_deal(session, starts_at=NOW + HOUR)

    assert get_titles(client) == []
    assert client.get(f"/deals/{deal.id}").status_code == 404


def test_scheduled_deal_enters_the_feed_at_the_top(session, client, clock):
    create_live_deal(session, title="Scheduled", starts_at=NOW + HOUR)
    create_live_deal(session, NOW + HOUR / 2, title="Immediate")

    clock.advance(hours=1)

    assert get_titles(client) == ["Scheduled", "Immediate"]


def test_deal_expires_without_the_worker(session, client, clock):
    deal = create_live_deal(session, expires_at=NOW + HOUR)

    clock.advance(hours=1)

    assert get_titles(client) == []
    assert client.get(f"/deals/{deal.id}").json()["state"] == "expired"


def test_deal_that_a_curator_expired_stays_reachable_by_link(session, client):
    deal = create_live_deal(session)

    service.expire_deal(session, deal.id, NOW)

    assert get_titles(client) == []
    assert client.get(f"/deals/{deal.id}").json()["state"] == "expired"


def test_link_and_image_fall_back_to_the_product(session, client):
    product = create_product(session, image_url="/images/slate.png")
    offer = create_offer(session, product, url="https://shop.example/slate")
    deal = create_live_deal(session, product_id=product.id, store_id=offer.store_id)

    body = client.get(f"/deals/{deal.id}").json()

    assert (body["url"], body["image_url"]) == ("https://shop.example/slate", "/images/slate.png")


def test_link_falls_back_to_the_store_website(session, client):
    store = create_store(session, website_url="https://shop.example")
    deal = create_live_deal(session, store_id=store.id)

    assert client.get(f"/deals/{deal.id}").json()["url"] == "https://shop.example"
