import pytest
from pydantic import ValidationError

from lowtag.core.settings import Settings

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"
FINGERPRINTS = [":".join([byte] * 32) for byte in ("AB", "CD")]


def test_the_apple_file_names_the_app_and_its_paths(client, settings):
    settings.apple_team_id = "A1B2C3D4E5"

    assert client.get(APPLE_PATH).json()["applinks"]["details"] == [
        {
            "appIDs": ["A1B2C3D4E5.app.lowtag"],
            "components": [{"/": "/app/deals/*"}, {"/": "/app/products/*"}],
        }
    ]


def test_the_android_file_names_the_app_and_each_certificate(client, settings):
    settings.app_identifier = "app.lowtag.staging"
    settings.android_certificate_fingerprints = ", ".join(FINGERPRINTS).lower()

    assert client.get(ANDROID_PATH).json()[0]["target"] == {
        "namespace": "android_app",
        "package_name": "app.lowtag.staging",
        "sha256_cert_fingerprints": FINGERPRINTS,
    }


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
def test_a_file_is_not_found_until_its_setting_is_set(client, path):
    assert client.get(path).status_code == 404


def test_a_sha_1_fingerprint_is_rejected(settings):
    fields = settings.model_dump() | {"android_certificate_fingerprints": ":".join(["AB"] * 20)}

    with pytest.raises(ValidationError, match="android_certificate_fingerprints"):
        Settings(_env_file=None, **fields)
