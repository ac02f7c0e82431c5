from uuid import uuid4

import pytest

from lowtag.catalog.inputs import OfferInput
from lowtag.catalog.models import Condition
from lowtag.catalog.writing import write_offers
from tests.accounts.factories import create_user, sign_in
from tests.catalog.factories import create_store


def save_other_alerts(shopper, alert_count):
    rows = [
        OfferInput(store_id=shopper.store.id, store_sku=str(index), title=f"Cable {index}")
        for index in range(alert_count)
    ]
    results = write_offers(shopper.session, rows, shopper.clock.now)
    shopper.session.commit()
    fields = {"channel": "push", "updated_at": shopper.create_timestamp()}
    items = [fields | {"product_id": str(result.product_id)} for result in results]
    return shopper.client.put("/alerts", json={"items": items})


def get_preview(shopper, **parameters):
    path = f"/products/{shopper.product.id}/alert-preview"
    return shopper.client.get(path, params=parameters).raise_for_status().json()


def test_two_ids_for_one_product_are_one_alert(shopper):
    shopper.save_alert(30_000, id=str(uuid4()))
    shopper.save_alert(25_000, id=str(uuid4()))
    assert shopper.get_alert()["target_price_cents"] == 25_000


def test_user_sees_only_own_alerts(shopper, client, session):
    shopper.save_alert(30_000)
    sign_in(client, session, create_user(session))
    assert shopper.list_items("/alerts") == []


def test_device_cannot_set_the_fields_of_the_server(shopper):
    shopper.save_alert(30_000, state="triggered", last_notified_at="2027-03-01T00:00:00Z")
    alert = shopper.get_alert()
    assert (alert["state"], alert["last_notified_at"]) == ("active", None)


def test_triggered_state_reaches_devices_through_sync(shopper, client):
    shopper.save_alert(30_000)
    revision = client.get("/sync").json()["revision"]
    shopper.set_price(28_900)
    (alert,) = client.get("/sync", params={"since": revision}).json()["changes"]["alerts"]
    assert alert["state"] == "triggered"
    assert alert["last_notified_at"] is not None


def test_edit_queued_before_a_notification_still_applies(shopper):
    shopper.save_alert(30_000)
    edited_at = shopper.create_timestamp()
    shopper.set_price(28_900)
    shopper.save_alert(30_000, state="paused", updated_at=edited_at)
    assert shopper.get_alert()["state"] == "paused"


def test_triggered_alert_counts_toward_the_limit(shopper):
    shopper.save_alert(30_000)
    shopper.set_price(28_900)
    assert save_other_alerts(shopper, 100).json()["code"] == "alert_limit_reached"


def test_101st_alert_is_refused(shopper):
    save_other_alerts(shopper, 100)
    assert shopper.put_alert().json()["code"] == "alert_limit_reached"


def test_paused_alert_does_not_count_toward_the_limit(shopper):
    save_other_alerts(shopper, 100)
    assert shopper.put_alert(state="paused").status_code == 204


def test_product_of_only_the_excluded_store_is_refused(shopper, session):
    shopper.set_price(30_000, create_store(session, alerts_supported=False))
    assert shopper.put_alert().json()["code"] == "alerts_not_supported"


def test_unknown_product_is_refused(shopper):
    assert shopper.put_alert(product_id=str(uuid4())).json()["code"] == "unknown_product"


@pytest.mark.parametrize("target_price_cents", [0, -1, 10**12])
def test_target_out_of_range_is_refused(shopper, target_price_cents):
    assert shopper.put_alert(target_price_cents=target_price_cents).status_code == 422


@pytest.mark.parametrize(
    ("alert", "offer", "expected"),
    [
        ({}, {}, None),
        ({"target_price_cents": 40_000}, {}, "recently_notified"),
        ({}, {"in_stock": False}, "out_of_stock"),
        ({"new_only": True}, {"condition": Condition.USED}, "no_covered_offer"),
        ({"state": "paused"}, {}, "paused"),
        ({"ends_at": "2027-02-01T00:00:00Z"}, {}, "ended"),
        ({"channel": "email"}, {}, "email_disabled"),
    ],
)
def test_status_says_why_an_alert_is_quiet(shopper, alert, offer, expected):
    shopper.save_preferences(email_alerts=False)
    shopper.set_price(35_000, **offer)
    shopper.save_alert(**alert)
    (status,) = shopper.list_items("/alerts/statuses")
    assert status["quiet_reason"] == expected


def test_preview_counts_the_periods_at_the_target(shopper, clock):
    for price_cents in (35_000, 29_000, 28_000, 35_000, 30_000, 36_000):
        clock.advance(days=1)
        shopper.write_price(price_cents, shipping_cents=900)
    preview = get_preview(shopper, target_price_cents=30_000)
    assert (preview["reached_count"], preview["is_at_target"]) == (2, False)
    assert preview["last_reached_at"].startswith(clock.now.date().isoformat())


def test_preview_says_that_the_price_is_already_at_the_target(shopper):
    shopper.write_price(30_000)
    assert get_preview(shopper, target_price_cents=30_000)["is_at_target"]


def test_preview_ignores_offers_that_the_alert_does_not_cover(shopper, session):
    shopper.write_price(35_000)
    shopper.write_price(29_000, condition=Condition.USED)
    shopper.write_price(28_000, create_store(session, "MegaMarket", alerts_supported=False))
    preview = get_preview(shopper, target_price_cents=30_000, new_only=True)
    assert (preview["reached_count"], preview["excluded_store_names"]) == (0, ["MegaMarket"])
