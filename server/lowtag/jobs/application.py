"""Builds the Celery application. A task carries no data: it polls PostgreSQL for due work."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from threading import Semaphore

from celery import Celery
from kombu import Queue
from sqlalchemy.orm import Session

from lowtag.accounts.sessions import prune_expired_sessions
from lowtag.alerts.evaluation import evaluate_due_alerts
from lowtag.alerts.queue import consume_price_changes, enqueue_daily_slice
from lowtag.alerts.searches import notify_saved_searches, prune_matched_deals
from lowtag.catalog.availability import withdraw_unconfirmed_offers
from lowtag.catalog.schedules import apply_scheduled_prices
from lowtag.core.clock import Clock, get_system_time
from lowtag.core.database import SessionFactory, create_database_engine, create_session_factory
from lowtag.core.settings import Settings
from lowtag.deals.offers import sweep_deals
from lowtag.fetching.client import Fetcher
from lowtag.notifications.emails import deliver_emails
from lowtag.notifications.push import EventStreamPushGateway, PushGateway, deliver_pushes
from lowtag.notifications.service import prune_notifications
from lowtag.rate_limits.service import prune_rate_limit_counters
from lowtag.sources.tasks import SOURCES_QUEUE, register_source_tasks
from lowtag.sync.changes import prune_tombstones
from lowtag.uploads.pruning import prune_unused_uploads

ALERTS_QUEUE = "alerts"
SMTP_CONNECTION_COUNT = 4
MAX_THREAD_COUNT = 100
"""A stalled host occupies a thread, which starts on demand. Jobs and imports have lower limits."""

Step = Callable[[Session, datetime], int | None]
"""One transaction. It returns a positive count if it should run again."""


@dataclass(frozen=True)
class Job:
    name: str
    interval_seconds: int
    run: Callable[[], None]
    max_concurrency: int = 1
    """For each worker process. A slow job therefore cannot occupy the threads of the others."""


def run_steps(session_factory: SessionFactory, clock: Clock, *steps: Step) -> None:
    """Run `steps` in turn, each in its own transaction, until none has more work."""
    pending_steps = steps
    while pending_steps:
        repeated_steps = []
        for step in pending_steps:
            with session_factory.begin() as session:
                if step(session, clock()):
                    repeated_steps.append(step)
        pending_steps = tuple(repeated_steps)


def run_sweep_of_deals(session: Session, now: datetime) -> None:
    """`sweep_deals` handles every due deal at once, so its count is no reason to repeat it."""
    sweep_deals(session, now)


def list_jobs(
    settings: Settings, session_factory: SessionFactory, push_gateway: PushGateway, clock: Clock
) -> list[Job]:
    def chain_steps(*steps: Step) -> Callable[[], None]:
        return partial(run_steps, session_factory, clock, *steps)

    return [
        Job("evaluate_alerts", 1, chain_steps(consume_price_changes, evaluate_due_alerts)),
        Job("deliver_pushes", 1, chain_steps(partial(deliver_pushes, push_gateway))),
        Job(
            "deliver_emails",
            1,
            partial(deliver_emails, session_factory, settings, clock),
            SMTP_CONNECTION_COUNT,
        ),
        Job("notify_saved_searches", 3, chain_steps(notify_saved_searches)),
        Job("sweep_deals", 5, chain_steps(run_sweep_of_deals)),
        Job("apply_scheduled_prices", 5, chain_steps(apply_scheduled_prices)),
        Job("sweep_alerts", 60, chain_steps(enqueue_daily_slice)),
        Job(
            "prune_uploads",
            6 * 3600,
            chain_steps(partial(prune_unused_uploads, settings.media_directory)),
        ),
        Job(
            "expire_records",
            900,
            chain_steps(
                withdraw_unconfirmed_offers,
                prune_notifications,
                prune_matched_deals,
                prune_tombstones,
                prune_expired_sessions,
                prune_rate_limit_counters,
            ),
        ),
    ]


def schedule_job(app: Celery, job: Job) -> None:
    semaphore = Semaphore(job.max_concurrency)

    @app.task(name=f"alerts.{job.name}", shared=False)
    def run_job() -> None:
        if semaphore.acquire(blocking=False):
            try:
                job.run()
            finally:
                semaphore.release()

    app.add_periodic_task(job.interval_seconds, run_job.s(), name=job.name)


def build_key_prefix(database_name: str | None) -> str:
    """Deployments and test servers that share a Redis server are told apart by their database."""
    return f"lowtag:{database_name}:"


def create_worker(settings: Settings, fetcher: Fetcher, clock: Clock = get_system_time) -> Celery:
    engine = create_database_engine(settings)
    session_factory = create_session_factory(engine)
    jobs = list_jobs(settings, session_factory, EventStreamPushGateway(session_factory), clock)

    app = Celery("lowtag", broker=settings.redis_url.get_secret_value())
    app.conf.update(
        broker_transport_options={"global_keyprefix": build_key_prefix(engine.url.database)},
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_default_queue=ALERTS_QUEUE,
        task_queues=[Queue(ALERTS_QUEUE), Queue(SOURCES_QUEUE)],
        task_ignore_result=True,
        worker_pool="threads",
        worker_concurrency=MAX_THREAD_COUNT,
        worker_enable_remote_control=False,
        # The schedule has only intervals, so beat needs no state file.
        beat_scheduler="celery.beat:Scheduler",
    )
    for job in jobs:
        schedule_job(app, job)
    register_source_tasks(app, session_factory, fetcher, settings.media_directory, clock)
    return app
