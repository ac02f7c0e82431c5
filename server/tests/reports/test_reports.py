from datetime import timedelta

import pytest
from sqlalchemy import func, select

from lowtag.accounts.models import Role
from lowtag.deals.service import expire_deal
from lowtag.reports.models import Report
from lowtag.reports.queue import count_reported_targets
from tests.accounts.factories import PASSWORD, create_user, sign_in
from tests.catalog.factories import NOW
from tests.coupons.factories import create_coupon
from tests.deals.factories import create_live_deal, edit_deal


@pytest.fixture
def deal(session):
    return create_live_deal(session, coupon_code="SAVE10")


def send_report(client, target, kind):
    return client.post(f"/{target.__tablename__}/{target.id}/reports", json={"kind": kind})


def report_as_new_shopper(client, session, target, kind):
    sign_in(client, session, create_user(session))
    return send_report(client, target, kind)


def get_queue(client, session):
    sign_in(client, session, create_user(session, role=Role.CURATOR))
    return client.get("/curator/reports").json()["items"]


def get_status(client, deal):
    return client.get(f"/deals/{deal.id}/code-status").json()


def test_guest_cannot_report(client, deal):
    assert send_report(client, deal, "ended").status_code == 401


def test_report_expires_nothing(session, client, deal):
    report_as_new_shopper(client, session, deal, "ended")

    assert client.get(f"/deals/{deal.id}").json()["state"] == "live"


@pytest.mark.parametrize("kinds", [("ended", "ended"), ("code_worked", "code_failed")])
def test_second_answer_is_refused(session, client, deal, kinds):
    report_as_new_shopper(client, session, deal, kinds[0])

    assert send_report(client, deal, kinds[1]).json()["code"] == "already_reported"


def test_shopper_can_report_both_the_end_and_the_code(session, client, deal):
    report_as_new_shopper(client, session, deal, "ended")
    send_report(client, deal, "code_failed")

    reports = client.get("/me/reports").json()["items"]

    assert {report["kind"] for report in reports} == {"ended", "code_failed"}


def test_deal_without_a_code_takes_no_code_report(session, client):
    response = report_as_new_shopper(client, session, create_live_deal(session), "code_worked")

    assert response.json()["code"] == "report_code_missing"


def test_expired_coupon_takes_no_report(session, client, clock):
    coupon = create_coupon(session, expires_at=NOW + timedelta(hours=1))
    clock.advance(hours=1)

    response = report_as_new_shopper(client, session, coupon, "code_worked")

    assert response.json()["code"] == "report_target_expired"


def test_status_counts_only_the_failures_since_the_code_worked(session, client, clock, deal):
    for kind in ("code_failed", "code_worked", "code_failed"):
        clock.advance(hours=1)
        report_as_new_shopper(client, session, deal, kind)

    assert get_status(client, deal) == {"worked_at": "2027-03-01T14:00:00Z", "failure_count": 1}


def test_corrected_code_starts_without_reports(session, client, deal):
    report_as_new_shopper(client, session, deal, "code_failed")

    edit_deal(session, deal, coupon_code="SAVE20")

    assert (get_status(client, deal)["failure_count"], get_queue(client, session)) == (0, [])


def test_queue_lists_the_most_reported_first(session, client, deal):
    report_as_new_shopper(client, session, create_coupon(session), "code_failed")
    for kind in ("ended", "ended"):
        report_as_new_shopper(client, session, deal, kind)

    queue = get_queue(client, session)

    counts = [(item["type"], item["ended_count"], item["failed_count"]) for item in queue]
    assert counts == [("deal", 2, 0), ("coupon", 0, 1)]


def test_working_code_needs_no_review(session, client, deal):
    report_as_new_shopper(client, session, deal, "code_worked")

    assert count_reported_targets(session, NOW) == 0


def test_expired_deal_leaves_the_queue(session, client, deal):
    report_as_new_shopper(client, session, deal, "ended")

    expire_deal(session, deal.id, NOW)

    assert get_queue(client, session) == []


def test_dismissed_deal_leaves_the_queue(session, client, deal):
    report_as_new_shopper(client, session, deal, "ended")
    sign_in(client, session, create_user(session, role=Role.CURATOR))

    client.post(f"/curator/reports/{deal.id}/dismiss")

    assert get_queue(client, session) == []


def test_shopper_cannot_use_the_queue(session, client, deal):
    sign_in(client, session, create_user(session))

    responses = [client.get("/curator/reports"), client.post(f"/curator/reports/{deal.id}/dismiss")]

    assert [response.status_code for response in responses] == [403, 403]


def test_account_deletion_removes_its_reports(session, client, deal):
    assert report_as_new_shopper(client, session, deal, "ended").status_code == 201

    client.request("DELETE", "/account", json={"password": PASSWORD})

    assert session.scalar(select(func.count(Report.id))) == 0
