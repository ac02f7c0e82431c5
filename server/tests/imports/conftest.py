import pytest

from lowtag.catalog.stores import create_store
from lowtag.imports import service
from tests.imports.support import open_content


@pytest.fixture
def store(session):
    store = create_store(session, "Volt Depot", website_url="https://www.voltdepot.example")
    session.commit()
    return store


@pytest.fixture
def import_offers(session, store, clock):
    def run_import(content, **options):
        clock.advance(seconds=1)
        return service.import_offers(
            session,
            open_content(content),
            store,
            now=clock(),
            options=service.ImportOptions(**options),
        )

    return run_import


@pytest.fixture
def import_locations(session, store):
    return lambda content: service.import_locations(session, open_content(content), store)
