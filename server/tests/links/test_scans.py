import socket
from uuid import UUID

import pytest
from hypothesis import given, strategies
from sqlalchemy import text

from lowtag.links.parsing import list_scanned_gtins, parse_app_link
from lowtag.links.schemas import CodeFormat
from lowtag.links.service import OFFER_URL_QUERY
from tests.catalog.factories import create_offer, create_product
from tests.deals.factories import create_draft, create_live_deal

UPC = "012345678905"
DIGITAL_LINK = "https://brand.example/p/01/00012345678905/21/K7?17=280131"


def resolve_scan(client, value, code_format="qr"):
    return client.post("/scans/resolve", json={"value": value, "format": code_format})


def resolve_title(client, value, code_format="qr"):
    product = resolve_scan(client, value, code_format).raise_for_status().json()["product"]
    return product and product["title"]


def create_page(session, url, title="Tablet"):
    return create_offer(session, create_product(session, title), url=url)


@pytest.mark.parametrize(
    ("value", "code_format"),
    [
        (UPC, "upc-a"),
        ("0012345678905", "ean-13"),
        ("00012345678905", None),
        (" 0 12345-67890 5 ", None),
        (UPC, "qr"),
        (DIGITAL_LINK, "qr"),
        ("https://brand.example/01/012345678905?utm_source=box", "qr"),
        ("HTTPS://BRAND.EXAMPLE/01/00012345678905", "qr"),
        ("https://brand.example/8004/9520614141234567?01=00012345678905", "qr"),
    ],
)
def test_each_form_of_a_gtin_finds_the_product(client, session, value, code_format):
    create_product(session, "Tablet", upc=UPC)

    assert resolve_title(client, value, code_format) == "Tablet"


@pytest.mark.parametrize(
    ("code_format", "expected_title"), [("upc-e", "UPC-E"), ("ean-8", "EAN-8"), (None, "UPC-E")]
)
def test_the_format_decides_between_upc_e_and_ean_8(client, session, code_format, expected_title):
    create_product(session, "UPC-E", upc="012345000065")
    create_product(session, "EAN-8", upc="00000001234565")

    assert resolve_title(client, "01234565", code_format) == expected_title


def test_a_upc_e_scan_does_not_fall_back_to_the_ean_8_product(client, session):
    create_product(session, "EAN-8", upc="00000001234565")

    assert resolve_title(client, "01234565", "upc-e") is None


def test_a_bad_check_digit_is_rejected(client):
    response = resolve_scan(client, "012345678906", "upc-a")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_code")


def test_an_unknown_digital_link_returns_its_barcode_number(client):
    assert resolve_scan(client, DIGITAL_LINK).json() == {
        "product": None,
        "deal_id": None,
        "upc": UPC,
    }


def test_a_scanned_url_is_not_requested(client, monkeypatch):
    resolved_hosts = []
    monkeypatch.setattr(socket, "getaddrinfo", lambda host, *_, **__: resolved_hosts.append(host))

    resolve_scan(client, DIGITAL_LINK).raise_for_status()

    assert resolved_hosts == []


@pytest.mark.parametrize(
    "template",
    [
        "https://lowtag.example/app/products/{}",
        "HTTPS://LOWTAG.EXAMPLE/APP/PRODUCTS/{}/?utm_source=poster",
        "lowtag://products/{}",
    ],
)
def test_our_product_link_finds_the_product(client, session, template):
    product = create_product(session, "Tablet")

    assert resolve_title(client, template.format(product.id)) == "Tablet"


def test_our_path_on_another_host_finds_nothing(client, session):
    product = create_product(session)

    assert resolve_title(client, f"https://other.example/app/products/{product.id}") is None


def test_our_deal_link_finds_the_deal_and_its_product(client, session):
    product = create_product(session)
    deal = create_live_deal(session, product_id=product.id)

    body = resolve_scan(client, f"https://lowtag.example/app/deals/{deal.id}").json()

    assert (body["deal_id"], body["product"]["id"]) == (str(deal.id), str(product.id))


def test_a_link_to_a_draft_finds_nothing(client, session):
    draft = create_draft(session)

    assert resolve_scan(client, f"lowtag://deals/{draft.id}").json()["deal_id"] is None


@pytest.mark.parametrize(
    "url",
    [
        "https://www.shop.example/item?sku=7&color=red",
        "http://Shop.Example/item/?color=red&sku=7#reviews",
        "shop.example/item?utm_source=qr&sku=7&GCLID=1&color=red&",
    ],
)
def test_an_offer_url_matches_without_its_tracking_parameters(client, session, url):
    create_page(session, "https://www.shop.example/item?sku=7&color=red&utm_medium=feed")

    assert resolve_title(client, url) == "Tablet"


def test_other_parameters_distinguish_offer_urls(client, session):
    create_page(session, "https://shop.example/item?sku=7", "Tablet")
    create_page(session, "https://shop.example/item?sku=8", "Laptop")

    assert resolve_title(client, "https://shop.example/item?sku=8") == "Laptop"


def test_a_url_that_two_products_share_finds_neither(client, session):
    create_page(session, "https://shop.example/sale", "Tablet")
    create_page(session, "https://shop.example/sale", "Laptop")

    assert resolve_title(client, "https://shop.example/sale") is None


def test_the_offer_url_query_can_use_its_index(session):
    session.execute(text("SET LOCAL enable_seqscan = off"))
    statement = OFFER_URL_QUERY.params(url="https://shop.example/item").compile(
        compile_kwargs={"literal_binds": True}
    )

    plan = "\n".join(session.scalars(text(f"EXPLAIN {statement}")))

    assert "Index Cond: (hash_offer_url" in plan


@pytest.mark.parametrize(
    "value",
    [
        "",
        "Hello",
        "https://[broken",
        "https://brand.example/01/00012345678906",
        "https://brand.example/414/9520123456788",
        f"lowtag://products/{UUID(int=1)}",
    ],
)
def test_a_qr_code_without_a_product_finds_nothing(client, value):
    assert resolve_scan(client, value).json() == {"product": None, "deal_id": None, "upc": None}


@pytest.mark.parametrize("value", ["a\x00b", "x" * 8000])
def test_text_that_cannot_be_looked_up_is_rejected(client, value):
    assert resolve_scan(client, value).status_code == 422


@given(
    strategies.sampled_from(["", "https://a.example/01/", f"{DIGITAL_LINK}&3103=", "lowtag://"]),
    strategies.text(),
    strategies.sampled_from([None, *CodeFormat]),
)
def test_any_text_parses_to_gtins_of_14_digits(prefix, suffix, code_format):
    parse_app_link(prefix + suffix, "https://lowtag.example")

    assert all(len(gtin) == 14 for gtin in list_scanned_gtins(prefix + suffix, code_format))
