"""Replaces Celery's logging with the API's format. A task's id takes the role of a request id."""

import structlog
from celery import Task, signals

from lowtag.observability.logs import configure_logging

logger = structlog.get_logger()


def configure_worker_logging(level: str) -> None:
    @signals.setup_logging.connect(weak=False)
    def replace_logging(**_: object) -> None:
        configure_logging(level)

    @signals.task_prerun.connect(weak=False)
    def bind_task(task_id: str, task: "Task[..., object]", **_: object) -> None:
        structlog.contextvars.bind_contextvars(request_id=task_id, task=task.name)

    @signals.worker_ready.connect(weak=False)
    def log_start(**_: object) -> None:
        logger.info("worker_started")

    @signals.worker_shutdown.connect(weak=False)
    def log_stop(**_: object) -> None:
        logger.info("worker_stopped")
