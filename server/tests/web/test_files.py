import gzip

import pytest

SCRIPT = b"console.log('Lowtag');"
HASHED_NAME = f"main-{'0a' * 16}.js"


@pytest.fixture(autouse=True)
def write_scripts(settings):
    (settings.web_directory / HASHED_NAME).write_bytes(SCRIPT)
    (settings.web_directory / f"{HASHED_NAME}.gz").write_bytes(gzip.compress(SCRIPT))
    (settings.web_directory / "worker.js").write_bytes(SCRIPT)


@pytest.mark.parametrize("path", ["/", "/app"])
def test_root_redirects_to_the_app(client, path):
    assert client.get(path, follow_redirects=False).headers["Location"] == "/app/"


@pytest.mark.parametrize("path", ["/app/", "/app/lists/1/find", "/app/index.html"])
def test_page_allows_only_own_scripts(client, path):
    response = client.get(path)

    assert response.status_code == 200
    assert "script-src 'self' 'wasm-unsafe-eval';" in response.headers["Content-Security-Policy"]


def test_hashed_file_is_immutable(client):
    assert "immutable" in client.get(f"/app/{HASHED_NAME}").headers["Cache-Control"]


@pytest.mark.parametrize("path", ["/app/", "/app/worker.js"])
def test_unhashed_path_is_revalidated(client, path):
    assert client.get(path).headers["Cache-Control"] == "no-cache"


def test_compressed_copy_keeps_the_media_type(client):
    response = client.get(f"/app/{HASHED_NAME}", headers={"Accept-Encoding": "br, gzip"})

    assert response.headers["Content-Encoding"] == "gzip"
    assert response.headers["Content-Type"].startswith("text/javascript")
    assert response.content == SCRIPT


@pytest.mark.parametrize("accepted_encodings", ["identity", "gzip;q=0"])
def test_client_without_gzip_gets_the_plain_file(client, accepted_encodings):
    response = client.get(f"/app/{HASHED_NAME}", headers={"Accept-Encoding": accepted_encodings})

    assert "Content-Encoding" not in response.headers


def test_missing_file_is_not_found(client):
    assert client.get("/app/main-old.js").status_code == 404


def test_file_outside_the_build_is_not_found(client, settings):
    (settings.web_directory.parent / "outside.txt").write_text("private")

    assert client.get("/app/%2e%2e/outside.txt").status_code == 404


def test_missing_build_names_the_command(client, settings):
    (settings.web_directory / "index.html").unlink()

    assert "npm run build:web" in client.get("/app/").json()["detail"]
