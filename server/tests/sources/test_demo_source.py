import io

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from dev.demo_source import content
from dev.demo_source.server import create_demo_source
from lowtag.deals.models import Deal
from lowtag.imports.service import ImportOptions, import_offers
from lowtag.sources.drafts import import_deal_feed
from lowtag.sources.product_pages import read_product_page
from tests.catalog.factories import create_store
from tests.sources.factories import create_source


@pytest.fixture
def download(clock):
    client = TestClient(create_demo_source(clock))
    return lambda path: io.BytesIO(client.get(path).content)


def test_new_draft_with_a_price_arrives_each_period(session, download, clock):
    source = create_source(session)
    import_deal_feed(session, source, download("/dealwire.xml"), clock())
    clock.now += content.POST_PERIOD

    report = import_deal_feed(session, source, download("/dealwire.xml"), clock())

    assert report.created_count == 1
    assert all(session.scalars(select(Deal.deal_price_cents)))


def test_prices_move_each_period(session, download, clock):
    store, options = create_store(session), ImportOptions()
    import_offers(session, download("/offers.csv"), store, now=clock(), options=options)
    clock.now += content.PRICE_PERIOD

    report = import_offers(session, download("/offers.csv"), store, now=clock(), options=options)

    assert report.updated_count > 0


def test_page_shows_the_price_of_the_feed(download, clock):
    product = content.list_store_products()[0]

    page = read_product_page(download(f"/products/{product.upc}").read(), content.STORE_URL)

    assert page.price_cents == content.calculate_store_price(product, clock())
