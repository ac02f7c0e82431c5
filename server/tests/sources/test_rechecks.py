from uuid import uuid4

import pytest
from sqlalchemy import select

from lowtag.deals.feed import get_deal
from lowtag.deals.service import expire_deal
from lowtag.fetching.crawler import Crawler
from lowtag.sources import recheck_targets
from lowtag.sources.models import PageCheck
from lowtag.sources.price_flags import flag_changed_deals
from lowtag.sources.rechecks import recheck_page
from tests.accounts.factories import create_user, sign_in
from tests.catalog.factories import create_offer, create_product, create_store, write_offer
from tests.deals.factories import create_live_deal
from tests.fetching.servers import Reply
from tests.sources.factories import build_offer, build_page, build_product

URL = "https://voltmart.example/p/1"
SOLD_OUT = "https://schema.org/OutOfStock"


@pytest.fixture
def store(session):
    store = create_store(session)
    recheck_targets.set_recheck_enabled(session, store.id, enabled=True)
    return store


@pytest.fixture
def offer(session, store):
    product = create_product(session, upc="012345678905")
    return create_offer(session, product, store, 11_900, url=URL, shipping_cents=500)


@pytest.fixture
def deal(session, offer):
    return create_live_deal(session, store_id=offer.store_id, product_id=offer.product_id)


@pytest.fixture
def recheck(session, session_factory, fetcher, clock):
    def recheck_due_pages():
        clock.advance(minutes=10)
        recheck_targets.synchronize_page_checks(session, clock())
        for check_id in recheck_targets.claim_due_page_checks(session, clock()):
            recheck_page(Crawler(fetcher, session_factory, clock()), check_id)
        session.expire_all()

    return recheck_due_pages


def serve_product(server, *offers, path="/p/1", **properties):
    body = build_page(build_product(*offers, **properties))
    server.replies[path] = Reply(body, headers={"ETag": '"1"'})


def is_flagged(session, deal, clock):
    flag_changed_deals(session, clock())
    return get_deal(session, deal.id, clock()).price_changed


@pytest.mark.usefixtures("deal")
class TestPageWithLiveDeal:
    def test_new_price_updates_the_offer_and_keeps_its_shipping(self, server, offer, recheck):
        serve_product(server, build_offer("99.00"))

        recheck()

        assert (offer.price_cents, offer.shipping_cents, offer.url) == (9900, 500, URL)

    def test_sold_out_page_without_a_price_updates_the_stock(self, server, offer, recheck):
        serve_product(server, build_offer(None, availability=SOLD_OUT))

        recheck()

        assert (offer.price_cents, offer.in_stock) == (11_900, False)

    def test_unmodified_page_confirms_the_offer(self, server, offer, recheck, clock):
        serve_product(server, build_offer("99.00"))
        recheck()

        recheck()

        assert server.requests[-1][1]["If-None-Match"] == '"1"'
        assert (offer.price_cents, offer.seen_at) == (9900, clock())

    @pytest.mark.parametrize(
        ("offers", "expected_code"),
        [
            ([build_offer("99"), build_offer("149")], "several_prices"),
            ([build_offer("99"), build_offer("99", availability=SOLD_OUT)], "several_variants"),
            ([build_offer("99", itemCondition="UsedCondition")], "several_variants"),
            ([build_offer("99", priceCurrency="EUR")], "other_currency"),
            ([build_offer("99", gtin="036000291452")], "other_product"),
            ([], "no_price"),
        ],
    )
    def test_ambiguous_read_changes_nothing(
        self, session, server, offer, recheck, offers, expected_code
    ):
        serve_product(server, *offers)
        previous_state = (offer.price_cents, offer.seen_at)

        recheck()

        error_codes = {item.error_code for item in recheck_targets.list_store_rechecks(session)}
        assert (offer.price_cents, offer.seen_at) == previous_state
        assert error_codes == {None, expected_code}

    @pytest.mark.parametrize(("gtin", "expected_cents"), [(None, 11_900), ("012345678905", 9900)])
    def test_redirect_counts_only_with_the_gtin(self, server, offer, recheck, gtin, expected_cents):
        server.replies["/p/1"] = Reply(status=301, headers={"Location": "/p/2"})
        serve_product(server, build_offer("99"), path="/p/2", gtin=gtin)

        recheck()

        assert offer.price_cents == expected_cents

    def test_validator_of_the_page_is_not_trusted_after_a_redirect(self, server, offer, recheck):
        serve_product(server, build_offer("99"))
        recheck()
        confirmed_at = offer.seen_at
        server.replies["/p/1"] = Reply(status=301, headers={"Location": "/p/2"})
        serve_product(server, build_offer("149"), path="/p/2")

        recheck()

        assert offer.seen_at == confirmed_at

    def test_implausible_price_is_not_applied(self, server, offer, recheck):
        serve_product(server, build_offer("0.01"))

        recheck()

        assert offer.price_cents == 11_900

    def test_store_without_the_switch_gets_no_request(self, session, server, store, recheck):
        recheck_targets.set_recheck_enabled(session, store.id, enabled=False)

        recheck()

        assert server.requests == []


@pytest.mark.parametrize(("paused", "expected_cents"), [(False, 9900), (True, 11_900)])
def test_page_with_an_alert_is_rechecked_unless_it_is_paused(
    client, session, server, offer, recheck, clock, paused, expected_cents
):
    sign_in(client, session, create_user(session))
    alert = {
        "id": str(uuid4()),
        "product_id": str(offer.product_id),
        "channel": "push",
        "state": "paused" if paused else "active",
        "updated_at": clock().isoformat(),
    }
    client.put("/alerts", json={"items": [alert]}).raise_for_status()
    serve_product(server, build_offer("99.00"))

    recheck()

    assert offer.price_cents == expected_cents


def test_page_is_dropped_when_its_deal_ends(session, deal, recheck, clock):
    recheck()
    expire_deal(session, deal.id, clock())

    recheck()

    assert session.scalars(select(PageCheck)).all() == []


def test_one_page_of_a_host_is_claimed_at_a_time(session, store, clock):
    for url in (URL, f"{URL}0", "https://outlet.example/p/1"):
        create_live_deal(session, store_id=store.id, url=url)
    recheck_targets.synchronize_page_checks(session, clock())

    assert len(recheck_targets.claim_due_page_checks(session, clock())) == 2


@pytest.mark.parametrize(
    ("page_offer", "coupon_code", "expected"),
    [
        (build_offer("149"), None, True),
        (build_offer(availability=SOLD_OUT), None, True),
        (build_offer("119"), None, False),
        (build_offer("149"), "SAVE30", False),
    ],
)
def test_page_flags_a_deal_without_a_product(
    session, server, store, recheck, clock, page_offer, coupon_code, expected
):
    deal = create_live_deal(session, store_id=store.id, url=URL, coupon_code=coupon_code)
    serve_product(server, page_offer)

    recheck()

    assert is_flagged(session, deal, clock) == expected


@pytest.mark.parametrize(
    ("initial_cents", "later_prices", "expected"),
    [
        (11_900, [(14_900, True)], True),
        (11_900, [(11_900, False)], True),
        (11_900, [(14_900, True), (11_900, True)], False),
        (9900, [(10_900, True)], False),
        (14_900, [(14_900, True)], False),
        (14_900, [(15_900, True)], True),
        (14_900, [(11_900, True), (14_900, True)], True),
    ],
)
def test_rise_of_the_stores_offer_flags_the_deal(
    session, store, clock, initial_cents, later_prices, expected
):
    product = create_product(session)
    create_offer(session, product, store, initial_cents)
    deal = create_live_deal(session, store_id=store.id, product_id=product.id)

    for cents, in_stock in later_prices:
        clock.advance(hours=1)
        fields = {"product_id": product.id, "price_cents": cents, "in_stock": in_stock}
        write_offer(session, store, clock(), **fields)
        flag_changed_deals(session, clock())

    assert is_flagged(session, deal, clock) == expected


def test_price_of_another_store_does_not_flag_the_deal(session, deal, clock):
    clock.advance(hours=1)

    write_offer(
        session, create_store(session), clock(), product_id=deal.product_id, price_cents=999_00
    )

    assert not is_flagged(session, deal, clock)
