import io
import json
from xml.sax.saxutils import escape

from lowtag.sources import service
from lowtag.sources.drafts import import_deal_feed
from lowtag.sources.schemas import SourceFields
from tests.catalog.factories import NOW


def build_item(title="Slate 11 Tablet $119.00", extra="", **elements):
    children = {"title": title} | elements
    markup = "".join(f"<{name}>{escape(text)}</{name}>" for name, text in children.items())
    return f"<item>{markup}{extra}</item>\n"


def build_feed(*items):
    root = '<rss version="2.0" xmlns:site="https://site.example/ns">'
    return f"{root}<channel>\n{''.join(items)}</channel></rss>".encode()


def import_items(session, *items, source_name="Dealwire", now=NOW):
    source = service.get_or_create_deal_source(session, source_name, now)
    return import_deal_feed(session, source, io.BytesIO(build_feed(*items)), now)


def create_source(session, **fields):
    defaults = {"name": "Dealwire", "kind": "deal_feed", "url": "https://dealwire.example/feed"}
    source = service.create_source(session, SourceFields(**defaults | fields), NOW)
    session.commit()
    return source


def build_offer(price="119.00", **properties):
    defaults = {"priceCurrency": "USD", "availability": "https://schema.org/InStock"}
    return {"@type": "Offer", "price": price} | defaults | properties


def build_product(*offers, **properties):
    return {"@type": "Product", "name": "Slate 11 Tablet", "offers": offers} | properties


def build_page(*nodes):
    return f'<html><script type="application/ld+json">{json.dumps(nodes)}</script></html>'.encode()
