from fastapi.testclient import TestClient


def test_unknown_path_is_a_problem_document(client):
    response = client.get("/unknown")

    assert response.headers["content-type"] == "application/problem+json"
    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unexpected_error_does_not_expose_its_message(app):
    @app.get("/failure")
    def raise_error():
        raise RuntimeError("internal detail")

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert response.status_code == 500
    assert "internal detail" not in response.text
