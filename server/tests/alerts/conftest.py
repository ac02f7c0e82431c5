import pytest

from tests.alerts.support import Shopper


@pytest.fixture
def shopper(client, session, session_factory, clock):
    return Shopper(client, session, session_factory, clock)
