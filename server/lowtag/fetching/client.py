"""The one HTTP client for addresses that curators and feeds supply."""

import asyncio
import io
import time
from collections.abc import Callable, Sequence
from contextlib import aclosing, suppress
from dataclasses import dataclass
from http import HTTPStatus
from typing import BinaryIO

import httpx2
from httpx2 import URL

from lowtag.fetching.addresses import (
    AddressPolicy,
    IpAddress,
    Resolver,
    is_public_address,
    parse_web_url,
    resolve_host,
)
from lowtag.fetching.errors import FetchError, HttpStatusError, RequestTimeoutError

CRAWLER_NAME = "LowtagBot"
USER_AGENT = f"{CRAWLER_NAME} (checks prices for a deal finder)"
CONTENT_STATUSES = (HTTPStatus.OK, HTTPStatus.NON_AUTHORITATIVE_INFORMATION)
MAX_REDIRECT_COUNT = 5
SOCKET_TIMEOUT = httpx2.Timeout(30, connect=5)
MEGABYTE = 1024 * 1024


@dataclass(frozen=True)
class FetchRequest:
    url: str
    max_bytes: int
    """The size limit of the body after decompression."""
    timeout_seconds: float
    """The time limit of the whole request, including redirects."""
    etag: str | None = None
    last_modified: str | None = None
    check_url: Callable[[URL], None] | None = None
    """Called before the first request and each redirect. It raises FetchError to refuse."""
    should_truncate: bool = False
    """Return the first `max_bytes` of a larger body instead of raising FetchError."""


@dataclass(frozen=True)
class FetchResult:
    url: str
    """The URL after redirects."""
    is_modified: bool
    etag: str | None
    last_modified: str | None


@dataclass(frozen=True)
class Fetcher:
    """Synchronous: call it from a thread that runs no event loop."""

    resolve: Resolver = resolve_host
    is_allowed: AddressPolicy = is_public_address
    create_transport: Callable[[], httpx2.AsyncBaseTransport] = httpx2.AsyncHTTPTransport

    def fetch_body(self, request: FetchRequest) -> tuple[FetchResult, bytes]:
        output = io.BytesIO()
        return self.download(request, output), output.getvalue()

    def download(self, request: FetchRequest, output: BinaryIO) -> FetchResult:
        """Write the body to `output`. Raise FetchError unless the status is 200, 203 or 304."""
        deadline = time.monotonic() + request.timeout_seconds
        url = parse_web_url(request.url)
        for _ in range(MAX_REDIRECT_COUNT + 1):
            if request.check_url:
                request.check_url(url)
            response = self._send_request(url, request, output, deadline)
            if not response.has_redirect_location:
                return build_result(url, request, response)
            url = parse_web_url(response.headers["Location"], url)
        raise FetchError("too_many_redirects", f"url has over {MAX_REDIRECT_COUNT} redirects")

    def _send_request(
        self, url: URL, request: FetchRequest, output: BinaryIO, deadline: float
    ) -> httpx2.Response:
        addresses = self._resolve_allowed_addresses(url)
        # Socket timeouts restart with each byte, so only cancellation bounds a slow response.
        exchange = asyncio.wait_for(
            self._try_addresses(addresses, url, request, output), deadline - time.monotonic()
        )
        try:
            return asyncio.run(exchange)
        except (TimeoutError, httpx2.TimeoutException) as error:
            raise RequestTimeoutError(url.host) from error
        except (httpx2.HTTPError, OSError) as error:
            raise FetchError(
                "connection_failed", f"The request to {url.host} failed: {error}"
            ) from error

    def _resolve_allowed_addresses(self, url: URL) -> Sequence[IpAddress]:
        try:
            addresses = self.resolve(url.raw_host.decode())
        except (OSError, UnicodeError) as error:
            raise FetchError("unknown_host", f"{url.host} could not be resolved") from error
        if not all(map(self.is_allowed, addresses)):
            raise FetchError("forbidden_address", f"{url.host} has a private or loopback address")
        return addresses

    async def _try_addresses(
        self, addresses: Sequence[IpAddress], url: URL, request: FetchRequest, output: BinaryIO
    ) -> httpx2.Response:
        for address in addresses[:-1]:
            with suppress(httpx2.ConnectError, httpx2.ConnectTimeout):
                return await self._exchange(address, url, request, output)
        return await self._exchange(addresses[-1], url, request, output)

    async def _exchange(
        self, address: IpAddress, url: URL, request: FetchRequest, output: BinaryIO
    ) -> httpx2.Response:
        # A pool is keyed by address, so a shared one would reuse another host's TLS session.
        async with self.create_transport() as transport:
            response = await transport.handle_async_request(pin_request(address, url, request))
            async with aclosing(response):
                if response.status_code in CONTENT_STATUSES:
                    await copy_body(response, output, request)
        return response


def pin_request(address: IpAddress, url: URL, request: FetchRequest) -> httpx2.Request:
    """Build a request that connects to `address` and verifies TLS for the host of `url`."""
    headers = {
        "Host": url.netloc.decode(),
        "User-Agent": USER_AGENT,
        "Accept": "*/*",
        "Accept-Encoding": "gzip, deflate",
        "If-None-Match": request.etag,
        "If-Modified-Since": request.last_modified,
    }
    pinned_request = httpx2.Request(
        "GET",
        url.copy_with(host=str(address)),
        headers={name.encode(): value.encode() for name, value in headers.items() if value},
        extensions={"sni_hostname": url.raw_host.decode(), "timeout": SOCKET_TIMEOUT.as_dict()},
    )
    if url.userinfo:
        return next(httpx2.BasicAuth(url.username, url.password).auth_flow(pinned_request))
    return pinned_request


async def copy_body(response: httpx2.Response, output: BinaryIO, request: FetchRequest) -> None:
    size_error = FetchError("too_large", f"The response is larger than {request.max_bytes:,} bytes")
    declared_byte_count = int(response.headers.get("Content-Length", 0))
    if declared_byte_count > request.max_bytes and not request.should_truncate:
        raise size_error
    remaining_byte_count = request.max_bytes
    async for chunk in response.aiter_bytes():
        output.write(chunk[:remaining_byte_count])
        remaining_byte_count -= len(chunk)
        if remaining_byte_count < 0:
            if request.should_truncate:
                return
            raise size_error


def build_result(url: URL, request: FetchRequest, response: httpx2.Response) -> FetchResult:
    headers = response.headers
    is_conditional = request.etag or request.last_modified
    if response.status_code == HTTPStatus.NOT_MODIFIED and is_conditional:
        return FetchResult(str(url), False, request.etag, request.last_modified)
    if response.status_code not in CONTENT_STATUSES:
        raise HttpStatusError(url.host, response.status_code, headers.get("Retry-After"))
    return FetchResult(str(url), True, headers.get("ETag"), headers.get("Last-Modified"))
