"""The address policy as a pure function. Nothing here connects."""

from ipaddress import ip_address

import pytest

from lowtag.fetching.addresses import is_public_address, parse_web_url
from lowtag.fetching.errors import FetchError


@pytest.mark.parametrize(
    "address",
    [
        *("127.0.0.1", "0.0.0.1", "10.1.2.3", "172.16.0.1", "192.168.1.1", "169.254.1.1"),
        *("100.64.0.1", "192.0.0.100", "224.0.0.1", "::1", "::", "fe80::1", "fd00::1", "ff0e::1"),
        *("::ffff:127.0.0.1", "64:ff9b::10.0.0.1", "2002:7f00:1::", "2001::1"),
    ],
)
def test_internal_address_is_not_public(address):
    assert not is_public_address(ip_address(address))


@pytest.mark.parametrize("address", ["93.184.215.14", "2606:2800:21f::1"])
def test_global_address_is_public(address):
    assert is_public_address(ip_address(address))


@pytest.mark.parametrize(
    "url",
    ["file:///feed.xml", "ftp://a.example/", "https://", "http://[", "http://a.example:70000"],
)
def test_url_that_is_not_a_web_address_is_refused(url):
    with pytest.raises(FetchError) as raised:
        parse_web_url(url)

    assert raised.value.code == "invalid_url"
