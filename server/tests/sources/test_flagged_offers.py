import pytest
from sqlalchemy import select

from lowtag.catalog.models import Offer
from lowtag.deals.offers import sweep_deals
from lowtag.deals.service import expire_deal, publish_deal
from lowtag.sources.price_flags import flag_changed_deals
from tests.catalog.factories import create_offer, create_product, create_store, write_offer
from tests.deals.factories import create_live_deal, edit_deal


@pytest.fixture
def product(session):
    return create_product(session)


@pytest.fixture
def store(session):
    return create_store(session)


@pytest.fixture
def set_store_price(session, store, product, clock):
    def set_price(price_cents):
        clock.advance(hours=1)
        write_offer(session, store, clock(), product_id=product.id, price_cents=price_cents)
        flag_changed_deals(session, clock())

    return set_price


@pytest.fixture
def flagged_deal(session, store, product, set_store_price):
    """A deal at 119.00 whose store now charges 149.00."""
    create_offer(session, product, store, 11_900)
    deal = create_live_deal(session, store_id=store.id, product_id=product.id)
    set_store_price(14_900)
    return deal


def get_lowest_price(client, product):
    return client.get(f"/products/{product.id}").json()["lowest_price_cents"]


@pytest.mark.usefixtures("flagged_deal")
def test_flagged_deal_leaves_the_comparison(client, product):
    assert get_lowest_price(client, product) == 14_900


@pytest.mark.usefixtures("flagged_deal")
def test_sweep_does_not_restore_a_flagged_deal(session, clock):
    assert sweep_deals(session, clock()) == 0


def test_deal_is_an_offer_again_when_its_flag_clears(session, flagged_deal, set_store_price):
    set_store_price(11_900)

    assert session.scalar(select(Offer.in_stock).where(Offer.deal_id == flagged_deal.id))


def test_matching_the_stores_price_clears_the_flag_at_once(curator_client, flagged_deal):
    fields = {"deal_price_cents": 14_900, "version": flagged_deal.version}

    response = curator_client.patch(f"/deals/{flagged_deal.id}", json=fields)

    assert response.json()["price_changed"] is False


def test_republished_deal_is_not_flagged(session, flagged_deal, clock):
    expire_deal(session, flagged_deal.id, clock())
    edit_deal(session, flagged_deal, clock(), expires_at=None)

    deal = publish_deal(session, flagged_deal.id, clock())

    assert not deal.price_changed
