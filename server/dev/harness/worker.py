"""The worker of a test server. Its sources reach only the demo source."""

from dev.demo_source.fetching import create_in_process_fetcher
from lowtag.core.settings import Settings
from lowtag.jobs.application import create_worker

app = create_worker(Settings(), create_in_process_fetcher())
