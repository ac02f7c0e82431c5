from uuid import uuid4

import pytest

from tests.catalog.factories import create_location, create_store
from tests.deals.factories import create_live_deal


def save_search(shopper, **fields):
    defaults = {
        "id": str(uuid4()),
        "query": "slate 11",
        "notify": True,
        "updated_at": shopper.create_timestamp(),
    }
    shopper.client.put("/saved-searches", json={"items": [defaults | fields]}).raise_for_status()


def publish_deal(shopper, **fields):
    shopper.clock.advance(seconds=1)
    deal = create_live_deal(shopper.session, shopper.clock.now, category="tablets", **fields)
    shopper.run_worker()
    return deal


def test_matching_deal_notifies_with_a_link_to_it(shopper):
    save_search(shopper)
    deal = publish_deal(shopper)
    assert [item["path"] for item in shopper.list_items("/notifications")] == [
        f"/app/deals/{deal.id}"
    ]


@pytest.mark.parametrize(
    "search",
    [
        {"notify": False},
        {"query": "blender"},
        {"filters": {"max": 10_000}},
        {"filters": {"local": True}},
        {"filters": {"max": "cheap"}},
    ],
)
def test_search_that_is_off_or_does_not_match_is_silent(shopper, search):
    save_search(shopper, **search)
    publish_deal(shopper)
    assert shopper.list_notified_prices() == []


def test_search_notifies_at_most_once_a_day(shopper):
    save_search(shopper)
    publish_deal(shopper, deal_price_cents=11_900)
    publish_deal(shopper, deal_price_cents=11_800)
    shopper.advance_time(hours=24)
    publish_deal(shopper, deal_price_cents=11_700)
    assert shopper.list_notified_prices() == [11_900, 11_700]


def test_deal_of_the_excluded_store_is_silent(shopper, session):
    save_search(shopper)
    publish_deal(shopper, store_id=create_store(session, alerts_supported=False).id)
    assert shopper.list_notified_prices() == []


def test_deal_that_matches_two_searches_is_one_message(shopper):
    save_search(shopper)
    save_search(shopper, query="slate")
    publish_deal(shopper)
    assert shopper.list_notified_prices() == [11_900]


@pytest.mark.parametrize(("home_zip", "expected"), [("10001", [11_900]), ("90012", []), (None, [])])
def test_local_only_search_notifies_of_a_new_york_deal_only_near_home(
    shopper, session, home_zip, expected
):
    shopper.save_preferences(home_zip=home_zip)
    save_search(shopper, filters={"local": True})
    location = create_location(session, shopper.store)
    publish_deal(shopper, store_id=shopper.store.id, location_id=location.id, local=True)
    assert shopper.list_notified_prices() == expected


def test_local_only_search_ignores_a_store_without_locations(shopper):
    shopper.save_preferences(home_zip="10001")
    save_search(shopper, filters={"local": True})
    publish_deal(shopper, local=True)
    assert shopper.list_notified_prices() == []
