"""The files by which iOS and Android verify that this host's links may open the app."""

from pydantic import JsonValue

from lowtag.core.errors import NotFoundError
from lowtag.core.settings import Settings

APP_LINK_PATHS = ("/app/deals/*", "/app/products/*")


def build_apple_association(settings: Settings) -> JsonValue:
    if settings.apple_team_id is None:
        raise NotFoundError("not_found", "APPLE_TEAM_ID is not set")
    app_id = f"{settings.apple_team_id}.{settings.app_identifier}"
    return {
        "applinks": {
            "details": [
                {"appIDs": [app_id], "components": [{"/": path} for path in APP_LINK_PATHS]}
            ]
        },
        "webcredentials": {"apps": [app_id]},
    }


def build_android_association(settings: Settings) -> JsonValue:
    if settings.android_certificate_fingerprints is None:
        raise NotFoundError("not_found", "ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    fingerprints = settings.android_certificate_fingerprints.upper().split(",")
    return [
        {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": settings.app_identifier,
                "sha256_cert_fingerprints": [fingerprint.strip() for fingerprint in fingerprints],
            },
        }
    ]
