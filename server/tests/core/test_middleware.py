import pytest
from fastapi.responses import HTMLResponse
from fastapi.testclient import TestClient

from lowtag.main import MAX_BODY_BYTES

OVERSIZED_BODY = bytes(MAX_BODY_BYTES + 1)


@pytest.mark.parametrize(
    "content", [OVERSIZED_BODY, iter([OVERSIZED_BODY])], ids=["content-length", "chunked"]
)
def test_oversized_body_gets_a_problem_document(client, content):
    response = client.post("/products/summaries", content=content)

    assert response.headers["content-type"] == "application/problem+json"
    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_server_error_has_the_security_headers(app):
    @app.get("/failure")
    def raise_error():
        raise RuntimeError

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert response.headers["x-content-type-options"] == "nosniff"


@pytest.mark.parametrize(
    ("public_url", "expected"), [("https://lowtag.example", True), ("http://localhost", False)]
)
def test_browsers_are_pinned_to_https_only_for_an_https_site(app, public_url, expected):
    app.state.settings.public_url = public_url

    response = TestClient(app).get("/health")

    assert ("strict-transport-security" in response.headers) is expected


def test_page_may_load_nothing_by_default(client):
    policy = client.get("/unsubscribe/invalid").headers["content-security-policy"]

    assert policy.startswith("default-src 'none'")


def test_page_keeps_its_own_policy(app, client):
    @app.get("/page")
    def get_page():
        return HTMLResponse("", headers={"Content-Security-Policy": "default-src 'self'"})

    assert client.get("/page").headers["content-security-policy"] == "default-src 'self'"


def test_api_response_is_not_stored_by_the_browser(client):
    assert client.get("/account").headers["Cache-Control"] == "no-store"
