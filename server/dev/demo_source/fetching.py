"""The development fetcher, which reaches the demo source as every `.example` host."""

import socket
from collections.abc import Sequence
from functools import partial
from ipaddress import ip_address

import httpx2

from dev.demo_source.server import create_demo_source
from lowtag.fetching.addresses import IpAddress, Resolver, is_public_address, resolve_host
from lowtag.fetching.client import Fetcher

DEMO_SOURCE_PORT = 8010
DEMO_SOURCE_ADDRESS = ip_address("127.0.0.1")
DEMO_DOMAIN_SUFFIX = ".example"


def resolve_no_host(host: str) -> list[IpAddress]:
    """The resolver of a test server, which must make no request."""
    raise socket.gaierror(f"Name resolution is disabled for {host}")


def resolve_demo_host(host: str, resolve_other: Resolver = resolve_host) -> Sequence[IpAddress]:
    return [DEMO_SOURCE_ADDRESS] if host.endswith(DEMO_DOMAIN_SUFFIX) else resolve_other(host)


def is_demo_or_public_address(address: IpAddress) -> bool:
    return address == DEMO_SOURCE_ADDRESS or is_public_address(address)


class DemoTransport(httpx2.AsyncHTTPTransport):
    """Sends every loopback request to the demo source's port, without TLS."""

    def __init__(self, port: int) -> None:
        super().__init__()
        self.port = port

    async def handle_async_request(self, request: httpx2.Request) -> httpx2.Response:
        if request.url.host == str(DEMO_SOURCE_ADDRESS):
            request.url = request.url.copy_with(scheme="http", port=self.port)
        return await super().handle_async_request(request)


def create_demo_fetcher(port: int = DEMO_SOURCE_PORT) -> Fetcher:
    return Fetcher(resolve_demo_host, is_demo_or_public_address, partial(DemoTransport, port))


def create_in_process_fetcher() -> Fetcher:
    """Return a fetcher that calls the demo source directly. It opens no socket."""
    return Fetcher(
        partial(resolve_demo_host, resolve_other=resolve_no_host),
        is_demo_or_public_address,
        partial(httpx2.ASGITransport, create_demo_source()),
    )
