"""Slow requests must not stop the other requests of their process."""

import threading
from contextlib import asynccontextmanager

import anyio
import httpx2
import pytest

from lowtag.accounts import service as accounts_service
from lowtag.accounts.dependencies import get_current_curator
from lowtag.accounts.router import count_ip_attempt
from lowtag.core.database import MAX_REQUEST_TRANSACTIONS
from lowtag.core.dependencies import DatabaseSession
from lowtag.core.errors import NotFoundError
from lowtag.main import create_app
from lowtag.sources import page_forms
from lowtag.uploads import route as upload_route

TIMEOUT_SECONDS = 30

pytestmark = pytest.mark.anyio


async def allow_request():
    """Replaces a check that uses a thread, where `wait_all_tasks_blocked` would return early."""


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def release_event():
    return threading.Event()


@pytest.fixture
async def client(settings, monkeypatch, release_event):
    """Its sign-ups, page fetches and `/slow` requests block until `release_event` is set."""

    def block_request(*_):
        release_event.wait()
        raise NotFoundError("released", "release_event is set")

    monkeypatch.setattr(accounts_service, "create_user", block_request)
    monkeypatch.setattr(page_forms, "fetch_form_fields", block_request)
    monkeypatch.setattr(upload_route, "require_curator", lambda _: allow_request())
    app = create_app(settings)
    app.dependency_overrides = {get_current_curator: allow_request, count_ip_attempt: allow_request}

    @app.post("/slow")
    def run_slow_transaction(_: DatabaseSession) -> None:
        block_request()

    async with (
        app.router.lifespan_context(app),
        httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://test") as client,
    ):
        yield client


@pytest.fixture
def hold_requests(client, release_event):
    """Keeps as many requests in progress as the process has transactions."""

    async def send_request(path, body):
        assert (await client.post(path, json=body)).json()["code"] == "released"

    @asynccontextmanager
    async def hold(path, body=None):
        async with anyio.create_task_group() as tasks:
            for _ in range(MAX_REQUEST_TRANSACTIONS):
                tasks.start_soon(send_request, path, body)
            await anyio.wait_all_tasks_blocked()
            try:
                with anyio.fail_after(TIMEOUT_SECONDS):
                    yield
            finally:
                release_event.set()

    return hold


async def test_process_is_ready_while_all_transactions_are_in_use(client, hold_requests):
    async with hold_requests("/slow"):
        response = await client.get("/health/ready")

    assert response.status_code == 200


async def test_feed_answers_during_a_burst_of_sign_ups(client, hold_requests):
    credentials = {"email": "dana@mail.example", "password": "correct horse battery"}

    async with hold_requests("/auth/signup", credentials):
        response = await client.get("/deals")

    assert response.status_code == 200


async def test_feed_answers_while_pasted_pages_load(client, hold_requests):
    async with hold_requests("/curator/product-page", {"url": "https://store.example/tablet"}):
        response = await client.get("/deals")

    assert response.status_code == 200
