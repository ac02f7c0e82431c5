import pytest

from tests.catalog.factories import create_product, create_store


@pytest.fixture
def store(session):
    return create_store(session)


@pytest.fixture
def other_store(session):
    return create_store(session)


@pytest.fixture
def product(session):
    return create_product(session, upc="012345678905")
