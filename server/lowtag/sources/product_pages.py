"""Reads a product page's schema.org and OpenGraph data. An ambiguous page has no price."""

import io
from collections.abc import Callable, Iterator
from contextlib import suppress
from dataclasses import dataclass
from typing import Any, TypeVar
from urllib.parse import urljoin

import extruct  # type: ignore[import-untyped]

from lowtag.catalog.codes import normalize_gtin
from lowtag.catalog.models import Condition
from lowtag.fetching.client import MEGABYTE
from lowtag.fetching.errors import FetchError
from lowtag.imports.errors import InvalidValueError
from lowtag.imports.files import detect_encoding
from lowtag.imports.values import clean_text, parse_condition, parse_in_stock
from lowtag.sources.candidates import get_only_value, parse_https_url
from lowtag.sources.models import PriceProblem
from lowtag.sources.titles import parse_amount

Node = dict[str, Any]
ValueT = TypeVar("ValueT")

MAX_PAGE_BYTES = 5 * MEGABYTE
MAX_MARKUP_COUNTS = {"<": 200_000, "itemscope": 5000, "itemprop": 10_000}
"""The parser's memory grows with the tags, and its time with the square of the microdata."""
PAGE_TIMEOUT_SECONDS = 8
"""Below the app's request timeout, so that a curator gets the cause of a failure."""
PRODUCT_TYPES = {"Product", "ProductGroup", "IndividualProduct", "ProductModel"}
LIST_PRICE_TYPES = ("ListPrice", "StrikethroughPrice", "MSRP")
GTIN_PROPERTIES = ("gtin", "gtin14", "gtin13", "gtin12", "gtin8")
# A price with one of these is for members, for a quantity, or an installment.
CONDITIONAL_PRICE_PROPERTIES = {
    *("validForMemberTier", "eligibleQuantity", "referenceQuantity"),
    *("billingDuration", "billingIncrement", "priceComponentType"),
}


@dataclass(frozen=True)
class ProductPage:
    title: str | None
    brand: str | None
    part_number: str | None
    gtin: str | None
    image_url: str | None
    category_path: str | None
    site_name: str | None
    price_cents: int | None
    list_price_cents: int | None
    price_problem: PriceProblem | None
    stock_states: frozenset[bool]
    """Empty if the page states no availability, and both values if its variants differ."""
    conditions: frozenset[Condition]


def read_product_page(body: bytes, url: str) -> ProductPage:
    nodes, open_graph = extract_metadata(body)
    products = list(find_products(nodes))
    variants = [variant for product in products for variant in list_nodes(product, "hasVariant")]
    offers = [offer for product in products + variants for offer in list_offers(product)]
    if not any(map(list_prices, offers)):
        offers.append(build_open_graph_offer(open_graph))
    price_cents, price_problem = choose_price(offers)

    # Recommended products have markup too, and nothing marks the page's own product.
    has_other_products = len({get_text(product, "name") for product in products} - {None}) > 1
    if has_other_products and not all(
        list_offers(node) or "hasVariant" in node for node in products
    ):
        price_cents, price_problem = None, PriceProblem.SEVERAL_PRICES
    product = products[0] if products and not has_other_products else {}
    described_nodes = products + variants + offers
    gtins = (get_text(node, name) or "" for node in described_nodes for name in GTIN_PROPERTIES)
    return ProductPage(
        title=get_text(product, "name") or get_text(open_graph, "og:title"),
        brand=get_text(product, "brand"),
        part_number=get_text(product, "mpn"),
        gtin=get_only_value(map(normalize_gtin, gtins)),
        image_url=find_image_url(product, open_graph, url),
        category_path=get_text(product, "category"),
        site_name=get_text(open_graph, "og:site_name"),
        price_cents=price_cents,
        list_price_cents=find_list_price(offers, price_cents),
        price_problem=price_problem,
        stock_states=parse_keywords(offers, "availability", parse_in_stock),
        conditions=parse_keywords(described_nodes, "itemCondition", parse_condition),
    )


def extract_metadata(body: bytes) -> tuple[list[Node], Node]:
    """Return the schema.org nodes and the OpenGraph properties."""
    markup = body.decode(detect_encoding(io.BytesIO(body)), "replace")
    lowercase_markup = markup.lower()
    for text, max_count in MAX_MARKUP_COUNTS.items():
        if lowercase_markup.count(text) > max_count:
            raise FetchError("too_large", f"The page has {text!r} more than {max_count:,} times")
    try:
        metadata = extruct.extract(
            markup.encode(),
            syntaxes=["json-ld", "microdata", "opengraph"],
            uniform=True,
            errors="ignore",
        )
    # With `uniform`, extruct looks up the result of a syntax whose error it has just ignored.
    except KeyError as error:
        raise FetchError("no_product_data", "The page's structured data is unreadable") from error
    nodes = list_nodes(metadata, "json-ld") + list_nodes(metadata, "microdata")
    return nodes, next(iter(list_nodes(metadata, "opengraph")), {})


def list_values(node: Node, name: str) -> list[Any]:
    value = node.get(name)
    return value if isinstance(value, list) else [value]


def list_nodes(node: Node, name: str) -> list[Node]:
    return [value for value in list_values(node, name) if isinstance(value, dict)]


def get_text(node: Node, name: str, nested_name: str = "name") -> str | None:
    """Return the first value as text. A node, such as a Brand, yields its `nested_name`."""
    value = next(iter(list_values(node, name)), None)
    if isinstance(value, dict):
        value = value.get(nested_name)
    if not isinstance(value, str | int | float):
        return None
    # JSON can hold unpaired surrogates, which no response or query can encode.
    return clean_text(str(value).encode(errors="ignore").decode())


def find_products(nodes: list[Node]) -> Iterator[Node]:
    """Yield the page's own products. Those inside lists and reviews are other products."""
    for node in nodes:
        types = {str(name).rpartition("/")[2] for name in list_values(node, "@type")}
        if types & PRODUCT_TYPES:
            yield node
        yield from find_products(list_nodes(node, "@graph") + list_nodes(node, "mainEntity"))


def list_offers(node: Node) -> list[Node]:
    """Return the offers of a product, including those inside an AggregateOffer."""
    return [
        offer
        for outer_offer in list_nodes(node, "offers")
        for offer in [outer_offer, *list_nodes(outer_offer, "offers")]
    ]


def build_open_graph_offer(open_graph: Node) -> Node:
    def get_property(name: str) -> str | None:
        return get_text(open_graph, f"product:{name}") or get_text(open_graph, f"og:{name}")

    return {
        "price": get_property("sale_price:amount") or get_property("price:amount"),
        "priceCurrency": get_property("price:currency"),
        "availability": get_property("availability"),
        "itemCondition": get_property("condition"),
    }


def list_prices(offer: Node) -> list[tuple[str, str | None]]:
    """Return each amount that anyone could pay for the offer, with its currency."""
    specifications = [
        specification
        for specification in list_nodes(offer, "priceSpecification")
        if not is_list_price(specification)
        and CONDITIONAL_PRICE_PROPERTIES.isdisjoint(specification)
    ]
    return [
        (amount, get_text(node, "priceCurrency") or get_text(offer, "priceCurrency"))
        for node in [offer, *specifications]
        for name in ("price", "lowPrice", "highPrice")
        for value in list_values(node, name)
        if (amount := get_text({name: value}, name))
    ]


def choose_price(offers: list[Node]) -> tuple[int | None, PriceProblem | None]:
    prices = [price for offer in offers for price in list_prices(offer)]
    currencies = {currency.upper() for _, currency in prices if currency}
    amounts = {parse_amount(amount) for amount, _ in prices}
    is_open_range = any("lowPrice" in offer and "highPrice" not in offer for offer in offers)
    if currencies - {"USD"}:
        return None, PriceProblem.OTHER_CURRENCY
    if len(amounts) > 1 or is_open_range:
        return None, PriceProblem.SEVERAL_PRICES
    price_cents = get_only_value(amounts)
    if price_cents is None or not currencies:
        return None, PriceProblem.NO_PRICE
    return price_cents, None


def is_list_price(specification: Node) -> bool:
    return (get_text(specification, "priceType") or "").endswith(LIST_PRICE_TYPES)


def find_list_price(offers: list[Node], price_cents: int | None) -> int | None:
    list_cents = get_only_value(
        parse_amount(get_text(specification, "price") or "")
        for offer in offers
        for specification in list_nodes(offer, "priceSpecification")
        if is_list_price(specification)
    )
    return list_cents if list_cents and price_cents and list_cents > price_cents else None


def find_image_url(product: Node, open_graph: Node, page_url: str) -> str | None:
    image_url = get_text(product, "image", "url") or get_text(open_graph, "og:image")
    with suppress(ValueError):
        return image_url and parse_https_url(urljoin(page_url, image_url))
    return None


def parse_keywords(
    nodes: list[Node], name: str, parse: Callable[[str], ValueT]
) -> frozenset[ValueT]:
    values = set()
    for node in nodes:
        with suppress(InvalidValueError):
            values.add(parse(get_text(node, name, "@id") or ""))
    return frozenset(values)
