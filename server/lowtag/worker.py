"""The worker's entry point. Each queue has its own process, so a slow source delays no alert:

celery -A lowtag.worker worker --beat --queues alerts
celery -A lowtag.worker worker --queues sources --hostname sources@%h
"""

from lowtag.core.settings import Settings
from lowtag.fetching.client import Fetcher
from lowtag.jobs.application import create_worker
from lowtag.observability.worker_logs import configure_worker_logging

settings = Settings()
configure_worker_logging(settings.log_level)
app = create_worker(settings, Fetcher())
