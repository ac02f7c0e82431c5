"""The demo source's server: `uvicorn dev.demo_source.server:create_demo_source --factory`."""

import csv
import io
import json
from http import HTTPStatus
from xml.sax.saxutils import escape

from fastapi import FastAPI, HTTPException, Response

from dev.demo.products import read_products
from dev.demo_source import content
from lowtag.core.clock import Clock, get_system_time


def format_amount(cents: int) -> str:
    return f"{cents // 100}.{cents % 100:02}"


def render_feed(site: str, posts: list[content.DemoPost]) -> str:
    items = []
    for post in posts:
        product = post.product
        title = f"{product.title} ${format_amount(post.price_cents)} at {post.store_name}"
        description = f"List price ${product.list_price}. UPC: {product.upc}."
        if post.coupon_code:
            description += f" Use code {post.coupon_code} at checkout."
        items.append(
            f"<item><title>{escape(title)}</title><description>{description}</description>"
            f"<link>https://{site}.example/deals/{post.number}</link></item>\n"
        )
    return f'<rss version="2.0"><channel><title>{site}</title>\n{"".join(items)}</channel></rss>'


def create_demo_source(clock: Clock = get_system_time) -> FastAPI:
    app = FastAPI(docs=None, openapi_url=None)

    @app.get("/dealwire.xml")
    def get_deal_feed() -> Response:
        feed = render_feed("dealwire", content.list_posts(clock()))
        return Response(feed, media_type="application/rss+xml")

    @app.get("/pricehawk.xml")
    def get_overlapping_deal_feed() -> Response:
        posts = [post for post in content.list_posts(clock()) if post.number % 2 == 0]
        return Response(render_feed("pricehawk", posts), media_type="application/rss+xml")

    @app.get("/offers.csv")
    def get_merchant_feed() -> Response:
        output = io.StringIO()
        writer = csv.writer(output)
        writer.writerow(["id", "title", "gtin", "price", "shipping", "availability", "link"])
        for product in content.list_store_products():
            price = format_amount(content.calculate_store_price(product, clock()))
            link = f"{content.STORE_URL}/products/{product.upc}"
            writer.writerow([product.upc, product.title, product.upc, price, 0, "in stock", link])
        # A rejected row, so that the import report has something to show.
        writer.writerow(["gift-card", "Gift card", "", "25 - 500", 0, "in stock", ""])
        return Response(output.getvalue(), media_type="text/csv")

    @app.get("/products/{upc}")
    def get_product_page(upc: str) -> Response:
        product = next((item for item in read_products() if item.upc == upc), None)
        if product is None:
            raise HTTPException(HTTPStatus.NOT_FOUND)
        offer = {
            "@type": "Offer",
            "price": format_amount(content.calculate_store_price(product, clock())),
            "priceCurrency": "USD",
            "availability": "https://schema.org/InStock",
        }
        data = {"@type": "Product", "name": product.title, "gtin": upc, "offers": offer}
        markup = f'<html><script type="application/ld+json">{json.dumps(data)}</script></html>'
        return Response(markup, media_type="text/html")

    return app
