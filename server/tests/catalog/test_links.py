import pytest

from lowtag.catalog.links import normalize_https_url
from lowtag.core.errors import InvalidInputError


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("https://shop.example/A?b=1#c", "https://shop.example/A?b=1#c"),
        (" HTTP://Shop.example/a b ", "https://shop.example/a%20b"),
        ("http://shop.example:80/a", "https://shop.example/a"),
        ("https://shop.example:8080/a", "https://shop.example:8080/a"),
        ("//shop.example/a", "https://shop.example/a"),
        ("www.shop.example", "https://www.shop.example"),
    ],
)
def test_web_link_becomes_https(url, expected):
    assert normalize_https_url(url) == expected


@pytest.mark.parametrize(
    "url",
    ["javascript:void(0)", "ftp://shop.example", "/a", "https://", "N/A", "https://a@shop.example"],
)
def test_other_link_is_rejected(url):
    with pytest.raises(InvalidInputError, match="image_url must be an https"):
        normalize_https_url(url, "image_url")
