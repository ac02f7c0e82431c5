import pytest

from lowtag.accounts.models import Role
from lowtag.catalog.models import Condition
from tests.accounts.factories import create_user, sign_in
from tests.catalog.factories import create_offer
from tests.deals.factories import create_draft, create_live_deal
from tests.insights.support import write_history


@pytest.fixture
def check_deal(session, client, product, store):
    def publish_and_check(**fields):
        deal = create_live_deal(session, product_id=product.id, store_id=store.id, **fields)
        return client.get(f"/deals/{deal.id}/check").json()

    return publish_and_check


def test_list_price_that_no_store_approached_is_flagged(session, product, check_deal):
    write_history(session, product, {120: 20_000, 95: 18_999, 20: 15_000}, shipping_cents=900)

    assert check_deal(list_price_cents=20_000)["inflated_list_price"] == {
        "list_price_cents": 20_000,
        "highest_price_cents": 18_999,
    }


def test_list_price_that_one_store_approached_passes(session, product, check_deal):
    write_history(session, product, {40: 15_000})
    write_history(session, product, {40: 19_000, 35: 15_000})

    assert check_deal(list_price_cents=20_000)["inflated_list_price"] is None


def test_list_price_is_not_judged_on_a_short_history(session, product, check_deal):
    write_history(session, product, {13: 15_000})

    assert check_deal(list_price_cents=20_000)["inflated_list_price"] is None


def test_increase_before_the_sale_is_flagged(session, product, store, check_deal):
    write_history(session, product, {40: 15_000, 6: 20_000}, store)

    assert check_deal()["price_increase"] == {
        "previous_price_cents": 15_000,
        "price_cents": 20_000,
        "raised_at": "2027-02-23T12:00:00Z",
    }


def test_increase_over_fourteen_days_before_the_sale_passes(session, product, store, check_deal):
    write_history(session, product, {40: 15_000, 15: 20_000}, store)

    assert check_deal()["price_increase"] is None


def test_increase_at_another_store_passes(session, product, check_deal):
    write_history(session, product, {40: 15_000, 6: 20_000})

    assert check_deal()["price_increase"] is None


def test_cheaper_store_is_found_by_total(session, product, store, other_store, check_deal):
    create_offer(session, product, store, 15_000, shipping_cents=1000)
    create_offer(session, product, other_store, 12_000)

    finding = check_deal(deal_price_cents=11_900)["cheaper_offer"]

    assert (finding["offer"]["store_id"], finding["saving_cents"]) == (str(other_store.id), 900)


@pytest.mark.parametrize("fields", [{"condition": Condition.USED}, {"in_stock": False}])
def test_used_or_sold_out_offer_is_not_cheaper(session, product, check_deal, fields):
    create_offer(session, product, price_cents=5000, **fields)

    assert check_deal()["cheaper_offer"] is None


def test_draft_has_no_public_check(session, client):
    assert client.get(f"/deals/{create_draft(session).id}/check").status_code == 404


def test_curator_sees_before_publishing_what_shoppers_see_after(
    session, client, product, store, check_deal
):
    write_history(session, product, {40: 15_000, 6: 16_000}, store, shipping_cents=500)
    create_offer(session, product, price_cents=11_000)
    sign_in(client, session, create_user(session, role=Role.CURATOR))
    prices = {"deal_price_cents": 11_900, "list_price_cents": 20_000}
    body = {"product_id": str(product.id), "store_id": str(store.id), **prices}

    draft_check = client.post("/curator/deal-checks", json=body).json()

    assert all(draft_check.values())
    assert draft_check == check_deal(**prices)


def test_shopper_cannot_check_a_draft(session, client):
    sign_in(client, session, create_user(session))

    assert client.post("/curator/deal-checks", json={}).status_code == 403
