"""The development worker's entry point: `celery -A dev.worker worker --beat`."""

from dev.demo_source.fetching import create_demo_fetcher
from dev.settings import DevSettings
from lowtag.jobs.application import create_worker

app = create_worker(DevSettings(), create_demo_fetcher())
