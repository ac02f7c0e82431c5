import secrets
from datetime import timedelta
from uuid import uuid4

import pytest
from prometheus_client.parser import text_string_to_metric_families
from pydantic import SecretStr

from lowtag.alerts.models import AlertEvaluation
from lowtag.catalog.models import Condition
from lowtag.notifications.models import NotificationKind
from lowtag.notifications.outbox import NewNotification, create_notifications
from tests.accounts.factories import build_headers, create_user
from tests.sources.factories import create_source

METRICS_TOKEN = secrets.token_hex(32)


def read_metric(client, name, **labels):
    response = client.get("/metrics", headers=build_headers(METRICS_TOKEN)).raise_for_status()
    return sum(
        sample.value
        for family in text_string_to_metric_families(response.text)
        for sample in family.samples
        if sample.name == name and labels.items() <= sample.labels.items()
    )


@pytest.fixture(autouse=True)
def set_metrics_token(settings):
    settings.metrics_token = SecretStr(METRICS_TOKEN)


def test_metrics_are_absent_without_a_configured_token(client, settings):
    settings.metrics_token = None

    assert client.get("/metrics").status_code == 404


@pytest.mark.parametrize("headers", [{}, build_headers("other")])
def test_metrics_require_the_token(client, headers):
    assert client.get("/metrics", headers=headers).status_code == 401


def test_request_is_counted_under_its_route_template(client):
    def count_requests():
        name = "lowtag_request_duration_seconds_count"
        return read_metric(client, name, route="/deals/{deal_id}", status="404")

    initial_count = count_requests()

    client.get(f"/deals/{uuid4()}")

    assert count_requests() == initial_count + 1


def test_outbox_age_is_that_of_the_unsent_notification(client, session, clock):
    notification = NewNotification(
        user_id=create_user(session).id,
        subscriber_index=0,
        kind=NotificationKind.PRICE_DROPPED,
        is_push=False,
        is_email=True,
        product_id=None,
        deal_id=None,
        item_title="Slate 11 Tablet",
        image_url=None,
        store_name="Tickwell",
        condition=Condition.NEW,
        local=False,
        price_cents=9900,
    )
    create_notifications(session, [notification], clock() - timedelta(seconds=90))

    assert read_metric(client, "lowtag_outbox_age_seconds", channel="email") == 90


@pytest.mark.parametrize(("due_in_seconds", "expected_age"), [(-90, 90), (3600, 0)])
def test_evaluation_age_counts_from_its_due_time(
    client, session, clock, due_in_seconds, expected_age
):
    due_at = clock() + timedelta(seconds=due_in_seconds)
    session.add(
        AlertEvaluation(user_id=uuid4(), product_id=uuid4(), subscriber_index=0, due_at=due_at)
    )
    session.commit()

    assert read_metric(client, "lowtag_alert_evaluation_age_seconds") == expected_age


def test_source_reports_its_consecutive_failures(client, session):
    create_source(session, name="Dealwire").failure_count = 3
    session.commit()

    assert read_metric(client, "lowtag_source_failures", source="Dealwire") == 3
