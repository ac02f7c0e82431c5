import pytest

from tests.accounts.factories import create_user, sign_in
from tests.catalog.factories import create_product


@pytest.fixture
def user(client, session):
    user = create_user(session)
    sign_in(client, session, user)
    return user


@pytest.fixture
def product(session):
    product = create_product(session)
    session.commit()
    return product
