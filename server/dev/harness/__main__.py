"""Runs the real server for Jest and Playwright, with its own database, ports and SMTP sink.

Prints the API's address once it accepts connections. Stops and drops the database when standard
input closes, which also happens if the test runner is killed.
"""

import asyncio
import os
import socket
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn
from pydantic import SecretStr

from dev.api import create_dev_app
from dev.database import open_temporary_database
from dev.demo_source.fetching import create_in_process_fetcher
from dev.harness.catalog import router as catalog_router
from dev.harness.coupons import router as coupons_router
from dev.harness.router import router as harness_router
from dev.passwords import use_minimum_hash_cost
from dev.prerequisites import require_services
from dev.settings import DevSettings
from dev.smtp_sink import ReceivedMail, start_smtp_sink
from dev.worker_process import WorkerProcess

KEEP_ALIVE_TIMEOUT_SECONDS = 3600


async def serve_until_input_closes(media_directory: Path) -> None:
    mailbox: list[ReceivedMail] = []
    sink = await start_smtp_sink(0, mailbox.append)
    listener = socket.create_server(("127.0.0.1", 0))
    settings = DevSettings(
        smtp_url=SecretStr(f"smtp://127.0.0.1:{sink.sockets[0].getsockname()[1]}"),
        public_url=f"http://127.0.0.1:{listener.getsockname()[1]}",
        media_directory=media_directory,
    )
    app = create_dev_app(settings, create_in_process_fetcher())
    app.state.mailbox = mailbox
    app.state.worker = WorkerProcess(settings)
    app.include_router(harness_router)
    app.include_router(catalog_router)
    app.include_router(coupons_router)

    server = uvicorn.Server(
        uvicorn.Config(
            app,
            log_level="warning",
            timeout_graceful_shutdown=1,
            # Closing an idle connection races with the next request of a client that reuses it.
            timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        )
    )
    serving = asyncio.create_task(server.serve([listener]))
    print(settings.public_url, flush=True)
    try:
        await asyncio.to_thread(sys.stdin.read)
    finally:
        app.state.worker.stop()
    server.should_exit = True
    await serving


if __name__ == "__main__":
    require_services(DevSettings())
    use_minimum_hash_cost()
    with open_temporary_database() as database_url, TemporaryDirectory() as directory:
        # The API's settings and the CLI commands both read the address from the environment.
        os.environ["DATABASE_URL"] = database_url
        asyncio.run(serve_until_input_closes(Path(directory)))
