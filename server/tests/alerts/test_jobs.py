from threading import Event, Thread

from celery import Celery

from lowtag.jobs.application import Job, list_jobs, schedule_job
from lowtag.notifications.push import EventStreamPushGateway


def test_job_at_its_concurrency_limit_is_skipped():
    has_started, may_finish, runs = Event(), Event(), []

    def run_until_released():
        runs.append(None)
        has_started.set()
        may_finish.wait(timeout=30)

    app = Celery(set_as_current=False)
    schedule_job(app, Job("slow", 1, run_until_released))
    task = app.tasks["alerts.slow"]
    first_run = Thread(target=task.run)
    first_run.start()
    has_started.wait(timeout=30)
    task.run()
    may_finish.set()
    first_run.join()
    assert len(runs) == 1


def test_sweep_withdraws_an_offer_unconfirmed_for_30_days(
    shopper, settings, session_factory, clock
):
    shopper.set_price(35_000)
    shopper.save_alert(30_000)
    clock.advance(days=30)
    for job in list_jobs(settings, session_factory, EventStreamPushGateway(session_factory), clock):
        job.run()
    (status,) = shopper.list_items("/alerts/statuses")
    assert status["quiet_reason"] == "out_of_stock"
