"""Unattended page requests, which obey robots.txt and a per-host rate limit."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from functools import partial
from http import HTTPStatus

from httpx2 import URL
from protego import Protego
from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert

from lowtag.core.database import SessionFactory
from lowtag.fetching.backoff import get_retry_after
from lowtag.fetching.client import CRAWLER_NAME, MEGABYTE, Fetcher, FetchRequest, FetchResult
from lowtag.fetching.errors import FetchError, HostBusyError, HttpStatusError, RequestTimeoutError
from lowtag.fetching.models import CrawledHost, RobotsFile

MIN_REQUEST_INTERVAL = timedelta(seconds=5)
MAX_REQUEST_INTERVAL = timedelta(days=1)
OVERLOAD_DELAY = timedelta(minutes=10)
OVERLOAD_STATUSES = (HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.SERVICE_UNAVAILABLE)
ROBOTS_LIFETIME = timedelta(hours=24)
UNREACHABLE_ROBOTS_LIFETIME = timedelta(minutes=30)
ROBOTS_TIMEOUT_SECONDS = 10
MAX_ROBOTS_BYTES = MEGABYTE
"""RFC 9309, 2.5: the rules up to the limit apply, and the rest are ignored."""
DISALLOW_ALL = "User-agent: *\nDisallow: /"


@dataclass(frozen=True)
class Crawler:
    """Keeps its state in PostgreSQL, in transactions of its own, so all workers share it."""

    fetcher: Fetcher
    session_factory: SessionFactory
    now: datetime

    def fetch_page(self, request: FetchRequest) -> tuple[FetchResult, bytes]:
        """Raise HostBusyError if the rate limit allows no request yet."""
        check_url = partial(self._check_url, reserved_hosts=set())
        try:
            return self.fetcher.fetch_body(replace(request, check_url=check_url))
        except HttpStatusError as error:
            self._delay_overloaded_host(error)
            raise
        except RequestTimeoutError as error:
            # Otherwise each of the host's other pages would occupy a thread for as long.
            self._delay_host(error.host, self.now + OVERLOAD_DELAY)
            raise

    def _check_url(self, url: URL, reserved_hosts: set[str]) -> None:
        # A redirect within a host belongs to the request that reserved it.
        if url.host not in reserved_hosts:
            self._reserve_host(url.host)
            reserved_hosts.add(url.host)
        robots = Protego.parse(self._load_robots_rules(url))
        if crawl_delay := robots.crawl_delay(CRAWLER_NAME):
            delay_seconds = min(MAX_REQUEST_INTERVAL.total_seconds(), crawl_delay)
            self._delay_host(url.host, self.now + timedelta(seconds=delay_seconds))
        if not robots.can_fetch(str(url), CRAWLER_NAME):
            raise FetchError(
                "robots_disallowed",
                f"The robots.txt of {url.host} disallows the page or is unreachable",
            )

    def _reserve_host(self, host: str) -> None:
        values = {"host": host, "next_request_at": self.now + MIN_REQUEST_INTERVAL}
        statement = insert(CrawledHost).values(values)
        statement = statement.on_conflict_do_update(
            index_elements=[CrawledHost.host],
            set_=values,
            where=CrawledHost.next_request_at <= self.now,
        )
        with self.session_factory.begin() as session:
            if session.scalar(statement.returning(CrawledHost.host)) is None:
                raise HostBusyError(host)

    def _delay_host(self, host: str, until: datetime) -> None:
        statement = insert(CrawledHost).values(host=host, next_request_at=until)
        statement = statement.on_conflict_do_update(
            index_elements=[CrawledHost.host],
            set_={"next_request_at": func.greatest(CrawledHost.next_request_at, until)},
        )
        with self.session_factory.begin() as session:
            session.execute(statement)

    def _delay_overloaded_host(self, error: HttpStatusError) -> None:
        if error.status_code in OVERLOAD_STATUSES:
            retry_at = get_retry_after(error, self.now) or self.now + OVERLOAD_DELAY
            self._delay_host(error.host, retry_at)

    def _load_robots_rules(self, page_url: URL) -> str:
        url = f"{page_url.scheme}://{page_url.netloc.decode()}/robots.txt"
        with self.session_factory() as session:
            cached_file = session.get(RobotsFile, url)
        if cached_file and cached_file.expires_at > self.now:
            return cached_file.rules
        rules, lifetime = self._fetch_robots_rules(url)
        values = {"url": url, "rules": rules, "expires_at": self.now + lifetime}
        statement = insert(RobotsFile).values(values)
        with self.session_factory.begin() as session:
            session.execute(statement.on_conflict_do_update(index_elements=["url"], set_=values))
        return rules

    def _fetch_robots_rules(self, url: str) -> tuple[str, timedelta]:
        """RFC 9309, 2.3.1: a 4xx allows everything; a 5xx or a network error allows nothing."""
        request = FetchRequest(url, MAX_ROBOTS_BYTES, ROBOTS_TIMEOUT_SECONDS, should_truncate=True)
        try:
            _, body = self.fetcher.fetch_body(request)
        except HttpStatusError as error:
            self._delay_overloaded_host(error)
            is_unreachable = (
                error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR
                or error.status_code in OVERLOAD_STATUSES
            )
            if is_unreachable:
                return DISALLOW_ALL, UNREACHABLE_ROBOTS_LIFETIME
            return "", ROBOTS_LIFETIME
        except FetchError:
            return DISALLOW_ALL, UNREACHABLE_ROBOTS_LIFETIME
        if len(body) == MAX_ROBOTS_BYTES:
            # A rule that is cut short would match more paths.
            body, _, _ = body.rpartition(b"\n")
        return body.decode("utf-8-sig", "replace").replace("\x00", ""), ROBOTS_LIFETIME
