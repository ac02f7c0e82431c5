import gzip
import ssl
from functools import partial
from ipaddress import ip_address

import httpx2
import pytest

from lowtag.fetching.client import Fetcher, FetchRequest
from lowtag.fetching.errors import FetchError
from tests.fetching.servers import LOOPBACK, Reply, create_loopback_fetcher, run_server
from tests.tls import create_server_context

FORBIDDEN_ADDRESS = ip_address("127.0.0.2")


def fetch(url, fetcher=None, timeout_seconds=30, **fields):
    request = FetchRequest(url, 1000, timeout_seconds, **fields)
    return (fetcher or create_loopback_fetcher()).fetch_body(request)


def get_error_code(*arguments, **fields):
    with pytest.raises(FetchError) as raised:
        fetch(*arguments, **fields)
    return raised.value.code


def redirect_to(location):
    return Reply(status=302, headers={"Location": location})


def create_single_answer_fetcher():
    """Return a fetcher whose policy forbids every DNS answer after the first."""
    verdicts = iter([True])
    return create_loopback_fetcher(is_allowed=lambda _: next(verdicts, False))


@pytest.fixture
def tls_server(tmp_path):
    """A server with a certificate for shop.example, and a fetcher that trusts it."""
    certificate = tmp_path / "certificate.pem"
    server_context = create_server_context(certificate, "shop.example")
    client_context = ssl.create_default_context(cafile=certificate)
    create_transport = partial(httpx2.AsyncHTTPTransport, verify=client_context)
    with run_server(ssl_context=server_context) as server:
        server.replies["/"] = Reply("secure", headers={"Content-Length": "6"})
        yield server, create_loopback_fetcher(create_transport=create_transport)


def test_request_names_the_host_of_the_url(server):
    server.replies["/feed?page=2"] = Reply("items")

    _, body = fetch(server.build_url("/feed?page=2"))

    assert body == b"items"
    assert server.requests[0][1]["Host"] == f"shop.example:{server.server_port}"


def test_default_policy_refuses_a_host_that_resolves_to_loopback(server):
    fetcher = Fetcher(resolve=lambda _: [LOOPBACK])

    assert get_error_code(server.build_url("/"), fetcher) == "forbidden_address"
    assert server.requests == []


def test_host_with_one_forbidden_address_is_refused(server):
    server.replies["/"] = Reply("items")
    fetcher = create_loopback_fetcher(resolve=lambda _: [LOOPBACK, FORBIDDEN_ADDRESS])

    assert get_error_code(server.build_url("/"), fetcher) == "forbidden_address"


@pytest.mark.parametrize("host", ["shop.example", "internal.example"])
def test_address_is_checked_again_after_a_redirect(server, host):
    server.replies["/"] = redirect_to(server.build_url("/private", host))

    code = get_error_code(server.build_url("/"), create_single_answer_fetcher())

    assert (code, server.list_paths()) == ("forbidden_address", ["/"])


def test_connection_uses_the_checked_answer_without_a_second_lookup(server, monkeypatch):
    server.replies["/"] = Reply("items")
    looked_up_hosts = []
    fetcher = create_loopback_fetcher(
        resolve=lambda host: looked_up_hosts.append(host) or [LOOPBACK]
    )
    monkeypatch.setattr("socket.getaddrinfo", lambda *_, **__: pytest.fail("Second lookup"))

    fetch(server.build_url("/"), fetcher)

    assert looked_up_hosts == ["shop.example"]


def test_tls_is_verified_for_the_host_name(tls_server):
    server, fetcher = tls_server

    assert fetch(server.build_url("/", scheme="https"), fetcher)[1] == b"secure"


def test_certificate_of_another_host_is_refused(tls_server):
    server, fetcher = tls_server

    code = get_error_code(server.build_url("/", "other.example", "https"), fetcher)

    assert (code, server.requests) == ("connection_failed", [])


def test_relative_redirect_is_followed(server):
    server.replies |= {"/old": redirect_to("new"), "/new": Reply("items")}

    result, body = fetch(server.build_url("/old"))

    assert (result.url, body) == (server.build_url("/new"), b"items")


def test_redirect_loop_is_refused(server):
    server.replies["/"] = redirect_to("/")

    assert get_error_code(server.build_url("/")) == "too_many_redirects"


def test_credentials_are_not_sent_to_a_redirect_target(server):
    server.replies |= {"/": redirect_to(server.build_url("/b", "cdn.example")), "/b": Reply()}

    fetch(server.build_url("/", "user:secret@shop.example"))

    authorizations = [headers["Authorization"] for _, headers in server.requests]
    assert authorizations == ["Basic dXNlcjpzZWNyZXQ=", None]


def test_matching_etag_is_not_modified(server):
    server.replies["/"] = Reply("items", headers={"ETag": '"1"'})

    result, body = fetch(server.build_url("/"), etag='"1"')

    assert (result.is_modified, result.etag, body) == (False, '"1"', b"")


def test_size_limit_applies_after_decompression(server):
    body = gzip.compress(bytes(100_000))
    server.replies["/"] = Reply(body, headers={"Content-Encoding": "gzip"})

    assert len(body) < 1000
    assert get_error_code(server.build_url("/")) == "too_large"


def test_response_that_keeps_sending_bytes_times_out(server):
    server.replies["/"] = Reply(is_endless=True)

    assert get_error_code(server.build_url("/"), timeout_seconds=0.2) == "timeout"


def test_truncated_response_is_an_error(server):
    server.replies["/"] = Reply("half", headers={"Content-Length": "8"})

    assert get_error_code(server.build_url("/")) == "connection_failed"


def test_declared_size_over_the_limit_is_refused_before_the_body(server):
    server.replies["/"] = Reply(headers={"Content-Length": "1001"})

    assert get_error_code(server.build_url("/")) == "too_large"


def test_response_that_a_proxy_has_transformed_is_read(server):
    server.replies["/"] = Reply("items", status=203)

    assert fetch(server.build_url("/"))[1] == b"items"
