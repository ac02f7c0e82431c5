from fastapi import APIRouter
from pydantic import JsonValue

from lowtag.core.dependencies import AppSettings, DatabaseSession, RequestTime
from lowtag.links import associations, service
from lowtag.links.schemas import ScanRequest, ScanResponse

router = APIRouter(tags=["links"])


@router.post("/scans/resolve")
def resolve_scan(
    scan: ScanRequest, session: DatabaseSession, settings: AppSettings, now: RequestTime
) -> ScanResponse:
    """Find what a barcode or QR code names. POST keeps the scanned text out of access logs."""
    return service.resolve_scan(session, scan, settings.public_url, now)


@router.get("/.well-known/apple-app-site-association", include_in_schema=False)
def get_apple_association(settings: AppSettings) -> JsonValue:
    return associations.build_apple_association(settings)


@router.get("/.well-known/assetlinks.json", include_in_schema=False)
def get_android_association(settings: AppSettings) -> JsonValue:
    return associations.build_android_association(settings)
