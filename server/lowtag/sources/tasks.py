"""The worker's tasks for sources and rechecks."""

from pathlib import Path
from uuid import UUID

from celery import Celery

from lowtag.core.clock import Clock
from lowtag.core.database import SessionFactory
from lowtag.fetching.client import Fetcher
from lowtag.fetching.crawler import Crawler
from lowtag.sources import price_flags, recheck_targets, rechecks, scheduling
from lowtag.sources.runs import SourceRunner

SOURCES_QUEUE = "sources"
"""Takes every task that waits for another server or for the catalog's lock."""
DISPATCH_INTERVAL_SECONDS = 5
MAINTENANCE_INTERVAL_SECONDS = 30


def register_source_tasks(
    app: Celery,
    session_factory: SessionFactory,
    fetcher: Fetcher,
    media_directory: Path,
    clock: Clock,
) -> None:
    app.conf.task_routes = {"sources.*": {"queue": SOURCES_QUEUE}}
    runner = SourceRunner(session_factory, fetcher, media_directory, clock)

    @app.task(name="sources.run_source", shared=False)
    def run_source(run_id: str) -> None:
        runner.execute_run(UUID(run_id))

    @app.task(name="sources.recheck_page", shared=False)
    def recheck_page(check_id: str) -> None:
        rechecks.recheck_page(Crawler(fetcher, session_factory, clock()), UUID(check_id))

    @app.task(name="sources.dispatch_fetches", shared=False)
    def dispatch_fetches() -> None:
        with session_factory.begin() as session:
            run_ids = scheduling.claim_runs_to_dispatch(session, clock())
            check_ids = recheck_targets.claim_due_page_checks(session, clock())
        for run_id in run_ids:
            run_source.delay(str(run_id))
        for check_id in check_ids:
            recheck_page.apply_async(
                (str(check_id),), expires=recheck_targets.CLAIM_DURATION.total_seconds()
            )

    @app.task(name="sources.maintain_sources", shared=False)
    def maintain_sources() -> None:
        steps = (
            recheck_targets.synchronize_page_checks,
            price_flags.flag_changed_deals,
            scheduling.prune_runs,
        )
        for step in steps:
            with session_factory.begin() as session:
                step(session, clock())

    for task, seconds in (
        (dispatch_fetches, DISPATCH_INTERVAL_SECONDS),
        (maintain_sources, MAINTENANCE_INTERVAL_SECONDS),
    ):
        app.add_periodic_task(seconds, task.s(), name=task.name, expires=seconds)
