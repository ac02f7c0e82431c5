from functools import partial
from unittest.mock import create_autospec

import pytest

from lowtag.jobs.application import run_steps
from lowtag.notifications.push import PushGateway, deliver_pushes
from tests.accounts.factories import create_user, sign_in

DEVICE = {"token": "installation-1", "platform": "ios"}


@pytest.fixture
def gateway():
    return create_autospec(PushGateway, instance=True)


@pytest.fixture
def cursor(shopper, client):
    """Registers a device, then triggers an alert."""
    cursor = client.post("/device-tokens", json=DEVICE).json()["cursor"]
    shopper.save_alert(30_000)
    shopper.set_price(28_900)
    return cursor


pytestmark = pytest.mark.usefixtures("cursor")


def run_push_job(shopper, gateway):
    run_steps(shopper.session_factory, shopper.clock, partial(deliver_pushes, gateway))


def trigger_again(shopper, price_cents):
    shopper.clock.advance(days=2)
    shopper.set_price(price_cents)


def test_push_reaches_the_registered_device_once(shopper, gateway):
    run_push_job(shopper, gateway)
    run_push_job(shopper, gateway)
    ((_, devices, message),) = (call.args for call in gateway.send_message.call_args_list)
    assert (devices, message.title) == ([tuple(DEVICE.values())], "Now $289.00: Slate 11 Tablet")


def test_failed_push_is_retried_apart_from_the_email(shopper, gateway, clock):
    gateway.send_message.side_effect = [ConnectionError, None]
    run_push_job(shopper, gateway)
    assert shopper.list_pending_channels() == ["email", "push"]
    clock.advance(seconds=5)
    run_push_job(shopper, gateway)
    assert shopper.list_pending_channels() == ["email"]


@pytest.mark.parametrize(
    ("method", "path"), [("DELETE", "/device-tokens/installation-1"), ("POST", "/auth/logout")]
)
def test_unregistered_device_gets_no_push(shopper, client, gateway, method, path):
    client.request(method, path).raise_for_status()
    run_push_job(shopper, gateway)
    gateway.send_message.assert_not_called()


def test_token_moves_to_the_account_that_registers_it(shopper, client, session, gateway):
    sign_in(client, session, create_user(session))
    client.post("/device-tokens", json=DEVICE).raise_for_status()
    run_push_job(shopper, gateway)
    gateway.send_message.assert_not_called()


def test_background_fetch_returns_each_message_once(client, cursor):
    first = client.get("/notifications/pushes", params={"after": cursor}).json()
    second = client.get("/notifications/pushes", params={"after": first["cursor"]}).json()
    assert (len(first["items"]), second["items"]) == (1, [])


def test_history_is_paged_newest_first(shopper, client):
    trigger_again(shopper, 27_900)
    first = client.get("/notifications", params={"limit": 1}).json()
    second = client.get("/notifications", params={"cursor": first["next_cursor"]}).json()
    assert [item["price_cents"] for item in first["items"] + second["items"]] == [27_900, 28_900]


def test_marking_read_leaves_later_notifications_unread(shopper, client):
    (seen,) = shopper.list_items("/notifications")
    trigger_again(shopper, 27_900)
    response = client.post("/notifications/read", json={"through_sequence": seen["sequence"]})
    assert response.json() == {"unread_count": 1}


def test_user_cannot_mark_the_notification_of_another(shopper, client, session):
    (notification,) = shopper.list_items("/notifications")
    sign_in(client, session, create_user(session))
    client.post("/notifications/read", json={"ids": [notification["id"]]}).raise_for_status()
    assert client.get("/notifications", headers=shopper.headers).json()["unread_count"] == 1
