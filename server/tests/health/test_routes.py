import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr

from lowtag.main import create_app


@pytest.fixture
def client_without_database(settings, tmp_path):
    settings.database_url = SecretStr(f"postgresql:///lowtag?host={tmp_path}")
    return TestClient(create_app(settings))


def test_process_is_ready_with_a_database(client):
    assert client.get("/health/ready").status_code == 200


def test_process_is_not_ready_without_a_database(client_without_database):
    response = client_without_database.get("/health/ready")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_process_is_alive_without_a_database(client_without_database):
    assert client_without_database.get("/health").status_code == 200
