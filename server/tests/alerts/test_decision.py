"""Each case lists (hour, price) evaluations; a price of None is out of stock."""

from datetime import timedelta
from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lowtag.alerts.decision import Price, Tracking, decide_notification
from tests.catalog.factories import NOW

TARGET_CASES = {
    "above the target": ([(0, 401)], []),
    "at the target": ([(0, 450), (1, 400)], [1]),
    "unchanged price": ([(0, 390), (24, 390), (72, 390)], [0]),
    "further drop after 24 hours": ([(0, 390), (30, 340)], [0, 30]),
    "rise below the target": ([(0, 360), (30, 385)], [0]),
    "drop after a rise": ([(0, 360), (30, 450), (50, 360)], [0, 50]),
    "drop within 24 hours": ([(0, 390), (2, 340), (23, 340)], [0]),
    "deferred drop holds": ([(0, 390), (2, 340), (24, 340), (48, 340)], [0, 24]),
    "deferred drop partly holds": ([(0, 390), (2, 340), (3, 380), (24, 380)], [0, 24]),
    "deferred drop is undone": ([(0, 390), (2, 340), (3, 390), (24, 390)], [0]),
    "deferred drop sells out": ([(0, 390), (2, 340), (3, None), (24, None)], [0]),
    "24 hours survive a rise": ([(0, 390), (1, 450), (2, 380), (24, 380)], [0, 24]),
    "return to the notified price": ([(0, 390), (1, 450), (2, 390), (24, 390)], [0]),
    "restock within 24 hours": ([(0, 390), (1, None), (2, 390), (24, 390)], [0]),
    "restock after 24 hours": ([(0, 390), (1, None), (30, 390)], [0, 30]),
    "restock above the target": ([(0, None), (1, 410)], []),
}
ANY_DROP_CASES = {
    "price at saving": ([(0, 500)], []),
    "saved while out of stock": ([(0, None), (1, 500), (30, 500)], [1]),
    "drop of one cent": ([(0, 500), (1, 499)], [1]),
    "rise": ([(0, 500), (1, 510)], []),
    "drop after a rise": ([(0, 500), (1, 600), (2, 550)], [2]),
    "deferred drop": ([(0, 500), (1, 490), (2, 480), (25, 480), (50, 480)], [1, 25]),
    "restock at the same price": ([(0, 500), (1, None), (2, 500)], []),
    "restock at a lower price": ([(0, 500), (1, None), (2, 480)], [2]),
    "restock at the notified price": ([(0, 500), (1, 480), (2, None), (30, 480)], [1, 30]),
}


def list_notified_hours(target_cents, evaluations):
    # Saving an alert without a target records the total of that moment.
    saved_cents = evaluations[0][1] if evaluations and target_cents is None else None
    tracking, hours = Tracking(baseline_cents=saved_cents, observed_cents=saved_cents), []
    for hour, cents in evaluations:
        price = cents and Price(cents, cents)
        decision = decide_notification(target_cents, tracking, price, NOW + timedelta(hours=hour))
        tracking = decision.tracking
        if decision.should_notify:
            hours.append(hour)
    return hours


@pytest.mark.parametrize(("evaluations", "expected"), TARGET_CASES.values(), ids=TARGET_CASES)
def test_alert_with_a_target_of_400(evaluations, expected):
    assert list_notified_hours(400, evaluations) == expected


@pytest.mark.parametrize(("evaluations", "expected"), ANY_DROP_CASES.values(), ids=ANY_DROP_CASES)
def test_alert_on_any_drop(evaluations, expected):
    assert list_notified_hours(None, evaluations) == expected


def test_target_ignores_shipping():
    assert decide_notification(400, Tracking(), Price(400, 450), NOW).should_notify


def test_any_drop_compares_totals():
    tracking = Tracking(baseline_cents=500, observed_cents=500)
    assert not decide_notification(None, tracking, Price(480, 510), NOW).should_notify


@given(
    st.sampled_from([None, 3]),
    st.dictionaries(st.integers(0, 200), st.none() | st.integers(1, 5), max_size=40),
)
def test_notifications_are_at_least_24_hours_apart(target_cents, prices_by_hour):
    hours = list_notified_hours(target_cents, sorted(prices_by_hour.items()))
    assert all(later - earlier >= 24 for earlier, later in pairwise(hours))
