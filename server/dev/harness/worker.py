"""The worker of a test server. It resolves no host, so a source cannot make a request."""

from dev.demo_source.fetching import resolve_no_host
from lowtag.core.settings import Settings
from lowtag.fetching.client import Fetcher
from lowtag.jobs.application import create_worker

app = create_worker(Settings(), Fetcher(resolve_no_host))
