from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from sqlalchemy import func, select

from lowtag.alerts import queue
from lowtag.alerts.evaluation import evaluate_due_alerts
from lowtag.alerts.models import Alert
from lowtag.alerts.schemas import AlertInput
from lowtag.alerts.service import save_alerts
from lowtag.core.errors import ConflictError
from lowtag.notifications.models import Notification
from tests.accounts.factories import create_user
from tests.catalog.factories import NOW, create_offer, create_product

THREAD_COUNT = 4


def build_input(product):
    return AlertInput(
        product_id=product.id, target_price_cents=30_000, channel="push", updated_at=NOW
    )


def run_concurrently(session_factory, operation):
    """Call `operation(session, index)` in simultaneous transactions; return their exceptions."""
    barrier = Barrier(THREAD_COUNT)

    def run_transaction(index):
        with session_factory.begin() as session:
            session.connection()
            barrier.wait()
            operation(session, index)

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        futures = [executor.submit(run_transaction, index) for index in range(THREAD_COUNT)]
    return [future.exception() for future in futures if future.exception()]


def count_rows(session_factory, model):
    with session_factory() as session:
        return session.scalar(select(func.count()).select_from(model))


@pytest.fixture
def due_alert_session_factory(committing_session_factory):
    """The database has one alert that is at its target and is queued once for each thread."""
    with committing_session_factory() as session:
        product = create_product(session)
        create_offer(session, product, price_cents=28_900)
        save_alerts(session, create_user(session).id, [build_input(product)], NOW)
        for _ in range(THREAD_COUNT - 1):
            queue.enqueue_alerts(session, Alert.product_id == product.id, NOW)
        session.commit()
    return committing_session_factory


def test_simultaneous_workers_notify_once(due_alert_session_factory, monkeypatch):
    monkeypatch.setattr(queue, "EVALUATION_BATCH_SIZE", 1)
    errors = run_concurrently(
        due_alert_session_factory, lambda session, _: evaluate_due_alerts(session, NOW)
    )
    assert (errors, count_rows(due_alert_session_factory, Notification)) == ([], 1)


def test_evaluation_that_rolls_back_runs_again(due_alert_session_factory):
    with due_alert_session_factory() as session:
        evaluate_due_alerts(session, NOW)
        session.rollback()
        evaluate_due_alerts(session, NOW)
        session.commit()
    assert count_rows(due_alert_session_factory, Notification) == 1


def test_simultaneous_saves_respect_the_limit(committing_session_factory, monkeypatch):
    monkeypatch.setattr("lowtag.alerts.service.MAX_ENABLED_ALERT_COUNT", 1)
    with committing_session_factory() as session:
        inputs = [build_input(create_product(session)) for _ in range(THREAD_COUNT)]
        user = create_user(session)
    errors = run_concurrently(
        committing_session_factory,
        lambda session, index: save_alerts(session, user.id, [inputs[index]], NOW),
    )
    assert [type(error) for error in errors] == [ConflictError] * (THREAD_COUNT - 1)
    assert count_rows(committing_session_factory, Alert) == 1
