import pytest

from lowtag.search import scanning
from tests.catalog.factories import create_store, write_offer


@pytest.fixture
def add_product(session):
    """Create a product with one offer and return its id."""
    store = create_store(session)

    def add(title, price_cents=10_000, **fields):
        return write_offer(
            session, store, title=title, price_cents=price_cents, **fields
        ).product_id

    return add


@pytest.fixture(params=[scanning.MAX_CANDIDATE_COUNT, 0], ids=["candidates", "buckets"])
def each_scan(request, monkeypatch):
    """Runs a test twice: sorting all candidates, and scanning buckets as a large catalog does."""
    monkeypatch.setattr(scanning, "MAX_CANDIDATE_COUNT", request.param)


@pytest.fixture
def search(client):
    def get_page(q, **parameters):
        response = client.get("/products/search", params={"q": q, **parameters})
        assert response.status_code == 200, response.text
        return response.json()

    return get_page


@pytest.fixture
def search_titles(search):
    return lambda q, **parameters: [item["title"] for item in search(q, **parameters)["items"]]
