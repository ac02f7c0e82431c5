from datetime import timedelta

import pytest

from lowtag.catalog.availability import withdraw_unconfirmed_offers
from lowtag.catalog.models import PriceChange
from lowtag.deals import service
from lowtag.deals.offers import sweep_deals
from tests.catalog.assertions import count_rows
from tests.catalog.factories import NOW, create_offer, create_product
from tests.deals.factories import create_draft, create_live_deal, edit_deal

HOUR = timedelta(hours=1)


@pytest.fixture
def product(session):
    product = create_product(session)
    create_offer(session, product, price_cents=20_000, now=NOW - HOUR)
    return product


@pytest.fixture
def deal(session, product):
    return create_live_deal(
        session, product_id=product.id, deal_price_cents=11_900, expires_at=NOW + HOUR
    )


def get_offer_totals(client, product):
    return [
        offer["total_cents"] for offer in client.get(f"/products/{product.id}").json()["offers"]
    ]


def get_stored_lowest_total(session, product):
    session.refresh(product)
    return product.lowest_total_cents


def test_published_deal_is_an_offer(client, product, deal):
    assert get_offer_totals(client, product) == [11_900, 20_000]


def test_deal_total_includes_the_shipping_of_its_store(session, client):
    product = create_product(session)
    offer = create_offer(session, product, price_cents=20_000, shipping_cents=1_499)

    create_live_deal(
        session, product_id=product.id, store_id=offer.store_id, deal_price_cents=11_900
    )

    assert get_offer_totals(client, product) == [13_399]


def test_deal_replaces_the_regular_offer_of_its_store(session, client, product):
    create_live_deal(
        session, product_id=product.id, store_id=product.lowest_store_id, deal_price_cents=11_900
    )

    assert get_offer_totals(client, product) == [11_900]


def test_publishing_records_a_price_change_for_alerts(session, deal):
    assert count_rows(session, PriceChange) == 2


def test_draft_is_no_offer(session, client, product):
    edit_deal(session, create_draft(session, product_id=product.id), note="Soon")

    assert get_offer_totals(client, product) == [20_000]


def test_price_edit_changes_the_offer(session, client, product, deal):
    edit_deal(session, deal, deal_price_cents=9900)

    assert get_offer_totals(client, product) == [9900, 20_000]


def test_product_edit_moves_the_offer(session, client, product, deal):
    other_product = create_product(session)

    edit_deal(session, deal, product_id=other_product.id)

    assert get_offer_totals(client, product) == [20_000]
    assert get_offer_totals(client, other_product) == [11_900]


def test_expiring_a_deal_restores_the_lowest_total(session, product, deal):
    service.expire_deal(session, deal.id, NOW)

    assert get_stored_lowest_total(session, product) == 20_000


def test_ended_deal_leaves_the_product_page_without_the_worker(client, clock, product, deal):
    clock.advance(hours=1)

    body = client.get(f"/products/{product.id}").json()

    assert (body["lowest_price_cents"], len(body["offers"])) == (20_000, 1)


def test_ended_deal_ends_in_history_without_the_worker(client, clock, product, deal):
    clock.advance(hours=2)

    steps = client.get(f"/products/{product.id}/history").json()["items"]

    assert [step["total_cents"] for step in steps] == [20_000, 11_900, 20_000]
    assert steps[-1]["at"] == "2027-03-01T13:00:00Z"


def test_sweep_restores_the_stored_lowest_total(session, product, deal):
    sweep_deals(session, NOW + HOUR)

    assert get_stored_lowest_total(session, product) == 20_000


def test_second_sweep_has_nothing_to_do(session, deal):
    assert [sweep_deals(session, NOW + HOUR) for _ in range(2)] == [1, 0]


def test_scheduled_deal_becomes_an_offer_at_its_start(session, product):
    create_live_deal(session, product_id=product.id, deal_price_cents=900, starts_at=NOW + HOUR)
    total_before_start = get_stored_lowest_total(session, product)

    sweep_deals(session, NOW + HOUR)

    assert (total_before_start, get_stored_lowest_total(session, product)) == (20_000, 900)


def test_republished_deal_is_an_offer_again(session, product, deal):
    edit_deal(session, deal, NOW + 2 * HOUR, expires_at=None)

    service.publish_deal(session, deal.id, NOW + 3 * HOUR)

    assert get_stored_lowest_total(session, product) == 11_900


def test_open_ended_deal_outlasts_the_30_day_sweep(session, product):
    create_live_deal(session, product_id=product.id, deal_price_cents=11_900)

    withdraw_unconfirmed_offers(session, NOW + timedelta(days=31))

    assert get_stored_lowest_total(session, product) == 11_900
