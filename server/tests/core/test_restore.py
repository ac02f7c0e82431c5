"""Runs the SQL that docs/deployment.md prescribes after a restore."""

import re
from pathlib import Path

import pytest
from sqlalchemy import text

from tests.alerts.support import Shopper

DEPLOYMENT_PAGE_PATH = Path(__file__).parents[3] / "docs" / "deployment.md"


@pytest.fixture
def shopper(client, session, session_factory, clock):
    return Shopper(client, session, session_factory, clock)


def advance_counters(session):
    (script,) = re.findall(r"```sql\n(.*?)```", DEPLOYMENT_PAGE_PATH.read_text(), re.DOTALL)
    session.execute(text(script))
    session.commit()


def test_device_gets_a_snapshot_although_new_edits_passed_its_cursor(client, session, shopper):
    device_cursor = client.get("/sync").json()["revision"] + 1
    advance_counters(session)
    shopper.save_preferences(home_zip="10001")
    shopper.save_preferences(home_zip="10002")

    response = client.get("/sync", params={"since": device_cursor})

    assert response.json()["is_snapshot"]


def test_device_with_a_later_push_cursor_gets_the_next_message(client, session, shopper):
    device_cursor = 1_000_000
    advance_counters(session)
    shopper.set_price(35_000)
    shopper.save_alert(30_000)
    shopper.set_price(28_900)

    response = client.get("/notifications/pushes", params={"after": device_cursor})

    assert len(response.json()["items"]) == 1
