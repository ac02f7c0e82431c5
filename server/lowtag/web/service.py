"""Builds the link previews of deals and products, and writes them into the app's page."""

from dataclasses import dataclass
from datetime import datetime
from urllib.parse import urljoin
from uuid import UUID

from jinja2 import Environment, PackageLoader, StrictUndefined
from sqlalchemy.orm import Session

from lowtag.catalog.models import Condition
from lowtag.catalog.service import get_product
from lowtag.deals.feed import get_deal
from lowtag.deals.models import DealState
from lowtag.notifications.texts import format_price

TITLE_ELEMENT = "<title>Lowtag</title>"
"""The element of web/public/index.html that the preview's tags replace."""

environment = Environment(
    loader=PackageLoader("lowtag.web"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
)


@dataclass(frozen=True)
class LinkPreview:
    title: str
    description: str
    path: str | None = None
    """The canonical path of a deal or product."""
    image_url: str | None = None
    """Absolute, or a path on this server."""
    price_cents: int | None = None
    """None when nothing is for sale."""


DEFAULT_PREVIEW = LinkPreview("Lowtag", "Tech deals, price comparison and price alerts.")
NOT_FOUND_PREVIEW = LinkPreview("Not found", "This page doesn't exist or was removed.")


def describe_price(cents: int, condition: Condition, store_name: str) -> str:
    label = "" if condition is Condition.NEW else f" ({condition.replace('_', ' ')})"
    return f"{format_price(cents)}{label} at {store_name}"


def build_deal_preview(session: Session, deal_id: UUID, now: datetime) -> LinkPreview:
    deal = get_deal(session, deal_id, now)
    path = f"/app/deals/{deal.id}"
    price = describe_price(deal.deal_price_cents, deal.condition, deal.store.name)
    if deal.state is DealState.EXPIRED:
        return LinkPreview(f"Expired: {deal.title}", f"It was {price}", path, deal.image_url)
    description = price if deal.percent_off is None else f"{price}, {deal.percent_off}% off"
    return LinkPreview(deal.title, description, path, deal.image_url, deal.deal_price_cents)


def build_product_preview(session: Session, product_id: UUID, now: datetime) -> LinkPreview:
    product = get_product(session, product_id, now)
    path = f"/app/products/{product.id}"
    offer = next((offer for offer in product.offers if offer.in_stock), None)
    if offer is None:
        return LinkPreview(product.title, "Nothing in stock right now", path, product.image_url)
    description = describe_price(offer.total_cents, offer.condition, offer.store.name)
    if product.offer_count > 1:
        description += f", the lowest of {product.offer_count} offers"
    return LinkPreview(product.title, description, path, product.image_url, offer.total_cents)


def render_page(index_html: str, preview: LinkPreview, public_url: str) -> str:
    tags = environment.get_template("preview.html").render(
        preview=preview,
        url=preview.path and public_url + preview.path,
        image_url=preview.image_url and urljoin(public_url, preview.image_url),
    )
    return index_html.replace(TITLE_ELEMENT, tags, 1)
