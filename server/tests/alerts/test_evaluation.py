from datetime import timedelta

import pytest

from lowtag.alerts.queue import enqueue_daily_slice
from lowtag.catalog.models import Condition
from lowtag.deals.offers import sweep_deals
from tests.accounts.factories import create_user, sign_in
from tests.catalog.factories import create_location, create_store, write_offer
from tests.deals.factories import create_live_deal

LOS_ANGELES_ZIP = "90012"


def test_drop_to_the_target_queues_one_push_and_one_email(shopper):
    shopper.set_price(35_000)
    shopper.save_alert(30_000)
    shopper.set_price(28_900)
    shopper.set_price(27_900)
    assert shopper.list_pending_channels() == ["email", "push"]


def test_stock_that_toggles_twelve_times_notifies_once(shopper):
    shopper.save_alert(50_000)
    for index in range(13):
        shopper.clock.advance(minutes=4)
        shopper.set_price(48_000, in_stock=index % 2 == 0)
    shopper.advance_time(hours=25)
    assert shopper.list_pending_channels() == ["email", "push"]


def test_further_drop_after_30_hours_notifies_again(shopper):
    shopper.save_alert(40_000)
    shopper.set_price(39_000)
    shopper.advance_time(hours=30)
    shopper.set_price(34_000)
    assert shopper.list_notified_prices() == [39_000, 34_000]


def test_rise_below_the_target_reactivates_without_notifying(shopper):
    shopper.save_alert(40_000)
    shopper.set_price(36_000)
    shopper.advance_time(hours=30)
    shopper.set_price(38_500)
    assert (shopper.get_alert()["state"], shopper.list_notified_prices()) == ("active", [36_000])


def test_drop_while_out_of_stock_waits_for_the_restock(shopper):
    shopper.save_alert(40_000)
    shopper.set_price(36_000, in_stock=False)
    assert shopper.list_notified_prices() == []
    shopper.set_price(36_000)
    assert shopper.list_notified_prices() == [36_000]


def test_link_keeps_the_notified_price_after_a_rise(shopper):
    shopper.save_alert(20_000)
    shopper.set_price(18_000)
    shopper.set_price(22_000)
    (notification,) = shopper.list_items("/notifications")
    assert notification["path"] == f"/app/products/{shopper.product.id}?notifiedPriceCents=18000"


@pytest.mark.parametrize(("new_only", "expected"), [(True, []), (False, [52_000])])
def test_new_only_excludes_a_refurbished_offer(shopper, new_only, expected):
    shopper.set_price(70_000)
    shopper.save_alert(60_000, new_only=new_only)
    shopper.set_price(52_000, condition=Condition.REFURBISHED)
    assert shopper.list_notified_prices() == expected


def test_email_needs_consent(shopper):
    shopper.save_alert(40_000)
    shopper.save_preferences(email_alerts=False)
    shopper.set_price(36_000)
    assert shopper.list_pending_channels() == ["push"]


@pytest.mark.parametrize("channel", ["push", "email"])
def test_only_the_chosen_channel_is_used(shopper, channel):
    shopper.save_alert(40_000, channel=channel)
    shopper.set_price(36_000)
    assert shopper.list_pending_channels() == [channel]


def test_accessory_does_not_trigger_the_alert_of_its_device(shopper, session):
    shopper.save_alert(40_000)
    write_offer(session, shopper.store, title="Case for Slate 11", price_cents=1900)
    shopper.run_worker()
    assert shopper.list_notified_prices() == []


def test_drop_within_24_hours_is_sent_when_they_end(shopper):
    shopper.save_alert(40_000)
    shopper.set_price(39_000)
    shopper.set_price(34_000)
    shopper.advance_time(hours=24)
    latest, _ = shopper.list_items("/notifications")
    assert (latest["previous_cents"], latest["price_cents"]) == (39_000, 34_000)


@pytest.mark.parametrize(
    "edit", [{"state": "paused"}, {"new_only": True}, {"deleted_at": "2027-03-01T12:00:00Z"}]
)
def test_24_hours_survive_an_edit(shopper, edit):
    shopper.save_alert(40_000)
    shopper.set_price(39_000)
    shopper.save_alert(40_000, **edit)
    shopper.save_alert(39_500)
    shopper.set_price(34_000)
    assert shopper.list_notified_prices() == [39_000]


def test_edit_after_24_hours_does_not_repeat_an_unchanged_price(shopper):
    shopper.save_alert(40_000)
    shopper.set_price(36_000)
    shopper.advance_time(hours=30)
    shopper.save_alert(38_000, new_only=True)
    assert shopper.list_notified_prices() == [36_000]


def test_target_that_is_already_met_notifies(shopper):
    shopper.set_price(36_000)
    shopper.save_alert(40_000)
    assert shopper.list_notified_prices() == [36_000]


def test_paused_alert_does_not_notify(shopper):
    shopper.save_alert(40_000, state="paused")
    shopper.set_price(36_000)
    assert shopper.list_notified_prices() == []


def test_drop_before_the_first_evaluation_is_not_missed(shopper):
    shopper.set_price(40_000)
    shopper.put_alert()
    shopper.set_price(39_000)
    assert shopper.list_notified_prices() == [39_000]


def test_any_drop_alert_saved_while_out_of_stock_reports_the_restock(shopper):
    shopper.set_price(40_000, in_stock=False)
    shopper.save_alert()
    shopper.set_price(40_000)
    (notification,) = shopper.list_items("/notifications")
    assert notification["body"].startswith("Back in stock")


def test_excluded_store_neither_triggers_nor_sets_the_baseline(shopper, session):
    shopper.set_price(40_000)
    shopper.save_alert()
    shopper.set_price(30_000, create_store(session, alerts_supported=False))
    shopper.set_price(39_000)
    assert shopper.list_notified_prices() == [39_000]


@pytest.mark.parametrize(
    ("home_zip", "expected"), [("10001", [36_000]), (LOS_ANGELES_ZIP, []), (None, [36_000])]
)
def test_local_offer_in_new_york_triggers_only_near_home(shopper, session, home_zip, expected):
    shopper.save_preferences(home_zip=home_zip)
    shopper.save_alert(40_000)
    shopper.set_price(36_000, location_id=create_location(session, shopper.store).id)
    assert shopper.list_notified_prices() == expected


def test_daily_sweep_catches_a_new_home_zip(shopper, session, clock):
    shopper.save_preferences(home_zip=LOS_ANGELES_ZIP)
    shopper.save_alert(40_000)
    shopper.set_price(36_000, location_id=create_location(session, shopper.store).id)
    shopper.save_preferences(home_zip="10001")
    minute = shopper.user.id.int * 1440 >> 128
    enqueue_daily_slice(session, clock.now.replace(hour=minute // 60, minute=minute % 60))
    shopper.advance_time(days=1)
    assert shopper.list_notified_prices() == [36_000]


def test_alert_is_active_again_when_its_deal_ends(shopper, session, clock):
    shopper.set_price(45_000)
    shopper.save_alert(40_000)
    expires_at = clock.now + timedelta(hours=1)
    create_live_deal(session, clock.now, product_id=shopper.product.id, expires_at=expires_at)
    shopper.advance_time(hours=0.5)
    assert shopper.get_alert()["state"] == "triggered"
    clock.advance(hours=1)
    sweep_deals(session, clock.now)
    shopper.run_worker()
    assert shopper.get_alert()["state"] == "active"


def test_purchase_watch_notifies_only_below_the_price_paid(shopper):
    shopper.set_price(40_000)
    shopper.save_alert(paid_price_cents=40_000)
    shopper.set_price(37_500)
    (notification,) = shopper.list_items("/notifications")
    assert notification["body"] == f"{shopper.store.name} has it for $25.00 less than you paid."


def test_alert_does_not_notify_after_its_end_date(shopper, clock):
    shopper.save_alert(40_000, ends_at=(clock.now + timedelta(days=30)).isoformat())
    shopper.advance_time(days=30)
    shopper.set_price(36_000)
    assert shopper.list_notified_prices() == []


def test_query_count_does_not_grow_with_subscribers(shopper, session, client, record_queries):
    def count_queries(price_cents):
        shopper.clock.advance(days=2)
        shopper.write_price(price_cents)
        with record_queries() as statements:
            shopper.run_worker()
        return len(statements)

    shopper.save_alert(40_000)
    expected = count_queries(39_000)
    for _ in range(5):
        sign_in(client, session, create_user(session))
        shopper.save_alert(38_000)
    assert count_queries(37_000) == expected
