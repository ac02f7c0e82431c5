import pytest

from tests.fetching.servers import run_server


@pytest.fixture
def server():
    with run_server() as server:
        yield server
