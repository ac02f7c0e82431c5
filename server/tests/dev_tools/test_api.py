import pytest
from fastapi.testclient import TestClient

from dev.api import create_dev_app


def get_allowed_origin(settings, origin):
    with TestClient(create_dev_app(settings)) as client:
        response = client.get("/health", headers={"Origin": origin})
    return response.headers.get("Access-Control-Allow-Origin")


@pytest.mark.parametrize("origin", ["http://localhost:8082", "http://lowtag.example:8082"])
def test_the_preview_may_call_the_api_from_loopback_or_the_public_host(settings, origin):
    assert get_allowed_origin(settings, origin) == origin


def test_another_site_may_not_call_the_api(settings):
    assert get_allowed_origin(settings, "http://localhost.other.example:8082") is None
