import pytest

from lowtag.deals.feed import get_deal
from lowtag.sources.models import PageCheck
from lowtag.sources.price_flags import flag_changed_deals
from lowtag.sources.recheck_targets import set_recheck_enabled
from tests.catalog.factories import create_offer, create_product, create_store, write_offer
from tests.deals.factories import create_live_deal

pytestmark = pytest.mark.usefixtures("curator")

URL = "https://voltmart.example/p/1"


@pytest.fixture
def deal(session):
    store = create_store(session)
    set_recheck_enabled(session, store.id, enabled=True)
    return create_live_deal(session, store_id=store.id, url=URL, deal_price_cents=11_900)


@pytest.fixture
def read_page(session, deal, clock):
    """Returns a function that records a later read of the deal's page and returns the flag."""
    check = PageCheck(
        store_id=deal.store_id,
        url=URL,
        host="voltmart.example",
        offer_ids=[],
        next_check_at=clock(),
    )
    session.add(check)

    def record_read(price_cents, in_stock=True):
        clock.advance(minutes=10)
        check.price_cents, check.in_stock, check.read_at = price_cents, in_stock, clock()
        session.flush()
        flag_changed_deals(session, clock())
        return get_deal(session, deal.id, clock()).price_changed

    return record_read


def test_dismissal_clears_the_flag_at_once(client, deal, read_page):
    assert read_page(14_900, in_stock=False)

    response = client.post(f"/deals/{deal.id}/dismiss-flag")

    assert response.json()["price_changed"] is False


@pytest.mark.parametrize(
    ("price_cents", "in_stock", "expected_flag"),
    [(14_900, True, False), (14_901, True, True), (14_900, False, True)],
)
def test_dismissal_accepts_only_the_price_at_that_time(
    client, deal, read_page, price_cents, in_stock, expected_flag
):
    read_page(14_900)
    client.post(f"/deals/{deal.id}/dismiss-flag")

    assert read_page(price_cents, in_stock) is expected_flag


def test_dismissal_does_not_apply_after_a_new_publication(client, deal, read_page, clock):
    read_page(14_900)
    client.post(f"/deals/{deal.id}/dismiss-flag")
    version = client.post(f"/deals/{deal.id}/expire").json()["version"]
    clock.advance(minutes=1)
    client.patch(f"/deals/{deal.id}", json={"version": version, "expires_at": None})
    client.post(f"/deals/{deal.id}/publish").raise_for_status()

    assert read_page(14_900)


@pytest.mark.parametrize(("price_cents", "expected_flag"), [(14_900, False), (15_900, True)])
def test_dismissal_accepts_the_price_of_the_stores_offer(
    client, session, clock, price_cents, expected_flag
):
    product, store = create_product(session), create_store(session)
    create_offer(session, product, store, 11_900)
    deal = create_live_deal(session, store_id=store.id, product_id=product.id)

    def import_price(cents):
        clock.advance(minutes=10)
        write_offer(session, store, now=clock(), product_id=product.id, price_cents=cents)
        flag_changed_deals(session, clock())
        return get_deal(session, deal.id, clock()).price_changed

    assert import_price(14_900)
    client.post(f"/deals/{deal.id}/dismiss-flag")

    assert import_price(price_cents) is expected_flag
