from datetime import timedelta

import pytest
from sqlalchemy import func, select

from dev.demo.loader import load_demo_data
from lowtag.catalog.models import Category, Offer, PricePoint, Product
from lowtag.catalog.stores import create_store, get_store_by_name
from lowtag.deals.models import Deal, DealState
from lowtag.deals.schemas import DealFields
from lowtag.deals.service import create_deal, publish_deal


def count_rows(session):
    models = (Product, Offer, PricePoint, Deal)
    return [session.scalar(select(func.count()).select_from(model)) for model in models]


def list_feed(client):
    return client.get("/deals", params={"limit": 100}).json()["items"]


@pytest.fixture
def demo(session, settings, clock):
    load_demo_data(session, settings, clock.now)
    session.commit()


@pytest.mark.usefixtures("demo")
def test_feed_has_at_least_60_deals_across_all_categories(client):
    deals = list_feed(client)

    assert len(deals) >= 60
    assert {deal["category"] for deal in deals} == set(Category)


@pytest.mark.usefixtures("demo")
def test_demo_has_the_data_that_the_acceptance_checks_name(session, client):
    scanned_product = client.get("/products/by-code/012345678905").json()
    newest_deal = list_feed(client)[0]

    assert len(scanned_product["offers"]) == 2
    assert (newest_deal["list_price_cents"], newest_deal["deal_price_cents"]) == (20000, 11900)
    assert session.scalar(select(Product).where(Product.part_number == "AB-12 34")) is not None


@pytest.mark.usefixtures("demo")
def test_second_load_on_the_same_day_adds_nothing(session, settings, clock):
    expected_counts = count_rows(session)

    load_demo_data(session, settings, clock.now + timedelta(minutes=1))

    assert count_rows(session) == expected_counts


@pytest.mark.usefixtures("demo")
def test_load_weeks_later_makes_deals_and_offers_current(session, settings, clock, client):
    expected_deal_count = len(list_feed(client))
    clock.advance(weeks=6)

    load_demo_data(session, settings, clock.now)

    oldest_check = session.scalar(select(func.min(Offer.seen_at)).where(Offer.deal_id.is_(None)))
    assert oldest_check > clock.now - timedelta(days=1)
    assert len(list_feed(client)) == expected_deal_count


@pytest.mark.usefixtures("demo")
def test_later_load_keeps_a_deal_that_a_developer_added(session, settings, clock):
    store = get_store_by_name(session, "Voltmart")
    fields = DealFields(title="USB-C cable", store_id=store.id, deal_price_cents=499)
    deal = create_deal(session, fields, None, clock.now)
    publish_deal(session, deal.id, clock.now)

    load_demo_data(session, settings, clock.now + timedelta(weeks=6))

    assert session.get(Deal, deal.id).state is DealState.LIVE


def test_database_with_another_catalog_is_left_unchanged(session, settings, clock):
    create_store(session, "Corner Shop", website_url="https://cornershop.example")

    load_demo_data(session, settings, clock.now)

    assert count_rows(session) == [0, 0, 0, 0]
