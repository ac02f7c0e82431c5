"""The worker's metrics. They are read from the database, so a stopped worker shows in them."""

from datetime import datetime

from prometheus_client import CollectorRegistry, Gauge
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from lowtag.catalog.models import PriceChange
from lowtag.notifications.models import Delivery, DeliveryChannel, Notification
from lowtag.sources.models import PageCheck, Source


def calculate_age_seconds(oldest_time: datetime | None, now: datetime) -> float:
    return 0 if oldest_time is None else max((now - oldest_time).total_seconds(), 0)


def add_outbox_metrics(registry: CollectorRegistry, session: Session, now: datetime) -> None:
    size = Gauge("lowtag_outbox_size", "Unsent deliveries", ["channel"], registry=registry)
    age = Gauge(
        "lowtag_outbox_age_seconds",
        "Age of the oldest unsent delivery",
        ["channel"],
        registry=registry,
    )
    for channel in DeliveryChannel:
        delivery_count, oldest_time = session.execute(
            select(func.count(), func.min(Notification.created_at))
            .join_from(Delivery, Notification)
            .where(Delivery.channel == channel)
        ).one()
        size.labels(channel.value).set(delivery_count)
        age.labels(channel.value).set(calculate_age_seconds(oldest_time, now))


def add_price_change_metrics(registry: CollectorRegistry, session: Session, now: datetime) -> None:
    oldest_time = session.scalar(select(func.min(PriceChange.changed_at)))
    Gauge(
        "lowtag_price_change_age_seconds",
        "Age of the oldest price change that the worker has not read",
        registry=registry,
    ).set(calculate_age_seconds(oldest_time, now))


def add_source_metrics(registry: CollectorRegistry, session: Session) -> None:
    failures = Gauge(
        "lowtag_source_failures",
        "Consecutive failed runs of a source that is not paused",
        ["source"],
        registry=registry,
    )
    sources = session.execute(select(Source.name, Source.failure_count).where(~Source.paused))
    for name, failure_count in sources:
        failures.labels(name).set(failure_count)

    page_count = session.execute(select(func.count()).where(PageCheck.failure_count > 0))
    Gauge(
        "lowtag_failing_page_checks", "Product pages whose last recheck failed", registry=registry
    ).set(page_count.scalar_one())
