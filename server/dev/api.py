"""The development API's entry point: `uvicorn dev.api:create_dev_app --factory`."""

import re
from urllib.parse import urlsplit

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.demo.images import router as demo_images_router
from dev.demo_source.fetching import create_demo_fetcher
from dev.settings import DevSettings
from lowtag.core.settings import Settings
from lowtag.fetching.client import Fetcher
from lowtag.main import create_app


def create_dev_app(settings: Settings | None = None, fetcher: Fetcher | None = None) -> FastAPI:
    """Return the API with the demo's images and with CORS for the preview, on any local port."""
    settings = settings or DevSettings()
    app = create_app(settings, fetcher=fetcher or create_demo_fetcher())
    app.include_router(demo_images_router)
    public_host = re.escape(urlsplit(settings.public_url).hostname or "")
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=rf"http://(localhost|127\.0\.0\.1|{public_host}):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
