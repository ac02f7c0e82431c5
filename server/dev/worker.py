"""The development worker's entry point: `celery -A dev.worker worker --beat`."""

import signal

from celery.signals import worker_ready

from dev.demo_source.fetching import create_demo_fetcher
from dev.settings import DevSettings
from lowtag.jobs.application import create_worker

app = create_worker(DevSettings(), create_demo_fetcher())


@worker_ready.connect
def exit_on_hangup(**_: object) -> None:
    """Celery restarts on SIGHUP when its output is piped, and would outlive a closed terminal."""
    signal.signal(signal.SIGHUP, signal.SIG_DFL)
