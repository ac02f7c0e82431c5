"""The worker's entry point. Each queue has its own process, so a slow source delays no alert:

celery -A lowtag.worker worker --beat --queues alerts
celery -A lowtag.worker worker --queues sources --hostname sources@%h
"""

from lowtag.core.settings import Settings
from lowtag.fetching.client import Fetcher
from lowtag.jobs.application import create_worker

app = create_worker(Settings(), Fetcher())
