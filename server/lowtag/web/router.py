"""The web version, under /app/. Every path without a file extension is one of its screens."""

from collections.abc import Callable
from http import HTTPStatus
from pathlib import PurePosixPath
from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import HTMLResponse, RedirectResponse

from lowtag.core.dependencies import AppSettings, DatabaseSession, RequestTime
from lowtag.core.errors import NotFoundError
from lowtag.core.settings import Settings
from lowtag.web import service
from lowtag.web.files import BuildFiles
from lowtag.web.service import LinkPreview

CONTENT_SECURITY_POLICY = "; ".join(
    (
        "default-src 'none'",
        # The barcode decoder is WebAssembly. JavaScript's eval stays blocked.
        "script-src 'self' 'wasm-unsafe-eval'",
        # React Native Web, expo-image and expo-font insert style elements without a nonce.
        "style-src 'self' 'unsafe-inline'",
        # Product images are on the stores' hosts, and a picked file is a blob.
        "img-src 'self' https: data: blob:",
        "font-src 'self'",
        "connect-src 'self'",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
    )
)
PAGE_HEADERS = {
    "Cache-Control": "no-cache",
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Referrer-Policy": "no-referrer",
}
METHODS = ["GET", "HEAD"]

router = APIRouter(include_in_schema=False)


def build_page_response(
    settings: Settings, preview: LinkPreview, status: HTTPStatus = HTTPStatus.OK
) -> HTMLResponse:
    try:
        index_html = (settings.web_directory / "index.html").read_text(encoding="utf-8")
    except FileNotFoundError:
        raise NotFoundError(
            "web_build_missing", "WEB_DIRECTORY has no index.html; run `npm run build:web`"
        ) from None
    page = service.render_page(index_html, preview, settings.public_url)
    return HTMLResponse(page, status, PAGE_HEADERS)


def build_shared_page_response(
    settings: Settings, record_id: str, build_preview: Callable[[UUID], LinkPreview]
) -> HTMLResponse:
    """A 404 also holds the app, which shows its own "not found" screen."""
    try:
        preview = build_preview(UUID(record_id))
    except (ValueError, NotFoundError):
        return build_page_response(settings, service.NOT_FOUND_PREVIEW, HTTPStatus.NOT_FOUND)
    return build_page_response(settings, preview)


@router.api_route("/", methods=METHODS)
@router.api_route("/app", methods=METHODS)
async def redirect_to_app() -> RedirectResponse:
    return RedirectResponse("/app/")


@router.api_route("/app/deals/{deal_id}", methods=METHODS)
def get_deal_page(
    deal_id: str, session: DatabaseSession, settings: AppSettings, now: RequestTime
) -> HTMLResponse:
    return build_shared_page_response(
        settings, deal_id, lambda uuid: service.build_deal_preview(session, uuid, now)
    )


@router.api_route("/app/products/{product_id}", methods=METHODS)
def get_product_page(
    product_id: str, session: DatabaseSession, settings: AppSettings, now: RequestTime
) -> HTMLResponse:
    return build_shared_page_response(
        settings, product_id, lambda uuid: service.build_product_preview(session, uuid, now)
    )


@router.api_route("/app/{path:path}", methods=METHODS)
async def get_page_or_file(path: str, request: Request, settings: AppSettings) -> Response:
    # index.html is a page too, so that it is never served without its policy.
    if PurePosixPath(path).suffix in ("", ".html"):
        return await run_in_threadpool(build_page_response, settings, service.DEFAULT_PREVIEW)
    files = BuildFiles(directory=settings.web_directory, check_dir=False)
    return await files.get_response(path, request.scope)
