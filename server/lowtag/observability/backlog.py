"""The worker's metrics. They are read from the database, so a stopped worker shows in them."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime

from prometheus_client.core import GaugeMetricFamily, Metric
from prometheus_client.registry import Collector
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from lowtag.alerts.models import AlertEvaluation
from lowtag.catalog.models import PriceChange
from lowtag.notifications.models import Delivery, DeliveryChannel, Notification
from lowtag.sources.models import PageCheck, Source


@dataclass(frozen=True)
class BacklogCollector(Collector):
    """A `Gauge` would be written to PROMETHEUS_MULTIPROC_DIR and repeated for each process."""

    session: Session
    now: datetime

    def collect(self) -> Iterator[Metric]:
        yield from self._collect_outbox()
        yield from self._collect_sources()
        oldest_time = self.session.scalar(select(func.min(PriceChange.changed_at)))
        yield GaugeMetricFamily(
            "lowtag_price_change_age_seconds",
            "Age of the oldest price change that the worker has not read",
            self._calculate_age_seconds(oldest_time),
        )
        earliest_due_time = self.session.scalar(select(func.min(AlertEvaluation.due_at)))
        yield GaugeMetricFamily(
            "lowtag_alert_evaluation_age_seconds",
            "Time since the earliest queued alert evaluation became due",
            self._calculate_age_seconds(earliest_due_time),
        )

    def _collect_outbox(self) -> Iterator[Metric]:
        size = GaugeMetricFamily("lowtag_outbox_size", "Unsent deliveries", labels=["channel"])
        age = GaugeMetricFamily(
            "lowtag_outbox_age_seconds", "Age of the oldest unsent delivery", labels=["channel"]
        )
        for channel in DeliveryChannel:
            delivery_count, oldest_time = self.session.execute(
                select(func.count(), func.min(Notification.created_at))
                .join_from(Delivery, Notification)
                .where(Delivery.channel == channel)
            ).one()
            size.add_metric([channel.value], delivery_count)
            age.add_metric([channel.value], self._calculate_age_seconds(oldest_time))
        yield from (size, age)

    def _collect_sources(self) -> Iterator[Metric]:
        failures = GaugeMetricFamily(
            "lowtag_source_failures",
            "Consecutive failed runs of a source that is not paused",
            labels=["source"],
        )
        sources = select(Source.name, Source.failure_count).where(~Source.paused)
        for name, failure_count in self.session.execute(sources):
            failures.add_metric([name], failure_count)
        yield failures
        yield GaugeMetricFamily(
            "lowtag_failing_page_checks",
            "Product pages whose last recheck failed",
            self.session.scalar(select(func.count()).where(PageCheck.failure_count > 0)),
        )

    def _calculate_age_seconds(self, oldest_time: datetime | None) -> float:
        return 0 if oldest_time is None else max((self.now - oldest_time).total_seconds(), 0)
