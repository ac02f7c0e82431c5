from dev.demo.loader import load_demo_data
from lowtag.catalog.stores import create_store, list_stores


def test_database_with_another_catalog_gets_no_demo(session, settings, clock):
    store = create_store(session, "Corner Shop", website_url="https://cornershop.example")

    load_demo_data(session, settings, clock.now)

    assert list_stores(session) == [store]
