from datetime import timedelta
from html.parser import HTMLParser
from uuid import uuid4

import pytest

from tests.catalog.factories import create_offer, create_product, create_store
from tests.deals.factories import create_draft, create_live_deal


def fetch_tags(client, path):
    """Return the page's OpenGraph values by property, as an HTML parser reads them."""
    tags = {}

    class TagCollector(HTMLParser):
        def handle_starttag(self, tag, attrs):
            attributes = dict(attrs)
            if "property" in attributes:
                tags[attributes["property"]] = attributes["content"]

    TagCollector().feed(client.get(path).raise_for_status().text)
    return tags


def test_deal_page_has_title_price_and_image(client, session):
    deal = create_live_deal(
        session,
        title="Q45 headphones",
        store_id=create_store(session, "Voltmart").id,
        deal_price_cents=11_900,
        list_price_cents=20_000,
        image_url="https://images.example/q45.jpg",
    )

    assert fetch_tags(client, f"/app/deals/{deal.id}") == {
        "og:site_name": "Lowtag",
        "og:type": "product",
        "og:title": "Q45 headphones",
        "og:description": "$119.00 at Voltmart, 41% off",
        "og:url": f"https://lowtag.example/app/deals/{deal.id}",
        "og:image": "https://images.example/q45.jpg",
        "product:price:amount": "119.00",
        "product:price:currency": "USD",
    }


def test_uploaded_image_has_an_absolute_address(client, session):
    path = f"/media/images/{uuid4()}/detail.webp"
    deal = create_live_deal(session, image_url=path)

    assert (
        fetch_tags(client, f"/app/deals/{deal.id}")["og:image"] == f"https://lowtag.example{path}"
    )


def test_markup_in_a_title_stays_text(client, session):
    title = '55" TV </title><b>&amp; {{ more }}</b>'
    path = f"/app/deals/{create_live_deal(session, title=title).id}"

    assert fetch_tags(client, path)["og:title"] == title
    assert "<b>" not in client.get(path).text


def test_expired_deal_says_so_and_has_no_price_tag(client, session, clock):
    deal = create_live_deal(session, title="Slate 11", expires_at=clock.now + timedelta(hours=1))
    clock.advance(hours=2)

    tags = fetch_tags(client, f"/app/deals/{deal.id}")

    assert tags["og:title"] == "Expired: Slate 11"
    assert "product:price:amount" not in tags


def test_draft_is_not_found_and_reveals_nothing(client, session):
    draft = create_draft(session, title="Embargoed laptop")

    response = client.get(f"/app/deals/{draft.id}")

    assert response.status_code == 404
    assert "Embargoed" not in response.text


@pytest.mark.parametrize("collection", ["deals", "products"])
@pytest.mark.parametrize("record_id", ["00000000-0000-4000-8000-000000000000", "truncated"])
def test_unknown_id_is_a_404_that_holds_the_app(client, collection, record_id):
    response = client.get(f"/app/{collection}/{record_id}")

    assert response.status_code == 404
    assert 'id="root"' in response.text


def test_product_page_has_the_lowest_total(client, session):
    product = create_product(session)
    create_offer(session, product, price_cents=9_900, shipping_cents=900)
    create_offer(session, product, create_store(session, "Office Hub"), price_cents=10_500)

    tags = fetch_tags(client, f"/app/products/{product.id}")

    assert tags["og:description"] == "$105.00 at Office Hub, the lowest of 2 offers"


def test_product_without_stock_has_no_price_tag(client, session):
    product = create_product(session)
    create_offer(session, product, in_stock=False)

    assert "product:price:amount" not in fetch_tags(client, f"/app/products/{product.id}")
