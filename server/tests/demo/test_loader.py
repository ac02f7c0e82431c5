from datetime import timedelta

import pytest
from sqlalchemy import func, select
from sqlalchemy.orm import Session, sessionmaker

from dev.demo.loader import load_demo_data
from lowtag.catalog.models import Category, Offer, PricePoint, Product
from lowtag.catalog.stores import get_store_by_name
from lowtag.core.settings import Settings
from lowtag.deals.models import Deal, DealState
from lowtag.deals.schemas import DealFields
from lowtag.deals.service import create_deal, publish_deal
from tests.conftest import FakeClock


def count_rows(session):
    models = (Product, Offer, PricePoint, Deal)
    return [session.scalar(select(func.count()).select_from(model)) for model in models]


def list_feed(client):
    return client.get("/deals", params={"limit": 100}).json()["items"]


@pytest.fixture(scope="module")
def demo_connection(engine):
    """A transaction that holds the demo, which is loaded once because it takes seconds."""
    with engine.connect() as connection, connection.begin() as transaction:
        with Session(connection) as session:
            load_demo_data(session, Settings.model_construct(), FakeClock().now)
            session.commit()
        yield connection
        transaction.rollback()


@pytest.fixture
def session_factory(demo_connection):
    with demo_connection.begin_nested() as savepoint:
        yield sessionmaker(
            demo_connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
        )
        savepoint.rollback()


def test_feed_has_at_least_60_deals_across_all_categories(client):
    deals = list_feed(client)

    assert len(deals) >= 60
    assert {deal["category"] for deal in deals} == set(Category)


def test_demo_has_the_data_that_the_acceptance_checks_name(session, client):
    scanned_product = client.get("/products/by-code/012345678905").json()
    newest_deal = list_feed(client)[0]

    assert len(scanned_product["offers"]) == 2
    assert (newest_deal["list_price_cents"], newest_deal["deal_price_cents"]) == (20000, 11900)
    assert session.scalar(select(Product).where(Product.part_number == "AB-12 34")) is not None


def test_deals_that_have_ended_are_stored_as_expired(session, clock):
    states = session.scalars(select(Deal.state).where(Deal.expires_at <= clock.now))

    assert set(states) == {DealState.EXPIRED}


def test_second_load_on_the_same_day_adds_nothing(session, settings, clock):
    expected_counts = count_rows(session)

    load_demo_data(session, settings, clock.now + timedelta(minutes=1))

    assert count_rows(session) == expected_counts


def test_load_weeks_later_makes_deals_and_offers_current(session, settings, clock, client):
    expected_deal_count = len(list_feed(client))
    clock.advance(weeks=6)

    load_demo_data(session, settings, clock.now)

    oldest_check = session.scalar(select(func.min(Offer.seen_at)).where(Offer.deal_id.is_(None)))
    assert oldest_check > clock.now - timedelta(days=1)
    assert len(list_feed(client)) == expected_deal_count


def test_later_load_keeps_a_deal_that_a_developer_added(session, settings, clock):
    store = get_store_by_name(session, "Voltmart")
    fields = DealFields(title="USB-C cable", store_id=store.id, deal_price_cents=499)
    deal = create_deal(session, fields, None, clock.now)
    publish_deal(session, deal.id, clock.now)

    load_demo_data(session, settings, clock.now + timedelta(weeks=6))

    assert session.get(Deal, deal.id).state is DealState.LIVE
