import pytest
from hypothesis import given
from hypothesis import strategies as st

from lowtag.fetching.errors import FetchError
from lowtag.sources.product_pages import read_product_page
from tests.catalog.factories import create_product, create_store
from tests.fetching.servers import Reply
from tests.sources.factories import build_offer, build_page, build_product

URL = "https://voltmart.example/p/1"
LIST_PRICE = {"price": 200, "priceType": "https://schema.org/StrikethroughPrice"}
MEMBER_PRICE = {"price": 99, "validForMemberTier": {"name": "Gold"}}
MICRODATA_PAGE = b"""<div itemscope itemtype="https://schema.org/Product">
<div itemprop="offers" itemscope itemtype="https://schema.org/Offer">
<span itemprop="price">$119.00</span><meta itemprop="priceCurrency" content="USD"></div></div>"""
OPEN_GRAPH_PAGE = b"""<html><head><meta property="og:type" content="product">
<meta property="product:price:amount" content="119">
<meta property="product:price:currency" content="USD"></head></html>"""
PROPERTY_NAMES = ["@type", "@graph", "name", "image", "offers", "price", "priceSpecification"]
JSON_VALUES = st.recursive(
    st.none() | st.integers() | st.sampled_from(["Product", "9.99", "http://[", "\ud800"]),
    lambda values: st.lists(values) | st.dictionaries(st.sampled_from(PROPERTY_NAMES), values),
    max_leaves=10,
)


@pytest.mark.parametrize(
    "body",
    [
        build_page(build_product(build_offer(119))),
        build_page({"@graph": [build_product(build_offer())]}),
        build_page(build_product(build_offer(), build_offer("119"))),
        build_page(build_product(build_offer(priceSpecification=[LIST_PRICE, MEMBER_PRICE]))),
        build_page(build_product(build_offer(), isRelatedTo=build_product(build_offer("5")))),
        MICRODATA_PAGE,
        OPEN_GRAPH_PAGE,
    ],
    ids=["number", "graph", "equal_offers", "specifications", "related", "microdata", "open_graph"],
)
def test_one_price_is_read(body):
    assert read_product_page(body, URL).price_cents == 11_900


@pytest.mark.parametrize(
    ("nodes", "expected_problem"),
    [
        ([build_product(build_offer(), build_offer("149"))], "several_prices"),
        ([build_product(build_offer(None, lowPrice=119, highPrice=149))], "several_prices"),
        ([build_product(build_offer(None, lowPrice=119))], "several_prices"),
        ([build_product(), build_product(build_offer("19"), name="Case")], "several_prices"),
        ([build_product(build_offer(priceCurrency="CAD"))], "other_currency"),
        ([build_product(build_offer(priceCurrency=None))], "no_price"),
        ([build_product(build_offer("2.449"))], "no_price"),
        ([build_product(build_offer(0))], "no_price"),
    ],
)
def test_ambiguous_page_has_no_price(nodes, expected_problem):
    page = read_product_page(build_page(*nodes), URL)

    assert (page.price_cents, page.price_problem) == (None, expected_problem)


@pytest.mark.parametrize("body", [b"", b"\x89PNG\x00\xff", b'<script type="application/ld+json">{'])
def test_document_without_markup_has_no_price(body):
    assert read_product_page(body, URL).price_problem == "no_price"


@given(st.dictionaries(st.sampled_from(PROPERTY_NAMES), JSON_VALUES))
def test_markup_without_a_currency_never_gives_a_price(properties):
    assert read_product_page(build_page(build_product() | properties), URL).price_cents is None


def test_pasted_url_fills_the_form(curator_client, session, server):
    store = create_store(session, website_url="https://voltmart.example")
    product = create_product(session, upc="012345678905")
    offer = build_offer(priceSpecification=LIST_PRICE)
    node = build_product(offer, gtin13="0012345678905", image="/1.png")
    server.replies["/p/1"] = Reply(build_page(node))

    form = curator_client.post(
        "/curator/product-page", json={"url": " voltmart.example/p/1"}
    ).json()

    expected = {
        "url": URL,
        "title": "Slate 11 Tablet",
        "deal_price_cents": 11_900,
        "list_price_cents": 20_000,
        "category": "tablets",
        "image_url": "https://voltmart.example/1.png",
        "product_id": str(product.id),
        "store_id": str(store.id),
    }
    assert {name: form[name] for name in expected} == expected


@pytest.mark.parametrize(
    ("reply", "expected_code"),
    [(Reply("<p>Hello"), "no_product_data"), (Reply(status=403), "http_error")],
)
def test_unusable_url_gets_its_cause(curator_client, server, reply, expected_code):
    server.replies["/p/1"] = reply

    response = curator_client.post("/curator/product-page", json={"url": URL})

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        (b"<p>" * 200_001, "too_large"),
        (b"<p ITEMSCOPE>" * 5001, "too_large"),
        (b"<div itemscope itemprop=a>" * 1000, "no_product_data"),
    ],
    ids=["tags", "microdata", "nesting"],
)
def test_page_with_excessive_markup_is_refused(body, expected_code):
    with pytest.raises(FetchError) as raised:
        read_product_page(body, "https://voltmart.example/p/1")

    assert raised.value.code == expected_code
