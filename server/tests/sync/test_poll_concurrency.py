import threading
from types import SimpleNamespace

import anyio
import httpx2
import pytest

from lowtag.accounts.dependencies import get_current_user
from lowtag.core.errors import NotFoundError
from lowtag.main import create_app
from lowtag.sync import changes

TIMEOUT_SECONDS = 30


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.mark.anyio
async def test_process_is_ready_while_polls_wait_for_a_lock(settings, monkeypatch):
    release_event = threading.Event()

    def wait_for_lock(*_):
        release_event.wait()
        raise NotFoundError("released", "release_event is set")

    async def get_user_with_changes():
        return SimpleNamespace(sync_revision=1)

    monkeypatch.setattr(changes, "load_changes", wait_for_lock)
    app = create_app(settings)
    app.dependency_overrides[get_current_user] = get_user_with_changes
    thread_count = anyio.to_thread.current_default_thread_limiter().total_tokens

    async with (
        app.router.lifespan_context(app),
        httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://test") as client,
        anyio.create_task_group() as tasks,
    ):
        for _ in range(thread_count):
            tasks.start_soon(client.get, "/sync")
        await anyio.wait_all_tasks_blocked()
        try:
            with anyio.fail_after(TIMEOUT_SECONDS):
                response = await client.get("/health/ready")
        finally:
            release_event.set()

    assert response.status_code == 200
