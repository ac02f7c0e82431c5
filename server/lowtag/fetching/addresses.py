"""Name resolution, and the policy that keeps requests away from internal networks."""

import socket
from collections.abc import Callable, Sequence
from ipaddress import IPv4Address, IPv6Address, ip_address, ip_network

from httpx2 import URL, InvalidURL

from lowtag.fetching.errors import FetchError

IpAddress = IPv4Address | IPv6Address
Resolver = Callable[[str], Sequence[IpAddress]]
AddressPolicy = Callable[[IpAddress], bool]

MAX_PORT = 65535
GLOBAL_UNICAST_NETWORK = ip_network("2000::/3")
"""Excludes the IPv6 forms that embed an IPv4 address: mapped, compatible and NAT64."""
INTERNAL_NETWORKS = (
    # `is_global` is true for parts of these before Python 3.11.10.
    ip_network("192.0.0.0/24"),
    ip_network("2002::/16"),
    # Azure's host agent has a public address.
    ip_network("168.63.129.16/32"),
)


def resolve_host(host: str) -> list[IpAddress]:
    records = socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [ip_address(socket_address[0]) for *_, socket_address in records]


def is_public_address(address: IpAddress) -> bool:
    if address.version == 6 and address not in GLOBAL_UNICAST_NETWORK:
        return False
    is_internal = any(address in network for network in INTERNAL_NETWORKS)
    return address.is_global and not address.is_multicast and not is_internal


def parse_web_url(text: str, base_url: URL | None = None) -> URL:
    """Return `text`, resolved against `base_url`, as an absolute HTTP or HTTPS URL."""
    try:
        url = base_url.join(text) if base_url else URL(text)
        has_host = bool(url.host) and "%" not in url.host
    except (InvalidURL, ValueError) as error:
        raise FetchError("invalid_url", "url is malformed") from error
    if url.scheme not in ("http", "https") or not has_host:
        raise FetchError("invalid_url", "url must start with https:// or http:// and name a host")
    if url.port is not None and not 1 <= url.port <= MAX_PORT:
        raise FetchError("invalid_url", f"url must have a port up to {MAX_PORT}, got {url.port}")
    return url
