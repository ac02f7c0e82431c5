import pytest

from lowtag.fetching.client import FetchRequest
from lowtag.fetching.crawler import MAX_ROBOTS_BYTES, Crawler
from lowtag.fetching.errors import FetchError
from tests.fetching.servers import Reply, create_loopback_fetcher


@pytest.fixture
def crawl(server, session_factory, clock):
    """Fetch a path with a new crawler, as a separate worker would. Returns `ok` or the code."""
    server.replies["/item"] = Reply("page")

    def crawl_path(path="/item", host="shop.example", timeout_seconds=30):
        crawler = Crawler(create_loopback_fetcher(), session_factory, clock())
        try:
            crawler.fetch_page(FetchRequest(server.build_url(path, host), 1000, timeout_seconds))
        except FetchError as error:
            return error.code
        return "ok"

    return crawl_path


def test_disallowed_page_is_not_requested(server, crawl):
    server.replies["/robots.txt"] = Reply("User-agent: LowtagBot\nDisallow: /item")

    assert (crawl(), server.list_paths()) == ("robots_disallowed", ["/robots.txt"])


def test_redirect_to_a_disallowed_page_is_not_followed(server, crawl):
    server.replies["/robots.txt"] = Reply("User-agent: *\nDisallow: /item")
    server.replies["/old"] = Reply(status=301, headers={"Location": "/item"})

    assert crawl("/old") == "robots_disallowed"
    assert "/item" not in server.list_paths()


@pytest.mark.parametrize(
    ("status", "expected"),
    [(404, "ok"), (403, "ok"), (429, "robots_disallowed"), (500, "robots_disallowed")],
)
def test_status_of_robots_txt_decides_access(server, crawl, status, expected):
    server.replies["/robots.txt"] = Reply(status=status)

    assert crawl() == expected


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 1), (24, 2)])
def test_robots_txt_is_cached_for_a_day(server, crawl, clock, hours, expected_count):
    crawl()
    clock.advance(hours=hours)

    crawl()

    assert server.list_paths().count("/robots.txt") == expected_count


def test_rate_limit_is_per_host(crawl):
    assert [crawl(), crawl(), crawl(host="other.example")] == ["ok", "host_busy", "ok"]


@pytest.mark.parametrize(("seconds", "expected"), [(59, "host_busy"), (60, "ok")])
def test_crawl_delay_extends_the_rate_limit(server, crawl, clock, seconds, expected):
    server.replies["/robots.txt"] = Reply("User-agent: *\nCrawl-delay: 60")
    crawl()
    clock.advance(seconds=seconds)

    assert crawl() == expected


def test_retry_after_delays_every_page_of_the_host(server, crawl, clock):
    server.replies["/busy"] = Reply(status=429, headers={"Retry-After": "3600"})
    crawl("/busy")
    clock.advance(minutes=59)

    assert crawl() == "host_busy"


def test_timeout_delays_every_page_of_the_host(server, crawl, clock):
    server.replies["/stalled"] = Reply(is_endless=True)
    crawl("/stalled", timeout_seconds=0.2)
    clock.advance(minutes=9)

    assert crawl() == "host_busy"


@pytest.mark.parametrize(("path", "expected"), [("/item", "ok"), ("/cart", "robots_disallowed")])
def test_rules_within_the_size_limit_apply(server, crawl, path, expected):
    start, end = "User-agent: *\nDisallow: /cart\n", "\nDisallow: /"
    padding = "#" * (MAX_ROBOTS_BYTES - len(start) - len(end))
    server.replies["/robots.txt"] = Reply(f"{start}{padding}{end}account\n")

    assert crawl(path) == expected
